import { createCanvas } from '@napi-rs/canvas';
import type { RunFontId } from '@toran/design';

import { getCanvasFont } from './fonts';

/** The extent of the glyphs above and below the baseline, in em. */
export type GlyphBounds = { ascent: number; descent: number };

const REFERENCE_FONT_SIZE = 200;

const context = createCanvas(1, 1).getContext('2d');

/** Implements `MeasureText` of the design package. */
export function measureText(text: string, fontId: RunFontId): number {
  context.font = getCanvasFont(fontId, REFERENCE_FONT_SIZE);
  return context.measureText(text).width / REFERENCE_FONT_SIZE;
}

export function measureGlyphBounds(text: string, fontId: RunFontId): GlyphBounds {
  context.font = getCanvasFont(fontId, REFERENCE_FONT_SIZE);
  const metrics = context.measureText(text);
  return {
    ascent: metrics.actualBoundingBoxAscent / REFERENCE_FONT_SIZE,
    descent: metrics.actualBoundingBoxDescent / REFERENCE_FONT_SIZE,
  };
}
