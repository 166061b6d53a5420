import { randomUUID } from 'node:crypto';
import {
  animatePoster,
  applyFrame,
  createQrCodeLayer,
  getCanvasSize,
  getCenter,
  listGroupLayers,
  moveScene,
  replaceImage,
  scaleFrame,
  transformFrame,
  type DesignDocument,
  type Frame,
  type Vector,
} from '@toran/design';
import { assert, expect, test } from 'vitest';
import {
  addLayer,
  applyRealisticEdits,
  buildAddedText,
  editLayers,
  generateAiDesigns,
  listOtherEditions,
  sampleTemplateDesigns,
} from '../../../test/copyFixtures';
import type { Composition } from '../../catalog';
import { composeTemplate, getComposition } from '../../catalog/composeTemplate';
import { loadContent } from '../../catalog/content/loadContent';
import { checkDocument } from '../../catalog/quality/checkDocument';
import { listPosterVariants, type ListedVariant } from '../../catalog/variants';
import { listVideoVariants } from '../../catalog/video/videoVariants';
import { designDocumentSchema } from '../../schemas/document';
import { createCheckImageLoader } from './checkImages';
import type { CopySource, Edition } from './copyTask';
import { createCopyComposer } from './createCopyComposer';

const SAMPLE_TIMEOUT_MS = 120_000;
const QR_CODE_WIDTH = 300;
const LONG_BODY = 'Open till 10 pm on all days, with free home delivery within 3 km of the shop';

const content = loadContent();
const variants = listPosterVariants(content);
const videoVariants = listVideoVariants(content);
const composer = createCopyComposer(content);
const loadImage = createCheckImageLoader(content);
const aiDesigns = await generateAiDesigns(content, 'Masala dosa at ₹49 this Sunday');
const layoutCount = new Set(variants.map(({ layoutId }) => layoutId)).size;
const sampleDesigns = [
  ...sampleTemplateDesigns(content, variants, layoutCount),
  ...sampleTemplateDesigns(content, videoVariants, 2),
  ...aiDesigns,
];

/** Returns the first of `candidates` that has a layer with each of `layerIds`, in English and 4:5. */
function findTemplateDesign(
  candidates: ListedVariant[],
  layerIds: string[],
): { source: CopySource; document: DesignDocument; composition: Composition } {
  for (const variant of candidates) {
    const composition = getComposition(variant, 'en', '4:5');
    const document = composeTemplate(content, composition);
    if (layerIds.every((id) => listLayerIds(document).includes(id))) {
      return { source: { kind: 'template', composition }, document, composition };
    }
  }
  throw new Error(`No template has the layers ${layerIds}`);
}

const offer = findTemplateDesign(variants, ['hero', 'eyebrow', 'headline-2', 'body', 'offer']);
const video = findTemplateDesign(videoVariants, ['body']);

function listLayers(document: DesignDocument) {
  return document.scenes.flatMap(({ layers }) => layers);
}

function listLayerIds(document: DesignDocument) {
  return listLayers(document).map(({ id }) => id);
}

function getLayer(document: DesignDocument, id: string) {
  const layer = listLayers(document).find((candidate) => candidate.id === id);
  assert(layer, `The document has no layer with the id "${id}"`);
  return layer;
}

function replaceHeroWithPhoto(document: DesignDocument) {
  const hero = getLayer(document, 'hero');
  assert(hero.kind === 'image', 'The layer "hero" is not an image');
  return replaceImage(hero, randomUUID());
}

function getText(document: DesignDocument, id: string) {
  const layer = getLayer(document, id);
  assert(layer.kind === 'text', `The layer "${id}" is not a text`);
  return layer.text.replaceAll('\n', ' ');
}

function changeLayer(document: DesignDocument, id: string, changes: object) {
  return editLayers(document, (layer) => (layer.id === id ? { ...layer, ...changes } : layer));
}

/** Transforms the layer and its badge, as a gesture in the editor does. */
function transformLayer(document: DesignDocument, id: string, getFrame: (frame: Frame) => Frame) {
  const anchor = getLayer(document, id);
  const group = listGroupLayers(document.scenes[0].layers, anchor);
  return editLayers(document, (layer) =>
    group.includes(layer)
      ? applyFrame(layer, transformFrame(layer, anchor, getFrame(anchor)))
      : layer,
  );
}

function moveLayer(document: DesignDocument, id: string, { x, y }: Vector) {
  return transformLayer(document, id, (frame) => ({
    ...frame,
    x: x - frame.width / 2,
    y: y - frame.height / 2,
  }));
}

function shrinkHero(document: DesignDocument) {
  return transformLayer(document, 'hero', (frame) => scaleFrame(frame, 0.5, { x: 0, y: 0 }));
}

function deleteLayer(document: DesignDocument, id: string) {
  return editLayers(document, (layer) => (layer.id === id ? [] : layer));
}

function composeCopy(document: DesignDocument, edition: Partial<Edition>, source = offer.source) {
  const { aspect, language } = document;
  return composer.composeCopy({ source, document, aspect, language, ...edition });
}

async function resize(document: DesignDocument, source = offer.source) {
  return (await composeCopy(document, { aspect: '9:16' }, source)).layersJson;
}

async function translateResizedCopy() {
  const resized = await resize(changeLayer(offer.document, 'body', { text: LONG_BODY }));
  return (await composeCopy(resized, { language: 'hi' })).layersJson;
}

async function copyQrCodeToSquare() {
  const layer = createQrCodeLayer({
    id: randomUUID(),
    target: 'whatsApp',
    color: '#B5122B',
    x: 700,
    y: 960,
    width: QR_CODE_WIDTH,
    height: 360,
  });
  const { layersJson } = await composeCopy(addLayer(offer.document, layer), { aspect: '1:1' });
  return getLayer(layersJson, layer.id);
}

async function listSampleFaults(editDocument: (document: DesignDocument) => DesignDocument) {
  const faults = [];
  for (const { name, source, document } of sampleDesigns) {
    for (const edition of listOtherEditions(document, name)) {
      const { layersJson } = await composeCopy(editDocument(document), edition, source);
      const copyFaults = await checkDocument(designDocumentSchema.parse(layersJson), loadImage);
      faults.push(...copyFaults.map((fault) => ({ name, ...edition, ...fault })));
    }
  }
  return faults;
}

test(
  'resized and translated copies of a seeded sample pass the quality check',
  { timeout: SAMPLE_TIMEOUT_MS },
  async () => {
    expect(await listSampleFaults((document) => document)).toEqual([]);
  },
);

test(
  'copies of the sample with longer texts, a photo and an added text pass the quality check',
  { timeout: SAMPLE_TIMEOUT_MS },
  async () => {
    const editDocument = (document: DesignDocument) =>
      addLayer(applyRealisticEdits(document), buildAddedText());

    expect(await listSampleFaults(editDocument)).toEqual([]);
  },
);

test('the copy of an unedited template has the layers of that edition', async () => {
  const edition: Edition = { aspect: '1:1', language: 'ta' };

  const { layersJson } = await composeCopy(offer.document, edition);

  const expected = composeTemplate(content, { ...offer.composition, ...edition });
  expect(layersJson.scenes[0].layers).toEqual(expected.scenes[0].layers);
});

test('the translation of an unedited template keeps no text', async () => {
  const { keptTexts } = await composeCopy(offer.document, { aspect: '1:1', language: 'ta' });

  expect(keptTexts).toEqual([]);
});

test('a long text gets a taller box than the sample has', async () => {
  const copy = await resize(changeLayer(offer.document, 'body', { text: LONG_BODY }));

  const uneditedCopy = await resize(offer.document);
  expect(getText(copy, 'body')).toBe(LONG_BODY);
  expect(getLayer(copy, 'body').height).toBeGreaterThan(getLayer(uneditedCopy, 'body').height);
});

test('a text of the maximum length is kept whole', async () => {
  const text = 'a b '.repeat(250).trim();

  const copy = await resize(changeLayer(offer.document, 'body', { text }));

  expect(getText(copy, 'body')).toBe(text);
});

test("the owner's letter case is kept where the layout uses capitals", async () => {
  const copy = await resize(changeLayer(offer.document, 'eyebrow', { text: 'New iPhone' }));

  expect(getText(copy, 'eyebrow')).toBe('New iPhone');
});

test("the owner's font and colour are kept", async () => {
  const changes = { fontId: 'anton', color: '#00FF00' };

  const copy = await resize(changeLayer(offer.document, 'body', changes));

  expect(getLayer(copy, 'body')).toMatchObject(changes);
});

test("the owner's photo is kept with its crop and mask", async () => {
  const { source } = replaceHeroWithPhoto(offer.document);
  const crop = { fit: 'cover', zoom: 2, focusX: 0.2, focusY: 0.8 };

  const copy = await resize(changeLayer(offer.document, 'hero', { source, crop, mask: 'circle' }));

  expect(getLayer(copy, 'hero')).toMatchObject({ source, crop, mask: 'circle' });
});

test.each(['body', 'offer', 'hero'])('the deleted layer %s stays deleted', async (id) => {
  const copy = await resize(deleteLayer(offer.document, id));

  expect(listLayerIds(copy)).not.toContain(id);
});

test("the owner's overlay choices are kept", async () => {
  const choices = { style: 'tab', usesBrandColor: true, isVisible: false } as const;
  const brandOverlay = { ...offer.document.brandOverlay, ...choices };

  const copy = await resize({ ...offer.document, brandOverlay });

  expect(copy.brandOverlay).toMatchObject(choices);
});

test.each([
  ['hi', 200],
  ['ur', 880],
] as const)(
  'a layer moved to x = 200 is, in the %s copy, at x = %d',
  async (language, expectedX) => {
    const edited = moveLayer(shrinkHero(offer.document), 'hero', { x: 200, y: 950 });

    const { layersJson } = await composeCopy(edited, { language });

    expect(getCenter(getLayer(layersJson, 'hero'))).toEqual({
      x: expect.closeTo(expectedX),
      y: expect.closeTo(950),
    });
  },
);

test('a translation keeps a move that breaks a quality rule', async () => {
  const edited = changeLayer(offer.document, 'body', { rotation: 45 });

  const { layersJson } = await composeCopy(edited, { language: 'hi' });

  expect(getLayer(layersJson, 'body').rotation).toBe(45);
});

test('a translation keeps the width that the owner gave a text', async () => {
  const { width } = getLayer(offer.document, 'body');
  const edited = changeLayer(offer.document, 'body', { width: width / 2 });

  const { layersJson } = await composeCopy(edited, { language: 'hi' });

  expect(getLayer(layersJson, 'body').width).toBeCloseTo(width / 2);
});

test("a resized copy keeps the owner's scale", async () => {
  const copy = await resize(shrinkHero(offer.document));

  const uneditedCopy = await resize(offer.document);
  expect(getLayer(copy, 'hero').width).toBeCloseTo(getLayer(uneditedCopy, 'hero').width / 2);
});

test('a price moves together with its seal', async () => {
  const { document, source } = findTemplateDesign(variants, ['seal', 'offer']);

  const copy = await resize(document, source);
  const rotatedCopy = await resize(
    transformLayer(document, 'offer', (frame) => ({ ...frame, rotation: frame.rotation + 10 })),
    source,
  );

  expect(getLayer(rotatedCopy, 'seal').rotation).toBeCloseTo(getLayer(copy, 'seal').rotation + 10);
});

test('a resized copy drops only the move that would break a quality rule', async () => {
  const edited = moveLayer(shrinkHero(offer.document), 'body', { x: 0, y: 0 });

  const copy = await resize(edited);

  expect(copy).toEqual(await resize(shrinkHero(offer.document)));
});

test("the owner's photo keeps its size in a copy of a copy", async () => {
  const hero = replaceHeroWithPhoto(offer.document);
  const edited = changeLayer(offer.document, 'hero', hero);

  const { layersJson } = await composeCopy(await resize(edited), { aspect: '1:1' });

  const directCopy = (await composeCopy(edited, { aspect: '1:1' })).layersJson;
  expect(getLayer(layersJson, 'hero')).toEqual(getLayer(directCopy, 'hero'));
});

test('a very long text beside a photo stays readable', async () => {
  const { document, source } = findTemplateDesign(variants, ['photo', 'person-name', 'body']);
  const text = `${LONG_BODY}, on every order above Rs 500, also on public holidays`;

  const copy = await resize(changeLayer(document, 'body', { text }), source);

  expect(await checkDocument(copy, loadImage)).toEqual([]);
});

test('an added text moves to a free position on a shorter canvas', async () => {
  const layer = buildAddedText({ y: 1280 });

  const { layersJson } = await composeCopy(addLayer(offer.document, layer), { aspect: '1:1' });

  const { y, height } = getLayer(layersJson, layer.id);
  expect(y + height).toBeLessThan(getCanvasSize('1:1').height);
  expect(await checkDocument(layersJson, loadImage)).toEqual([]);
});

test('a QR code stays on a shorter canvas', async () => {
  const { y, height } = await copyQrCodeToSquare();

  expect(y + height).toBeLessThanOrEqual(getCanvasSize('1:1').height);
});

test('a QR code keeps its size on a shorter canvas', async () => {
  expect((await copyQrCodeToSquare()).width).toBeCloseTo(QR_CODE_WIDTH);
});

test('a translation names the edited and the added texts', async () => {
  const edited = addLayer(
    changeLayer(offer.document, 'body', { text: LONG_BODY }),
    buildAddedText(),
  );

  const { keptTexts } = await composeCopy(edited, { language: 'hi' });

  expect(keptTexts.map(({ text }) => text).sort()).toEqual(['Closed on Monday', LONG_BODY]);
});

test("a translation of a resized copy keeps the owner's text", async () => {
  expect(getText(await translateResizedCopy(), 'body')).toBe(LONG_BODY);
});

test("a translation of a resized copy translates the template's texts", async () => {
  expect(getText(await translateResizedCopy(), 'headline-1')).toMatch(/\p{Script=Devanagari}/u);
});

test('resizing there and back gives the layers of the original', async () => {
  const { layersJson } = await composeCopy(await resize(offer.document), { aspect: '4:5' });

  expect(layersJson.scenes[0].layers).toEqual(offer.document.scenes[0].layers);
});

test('an AI poster is written again in the other language with its facts', async () => {
  const { document, source } = aiDesigns[0]!;

  const { layersJson } = await composeCopy(document, { language: 'hi' }, source);

  const text = listLayers(layersJson)
    .flatMap((layer) => (layer.kind === 'text' ? layer.text : []))
    .join(' ');
  expect(text).toContain('₹49');
  expect(text).toContain('रविवार');
});

test('an animated poster stays a video of the same duration', async () => {
  const animated = animatePoster(offer.document);

  const copy = await resize(animated);

  expect(copy.video).toEqual(animated.video);
  expect(copy.scenes[0].durationSec).toBe(animated.scenes[0].durationSec);
});

test('a video keeps the order that the owner gave its scenes', async () => {
  const copy = await resize(moveScene(video.document, 0, 2), video.source);

  const resized = composeTemplate(content, { ...video.composition, aspect: '9:16' });
  expect(copy.scenes).toMatchObject(moveScene(resized, 0, 2).scenes);
});
