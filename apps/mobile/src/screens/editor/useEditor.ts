import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../hooks/useAppContext';
import type { EditorState, EditorStore } from './editorStore';

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorContext, 'EditorContext');
}

export function useEditor<TValue>(select: (state: EditorState) => TValue): TValue {
  return useStore(useEditorStore(), select);
}
