import { expect, test } from 'vitest';
import { loadContent } from './content/loadContent';
import { acceptsCopyFields } from './openSets';

const FESTIVE_MOODS = ['traditional', 'islamic', 'christmas', 'party', 'national'];
const GREETING_MOODS = [...FESTIVE_MOODS, 'calm', 'night', 'solemn', 'elegant'];
const CASES = [
  ...GREETING_MOODS.map((mood) => ({ mood, fields: ['eyebrow', 'body'] })),
  ...FESTIVE_MOODS.map((mood) => ({ mood, fields: ['eyebrow', 'body', 'offer'] })),
];

const artworkSets = Object.values(loadContent().artworkSets);

function listOpenSets({ mood, fields }) {
  return artworkSets.filter(
    (set) => set.openTo?.moods.includes(mood) && acceptsCopyFields(set, fields),
  );
}

test.each(CASES)('at least 8 open sets of mood $mood show $fields', (testCase) => {
  expect(listOpenSets(testCase).length).toBeGreaterThanOrEqual(8);
});

test.each(CASES)('at least 5 layouts of mood $mood show $fields', (testCase) => {
  const layoutIds = new Set(listOpenSets(testCase).map((set) => set.layoutId));

  expect(layoutIds.size).toBeGreaterThanOrEqual(5);
});
