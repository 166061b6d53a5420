import { dragLayerSide, type Frame, type Vector } from '@toran/design';

import { computeWithKnownWidths } from '../../../state/textMeasurements';
import { findLayer, type EditorStore } from '../editorStore';
import type { Viewport } from './viewport';

/** In canvas units or degrees. */
const MIN_FRAME_CHANGE = 0.01;

function isSameFrame(first: Frame, second: Frame): boolean {
  return (['x', 'y', 'width', 'rotation'] as const).every(
    (key) => Math.abs(first[key] - second[key]) < MIN_FRAME_CHANGE,
  );
}

/** Stores `frame` as one undo step. `EditableLayer` clears the live edit once it has rendered. */
export function commitTransform(
  editorStore: EditorStore,
  { liveEdit }: Viewport,
  layerId: string,
  frame: Frame,
): void {
  const state = editorStore.getState();
  const layer = findLayer(state, layerId);
  if (layer && !isSameFrame(layer, frame)) {
    state.transformLayer(layerId, frame);
  } else {
    liveEdit.set(null);
  }
  state.selectLayer(layer?.id ?? null);
}

/** Stores a drag of the left (-1) or right (1) `side` as one undo step. */
export function commitSideDrag(
  editorStore: EditorStore,
  layerId: string,
  side: number,
  offset: Vector,
): void {
  const state = editorStore.getState();
  const layer = findLayer(state, layerId);
  if (layer) {
    const { value } = computeWithKnownWidths((measureText) =>
      dragLayerSide(layer, side, offset, measureText),
    );
    state.editLayer(value);
  }
}
