import { createCanvas } from '@napi-rs/canvas';
import type { RunFontId } from '@toran/design';
import { LRUCache } from 'lru-cache';

import { getCanvasFont } from './fonts';

/** The extent of the glyphs above and below the baseline, in em. */
type GlyphBounds = { ascent: number; descent: number };

type TextMetrics = GlyphBounds & { width: number };

const REFERENCE_FONT_SIZE = 200;

const context = createCanvas(1, 1).getContext('2d');
/** Fitting a poster measures the same words many times. */
const metricsCache = new LRUCache<string, TextMetrics>({ max: 50_000 });

function getMetrics(text: string, fontId: RunFontId): TextMetrics {
  const key = `${fontId} ${text}`;
  let metrics = metricsCache.get(key);
  if (!metrics) {
    context.font = getCanvasFont(fontId, REFERENCE_FONT_SIZE);
    const { width, actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(text);
    metrics = {
      width: width / REFERENCE_FONT_SIZE,
      ascent: actualBoundingBoxAscent / REFERENCE_FONT_SIZE,
      descent: actualBoundingBoxDescent / REFERENCE_FONT_SIZE,
    };
    metricsCache.set(key, metrics);
  }
  return metrics;
}

/** Implements `MeasureText` of the design package. */
export function measureText(text: string, fontId: RunFontId): number {
  return getMetrics(text, fontId).width;
}

export function measureGlyphBounds(text: string, fontId: RunFontId): GlyphBounds {
  return getMetrics(text, fontId);
}
