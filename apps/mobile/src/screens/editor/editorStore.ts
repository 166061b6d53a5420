import {
  getCanvasSize,
  keepFrameOnCanvas,
  replaceLayer,
  updateSceneLayers,
  type Layer,
  type Scene,
} from '@toran/design';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { DraftContent } from '../../state/draftStore';
import { createSuggestionLayer, findSuggestionTarget, type Suggestion } from './suggestions';

/** Consecutive edits with the same `stepKey`, such as keystrokes, are undone as one step. */
type EditOptions = { stepKey?: string };

/** A version of the design, with the scene that was shown when it was replaced. */
type Snapshot = { design: DraftContent; sceneIndex: number };

export type EditorState = {
  design: DraftContent;
  /** The scene that the stage shows and that the layer actions change. Always a valid index. */
  sceneIndex: number;
  undoStack: Snapshot[];
  redoStack: Snapshot[];
  openStepKey: string | null;
  selectedLayerId: string | null;
  isTyping: boolean;
  editDesign: (changes: Partial<DraftContent>, options?: EditOptions) => void;
  /** Replaces the layer that has the id of `layer`. */
  editLayer: (layer: Layer, options?: EditOptions) => void;
  addLayer: (layer: Layer) => void;
  removeLayer: (layerId: string) => void;
  /** Puts the text in the selected text layer, else in the layer of its role, else in a new one. */
  applySuggestion: (suggestion: Suggestion) => void;
  /** Makes the next edit a new undo step, whatever its `stepKey`. */
  closeStep: () => void;
  undo: () => void;
  redo: () => void;
  selectScene: (sceneIndex: number) => void;
  selectLayer: (layerId: string | null) => void;
  startTyping: (layerId: string) => void;
};

export type EditorStore = StoreApi<EditorState>;

const MAX_UNDO_STEPS = 100;

function clampSceneIndex(design: DraftContent, sceneIndex: number): number {
  return Math.min(Math.max(sceneIndex, 0), design.layersJson.scenes.length - 1);
}

export function getScene(state: EditorState): Scene {
  const { scenes } = state.design.layersJson;
  return scenes[state.sceneIndex] ?? scenes[0];
}

export function getLayers(state: EditorState): Layer[] {
  return getScene(state).layers;
}

export function getSelectedLayer(state: EditorState): Layer | undefined {
  return getLayers(state).find((layer) => layer.id === state.selectedLayerId);
}

export function createEditorStore(initialDesign: DraftContent): EditorStore {
  return createStore<EditorState>()((set, get) => {
    function editDesign(changes: Partial<DraftContent>, { stepKey }: EditOptions = {}): void {
      const { design, sceneIndex, undoStack, openStepKey } = get();
      const nextDesign = { ...design, ...changes };
      set({
        design: nextDesign,
        sceneIndex: clampSceneIndex(nextDesign, sceneIndex),
        undoStack:
          stepKey === openStepKey
            ? undoStack
            : [...undoStack, { design, sceneIndex }].slice(-MAX_UNDO_STEPS),
        redoStack: [],
        openStepKey: stepKey ?? null,
      });
    }

    function editLayers(update: (layers: Layer[]) => Layer[], options?: EditOptions): void {
      const layersJson = updateSceneLayers(get().design.layersJson, get().sceneIndex, update);
      editDesign({ layersJson }, options);
    }

    function keepOnCanvas(layer: Layer): Layer {
      const { x, y } = keepFrameOnCanvas(layer, getCanvasSize(get().design.layersJson.aspect));
      return { ...layer, x, y };
    }

    function restoreSnapshot(
      { design, sceneIndex }: Snapshot,
      history: Pick<EditorState, 'undoStack' | 'redoStack'>,
    ): void {
      const previousSceneId = getScene(get()).id;
      set({
        ...history,
        design,
        sceneIndex: clampSceneIndex(design, sceneIndex),
        openStepKey: null,
      });
      // Layer ids are unique only within a scene.
      if (getScene(get()).id !== previousSceneId || !getSelectedLayer(get())) {
        get().selectLayer(null);
      }
    }

    return {
      design: initialDesign,
      sceneIndex: 0,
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
      applySuggestion: (suggestion) => {
        const state = get();
        const target = findSuggestionTarget(getLayers(state), state.selectedLayerId, suggestion);
        if (target) {
          state.editLayer({ ...target, text: suggestion.text });
          state.selectLayer(target.id);
        } else {
          state.addLayer(createSuggestionLayer(state.design.layersJson, randomUUID(), suggestion));
        }
      },
      closeStep: () => set({ openStepKey: null }),
      undo: () => {
        const { design, undoStack, redoStack } = get();
        const previous = undoStack.at(-1);
        if (previous) {
          restoreSnapshot(previous, {
            undoStack: undoStack.slice(0, -1),
            redoStack: [...redoStack, { design, sceneIndex: previous.sceneIndex }],
          });
        }
      },
      redo: () => {
        const { design, undoStack, redoStack } = get();
        const next = redoStack.at(-1);
        if (next) {
          restoreSnapshot(next, {
            undoStack: [...undoStack, { design, sceneIndex: next.sceneIndex }],
            redoStack: redoStack.slice(0, -1),
          });
        }
      },
      selectScene: (sceneIndex) => {
        get().selectLayer(null);
        set({ sceneIndex: clampSceneIndex(get().design, sceneIndex) });
      },
      selectLayer: (layerId) =>
        set({ selectedLayerId: layerId, isTyping: false, openStepKey: null }),
      startTyping: (layerId) =>
        set({ selectedLayerId: layerId, isTyping: true, openStepKey: null }),
    };
  });
}
