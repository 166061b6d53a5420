import type { Box, Layer } from '@toran/design';
import { createFittedLayer, fitTextsUniformly, type TextStyle } from './fitText';
import type { StackItem } from './stack';
import type { TextInput } from './textItems';

type GridOptions = {
  columnCount: number;
  fontSize: number;
  cellHeight: number;
  /** The width that a cell's decoration takes before and after its text. */
  insets: [left: number, right: number];
  decorateCell: (cell: Box, index: number, fontSize: number) => Layer[];
};

const CELL_GAP = 16;
const MIN_CELL_PADDING = 12;

/** `copy.items` in cells of equal size. An incomplete last row is centred. */
export function createGridItem(
  { copy, fonts, palette }: TextInput,
  { columnCount, fontSize, cellHeight, insets, decorateCell }: GridOptions,
): StackItem | null {
  const itemCount = copy.items.length;
  if (itemCount === 0) {
    return null;
  }
  return {
    gap: 32,
    createBlock: (column, scale) => {
      const pitchX = (column.width + CELL_GAP) / columnCount;
      const width = pitchX - CELL_GAP;
      const textWidth = width - insets[0] - insets[1];
      const style: TextStyle = {
        id: 'item',
        role: 'listItem',
        fontId: fonts.label,
        fontSize: fontSize * Math.sqrt(scale),
        color: palette.body,
        maxLineCount: 2,
      };
      const labels = fitTextsUniformly(copy.items, style, textWidth);
      const textHeight = Math.max(...labels.map((label) => label.glyphBox.height));
      const height = Math.max(
        cellHeight * scale,
        textHeight + 2 * MIN_CELL_PADDING * Math.sqrt(scale),
      );
      const rowGap = CELL_GAP * Math.sqrt(scale);
      const layers = labels.flatMap((label, index) => {
        const rowIndex = Math.floor(index / columnCount);
        const emptyCellCount = Math.max(0, (rowIndex + 1) * columnCount - itemCount);
        const x = column.x + ((index % columnCount) + emptyCellCount / 2) * pitchX;
        const cell = { x, y: rowIndex * (height + rowGap), width, height };
        const textBox = { ...cell, x: x + insets[0], width: textWidth };
        return [
          ...decorateCell(cell, index, label.fontSize),
          createFittedLayer(label, { ...style, id: `item-${index + 1}` }, textBox, 'left'),
        ];
      });
      return { height: Math.ceil(itemCount / columnCount) * (height + rowGap) - rowGap, layers };
    },
  };
}
