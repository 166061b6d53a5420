import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTextStyle } from '../../hooks/useTextStyle';
import { colors, MAX_FONT_SCALE, type ColorToken, type TypographyToken } from '../../theme/tokens';

export type TextProps = NativeTextProps & { variant?: TypographyToken; color?: ColorToken };

/** Omits nested elements, which choose their own font. */
function getOwnText(children: ReactNode): string {
  return [children]
    .flat()
    .filter((child) => typeof child === 'string')
    .join('');
}

export function Text({ variant = 'body', color = 'textPrimary', style, ...props }: TextProps) {
  const { fontSize, ...otherStyle } = StyleSheet.flatten(style) ?? {};
  const textStyle = useTextStyle(variant, getOwnText(props.children), fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color] }, otherStyle]}
      {...props}
    />
  );
}
