import type { Box, Layer } from '@toran/design';
import { createFittedLayer, createLabelLayer, fitText, type TextStyle } from './fitText';
import { expandBox } from './page';
import { createPath, createRectangle } from './shapes';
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
      const maxStyle: TextStyle = {
        id: 'item',
        role: 'listItem',
        fontId: isStrong ? fonts.label : fonts.body,
        fontSize: fontSize * Math.sqrt(scale),
        color: palette.body,
        maxLineCount: 2,
      };
      const sizes = copy.items.map((item) => fitText(item, maxStyle, textWidth).fontSize);
      const rows = copy.items.map((item, index) => {
        const style = { ...maxStyle, id: `item-${index + 1}`, fontSize: Math.min(...sizes) };
        const fitted = fitText(item, style, textWidth);
        const height = fitted.height + 2 * rowPadding * scale;
        const row = { x: column.x, y: 0, width: column.width, height };
        const textBox = { ...row, x: row.x + insets[0], width: textWidth };
        const label = createFittedLayer(fitted, style, textBox, 'left');
        return { height, layers: [...decorateRow(row, index, style.fontSize), label] };
      });
      return joinBlocks(
        rows,
        rows.map(() => rowGap * scale),
      );
    },
  };
}

export function createCheckListItem(input: TextInput): StackItem | null {
  const { accent, accentText } = input.palette;
  return createListItem(input, {
    fontSize: 36,
    rowPadding: 6,
    gap: 30,
    insets: [BULLET_SIZE + 16, 0],
    decorateRow: (row, index) => {
      const y = (row.height - BULLET_SIZE) / 2;
      const box = { x: row.x, y, width: BULLET_SIZE, height: BULLET_SIZE };
      const check = createPath(`check-${index + 1}`, box, CHECK_PATH, accentText);
      return [
        createRectangle(`bullet-${index + 1}`, box, accent, BULLET_SIZE / 2),
        { ...check, fill: null, stroke: { color: accentText, width: 3.5 } },
      ];
    },
  });
}

export function createPriceListItem(input: TextInput): StackItem | null {
  const { copy, palette } = input;
  return createListItem(input, {
    fontSize: 38,
    rowPadding: 22,
    gap: 30,
    insets: [0, PRICE_WIDTH],
    decorateRow: (row, index, fontSize) => {
      const rule = createRectangle(`rule-${index + 1}`, { ...row, height: 2 }, palette.body);
      const priceBox = { ...row, x: row.x + row.width - PRICE_WIDTH, width: PRICE_WIDTH };
      const price = copy.itemPrices[index];
      const style: TextStyle = {
        id: `price-${index + 1}`,
        role: 'price',
        fontId: 'poppins-bold',
        fontSize,
        color: palette.highlight,
      };
      const priceLayers = price ? [createLabelLayer(price, style, priceBox, 'right')] : [];
      return [{ ...rule, opacity: 0.16 }, ...priceLayers];
    },
  });
}

/** The items of `copy` side by side in outlined chips of equal width. */
export function createChipRow({ copy, fonts, palette }: TextInput, box: Box): Layer[] {
  const chipGap = 18;
  const width = (box.width + chipGap) / copy.items.length - chipGap;
  const style = {
    role: 'listItem',
    fontId: fonts.body,
    fontSize: 30,
    color: palette.body,
  } as const;
  const sizes = copy.items.map(
    (item) => fitText(item, { ...style, id: 'item' }, width - 24).fontSize,
  );
  return copy.items.flatMap((item, index) => {
    const chipBox = { ...box, x: box.x + index * (width + chipGap), width };
    const chip = createRectangle(`chip-${index + 1}`, chipBox, palette.depth, box.height / 2);
    const chipStyle = { ...style, id: `item-${index + 1}`, fontSize: Math.min(...sizes) };
    return [
      { ...chip, stroke: { color: palette.accent, width: 2 }, opacity: 0.7 },
      createLabelLayer(item, chipStyle, expandBox(chipBox, -12)),
    ];
  });
}
