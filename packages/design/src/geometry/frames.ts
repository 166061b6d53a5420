// The 'worklet' directives let the editor run these functions on the UI thread during a gesture.
import type { Box, Size } from '../document/layers';

/** The position, size and rotation of a layer. */
export type Frame = Box & { rotation: number };

export type Vector = { x: number; y: number };

/** A point of a frame, from (-1, -1) at its top left corner to (1, 1) at its bottom right. */
export type Anchor = Vector;

export const MIN_LAYER_SIDE = 24;
const MAX_LAYER_SIDE = 4000;
/** How much of a layer stays on the canvas, so that it can always be selected again. */
const MIN_VISIBLE_LENGTH = 100;

export function rotateVector({ x, y }: Vector, degrees: number): Vector {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

export function getFrame({ x, y, width, height, rotation }: Frame): Frame {
  'worklet';
  return { x, y, width, height, rotation };
}

function clampStart(start: number, length: number, canvasLength: number): number {
  'worklet';
  const visibleLength = Math.min(length, MIN_VISIBLE_LENGTH);
  return Math.min(Math.max(start, visibleLength - length), canvasLength - visibleLength);
}

export function keepFrameOnCanvas(frame: Frame, canvas: Size): Frame {
  'worklet';
  return {
    ...frame,
    x: clampStart(frame.x, frame.width, canvas.width),
    y: clampStart(frame.y, frame.height, canvas.height),
  };
}

export function moveFrame(frame: Frame, offset: Vector): Frame {
  'worklet';
  return { ...frame, x: frame.x + offset.x, y: frame.y + offset.y };
}

/** Gives `frame` a new size, while the point at `anchor` stays where it is on the canvas. */
export function resizeFrame(frame: Frame, { width, height }: Size, anchor: Anchor): Frame {
  'worklet';
  const growth = { x: (width - frame.width) / 2, y: (height - frame.height) / 2 };
  const shift = rotateVector({ x: -anchor.x * growth.x, y: -anchor.y * growth.y }, frame.rotation);
  const x = frame.x - growth.x + shift.x;
  const y = frame.y - growth.y + shift.y;
  return { x, y, width, height, rotation: frame.rotation };
}

/** Scales `frame` by `factor`, as far as the limits of a layer's size allow. */
export function scaleFrame(frame: Frame, factor: number, anchor: Anchor): Frame {
  'worklet';
  const minFactor = Math.min(1, MIN_LAYER_SIDE / Math.min(frame.width, frame.height));
  const maxFactor = Math.max(1, MAX_LAYER_SIDE / Math.max(frame.width, frame.height));
  const limitedFactor = Math.min(Math.max(factor, minFactor), maxFactor);
  const size = { width: frame.width * limitedFactor, height: frame.height * limitedFactor };
  return resizeFrame(frame, size, anchor);
}

/** Scales `frame` about the opposite corner, so that `corner` follows a drag by `offset`. */
export function dragFrameCorner(frame: Frame, corner: Anchor, offset: Vector): Frame {
  'worklet';
  const local = rotateVector(offset, -frame.rotation);
  const projection = local.x * corner.x * frame.width + local.y * corner.y * frame.height;
  const factor = 1 + projection / (frame.width ** 2 + frame.height ** 2);
  return scaleFrame(frame, factor, { x: -corner.x, y: -corner.y });
}
