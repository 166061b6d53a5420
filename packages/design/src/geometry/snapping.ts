// The 'worklet' directives let the editor run these functions on the UI thread during a gesture.
import type { Box, Size } from '../document/layers';
import { getCenter, moveFrame, rotateVector, type Frame } from './frames';

/** The position of the vertical (`x`) and horizontal (`y`) line that a frame has snapped to. */
type Guides = { x: number | null; y: number | null };

export type SnappedFrame = { frame: Frame; guides: Guides };

/** The extent of a box along one axis. */
type Span = { center: number; length: number };

type Snap = { line: number; distance: number };

const CANVAS_MARGIN = 64;
const ANGLE_STEP = 45;
const MAX_ANGLE_DISTANCE = 4;

/** Returns the spans of the upright box around `frame`. */
function getSpans(frame: Frame): { x: Span; y: Span } {
  'worklet';
  const center = getCenter(frame);
  const across = rotateVector({ x: frame.width, y: 0 }, frame.rotation);
  const down = rotateVector({ x: 0, y: frame.height }, frame.rotation);
  return {
    x: { center: center.x, length: Math.abs(across.x) + Math.abs(down.x) },
    y: { center: center.y, length: Math.abs(across.y) + Math.abs(down.y) },
  };
}

/** Compares centre with centre and each edge with the same edge, and returns the nearest pair. */
function findSnap(span: Span, targets: Span[], maxDistance: number): Snap | null {
  'worklet';
  let nearest: Snap | null = null;
  for (const target of targets) {
    for (const position of [0, -0.5, 0.5]) {
      const line = target.center + position * target.length;
      const distance = line - (span.center + position * span.length);
      if (Math.abs(distance) < Math.abs(nearest ? nearest.distance : maxDistance)) {
        nearest = { line, distance };
      }
    }
  }
  return nearest;
}

/** Returns the canvas, and the box inside its margins. */
export function listCanvasSnapTargets({ width, height }: Size): Frame[] {
  return [0, CANVAS_MARGIN].map((inset) => {
    const box: Box = { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset };
    return { ...box, rotation: 0 };
  });
}

/** Aligns `frame`, on each axis, with the nearest of `targets` within `maxDistance`. */
export function snapFrame(frame: Frame, targets: Frame[], maxDistance: number): SnappedFrame {
  'worklet';
  const spans = getSpans(frame);
  const targetSpans = targets.map((target) => getSpans(target));
  const horizontalSpans = targetSpans.map(({ x }) => x);
  const verticalSpans = targetSpans.map(({ y }) => y);
  const x = findSnap(spans.x, horizontalSpans, maxDistance);
  const y = findSnap(spans.y, verticalSpans, maxDistance);
  return {
    frame: moveFrame(frame, { x: x?.distance ?? 0, y: y?.distance ?? 0 }),
    guides: { x: x?.line ?? null, y: y?.line ?? null },
  };
}

/** Rounds a rotation near a multiple of 45 degrees. The guides then cross at the centre. */
export function snapRotation(frame: Frame): SnappedFrame {
  'worklet';
  const rotation = Math.round(frame.rotation / ANGLE_STEP) * ANGLE_STEP;
  return Math.abs(rotation - frame.rotation) <= MAX_ANGLE_DISTANCE
    ? { frame: { ...frame, rotation }, guides: getCenter(frame) }
    : { frame, guides: { x: null, y: null } };
}
