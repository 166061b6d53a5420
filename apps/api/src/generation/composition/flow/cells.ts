import type { Layer, TextAlignment } from '@toran/design';
import { createFittedLayer, type TextStyle } from '../../../catalog/composition/fitText';
import { getBottom } from '../../../catalog/composition/page';
import {
  alignInColumn,
  joinBlocks,
  type Block,
  type Column,
} from '../../../catalog/composition/stack';
import { createFittedBlock } from '../../../catalog/composition/textItems';
import { shrinkToOneLine, wrapText } from './wrapText';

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
  if (!text) {
    return null;
  }
  const fitted = wrapText(text, shrinkToOneLine(text, style, column.width), column.width);
  return createFittedBlock(fitted, style, column);
}

/**
 * Text in a cell that is only as wide as its longest line. The cell is centred on the lines, not
 * on the glyphs, so that neighbouring cells share a baseline.
 */
export function createTextCell(
  text: string,
  style: TextStyle,
  maxWidth: number,
  alignment: TextAlignment = 'left',
): Cell {
  const fitted = wrapText(text, style, maxWidth);
  const { width, glyphBox } = fitted;
  const inset = Math.min(glyphBox.y, fitted.height - getBottom(glyphBox));
  const box = { x: 0, y: -inset, width, height: fitted.height };
  const layer = createFittedLayer(fitted, style, box, alignment);
  return { width, height: fitted.height - 2 * inset, layers: [layer] };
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
