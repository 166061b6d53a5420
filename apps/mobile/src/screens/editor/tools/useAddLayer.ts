import { DOCUMENT_LIMITS, type Layer } from '@toran/design';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../state/toastStore';
import { getLayers } from '../editorStore';
import { useEditorStore } from '../useEditor';

/** Returns a function that adds and selects a layer with a new id, or explains the layer limit. */
export function useAddLayer(): (createLayer: (id: string) => Layer) => Layer | null {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  return (createLayer) => {
    const state = editorStore.getState();
    if (getLayers(state).length >= DOCUMENT_LIMITS.layersPerScene) {
      showToast(t('editor.layer.limit', { count: DOCUMENT_LIMITS.layersPerScene }), 'error');
      return null;
    }
    const layer = createLayer(randomUUID());
    state.addLayer(layer);
    return layer;
  };
}
