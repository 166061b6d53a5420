import { expect, test, vi } from 'vitest';
import { sendChatMessage } from '../../test/aiFixtures';
import { buildTemplate, createFakeCatalog } from '../../test/fakeCatalog';
import { createBrandKit, getBalance, getOutcome, repeatConcurrently } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { writeReply } from '../generation/assistant/writeReply';

vi.mock('../generation/assistant/writeReply', () => ({
  writeReply: vi.fn(({ text }) => ({
    text: `Ideas for ${text}`,
    suggestions: [{ kind: 'headline', text: 'A sweet start', language: 'en' }],
    templateFilters: [{ occasionId: 'pongal' }, { categoryId: 'restaurant' }],
    followUps: ['More ideas'],
    context: { topic: text },
  })),
}));

const offerTemplate = buildTemplate();
const pongalTemplate = buildTemplate({ occasionId: 'pongal' });
const { createClient, signIn, signInWithProduct } = await createTestContext(
  createFakeCatalog([offerTemplate, pongalTemplate, buildTemplate({ language: 'ta' })]),
);

async function listMessages(client, cursor = undefined) {
  return (await client.get('/assistant/messages').query({ cursor }).expect(200)).body;
}

function getLastReplyRequest() {
  return writeReply.mock.lastCall[0];
}

test('a user without credits or Premium is refused', async () => {
  const { client } = await signIn();

  expect(getOutcome(await sendChatMessage(client))).toBe('402 assistant_locked');
});

test('a subscriber without credits gets a reply', async () => {
  const { client } = await signInWithProduct('premium-monthly');

  expect(getOutcome(await sendChatMessage(client))).toBe('200');
});

test('a reply costs no credits', async () => {
  const { client } = await signInWithProduct();

  await sendChatMessage(client).expect(200);

  expect(await getBalance(client)).toBe(20);
});

test('a reply is stored with its message', async () => {
  const { client } = await signInWithProduct();

  const { body } = await sendChatMessage(client, { text: ' slow weekdays ' }).expect(200);

  expect(body).toMatchObject({
    message: { role: 'user', text: 'slow weekdays' },
    reply: { role: 'assistant', suggestions: [{ kind: 'headline' }], followUps: ['More ideas'] },
  });
  expect((await listMessages(client)).items).toEqual([body.reply, body.message]);
});

test('a reply lists each matching template of the language once, in filter order', async () => {
  const { client } = await signInWithProduct();

  const { body } = await sendChatMessage(client, { language: 'en' });

  expect(body.reply.templates.map(({ id }) => id)).toEqual([pongalTemplate.id, offerTemplate.id]);
});

test.each(['constructor', '__proto__'])('the category %s is refused', async (categoryId) => {
  const { client } = await signInWithProduct();

  expect(getOutcome(await sendChatMessage(client, { categoryId }))).toBe('422 invalid_request');
});

test("a reply is written from the user's category, language, brand and date", async () => {
  const { client } = await signInWithProduct();
  await client.patch('/profile').send({ categoryId: 'salon', language: 'ta' }).expect(200);
  await createBrandKit(client, { name: 'Malli Salon' });

  await sendChatMessage(client, { date: '2027-01-20' });

  expect(getLastReplyRequest()).toMatchObject({
    categoryId: 'salon',
    language: 'ta',
    brandName: 'Malli Salon',
    upcomingOccasions: [{ date: '2027-01-26' }, { date: '2028-01-15' }],
  });
});

test('a follow-up receives the context of the previous reply', async () => {
  const { client } = await signInWithProduct();
  await sendChatMessage(client, { text: 'Pongal' });

  await sendChatMessage(client, { text: 'shorter' });

  expect(getLastReplyRequest().previousContext).toEqual({ topic: 'Pongal' });
});

test('concurrent repeats of an Idempotency-Key store one exchange', async () => {
  const { client } = await signInWithProduct();

  const outcomes = await repeatConcurrently(3, () =>
    sendChatMessage(client).set('Idempotency-Key', 'first'),
  );

  expect(outcomes).toEqual(['200', '200', '200']);
  expect((await listMessages(client)).items).toHaveLength(2);
});

test.each([
  ['a blocked word', 'tu chutiya hai', '422 prompt_blocked'],
  ['only spaces', '   ', '422 invalid_request'],
  ['501 characters', 'a'.repeat(501), '422 invalid_request'],
])('a message with %s is refused and not stored', async (_description, text, expectedOutcome) => {
  const { client } = await signInWithProduct();

  expect(getOutcome(await sendChatMessage(client, { text }))).toBe(expectedOutcome);
  expect((await listMessages(client)).items).toEqual([]);
});

test.each([
  ['a new message', '429 rate_limited', 'second'],
  ['a repeat', '200', 'first'],
])('past the hourly limit, %s gives %s', async (_description, expectedOutcome, idempotencyKey) => {
  const { accessToken } = await signInWithProduct();
  const client = createClient({ config: { ASSISTANT_MESSAGES_PER_USER_PER_HOUR: 1 } });
  const sendWithKey = (key) =>
    sendChatMessage(client).auth(accessToken, { type: 'bearer' }).set('Idempotency-Key', key);
  await sendWithKey('first').expect(200);

  expect(getOutcome(await sendWithKey(idempotencyKey))).toBe(expectedOutcome);
});

test('the chat is paged', async () => {
  const { client } = await signInWithProduct();
  await sendChatMessage(client, { text: 'oldest' });
  await repeatConcurrently(15, () => sendChatMessage(client));

  const lastPage = await listMessages(client, (await listMessages(client)).nextCursor);

  expect(lastPage.items.map(({ text }) => text)).toEqual(['Ideas for oldest', 'oldest']);
});

test('clearing the chat removes its messages', async () => {
  const { client } = await signInWithProduct();
  await sendChatMessage(client);

  await client.delete('/assistant/messages').expect(204);

  expect((await listMessages(client)).items).toEqual([]);
});
