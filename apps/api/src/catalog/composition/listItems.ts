import type { Box, Layer } from '@toran/design';
import {
  createFittedLayer,
  fitTextsUniformly,
  MIN_FONT_SIZE,
  type FittedText,
  type TextStyle,
} from './fitText';
import { createItemPrice } from './itemPrice';
import { expandBox } from './page';
import { convertToOutline, createPath, createRectangle } from './shapes';
import { joinBlocks, type StackItem } from './stack';
import type { TextInput } from './textItems';

type ListOptions = {
  fontSize: number;
  /** The space above and below the text of a row. */
  rowPadding: number;
  gap: number;
  /** The width that a row's decoration takes before and after its text. */
  insets: [left: number, right: number];
  isStrong?: boolean;
  rowGap?: number;
  decorateRow: (row: Box, index: number, fontSize: number) => Layer[];
};

const BULLET_SIZE = 32;
const CHECK_PATH = 'M9 16.5L14 21.5L23 11.5';
const PRICE_WIDTH = 130;
export const CHIP_HEIGHT = 62;
const CHIP_GAP = 18;
const CHIP_PADDING = 12;

/** One row for each of `copy.items`, all at the size of the longest. Null if there are none. */
export function createListItem(
  { copy, fonts, palette }: TextInput,
  { fontSize, rowPadding, gap, insets, isStrong, rowGap = 0, decorateRow }: ListOptions,
): StackItem | null {
  if (copy.items.length === 0) {
    return null;
  }
  return {
    gap,
    createBlock: (column, scale) => {
      const textWidth = column.width - insets[0] - insets[1];
      const style: TextStyle = {
        id: 'item',
        role: 'listItem',
        fontId: isStrong ? fonts.label : fonts.body,
        fontSize: fontSize * Math.sqrt(scale),
        color: palette.body,
        maxLineCount: 2,
      };
      const rows = fitTextsUniformly(copy.items, style, textWidth).map((fitted, index) => {
        const height = fitted.height + 2 * rowPadding * scale;
        const row = { x: column.x, y: 0, width: column.width, height };
        const textBox = { ...row, x: row.x + insets[0], width: textWidth };
        const label = createFittedLayer(
          fitted,
          { ...style, id: `item-${index + 1}` },
          textBox,
          'left',
        );
        return { height, layers: [...decorateRow(row, index, fitted.fontSize), label] };
      });
      return joinBlocks(
        rows,
        rows.map(() => rowGap * scale),
      );
    },
  };
}

export function createCheckListItem(input: TextInput, fontSize: number): StackItem | null {
  const { accent, accentText } = input.palette;
  return createListItem(input, {
    fontSize,
    rowPadding: 6,
    gap: 30,
    insets: [BULLET_SIZE + 16, 0],
    decorateRow: (row, index) => {
      const y = (row.height - BULLET_SIZE) / 2;
      const box = { x: row.x, y, width: BULLET_SIZE, height: BULLET_SIZE };
      const check = createPath(`check-${index + 1}`, box, CHECK_PATH, accentText);
      return [
        createRectangle(`bullet-${index + 1}`, box, accent, BULLET_SIZE / 2),
        convertToOutline(check, accentText, 3.5),
      ];
    },
  });
}

export function createPriceListItem(input: TextInput): StackItem | null {
  const { palette } = input;
  return createListItem(input, {
    fontSize: 38,
    rowPadding: 22,
    gap: 30,
    insets: [0, PRICE_WIDTH],
    decorateRow: (row, index, fontSize) => {
      const rule = createRectangle(`rule-${index + 1}`, { ...row, height: 2 }, palette.body);
      const priceBox = { ...row, x: row.x + row.width - PRICE_WIDTH, width: PRICE_WIDTH };
      const priceLayers = createItemPrice(input, index, {
        box: priceBox,
        fontSize,
        alignment: 'right',
      });
      return [{ ...rule, opacity: 0.16 }, ...priceLayers];
    },
  });
}

/** The items of `copy` in outlined chips of equal width: one row if they fit, else two a row. */
export function createChipListItem({ copy, fonts, palette }: TextInput): StackItem | null {
  if (copy.items.length === 0) {
    return null;
  }
  const style: TextStyle = {
    id: 'item',
    role: 'listItem',
    fontId: fonts.body,
    fontSize: 30,
    color: palette.body,
  };
  return {
    gap: 30,
    createBlock: (column) => {
      const getWidth = (count: number): number => (column.width + CHIP_GAP) / count - CHIP_GAP;
      const fitLabels = (count: number): FittedText[] =>
        fitTextsUniformly(copy.items, style, getWidth(count) - 2 * CHIP_PADDING);
      const isOneRow = fitLabels(copy.items.length).every(
        ({ fontSize }) => fontSize >= MIN_FONT_SIZE,
      );
      const columnCount = isOneRow ? copy.items.length : 2;
      const width = getWidth(columnCount);
      const rowPitch = CHIP_HEIGHT + CHIP_GAP / 2;
      const layers = fitLabels(columnCount).flatMap((fitted, index) => {
        const x = column.x + (index % columnCount) * (width + CHIP_GAP);
        const box = {
          x,
          y: Math.floor(index / columnCount) * rowPitch,
          width,
          height: CHIP_HEIGHT,
        };
        const chip = createRectangle(`chip-${index + 1}`, box, palette.background[0], CHIP_HEIGHT);
        const textBox = expandBox(box, -CHIP_PADDING);
        return [
          { ...chip, stroke: { color: palette.accent, width: 2 } },
          createFittedLayer(fitted, { ...style, id: `item-${index + 1}` }, textBox, 'center'),
        ];
      });
      const rowCount = Math.ceil(copy.items.length / columnCount);
      return { height: (rowCount - 1) * rowPitch + CHIP_HEIGHT, layers };
    },
  };
}
