import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '../../components/structure/Screen';
import { useBrandKit } from '../../hooks/useBrandKits';
import { showToast } from '../../state/toastStore';
import { BrandBar } from './BrandBar';
import { EditorStage } from './canvas/EditorStage';
import { EditorHeader } from './EditorHeader';
import { isPanelExpanded } from './editorStore';
import { ExportFlow } from './export/ExportFlow';
import { ToolPanel } from './tools/ToolPanel';
import { useAutosave } from './useAutosave';
import { useEditor, useEditorStore } from './useEditor';
import { usePanelBack } from './usePanelBack';
import { useQuickEditParam } from './useQuickEditParam';

export type EditorBodyProps = { opensExport: boolean };

export function PosterEditor({ opensExport }: EditorBodyProps) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const { selectLayer } = editorStore.getState();
  const isExpanded = useEditor(isPanelExpanded);
  const brandKit = useBrandKit(useEditor((state) => state.design.brandKitId));
  const saveNow = useAutosave();
  const [exportedDocument, setExportedDocument] = useState(
    opensExport ? editorStore.getState().design.layersJson : null,
  );

  usePanelBack();
  useQuickEditParam();

  async function saveDraft(): Promise<void> {
    if (await saveNow()) {
      showToast(t('editor.saved'), 'success');
    }
  }

  function openExport(): void {
    selectLayer(null);
    setExportedDocument(editorStore.getState().design.layersJson);
  }

  return (
    <Screen className="overflow-hidden bg-editorBackground">
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        <EditorHeader onSaveDraft={() => void saveDraft()} onExport={openExport} />
        <EditorStage brand={brandKit} />
        {!isExpanded && <BrandBar brandKit={brandKit} />}
        <ToolPanel brandColor={brandKit?.primaryColor} />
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
