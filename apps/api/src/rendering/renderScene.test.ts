import { createCanvas, loadImage } from '@napi-rs/canvas';
import {
  createBlankDocument,
  createImageLayer,
  createShapeLayer,
  createTextLayer,
  DEFAULT_CROP,
  FONTS,
  LANGUAGES,
  listFontsForScript,
  SCRIPTS,
} from '@toran/design';
import { expect, test } from 'vitest';

import { renderTemplatePreview } from './preview';
import { renderScene } from './renderScene';

const [WHITE, RED, BLUE] = ['#ffffff', '#ff0000', '#0000ff'];
const SQUARE = { x: 200, y: 200, width: 400, height: 400 };

/** Returns a 2:1 image whose left half is red and whose right half is blue. */
function loadTestImage() {
  const canvas = createCanvas(200, 100);
  const context = canvas.getContext('2d');
  [RED, BLUE].forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(index * 100, 0, 100, 100);
  });
  return loadImage(canvas.toBuffer('image/png'));
}

function renderLayers(layers, { aspect = '1:1', outputWidth = 1080, brand = null } = {}) {
  const scenes = [{ id: 'scene', backgroundColor: WHITE, layers }];
  const document = { ...createBlankDocument(aspect, 'en'), scenes };
  return renderScene(document, { outputWidth, brand, loadImage: loadTestImage });
}

function buildImage(fields) {
  const source = { kind: 'media', mediaId: 'photo' };
  return createImageLayer({ id: 'photo', role: 'photo', source, ...SQUARE, ...fields });
}

/** Renders at 360 px, with the text centred on the canvas. */
function renderText(text, fontId, fields) {
  const box = { x: 0, y: 0, width: 1080, height: 1080 };
  const style = { role: 'headline', fontSize: 120, color: '#000000' };
  const layer = createTextLayer({ id: 'text', text, fontId, ...box, ...style, ...fields });
  return renderLayers([layer], { outputWidth: 360 });
}

function getColor(canvas, x, y) {
  const { data } = canvas.getContext('2d').getImageData(x, y, 1, 1);
  return `#${Buffer.from(data.subarray(0, 3)).toString('hex')}`;
}

function countPixels(canvas, matchesPixel) {
  const data = canvas.data();
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    count += Number(matchesPixel(data[offset], data[offset + 1], data[offset + 2]));
  }
  return count;
}

function isDark(red) {
  return red < 128;
}

test.each([
  ['1:1', 1080, 1080],
  ['4:5', 1080, 1350],
  ['4:5', 2160, 2700],
  ['9:16', 720, 1280],
])('a %s scene is %d by %d pixels', async (aspect, width, height) => {
  const canvas = await renderLayers([], { aspect, outputWidth: width });

  expect([canvas.width, canvas.height]).toEqual([width, height]);
});

test('a template preview is a WebP 480 pixels wide', async () => {
  const preview = await renderTemplatePreview(createBlankDocument('4:5', 'en'), loadTestImage);

  const { width, height } = await loadImage(preview);
  expect([preview.toString('latin1', 8, 12), width, height]).toEqual(['WEBP', 480, 600]);
});

test('layers scale with the output', async () => {
  const canvas = await renderLayers([buildImage()], { outputWidth: 540 });

  expect([95, 105, 295, 305].map((x) => getColor(canvas, x, 200))).toEqual([
    WHITE,
    RED,
    BLUE,
    WHITE,
  ]);
});

test.each([
  ['none', RED, RED],
  ['circle', WHITE, WHITE],
  ['arch', WHITE, RED],
])('the %s mask leaves the top corner %s and the bottom one %s', async (mask, top, bottom) => {
  const canvas = await renderLayers([buildImage({ mask })]);

  expect([220, 400, 580].map((y) => getColor(canvas, 220, y))).toEqual([top, RED, bottom]);
});

test('a crop shows the part at its focus, and nothing outside the box', async () => {
  const canvas = await renderLayers([buildImage({ crop: { ...DEFAULT_CROP, focusX: 1 } })]);

  expect([190, 210, 590].map((x) => getColor(canvas, x, 400))).toEqual([WHITE, BLUE, BLUE]);
});

test('a mirrored image swaps its sides', async () => {
  const canvas = await renderLayers([buildImage({ isMirrored: true })]);

  expect([300, 500].map((x) => getColor(canvas, x, 400))).toEqual([BLUE, RED]);
});

test('rotation is clockwise about the centre of the box', async () => {
  const canvas = await renderLayers([buildImage({ rotation: 90 })]);

  expect([210, 590].map((y) => getColor(canvas, 400, y))).toEqual([RED, BLUE]);
});

test("a layer's mask does not clip the next layer", async () => {
  const fill = { kind: 'solid', color: BLUE };
  const shape = createShapeLayer({
    id: 'dot',
    ...SQUARE,
    x: 640,
    geometry: { kind: 'ellipse' },
    fill,
  });

  const canvas = await renderLayers([buildImage({ mask: 'circle' }), shape]);

  expect(getColor(canvas, 840, 400)).toBe(BLUE);
});

test('the brand overlay is drawn over the scene', async () => {
  const layer = buildImage({ x: 0, y: 0, width: 1080, height: 1080 });

  const canvas = await renderLayers([layer], { brand: { name: 'Sample Cafe' } });

  expect(getColor(canvas, 10, 1070)).toBe('#2a0518');
});

test.each([
  ['पूर्ति में छूट', 'baloo-devanagari'],
  ['शिक्षा की नई किरण', 'rozha-one'],
  ['கொண்டாட்டம்', 'baloo-tamil'],
  ['இனிய தீபாவளி', 'anek-tamil'],
])('a box of one line clips no mark of %s in %s', async (text, fontId) => {
  const height = 120 * FONTS[fontId].lineHeight;

  const tightCanvas = await renderText(text, fontId, { y: (1080 - height) / 2, height });

  const expectedCount = countPixels(await renderText(text, fontId), isDark);
  expect(expectedCount).toBeGreaterThan(1000);
  expect(countPixels(tightCanvas, isDark)).toBe(expectedCount);
});

test('an emoji is drawn in colour', async () => {
  const canvas = await renderText('🎉', 'poppins-bold');

  expect(countPixels(canvas, (red, _, blue) => Math.abs(red - blue) > 100)).toBeGreaterThan(100);
});

test.each(SCRIPTS)('each %s font draws different pixels', async (script) => {
  const { nativeName } = Object.values(LANGUAGES).find((language) => language.script === script);
  const fontIds = listFontsForScript(script);

  const canvases = await Promise.all(fontIds.map((fontId) => renderText(nativeName, fontId)));

  expect(new Set(canvases.map((canvas) => canvas.toDataURL())).size).toBe(fontIds.length);
});
