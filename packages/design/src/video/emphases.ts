import { getStaggerFrames, type AnimatedGroup } from './animatedGroups';
import { EMPHASIS_FRAME_COUNT } from './layerState';
import { getGrowth } from './motions';
import type { Emphasis } from './timeline';

const EMPHASIS_PERIOD_FRAMES = 120;

function getEmphasisStrength(group: AnimatedGroup): Pick<Emphasis, 'growth' | 'lift' | 'tilt'> {
  const { primaryLayer, layers, box } = group;
  if (primaryLayer.kind !== 'text') {
    return { growth: getGrowth(box, 16, 0.2), lift: 0, tilt: 0 };
  }
  if (layers.length > 1 && box.width < 2 * box.height) {
    return { growth: getGrowth(box, 44, 0.14), lift: 0, tilt: -7 };
  }
  const isProminent = ['headline', 'price', 'discount', 'personName'].includes(primaryLayer.role);
  return isProminent
    ? { growth: getGrowth(box, 50, 0.1), lift: 12, tilt: 0 }
    : { growth: getGrowth(box, 16, 0.04), lift: 12, tilt: 0 };
}

/** Staggers the emphases in reading order, and repeats them as often as they end by `endFrame`. */
export function createEmphases(
  groups: AnimatedGroup[],
  startFrame: number,
  endFrame: number,
): Map<AnimatedGroup, Emphasis> {
  const emphasizedGroups = groups.filter(
    ({ primaryLayer, animation }) => animation.entrance !== 'none' && primaryLayer.kind !== 'shape',
  );
  const spareFrames = endFrame - startFrame - EMPHASIS_FRAME_COUNT;
  if (spareFrames < 0) {
    return new Map();
  }
  const totalStaggerFrames = getStaggerFrames(
    emphasizedGroups.length - 1,
    emphasizedGroups.length,
    spareFrames,
  );
  const repeatCount = 1 + Math.floor((spareFrames - totalStaggerFrames) / EMPHASIS_PERIOD_FRAMES);
  return new Map(
    emphasizedGroups.map((group, index) => [
      group,
      {
        startFrame: startFrame + getStaggerFrames(index, emphasizedGroups.length, spareFrames),
        periodFrames: EMPHASIS_PERIOD_FRAMES,
        repeatCount,
        pivot: group.pivot,
        ...getEmphasisStrength(group),
      },
    ]),
  );
}
