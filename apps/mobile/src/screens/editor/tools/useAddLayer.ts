import { DOCUMENT_LIMITS, duplicateLayer, listGroupLayers, type Layer } from '@toran/design';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../state/toastStore';
import { getLayers, type EditorState } from '../editorStore';
import { useEditorStore } from '../useEditor';

/** Returns false, and explains the limit, if the scene has no room for `addedCount` layers. */
function checkLayerLimit(state: EditorState, addedCount: number, t: TFunction): boolean {
  const hasRoom = getLayers(state).length + addedCount <= DOCUMENT_LIMITS.layersPerScene;
  if (!hasRoom) {
    showToast(t('editor.layer.limit', { count: DOCUMENT_LIMITS.layersPerScene }), 'error');
  }
  return hasRoom;
}

/** Returns a function that adds and selects a layer with a new id, or explains the layer limit. */
export function useAddLayer(): (createLayer: (id: string) => Layer) => Layer | null {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  return (createLayer) => {
    const state = editorStore.getState();
    if (!checkLayerLimit(state, 1, t)) {
      return null;
    }
    const layer = createLayer(randomUUID());
    state.addLayer(layer);
    return layer;
  };
}

/** Returns a function that copies a layer with the rest of its badge, and selects the copy. */
export function useDuplicateLayer(): (layer: Layer) => void {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  return (layer) => {
    const state = editorStore.getState();
    const originals = listGroupLayers(getLayers(state), layer);
    if (checkLayerLimit(state, originals.length, t)) {
      const copyId = randomUUID();
      const copies = originals.map((original) =>
        duplicateLayer(original, original.id === layer.id ? copyId : randomUUID()),
      );
      state.editLayers((layers) => [...layers, ...copies]);
      state.selectLayer(copyId);
    }
  };
}
