import type { ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTextStyle } from '../../hooks/useTextStyle';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type ColorToken,
  type TypographyToken,
} from '../../theme/tokens';

export type TextProps = NativeTextProps & { variant?: TypographyToken; color?: ColorToken };

/** Omits nested elements, which choose their own font. */
function getOwnText(children: ReactNode): string {
  return [children]
    .flat()
    .filter((child) => typeof child === 'string')
    .join('');
}

function getMaxFontScale(variant: TypographyToken): number {
  return variant === 'display' || variant === 'title' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
}

function scaleTextStyle(style: TextStyle, scale: number): TextStyle {
  const { fontSize, lineHeight } = style;
  return {
    ...style,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { fontSize, ...otherStyle } = StyleSheet.flatten(style) ?? {};
  const textStyle = useTextStyle(variant, getOwnText(props.children), fontSize);
  const mergedStyle = { ...textStyle, color: colors[color], ...otherStyle };
  const maxScale = maxFontSizeMultiplier ?? getMaxFontScale(variant);

  // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
  if (Platform.OS === 'android' && allowFontScaling) {
    const scaledStyle = scaleTextStyle(mergedStyle, Math.min(PixelRatio.getFontScale(), maxScale));
    return <NativeText allowFontScaling={false} style={scaledStyle} {...props} />;
  }
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxScale}
      style={mergedStyle}
      {...props}
    />
  );
}
