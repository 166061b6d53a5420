import { getCenter } from '../geometry/frames';
import type { Layer, TextRole } from './layers';

/** A larger shape is a panel, which stays where it is when its text moves. */
const MAX_BACKING_AREA = 460 * 460;
/** Text that the user adds has the role `body`, so it never joins a badge that it lies on. */
const LABEL_ROLES: TextRole[] = [
  'eyebrow',
  'subheadline',
  'price',
  'discount',
  'date',
  'personName',
  'callToAction',
  'note',
];

function isBacking(layer: Layer): boolean {
  return layer.kind === 'shape' && layer.width * layer.height <= MAX_BACKING_AREA;
}

function isLabel(layer: Layer): boolean {
  return layer.kind === 'text' && LABEL_ROLES.includes(layer.role);
}

function isCenteredIn(layer: Layer, backing: Layer): boolean {
  const center = getCenter(layer);
  const backingCenter = getCenter(backing);
  return (
    Math.abs(center.x - backingCenter.x) <= backing.width / 2 &&
    Math.abs(center.y - backingCenter.y) <= backing.height / 2
  );
}

function takeWhile(layers: Layer[], isIncluded: (layer: Layer) => boolean): Layer[] {
  const endIndex = layers.findIndex((layer) => !isIncluded(layer));
  return endIndex === -1 ? layers : layers.slice(0, endIndex);
}

/**
 * Returns the layers of each seal, pill or ribbon: small shapes that are stacked on each other,
 * followed directly, in drawing order, by the labels on them.
 */
export function listBadges(layers: Layer[]): Layer[][] {
  return layers.flatMap((backing, index) => {
    const labels = takeWhile(
      isBacking(backing) ? layers.slice(index + 1) : [],
      (layer) => isLabel(layer) && isCenteredIn(layer, backing),
    );
    if (labels.length === 0) {
      return [];
    }
    const lowerShapes = takeWhile(
      layers.slice(0, index).reverse(),
      (layer) => isBacking(layer) && isCenteredIn(layer, backing),
    );
    return [[...lowerShapes.reverse(), backing, ...labels]];
  });
}

/** Returns the layers that move with `layer`, in drawing order: its badge, or only itself. */
export function listGroupLayers(layers: Layer[], layer: Layer): Layer[] {
  return listBadges(layers).find((badge) => badge.some(({ id }) => id === layer.id)) ?? [layer];
}

/** Removes the layer. The last label of a badge takes its shapes with it. */
export function removeLayer(layers: Layer[], layerId: string): Layer[] {
  const badge = listBadges(layers).find((badgeLayers) => {
    const labels = badgeLayers.filter(isLabel);
    return labels.length === 1 && labels[0]?.id === layerId;
  });
  return layers.filter((layer) => layer.id !== layerId && !badge?.includes(layer));
}
