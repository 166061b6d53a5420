import type { Layer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/controls/Chip';
import { PhotoAccessSheet } from '../../../components/structure/PhotoAccessSheet';
import { useAccount } from '../../../hooks/useAppContext';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { ImageFile } from '../../../services/types';
import { describeLayer } from '../describeLayer';
import { getLayers } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';
import { createNewPhotoLayer, createNewTextLayer } from './newLayers';
import { OptionRow, PanelHeading, ToolButton, ToolRow } from './PanelParts';
import { useAddLayer } from './useAddLayer';

function listInReadingOrder(layers: Layer[]): Layer[] {
  return layers
    .filter((layer) => layer.kind !== 'shape' && !layer.isLocked)
    .sort((left, right) => left.y + left.height / 2 - (right.y + right.height / 2));
}

/** The tools shown while nothing is selected. The chips reach layers too small to tap. */
export function PosterTools() {
  const { t } = useTranslation();
  const { imageFiles } = useAccount();
  const { selectLayer, startTyping } = useEditorStore().getState();
  const document = useEditor((state) => state.design.layersJson);
  const layers = useEditor(getLayers);
  const addLayer = useAddLayer();
  const photoPicker = usePhotoPicker();

  function addText(): void {
    const layer = addLayer((id) => createNewTextLayer(document, id, t('editor.idle.newText')));
    if (layer) {
      startTyping(layer.id);
    }
  }

  async function addPhoto(photo: ImageFile): Promise<void> {
    const mediaId = await imageFiles.importMedia(photo.uri);
    addLayer((id) => createNewPhotoLayer(document, id, { ...photo, mediaId }));
  }

  return (
    <>
      <PanelHeading title={t('editor.idle.title')} />
      <OptionRow>
        {listInReadingOrder(layers).map((layer) => (
          <Chip
            key={layer.id}
            label={describeLayer(layer, t)}
            icon={layer.kind === 'image' ? 'media-image' : undefined}
            onPress={() => (layer.kind === 'text' ? startTyping : selectLayer)(layer.id)}
          />
        ))}
      </OptionRow>
      <ToolRow>
        <ToolButton icon="text" label={t('editor.idle.addText')} onPress={addText} />
        <ToolButton
          icon="media-image-plus"
          label={t('editor.idle.addPhoto')}
          isLoading={photoPicker.isPreparing}
          onPress={() => void photoPicker.pickPhoto(addPhoto)}
        />
      </ToolRow>
      <PhotoAccessSheet {...photoPicker.accessSheetProps} />
    </>
  );
}
