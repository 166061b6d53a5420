import type { Box, Color, Layer } from '@toran/design';
import { measureLines, type TextStyle } from './fitText';
import { createPath } from './shapes';
import { alignInColumn, type StackItem } from './stack';
import { createTextBlock, createTextItem, type TextInput } from './textItems';

const MAX_QUOTE_SIZE = 124;
const MAX_QUOTE_LINE_COUNT = 5;
/** A quote of at least this size has the role of a headline. */
const MIN_HEADLINE_SIZE = 64;
const MARK_BOX = { x: 0, y: 0, width: 100, height: 76 };
const MARK_PATH = [0, 56]
  .map((x) => `M${x + 38} 0l4 9q-19 8-21 23h1a22 22 0 1 1-22 22q0-41 38-54Z`)
  .join('');

/** An opening quotation mark that is centred in `box`, at its width. */
export function createQuoteMark(box: Box, color: Color): Layer {
  const height = (box.width * MARK_BOX.height) / MARK_BOX.width;
  const y = box.y + (box.height - height) / 2;
  return { ...createPath('quote-mark', MARK_BOX, MARK_PATH, color), ...box, y, height };
}

export function createQuoteMarkItem({ palette }: TextInput, width: number): StackItem {
  return {
    gap: 30,
    createBlock: (column) => {
      const height = (width * MARK_BOX.height) / MARK_BOX.width;
      const box = { x: alignInColumn(column, width), y: 0, width, height };
      return { height, layers: [createQuoteMark(box, palette.accent)] };
    },
  };
}

/** The quote, starting from the size at which its lines would fill `zone`. */
export function createQuoteItem({ copy, fonts, palette }: TextInput, zone: Box): StackItem | null {
  const { quote } = copy;
  if (!quote) {
    return null;
  }
  const style: TextStyle = {
    id: 'quote',
    role: 'body',
    fontId: fonts.headline,
    fontSize: MAX_QUOTE_SIZE,
    color: palette.headline,
    maxLineCount: MAX_QUOTE_LINE_COUNT,
  };
  const line = measureLines(quote, style);
  const fillingSize = Math.sqrt((zone.width * zone.height) / (line.width * line.height));
  return {
    gap: 30,
    createBlock: (column, scale) => {
      const fontSize = Math.min(MAX_QUOTE_SIZE, fillingSize) * scale;
      const { height, layers } = createTextBlock(quote, { ...style, fontSize }, column);
      return { height, layers: layers.map(promoteLargeText) };
    },
  };
}

function promoteLargeText(layer: Layer): Layer {
  const isLarge = layer.kind === 'text' && layer.fontSize >= MIN_HEADLINE_SIZE;
  return isLarge ? { ...layer, role: 'headline' } : layer;
}

/** The headline of a quote poster, which is only its label. */
export function createQuoteLabelItem({ copy, fonts, palette }: TextInput): StackItem | null {
  return createTextItem(copy.headline, {
    id: 'label',
    role: 'eyebrow',
    fontId: fonts.label,
    fontSize: 40,
    color: palette.eyebrow,
    maxLineCount: 3,
    gap: 36,
  });
}
