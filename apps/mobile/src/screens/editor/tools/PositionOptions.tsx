import type { Layer } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { listFrameAdjustments } from '../adjustments';
import { useEditorStore } from '../useEditor';

type PositionOptionsProps = { layer: Layer };

export function PositionOptions({ layer }: PositionOptionsProps) {
  const { t } = useTranslation();
  const { transformLayer } = useEditorStore().getState();
  return (
    <View className="h-14 flex-row justify-evenly px-1 pt-0.5">
      {listFrameAdjustments(layer).map(({ name, icon, adjustFrame }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`editor.adjustments.${name}`)}
          onPress={() => transformLayer(layer.id, adjustFrame(layer))}
        />
      ))}
    </View>
  );
}
