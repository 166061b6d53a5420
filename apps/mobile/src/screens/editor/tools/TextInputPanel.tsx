import { DOCUMENT_LIMITS, type TextLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { useTextStyle } from '../../../hooks/useTextStyle';
import { colors, MAX_FONT_SCALE } from '../../../theme/tokens';
import { useEditorStore } from '../useEditor';
import { PanelHeading } from './PanelParts';

/** The server cannot store NUL, or the half of an emoji that `maxLength` can leave. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

type TextInputPanelProps = { layer: TextLayer };

export function TextInputPanel({ layer }: TextInputPanelProps) {
  const { t } = useTranslation();
  const { editLayer, selectLayer } = useEditorStore().getState();
  const textStyle = useTextStyle('field', layer.text);

  function changeText(typedText: string): void {
    const text = typedText.replace(UNSTORABLE_CHARACTER_PATTERN, '');
    editLayer({ ...layer, text }, { stepKey: 'text' });
  }

  return (
    <>
      <PanelHeading title={t('editor.toolTitles.edit')}>
        <Button
          label={t('common.done')}
          variant="link"
          isCompact
          onPress={() => selectLayer(layer.id)}
        />
      </PanelHeading>
      <TextInput
        aria-label={t('editor.textField')}
        autoFocus
        multiline
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={DOCUMENT_LIMITS.textLength}
        cursorColor={colors.secondary}
        textAlignVertical="top"
        className="mx-4 h-[76px] rounded-input border-2 border-textPrimary px-4 py-2.5 text-textPrimary outline-none"
        style={textStyle}
        value={layer.text}
        onChangeText={changeText}
      />
    </>
  );
}
