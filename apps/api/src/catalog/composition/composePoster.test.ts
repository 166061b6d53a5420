import {
  FONTS,
  getBrandZones,
  getCanvasSize,
  LANGUAGE_CODES,
  LANGUAGES,
  layoutText,
  detectScript,
} from '@toran/design';
import { expect, test } from 'vitest';
import { measureText } from '../../rendering';
import { designDocumentSchema } from '../../schemas/document';
import { getCopy, loadContent } from '../content/loadContent';
import { composeTemplate, listCompositions } from '../templates';
import { composePoster } from './composePoster';
import { measureGlyphBox } from './glyphBox';

const content = loadContent();

const posters = listCompositions(content).map((composition) => {
  const document = composeTemplate(content, composition);
  const { layers } = document.scenes[0];
  const texts = layers
    .filter((layer) => layer.kind === 'text')
    .map((layer) => ({
      layer,
      layout: layoutText(layer, measureText),
      glyphBox: getCanvasGlyphBox(layer),
    }));
  return { name: Object.values(composition).join(' '), composition, document, layers, texts };
});

function rotatePoint({ x, y }, degrees) {
  const angle = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** The centre and size of the glyphs on the canvas. */
function getCanvasGlyphBox(layer) {
  const { x, y, width, height } = measureGlyphBox(layer);
  const offset = rotatePoint(
    { x: x + (width - layer.width) / 2, y: y + (height - layer.height) / 2 },
    layer.rotation,
  );
  return {
    x: layer.x + layer.width / 2 + offset.x - width / 2,
    y: layer.y + layer.height / 2 + offset.y - height / 2,
    width,
    height,
    rotation: layer.rotation,
  };
}

/** Compares in the frame of `first`, which is exact for text that is rotated as a group. */
function isOverlapping(first, second) {
  const distance = rotatePoint(
    {
      x: second.x + second.width / 2 - first.x - first.width / 2,
      y: second.y + second.height / 2 - first.y - first.height / 2,
    },
    -first.rotation,
  );
  // Layer positions are rounded to whole units.
  return (
    Math.abs(distance.x) < (first.width + second.width) / 2 - 1 &&
    Math.abs(distance.y) < (first.height + second.height) / 2 - 1
  );
}

function listFaultyTexts(isFaulty) {
  return posters.flatMap((poster) =>
    poster.texts
      .filter((text) => isFaulty(text, poster))
      .map(({ layer }) => `${poster.name}: ${layer.id}`),
  );
}

function listFaultyPosters(isFaulty) {
  return posters.filter(isFaulty).map((poster) => poster.name);
}

test('no two templates have the same document', () => {
  const documents = new Set(posters.map(({ document }) => JSON.stringify(document)));

  expect(documents.size).toBe(posters.length);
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

test('text keeps 32 units from the canvas edges', () => {
  const faults = listFaultyTexts(({ glyphBox: { x, y, width, height } }, { document }) => {
    const canvas = getCanvasSize(document.aspect);
    return Math.min(x, y, canvas.width - x - width, canvas.height - y - height) < 32;
  });

  expect(faults).toEqual([]);
});

test('story text stays out of the top and bottom 250 units', () => {
  const faults = listFaultyTexts(
    ({ glyphBox }, { document }) =>
      document.aspect === '9:16' && (glyphBox.y < 250 || glyphBox.y + glyphBox.height > 1670),
  );

  expect(faults).toEqual([]);
});

test('text stays outside the brand zones', () => {
  const faults = listFaultyTexts(({ glyphBox }, { document }) =>
    getBrandZones(document.brandOverlay, document.aspect).some((zone) =>
      isOverlapping({ ...zone, rotation: 0 }, glyphBox),
    ),
  );

  expect(faults).toEqual([]);
});

test('text does not overlap other text', () => {
  const faults = listFaultyTexts((text, { texts }) =>
    texts.some((other) => other !== text && isOverlapping(text.glyphBox, other.glyphBox)),
  );

  expect(faults).toEqual([]);
});

test('text is at least 25 units high', () => {
  expect(listFaultyTexts(({ layer }) => layer.fontSize < 25)).toEqual([]);
});

test('text renders at its stored size with its stored line breaks', () => {
  const faults = listFaultyTexts(
    ({ layer, layout }) =>
      layout.fontSize !== layer.fontSize || layout.lines.length !== layer.text.split('\n').length,
  );

  expect(faults).toEqual([]);
});

test('every line has at least 4% spare width', () => {
  const faults = listFaultyTexts(({ layer, layout }) =>
    layout.lines.some((line) => line.width * 1.04 > layer.width),
  );

  expect(faults).toEqual([]);
});

test('a bundled font has every glyph', () => {
  const faults = listFaultyTexts(({ layout }) =>
    layout.lines.some((line) => line.runs.some((run) => !(run.fontId in FONTS))),
  );

  expect(faults).toEqual([]);
});

test('every poster shows its whole headline', () => {
  const faults = listFaultyPosters(({ composition, texts }) => {
    const { headline } = getCopy(content, composition.messageId, composition.language);
    const shownText = texts.map(({ layer }) => layer.text.toUpperCase()).join(' ');
    return headline.split(/\s/).some((word) => !shownText.includes(word.toUpperCase()));
  });

  expect(faults).toEqual([]);
});

test('every offer is a layer with the role of its figure', () => {
  const faults = listFaultyPosters(({ composition, texts }) => {
    const { offer } = content.messages[composition.messageId];
    return (
      offer && !texts.some(({ layer }) => layer.role === offer.role && layer.text === offer.text)
    );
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

test.each(LANGUAGE_CODES)('the words of %s posters are in that language’s script', (language) => {
  const faults = listFaultyTexts(({ layer }, { document }) => {
    const script = detectScript(layer.text);
    return (
      document.language === language && script !== null && script !== LANGUAGES[language].script
    );
  });

  expect(faults).toEqual([]);
});

test('an Urdu heading is aligned to the right margin', () => {
  const { texts } = posters.find(
    ({ composition }) => composition.language === 'ur' && composition.messageId === 'dosa-combo',
  );
  const { layer } = texts.find((text) => text.layer.role === 'headline');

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
