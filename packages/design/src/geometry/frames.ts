// The 'worklet' directives let the editor run these functions on the UI thread during a gesture.
import type { Box, Size } from '../document/layers';

/** The position, size and rotation of a layer. */
export type Frame = Box & { rotation: number };

export type Vector = { x: number; y: number };

/** A point of a frame, from (-1, -1) at its top left corner to (1, 1) at its bottom right. */
export type Anchor = Vector;

const MIN_LAYER_SIDE = 24;
const MAX_LAYER_SIDE = 4000;
const MAX_STRETCHED_WIDTH = 2160;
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

export function getCenter({ x, y, width, height }: Box): Vector {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

function clampCenter(center: number, coveredLength: number, canvasLength: number): number {
  'worklet';
  const overhang = coveredLength / 2 - Math.min(coveredLength, MIN_VISIBLE_LENGTH);
  return Math.min(Math.max(center, -overhang), canvasLength + overhang);
}

/** Returns the size of an upright box that `frame` covers, with the same centre. */
function getCoveredSize({ width, height, rotation }: Frame): Size {
  'worklet';
  const side = Math.min(width, height) / Math.SQRT2;
  return rotation % 180 === 0 ? { width, height } : { width: side, height: side };
}

export function keepFrameOnCanvas(frame: Frame, canvas: Size): Frame {
  'worklet';
  const center = getCenter(frame);
  const { width, height } = getCoveredSize(frame);
  return {
    ...frame,
    x: frame.x + (clampCenter(center.x, width, canvas.width) - center.x),
    y: frame.y + (clampCenter(center.y, height, canvas.height) - center.y),
  };
}

/** Returns the part of an unrotated `frame` that is on the canvas, and a rotated one as it is. */
export function clipFrameToCanvas(frame: Frame, canvas: Size): Frame {
  'worklet';
  if (frame.rotation !== 0) {
    return frame;
  }
  const x = Math.max(frame.x, 0);
  const y = Math.max(frame.y, 0);
  const width = Math.max(Math.min(frame.x + frame.width, canvas.width) - x, 0);
  const height = Math.max(Math.min(frame.y + frame.height, canvas.height) - y, 0);
  return { x, y, width, height, rotation: 0 };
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

/** Changes the width of `frame`, so that its left (-1) or right (1) `side` follows `offset`. */
export function dragFrameSide(frame: Frame, side: number, offset: Vector): Frame {
  'worklet';
  const draggedWidth = frame.width + side * rotateVector(offset, -frame.rotation).x;
  const maxWidth = Math.max(frame.width, MAX_STRETCHED_WIDTH);
  const width = Math.min(Math.max(draggedWidth, MIN_LAYER_SIDE), maxWidth);
  return resizeFrame(frame, { width, height: frame.height }, { x: -side, y: -1 });
}

/** Adds `degrees` to the rotation. The result is between -180 and 180. */
export function rotateFrame(frame: Frame, degrees: number): Frame {
  'worklet';
  const rotation = frame.rotation + degrees;
  return { ...frame, rotation: rotation - 360 * Math.round(rotation / 360) };
}

/**
 * Rotates `frame` so that a handle follows a drag by `offset`. The handle is `handleDistance`
 * below the centre of the unrotated frame, or above it if that is negative.
 */
export function dragRotationHandle(frame: Frame, handleDistance: number, offset: Vector): Frame {
  'worklet';
  const start = rotateVector({ x: 0, y: handleDistance }, frame.rotation);
  const radians = Math.atan2(start.y + offset.y, start.x + offset.x) - Math.atan2(start.y, start.x);
  return rotateFrame(frame, (radians * 180) / Math.PI);
}

/** Applies to `frame` the move, rotation and uniform scale that turn `source` into `target`. */
export function transformFrame(frame: Frame, source: Frame, target: Frame): Frame {
  'worklet';
  const factor = target.width / source.width;
  const degrees = target.rotation - source.rotation;
  const center = getCenter(frame);
  const sourceCenter = getCenter(source);
  const targetCenter = getCenter(target);
  const offset = rotateVector(
    { x: (center.x - sourceCenter.x) * factor, y: (center.y - sourceCenter.y) * factor },
    degrees,
  );
  const width = frame.width * factor;
  const height = frame.height * factor;
  const x = targetCenter.x + offset.x - width / 2;
  const y = targetCenter.y + offset.y - height / 2;
  return rotateFrame({ x, y, width, height, rotation: frame.rotation }, degrees);
}
