import { expect, test } from 'vitest';

import { readFontFile, readFontMetrics } from '../../scripts/readFontMetrics';
import { FONT_METRICS } from './fontMetrics.generated';
import { FONT_IDS, FONTS } from './fonts';
import { SCRIPT_FONTS } from './scriptFonts';
import { SCRIPTS } from './scripts';

test.each(FONT_IDS)('the generated metrics of %s match its file', (fontId) => {
  expect(FONT_METRICS[fontId], 'Run npm run generate:font-metrics').toEqual(
    readFontMetrics(fontId),
  );
});

test('the fonts total at most 12 MB', () => {
  const byteLength = FONT_IDS.reduce((sum, fontId) => sum + readFontFile(fontId).length, 0);

  expect(byteLength).toBeLessThanOrEqual(12_000_000);
});

test.each(SCRIPTS)('the default fonts of %s belong to that script', (script) => {
  const scripts = Object.values(SCRIPT_FONTS[script]).map((fontId) => FONTS[fontId].script);

  expect(new Set(scripts)).toEqual(new Set([script]));
});
