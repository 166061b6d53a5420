import { getBackgroundColor, setBackgroundColor, type Color, type Layer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import type { IconName } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { PhotoAccessSheet } from '../../../components/structure/PhotoAccessSheet';
import { useAccount } from '../../../hooks/useAppContext';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { ImageFile } from '../../../services/types';
import { BrandStyleTool } from '../brand/BrandStyleTool';
import { describeLayer, sortInReadingOrder } from '../describeLayer';
import { getLayers, getScene } from '../editorStore';
import { AddQrCodeTool } from '../qrCode/AddQrCodeTool';
import { useEditor, useEditorStore } from '../useEditor';
import { ColorOptions } from './ColorOptions';
import { CopyTools } from './CopyTools';
import { IdeasButton } from './IdeasButton';
import { createNewPhotoLayer, createNewTextLayer } from './newLayers';
import { OptionRow, PanelHeading, SliderRow, ToolButton, ToolRow, ToolTabs } from './PanelParts';
import { useAddLayer } from './useAddLayer';

const SHORTCUT_ICONS: Partial<Record<Layer['kind'], IconName>> = {
  image: 'media-image',
  qrCode: 'qr-code',
};

/** The chips reach layers that are too small to tap. */
function LayerShortcuts() {
  const { t } = useTranslation();
  const { openTool, selectLayer, startTyping } = useEditorStore().getState();
  const layers = useEditor(getLayers).filter((layer) => layer.kind !== 'shape' && !layer.isLocked);
  if (layers.length === 0) {
    return (
      <>
        <PanelHeading title={t('editor.idle.emptyTitle')} />
        <SliderRow>
          <Text color="textSecondary" numberOfLines={2} className="flex-1">
            {t('editor.idle.emptyBody')}
          </Text>
        </SliderRow>
      </>
    );
  }

  return (
    <>
      <PanelHeading title={t('editor.idle.title')}>
        {layers.some((layer) => layer.kind === 'text') && (
          <Button
            label={t('editor.tools.quickEdit')}
            icon="edit-pencil"
            variant="link"
            isCompact
            onPress={() => openTool('quickEdit')}
          />
        )}
      </PanelHeading>
      <OptionRow>
        {sortInReadingOrder(layers).map((layer) => (
          <Chip
            key={layer.id}
            label={describeLayer(layer, t)}
            icon={SHORTCUT_ICONS[layer.kind]}
            onPress={() => (layer.kind === 'text' ? startTyping : selectLayer)(layer.id)}
          />
        ))}
      </OptionRow>
    </>
  );
}

type PosterToolsProps = { brandColor?: Color };

function BackgroundOptions({ brandColor }: PosterToolsProps) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const backgroundColor = useEditor((state) =>
    getBackgroundColor(getScene(state), state.design.layersJson.aspect),
  );

  function changeBackground(color: Color): void {
    const { design, sceneIndex, editDesign } = editorStore.getState();
    editDesign({ layersJson: setBackgroundColor(design.layersJson, sceneIndex, color) });
  }

  return (
    <>
      <PanelHeading
        title={t('editor.toolTitles.background')}
        onDone={editorStore.getState().closePanel}
      />
      <ColorOptions
        selectedColor={backgroundColor}
        brandColor={brandColor}
        onSelect={changeBackground}
      />
    </>
  );
}

/** The tools shown while nothing is selected. */
export function PosterTools({ brandColor }: PosterToolsProps) {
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
      {tool === 'background' ? <BackgroundOptions brandColor={brandColor} /> : <LayerShortcuts />}
      <ToolRow>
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
      </ToolRow>
      <PhotoAccessSheet {...photoPicker.accessSheetProps} />
    </>
  );
}
