import {
  getCanvasSize,
  keepFrameOnCanvas,
  replaceLayer,
  updateSceneLayers,
  type Layer,
} from '@toran/design';
import { createStore, type StoreApi } from 'zustand';

import type { DraftContent } from '../../state/draftStore';

/** Consecutive edits with the same `stepKey`, such as keystrokes, are undone as one step. */
type EditOptions = { stepKey?: string };

export type EditorState = {
  design: DraftContent;
  undoStack: DraftContent[];
  redoStack: DraftContent[];
  openStepKey: string | null;
  selectedLayerId: string | null;
  isTyping: boolean;
  editDesign: (changes: Partial<DraftContent>, options?: EditOptions) => void;
  /** Replaces the layer that has the id of `layer`. */
  editLayer: (layer: Layer, options?: EditOptions) => void;
  addLayer: (layer: Layer) => void;
  removeLayer: (layerId: string) => void;
  /** Makes the next edit a new undo step, whatever its `stepKey`. */
  closeStep: () => void;
  undo: () => void;
  redo: () => void;
  selectLayer: (layerId: string | null) => void;
  startTyping: (layerId: string) => void;
};

export type EditorStore = StoreApi<EditorState>;

const MAX_UNDO_STEPS = 100;
const SCENE_INDEX = 0;

export function getLayers(state: EditorState): Layer[] {
  return state.design.layersJson.scenes[SCENE_INDEX].layers;
}

export function getSelectedLayer(state: EditorState): Layer | undefined {
  return getLayers(state).find((layer) => layer.id === state.selectedLayerId);
}

export function createEditorStore(initialDesign: DraftContent): EditorStore {
  return createStore<EditorState>()((set, get) => {
    function editDesign(changes: Partial<DraftContent>, { stepKey }: EditOptions = {}): void {
      const { design, undoStack, openStepKey } = get();
      set({
        design: { ...design, ...changes },
        undoStack:
          stepKey === openStepKey ? undoStack : [...undoStack, design].slice(-MAX_UNDO_STEPS),
        redoStack: [],
        openStepKey: stepKey ?? null,
      });
    }

    function editLayers(update: (layers: Layer[]) => Layer[], options?: EditOptions): void {
      const layersJson = updateSceneLayers(get().design.layersJson, SCENE_INDEX, update);
      editDesign({ layersJson }, options);
    }

    function keepOnCanvas(layer: Layer): Layer {
      const { x, y } = keepFrameOnCanvas(layer, getCanvasSize(get().design.layersJson.aspect));
      return { ...layer, x, y };
    }

    return {
      design: initialDesign,
      undoStack: [],
      redoStack: [],
      openStepKey: null,
      selectedLayerId: null,
      isTyping: false,
      editDesign,
      editLayer: (layer, options) =>
        editLayers((layers) => replaceLayer(layers, keepOnCanvas(layer)), options),
      addLayer: (layer) => {
        editLayers((layers) => [...layers, keepOnCanvas(layer)]);
        get().selectLayer(layer.id);
      },
      removeLayer: (layerId) => {
        editLayers((layers) => layers.filter((layer) => layer.id !== layerId));
        get().selectLayer(null);
      },
      closeStep: () => set({ openStepKey: null }),
      undo: () => {
        const { design, undoStack, redoStack } = get();
        const previous = undoStack.at(-1);
        if (previous) {
          set({
            design: previous,
            undoStack: undoStack.slice(0, -1),
            redoStack: [...redoStack, design],
            openStepKey: null,
          });
        }
      },
      redo: () => {
        const { design, undoStack, redoStack } = get();
        const next = redoStack.at(-1);
        if (next) {
          set({
            design: next,
            undoStack: [...undoStack, design],
            redoStack: redoStack.slice(0, -1),
          });
        }
      },
      selectLayer: (layerId) =>
        set({ selectedLayerId: layerId, isTyping: false, openStepKey: null }),
      startTyping: (layerId) =>
        set({ selectedLayerId: layerId, isTyping: true, openStepKey: null }),
    };
  });
}
