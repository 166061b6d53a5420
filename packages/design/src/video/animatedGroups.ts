import {
  ALIGNMENT_FRACTIONS,
  type Layer,
  type LayerAnimation,
  type Size,
} from '../document/layers';
import { getCenter, type Vector } from '../geometry/frames';
import { getGroupAnimation, isGrounded } from './defaultAnimations';
import { groupLayers, type LayerGroup } from './layerGroups';

export type SceneContext = {
  canvas: Size;
  isRightToLeft: boolean;
  startFrame: number;
  endFrame: number;
  /** The frames from `startFrame` to the first entrances. Null if the scene starts complete. */
  entranceDelays: { picture: number; text: number } | null;
};

export type AnimatedGroup = LayerGroup & { animation: LayerAnimation; pivot: Vector };

const MAX_STAGGER_FRAMES = 4;
const MAX_TOTAL_STAGGER_FRAMES = 30;
/** Artwork has its shadow below its base. */
const BASE_FRACTION = 0.92;

/** Text scales from its aligned edge, and a standing hero from its base. */
function getPivot(
  { primaryLayer, layers, box }: LayerGroup,
  sceneLayers: Layer[],
  canvas: Size,
): Vector {
  const center = getCenter(box);
  if (primaryLayer.kind === 'text' && layers.length === 1) {
    return { ...center, x: box.x + box.width * ALIGNMENT_FRACTIONS[primaryLayer.alignment] };
  }
  if (
    primaryLayer.kind === 'image' &&
    primaryLayer.role === 'hero' &&
    isGrounded(primaryLayer, sceneLayers, canvas)
  ) {
    return { ...center, y: box.y + box.height * BASE_FRACTION };
  }
  return center;
}

/** Returns the delay of the group at `index`, such that the last is within `maxTotalFrames`. */
export function getStaggerFrames(
  index: number,
  groupCount: number,
  maxTotalFrames: number,
): number {
  const totalFrames = Math.min(maxTotalFrames, MAX_TOTAL_STAGGER_FRAMES);
  return Math.round(
    index * Math.min(MAX_STAGGER_FRAMES, totalFrames / Math.max(1, groupCount - 1)),
  );
}

/** Returns the groups of `layers` in reading order. */
export function listAnimatedGroups(
  layers: Layer[],
  { canvas, isRightToLeft }: SceneContext,
): AnimatedGroup[] {
  return groupLayers(layers, canvas, isRightToLeft).map((group) => ({
    ...group,
    animation: getGroupAnimation(group, layers, canvas),
    pivot: getPivot(group, layers, canvas),
  }));
}
