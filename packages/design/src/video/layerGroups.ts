import type { Box, Layer, Size } from '../document/layers';
import { getBoundingBox, getBoxArea, getOverlapArea, touchesCanvasEdge } from '../geometry/boxes';

/** Layers that move as one, such as a badge with its text. `primaryLayer` sets the animation. */
export type LayerGroup = { primaryLayer: Layer; layers: Layer[]; box: Box };

/** In square canvas units. A larger shape is a surface, on which texts move separately. */
const MAX_BADGE_AREA = 190_000;
/** The fraction of the smaller of two parts of a badge that lies on the larger. */
const MIN_OVERLAP_FRACTION = 0.55;
const MAX_PHOTO_BORDER_WIDTH = 40;
/** Texts whose tops differ by less are in one row. */
const ROW_HEIGHT = 24;

function isBadgeShape(layer: Layer, canvas: Size): boolean {
  return (
    layer.kind === 'shape' &&
    getBoxArea(layer) <= MAX_BADGE_AREA &&
    !touchesCanvasEdge(layer, canvas)
  );
}

function isOnBadge(layer: Layer, shape: Layer): boolean {
  const layerArea = getBoxArea(layer);
  const area = layer.kind === 'text' ? layerArea : Math.min(layerArea, getBoxArea(shape));
  return getOverlapArea(layer, shape) >= MIN_OVERLAP_FRACTION * area;
}

function isPhotoBorder(shape: Layer, photo: Layer): boolean {
  const margins = [
    shape.x - photo.x,
    shape.y - photo.y,
    shape.x + shape.width - photo.x - photo.width,
    shape.y + shape.height - photo.y - photo.height,
  ];
  return margins.every((margin) => Math.abs(margin) <= MAX_PHOTO_BORDER_WIDTH);
}

function isAttached(layer: Layer, shape: Layer, canvas: Size): boolean {
  if (layer.kind === 'image') {
    return layer.role === 'photo' && shape.kind === 'shape' && isPhotoBorder(shape, layer);
  }
  const isBadgePart = layer.kind === 'text' || isBadgeShape(layer, canvas);
  return isBadgePart && isBadgeShape(shape, canvas) && isOnBadge(layer, shape);
}

/** The largest text, or else the image, or else the top shape. */
function selectPrimaryLayer(layers: Layer[]): Layer {
  const [largestText] = layers
    .filter((layer) => layer.kind === 'text')
    .sort((first, second) => second.fontSize - first.fontSize);
  return (
    largestText ?? layers.find((layer) => layer.kind === 'image') ?? layers[layers.length - 1]!
  );
}

/** Puts each layer in exactly one group, and returns the groups in reading order. */
export function groupLayers(layers: Layer[], canvas: Size, isRightToLeft: boolean): LayerGroup[] {
  let groups: Layer[][] = [];
  for (const layer of layers) {
    const attachedGroups = groups.filter((group) =>
      group.some((other) => isAttached(layer, other, canvas) || isAttached(other, layer, canvas)),
    );
    const otherGroups = groups.filter((group) => !attachedGroups.includes(group));
    groups = [...otherGroups, [...attachedGroups.flat(), layer]];
  }
  const direction = isRightToLeft ? -1 : 1;
  return groups
    .map((group) => ({
      primaryLayer: selectPrimaryLayer(group),
      layers: group,
      box: getBoundingBox(group),
    }))
    .sort(
      ({ box: first }, { box: second }) =>
        Math.round(first.y / ROW_HEIGHT) - Math.round(second.y / ROW_HEIGHT) ||
        direction * (first.x - second.x),
    );
}
