import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import { useEditor, useEditorStore } from './useEditor';

/** Below this width, in points at the system font scale, the Export icon does not fit. */
const MIN_WIDTH_WITH_ICON = 385;
/** Below this height, in points, the canvas needs the header's room while the keyboard is open. */
const MIN_HEIGHT_WITH_KEYBOARD = 740;

type EditorHeaderProps = { onSaveDraft: () => void; onExport: () => void };

export function EditorHeader({ onSaveDraft, onExport }: EditorHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  const { undo, redo } = useEditorStore().getState();
  const canUndo = useEditor((state) => state.undoStack.length > 0);
  const canRedo = useEditor((state) => state.redoStack.length > 0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible && height < MIN_HEIGHT_WITH_KEYBOARD) {
    return null;
  }

  return (
    <View className="min-h-[60px] flex-row items-center px-3.5">
      <IconButton
        icon="nav-arrow-left"
        label={t('common.back')}
        variant="outlined"
        onPress={navigation.goBack}
      />
      <IconButton icon="undo" label={t('editor.undo')} isDisabled={!canUndo} onPress={undo} />
      <IconButton icon="redo" label={t('editor.redo')} isDisabled={!canRedo} onPress={redo} />
      <View className="flex-1 flex-row items-center justify-end gap-1.5">
        <Button
          label={t('editor.saveDraft')}
          variant="secondary"
          isCompact
          className="shrink"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          onPress={onSaveDraft}
        />
        <Button
          label={t('editor.export')}
          icon={width / fontScale >= MIN_WIDTH_WITH_ICON ? 'share-ios' : undefined}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          isCompact
          onPress={onExport}
        />
      </View>
    </View>
  );
}
