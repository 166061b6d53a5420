import { expect, test } from 'vitest';

import { formatRgba, getContrastRatio, getReadableTextColor, parseColorCode } from './color';

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#8e0f35', '#8E0F35', 1],
])('the contrast of %s and %s is %d', (first, second, expectedRatio) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expectedRatio);
});

test('the readable text colour has a contrast of 4.5 on every background', () => {
  const backgrounds = Array.from(
    { length: 0x1000 },
    (_, value) => `#${value.toString(16).padStart(3, '0').replace(/./g, '$&$&')}`,
  );

  const ratios = backgrounds.map((color) => getContrastRatio(getReadableTextColor(color), color));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});

test('formatRgba lists the channels and the opacity', () => {
  expect(formatRgba('#0A80FF', 0.5)).toBe('rgba(10, 128, 255, 0.5)');
});

test.each([
  ['#cc1269', '#CC1269'],
  [' cc1269 ', '#CC1269'],
  ['#f80', '#FF8800'],
  ['#cc12', null],
  ['orange', null],
])('the colour code "%s" is parsed as %s', (code, expected) => {
  expect(parseColorCode(code)).toBe(expected);
});
