import { ALIGNMENT_FRACTIONS, type TextLayer } from '../document/layers';
import { FONT_METRICS } from './fontMetrics.generated';
import { FONTS, type FontId } from './fonts';
import {
  getLineWidth,
  measureParagraphs,
  wrapParagraph,
  type MeasuredParagraph,
  type MeasureText,
} from './paragraphs';
import { positionRuns, type TextRun } from './runs';
import { getFontForScript } from './scriptFonts';
import { detectScript } from './scripts';

type TextLine = { text: string; width: number; baselineY: number; runs: TextRun[] };

/** Lengths are in canvas units, and positions are relative to the layer's box. */
export type TextLayout = {
  fontSize: number;
  letterSpacing: number;
  height: number;
  lines: TextLine[];
};

export type TextLayoutInput = Pick<
  TextLayer,
  'text' | 'fontId' | 'fontSize' | 'width' | 'height' | 'alignment' | 'letterSpacing'
>;

const MIN_FONT_SIZE = 1;
const SHRINK_FACTOR = 0.98;
/** Absorbs the rounding of a box that was computed from its text. */
const FIT_TOLERANCE = 0.5;

/** Returns the line height of `text` in a layer whose font is `fontId`, in em. */
export function getLineHeight(text: string, fontId: FontId): number {
  return FONTS[getFontForScript(fontId, detectScript(text))].lineHeight;
}

/** Returns the width of the longest paragraph of `text`, without wrapping, in em. */
export function measureTextWidth(text: string, fontId: FontId, measureText: MeasureText): number {
  const paragraphs = measureParagraphs(text, { fontId, letterSpacing: 0 }, measureText);
  return Math.max(...paragraphs.map(({ words }) => getLineWidth(words)));
}

function fitParagraphs(
  paragraphs: MeasuredParagraph[],
  layer: TextLayoutInput,
  lineHeight: number,
): { fontSize: number; lines: MeasuredParagraph[] } {
  const maxWidth = layer.width + FIT_TOLERANCE;
  const wordWidths = paragraphs.flatMap(({ words }) => words.map((word) => word.width));
  let fontSize = Math.min(layer.fontSize, maxWidth / Math.max(0, ...wordWidths));
  for (;;) {
    const lines = paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, maxWidth / fontSize));
    const height = lines.length * lineHeight * fontSize;
    // Scaling a layer of size 0 gives NaN, which shrinking would never bring to the minimum.
    const canShrink = Number.isFinite(fontSize) && fontSize > MIN_FONT_SIZE;
    if (height <= layer.height + FIT_TOLERANCE || !canShrink) {
      return { fontSize, lines };
    }
    fontSize *= SHRINK_FACTOR;
  }
}

function joinWords(line: MeasuredParagraph): string {
  return line.words.map((word) => word.segments.map(({ text }) => text).join('')).join(' ');
}

/** Wraps the text of `layer`, shrinks it until it fits the box, and positions every font run. */
export function layoutText(layer: TextLayoutInput, measureText: MeasureText): TextLayout {
  const script = detectScript(layer.text);
  // Letter spacing separates marks from their letters in Indic scripts, and breaks Urdu joins.
  const letterSpacing = script === null || script === 'latin' ? layer.letterSpacing : 0;
  const { visualCenter } = FONT_METRICS[getFontForScript(layer.fontId, script)];
  const lineHeight = getLineHeight(layer.text, layer.fontId);

  const style = { fontId: layer.fontId, letterSpacing };
  const paragraphs = measureParagraphs(layer.text, style, measureText);
  const { fontSize, lines } = fitParagraphs(paragraphs, layer, lineHeight);

  const height = lines.length * lineHeight * fontSize;
  const top = (layer.height - height) / 2;
  return {
    fontSize,
    letterSpacing: letterSpacing * fontSize,
    height,
    lines: lines.map((line, lineIndex) => {
      const width = getLineWidth(line.words) * fontSize;
      const left = (layer.width - width) * ALIGNMENT_FRACTIONS[layer.alignment];
      return {
        text: joinWords(line),
        width,
        baselineY: top + ((lineIndex + 0.5) * lineHeight + visualCenter) * fontSize,
        runs: positionRuns(line).map((run) => ({
          ...run,
          x: left + run.x * fontSize,
          width: run.width * fontSize,
        })),
      };
    }),
  };
}
