import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRequiredContext } from '../../hooks/useAppContext';
import type { EditorState, EditorStore } from './editorStore';

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorContext, 'EditorContext');
}

export function useEditor<TValue>(select: (state: EditorState) => TValue): TValue {
  return useStore(useEditorStore(), select);
}

/** For a selector that builds an array or an object. Renders only when one of its items changes. */
export function useShallowEditor<TValue>(select: (state: EditorState) => TValue): TValue {
  return useEditor(useShallow(select));
}
