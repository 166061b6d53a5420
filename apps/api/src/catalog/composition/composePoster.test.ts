import { ASPECTS, detectScript, LANGUAGE_CODES, LANGUAGES } from '@toran/design';
import { expect, test } from 'vitest';
import { designDocumentSchema } from '../../schemas/document';
import { composeTemplate, getComposition } from '../composeTemplate';
import { getCopy, loadContent } from '../content/loadContent';
import { createShortHash } from '../hashing';
import { LAYOUTS } from '../layouts';
import { checkDocument } from '../quality/checkDocument';
import { listPosterVariants } from '../variants';
import { composePoster } from './composePoster';

const SAMPLE_SEED = 'catalog-sample';

const content = loadContent();
const compositions = listPosterVariants(content).flatMap((variant) =>
  LANGUAGE_CODES.flatMap((language) =>
    ASPECTS.map((aspect) => getComposition(variant, language, aspect)),
  ),
);

function composeSample(composition) {
  const document = composeTemplate(content, composition);
  const { layers } = document.scenes[0];
  const texts = layers.filter((layer) => layer.kind === 'text');
  return { name: Object.values(composition).join(' '), composition, document, layers, texts };
}

/** One seeded choice for each layout, language and aspect. `npm run catalog:check` covers all. */
function selectSample() {
  const choices = new Map();
  for (const composition of compositions) {
    const { artworkSetId, language, aspect } = composition;
    const key = [content.artworkSets[artworkSetId].layoutId, language, aspect].join();
    const hash = createShortHash([SAMPLE_SEED, composition]);
    if (!choices.has(key) || hash < choices.get(key).hash) {
      choices.set(key, { hash, composition });
    }
  }
  return [...choices.values()].map(({ composition }) => composeSample(composition));
}

const posters = selectSample();

function listFaultyPosters(isFaulty) {
  return posters.filter(isFaulty).map((poster) => poster.name);
}

test('the sample covers every layout, language and aspect', () => {
  expect(posters).toHaveLength(
    Object.keys(LAYOUTS).length * LANGUAGE_CODES.length * ASPECTS.length,
  );
});

test.each(LANGUAGE_CODES)('%s templates pass the quality check', async (language) => {
  const faults = [];
  for (const { name, document } of posters.filter(
    (poster) => poster.document.language === language,
  )) {
    faults.push(...(await checkDocument(document)).map((fault) => ({ name, ...fault })));
  }

  expect(faults).toEqual([]);
});

test('every document passes the API schema', () => {
  expect(
    listFaultyPosters(({ document }) => !designDocumentSchema.safeParse(document).success),
  ).toEqual([]);
});

test('layer ids are unique within a poster', () => {
  expect(
    listFaultyPosters(({ layers }) => new Set(layers.map(({ id }) => id)).size < layers.length),
  ).toEqual([]);
});

test('every offer is a layer with the role of its figure', () => {
  const faults = listFaultyPosters(({ composition, texts }) => {
    const { offer } = content.messages[composition.messageId];
    return offer && !texts.some((layer) => layer.role === offer.role && layer.text === offer.text);
  });

  expect(faults).toEqual([]);
});

test('only heroes and photos are unlocked images', () => {
  const faults = listFaultyPosters(({ layers }) =>
    layers.some(
      (layer) =>
        layer.kind === 'image' && layer.isLocked === ['hero', 'photo'].includes(layer.role),
    ),
  );

  expect(faults).toEqual([]);
});

test('the words of a poster are in the script of its language', () => {
  const faults = listFaultyPosters(({ document, texts }) =>
    texts.some(
      ({ text }) => ![null, LANGUAGES[document.language].script].includes(detectScript(text)),
    ),
  );

  expect(faults).toEqual([]);
});

test('an Urdu heading is aligned to the right margin', () => {
  const { texts } = composeSample(
    compositions.find(({ language, messageId }) => language === 'ur' && messageId === 'dosa-combo'),
  );
  const layer = texts.find(({ role }) => role === 'headline');

  expect({ alignment: layer.alignment, right: layer.x + layer.width }).toEqual({
    alignment: 'right',
    right: 1016,
  });
});

test('a layout rejects an artwork set that lacks its hero', () => {
  const artworkSet = { ...content.artworkSets['dosa-flat-lay'], slots: {} };
  const style = { artworkSet, palette: content.palettes.spice, language: 'en', aspect: '1:1' };

  expect(() => composePoster(content, style, getCopy(content, 'dosa-combo', 'en'))).toThrow(
    'requires artwork in slot "hero"',
  );
});
