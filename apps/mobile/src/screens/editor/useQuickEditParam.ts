import { useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { useEditorStore } from './useEditor';

/** Opens Quick edit before the first frame if the route has `opensQuickEdit`. */
export function useQuickEditParam(): void {
  const editorStore = useEditorStore();
  const { opensQuickEdit } = useRoute<RootScreenProps<'Editor'>['route']>().params;

  useLayoutEffect(() => {
    if (opensQuickEdit) {
      editorStore.getState().openTool('quickEdit');
    }
  }, [editorStore, opensQuickEdit]);
}
