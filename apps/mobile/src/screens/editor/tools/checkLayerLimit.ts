import { DOCUMENT_LIMITS } from '@toran/design';
import type { TFunction } from 'i18next';

import { showToast } from '../../../state/toastStore';
import { getLayers, type EditorState } from '../editorStore';

/** Returns false, and explains the limit, if `addedCount` more layers would exceed it. */
export function checkLayerLimit(state: EditorState, addedCount: number, t: TFunction): boolean {
  const isWithinLimit = getLayers(state).length + addedCount <= DOCUMENT_LIMITS.layersPerScene;
  if (!isWithinLimit) {
    showToast(t('editor.layer.limit', { count: DOCUMENT_LIMITS.layersPerScene }), 'error');
  }
  return isWithinLimit;
}
