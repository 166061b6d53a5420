import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Input } from '../../../components/controls/Input';
import { useEditorStore } from '../useEditor';
import { PanelHeading } from './PanelParts';
import { useLayerText } from './useLayerText';

type TextInputPanelProps = { layerId: string };

export function TextInputPanel({ layerId }: TextInputPanelProps) {
  const { t } = useTranslation();
  const { closePanel } = useEditorStore().getState();
  const textProps = useLayerText(layerId);
  return (
    <>
      <PanelHeading title={t('editor.toolTitles.edit')} onDone={closePanel} />
      <View className="mx-4 h-[76px] rounded-input border-2 border-textPrimary">
        <Input
          aria-label={t('editor.textField')}
          autoFocus
          multiline
          selectTextOnFocus
          style={{ flex: 1, paddingHorizontal: 16, paddingVertical: 10, textAlignVertical: 'top' }}
          {...textProps}
        />
      </View>
    </>
  );
}
