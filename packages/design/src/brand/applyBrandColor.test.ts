import { expect, test } from 'vitest';

import { getContrastRatio } from '../color';
import { DEFAULT_BRAND_OVERLAY } from '../document/createBlankDocument';
import { applyBrandColor } from './applyBrandColor';

const LEVELS = ['00', '33', '66', '77', '99', 'CC', 'FF'];
const BRAND_COLORS = LEVELS.flatMap((red) =>
  LEVELS.flatMap((green) => LEVELS.map((blue) => `#${red}${green}${blue}`)),
);

test('all text has a contrast of 4.5 with any brand colour', () => {
  const ratios = BRAND_COLORS.flatMap((brandColor) => {
    const overlay = applyBrandColor(DEFAULT_BRAND_OVERLAY, brandColor);
    return [
      getContrastRatio(overlay.textColor, brandColor),
      getContrastRatio(overlay.accentTextColor, overlay.accentColor),
    ];
  });

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});

test('colours that stand out on the brand colour are kept', () => {
  expect(applyBrandColor(DEFAULT_BRAND_OVERLAY, '#231A20')).toEqual({
    ...DEFAULT_BRAND_OVERLAY,
    backgroundColor: '#231A20',
  });
});
