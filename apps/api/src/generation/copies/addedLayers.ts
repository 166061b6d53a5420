import {
  applyFrame,
  getBrandZones,
  getCanvasSize,
  getCenter,
  getChannelContrastRatio,
  parseChannels,
  transformFrame,
  type Aspect,
  type DesignDocument,
  type Frame,
  type Layer,
} from '@toran/design';
import { STORY_SAFE_MARGIN } from '../../catalog/composition/page';
import { createBackgroundSampler } from '../../catalog/quality/backgroundSamples';
import { doFramesOverlap, listCorners, measureTextLayer } from '../../catalog/quality/textGeometry';
import type { LoadImage } from '../../rendering';

type SampleBackground = Awaited<ReturnType<typeof createBackgroundSampler>>;

const EDGE_MARGIN = 40;
const GRID_STEP = 24;
const TEXT_CLEARANCE = 10;
const SCALES = [1, 0.8, 0.6];
/** A group that covers this share of the canvas is a backdrop, which text is meant to lie on. */
const MIN_BACKDROP_SHARE = 0.4;
const MIN_CONTRAST = 4.5;
/** Bounds the time that a search for a readable position takes. */
const MAX_SAMPLED_POSITION_COUNT = 400;

function getVisibleFrame(layer: Layer): Frame {
  return layer.kind === 'text' && layer.text.trim() ? measureTextLayer(layer).glyphFrame : layer;
}

function getBounds(layers: Layer[]): Frame {
  const corners = layers.map(getVisibleFrame).flatMap(listCorners);
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - x, Math.max(...ys) - y];
  return { x, y, width: Math.max(1, width), height: Math.max(1, height), rotation: 0 };
}

/** Layers that overlap, such as a label on a shape, move together. */
function groupLayers(layers: Layer[]): Layer[][] {
  const frames = new Map(layers.map((layer) => [layer, getVisibleFrame(layer)]));
  const isOverlapping = (first: Layer, second: Layer): boolean =>
    doFramesOverlap(frames.get(first) ?? first, frames.get(second) ?? second);
  return layers.reduce<Layer[][]>((groups, layer) => {
    const joined = groups.filter((group) => group.some((other) => isOverlapping(layer, other)));
    return [...groups.filter((group) => !joined.includes(group)), [...joined.flat(), layer]];
  }, []);
}

function listSteps(min: number, max: number, preferred: number): number[] {
  const count = Math.max(0, Math.floor((max - min) / GRID_STEP) + 1);
  const steps = Array.from({ length: count }, (_, index) => min + index * GRID_STEP);
  return count > 0 ? [Math.min(Math.max(preferred, min), max), ...steps] : [];
}

/** Returns the positions of `preferred` at `scale` in the safe area, nearest first. */
function listPositions(preferred: Frame, scale: number, aspect: Aspect): Frame[] {
  const canvas = getCanvasSize(aspect);
  const marginY = aspect === '9:16' ? STORY_SAFE_MARGIN + TEXT_CLEARANCE : EDGE_MARGIN;
  const [width, height] = [preferred.width * scale, preferred.height * scale];
  const center = getCenter(preferred);
  const [left, top] = [center.x - width / 2, center.y - height / 2];
  return listSteps(EDGE_MARGIN, canvas.width - EDGE_MARGIN - width, left)
    .flatMap((x) =>
      listSteps(marginY, canvas.height - marginY - height, top).map((y) => ({ x, y })),
    )
    .sort((a, b) => Math.hypot(a.x - left, a.y - top) - Math.hypot(b.x - left, b.y - top))
    .map((position) => ({ ...position, width, height, rotation: 0 }));
}

function expandFrame(frame: Frame): Frame {
  const { x, y, width, height, rotation } = frame;
  const size = { width: width + 2 * TEXT_CLEARANCE, height: height + 2 * TEXT_CLEARANCE };
  return { x: x - TEXT_CLEARANCE, y: y - TEXT_CLEARANCE, ...size, rotation };
}

/** True if `frame` is clear of the illustration, and any bare text of `group` is readable there. */
function isClear([lowestLayer]: Layer[], frame: Frame, sample: SampleBackground): boolean {
  const textChannels = lowestLayer?.kind === 'text' ? parseChannels(lowestLayer.color) : null;
  return sample(frame).every(
    ({ rgb, isOnIllustration }) =>
      !isOnIllustration &&
      (!textChannels || getChannelContrastRatio(textChannels, rgb) >= MIN_CONTRAST),
  );
}

function findPosition(
  group: Layer[],
  preferred: Frame,
  aspect: Aspect,
  obstacles: Frame[],
  sample: SampleBackground,
): Frame {
  const positionsByScale = SCALES.map((scale) => listPositions(preferred, scale, aspect));
  const freeByScale = positionsByScale.map((positions) =>
    positions.filter((frame) => !obstacles.some((other) => doFramesOverlap(frame, other))),
  );
  const clearPosition = freeByScale
    .flatMap((positions) => positions.slice(0, MAX_SAMPLED_POSITION_COUNT))
    .find((frame) => isClear(group, frame, sample));
  return clearPosition ?? freeByScale.flat()[0] ?? positionsByScale.flat()[0] ?? preferred;
}

/** A picture or a shape keeps its share of the canvas. Text keeps its size. */
function stretchLayer(layer: Layer, ratioY: number): Layer {
  const height = layer.kind === 'text' ? layer.height : layer.height * ratioY;
  return { ...layer, height, y: getCenter(layer).y * ratioY - height / 2 };
}

/**
 * Moves `layers` from a canvas of `sourceAspect` to the same relative position in `target`, or
 * else to the nearest one that covers neither text nor brand.
 */
export async function placeAddedLayers(
  layers: Layer[],
  sourceAspect: Aspect,
  target: DesignDocument,
  loadImage: LoadImage,
): Promise<Layer[]> {
  if (layers.length === 0) {
    return [];
  }
  const { aspect, brandOverlay, scenes } = target;
  const source = getCanvasSize(sourceAspect);
  const ratioY = getCanvasSize(aspect).height / source.height;
  const isBackdrop = ({ kind, width, height }: Layer): boolean =>
    kind !== 'text' && width * height >= MIN_BACKDROP_SHARE * source.width * source.height;
  const sample = await createBackgroundSampler(scenes[0], aspect, loadImage);
  const obstacles = [
    ...scenes[0].layers.filter(({ kind }) => kind === 'text').map(getVisibleFrame),
    ...getBrandZones(brandOverlay, aspect).map((zone) => ({ ...zone, rotation: 0 })),
  ].map(expandFrame);

  const placedLayers = layers.filter(isBackdrop).map((layer) => stretchLayer(layer, ratioY));
  for (const group of groupLayers(layers.filter((layer) => !isBackdrop(layer)))) {
    const bounds = getBounds(group);
    const preferred = { ...bounds, y: getCenter(bounds).y * ratioY - bounds.height / 2 };
    const position = findPosition(group, preferred, aspect, obstacles, sample);
    obstacles.push(expandFrame(position));
    placedLayers.push(
      ...group.map((layer) => applyFrame(layer, transformFrame(layer, bounds, position))),
    );
  }
  return placedLayers;
}
