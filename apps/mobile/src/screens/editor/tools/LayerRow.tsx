import type { Layer } from '@toran/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { LayerContent } from '../../../components/poster/LayerView';
import { describeLayer } from '../describeLayer';
import { useEditorStore } from '../useEditor';

export const LAYER_ROW_HEIGHT = 52;
const THUMBNAIL_SIDE = 34;

type LayerThumbnailProps = { layer: Layer };

function LayerThumbnail({ layer }: LayerThumbnailProps) {
  const scale = THUMBNAIL_SIDE / Math.max(layer.width, layer.height);
  return (
    <View
      aria-hidden
      className="size-10 items-center justify-center overflow-hidden rounded-[10px] bg-outline"
    >
      {layer.kind === 'text' || layer.kind === 'qrCode' ? (
        <Icon name={layer.kind === 'text' ? 'text' : 'qr-code'} size={20} />
      ) : (
        <View style={{ width: layer.width * scale, height: layer.height * scale }}>
          <LayerContent layer={layer} scale={scale} />
        </View>
      )}
    </View>
  );
}

type LayerRowProps = { layer: Layer; isSelected: boolean };

export const LayerRow = memo(function LayerRow({ layer, isSelected }: LayerRowProps) {
  const { t } = useTranslation();
  const { editLayer, openTool } = useEditorStore().getState();
  const name = describeLayer(layer, t);
  return (
    <View
      className={`flex-row items-center rounded-input ${isSelected ? 'bg-accentSubtle' : ''}`}
      style={{ height: LAYER_ROW_HEIGHT }}
    >
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        className="h-full flex-1 flex-row items-center gap-3 pl-2"
        onPress={() => openTool('layers', layer.id)}
      >
        <LayerThumbnail layer={layer} />
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {name}
        </Text>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={t('editor.layers.lock', { name })}
        aria-checked={layer.isLocked}
        className="size-touch items-center justify-center"
        onPress={() => editLayer({ ...layer, isLocked: !layer.isLocked })}
      >
        <Icon
          name={layer.isLocked ? 'lock' : 'lock-slash'}
          size={20}
          color={layer.isLocked ? 'textPrimary' : 'outlineInput'}
        />
      </Touchable>
    </View>
  );
});
