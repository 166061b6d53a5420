import {
  getCenter,
  layoutText,
  rotateVector,
  type Frame,
  type TextLayer,
  type TextLayout,
  type Vector,
} from '@toran/design';
import { measureText } from '../../rendering';
import { measureGlyphBox } from '../composition/glyphBox';

export type MeasuredText = {
  layer: TextLayer;
  layout: TextLayout;
  /** The area that the glyphs cover on the canvas. */
  glyphFrame: Frame;
};

/** Layer positions are rounded to whole units. */
const OVERLAP_TOLERANCE = 1;

/** Returns the canvas position of the point at `offset` from the centre of `frame`. */
export function getFramePoint(frame: Frame, offset: Vector): Vector {
  const center = getCenter(frame);
  const rotated = rotateVector(offset, frame.rotation);
  return { x: center.x + rotated.x, y: center.y + rotated.y };
}

export function listCorners(frame: Frame): Vector[] {
  return [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => getFramePoint(frame, { x: x * frame.width, y: y * frame.height })),
  );
}

export function measureTextLayer(layer: TextLayer): MeasuredText {
  const { x, y, width, height } = measureGlyphBox(layer);
  const offset = { x: x + (width - layer.width) / 2, y: y + (height - layer.height) / 2 };
  const center = getFramePoint(layer, offset);
  const origin = { x: center.x - width / 2, y: center.y - height / 2 };
  return {
    layer,
    layout: layoutText(layer, measureText),
    glyphFrame: { ...origin, width, height, rotation: layer.rotation },
  };
}

/** Returns true if one of the two axes of `frame` separates it from `other`. */
function isSeparatedFrom(frame: Frame, other: Frame): boolean {
  const center = getCenter(frame);
  const corners = listCorners(other).map(({ x, y }) =>
    rotateVector({ x: x - center.x, y: y - center.y }, -frame.rotation),
  );
  const halfWidth = frame.width / 2 - OVERLAP_TOLERANCE;
  const halfHeight = frame.height / 2 - OVERLAP_TOLERANCE;
  return [-1, 1].some(
    (side) =>
      corners.every(({ x }) => side * x >= halfWidth) ||
      corners.every(({ y }) => side * y >= halfHeight),
  );
}

export function doFramesOverlap(first: Frame, second: Frame): boolean {
  return !isSeparatedFrom(first, second) && !isSeparatedFrom(second, first);
}
