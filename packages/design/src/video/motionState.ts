import { rotateVector, type Vector } from '../geometry/frames';

/**
 * How a scene, a layer or a particle differs from its still picture, in canvas units. As a view's
 * transform, it is `[translateX, translateY, rotate, scale]` about the centre of the element's box.
 */
export type MotionState = {
  /** Multiplies the element's own opacity. */
  opacity: number;
  translateX: number;
  translateY: number;
  /** Degrees, clockwise, added to the element's own rotation. */
  rotation: number;
  scale: number;
  /**
   * The element shows only inside the canvas rectangle moved right by `clipX`, which the transform
   * does not affect. Only a wipe makes it differ from 0.
   */
  clipX: number;
};

export const REST_STATE: MotionState = {
  opacity: 1,
  translateX: 0,
  translateY: 0,
  rotation: 0,
  scale: 1,
  clipX: 0,
};

/** Applies `change`, which scales and rotates about `pivot`, to an element centred at `center`. */
export function applyChange(
  state: MotionState,
  center: Vector,
  pivot: Vector,
  change: Partial<MotionState>,
): MotionState {
  'worklet';
  const { opacity = 1, translateX = 0, translateY = 0, rotation = 0, scale = 1 } = change;
  const pivotOffset = {
    x: center.x + state.translateX - pivot.x,
    y: center.y + state.translateY - pivot.y,
  };
  const rotatedOffset = rotateVector(pivotOffset, rotation);
  return {
    opacity: state.opacity * opacity,
    translateX: state.translateX + (rotatedOffset.x * scale - pivotOffset.x) + translateX,
    translateY: state.translateY + (rotatedOffset.y * scale - pivotOffset.y) + translateY,
    rotation: state.rotation + rotation,
    scale: state.scale * scale,
    clipX: change.clipX ?? state.clipX,
  };
}
