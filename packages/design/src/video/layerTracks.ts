import type { Layer } from '../document/layers';
import { getCenter } from '../geometry/frames';
import { listAnimatedGroups, type SceneContext } from './animatedGroups';
import { getOwnMotion } from './defaultAnimations';
import { createEmphases } from './emphases';
import { createEntrances, getEntrancesEnd } from './entrances';
import { createMotion } from './motions';
import type { LayerTrack } from './timeline';

/** How long text rests before its first emphasis: after frame 0, and after a scene's entrances. */
const OPENING_HOLD_FRAMES = 6;
const READING_HOLD_FRAMES = 21;
/** How long text rests after its last emphasis, so that a scene does not end in mid-movement. */
const CLOSING_HOLD_FRAMES = 15;

/** Returns one track for each of `layers`, in the same order. */
export function createLayerTracks(layers: Layer[], context: SceneContext): LayerTrack[] {
  const { startFrame, endFrame } = context;
  const groups = listAnimatedGroups(layers, context);
  const entrances = createEntrances(groups, context);
  const holdFrames = context.entranceDelays ? READING_HOLD_FRAMES : OPENING_HOLD_FRAMES;
  const emphasisFrame = getEntrancesEnd([...entrances.values()], startFrame) + holdFrames;
  const emphases = createEmphases(groups, emphasisFrame, endFrame - CLOSING_HOLD_FRAMES);

  return layers.map((layer) => {
    const group = groups.find((candidate) => candidate.layers.includes(layer))!;
    const center = getCenter(layer);
    const ownMotion = getOwnMotion(layer);
    return {
      layerId: layer.id,
      center,
      entrance: entrances.get(group) ?? null,
      emphasis: emphases.get(group) ?? null,
      motion: ownMotion
        ? createMotion(ownMotion, layer, center, startFrame)
        : createMotion(group.animation.motion, group.box, group.pivot, startFrame),
    };
  });
}
