import { duplicateLayer, listGroupLayers, type Layer } from '@toran/design';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { getLayers } from '../editorStore';
import { useEditorStore } from '../useEditor';
import { checkLayerLimit } from './checkLayerLimit';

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
      state.addLayers(copies);
      state.selectLayer(copyId);
    }
  };
}
