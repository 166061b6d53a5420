import type { Canvas } from '@napi-rs/canvas';
import type { Box } from '@toran/design';

import { createBox, mergeBoxes, uniteBoxes } from './pixelBoxes';

/** Where a picture paints, so that the rest of a frame need not be redrawn when it moves. */
export type Coverage = {
  /** Encloses every painted pixel. */
  box: Box;
  /** Of a circle about the centre of `box` that encloses every painted pixel. */
  radius: number;
  /** Together enclose every painted pixel, without large gaps such as the middle of a garland. */
  parts: Box[];
  /** From this y down, every pixel across the frame is opaque, as in a floor. */
  opaqueTop: number;
};

type Bitmap = { rgba: Uint8Array; width: number; height: number };

const TILE_SIZE = 16;
const MIN_GAP_WIDTH = 256;

function isTilePainted({ rgba, width, height }: Bitmap, left: number, top: number): boolean {
  // The 1-pixel border is what resampling spreads into the tile.
  const right = Math.min(width, left + TILE_SIZE + 1);
  const bottom = Math.min(height, top + TILE_SIZE + 1);
  for (let y = Math.max(0, top - 1); y < bottom; y += 1) {
    for (let x = Math.max(0, left - 1); x < right; x += 1) {
      if (rgba[(y * width + x) * 4 + 3] !== 0) {
        return true;
      }
    }
  }
  return false;
}

/** Returns each horizontal run of painted tiles. */
function listPaintedRuns(bitmap: Bitmap): Box[] {
  const { width, height } = bitmap;
  const runs: Box[] = [];
  for (let top = 0; top < height; top += TILE_SIZE) {
    for (let left = 0; left < width; left += TILE_SIZE) {
      const runLeft = left;
      while (left < width && isTilePainted(bitmap, left, top)) {
        left += TILE_SIZE;
      }
      if (left > runLeft) {
        runs.push(
          createBox(runLeft, top, Math.min(left, width), Math.min(top + TILE_SIZE, height)),
        );
      }
    }
  }
  return runs;
}

function getEnclosingRadius(runs: Box[], box: Box): number {
  const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
  return runs.reduce((radius, { x, y, width, height }) => {
    const distanceX = Math.max(centerX - x, x + width - centerX);
    const distanceY = Math.max(centerY - y, y + height - centerY);
    return Math.max(radius, Math.hypot(distanceX, distanceY));
  }, 0);
}

function findOpaqueTop({ rgba, width, height }: Bitmap): number {
  let pixelCount = width * height;
  while (pixelCount > 0 && rgba[pixelCount * 4 - 1] === 255) {
    pixelCount -= 1;
  }
  return Math.ceil(pixelCount / width);
}

/** Measures in the pixels of `canvas`. `opaqueTop` assumes that `canvas` spans the frame. */
export function measureCoverage(canvas: Canvas): Coverage {
  const bitmap = { rgba: canvas.data(), width: canvas.width, height: canvas.height };
  const runs = listPaintedRuns(bitmap);
  const box = runs.reduce(uniteBoxes, runs[0] ?? createBox(0, 0, 1, 1));
  return {
    box,
    radius: getEnclosingRadius(runs, box),
    parts: mergeBoxes(runs, MIN_GAP_WIDTH * TILE_SIZE),
    opaqueTop: findOpaqueTop(bitmap),
  };
}

/** The coverage of a picture about which only its box is known. */
export function getBoxCoverage(box: Box): Coverage {
  return { box, radius: Infinity, parts: [box], opaqueTop: Infinity };
}
