import { LANGUAGE_CODES } from '@toran/design';
import { expect, test } from 'vitest';
import { loadContent } from '../../catalog/content/loadContent';
import { loadGenerationData } from './loadGenerationData';

const content = loadContent();
const { terms, vocabularies } = loadGenerationData();
const termEntries = Object.values(terms).flatMap((group) => Object.entries(group));

test('every hero of a term is in the artwork manifest', () => {
  const heroIds = termEntries.flatMap(([, ids]) => ids);

  expect(heroIds.filter((id) => content.artwork[id]?.kind !== 'hero')).toEqual([]);
});

test.each(LANGUAGE_CODES)('the %s vocabulary names every term', (language) => {
  const namedIds = Object.entries(vocabularies[language].terms)
    .filter(([, forms]) => forms.length > 0)
    .map(([id]) => id);

  expect(namedIds.sort()).toEqual(termEntries.map(([id]) => id).sort());
});

test.each(LANGUAGE_CODES)('the %s vocabulary refers only to known occasions', (language) => {
  const occasionIds = content.occasions.map(({ id }) => id);

  expect(occasionIds).toEqual(
    expect.arrayContaining(Object.keys(vocabularies[language].occasions)),
  );
});
