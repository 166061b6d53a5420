import type { Layer, TextAlignment } from '@toran/design';
import type { TextStyle } from '../../../catalog/composition/fitText';
import {
  alignInColumn,
  joinBlocks,
  type Block,
  type Column,
} from '../../../catalog/composition/stack';
import { createFittedBlock } from '../../../catalog/composition/textItems';
import { wrapText } from './wrapText';

/** A block that spans from x = 0 to `width`. */
export type Cell = Block & { width: number };

export type Spacing = { x: number; y: number };

export function moveLayers(layers: Layer[], offsetX: number, offsetY: number): Layer[] {
  return layers.map((layer) => ({ ...layer, x: layer.x + offsetX, y: layer.y + offsetY }));
}

/** Text that spans `column`. Null if there is no `text`. */
export function createParagraph(
  text: string | undefined,
  style: TextStyle,
  column: Column,
): Block | null {
  return text ? createFittedBlock(wrapText(text, style, column.width), style, column) : null;
}

/** Text in a cell that is only as wide as its longest line. */
export function createTextCell(
  text: string,
  style: TextStyle,
  maxWidth: number,
  alignment: TextAlignment = 'left',
): Cell {
  const fitted = wrapText(text, style, maxWidth);
  const { width } = fitted;
  return { width, ...createFittedBlock(fitted, style, { x: 0, width, alignment }) };
}

/** Joins `cells` from left to right, each centred vertically. */
export function joinCells(cells: Cell[], gap: number): Cell {
  const height = Math.max(...cells.map((cell) => cell.height));
  const layers: Layer[] = [];
  let x = 0;
  for (const cell of cells) {
    layers.push(...moveLayers(cell.layers, x, (height - cell.height) / 2));
    x += cell.width + gap;
  }
  return { width: x - gap, height, layers };
}

/** Joins the non-null `blocks` from top to bottom, with `gap` between them. */
export function stackBlocks(blocks: (Block | null)[], gap: number): Block {
  const presentBlocks = blocks.filter(
    (block): block is Block => block !== null && block.height > 0,
  );
  return joinBlocks(
    presentBlocks,
    presentBlocks.map(() => gap),
  );
}

/** Sets `cells` in rows, as words are set in lines. */
export function flowCells(cells: Cell[], column: Column, spacing: Spacing): Block {
  const rows: Cell[] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    if (row && row.width + spacing.x + cell.width <= column.width) {
      rows[rows.length - 1] = joinCells([row, cell], spacing.x);
    } else {
      rows.push(cell);
    }
  }
  const blocks = rows.map(({ width, height, layers }) => ({
    height,
    layers: moveLayers(layers, alignInColumn(column, width), 0),
  }));
  return stackBlocks(blocks, spacing.y);
}
