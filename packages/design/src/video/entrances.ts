import { getStaggerFrames, type AnimatedGroup, type SceneContext } from './animatedGroups';
import type { Entrance } from './timeline';

const ENTRANCE_FRAME_COUNT = 20;
/** Entrances end within this fraction of a scene, which leaves the rest for reading. */
const ENTRANCE_FRACTION = 0.5;
/** Glyphs and shadows can extend beyond a layer's box. */
const WIPE_MARGIN = 24;

function getClipRange({ box }: AnimatedGroup, context: SceneContext): Entrance['clipRange'] {
  const [left, right] = [box.x - WIPE_MARGIN, box.x + box.width + WIPE_MARGIN];
  const { width } = context.canvas;
  return context.isRightToLeft
    ? [right, Math.max(0, left)]
    : [left - width, Math.min(0, right - width)];
}

/** Pictures enter first, so that no stage stands empty, and then the rest in reading order. */
export function createEntrances(
  groups: AnimatedGroup[],
  context: SceneContext,
): Map<AnimatedGroup, Entrance> {
  const entrances = new Map<AnimatedGroup, Entrance>();
  const { entranceDelays } = context;
  if (!entranceDelays) {
    return entrances;
  }
  const availableFrames = Math.floor((context.endFrame - context.startFrame) * ENTRANCE_FRACTION);
  const frameCount = Math.min(ENTRANCE_FRAME_COUNT, Math.ceil(availableFrames * 0.6));

  function addEntrances(sequence: AnimatedGroup[], delay: number): void {
    const spareFrames = Math.max(0, availableFrames - frameCount - delay);
    for (const [index, group] of sequence.entries()) {
      const stagger = getStaggerFrames(index, sequence.length, spareFrames);
      entrances.set(group, {
        kind: group.animation.entrance as Entrance['kind'],
        startFrame: context.startFrame + delay + stagger,
        frameCount,
        pivot: group.pivot,
        clipRange: getClipRange(group, context),
      });
    }
  }

  const enteringGroups = groups.filter(({ animation }) => animation.entrance !== 'none');
  const pictures = enteringGroups.filter(({ primaryLayer }) => primaryLayer.kind === 'image');
  const otherGroups = enteringGroups.filter(({ primaryLayer }) => primaryLayer.kind !== 'image');
  addEntrances(pictures, entranceDelays.picture);
  addEntrances(otherGroups, entranceDelays.text);
  return entrances;
}

/** Returns the frame at which the last of `entrances` ends, and at least `minFrame`. */
export function getEntrancesEnd(entrances: (Entrance | null)[], minFrame: number): number {
  const endFrames = entrances.map((entrance) =>
    entrance ? entrance.startFrame + entrance.frameCount : minFrame,
  );
  return Math.max(minFrame, ...endFrames);
}
