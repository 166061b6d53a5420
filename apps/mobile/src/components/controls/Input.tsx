import type { ComponentType, Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { useTextStyle } from '../../hooks/useTextStyle';
import { colors, MAX_FONT_SCALE, type TypographyToken } from '../../theme/tokens';

export type InputProps = TextInputProps & {
  value: string;
  variant?: TypographyToken;
  /** Pass `BottomSheetTextInput` inside a sheet, which then stays above the keyboard. */
  inputComponent?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
};

const BASE_STYLE: TextStyle = {
  color: colors.textPrimary,
  includeFontPadding: false,
  minWidth: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** A text input without a frame, in the font of the script that was typed. */
export function Input({
  variant = 'field',
  inputComponent: InputComponent = TextInput,
  style,
  ...props
}: InputProps) {
  // A line height moves the text of an iOS input off its vertical centre.
  const { lineHeight, ...textStyle } = useTextStyle(
    variant,
    props.value || (props.placeholder ?? ''),
  );
  return (
    <InputComponent
      cursorColor={colors.secondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textTertiary}
      // iOS ignores `cursorColor`. On Android, `selectionColor` would be an opaque highlight.
      selectionColor={Platform.OS === 'ios' ? colors.secondary : undefined}
      selectionHandleColor={colors.secondary}
      style={[textStyle, BASE_STYLE, style]}
      {...props}
    />
  );
}
