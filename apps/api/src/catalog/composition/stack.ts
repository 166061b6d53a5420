import { ALIGNMENT_FRACTIONS, type Box, type Layer, type TextAlignment } from '@toran/design';

export type Column = { x: number; width: number; alignment: TextAlignment };

/** Layers whose visible parts span from y = 0 to `height`. */
export type Block = { height: number; layers: Layer[] };

export type StackItem = {
  /** The space above the item, between visible edges. */
  gap: number;
  /** `scale` is at most 1, and multiplies the item's sizes. */
  createBlock: (column: Column, scale: number) => Block;
};

type StackOptions = {
  alignment: TextAlignment;
  /** Positions a stack that is shorter than its zone: 0 at the top, 1 at the bottom. */
  anchorY?: number;
  /**
   * The stack may exceed its zone by up to this height, away from the edge nearest to `anchorY`.
   * The more it shrinks, the more it takes.
   */
  extraHeight?: number;
};

export type PlacedStack = { layers: Layer[]; top: number; bottom: number };

export const MIN_SCALE = 0.3;
const SCALE_STEP = 0.93;
/** Gaps shrink less than headlines do, as small text does. */
const GAP_SCALE_EXPONENT = 0.7;
/** Gaps grow by at most this factor to use the spare height of a zone. */
const MAX_GAP_GROWTH = 1.35;

/** Returns the left edge of something `width` wide that is aligned in `column`. */
export function alignInColumn(column: Column, width: number): number {
  return column.x + (column.width - width) * ALIGNMENT_FRACTIONS[column.alignment];
}

export function narrowColumn(column: Column, maxWidth = Infinity): Column {
  const width = Math.min(column.width, maxWidth);
  return { ...column, x: alignInColumn(column, width), width };
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function offsetLayers(layers: Layer[], offsetY: number): Layer[] {
  return layers.map((layer) => ({ ...layer, y: layer.y + offsetY }));
}

/** Joins `blocks` from top to bottom, with `gaps[index]` above `blocks[index]`. */
export function joinBlocks(blocks: Block[], gaps: number[]): Block {
  const layers: Layer[] = [];
  let height = 0;
  blocks.forEach((block, index) => {
    height += index === 0 ? 0 : (gaps[index] ?? 0);
    layers.push(...offsetLayers(block.layers, height));
    height += block.height;
  });
  return { height, layers };
}

/** Returns 0 for the top edge and 1 for the bottom edge. A centred anchor stays centred. */
function getNearestEdgeAnchor(anchorY: number): number {
  return anchorY === 0.5 ? anchorY : Math.round(anchorY);
}

/** Like `createStack`, but also returns the edges of the stack, so that artwork can take the rest. */
export function placeStack(
  items: (StackItem | null)[],
  zone: Box,
  { alignment, anchorY = 0.5, extraHeight = 0 }: StackOptions,
): PlacedStack {
  const presentItems = items.filter((item) => item !== null);
  const column = { x: zone.x, width: zone.width, alignment };
  const gapTotal = sumValues(presentItems.slice(1).map((item) => item.gap));
  for (let scale = 1; ; scale *= SCALE_STEP) {
    const blocks = presentItems.map((item) => item.createBlock(column, scale));
    const maxHeight = zone.height + extraHeight * Math.min(1, ((1 - scale) / (1 - MIN_SCALE)) ** 2);
    const freeHeight = maxHeight - sumValues(blocks.map((block) => block.height));
    const minGapScale = scale ** GAP_SCALE_EXPONENT;
    if (freeHeight >= gapTotal * minGapScale || scale < MIN_SCALE) {
      const gapScale = Math.min(freeHeight / (gapTotal || 1), minGapScale * MAX_GAP_GROWTH);
      const gaps = presentItems.map((item) => item.gap * gapScale);
      const { height, layers } = joinBlocks(blocks, gaps);
      const overflowAnchorY = getNearestEdgeAnchor(anchorY);
      const top =
        zone.y + (zone.height - height) * (height > zone.height ? overflowAnchorY : anchorY);
      return { layers: offsetLayers(layers, top), top, bottom: top + height };
    }
  }
}

/** Stacks the non-null `items` in `zone`, at the largest scale at which they fit its height. */
export function createStack(
  items: (StackItem | null)[],
  zone: Box,
  options: StackOptions,
): Layer[] {
  return placeStack(items, zone, options).layers;
}
