import { detectScript, SCRIPT_FONTS } from '@toran/design';
import type { TextStyle } from 'react-native';

import { typography, type TypographyToken } from '../theme/tokens';
import { useFontFamily } from './useFontFamily';

const INDIAN_SCRIPT_LINE_HEIGHT = 1.5;
/** iOS shortens a line from its top, and this font's descent alone takes 0.74 em. */
const ARABIC_SCRIPT_LINE_HEIGHT = 1.8;

/** Returns the style of `variant`, in Noto Sans when `text` contains an Indian script. */
export function useTextStyle(variant: TypographyToken, text: string): TextStyle {
  const script = detectScript(text);
  const notoFontId = script === null || script === 'latin' ? null : SCRIPT_FONTS[script].noto;
  const fontFamily = useFontFamily(notoFontId);
  const { fontSize } = typography[variant];
  const lineHeight = script === 'arabic' ? ARABIC_SCRIPT_LINE_HEIGHT : INDIAN_SCRIPT_LINE_HEIGHT;
  return notoFontId === null
    ? typography[variant]
    : { fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeight) };
}
