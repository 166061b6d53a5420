import {
  detectScript,
  isDarkColor,
  measureTextWidth,
  type FontId,
  type TextShadow,
} from '@toran/design';
import { measureText } from '../../rendering';
import type { Palette } from '../content/schemas';
import {
  createFittedLayer,
  fitText,
  measureLines,
  scaleText,
  type FittedText,
  type TextStyle,
} from './fitText';
import type { LayoutInput } from './layout';
import {
  joinBlocks,
  MIN_SCALE,
  narrowColumn,
  type Block,
  type Column,
  type StackItem,
} from './stack';

type TextItemOptions = TextStyle & { gap: number; maxWidth?: number };

type HeadlineOptions = {
  fontSize: number;
  /** The largest line is at most this many times the size of the smallest. */
  maxSizeRatio?: number;
  maxWidth?: number;
  gap?: number;
};

/** The part of `LayoutInput` that text needs. Text in a frame substitutes the frame's palette. */
export type TextInput = Pick<LayoutInput, 'copy' | 'fonts' | 'palette' | 'eyebrowScale'>;

const HEADLINE_LINE_GAP = 0.14;
/** A headline part wraps only if one line would be smaller than this fraction of its size. */
const HEADLINE_WRAP_THRESHOLD = 0.74;

export function createFittedBlock(fitted: FittedText, style: TextStyle, column: Column): Block {
  const box = { x: column.x, y: -fitted.glyphBox.y, width: column.width, height: fitted.height };
  const layer = createFittedLayer(fitted, style, box, column.alignment);
  return { height: fitted.glyphBox.height, layers: [layer] };
}

export function createTextBlock(text: string, style: TextStyle, column: Column): Block {
  return createFittedBlock(fitText(text, style, column.width), style, column);
}

/** Returns null if there is no `text`. Small text shrinks less than the stack's scale. */
export function createTextItem(
  text: string | undefined,
  { gap, maxWidth, ...style }: TextItemOptions,
): StackItem | null {
  if (!text) {
    return null;
  }
  return {
    gap,
    createBlock: (stackColumn, scale) => {
      const column = narrowColumn(stackColumn, maxWidth);
      const textScale = style.fontSize < 50 ? Math.sqrt(scale) : scale;
      const fontSize = style.fontSize * textScale;
      // Below `MIN_SCALE` the stack has no room left, so extra lines would cover other text.
      const extraLineCount = scale < MIN_SCALE ? 0 : style.extraLineCount;
      return createTextBlock(text, { ...style, fontSize, extraLineCount }, column);
    },
  };
}

/** Light text gets a shadow in the palette's depth colour; dark text gets none. */
export function selectShadow({ headline, depth }: Palette): TextShadow | null {
  return isDarkColor(headline)
    ? null
    : { color: depth, opacity: 0.7, offsetX: 0, offsetY: 0.035, blur: 0.02 };
}

/** Indian scripts have tall lines, so two short parts can be set larger on one line than on two. */
function splitHeadline(headline: string, fontId: FontId, maxWidthEm: number): string[] {
  const oneLine = headline.replace(/\n/g, ' ');
  const isJoined =
    detectScript(headline) !== 'latin' &&
    measureTextWidth(oneLine, fontId, measureText) <= maxWidthEm;
  return isJoined ? [oneLine] : headline.split('\n');
}

/** Gives each line its own layer, so that lines are spaced by their glyphs in every script. */
export function createHeadlineItem(
  { copy, fonts, palette }: TextInput,
  { fontSize, maxSizeRatio = 1, maxWidth, gap = 26 }: HeadlineOptions,
): StackItem {
  const headline = fonts.headline === 'anton' ? copy.headline.toUpperCase() : copy.headline;

  function createBlock(stackColumn: Column, scale: number): Block {
    const column = narrowColumn(stackColumn, maxWidth);
    const lines = splitHeadline(headline, fonts.headline, column.width / fontSize).flatMap(
      (part, partIndex) => {
        const fontId = partIndex === 0 ? fonts.headline : fonts.highlight;
        const style: TextStyle = {
          id: 'headline',
          role: 'headline',
          fontId,
          fontSize: fontSize * scale,
          color: partIndex === 0 ? palette.headline : palette.highlight,
          shadow: selectShadow(palette),
        };
        const wrapStyle = { ...style, fontSize: style.fontSize * HEADLINE_WRAP_THRESHOLD };
        const { text } = fitText(part, { ...wrapStyle, maxLineCount: 2 }, column.width);
        return text.split('\n').map((line) => ({ style, ...fitText(line, style, column.width) }));
      },
    );
    const minSize = Math.min(...lines.map((line) => line.fontSize));
    const blocks = lines.map(({ style, text, fontSize: fittedSize }, index) => {
      const size = Math.floor(Math.min(fittedSize, minSize * maxSizeRatio));
      const lineStyle = { ...style, id: `headline-${index + 1}` };
      return createFittedBlock(scaleText(measureLines(text, style), size), lineStyle, column);
    });
    return joinBlocks(
      blocks,
      blocks.map(() => minSize * HEADLINE_LINE_GAP),
    );
  }

  return { gap, createBlock };
}

/** A small line above the headline: spaced capitals in Latin script. */
export function createEyebrowItem(input: TextInput): StackItem | null {
  const { copy, fonts, palette, eyebrowScale = 1 } = input;
  const isLatin = detectScript(copy.eyebrow ?? '') === 'latin';
  return createTextItem(copy.eyebrow?.toUpperCase(), {
    id: 'eyebrow',
    role: 'eyebrow',
    fontId: fonts.strong,
    fontSize: (isLatin ? 30 : 40) * eyebrowScale,
    letterSpacing: isLatin ? 0.16 : 0,
    color: palette.eyebrow,
    maxLineCount: 2,
    gap: 0,
  });
}

export function createBodyItem(
  { copy, fonts, palette }: TextInput,
  options: Partial<Pick<TextItemOptions, 'fontSize' | 'gap' | 'maxWidth' | 'maxLineCount'>> = {},
): StackItem | null {
  const style = { id: 'body', role: 'body', fontId: fonts.body, color: palette.body } as const;
  return createTextItem(copy.body, {
    ...style,
    fontSize: 38,
    gap: 30,
    maxLineCount: 3,
    extraLineCount: 3,
    ...options,
  });
}

/** The eyebrow, headline and body of a business poster. */
export function listHeadingItems(input: TextInput, options: HeadlineOptions): (StackItem | null)[] {
  return [createEyebrowItem(input), createHeadlineItem(input, options), createBodyItem(input)];
}

/** The figure of the offer, between its prefix and its suffix. */
export function listOfferItems(
  { copy, fonts, palette }: TextInput,
  { fontSize, labelSize = 34, gap = 40 }: { fontSize: number; labelSize?: number; gap?: number },
): (StackItem | null)[] {
  if (!copy.offer) {
    return [];
  }
  const labelStyle = {
    role: 'note',
    fontId: fonts.strong,
    fontSize: labelSize,
    color: palette.body,
    maxLineCount: 2,
  } as const;
  return [
    createTextItem(copy.offerPrefix, { ...labelStyle, id: 'offer-prefix', gap }),
    createTextItem(copy.offer.text, {
      id: 'offer',
      role: copy.offer.role,
      fontId: fonts.figure,
      fontSize,
      color: palette.highlight,
      shadow: selectShadow(palette),
      gap: copy.offerPrefix ? 18 : gap,
    }),
    createTextItem(copy.offerSuffix, { ...labelStyle, id: 'offer-suffix', gap: 18 }),
  ];
}
