import { IMAGE_MASKS, replaceImage, type ImageLayer } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/controls/Chip';
import { Slider } from '../../../components/controls/Slider';
import { PhotoAccessSheet } from '../../../components/structure/PhotoAccessSheet';
import { useAccount } from '../../../hooks/useAppContext';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { ImageFile } from '../../../services/types';
import { getLayers } from '../editorStore';
import { useEditorStore } from '../useEditor';
import { LayerHeading } from './LayerHeading';
import { OptionRow, SliderRow, ToolButton, ToolRow } from './PanelParts';

const MAX_ZOOM = 3;

type ImageToolsProps = { layer: ImageLayer };

export function ImageTools({ layer }: ImageToolsProps) {
  const { t } = useTranslation();
  const { imageFiles } = useAccount();
  const editorStore = useEditorStore();
  const { editLayer, closeStep } = editorStore.getState();
  const photoPicker = usePhotoPicker();
  const [activeTool, setActiveTool] = useState<'mask' | 'zoom'>('mask');

  async function replaceWithPhoto(photo: ImageFile): Promise<void> {
    const mediaId = await imageFiles.importMedia(photo.uri);
    // The layer can be moved or deleted while a large photo is being prepared.
    const currentLayer = getLayers(editorStore.getState()).find(({ id }) => id === layer.id);
    if (currentLayer?.kind === 'image') {
      editLayer(replaceImage(currentLayer, mediaId));
    }
  }

  return (
    <>
      <LayerHeading layer={layer} title={t(`editor.toolTitles.${activeTool}`)} />
      {activeTool === 'mask' ? (
        <OptionRow>
          {IMAGE_MASKS.map((mask) => (
            <Chip
              key={mask}
              label={t(`editor.masks.${mask}`)}
              isSelected={mask === layer.mask}
              onPress={() => editLayer({ ...layer, mask })}
            />
          ))}
        </OptionRow>
      ) : (
        <SliderRow>
          <Slider
            label={t('editor.toolTitles.zoom')}
            value={layer.crop.zoom}
            minValue={1}
            maxValue={MAX_ZOOM}
            onChange={(zoom) =>
              editLayer({ ...layer, crop: { ...layer.crop, zoom } }, { stepKey: 'zoom' })
            }
            onChangeEnd={closeStep}
          />
        </SliderRow>
      )}
      <ToolRow>
        <ToolButton
          icon="media-image"
          label={t('editor.tools.replace')}
          isLoading={photoPicker.isPreparing}
          onPress={() => void photoPicker.pickPhoto(replaceWithPhoto)}
        />
        <ToolButton
          icon="crop"
          label={t('editor.tools.mask')}
          isSelected={activeTool === 'mask'}
          onPress={() => setActiveTool('mask')}
        />
        <ToolButton
          icon="search"
          label={t('editor.tools.zoom')}
          isSelected={activeTool === 'zoom'}
          onPress={() => setActiveTool('zoom')}
        />
      </ToolRow>
      <PhotoAccessSheet {...photoPicker.accessSheetProps} />
    </>
  );
}
