import { createCanvas, loadImage } from '@napi-rs/canvas';
import {
  createBlankDocument,
  createImageLayer,
  createShapeLayer,
  createTextLayer,
} from '@toran/design';
import { expect, test } from 'vitest';
import { measureText } from '../../rendering';
import { checkDocument } from './checkDocument';

const TEXT_BOX = { x: 140, y: 400, width: 800, height: 100 };
const TEXT_WIDTH = 60 * measureText('Flat 30% Off', 'poppins-bold');

function buildText(fields) {
  const style = { role: 'body', fontId: 'poppins-bold', fontSize: 60, color: '#000000' };
  return createTextLayer({ id: 'text', text: 'Flat 30% Off', ...TEXT_BOX, ...style, ...fields });
}

/** The artwork id is the colour of the image's left half. Its right half is transparent. */
function loadHalfFilledImage({ artworkId }) {
  const canvas = createCanvas(200, 25);
  const context = canvas.getContext('2d');
  context.fillStyle = artworkId;
  context.fillRect(0, 0, 100, 25);
  return loadImage(canvas.toBuffer('image/png'));
}

function buildImage(role, color) {
  const source = { kind: 'artwork', artworkId: color };
  return createImageLayer({ id: role, role, source, ...TEXT_BOX });
}

async function listBrokenRules(layers, aspect = '4:5') {
  const scenes = [{ id: 'scene', backgroundColor: '#FFFFFF', layers }];
  const document = { ...createBlankDocument(aspect, 'en'), scenes };
  const faults = await checkDocument(document, loadHalfFilledImage);
  return [...new Set(faults.map(({ rule }) => rule))];
}

test('readable text in free space has no fault', async () => {
  expect(await listBrokenRules([buildText({ text: 'சலுகை ₹499 ★ 🎉' })])).toEqual([]);
});

test.each([
  ['overflowsBox', 'text that must shrink to fit', { width: 200 }],
  ['overflowsBox', 'a line without spare width', { width: TEXT_WIDTH * 1.02 }],
  ['outsideSafeArea', 'text at the canvas edge', { x: 10, alignment: 'left' }],
  ['outsideSafeArea', 'text rotated over the edge', { y: 60, rotation: 45 }],
  ['overlapsBrand', 'text where a full brand kit reaches', { y: 1090 }],
  ['missingGlyph', 'a script without a bundled font', { text: 'Sale 特売' }],
  ['tooSmall', 'text below the minimum size', { fontSize: 24 }],
  ['lowContrast', 'body text at 3.5:1', { color: '#888888' }],
  ['lowContrast', 'a headline at 2.3:1', { role: 'headline', color: '#AAAAAA' }],
])('%s reports %s', async (rule, _description, fields) => {
  expect(await listBrokenRules([buildText(fields)])).toEqual([rule]);
});

test('a headline may have a contrast of 3.5:1', async () => {
  expect(await listBrokenRules([buildText({ role: 'headline', color: '#888888' })])).toEqual([]);
});

test('outsideSafeArea reports text under the controls of a story', async () => {
  expect(await listBrokenRules([buildText({ y: 150 })], '9:16')).toEqual(['outsideSafeArea']);
});

test('overlapsText reports glyphs that touch other glyphs', async () => {
  const layers = [buildText(), buildText({ id: 'second', y: 430 })];

  expect(await listBrokenRules(layers)).toEqual(['overlapsText']);
});

test('a blank text overlaps nothing', async () => {
  expect(await listBrokenRules([buildText(), buildText({ id: 'blank', text: ' ' })])).toEqual([]);
});

test('boxes may overlap if their glyphs do not', async () => {
  expect(await listBrokenRules([buildText(), buildText({ id: 'second', y: 470 })])).toEqual([]);
});

test('overlapsIllustration reports text on the hero', async () => {
  const layers = [buildImage('hero', '#FFEEAA'), buildText()];

  expect(await listBrokenRules(layers)).toEqual(['overlapsIllustration']);
});

test('text may lie on the transparent part of the hero', async () => {
  const layers = [buildImage('hero', '#FFEEAA'), buildText({ alignment: 'right', fontSize: 40 })];

  expect(await listBrokenRules(layers)).toEqual([]);
});

test('text may lie on a seal that covers the hero', async () => {
  const seal = createShapeLayer({
    id: 'seal',
    ...TEXT_BOX,
    geometry: { kind: 'rectangle', cornerRadius: 0 },
    fill: { kind: 'solid', color: '#FFD02E' },
  });

  expect(await listBrokenRules([buildImage('hero', '#000000'), seal, buildText()])).toEqual([]);
});

test('lowContrast measures the artwork behind the text', async () => {
  const layers = [buildImage('background', '#222222'), buildText()];

  expect(await listBrokenRules(layers)).toEqual(['lowContrast']);
});
