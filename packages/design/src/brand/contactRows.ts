import type { Layer } from '../document/layers';
import type { ContactItem } from './brandDetails';
import { createContactLayers, measureContact } from './contactLayers';
import type { OverlayContext } from './overlayParts';

type ContactCell = { item: ContactItem; width: number };

type ContactRow = { cells: ContactCell[]; height: number };

type ContactRows = { width: number; height: number; rows: ContactRow[] };

const ROW_HEIGHT = 42;
const WRAPPED_ROW_HEIGHT = 58;
const CELL_GAP = 32;
/** An address that overflows its row by more than this factor is larger on two lines. */
const WRAP_THRESHOLD = 1.3;

export const MAX_CONTACT_ROWS_HEIGHT = ROW_HEIGHT + WRAPPED_ROW_HEIGHT;

function getRowWidth(cells: ContactCell[]): number {
  return cells.reduce((sum, cell) => sum + cell.width + CELL_GAP, -CELL_GAP);
}

/** Narrows the widest cells until the row fits `width`; narrow cells keep their size. */
function fitCells(cells: ContactCell[], width: number): ContactCell[] {
  const ascendingWidths = cells.map((cell) => cell.width).sort((left, right) => left - right);
  let remainingWidth = width - CELL_GAP * (cells.length - 1);
  let maxCellWidth = remainingWidth;
  ascendingWidths.forEach((cellWidth, index) => {
    maxCellWidth = remainingWidth / (cells.length - index);
    remainingWidth -= Math.min(cellWidth, maxCellWidth);
  });
  return cells.map((cell) => ({ ...cell, width: Math.min(cell.width, maxCellWidth) }));
}

/** Arranges `items` in one row, or in two with the address alone in the second. */
export function arrangeContactRows(
  context: OverlayContext,
  items: ContactItem[],
  width: number,
): ContactRows {
  const cells = items.map((item) => ({ item, width: measureContact(context, item) }));
  const addressCells = cells.filter((cell) => cell.item.field === 'address');
  const otherCells = cells.filter((cell) => cell.item.field !== 'address');
  const cellsByRow = getRowWidth(cells) <= width ? [cells] : [otherCells, addressCells];
  const rows = cellsByRow
    .filter((rowCells) => rowCells.length > 0)
    .map((rowCells) => {
      const isWrapped = rowCells === addressCells && getRowWidth(rowCells) > width * WRAP_THRESHOLD;
      return {
        cells: fitCells(rowCells, width),
        height: isWrapped ? WRAPPED_ROW_HEIGHT : ROW_HEIGHT,
      };
    });
  return { width, rows, height: rows.reduce((sum, row) => sum + row.height, 0) };
}

/** Draws the rows downward from `top`. `justify` spreads the cells of a row across the width. */
export function createContactRowLayers(
  { canvas, overlay }: OverlayContext,
  { width, rows }: ContactRows,
  top: number,
  alignment: 'left' | 'center' | 'justify',
): Layer[] {
  const colors = { iconColor: overlay.accentColor, textColor: overlay.textColor };
  const layers: Layer[] = [];
  let y = top;
  for (const { cells, height } of rows) {
    const freeWidth = width - getRowWidth(cells);
    const isSpread = alignment === 'justify' && cells.length > 1;
    const gap = CELL_GAP + (isSpread ? freeWidth / (cells.length - 1) : 0);
    let x = (canvas.width - width) / 2 + (isSpread || alignment === 'left' ? 0 : freeWidth / 2);
    for (const cell of cells) {
      layers.push(...createContactLayers(cell.item, { x, y, width: cell.width, height }, colors));
      x += cell.width + gap;
    }
    y += height;
  }
  return layers;
}
