import { expect, test } from 'vitest';

import { layoutText } from '../text/layoutText';
import { createImageLayer, createTextLayer } from './createLayer';
import { applyFrame, dragLayerSide, reorderLayer, replaceImage, setDrawnFontSize } from './edits';

const BOX = { x: 100, y: 100, width: 800, height: 140 };
const TEXT = createTextLayer({
  ...BOX,
  id: 'headline',
  role: 'headline',
  text: 'Fresh dosas',
  fontId: 'poppins-medium',
  fontSize: 100,
  color: '#000000',
  alignment: 'left',
});
const HERO = createImageLayer({
  ...BOX,
  id: 'hero',
  role: 'hero',
  source: { kind: 'artwork', artworkId: 'dosa' },
});

function measureText(text) {
  return text.length * 0.5;
}

test('scaling a text layer scales its font', () => {
  expect(applyFrame(TEXT, { ...BOX, width: 400, height: 70, rotation: 0 }).fontSize).toBe(50);
});

test('the chosen size is drawn even if the text had been shrunk to fit', () => {
  const layer = setDrawnFontSize({ ...TEXT, fontSize: 300 }, 60, measureText);

  expect(layoutText(layer, measureText).fontSize).toBeCloseTo(60, -0.5);
});

test('left-aligned text keeps its left edge when its size changes', () => {
  expect(setDrawnFontSize(TEXT, 150, measureText).x).toBe(100);
});

test('narrowing a text layer wraps it at the same size', () => {
  const layer = dragLayerSide(TEXT, 1, { x: -500, y: 0 }, measureText);

  expect(layoutText(layer, measureText)).toMatchObject({
    fontSize: 100,
    lines: [{ text: 'Fresh' }, { text: 'dosas' }],
  });
});

test('a text layer cannot be narrower than its widest word', () => {
  const layer = dragLayerSide(TEXT, 1, { x: -700, y: 0 }, measureText);

  expect(layer).toMatchObject({ fontSize: 100, width: expect.closeTo(250, -1) });
});

test('dragging the left side keeps the right edge in place', () => {
  const layer = dragLayerSide(HERO, -1, { x: 200, y: 0 }, measureText);

  expect(layer).toMatchObject({ x: 300, width: 600 });
});

test('a photo that replaces cut-out artwork gets rounded corners', () => {
  expect(replaceImage(HERO, 'photo-1').mask).toBe('rounded');
});

test('a photo keeps the mask of its slot', () => {
  expect(replaceImage({ ...HERO, mask: 'arch' }, 'photo-1').mask).toBe('arch');
});

test('a layer moves one step up in the drawing order', () => {
  expect(reorderLayer([HERO, TEXT], 'hero', 1)).toEqual([TEXT, HERO]);
});

test('the lowest layer cannot move further down', () => {
  expect(reorderLayer([HERO, TEXT], 'hero', -1)).toEqual([HERO, TEXT]);
});
