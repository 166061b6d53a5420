import { getCenter } from '../geometry/frames';
import type { Layer, TextRole } from './layers';

/** A larger shape is a panel, which stays where it is when its text moves. */
const MAX_BACKING_AREA = 460 * 460;
/** Between the centres of stacked shapes, such as a seal and its shadow, relative to their width. */
const MAX_STACK_OFFSET_RATIO = 0.1;
/** Text that is much wider than a shape merely crosses it. */
const MAX_LABEL_WIDTH_RATIO = 1.5;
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

type Badge = { shapes: [Layer, ...Layer[]]; labels: Layer[] };

function isBacking(layer: Layer): boolean {
  return layer.kind === 'shape' && layer.width * layer.height <= MAX_BACKING_AREA;
}

function getCenterOffset(first: Layer, second: Layer): { x: number; y: number } {
  const [firstCenter, secondCenter] = [getCenter(first), getCenter(second)];
  return {
    x: Math.abs(firstCenter.x - secondCenter.x),
    y: Math.abs(firstCenter.y - secondCenter.y),
  };
}

function isStackedOn(shape: Layer, lowerShape: Layer): boolean {
  const { x, y } = getCenterOffset(shape, lowerShape);
  return Math.hypot(x, y) <= lowerShape.width * MAX_STACK_OFFSET_RATIO && y < lowerShape.height / 2;
}

function isLabelOn(layer: Layer, shape: Layer): boolean {
  const { x, y } = getCenterOffset(layer, shape);
  return (
    layer.kind === 'text' &&
    LABEL_ROLES.includes(layer.role) &&
    layer.width <= shape.width * MAX_LABEL_WIDTH_RATIO &&
    x <= shape.width / 2 &&
    y <= shape.height / 2
  );
}

function findBadges(layers: Layer[]): Badge[] {
  // Topmost first, so that a label joins the badge that is visible behind it.
  const badges: Badge[] = [];
  layers.forEach((layer, index) => {
    const stack = badges[0]?.shapes;
    if (!isBacking(layer)) {
      badges.find(({ shapes }) => isLabelOn(layer, shapes[0]))?.labels.push(layer);
    } else if (stack && stack.at(-1) === layers[index - 1] && isStackedOn(layer, stack[0])) {
      stack.push(layer);
    } else {
      badges.unshift({ shapes: [layer], labels: [] });
    }
  });
  return badges.filter(({ labels }) => labels.length > 0);
}

/** Returns the layers of each seal, pill or ribbon: a stack of small shapes, then its labels. */
export function listBadges(layers: Layer[]): Layer[][] {
  return findBadges(layers).map(({ shapes, labels }) => [...shapes, ...labels]);
}

/** Returns the layers that move with `layer`, in drawing order: its badge, or only itself. */
export function listGroupLayers(layers: Layer[], layer: Layer): Layer[] {
  return listBadges(layers).find((badge) => badge.some(({ id }) => id === layer.id)) ?? [layer];
}

/** Removes the layer. The last label of a badge takes its shapes with it. */
export function removeLayer(layers: Layer[], layerId: string): Layer[] {
  const badge = findBadges(layers).find(({ labels }) => labels.every(({ id }) => id === layerId));
  return layers.filter((layer) => layer.id !== layerId && !badge?.shapes.includes(layer));
}
