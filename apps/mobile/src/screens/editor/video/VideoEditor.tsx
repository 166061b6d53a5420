import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '../../../components/structure/Screen';
import { useBrandKit } from '../../../hooks/useBrandKits';
import { showToast } from '../../../state/toastStore';
import { EditorHeader } from '../EditorHeader';
import { ExportFlow } from '../export/ExportFlow';
import type { EditorBodyProps } from '../PosterEditor';
import { useAutosave } from '../useAutosave';
import { useEditor, useEditorStore } from '../useEditor';
import { usePanelBack } from '../usePanelBack';
import { useMusicSync } from './useDesignMusic';
import { PlaybackContext, useNewPlaybackStore } from './usePlayback';
import { VideoWorkspace } from './VideoWorkspace';

export function VideoEditor({ opensExport }: EditorBodyProps) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const playbackStore = useNewPlaybackStore();
  const brandKit = useBrandKit(useEditor((state) => state.design.brandKitId));
  const saveNow = useAutosave();
  const [exportedDocument, setExportedDocument] = useState(
    opensExport ? editorStore.getState().design.layersJson : null,
  );

  usePanelBack();
  useMusicSync(playbackStore);

  async function saveDraft(): Promise<void> {
    if (await saveNow()) {
      showToast(t('editor.saved'), 'success');
    }
  }

  function openExport(): void {
    playbackStore.getState().pause();
    editorStore.getState().selectLayer(null);
    setExportedDocument(editorStore.getState().design.layersJson);
  }

  return (
    <Screen className="overflow-hidden bg-editorBackground">
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        <EditorHeader onSaveDraft={() => void saveDraft()} onExport={openExport} />
        <PlaybackContext value={playbackStore}>
          <VideoWorkspace brandKit={brandKit} />
        </PlaybackContext>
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
