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
  if (context.entranceFrame === null) {
    return entrances;
  }
  const availableFrames = Math.floor((context.endFrame - context.startFrame) * ENTRANCE_FRACTION);
  const frameCount = Math.min(ENTRANCE_FRAME_COUNT, Math.ceil(availableFrames * 0.6));
  const groupCount = groups.filter(({ animation }) => animation.entrance !== 'none').length;
  const pictures = groups.filter(({ lead }) => lead.kind === 'image');
  for (const group of [...pictures, ...groups.filter((other) => !pictures.includes(other))]) {
    const kind = group.animation.entrance;
    if (kind !== 'none') {
      const delay = getStaggerFrames(entrances.size, groupCount, availableFrames - frameCount);
      const startFrame = context.entranceFrame + delay;
      const clipRange = getClipRange(group, context);
      entrances.set(group, { kind, startFrame, frameCount, pivot: group.pivot, clipRange });
    }
  }
  return entrances;
}

/** Returns the frame at which the last of `entrances` ends, and at least `minFrame`. */
export function getEntrancesEnd(entrances: (Entrance | null)[], minFrame: number): number {
  const endFrames = entrances.map((entrance) =>
    entrance ? entrance.startFrame + entrance.frameCount : minFrame,
  );
  return Math.max(minFrame, ...endFrames);
}
