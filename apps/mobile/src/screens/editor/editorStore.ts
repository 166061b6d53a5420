import {
  applyFrame,
  fitQrCodeFrame,
  getBackgroundColor,
  getCanvasSize,
  keepFrameOnCanvas,
  listGroupLayers,
  removeLayer,
  replaceLayer,
  transformFrame,
  updateSceneLayers,
  type Color,
  type Frame,
  type Layer,
  type Scene,
} from '@toran/design';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { DraftContent } from '../../state/draftStore';
import {
  clampSceneIndex,
  commitEdit,
  createHistory,
  redoEdit,
  undoEdit,
  type History,
} from './history';
import {
  createSuggestionLayer,
  fillSuggestion,
  findSuggestionTarget,
  type Suggestion,
} from './suggestions';

/** Consecutive edits with the same `stepKey`, such as keystrokes, are undone as one step. */
type EditOptions = { stepKey?: string };

export type ToolName =
  | 'alignment'
  | 'artwork'
  | 'background'
  | 'color'
  | 'crop'
  | 'font'
  | 'layers'
  | 'mask'
  | 'position'
  | 'qrTarget'
  | 'quickEdit'
  | 'shadow'
  | 'size';

export type EditorState = History & {
  selectedLayerId: string | null;
  isTyping: boolean;
  /** Null shows the first options of the selection. */
  activeTool: ToolName | null;
  editDesign: (changes: Partial<DraftContent>, options?: EditOptions) => void;
  editLayers: (update: (layers: Layer[]) => Layer[], options?: EditOptions) => void;
  /** Replaces the layer that has the id of `layer`, unless they are equal. */
  editLayer: (layer: Layer, options?: EditOptions) => void;
  /** Moves, rotates or uniformly scales the layer, together with the rest of its badge. */
  transformLayer: (layerId: string, frame: Frame) => void;
  addLayers: (layers: Layer[]) => void;
  /** Also selects `layer`. */
  addLayer: (layer: Layer) => void;
  removeLayer: (layerId: string) => void;
  /** Puts the text in the selected text layer, else in the layer of its role, else in a new one. */
  applySuggestion: (suggestion: Suggestion) => void;
  /** Makes the next edit a new undo step, whatever its `stepKey`. */
  closeStep: () => void;
  undo: () => void;
  redo: () => void;
  selectScene: (sceneIndex: number) => void;
  /** Closes the active tool, unless the layer was selected already. */
  selectLayer: (layerId: string | null) => void;
  startTyping: (layerId: string) => void;
  /** With `layerId`, also selects that layer. */
  openTool: (tool: ToolName, layerId?: string) => void;
  /** Closes the keyboard's panel or the active tool, or else clears the selection. */
  closePanel: () => void;
};

export type EditorStore = StoreApi<EditorState>;

const EXPANDED_TOOLS: (ToolName | null)[] = ['artwork', 'layers', 'quickEdit'];

export function getScene(state: EditorState): Scene {
  const { scenes } = state.design.layersJson;
  return scenes[state.sceneIndex] ?? scenes[0];
}

export function getSceneBackgroundColor(state: EditorState): Color {
  return getBackgroundColor(getScene(state), state.design.layersJson.aspect);
}

export function getLayers(state: EditorState): Layer[] {
  return getScene(state).layers;
}

export function findLayer(state: EditorState, layerId: string | null): Layer | undefined {
  return getLayers(state).find((layer) => layer.id === layerId);
}

export function getSelectedLayer(state: EditorState): Layer | undefined {
  return findLayer(state, state.selectedLayerId);
}

/** Returns true if `closePanel` has something to close. */
export function hasOpenPanel(state: EditorState): boolean {
  return state.selectedLayerId !== null || state.activeTool !== null;
}

/** Returns true while the tool panel needs the room of the other controls below the stage. */
export function isPanelExpanded(state: EditorState): boolean {
  return state.isTyping || EXPANDED_TOOLS.includes(state.activeTool);
}

export function createEditorStore(initialDesign: DraftContent): EditorStore {
  return createStore<EditorState>()((set, get) => {
    function keepOnCanvas<TFrame extends Frame>(frame: TFrame): TFrame {
      const { x, y } = keepFrameOnCanvas(frame, getCanvasSize(get().design.layersJson.aspect));
      return { ...frame, x, y };
    }

    /** A QR code also stays upright, whole and large enough to scan. */
    function constrainLayer(layer: Layer): Layer {
      return layer.kind === 'qrCode'
        ? { ...layer, ...fitQrCodeFrame(layer, getCanvasSize(get().design.layersJson.aspect)) }
        : keepOnCanvas(layer);
    }

    function setPanel(selectedLayerId: string | null, activeTool: ToolName | null): void {
      set({ selectedLayerId, activeTool, isTyping: false, openStepKey: null });
    }

    /** Clears a selection that `history` lacks. Layer ids are unique only within a scene. */
    function setHistory(history: History): void {
      const previous = get();
      const next = { ...previous, ...history };
      const isSelectionLost =
        previous.selectedLayerId !== null &&
        (getScene(next).id !== getScene(previous).id || !getSelectedLayer(next));
      if (isSelectionLost) {
        setPanel(null, null);
      }
      set(history);
    }

    return {
      ...createHistory(initialDesign),
      selectedLayerId: null,
      isTyping: false,
      activeTool: null,
      editDesign: (changes, options) =>
        setHistory(commitEdit(get(), { ...get().design, ...changes }, options?.stepKey)),
      editLayers: (update, options) => {
        const { design, sceneIndex, editDesign } = get();
        editDesign(
          { layersJson: updateSceneLayers(design.layersJson, sceneIndex, update) },
          options,
        );
      },
      editLayer: (layer, options) => {
        if (JSON.stringify(layer) !== JSON.stringify(findLayer(get(), layer.id))) {
          get().editLayers((layers) => replaceLayer(layers, constrainLayer(layer)), options);
        }
      },
      transformLayer: (layerId, frame) => {
        const source = findLayer(get(), layerId);
        if (source?.kind === 'qrCode') {
          get().editLayers((layers) =>
            replaceLayer(layers, constrainLayer(applyFrame(source, frame))),
          );
        } else if (source) {
          const target = keepOnCanvas(frame);
          get().editLayers((layers) =>
            listGroupLayers(layers, source)
              .map((layer) => applyFrame(layer, transformFrame(layer, source, target)))
              .reduce(replaceLayer, layers),
          );
        }
      },
      addLayers: (addedLayers) =>
        get().editLayers((layers) => [...layers, ...addedLayers.map(constrainLayer)]),
      addLayer: (layer) => {
        get().addLayers([layer]);
        get().selectLayer(layer.id);
      },
      removeLayer: (layerId) => get().editLayers((layers) => removeLayer(layers, layerId)),
      applySuggestion: (suggestion) => {
        const state = get();
        const target = findSuggestionTarget(getLayers(state), state.selectedLayerId, suggestion);
        if (target) {
          state.selectLayer(target.id);
          state.editLayers((layers) => fillSuggestion(layers, target, suggestion));
        } else {
          const { layersJson } = state.design;
          state.addLayer(
            createSuggestionLayer(layersJson, getScene(state), randomUUID(), suggestion),
          );
        }
      },
      closeStep: () => set({ openStepKey: null }),
      undo: () => setHistory(undoEdit(get())),
      redo: () => setHistory(redoEdit(get())),
      selectScene: (sceneIndex) => {
        setPanel(null, null);
        set({ sceneIndex: clampSceneIndex(get().design, sceneIndex) });
      },
      selectLayer: (layerId) => {
        const isUnchanged = layerId !== null && layerId === get().selectedLayerId;
        setPanel(layerId, isUnchanged ? get().activeTool : null);
      },
      startTyping: (layerId) =>
        set({ selectedLayerId: layerId, activeTool: null, isTyping: true, openStepKey: null }),
      openTool: (tool, layerId) => setPanel(layerId ?? get().selectedLayerId, tool),
      closePanel: () => {
        const { selectedLayerId, activeTool, isTyping } = get();
        // Quick edit is opened without a selection, and selects only to show the focused text.
        const keepsSelection = isTyping || (activeTool !== null && activeTool !== 'quickEdit');
        setPanel(keepsSelection ? selectedLayerId : null, null);
      },
    };
  });
}
