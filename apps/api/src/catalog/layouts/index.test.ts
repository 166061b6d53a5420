import { beforeAll, describe, expect, test } from 'vitest';
import { composeSamplePosters } from '../../../test/samplePosters';
import { LAYOUTS } from '.';
import { loadContent } from '../content/loadContent';
import { listSharedPaletteIds } from '../openSets';
import { checkDocument } from '../quality/checkDocument';

const content = loadContent();

/** A layout arranges an open set differently from a set with its own hero, so one of each. */
const sampleSets = Object.keys(LAYOUTS).flatMap((layoutId) => {
  const sets = Object.values(content.artworkSets).filter((set) => set.layoutId === layoutId);
  return [sets.find((set) => set.openTo), sets.find((set) => !set.openTo)].filter(Boolean);
});

/** An open set takes the first hero that fits it. */
function composeLayoutSamples(artworkSet) {
  const hero = Object.values(content.artwork).find(
    (artwork) => listSharedPaletteIds(artworkSet, artwork).length > 0,
  );
  const [paletteId] = hero ? listSharedPaletteIds(artworkSet, hero) : artworkSet.paletteIds;
  return composeSamplePosters(content, artworkSet, hero?.id ?? null, paletteId);
}

function listWords(texts) {
  return texts.flatMap((text) => text.toUpperCase().split(/\s+/));
}

test('every layout has an artwork set', () => {
  expect(new Set(sampleSets.map((set) => set.layoutId))).toEqual(new Set(Object.keys(LAYOUTS)));
});

describe.each(sampleSets)('$layoutId in $id', (artworkSet) => {
  let posters;
  beforeAll(() => {
    posters = composeLayoutSamples(artworkSet);
  });

  test('passes the quality check in every script and aspect, with short and long copy', async () => {
    const faults = [];
    for (const { name, document } of posters) {
      const documentFaults = await checkDocument(document);
      faults.push(...documentFaults.map(({ rule, layerId }) => `${name}: ${layerId} ${rule}`));
    }

    expect(faults).toEqual([]);
  });

  test('shows every word of its copy', () => {
    const incompletePosters = posters.filter(({ copy, document }) => {
      const { offer, ...fields } = copy;
      const shownWords = listWords(document.scenes[0].layers.map((layer) => layer.text ?? ''));
      const expectedWords = listWords([Object.values(fields), offer?.text ?? []].flat(2));
      const countIn = (words, word) => words.filter((other) => other === word).length;
      return expectedWords.some((word) => countIn(shownWords, word) < countIn(expectedWords, word));
    });

    expect(incompletePosters.map(({ name }) => name)).toEqual([]);
  });
});
