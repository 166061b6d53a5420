import { getContrastRatio } from '@toran/design';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivePalette, TONES } from './derivePalette';

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

test('all text is readable in a palette of any colours', () => {
  const property = fc.property(
    fc.constantFrom(...TONES),
    colorArbitrary,
    fc.option(colorArbitrary),
    (tone, color, secondColor) => {
      const { background, headline, highlight, body, accent, accentText, brand } = derivePalette(
        tone,
        color,
        secondColor,
      );
      const pairs = [
        ...background.flatMap((stop) => [headline, highlight, body].map((text) => [text, stop])),
        [accentText, accent],
        [brand.textColor, brand.backgroundColor],
        [brand.accentTextColor, brand.accentColor],
      ];

      expect(pairs.filter(([text, surface]) => getContrastRatio(text, surface) < 4.5)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a dark colour is itself the background of its solid palette', () => {
  expect(derivePalette('solid', '#12309A', null).background[0]).toBe('#12309A');
});
