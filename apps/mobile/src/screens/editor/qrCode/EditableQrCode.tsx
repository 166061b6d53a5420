import type { QrCodeLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { QrCodeLayers } from '../../../components/poster/QrCodeLayers';
import { useDesignBrandKit } from '../brand/useDesignBrandKit';
import { useShallowEditor } from '../useEditor';
import { useHiddenReason } from './useHiddenReason';

type EditableQrCodeProps = { layer: QrCodeLayer; scale: number };

/** Only the editor shows it, so that a hidden code can still be found and selected. */
function HiddenCodeOutline({ layer, scale }: EditableQrCodeProps) {
  const { t } = useTranslation();
  const width = layer.width * scale;
  return (
    <View
      testID="hidden-qr-code"
      className="flex-1 items-center justify-center gap-0.5 rounded-md border border-dashed border-textPrimary bg-surface opacity-80"
    >
      <Icon name="qr-code" size={width / 2} />
      <Text
        variant="label"
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: width / 6 }}
      >
        {t('qrCode.hidden')}
      </Text>
    </View>
  );
}

/** Draws `layer` inside a view that has the size of its box. */
export function EditableQrCode({ layer, scale }: EditableQrCodeProps) {
  const brandKit = useDesignBrandKit();
  const context = useShallowEditor(({ design: { layersJson } }) => {
    const { aspect, language, brandOverlay } = layersJson;
    return { aspect, language, brandOverlay };
  });
  return useHiddenReason(layer) ? (
    <HiddenCodeOutline layer={layer} scale={scale} />
  ) : (
    <View style={{ position: 'absolute', left: -layer.x * scale, top: -layer.y * scale }}>
      <QrCodeLayers layers={[layer]} context={context} brand={brandKit} scale={scale} />
    </View>
  );
}
