import { expect, test } from 'vitest';
import { startHookServer } from '../../../test/localServers';
import { loadContent } from '../../catalog/content/loadContent';
import { createLogger } from '../../logger';
import { createLanguageModelBriefWriter } from './createLanguageModelBriefWriter';

const content = loadContent();
const heroId = Object.values(content.artwork).find(({ kind }) => kind === 'hero').id;

const request = {
  prompt:
    'diwali 30% off Banarasi sarees, kurti Rs.499 lehenga 2,999, call 9000000012, blue colour',
  categoryId: 'clothing',
  language: 'hi',
  style: 'festive',
  aspect: '4:5',
  brandColor: null,
};

const builtInBrief = {
  contentType: 'offer',
  occasionId: 'diwali',
  heroIds: [],
  wordings: [
    {
      copy: {
        headline: 'दिवाली सेल',
        subheadline: 'Banarasi Sarees',
        offer: { role: 'discount', text: '30%' },
        items: ['Kurti', 'Lehenga'],
        itemPrices: ['₹499', '₹2,999'],
      },
      factFields: ['subheadline', 'offer', 'items', 'itemPrices'],
      extraOffers: [],
      notes: ['90000 00012'],
    },
  ],
  designHints: { colors: ['#1D4ED8'], style: null },
};

const modelWording = {
  eyebrow: 'शुभ दीपावली',
  headline: 'दिवाली धमाका',
  subheadline: 'Banarasi Sarees पर',
  body: null,
  offers: [{ role: 'discount', prefix: null, text: '30%', suffix: 'छूट' }],
  items: [
    { name: 'Kurti', price: '₹499' },
    { name: 'Lehenga', price: '₹2999' },
  ],
  callToAction: 'आज ही आएँ',
  date: null,
  venue: null,
  personName: null,
  quote: null,
  notes: ['कॉल करें 9000000012'],
};

function buildReply(wordingOverrides = {}, overrides = {}) {
  const wordings = [{ ...modelWording, ...wordingOverrides }];
  const brief = { contentType: 'offer', occasionId: 'diwali', heroIds: [heroId], wordings };
  return JSON.stringify({ ...brief, ...overrides });
}

function replyWith(text) {
  return (_request, response) =>
    response.json({
      id: 'chatcmpl-1',
      object: 'chat.completion',
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content: text } }],
    });
}

/** Writes a brief against a local server, and also returns what was logged. */
async function writeBrief(handleRequest, options = {}) {
  const {
    urlSuffix = '',
    timeoutMs = 10_000,
    fallback = builtInBrief,
    prompt = request.prompt,
  } = options;
  const { origin } = new URL(await startHookServer(handleRequest, '/v1/chat/completions'));
  const logLines = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  const writer = createLanguageModelBriefWriter(
    { content, builtInWriter: { writeBrief: async () => fallback }, logger },
    { url: origin + urlSuffix, modelName: 'own-model', timeoutMs },
  );
  return { brief: await writer.writeBrief({ ...request, prompt }, 'seed'), log: logLines.join('') };
}

test("a reply that keeps every fact becomes the brief, with the prompt's design hints", async () => {
  const { brief } = await writeBrief(replyWith(buildReply()));

  expect(brief).toMatchObject({
    heroIds: [heroId],
    designHints: builtInBrief.designHints,
    wordings: [{ copy: { headline: 'दिवाली धमाका', itemPrices: ['₹499', '₹2999'] } }],
  });
});

test('a layout may omit only the fields that carry no fact', async () => {
  const { brief } = await writeBrief(replyWith(buildReply()));

  expect(brief.wordings[0].factFields).toEqual(['subheadline', 'offer', 'items', 'itemPrices']);
});

async function captureRequestBody() {
  let body;
  await writeBrief((received, response) => {
    body = JSON.parse(received.body);
    response.end();
  });
  return body;
}

test('the request names the model and nests the schema as both servers expect', async () => {
  expect(await captureRequestBody()).toMatchObject({
    model: 'own-model',
    response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
  });
});

test('the user message has the prompt and the name of the poster language', async () => {
  const { messages } = await captureRequestBody();

  expect(JSON.parse(messages[1].content)).toMatchObject({
    prompt: request.prompt,
    language: 'Hindi',
  });
});

test.each(['/', '/v1', '/v1/'])('an address may end in %s', async (urlSuffix) => {
  const { brief } = await writeBrief(replyWith(buildReply()), { urlSuffix });

  expect(brief).not.toBe(builtInBrief);
});

const swappedItems = [
  { name: 'Lehenga', price: '₹499' },
  { name: 'Kurti', price: '₹2999' },
];

test.each([
  ['omits a product', { subheadline: 'साड़ियों पर' }, 'dropped_fact'],
  ['omits the phone number', { notes: [] }, 'dropped_fact'],
  ['changes the phone number', { notes: ['9000000021'] }, 'dropped_fact'],
  ['adds a number', { body: 'सिर्फ़ ३ दिन' }, 'invented_number'],
  ['adds a day', { date: 'रविवार' }, 'invented_detail'],
  ['has the discount in prose', { offers: [], body: '30% की छूट' }, 'misplaced_price'],
  ['swaps the prices of two items', { items: swappedItems }, 'misplaced_price'],
  ['pastes the prompt', { body: request.prompt }, 'pasted_prompt'],
  ['has a blocked word', { headline: 'Fucking good sale' }, 'blocked_word'],
])('the built-in writer answers when a wording %s', async (_description, overrides, fault) => {
  const { brief, log } = await writeBrief(replyWith(buildReply(overrides)));

  expect(brief).toBe(builtInBrief);
  expect(log).toContain(fault);
});

test("the built-in writer answers when a wording omits the owner's message", async () => {
  const messageLines = [{ role: 'body', text: 'Bring your own bag' }];
  const fallback = { ...builtInBrief, wordings: [{ ...builtInBrief.wordings[0], messageLines }] };
  const prompt = `${request.prompt}, bring your own bag`;

  const { brief } = await writeBrief(replyWith(buildReply()), { fallback, prompt });

  expect(brief).toBe(fallback);
});

test.each([
  ['prose', 'Sure! Here is your poster.'],
  ['truncated JSON', buildReply().slice(0, 100)],
  ['an unknown illustration', buildReply({}, { heroIds: ['no-such-hero'] })],
  ['an overlong headline', buildReply({ headline: 'सेल '.repeat(20) })],
  ['no wording', buildReply({}, { wordings: [] })],
])('the built-in writer answers when the reply has %s', async (_description, text) => {
  const { brief } = await writeBrief(replyWith(text));

  expect(brief).toBe(builtInBrief);
});

test.each([
  ['llama.cpp', 503, { code: 503, message: 'Loading model', type: 'unavailable_error' }],
  ['llama.cpp', 400, { code: 400, message: 'Too long', type: 'exceed_context_size_error' }],
  ['Ollama', 404, { message: 'No model', type: 'not_found_error', param: null, code: null }],
])('the built-in writer answers when %s gives status %i', async (_server, status, error) => {
  const { brief, log } = await writeBrief((_request, response) =>
    response.status(status).json({ error }),
  );

  expect(brief).toBe(builtInBrief);
  expect(log).toContain(`status ${status}`);
});

test('the built-in writer answers after the timeout', async () => {
  const { brief } = await writeBrief((_request, response) => response.write('{'), {
    timeoutMs: 50,
  });

  expect(brief).toBe(builtInBrief);
});
