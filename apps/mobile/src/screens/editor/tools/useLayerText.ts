import { DOCUMENT_LIMITS } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../state/toastStore';
import { findLayer } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';

/** The server cannot store NUL, or the half of an emoji that `maxLength` can leave. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

type LayerTextProps = { value: string; maxLength: number; onChangeText: (text: string) => void };

/** Returns the props of an input that edits the text of the layer. */
export function useLayerText(layerId: string): LayerTextProps {
  const { t } = useTranslation();
  const maxLength = DOCUMENT_LIMITS.textLength;
  const editorStore = useEditorStore();
  const value = useEditor((state) => {
    const layer = findLayer(state, layerId);
    return layer?.kind === 'text' ? layer.text : '';
  });

  function changeText(typedText: string): void {
    const state = editorStore.getState();
    const layer = findLayer(state, layerId);
    if (layer?.kind === 'text') {
      const text = typedText.replace(UNSTORABLE_CHARACTER_PATTERN, '');
      state.editLayer({ ...layer, text }, { stepKey: `text ${layerId}` });
    }
    // The input cuts a longer paste without a sign.
    if (typedText.length >= maxLength) {
      showToast(t('editor.layer.textLimit', { maxLength }), 'info');
    }
  }

  return { value, maxLength, onChangeText: changeText };
}
