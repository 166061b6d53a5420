import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAccount } from '../../hooks/useAppContext';
import { reportError } from '../../services/crashReporting';
import { showToast } from '../../state/toastStore';
import { useEditorStore } from './useEditor';

/** Keystrokes and slider movements within this interval are stored as one write. */
const AUTOSAVE_DELAY_MS = 300;

/**
 * Stores the design shortly after each change, and at once when the user leaves the editor or the
 * app. Returns a function that stores it now and resolves to whether that succeeded.
 */
export function useAutosave(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const editorStore = useEditorStore();

  const saveNow = useCallback(async () => {
    try {
      await drafts.getState().saveDraft(editorStore.getState().design);
      return true;
    } catch (error) {
      reportError(error);
      showToast(t('editor.saveFailed'), 'error');
      return false;
    }
  }, [drafts, editorStore, t]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | null = null;
    const endEditing = drafts.getState().beginEditing(editorStore.getState().design.id);

    function flush(): void {
      if (timer !== null) {
        clearTimeout(timer);
        timer = null;
        void saveNow();
      }
    }

    const unsubscribe = editorStore.subscribe((state, previous) => {
      if (state.design !== previous.design) {
        timer ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
      }
    });
    const appStateSubscription = AppState.addEventListener('change', flush);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flush();
      endEditing();
    };
  }, [drafts, editorStore, saveNow]);

  return saveNow;
}
