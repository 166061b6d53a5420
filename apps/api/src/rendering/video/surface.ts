import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { getBoxArea, type Box } from '@toran/design';

import { intersectBoxes, isOverlapping, mergeBoxes, uniteBoxes } from './pixelBoxes';
import {
  clipBox,
  drawPlacement,
  getOpaqueTop,
  isClipped,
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
const BOX_OVERHEAD_AREA = 5000;

function cropBoxes(boxes: Box[], limit: Box): Box[] {
  return boxes.filter((box) => isOverlapping(box, limit)).map((box) => intersectBoxes(box, limit));
}

function findVisibleParts(placements: Placement[], frameBox: Box): VisiblePlacement[] {
  const items: VisiblePlacement[] = [];
  const uncoveredBox = { ...frameBox };
  for (const placement of placements.toReversed()) {
    items.push({ placement, boxes: cropBoxes(listPaintedBoxes(placement), uncoveredBox) });
    uncoveredBox.height = Math.min(uncoveredBox.height, getOpaqueTop(placement));
  }
  return items.reverse();
}

function drawClipped(context: SKRSContext2D, box: Box, draw: () => void): void {
  context.save();
  context.resetTransform();
  context.beginPath();
  context.rect(box.x, box.y, box.width, box.height);
  context.clip();
  draw();
  context.restore();
}

export function createSurface(frameBox: Box): Surface {
  const canvas = createCanvas(frameBox.width, frameBox.height);
  const context = canvas.getContext('2d', { alpha: false });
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

  /** Draws the part of `item` inside `changedBox`, to which the context is clipped. */
  function drawItem({ placement, boxes }: VisiblePlacement, changedBox: Box): void {
    if (!boxes.some((box) => isOverlapping(box, changedBox))) {
      return;
    }
    const box = cropBoxes(boxes, changedBox).reduce(uniteBoxes);
    if (!isClipped(placement) && getBoxArea(changedBox) - getBoxArea(box) < BOX_OVERHEAD_AREA) {
      drawPlacement(context, placement);
    } else {
      drawClipped(context, clipBox(placement, box), () => drawPlacement(context, placement));
    }
  }

  function update(placements: Placement[]): Box[] {
    const items = findVisibleParts(placements, frameBox);
    const changedBoxes = listChangedBoxes(items);
    for (const box of changedBoxes) {
      drawClipped(context, box, () => items.forEach((item) => drawItem(item, box)));
    }
    previousItems = items;
    return changedBoxes;
  }

  return { canvas, update };
}
