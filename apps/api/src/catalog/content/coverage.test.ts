import { expect, test } from 'vitest';
import { selectVariants } from '../selectVariants';
import { loadContent } from './loadContent';
import { CONTENT_TYPES } from './schemas';

const MAJOR_OCCASION_GROUPS = [
  ['diwali'],
  ['holi'],
  ['eid-al-fitr'],
  ['christmas'],
  ['new-year'],
  ['onam'],
  ['pongal', 'makar-sankranti'],
  ['navratri'],
  ['ganesh-chaturthi'],
  ['raksha-bandhan'],
  ['republic-day', 'independence-day'],
];
const EVERYDAY_SUBJECTS = [
  'birthday',
  'anniversary',
  'hiring',
  'notice',
  'quote',
  'good-morning',
  'good-night',
];

const content = loadContent();
const artworks = Object.values(content.artwork);
const messages = Object.values(content.messages);
const variants = selectVariants(content);
const categoryIds = content.categories.map(({ id }) => id);
const occasionIds = content.occasions.map(({ id }) => id);

function countIllustrations(...subjectIds) {
  return artworks.filter((artwork) => artwork.subjectIds.some((id) => subjectIds.includes(id)))
    .length;
}

function countMessages(field, value) {
  return messages.filter((message) => message[field] === value).length;
}

test('each business category has 3 illustrations', () => {
  expect(categoryIds.filter((id) => id !== 'general' && countIllustrations(id) < 3)).toEqual([]);
});

test('each occasion has an illustration', () => {
  expect(occasionIds.filter((id) => countIllustrations(id) < 1)).toEqual([]);
});

test('each major occasion has 3 illustrations', () => {
  expect(MAJOR_OCCASION_GROUPS.filter((ids) => countIllustrations(...ids) < 3)).toEqual([]);
});

test('each everyday subject has 2 illustrations', () => {
  expect(EVERYDAY_SUBJECTS.filter((id) => countIllustrations(id) < 2)).toEqual([]);
});

test('each category has 8 messages', () => {
  expect(categoryIds.filter((id) => countMessages('categoryId', id) < 8)).toEqual([]);
});

test('each occasion has 2 messages', () => {
  expect(occasionIds.filter((id) => countMessages('occasionId', id) < 2)).toEqual([]);
});

test.each(['quote', 'good-morning', 'good-night'])('%s has 8 messages', (contentType) => {
  expect(countMessages('contentType', contentType)).toBeGreaterThanOrEqual(8);
});

test('a solemn occasion has no offer', () => {
  const solemnIds = messages
    .filter(({ moods }) => moods.includes('solemn'))
    .map((message) => message.occasionId);

  expect(
    messages.filter((message) => message.offer && solemnIds.includes(message.occasionId)),
  ).toEqual([]);
});

test('each language has search terms for each category, occasion and content type', () => {
  const missingTerms = Object.entries(content.languageFiles).flatMap(([language, file]) =>
    [...categoryIds, ...occasionIds, ...CONTENT_TYPES]
      .filter((id) => !file.searchTerms[id]?.length)
      .map((id) => `${language} ${id}`),
  );

  expect(missingTerms).toEqual([]);
});

test('each message has a free variant', () => {
  const freeMessages = new Set(
    variants.filter((variant) => variant.tier === 'free').map((variant) => variant.message),
  );

  expect(messages.filter((message) => !freeMessages.has(message))).toEqual([]);
});

test('a quarter of the variants is premium', () => {
  const premiumCount = variants.filter(({ tier }) => tier === 'premium').length;

  expect(premiumCount / variants.length).toBeCloseTo(0.25, 1);
});

test('there are at least 2,600 distinct compositions', () => {
  const keys = variants.map((variant) =>
    [variant.message.id, variant.artworkSet.id, variant.heroId, variant.paletteId].join(),
  );

  expect(new Set(keys).size).toBeGreaterThanOrEqual(2600);
});

test('each illustration appears in a template', () => {
  const usedIds = new Set(
    variants.flatMap((variant) => [variant.heroId, ...Object.values(variant.artworkSet.slots)]),
  );

  expect(artworks.filter(({ id, kind }) => kind === 'hero' && !usedIds.has(id))).toEqual([]);
});
