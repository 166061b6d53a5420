import {
  getCenter,
  listGroupLayers,
  transformFrame,
  type Frame,
  type Layer,
  type Vector,
} from '@toran/design';
import type { Content } from '../../catalog/content/loadContent';
import type { ComposedPoster } from './composeSample';
import { createKeyGetter, getVisibleBox } from './styleEdits';

/** How the owner moved, scaled or rotated a layer of the layout. */
export type LayerMove = { original: Layer; edited: Layer };

/** The layers of a copy that follow one move, such as a price and its seal. */
export type MovedGroup = LayerMove & { anchor: Layer; layers: Layer[] };

/** In canvas units or degrees. */
const FRAME_TOLERANCE = 1;
const SCALE_TOLERANCE = 0.02;

function isSameFrame(first: Frame, second: Frame): boolean {
  return (['x', 'y', 'width', 'height', 'rotation'] as const).every(
    (key) => Math.abs(first[key] - second[key]) <= FRAME_TOLERANCE,
  );
}

export function getScale(original: Frame, edited: Frame): Vector {
  return { x: edited.width / original.width, y: edited.height / original.height };
}

export function isUniformScale({ x, y }: Vector): boolean {
  return Math.abs(x / y - 1) <= SCALE_TOLERANCE;
}

/** In a copy, the owner's photo starts in the visible box of the artwork that it replaced. */
function getOriginalLayer(content: Content, composed: Layer, edited: Layer): Layer {
  if (composed.kind !== 'image') {
    return composed;
  }
  const candidates = [composed, { ...composed, ...getVisibleBox(content, composed) }];
  return (
    candidates.find((layer) => isSameFrame(layer, edited)) ??
    candidates.find((layer) => isUniformScale(getScale(layer, edited))) ??
    composed
  );
}

/** Returns the moves by the ids of the layers of `base`. */
export function findMoves(
  content: Content,
  base: ComposedPoster,
  editedLayers: Layer[],
): Map<string, LayerMove> {
  const moves = new Map<string, LayerMove>();
  for (const composed of base.document.scenes[0].layers) {
    const edited = editedLayers.find(({ id }) => id === composed.id);
    const original = edited && getOriginalLayer(content, composed, edited);
    if (original && !isSameFrame(original, edited)) {
      moves.set(composed.id, { original, edited });
    }
  }
  return moves;
}

function isSameMove(first: LayerMove, second: LayerMove): boolean {
  const expectedFrame = transformFrame(second.original, first.original, first.edited);
  return first === second || isSameFrame(expectedFrame, second.edited);
}

/** Returns the groups of `layers`, which `target` was merged into, that `moves` apply to. */
export function listMovedGroups(
  moves: Map<string, LayerMove>,
  base: ComposedPoster,
  target: ComposedPoster,
  layers: Layer[],
): MovedGroup[] {
  const getBaseKey = createKeyGetter(base);
  const getTargetKey = createKeyGetter(target);

  /** A headline can have more lines in `target`. These follow its last line in `base`. */
  function findMove(layer: Layer): LayerMove | undefined {
    const matches = base.document.scenes[0].layers.filter(
      (baseLayer) => getBaseKey(baseLayer) === getTargetKey(layer),
    );
    const match = matches.find(({ id }) => id === layer.id) ?? matches.at(-1);
    return match && moves.get(match.id);
  }

  const groups: MovedGroup[] = [];
  for (const layer of layers) {
    const move = findMove(layer);
    if (move && !groups.some((group) => group.layers.includes(layer))) {
      const badgeLayers = listGroupLayers(layers, layer);
      const group = groups.find((other) => isSameMove(other, move));
      if (group) {
        group.layers.push(...badgeLayers);
      } else {
        groups.push({ ...move, anchor: layer, layers: badgeLayers });
      }
    }
  }
  return groups;
}

export function getOffset({ original, edited }: LayerMove): Vector {
  const [start, end] = [getCenter(original), getCenter(edited)];
  return { x: end.x - start.x, y: end.y - start.y };
}
