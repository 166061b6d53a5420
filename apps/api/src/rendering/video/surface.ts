import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Box } from '@toran/design';

import { getArea, intersectBoxes, mergeBoxes } from './pixelBoxes';
import { drawPlacement, getPlacedBox, isSamePlacement, type Placement } from './placement';

export type Surface = {
  canvas: Canvas;
  /**
   * Makes the canvas show `placements`, which together cover it opaquely, and returns the boxes
   * that were redrawn: those of the placements that differ from the previous call's.
   */
  update: (placements: Placement[]) => Box[];
};

export function createSurface(frameBox: Box): Surface {
  const canvas = createCanvas(frameBox.width, frameBox.height);
  const context = canvas.getContext('2d');
  let previousPlacements: Placement[] = [];

  function listChangedBoxes(placements: Placement[]): Box[] {
    if (placements.length !== previousPlacements.length) {
      return [frameBox];
    }
    const boxes = placements.flatMap((placement, index) => {
      const previous = previousPlacements[index]!;
      return isSamePlacement(placement, previous)
        ? []
        : [getPlacedBox(placement, frameBox), getPlacedBox(previous, frameBox)];
    });
    return mergeBoxes(boxes);
  }

  function update(placements: Placement[]): Box[] {
    const changedBoxes = listChangedBoxes(placements);
    const placedBoxes = placements.map((placement) => getPlacedBox(placement, frameBox));
    for (const changedBox of changedBoxes) {
      placements.forEach((placement, index) => {
        const box = intersectBoxes(changedBox, placedBoxes[index]!);
        if (getArea(box) > 0) {
          drawPlacement(context, placement, box);
        }
      });
    }
    previousPlacements = placements;
    return changedBoxes;
  }

  return { canvas, update };
}
