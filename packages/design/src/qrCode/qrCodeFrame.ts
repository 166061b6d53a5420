import type { Box, Size } from '../document/layers';
import { getCenter, type Frame } from '../geometry/frames';

/** A code is a card with a square picture above its caption. */
export const QR_CARD_HEIGHT_RATIO = 1.25;
/** In canvas units. */
export const MIN_QR_CARD_WIDTH = 240;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the nearest frame to `box` in which a code scans: upright, large, and on the canvas. */
export function fitQrCodeFrame(box: Box, canvas: Size, minWidth = MIN_QR_CARD_WIDTH): Frame {
  const maxWidth = Math.min(canvas.width, canvas.height / QR_CARD_HEIGHT_RATIO);
  const width = clamp(box.width, minWidth, maxWidth);
  const height = width * QR_CARD_HEIGHT_RATIO;
  const center = getCenter(box);
  const x = clamp(center.x - width / 2, 0, canvas.width - width);
  const y = clamp(center.y - height / 2, 0, canvas.height - height);
  return { x, y, width, height, rotation: 0 };
}
