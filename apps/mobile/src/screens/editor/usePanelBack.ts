import { useIsFocused } from '@react-navigation/native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { hasOpenPanel } from './editorStore';
import { useEditor, useEditorStore } from './useEditor';

/** Makes the Android back button close the innermost panel before it leaves the editor. */
export function usePanelBack(): void {
  const isFocused = useIsFocused();
  const isPanelOpen = useEditor(hasOpenPanel);
  useHardwareBack(isFocused && isPanelOpen, useEditorStore().getState().closePanel);
}
