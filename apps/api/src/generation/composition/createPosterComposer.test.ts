import { DOCUMENT_LIMITS } from '@toran/design';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  buildTask,
  buildWording,
  extremeTaskArbitrary,
  listMissingFacts,
} from '../../../test/posterBriefs';
import { loadContent } from '../../catalog/content/loadContent';
import { checkDocument } from '../../catalog/quality/checkDocument';
import { getCatalogUsage } from './catalogUsage';
import { createPosterComposer } from './createPosterComposer';
import { composeGeneratedPoster } from './posterComposition';

const content = loadContent();
const { composePosters } = createPosterComposer(content);

const wordings = ['Diwali\nSale', 'Festive\nOffer'].map((headline) =>
  buildWording({ headline, offer: { role: 'discount', text: '30%' } }),
);
const brief = { occasionId: 'diwali', heroIds: ['silk-saree-stack'], wordings };
const input = { brandColor: '#0E8A7D' };
const posters = await composePosters(buildTask(brief, input));
const looks = posters.map(({ composition }) => composition.look);
const keys = posters.map(({ combinationKey }) => combinationKey);

async function expectFinishedPosters(task) {
  const results = await composePosters(task);
  expect(results).toHaveLength(4);
  for (const { document } of results) {
    expect(listMissingFacts(document, task.brief.wordings[0])).toEqual([]);
    expect(await checkDocument(document)).toEqual([]);
    expect(document.scenes[0].layers.length).toBeLessThan(DOCUMENT_LIMITS.layersPerScene);
  }
}

test('the four posters have four layouts', () => {
  expect(new Set(looks.map(({ layoutId }) => layoutId)).size).toBe(4);
});

test('no two posters share both their palette and their hero', () => {
  expect(
    new Set(looks.map(({ palette, slots }) => JSON.stringify([palette, slots.hero]))).size,
  ).toBe(4);
});

test('the posters take the wordings in turn', () => {
  expect(posters.map(({ composition }) => composition.wording.copy.headline)).toEqual([
    'Diwali\nSale',
    'Festive\nOffer',
    'Diwali\nSale',
    'Festive\nOffer',
  ]);
});

test('the best poster shows the product that the prompt names', () => {
  expect(looks[0].slots.hero).toBe('silk-saree-stack');
});

test('one or two posters take the brand colour', () => {
  const brandLooks = looks.filter(({ palette }) => palette.color === input.brandColor);

  expect([1, 2]).toContain(brandLooks.length);
});

test('no poster has the combination of a catalog template', () => {
  const { combinationKeys } = getCatalogUsage(content);

  expect(keys.filter((key) => combinationKeys.has(key))).toEqual([]);
});

test('a preview is a WebP image that is 480 pixels wide', async () => {
  expect(await sharp(posters[0].preview).metadata()).toMatchObject({ format: 'webp', width: 480 });
});

test('the same task gives the same posters', async () => {
  const repeated = await composePosters(buildTask(brief, input));

  expect(repeated.map(({ document }) => document)).toEqual(posters.map(({ document }) => document));
});

test('excluded combinations do not return', async () => {
  const more = await composePosters(buildTask(brief, { ...input, excludedCombinationKeys: keys }));

  expect(more.filter(({ combinationKey }) => keys.includes(combinationKey))).toEqual([]);
});

test('a stored composition gives the same document again', () => {
  const stored = JSON.parse(JSON.stringify(posters[0].composition));

  expect(composeGeneratedPoster(content, stored, '1:1')).toEqual(posters[0].document);
});

test('a composition keeps its facts in another aspect', () => {
  const document = composeGeneratedPoster(content, posters[0].composition, '9:16');

  expect(document.aspect).toBe('9:16');
  expect(listMissingFacts(document, wordings[0])).toEqual([]);
});

test('a 500-character word gives four finished posters', async () => {
  await expectFinishedPosters(
    buildTask({ wordings: [buildWording({ headline: 'W'.repeat(500) })] }),
  );
});

test('any 500 characters of facts give four finished posters', { timeout: 60_000 }, async () => {
  await fc.assert(fc.asyncProperty(extremeTaskArbitrary, expectFinishedPosters), {
    seed: 1,
    numRuns: 12,
    endOnFailure: true,
  });
});

test("every poster has each line of the owner's message in its role", async () => {
  const messageLines = [
    { role: 'body', text: 'No classes today due to heavy fog' },
    { role: 'price', text: 'The late fee of ₹50 is waived' },
  ];

  await expectFinishedPosters(buildTask({ wordings: [buildWording({}, { messageLines })] }));
});
