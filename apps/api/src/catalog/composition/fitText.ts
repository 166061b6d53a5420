import {
  createTextLayer,
  getLineHeight,
  type Box,
  type FontId,
  type TextAlignment,
  type TextLayer,
} from '@toran/design';
import { LRUCache } from 'lru-cache';
import { balanceLines, measureWords } from './balanceLines';
import { measureGlyphBox } from './glyphBox';

export type TextStyle = Pick<TextLayer, 'id' | 'role' | 'fontId' | 'fontSize' | 'color'> &
  Partial<Pick<TextLayer, 'letterSpacing' | 'shadow'>> & {
    maxLineCount?: number;
    /** Lines beyond `maxLineCount`, for a text that would otherwise be below `MIN_FONT_SIZE`. */
    extraLineCount?: number;
  };

/** One way to break a text into lines. Lengths are in em. */
type LineBreaking = { text: string; width: number; height: number; glyphBox: Box };

/** A line breaking at its fitted size. Lengths are in canvas units. */
export type FittedText = LineBreaking & { fontSize: number };

export const MIN_FONT_SIZE = 25;
/** Box width per text width. The spare width absorbs differences between the renderers. */
export const SPARE_WIDTH_RATIO = 1.05;

/** Text shrinks to this fraction of its size before it takes another line. */
const WRAP_THRESHOLD = 0.84;
/** These fonts have small letters for their size, so a style's size is multiplied for them. */
const FONT_SIZE_FACTORS: Partial<Record<FontId, number>> = {
  'great-vibes': 1.3,
  anton: 1.15,
  'rozha-one': 1.15,
  'baloo-devanagari': 1.1,
  'baloo-gujarati': 1.1,
  'baloo-gurmukhi': 1.1,
  'anek-devanagari': 1.18,
  'anek-bengali': 1.12,
  'anek-gujarati': 1.15,
  'baloo-gurmukhi-medium': 1.12,
};
const PROBE_FONT_SIZE = 100;
const PROBE_WIDTH = 100_000;

/** A stack measures the same lines at each scale that it tries. */
const lineBreakingCache = new LRUCache<string, LineBreaking>({ max: 10_000 });

function scaleBox({ x, y, width, height }: Box, scale: number): Box {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

export function measureLines(text: string, { fontId, letterSpacing = 0 }: TextStyle): LineBreaking {
  const key = `${fontId} ${letterSpacing} ${text}`;
  const cachedBreaking = lineBreakingCache.get(key);
  if (cachedBreaking) {
    return cachedBreaking;
  }
  const height = text.split('\n').length * getLineHeight(text, fontId);
  const probeBox = measureGlyphBox({
    text,
    fontId,
    letterSpacing,
    alignment: 'left',
    fontSize: PROBE_FONT_SIZE,
    width: PROBE_WIDTH,
    height: height * PROBE_FONT_SIZE,
  });
  const glyphBox = scaleBox(probeBox, 1 / PROBE_FONT_SIZE);
  const breaking = { text, width: glyphBox.width, height, glyphBox };
  lineBreakingCache.set(key, breaking);
  return breaking;
}

export function scaleText(breaking: LineBreaking, fontSize: number): FittedText {
  return {
    text: breaking.text,
    fontSize,
    width: breaking.width * fontSize * SPARE_WIDTH_RATIO,
    height: breaking.height * fontSize,
    glyphBox: scaleBox(breaking.glyphBox, fontSize),
  };
}

export function getMaxFontSize({ fontId, fontSize }: TextStyle): number {
  return Math.max(MIN_FONT_SIZE, fontSize * (FONT_SIZE_FACTORS[fontId] ?? 1));
}

/** Returns `text` on the fewest balanced lines that keep it close to the size of `style`. */
export function fitText(text: string, style: TextStyle, maxWidth: number): FittedText {
  const words = measureWords(text, style.fontId);
  const maxSize = getMaxFontSize(style);
  const { maxLineCount = 1, extraLineCount = 0 } = style;
  for (let lineCount = 1; ; lineCount++) {
    const breaking = measureLines(balanceLines(words, lineCount).lines.join('\n'), style);
    const fontSize = Math.floor(Math.min(maxSize, maxWidth / (breaking.width * SPARE_WIDTH_RATIO)));
    const lineLimit = fontSize < MIN_FONT_SIZE ? maxLineCount + extraLineCount : maxLineCount;
    if (
      fontSize >= Math.max(MIN_FONT_SIZE, maxSize * WRAP_THRESHOLD) ||
      lineCount >= Math.min(lineLimit, words.length)
    ) {
      return scaleText(breaking, fontSize);
    }
  }
}

/** Fits each of `texts` to `maxWidth`, all at the size of the longest. */
export function fitTextsUniformly(
  texts: string[],
  style: TextStyle,
  maxWidth: number,
): FittedText[] {
  const fittedTexts = texts.map((text) => fitText(text, style, maxWidth));
  const fontSize = Math.min(...fittedTexts.map((fitted) => fitted.fontSize));
  return fittedTexts.map(({ text }) => scaleText(measureLines(text, style), fontSize));
}

/** Returns a layer that centres `fitted` vertically in `box`, which grows to hold its lines. */
export function createFittedLayer(
  fitted: FittedText,
  { id, role, fontId, color, letterSpacing = 0, shadow = null }: TextStyle,
  box: Box,
  alignment: TextAlignment,
): TextLayer {
  const height = Math.max(box.height, fitted.height);
  const y = box.y + (box.height - height) / 2;
  const { text, fontSize } = fitted;
  const style = { id, role, fontId, color, letterSpacing, shadow };
  return createTextLayer({ ...style, ...box, y, height, text, fontSize, alignment });
}

/** Fits `text` to the width of `box` and centres it vertically. */
export function createLabelLayer(
  text: string,
  style: TextStyle,
  box: Box,
  alignment: TextAlignment = 'center',
): TextLayer {
  return createFittedLayer(fitText(text, style, box.width), style, box, alignment);
}
