import type { Canvas } from '@napi-rs/canvas';

/** Frees the pixels of `canvas` now, instead of at a later garbage collection. */
export function releaseCanvas(canvas: Canvas): void {
  canvas.width = 1;
  canvas.height = 1;
}
