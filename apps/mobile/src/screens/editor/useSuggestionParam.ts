import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import type { EditorStore } from './editorStore';

type EditorProps = RootScreenProps<'Editor'>;

/** Applies the route's `suggestion` as an undoable edit, and then removes it from the route. */
export function useSuggestionParam(editorStore: EditorStore): void {
  const navigation = useNavigation<EditorProps['navigation']>();
  const { suggestion } = useRoute<EditorProps['route']>().params;

  useEffect(() => {
    if (suggestion) {
      editorStore.getState().applySuggestion(suggestion);
      navigation.setParams({ suggestion: undefined });
    }
  }, [editorStore, navigation, suggestion]);
}
