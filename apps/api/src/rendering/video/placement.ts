import type { SKRSContext2D } from '@napi-rs/canvas';
import { CANVAS_WIDTH, REST_STATE, type Box, type MotionState, type Vector } from '@toran/design';

import { alignBox, createBox } from './pixelBoxes';
import type { Sprite } from './sprite';

/** A sprite in one frame, in output pixels. */
export type Placement = {
  sprite: Sprite;
  opacity: number;
  /** `x' = cosine·x − sine·y + offsetX` and `y' = sine·x + cosine·y + offsetY`; both scaled. */
  cosine: number;
  sine: number;
  offsetX: number;
  offsetY: number;
  /** It shows only between these two x coordinates. */
  clipLeft: number;
  clipRight: number;
};

/** `state` and `center` are in canvas units, of which each is `scale` pixels. */
export function placeSprite(
  sprite: Sprite,
  state: MotionState,
  center: Vector,
  scale: number,
): Placement {
  const radians = (state.rotation * Math.PI) / 180;
  const [cosine, sine] = [state.scale * Math.cos(radians), state.scale * Math.sin(radians)];
  return {
    sprite,
    opacity: state.opacity,
    cosine,
    sine,
    offsetX: scale * (state.translateX + (1 - cosine) * center.x + sine * center.y),
    offsetY: scale * (state.translateY + (1 - cosine) * center.y - sine * center.x),
    clipLeft: state.clipX > 0 ? Math.round(scale * state.clipX) : -Infinity,
    clipRight: state.clipX < 0 ? Math.round(scale * (CANVAS_WIDTH + state.clipX)) : Infinity,
  };
}

export function placeStillSprite(sprite: Sprite): Placement {
  return placeSprite(sprite, REST_STATE, { x: 0, y: 0 }, 1);
}

/** Moves `placement` right by `distance`, and then clips it to the columns of `area`. */
export function shiftPlacement(placement: Placement, distance: number, area: Box): Placement {
  return {
    ...placement,
    offsetX: placement.offsetX + distance,
    clipLeft: Math.max(placement.clipLeft + distance, area.x),
    clipRight: Math.min(placement.clipRight + distance, area.x + area.width),
  };
}

export function isClipped({ clipLeft, clipRight }: Placement): boolean {
  return clipLeft !== -Infinity || clipRight !== Infinity;
}

/** Returns the part of `box` in which `placement` can show. */
export function clipBox({ clipLeft, clipRight }: Placement, { x, y, width, height }: Box): Box {
  return createBox(Math.max(x, clipLeft), y, Math.min(x + width, clipRight), y + height);
}

export function isSamePlacement(first: Placement, second: Placement): boolean {
  return (
    first.sprite === second.sprite &&
    first.opacity === second.opacity &&
    first.cosine === second.cosine &&
    first.sine === second.sine &&
    first.offsetX === second.offsetX &&
    first.offsetY === second.offsetY &&
    first.clipLeft === second.clipLeft &&
    first.clipRight === second.clipRight
  );
}

function isUntransformed({ cosine, sine, offsetX, offsetY }: Placement): boolean {
  return cosine === 1 && sine === 0 && offsetX === 0 && offsetY === 0;
}

/** Returns the even y from which `placement` hides everything that was drawn before it. */
export function getOpaqueTop(placement: Placement): number {
  const isSolid = placement.opacity === 1 && isUntransformed(placement) && !isClipped(placement);
  return isSolid ? 2 * Math.ceil(placement.sprite.opaqueTop / 2) : Infinity;
}

/** Returns the even box around the part of `box` within `radius` of its centre, once placed. */
function placeBox(placement: Placement, { x, y, width, height }: Box, radius: number): Box {
  const { cosine, sine } = placement;
  const centerX = cosine * (x + width / 2) - sine * (y + height / 2) + placement.offsetX;
  const centerY = sine * (x + width / 2) + cosine * (y + height / 2) + placement.offsetY;
  const limit = radius * Math.hypot(cosine, sine);
  const halfWidth = Math.min(limit, (Math.abs(cosine) * width + Math.abs(sine) * height) / 2);
  const halfHeight = Math.min(limit, (Math.abs(sine) * width + Math.abs(cosine) * height) / 2);
  return alignBox(
    createBox(
      centerX - halfWidth - 1,
      centerY - halfHeight - 1,
      centerX + halfWidth + 1,
      centerY + halfHeight + 1,
    ),
  );
}

/** Returns boxes at even coordinates that together enclose what `placement` paints. */
export function listPaintedBoxes(placement: Placement): Box[] {
  const { box, radius, parts } = placement.sprite;
  if (placement.opacity === 0) {
    return [];
  }
  return placement.sine === 0
    ? parts.map((part) => placeBox(placement, part, Infinity))
    : [placeBox(placement, box, radius)];
}

/** Leaves the transform and the alpha of `context` changed. */
export function drawPlacement(context: SKRSContext2D, placement: Placement): void {
  const { cosine, sine } = placement;
  context.globalAlpha = placement.opacity;
  context.setTransform(cosine, sine, -sine, cosine, placement.offsetX, placement.offsetY);
  placement.sprite.draw(context);
}
