import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

type TextFieldProps = Omit<InputProps, 'style' | 'variant'> & {
  label: string;
  error?: string;
  /** An `IconButton` at the right of the field. */
  accessory?: ReactNode;
};

const LABEL_HEIGHT = 16;
const VERTICAL_PADDING = 8;

/** The label fills the empty field, and moves above the text once the field is focused or filled. */
export function TextField(props: TextFieldProps) {
  const { label, error, accessory, placeholder, className, onFocus, onBlur, ...inputProps } = props;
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
          <Text
            variant={isLabelRaised ? 'caption' : 'body'}
            color="textTertiary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </View>
        <Input
          aria-label={label}
          placeholder={isFocused ? placeholder : undefined}
          style={{
            flexGrow: 1,
            paddingLeft: 16,
            paddingRight: accessory ? spacing.touch + 8 : 16,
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
        {accessory && (
          <View className="absolute inset-y-0 right-1.5 justify-center">{accessory}</View>
        )}
      </FieldFrame>
      <FieldError message={error} />
    </View>
  );
}
