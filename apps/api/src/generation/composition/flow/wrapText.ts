import { FONT_METRICS, measureTextWidth, type FontId } from '@toran/design';
import { LRUCache } from 'lru-cache';
import {
  getMaxFontSize,
  measureLines,
  MIN_FONT_SIZE,
  scaleText,
  SPARE_WIDTH_RATIO,
  type FittedText,
  type TextStyle,
} from '../../../catalog/composition/fitText';
import { measureText } from '../../../rendering';

/** `width` is in em. */
type Word = { text: string; width: number };

/** A phone number, and a time such as "4 pm", are each one word. */
const WORD_PATTERN =
  /(?:\+\d{1,3} )?\d{3,5}(?: \d{3,5}){1,2}(?![^ ,.])[^ ]*|[^ ]+(?: [ap]m\b[^ ]*)?/giu;
/** A word's measured width may differ this much from its width within a line. */
const WIDTH_TOLERANCE = 1.02;
/** Text shrinks to this fraction of its size to stay on one line. */
export const MIN_ONE_LINE_SCALE = 0.76;
const BALANCING_STEP_COUNT = 6;

const graphemeSegmenter = new Intl.Segmenter(undefined, { granularity: 'grapheme' });
/** A layout wraps the same text at each density that it tries. */
const widthCache = new LRUCache<string, number>({ max: 20_000 });

function measureWord(text: string, fontId: FontId): Word {
  const key = `${fontId} ${text}`;
  const width = widthCache.get(key) ?? measureTextWidth(text, fontId, measureText);
  widthCache.set(key, width);
  return { text, width };
}

/** Splits a word that is wider than `maxWidth` into equal parts that fit, between graphemes. */
function splitWord(word: Word, fontId: FontId, maxWidth: number): Word[] {
  if (word.width <= maxWidth) {
    return [word];
  }
  const graphemes = [...graphemeSegmenter.segment(word.text)].map(({ segment }) => segment);
  const characters = graphemes.length > 1 ? graphemes : [...word.text];
  if (characters.length === 1) {
    return [word];
  }
  const partLength = Math.max(1, Math.floor((characters.length * maxWidth * 0.94) / word.width));
  return Array.from({ length: Math.ceil(characters.length / partLength) }, (_, index) =>
    characters.slice(index * partLength, (index + 1) * partLength).join(''),
  ).flatMap((part) => splitWord(measureWord(part, fontId), fontId, maxWidth));
}

function fillLines(words: Word[], spaceWidth: number, maxWidth: number): string[] {
  const lines: Word[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line && line.width + spaceWidth + word.width <= maxWidth) {
      line.text += ` ${word.text}`;
      line.width += spaceWidth + word.width;
    } else {
      lines.push({ ...word });
    }
  }
  return lines.map(({ text }) => text);
}

/** Returns the fewest lines within `maxWidth`, made as even as a bisection of the width finds. */
function balanceLines(words: Word[], spaceWidth: number, maxWidth: number): string[] {
  let lines = fillLines(words, spaceWidth, maxWidth);
  let [lowerWidth, upperWidth] = [maxWidth / 2, maxWidth];
  for (let step = 0; lines.length > 1 && step < BALANCING_STEP_COUNT; step++) {
    const width = (lowerWidth + upperWidth) / 2;
    const narrowerLines = fillLines(words, spaceWidth, width);
    if (narrowerLines.length > lines.length) {
      lowerWidth = width;
    } else {
      [lines, upperWidth] = [narrowerLines, width];
    }
  }
  return lines;
}

/** Returns `style`, a little smaller if that keeps `text` on one line. */
export function shrinkToOneLine<TStyle extends TextStyle>(
  text: string,
  style: TStyle,
  maxWidth: number,
): TStyle {
  const lineWidth = measureWord(text, style.fontId).width * getMaxFontSize(style);
  const scale = maxWidth / SPARE_WIDTH_RATIO / WIDTH_TOLERANCE / lineWidth;
  return scale >= MIN_ONE_LINE_SCALE && scale < 1
    ? { ...style, fontSize: style.fontSize * scale }
    : style;
}

/**
 * Sets `text` on as many lines as it needs. It shrinks until its widest word fits `maxWidth`, and
 * breaks a word only if that is too wide at the minimum size.
 */
export function wrapText(text: string, style: TextStyle, maxWidth: number): FittedText {
  const { fontId } = style;
  const textWidth = maxWidth / SPARE_WIDTH_RATIO / WIDTH_TOLERANCE;
  const words = (text.match(WORD_PATTERN) ?? []).flatMap((word) =>
    splitWord(measureWord(word, fontId), fontId, textWidth / MIN_FONT_SIZE),
  );
  const widestWord = Math.max(...words.map(({ width }) => width));
  const maxSize = Math.floor(Math.min(getMaxFontSize(style), textWidth / widestWord));
  for (let lineWidth = textWidth / maxSize; ; lineWidth *= 0.9) {
    const lines = balanceLines(words, FONT_METRICS[fontId].spaceWidth, lineWidth);
    const breaking = measureLines(lines.join('\n'), style);
    // Spaces between words of another script can be wider than those of the font.
    const fontSize = Math.min(maxSize, Math.floor(maxWidth / SPARE_WIDTH_RATIO / breaking.width));
    if (fontSize >= MIN_FONT_SIZE || lines.length === words.length) {
      return scaleText(breaking, fontSize);
    }
  }
}
