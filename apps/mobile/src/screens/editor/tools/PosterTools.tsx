import { useTranslation } from 'react-i18next';

import { PhotoAccessSheet } from '../../../components/structure/PhotoAccessSheet';
import { useAccount } from '../../../hooks/useAppContext';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { ImageFile } from '../../../services/types';
import { BrandStyleTool } from '../brand/BrandStyleTool';
import { getScene } from '../editorStore';
import { AddQrCodeTool } from '../qrCode/AddQrCodeTool';
import { useEditor, useEditorStore } from '../useEditor';
import { BackgroundOptions } from './BackgroundOptions';
import { CopyTools } from './CopyTools';
import { IdeasButton } from './IdeasButton';
import { LayerShortcuts } from './LayerShortcuts';
import { createNewPhotoLayer, createNewTextLayer } from './newLayers';
import { Toolbar, ToolButton, ToolTabs } from './Toolbar';
import { useAddLayer } from './useAddLayer';

/** The tools shown while nothing is selected. */
export function PosterTools() {
  const { t } = useTranslation();
  const { imageFiles } = useAccount();
  const editorStore = useEditorStore();
  const tool = useEditor((state) => state.activeTool);
  const addLayer = useAddLayer();
  const photoPicker = usePhotoPicker();

  function addText(): void {
    const state = editorStore.getState();
    const layer = addLayer((id) =>
      createNewTextLayer(state.design.layersJson, id, t('editor.idle.newText'), getScene(state)),
    );
    if (layer) {
      state.startTyping(layer.id);
    }
  }

  async function addPhoto(photo: ImageFile): Promise<void> {
    const mediaId = await imageFiles.importMedia(photo.uri);
    const { layersJson } = editorStore.getState().design;
    addLayer((id) => createNewPhotoLayer(layersJson, id, { ...photo, mediaId }));
  }

  return (
    <>
      {tool === 'background' ? <BackgroundOptions /> : <LayerShortcuts />}
      <Toolbar>
        <ToolButton icon="text" label={t('editor.idle.addText')} onPress={addText} />
        <IdeasButton />
        <ToolButton
          icon="media-image-plus"
          label={t('editor.idle.addPhoto')}
          isLoading={photoPicker.isPreparing}
          onPress={() => void photoPicker.pickPhoto(addPhoto)}
        />
        <AddQrCodeTool />
        <ToolTabs tools={['artwork', 'background']} shownTool={tool} />
        <BrandStyleTool />
        <ToolTabs tools={['layers']} shownTool={tool} />
        <CopyTools />
      </Toolbar>
      <PhotoAccessSheet {...photoPicker.accessSheetProps} />
    </>
  );
}
