import { getContrastRatio } from '@toran/design';
import { expect, test } from 'vitest';
import { loadContent } from '../content/loadContent';
import { adaptToSurface, getCardColor, mixColors, PAPER_COLOR } from './surfaceColors';

const { palettes } = loadContent();

test('an equal mix of black and white is grey', () => {
  expect(mixColors('#000000', '#FFFFFF', 0.5)).toBe('#808080');
});

test('a fraction above 1 deepens the second colour, down to a channel of 0', () => {
  expect(mixColors('#FFFFFF', '#FFEE10', 2)).toBe('#FFDD00');
});

test('a fraction above 1 lightens the second colour, up to a channel of 255', () => {
  expect(mixColors('#000000', '#F04010', 2)).toBe('#FF8020');
});

test('a card on a dark background is paper', () => {
  expect(getCardColor(palettes.midnight)).toBe(PAPER_COLOR);
});

test('a card on a light background has the depth colour', () => {
  expect(getCardColor(palettes.parchment)).toBe(palettes.parchment.depth);
});

test.each(Object.values(palettes))('text on a card of $id has a contrast of 4.5', (palette) => {
  const surface = getCardColor(palette);
  const { headline, highlight, eyebrow, body } = adaptToSurface({ palette }, surface).palette;
  const ratios = [headline, highlight, eyebrow, body].map((color) =>
    getContrastRatio(color, surface),
  );

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
