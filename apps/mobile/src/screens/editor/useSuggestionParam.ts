import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/types';
import { getLayers, type EditorStore } from './editorStore';
import { findSuggestionTarget } from './suggestions';
import { checkLayerLimit } from './tools/checkLayerLimit';

type EditorProps = RootScreenProps<'Editor'>;

/** Applies the route's `suggestion` as an undoable edit, and then removes it from the route. */
export function useSuggestionParam(editorStore: EditorStore): void {
  const { t } = useTranslation();
  const navigation = useNavigation<EditorProps['navigation']>();
  const { suggestion } = useRoute<EditorProps['route']>().params;

  useEffect(() => {
    if (suggestion) {
      const state = editorStore.getState();
      const target = findSuggestionTarget(getLayers(state), state.selectedLayerId, suggestion);
      if (target || checkLayerLimit(state, 1, t)) {
        state.applySuggestion(suggestion);
      }
      navigation.setParams({ suggestion: undefined });
    }
  }, [editorStore, navigation, suggestion, t]);
}
