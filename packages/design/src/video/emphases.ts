import { getStaggerFrames, type AnimatedGroup } from './animatedGroups';
import { EMPHASIS_FRAME_COUNT } from './layerState';
import { getGrowth } from './motions';
import type { Emphasis } from './timeline';

const EMPHASIS_PERIOD_FRAMES = 120;

function getEmphasisStrength(group: AnimatedGroup): Pick<Emphasis, 'growth' | 'lift' | 'tilt'> {
  const { lead, layers, box } = group;
  if (lead.kind !== 'text') {
    return { growth: getGrowth(box, 16, 0.2), lift: 0, tilt: 0 };
  }
  if (layers.length > 1 && box.width < 2 * box.height) {
    return { growth: getGrowth(box, 44, 0.14), lift: 0, tilt: -7 };
  }
  const isProminent = ['headline', 'price', 'discount', 'personName'].includes(lead.role);
  return isProminent
    ? { growth: getGrowth(box, 50, 0.1), lift: 12, tilt: 0 }
    : { growth: getGrowth(box, 16, 0.04), lift: 12, tilt: 0 };
}

/** A wave in reading order from `startFrame`, repeated as often as it can finish in the scene. */
export function createEmphases(
  groups: AnimatedGroup[],
  startFrame: number,
  endFrame: number,
): Map<AnimatedGroup, Emphasis> {
  const waveGroups = groups.filter(
    ({ lead, animation }) => animation.entrance !== 'none' && lead.kind !== 'shape',
  );
  const spareFrames = endFrame - startFrame - EMPHASIS_FRAME_COUNT;
  if (spareFrames < 0) {
    return new Map();
  }
  const waveFrames = getStaggerFrames(waveGroups.length - 1, waveGroups.length, spareFrames);
  const repeatCount = 1 + Math.floor((spareFrames - waveFrames) / EMPHASIS_PERIOD_FRAMES);
  return new Map(
    waveGroups.map((group, index) => [
      group,
      {
        startFrame: startFrame + getStaggerFrames(index, waveGroups.length, spareFrames),
        periodFrames: EMPHASIS_PERIOD_FRAMES,
        repeatCount,
        pivot: group.pivot,
        ...getEmphasisStrength(group),
      },
    ]),
  );
}
