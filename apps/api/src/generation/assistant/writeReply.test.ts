import { LANGUAGE_CODES } from '@toran/design';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMessageSearch } from '../../catalog/search/createMessageSearch';
import { getKnowledge, getLanguageName } from './knowledge';
import { writeReply } from './writeReply';

const { lexicon, phrasebooks } = getKnowledge();
const { content } = lexicon;
const { sentences } = phrasebooks.en;

function buildOccasion(id, date, overrides = {}) {
  const { name } = content.occasions.find((occasion) => occasion.id === id);
  return { id, name, date, isDateApproximate: false, isObserved: true, ...overrides };
}

const upcomingOccasions = [
  buildOccasion('lohri', '2027-01-13', { isObserved: false }),
  buildOccasion('pongal', '2027-01-15'),
  buildOccasion('republic-day', '2027-01-26'),
  buildOccasion('eid-al-fitr', '2027-03-10', { isDateApproximate: true }),
  buildOccasion('good-friday', '2027-03-26'),
];

function getReply(text, overrides = {}) {
  return writeReply({
    text,
    previousContext: null,
    categoryId: 'restaurant',
    language: 'en',
    brandName: 'Malli Cafe',
    date: '2027-01-11',
    upcomingOccasions,
    ...overrides,
  });
}

function sendFollowUp(reply, text, overrides = {}) {
  return getReply(text, {
    ...overrides,
    previousContext: JSON.parse(JSON.stringify(reply.context)),
  });
}

function listTexts({ suggestions }, kind = undefined) {
  return suggestions.filter((line) => line.kind === (kind ?? line.kind)).map(({ text }) => text);
}

const NEED_CASES = [
  ['SLOW WEEKDAYS', 'slow'],
  ['custmers are very less', 'slow'],
  ['dukan me customer nahi aa rahe', 'slow'],
  ['கூட்டம் குறைவாக இருக்கு', 'slow'],
  ['ಗ್ರಾಹಕರು ಬರುತ್ತಿಲ್ಲ', 'slow'],
  ['گاہک کم ہیں', 'slow'],
  ['I want more biryani orders', 'orders'],
  ['old stock is not selling', 'clearance'],
  ['how do I get referrals', 'loyalty'],
  ['we started home delivery', 'delivery'],
  ['need more google reviews', 'reviews'],
  ['we are increasing prices', 'priceChange'],
  ['দাম বাড়ছে', 'priceChange'],
  ['opening a new branch', 'launch'],
  ['need a cook', 'hiring'],
  ['kal dukan band rahegi', 'closed'],
  ['birthday wish for Ravi', 'wish'],
  ['our shop completes 10 years', 'wish'],
  ['good morning post', 'daily'],
  ['motivational quote', 'daily'],
  ['thank you post for customers', 'wish'],
  ['biryani price is now 180', 'priceChange'],
  ['yoga workshop on sunday', 'notice'],
  ['20% off on dosa', 'offer'],
  ['ideas for diwali', 'festival'],
  ['monsoon', 'festival'],
  ['eid wishes', 'greeting'],
  ['gandhi jayanti', 'solemn'],
];

test.each(NEED_CASES)('"%s" is answered as the need %s', (text, need) => {
  const reply = getReply(text);

  expect(reply.context.idea.need).toBe(need);
  expect(listTexts(reply, 'headline')).not.toEqual([]);
});

test('every template filter matches a message of the catalog', () => {
  const searchMessages = createMessageSearch(content);
  const filters = ['restaurant', 'fitness', 'wholesale', null].flatMap((categoryId) =>
    NEED_CASES.flatMap(([text]) => getReply(text, { categoryId }).templateFilters),
  );

  const emptyFilters = filters.filter(({ query = '', language, ...columns }) => {
    const ids = searchMessages(query)?.flat() ?? Object.keys(content.messages);
    return !ids.some((id) =>
      Object.entries(columns).every(
        ([key, value]) => !value || content.messages[id][key] === value,
      ),
    );
  });

  expect(emptyFilters).toEqual([]);
});

test('no line has a figure or a placeholder unless the owner typed one', () => {
  const texts = LANGUAGE_CODES.flatMap((language) =>
    NEED_CASES.filter(([text]) => !/\d/.test(text)).flatMap(([text]) =>
      listTexts(getReply(text, { language, brandName: null })),
    ),
  );

  expect(texts.filter((text) => /[\d{]/.test(text))).toEqual([]);
});

test('offer ideas depend on the kind of business', () => {
  expect(listTexts(getReply('few customers', { categoryId: 'fitness' }))).toContain(
    'Your first class is free',
  );
});

test("a stated offer keeps the owner's goods, figure and date", () => {
  const reply = getReply('I want to give 30% off on all sarees till sunday');

  expect(listTexts(reply, 'offer')).toEqual([
    expect.stringMatching(/^30% off on all sarees · till sunday$/i),
  ]);
});

test.each([
  ['20% off on annual plan', /annual plan/i],
  ['free delivery above 499', /above ₹499/i],
  ['free coffee with every dosa', /free coffee with every dosa/i],
])('the offer "%s" keeps its own words', (text, expectedPattern) => {
  expect(listTexts(getReply(text), 'offer')).toEqual([expect.stringMatching(expectedPattern)]);
});

test('a solemn day gets no offer, even a stated one', () => {
  expect(listTexts(getReply('good friday offer 20% off'), 'offer')).toEqual([]);
});

test('a plan for the week lists only its observed festivals', () => {
  const { text } = getReply('what do I post this week?');

  expect(text).toMatch(/15 January: Pongal greeting/);
  expect(text).not.toMatch(/Lohri|Republic/);
});

test('a plan for the month reaches beyond the week', () => {
  expect(getReply('what should I post this month').text).toMatch(/26 January: Republic Day/);
});

test('an approximate date is said to vary', () => {
  expect(getReply('eid wishes').text).toContain(sentences.dateMayVary);
});

test.each([
  ['20% off on dosa', 'make it 25%', /^25% off on dosa$/i],
  ['dosa at rs 50', 'make it 60', /^Dosa: ₹60$/],
  ['idli 30, dosa 50', 'make dosa 60', /^Idli ₹30 · Dosa ₹60$/],
  ['500 off on lehengas', 'make it 20%', /^20% off on lehengas$/i],
  ['business is slow', '10% off', /^10% off$/],
])('after "%s", "%s" changes the figure', (first, second, expectedPattern) => {
  const reply = sendFollowUp(getReply(first), second);

  expect(listTexts(reply, 'offer')).toEqual([expect.stringMatching(expectedPattern)]);
});

test.each([
  ['shorter', -1],
  ['longer', 1],
])('"%s" changes the length of the lines', (text, expectedSign) => {
  const first = getReply('slow weekdays');

  const second = sendFollowUp(first, text);

  expect(Math.sign(listTexts(second).join('').length - listTexts(first).join('').length)).toBe(
    expectedSign,
  );
});

test('the chip for shorter lines is withheld once none are shorter', () => {
  const reply = sendFollowUp(getReply('slow weekdays'), 'shorter');

  expect(reply.followUps).not.toContain(phrasebooks.en.chips.shorter);
});

test('another tone gives other headlines', () => {
  const reply = sendFollowUp(getReply('slow weekdays'), 'more formal please');

  expect(listTexts(reply)).toContain('You are warmly invited');
});

function listRepliesUntilExhausted() {
  const replies = [getReply('slow weekdays')];
  while (replies.length < 20 && replies.at(-1).suggestions.length > 0) {
    replies.push(sendFollowUp(replies.at(-1), 'more ideas'));
  }
  return replies;
}

test('more ideas never repeat a line', () => {
  const texts = listRepliesUntilExhausted().flatMap((reply) => listTexts(reply));

  expect(texts).toEqual([...new Set(texts)]);
});

test('the reply says when there are no more ideas', () => {
  expect(listRepliesUntilExhausted().at(-1).text).toBe(sentences.noMore);
});

test.each(LANGUAGE_CODES)(
  'every language can be asked for by its name in %s',
  (displayLanguage) => {
    const first = getReply('slow weekdays');

    const languages = LANGUAGE_CODES.map(
      (language) =>
        sendFollowUp(first, getLanguageName(language, displayLanguage)).suggestions[0]?.language,
    );

    expect(languages).toEqual(LANGUAGE_CODES);
  },
);

test('a dish that is named after a language keeps the poster language', () => {
  expect(getReply('punjabi thali 199').suggestions[0].language).toBe('en');
});

test('the reply is in the typed language', () => {
  expect(getReply('ग्राहक कम आ रहे हैं', { language: 'ta' }).text).toContain(
    phrasebooks.hi.advice.slow,
  );
});

test('the suggestions are in the poster language', () => {
  expect(getReply('ग्राहक कम आ रहे हैं', { language: 'ta' }).suggestions[0].language).toBe('ta');
});

test.each(LANGUAGE_CODES)('every starter chip in %s gets its need in that language', (language) => {
  const hello = getReply(phrasebooks[language].cues.hello[0], { language });

  const replies = hello.followUps.map((chip) => sendFollowUp(hello, chip, { language }));

  expect(replies.map(({ context }) => [context.replyLanguage, context.idea?.need])).toEqual(
    ['festival', 'festival', 'slow', 'launch', 'loyalty'].map((need) => [language, need]),
  );
});

test.each(LANGUAGE_CODES)('every revision chip in %s is answered in that language', (language) => {
  const { chips, sentences: ownSentences } = phrasebooks[language];
  const first = getReply(chips.slow, { language });

  const replies = first.followUps.map((chip) => sendFollowUp(first, chip, { language }));

  expect(replies.map(({ text }) => text)).toEqual(
    first.followUps.map((chip) => (chip === chips.more ? ownSentences.more : ownSentences.revised)),
  );
});

test.each([
  ['hi', 'hello'],
  ['What can you do?', 'hello'],
  ['thank you', 'thanks'],
  ['asdf qwer', 'notUnderstood'],
])('"%s" gets the sentence %s', (text, sentenceId) => {
  expect(getReply(text).text).toBe(sentences[sentenceId]);
});

test('a context of any shape causes no error', () => {
  const { context } = getReply('pongal offer');
  const contexts = fc.oneof(
    fc.jsonValue(),
    fc
      .string()
      .map((text) => ({ ...context, idea: { ...context.idea, occasionId: text, prompt: text } })),
  );

  fc.assert(
    fc.property(
      contexts,
      (previousContext) => getReply('shorter', { previousContext }).text !== '',
    ),
    { numRuns: 60, seed: 1 },
  );
});
