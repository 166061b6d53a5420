import type { Layer } from '../document/layers';
import type { ContactField, ContactItem } from './brandDetails';
import { createContactLayers, measureContact } from './contactLayers';
import type { OverlayContext } from './overlayParts';

/** Its items are stacked. */
type ContactCell = { items: ContactItem[]; width: number };

type ContactRow = { cells: ContactCell[]; height: number };

type ContactRows = { width: number; height: number; rows: ContactRow[] };

const ROW_HEIGHT = 42;
const WRAPPED_ROW_HEIGHT = 58;
const CELL_GAP = 32;
/** An address that overflows its row by more than this factor is larger on two lines. */
const WRAP_THRESHOLD = 1.3;
/** An e-mail address or a website that is narrowed below this scale is larger when they stack. */
const MIN_UNSTACKED_SCALE = 0.6;

export const MAX_CONTACT_ROWS_HEIGHT = ROW_HEIGHT + WRAPPED_ROW_HEIGHT;

function hasField({ items }: ContactCell, field: ContactField): boolean {
  return items.some((item) => item.field === field);
}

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

/** Stacks the e-mail address on the website if they would be illegible side by side. */
function stackLongCells(cells: ContactCell[], width: number): ContactCell[] {
  const isTooNarrow = fitCells(cells, width).some(
    (fittedCell, index) => fittedCell.width < cells[index]!.width * MIN_UNSTACKED_SCALE,
  );
  const phoneCells = cells.filter((cell) => hasField(cell, 'phone'));
  const longCells = cells.filter((cell) => !hasField(cell, 'phone'));
  if (!isTooNarrow || longCells.length < 2) {
    return cells;
  }
  const stackedCell = {
    items: longCells.flatMap((cell) => cell.items),
    width: Math.max(...longCells.map((cell) => cell.width)),
  };
  return [...phoneCells, stackedCell];
}

function getRowHeight(cells: ContactCell[], width: number): number {
  const hasTwoLines = cells.some(
    (cell) =>
      cell.items.length > 1 || (hasField(cell, 'address') && cell.width > width * WRAP_THRESHOLD),
  );
  return hasTwoLines ? WRAPPED_ROW_HEIGHT : ROW_HEIGHT;
}

/** Arranges `items` in one row, or in two with the address alone in the second. */
export function arrangeContactRows(
  context: OverlayContext,
  items: ContactItem[],
  width: number,
): ContactRows {
  const cells = items.map((item) => ({ items: [item], width: measureContact(context, item) }));
  const addressCells = cells.filter((cell) => hasField(cell, 'address'));
  const otherCells = cells.filter((cell) => !hasField(cell, 'address'));
  const cellsByRow =
    getRowWidth(cells) <= width ? [cells] : [stackLongCells(otherCells, width), addressCells];
  const naturalRows = cellsByRow
    .filter((rowCells) => rowCells.length > 0)
    .map((rowCells) => ({
      cells: fitCells(rowCells, width),
      height: getRowHeight(rowCells, width),
    }));
  const naturalHeight = naturalRows.reduce((sum, row) => sum + row.height, 0);
  // Templates leave room for `MAX_CONTACT_ROWS_HEIGHT` only.
  const height = Math.min(naturalHeight, MAX_CONTACT_ROWS_HEIGHT);
  const rows = naturalRows.map((row) => ({
    ...row,
    height: (row.height * height) / naturalHeight,
  }));
  return { width, rows, height };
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
      const lineHeight = height / cell.items.length;
      for (const [index, item] of cell.items.entries()) {
        const box = { x, y: y + index * lineHeight, width: cell.width, height: lineHeight };
        layers.push(...createContactLayers(item, box, colors));
      }
      x += cell.width + gap;
    }
    y += height;
  }
  return layers;
}
