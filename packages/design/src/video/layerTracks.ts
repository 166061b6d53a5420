import type { Layer, LayerAnimation, Size, TextAlignment } from '../document/layers';
import type { Vector } from '../geometry/frames';
import { getBoxCenter } from './boxes';
import { getGroupAnimation, isGrounded, isRadialDecoration } from './defaultAnimations';
import { groupLayers, type LayerGroup } from './layerGroups';
import { EMPHASIS_FRAME_COUNT } from './layerState';
import { createMotion, getGrowth } from './motions';
import type { Emphasis, Entrance, LayerTrack } from './timeline';

export type SceneContext = {
  canvas: Size;
  isRightToLeft: boolean;
  startFrame: number;
  endFrame: number;
  /** When the first layer enters. Null if the scene starts complete. */
  entranceFrame: number | null;
};

type AnimatedGroup = LayerGroup & { animation: LayerAnimation; pivot: Vector };

const ENTRANCE_FRAME_COUNT = 20;
const MAX_STAGGER_FRAMES = 4;
const MAX_TOTAL_STAGGER_FRAMES = 30;
/** Entrances end within this fraction of a scene, which leaves the rest for reading. */
const ENTRANCE_FRACTION = 0.5;
/** Glyphs and shadows can extend beyond a layer's box. */
const WIPE_MARGIN = 24;
const OPENING_HOLD_FRAMES = 6;
const READING_HOLD_FRAMES = 36;
const EMPHASIS_PERIOD_FRAMES = 120;
/** Artwork has its shadow below its base. */
const BASE_FRACTION = 0.92;
const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

/** Text scales from its aligned edge, and a standing hero from its base. */
function getPivot({ lead, layers, box }: LayerGroup, sceneLayers: Layer[], canvas: Size): Vector {
  const center = getBoxCenter(box);
  if (lead.kind === 'text' && layers.length === 1) {
    return { ...center, x: box.x + box.width * ALIGNMENT_FRACTIONS[lead.alignment] };
  }
  if (lead.kind === 'image' && lead.role === 'hero' && isGrounded(lead, sceneLayers, canvas)) {
    return { ...center, y: box.y + box.height * BASE_FRACTION };
  }
  return center;
}

function getStaggerFrames(index: number, groupCount: number, maxTotalFrames: number): number {
  const totalFrames = Math.min(maxTotalFrames, MAX_TOTAL_STAGGER_FRAMES);
  return Math.round(
    index * Math.min(MAX_STAGGER_FRAMES, totalFrames / Math.max(1, groupCount - 1)),
  );
}

function getClipRange({ box }: LayerGroup, context: SceneContext): Entrance['clipRange'] {
  const [left, right] = [box.x - WIPE_MARGIN, box.x + box.width + WIPE_MARGIN];
  const { width } = context.canvas;
  return context.isRightToLeft
    ? [right, Math.max(0, left)]
    : [left - width, Math.min(0, right - width)];
}

function createEntrances(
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
  for (const group of groups) {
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

function getEmphasisStrength(group: LayerGroup): Pick<Emphasis, 'growth' | 'lift' | 'tilt'> {
  const { lead, layers, box } = group;
  if (lead.kind !== 'text') {
    return { growth: getGrowth(box, 22, 0.2), lift: 0, tilt: 0 };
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
function createEmphases(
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

/** Returns the frame at which the last of `entrances` ends, and at least `minFrame`. */
export function getEntrancesEnd(entrances: (Entrance | null)[], minFrame: number): number {
  const endFrames = entrances.map((entrance) =>
    entrance ? entrance.startFrame + entrance.frameCount : minFrame,
  );
  return Math.max(minFrame, ...endFrames);
}

/** Returns one track for each of `layers`, in the same order. */
export function createLayerTracks(layers: Layer[], context: SceneContext): LayerTrack[] {
  const { canvas, startFrame, endFrame } = context;
  const groups = groupLayers(layers, canvas, context.isRightToLeft).map((group) => ({
    ...group,
    animation: getGroupAnimation(group, layers, canvas),
    pivot: getPivot(group, layers, canvas),
  }));
  const entrances = createEntrances(groups, context);
  const holdFrames = context.entranceFrame === null ? OPENING_HOLD_FRAMES : READING_HOLD_FRAMES;
  const emphasisFrame = getEntrancesEnd([...entrances.values()], startFrame) + holdFrames;
  const emphases = createEmphases(groups, emphasisFrame, endFrame);

  return layers.map((layer) => {
    const group = groups.find((candidate) => candidate.layers.includes(layer))!;
    const isSpinning = layer.animation
      ? layer.animation.motion === 'spin'
      : isRadialDecoration(layer);
    return {
      layerId: layer.id,
      center: getBoxCenter(layer),
      entrance: entrances.get(group) ?? null,
      emphasis: emphases.get(group) ?? null,
      motion: isSpinning
        ? createMotion('spin', layer, group.pivot, startFrame)
        : createMotion(group.animation.motion, group.box, group.pivot, startFrame),
    };
  });
}
