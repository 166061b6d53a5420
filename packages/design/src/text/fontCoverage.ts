import { FONT_METRICS } from './fontMetrics.generated';
import type { FontId } from './fonts';

/** Joiners and variation selectors steer shaping and need no glyph. */
const INVISIBLE_CHARACTERS = '\\u200c-\\u200d\\ufe0e-\\ufe0f';

const coveragePatterns = new Map<FontId, RegExp>();

export function hasGlyphs(fontId: FontId, text: string): boolean {
  let pattern = coveragePatterns.get(fontId);
  if (!pattern) {
    const ranges = FONT_METRICS[fontId].coverage.replace(/(\w+) ?/g, '\\u{$1}');
    pattern = new RegExp(`^[${ranges}${INVISIBLE_CHARACTERS}]*$`, 'u');
    coveragePatterns.set(fontId, pattern);
  }
  return pattern.test(text);
}
