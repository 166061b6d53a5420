import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export type TextFieldProps = Omit<InputProps, 'style' | 'variant'> & {
  label: string;
  error?: string;
};

const LABEL_HEIGHT = 16;
const VERTICAL_PADDING = 8;

/** The label fills the empty field, and moves above the text once the field is focused or filled. */
export function TextField(props: TextFieldProps) {
  const { label, error, placeholder, className, onFocus, onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isLabelRaised = isFocused || inputProps.value !== '';
  return (
    <View className={className}>
      <FieldFrame isFocused={isFocused} hasError={error !== undefined}>
        <View
          aria-hidden
          className={`pointer-events-none absolute inset-0 px-4 py-2 ${isLabelRaised ? '' : 'justify-center'}`}
        >
          <Text variant={isLabelRaised ? 'caption' : 'body'} color="textTertiary" numberOfLines={1}>
            {label}
          </Text>
        </View>
        <Input
          aria-label={label}
          placeholder={isFocused ? placeholder : undefined}
          style={{
            flexGrow: 1,
            paddingHorizontal: 16,
            paddingTop: VERTICAL_PADDING + LABEL_HEIGHT * fontScale,
            paddingBottom: VERTICAL_PADDING,
            textAlignVertical: inputProps.multiline ? 'top' : 'center',
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </FieldFrame>
      <FieldError message={error} />
    </View>
  );
}
