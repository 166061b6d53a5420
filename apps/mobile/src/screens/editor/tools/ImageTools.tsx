import { IMAGE_MASKS, MAX_CROP_ZOOM, type ImageLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/controls/Chip';
import { Icon } from '../../../components/controls/Icon';
import { Slider } from '../../../components/controls/Slider';
import { PhotoAccessSheet } from '../../../components/structure/PhotoAccessSheet';
import { useAccount } from '../../../hooks/useAppContext';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { ImageFile } from '../../../services/types';
import { getScene } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';
import { insertPhoto } from './insertPhoto';
import { LayerHeading } from './LayerHeading';
import { OptionRow, SliderRow } from './PanelParts';
import { PositionOptions } from './PositionOptions';
import { Toolbar, ToolButton, ToolTabs } from './Toolbar';

type ImageToolsProps = { layer: ImageLayer };

function MaskOptions({ layer }: ImageToolsProps) {
  const { t } = useTranslation();
  const { editLayer } = useEditorStore().getState();
  return (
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
  );
}

function ZoomOptions({ layer }: ImageToolsProps) {
  const { t } = useTranslation();
  const { editLayer, closeStep } = useEditorStore().getState();
  return (
    <SliderRow>
      <Icon name="zoom-out" color="textSecondary" />
      <Slider
        label={t('editor.crop.zoom')}
        value={layer.crop.zoom}
        minValue={1}
        maxValue={MAX_CROP_ZOOM}
        onChange={(zoom) =>
          editLayer({ ...layer, crop: { ...layer.crop, zoom } }, { stepKey: 'zoom' })
        }
        onChangeEnd={closeStep}
      />
      <Icon name="zoom-in" color="textSecondary" />
    </SliderRow>
  );
}

export function ImageTools({ layer }: ImageToolsProps) {
  const { t } = useTranslation();
  const { imageFiles } = useAccount();
  const editorStore = useEditorStore();
  const { editLayer } = editorStore.getState();
  const photoPicker = usePhotoPicker();
  const tool = useEditor((state) => state.activeTool ?? 'mask');
  const sceneId = useEditor((state) => getScene(state).id);

  async function replaceWithPhoto(photo: ImageFile): Promise<void> {
    const mediaId = await imageFiles.importMedia(photo.uri);
    // While a large photo is prepared, the user can edit on, also in another scene.
    const { design, editDesign } = editorStore.getState();
    const layersJson = insertPhoto(design.layersJson, { sceneId, layerId: layer.id, mediaId });
    if (layersJson) {
      editDesign({ layersJson });
    }
  }

  return (
    <>
      <LayerHeading layer={layer} title={t(`editor.toolTitles.${tool}`)} />
      {tool === 'mask' && <MaskOptions layer={layer} />}
      {tool === 'crop' && <ZoomOptions layer={layer} />}
      {tool === 'position' && <PositionOptions layer={layer} />}
      <Toolbar>
        <ToolButton
          icon="media-image"
          label={t('editor.tools.replace')}
          isLoading={photoPicker.isPreparing}
          onPress={() => void photoPicker.pickPhoto(replaceWithPhoto)}
        />
        <ToolTabs tools={['crop', 'mask']} shownTool={tool} />
        <ToolButton
          icon="flip"
          label={t('editor.tools.flip')}
          onPress={() => editLayer({ ...layer, isMirrored: !layer.isMirrored })}
        />
        <ToolTabs tools={['position', 'layers']} shownTool={tool} />
      </Toolbar>
      <PhotoAccessSheet {...photoPicker.accessSheetProps} />
    </>
  );
}
