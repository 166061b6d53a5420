import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../../theme/tokens';
import { CODE_LENGTH, parseCode } from '../../validation/code';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

type CodeInputProps = {
  label: string;
  code: string;
  error?: string;
  /** Marks the digits as wrong, which a connection error does not. */
  isRejected?: boolean;
  onChange: (code: string) => void;
};

/** iOS delivers no touches, and so no Paste menu, to a view with an opacity of 0.01 or less. */
const INPUT_STYLE = { opacity: 0.02, color: colors.surface, fontSize: 1 };

/** One invisible input covers the boxes, so autofill, paste and deletion work as in any field. */
export function CodeInput({ label, code, error, isRejected = false, onChange }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const hasCaret = isFocused && index === code.length;
            return (
              <FieldFrame
                key={index}
                isFocused={hasCaret}
                hasError={isRejected}
                className="h-[62px] flex-1 items-center justify-center"
              >
                {hasCaret ? (
                  <View className="h-5 w-0.5 rounded-full bg-secondary" />
                ) : (
                  <Text variant="heading" style={{ fontSize: 26, lineHeight: 32 }}>
                    {code[index]}
                  </Text>
                )}
              </FieldFrame>
            );
          })}
        </View>
        <TextInput
          aria-label={label}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, INPUT_STYLE]}
          value={code}
          onBlur={() => setIsFocused(false)}
          onChangeText={(text) => onChange(parseCode(text, code))}
          onFocus={() => setIsFocused(true)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
