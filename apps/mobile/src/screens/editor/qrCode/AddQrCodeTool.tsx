import {
  buildQrPayload,
  createQrCodeLayer,
  getBackgroundColor,
  getContrastRatio,
  placeQrCode,
  QR_TARGETS,
  type Color,
  type DesignDocument,
  type Scene,
} from '@toran/design';
import { useTranslation } from 'react-i18next';

import { useDesignBrandKit } from '../brand/useDesignBrandKit';
import { getLayers, getScene } from '../editorStore';
import { ToolButton } from '../tools/Toolbar';
import { useAddLayer } from '../tools/useAddLayer';
import { useEditorStore } from '../useEditor';

const MIN_FRAME_CONTRAST = 2;

/** Matches the brand overlay, in a colour that stands out from the scene. */
function selectFrameColor({ aspect, brandOverlay }: DesignDocument, scene: Scene): Color {
  const { accentColor, backgroundColor } = brandOverlay;
  const contrast = getContrastRatio(accentColor, getBackgroundColor(scene, aspect));
  return contrast >= MIN_FRAME_CONTRAST ? accentColor : backgroundColor;
}

/** The toolbar button that adds a code for the first target that the brand kit has a value for. */
export function AddQrCodeTool() {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const brandKit = useDesignBrandKit();
  const addLayer = useAddLayer();

  function addQrCode(): void {
    const state = editorStore.getState();
    const { layersJson } = state.design;
    const filledTarget = QR_TARGETS.find((target) => brandKit && buildQrPayload(target, brandKit));
    addLayer((id) =>
      createQrCodeLayer({
        id,
        target: filledTarget ?? 'whatsApp',
        color: selectFrameColor(layersJson, getScene(state)),
        ...placeQrCode(layersJson, getLayers(state)),
      }),
    );
  }

  return <ToolButton icon="qr-code" label={t('qrCode.name')} onPress={addQrCode} />;
}
