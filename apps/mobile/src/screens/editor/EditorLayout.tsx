import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { BrandKit } from '../../api/types';
import { Screen } from '../../components/structure/Screen';
import { showToast } from '../../state/toastStore';
import { EditorHeader } from './EditorHeader';
import { ExportFlow } from './export/ExportFlow';
import { useAutosave } from './useAutosave';
import { useEditorStore } from './useEditor';
import { usePanelBack } from './usePanelBack';

type EditorLayoutProps = {
  brandKit: BrandKit | null;
  opensExport: boolean;
  onOpenExport?: () => void;
  children: ReactNode;
};

/** What the poster and video editors share: the header, saving and the export flow. */
export function EditorLayout({ brandKit, opensExport, onOpenExport, children }: EditorLayoutProps) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const saveNow = useAutosave();
  const [exportedDocument, setExportedDocument] = useState(
    opensExport ? editorStore.getState().design.layersJson : null,
  );

  usePanelBack();

  async function saveDraft(): Promise<void> {
    if (await saveNow()) {
      showToast(t('editor.saved'), 'success');
    }
  }

  function openExport(): void {
    onOpenExport?.();
    editorStore.getState().selectLayer(null);
    setExportedDocument(editorStore.getState().design.layersJson);
  }

  return (
    <Screen className="overflow-hidden bg-editorBackground">
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        <EditorHeader onSaveDraft={() => void saveDraft()} onExport={openExport} />
        {children}
      </KeyboardAvoidingView>
      <ExportFlow
        document={exportedDocument}
        brand={brandKit}
        onStart={() => void saveNow()}
        onClose={() => setExportedDocument(null)}
      />
    </Screen>
  );
}
