import {
  applyFrame,
  fitQrCodeFrame,
  getBrandZones,
  getCanvasSize,
  getCenter,
  transformFrame,
  type Aspect,
  type DesignDocument,
  type Frame,
  type Layer,
} from '@toran/design';
import { expandBox } from '../../catalog/composition/page';
import { createBackgroundSampler } from '../../catalog/quality/backgroundSamples';
import { doFramesOverlap, listCorners } from '../../catalog/quality/textGeometry';
import type { LoadImage } from '../../rendering';
import { findPosition, getVisibleFrame, keepReadable } from './freePosition';

const CLEARANCE = 10;
/** A layer that covers this share of the canvas is a backdrop, which text is meant to lie on. */
const MIN_BACKDROP_SHARE = 0.4;
/** Bounds the time that the searches take. Further groups keep their relative position. */
const MAX_SEARCH_COUNT = 12;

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
  let groups: Layer[][] = [];
  for (const layer of layers) {
    const overlapped = groups.filter((group) => group.some((other) => isOverlapping(layer, other)));
    const others = groups.filter((group) => !overlapped.includes(group));
    groups = [...others, [...overlapped.flat(), layer]];
  }
  return groups;
}

function expandFrame(frame: Frame): Frame {
  return { ...expandBox(frame, CLEARANCE), rotation: frame.rotation };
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
    (kind === 'image' || kind === 'shape') &&
    width * height >= MIN_BACKDROP_SHARE * source.width * source.height;
  const sample = await createBackgroundSampler(scenes[0], aspect, loadImage);
  const obstacles = [
    ...scenes[0].layers.filter(({ kind }) => kind === 'text').map(getVisibleFrame),
    ...getBrandZones(brandOverlay, aspect).map((zone) => ({ ...zone, rotation: 0 })),
  ].map(expandFrame);

  const placedLayers = layers.filter(isBackdrop).map((layer) => stretchLayer(layer, ratioY));
  const groups = groupLayers(layers.filter((layer) => !isBackdrop(layer)));
  for (const [index, group] of groups.entries()) {
    const bounds = getBounds(group);
    const preferred = { ...bounds, y: getCenter(bounds).y * ratioY - bounds.height / 2 };
    const position =
      index < MAX_SEARCH_COUNT
        ? findPosition(group, preferred, aspect, obstacles, sample)
        : preferred;
    obstacles.push(expandFrame(position));
    const moved = group.map((layer) => applyFrame(layer, transformFrame(layer, bounds, position)));
    placedLayers.push(
      ...moved.map((layer) => (group.length === 1 ? keepReadable(layer, sample) : layer)),
    );
  }
  return placedLayers.map((layer) =>
    layer.kind === 'qrCode' ? { ...layer, ...fitQrCodeFrame(layer, getCanvasSize(aspect)) } : layer,
  );
}
