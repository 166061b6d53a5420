import type { Box, LayerAnimation, Size } from '../document/layers';
import { getCenter, type Vector } from '../geometry/frames';
import { isSquare } from './defaultAnimations';
import { convertToFrames, type Motion } from './timeline';

const FLOAT_DISTANCE = 16;
const SWAY_DEGREES = 4;
/** How far the longer side of a layer grows, in canvas units. */
const PULSE_GROWTH = 16;
const ZOOM_GROWTH = 34;

/** Returns the added scale by which `box` grows `distance` units, up to `maxGrowth`. */
export function getGrowth(box: Size, distance: number, maxGrowth: number): number {
  return Math.min(maxGrowth, distance / Math.max(box.width, box.height));
}

/** A spin would uncover the corners of an oblong box, so that sways, enlarged to cover itself. */
function createSway({ width, height }: Size): Pick<Motion, 'kind' | 'amplitude' | 'baseScale'> {
  const radians = (SWAY_DEGREES * Math.PI) / 180;
  const elongation = Math.max(width / height, height / width);
  const baseScale = Math.cos(radians) + elongation * Math.sin(radians);
  return { kind: 'sway', amplitude: SWAY_DEGREES, baseScale };
}

/** No motion shrinks `box` or moves it down, so a layer that hangs from an edge stays on it. */
export function createMotion(
  kind: LayerAnimation['motion'],
  box: Box,
  pivot: Vector,
  startFrame: number,
): Motion | null {
  const base = { startFrame, pivot, baseScale: 1 };
  switch (kind) {
    case 'none':
      return null;
    case 'float':
      return { ...base, kind, periodFrames: convertToFrames(3.4), amplitude: FLOAT_DISTANCE };
    case 'pulse': {
      const amplitude = getGrowth(box, PULSE_GROWTH, 0.25);
      return { ...base, kind, periodFrames: convertToFrames(1.4), amplitude };
    }
    case 'zoom': {
      const amplitude = getGrowth(box, ZOOM_GROWTH, 0.06);
      return { ...base, kind, periodFrames: convertToFrames(5), amplitude };
    }
    case 'spin': {
      const centered = { ...base, pivot: getCenter(box) };
      return isSquare(box)
        ? { ...centered, kind, periodFrames: convertToFrames(40), amplitude: 360 }
        : { ...centered, periodFrames: convertToFrames(7), ...createSway(box) };
    }
  }
}
