import type { Box, Layer } from '@toran/design';
import { measureCopyWidth } from '../../../catalog/content/copyLimits';
import { createRectangle } from '../../../catalog/composition/shapes';
import type { Block, Column } from '../../../catalog/composition/stack';
import { createTextCell, joinCells, moveLayers, stackBlocks, type Cell } from './cells';
import type { FlowInput } from './flowLayout';
import { scaleGap, scaleSmallText } from './sizes';
import { MIN_ONE_LINE_SCALE } from './wrapText';

const COLUMN_GAP = 64;
const PRICE_GAP = 14;
const MAX_SHORT_LIST_LENGTH = 4;
/** Allows for spare width, and for the price's bolder font. */
const ROW_WIDTH_FACTOR = 1.1;
/** In em, so that rows with and without descenders are equally tall. */
const MIN_ROW_HEIGHT = 1.2;
const MAX_PRICE_SHARE = 0.45;
const MAX_SINGLE_COLUMN_WIDTH = 760;
/** By the number of columns: the fewest items that take so many, and the width that they need. */
const COLUMN_RULES = [
  { columnCount: 3, minItemCount: 15, minWidth: 840 },
  { columnCount: 2, minItemCount: 6, minWidth: 700 },
];

/** A short list is set larger, and any list a little smaller if that keeps each row on one line. */
function getFontSize(input: FlowInput, cellWidth: number): number {
  const { items, itemPrices } = input.copy;
  const maxSize = scaleSmallText(input, items.length <= MAX_SHORT_LIST_LENGTH ? 56 : 44);
  const rowWidths = items.map((item, index) =>
    measureCopyWidth(`${item} ${itemPrices[index] ?? ''}`),
  );
  const oneLineSize = (cellWidth - PRICE_GAP) / (Math.max(...rowWidths) * ROW_WIDTH_FACTOR);
  return Math.min(maxSize, Math.max(oneLineSize, maxSize * MIN_ONE_LINE_SCALE));
}

/** A name at the left and its price at the right of a cell that is `width` wide. */
function createRow(input: FlowInput, index: number, width: number, fontSize: number): Cell {
  const { copy, fonts, palette } = input;
  const priceText = copy.itemPrices[index];
  const priceStyle = {
    id: `price-${index + 1}`,
    role: 'price',
    fontId: 'poppins-bold',
    fontSize,
    color: palette.highlight,
  } as const;
  const price =
    priceText && createTextCell(priceText, priceStyle, width * MAX_PRICE_SHARE, 'right');
  const nameWidth = price ? width - price.width - PRICE_GAP : width;
  const nameStyle = {
    id: `item-${index + 1}`,
    role: 'listItem',
    fontId: fonts.body,
    fontSize,
    color: palette.body,
  } as const;
  const name = createTextCell(copy.items[index] ?? '', nameStyle, nameWidth);
  return joinCells([{ ...name, width: nameWidth }, ...(price ? [price] : [])], PRICE_GAP);
}

function countColumns({ copy }: FlowInput, width: number): number {
  const rule = COLUMN_RULES.find(
    ({ minItemCount, minWidth }) => copy.items.length >= minItemCount && width >= minWidth,
  );
  return rule?.columnCount ?? 1;
}

function createRule({ palette }: FlowInput, id: string, box: Box): Layer {
  return { ...createRectangle(id, box, palette.body), opacity: 0.2 };
}

/** Priced items in ruled rows, in one to three columns. */
export function createPriceTable(input: FlowInput, column: Column): Block {
  const { copy } = input;
  const columnCount = countColumns(input, column.width);
  const widestName = Math.max(...copy.items.map(measureCopyWidth));
  const isNarrow = columnCount === 1 && column.alignment === 'center' && widestName < 12;
  const tableWidth = isNarrow ? Math.min(column.width, MAX_SINGLE_COLUMN_WIDTH) : column.width;
  const cellWidth = (tableWidth + COLUMN_GAP) / columnCount - COLUMN_GAP;
  const fontSize = getFontSize(input, cellWidth);
  const padding = scaleGap(input, 14);
  const rowCount = Math.ceil(copy.items.length / columnCount);
  const x = column.x + (column.width - tableWidth) / 2;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const cells = copy.items.flatMap((_item, index) =>
      index % rowCount === rowIndex ? [createRow(input, index, cellWidth, fontSize)] : [],
    );
    const row = joinCells(cells, COLUMN_GAP);
    const height = Math.max(row.height, fontSize * MIN_ROW_HEIGHT);
    const ruleBox = { x, y: -padding - 1, width: tableWidth, height: 2 };
    const rule = createRule(input, `rule-${rowIndex}`, ruleBox);
    const layers = moveLayers(row.layers, x, (height - row.height) / 2);
    return { height, layers: rowIndex === 0 ? layers : [rule, ...layers] };
  });
  const { height, layers } = stackBlocks(rows, 2 * padding);
  const dividers = Array.from({ length: columnCount - 1 }, (_, index) => {
    const dividerX = x + (index + 1) * (cellWidth + COLUMN_GAP) - COLUMN_GAP / 2;
    return createRule(input, `divider-${index + 1}`, { x: dividerX, y: 0, width: 2, height });
  });
  return { height, layers: [...dividers, ...layers] };
}
