import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Box } from '@toran/design';

import { getArea, intersectBoxes, mergeBoxes, uniteBoxes } from './pixelBoxes';
import {
  drawPlacement,
  getFloorY,
  isSamePlacement,
  listPaintedBoxes,
  type Placement,
} from './placement';

export type Surface = {
  canvas: Canvas;
  /**
   * Makes the canvas show `placements`, which together cover it opaquely, and returns the boxes
   * that were redrawn: those of the placements that differ from the previous call's.
   */
  update: (placements: Placement[]) => Box[];
};

/** `boxes` enclose what is visible of `placement`. */
type VisiblePlacement = { placement: Placement; boxes: Box[] };

/** Redrawing this many more pixels takes about as long as handling one more box. */
const BOX_OVERHEAD_AREA = 12_000;

function cropBoxes(boxes: Box[], limit: Box): Box[] {
  return boxes.map((box) => intersectBoxes(box, limit)).filter((box) => getArea(box) > 0);
}

function findVisibleParts(placements: Placement[], frameBox: Box): VisiblePlacement[] {
  const floorYs = placements.map(getFloorY);
  return placements.map((placement, index) => {
    const height = Math.min(frameBox.height, ...floorYs.slice(index + 1));
    return { placement, boxes: cropBoxes(listPaintedBoxes(placement), { ...frameBox, height }) };
  });
}

export function createSurface(frameBox: Box): Surface {
  const canvas = createCanvas(frameBox.width, frameBox.height);
  const context = canvas.getContext('2d');
  let previousItems: VisiblePlacement[] = [];

  function listChangedBoxes(items: VisiblePlacement[]): Box[] {
    if (items.length !== previousItems.length) {
      return [frameBox];
    }
    const boxes = items.flatMap((item, index) => {
      const previous = previousItems[index]!;
      return isSamePlacement(item.placement, previous.placement)
        ? []
        : [...item.boxes, ...previous.boxes];
    });
    return mergeBoxes(boxes, BOX_OVERHEAD_AREA);
  }

  function update(placements: Placement[]): Box[] {
    const items = findVisibleParts(placements, frameBox);
    const changedBoxes = listChangedBoxes(items);
    for (const changedBox of changedBoxes) {
      for (const { placement, boxes } of items) {
        const changedParts = cropBoxes(boxes, changedBox);
        if (changedParts.length > 0) {
          drawPlacement(context, placement, changedParts.reduce(uniteBoxes));
        }
      }
    }
    previousItems = items;
    return changedBoxes;
  }

  return { canvas, update };
}
