import { detectScript, SCRIPT_FONTS, type Script } from '@toran/design';
import type { TextStyle } from 'react-native';

import { typography, type TypographyToken } from '../theme/tokens';
import { useFontFamily } from './useFontFamily';

const INDIAN_SCRIPT_LINE_HEIGHT = 1.5;
/** iOS shortens a line from its top, and this font's descent alone takes 0.74 em. */
const ARABIC_SCRIPT_LINE_HEIGHT = 1.8;
/** A larger heading would take four lines. */
const MAX_NOTO_FONT_SIZE = 26;
/** Their letters are larger than those of the other scripts, and their words are longer. */
export const WIDE_SCRIPTS: Script[] = ['tamil', 'malayalam'];
const WIDE_SCRIPT_SCALE = 0.86;
const MIN_WIDE_SCRIPT_FONT_SIZE = 10;

function getNotoFontSize(script: Script, latinFontSize: number): number {
  const fontSize = Math.min(latinFontSize, MAX_NOTO_FONT_SIZE);
  return WIDE_SCRIPTS.includes(script)
    ? Math.max(fontSize * WIDE_SCRIPT_SCALE, MIN_WIDE_SCRIPT_FONT_SIZE)
    : fontSize;
}

/** Returns the style of `variant`, in Noto Sans when `text` contains an Indian script. */
export function useTextStyle(
  variant: TypographyToken,
  text: string,
  latinFontSize: number = typography[variant].fontSize,
): TextStyle {
  const script = detectScript(text) ?? 'latin';
  const fontFamily = useFontFamily(script === 'latin' ? null : SCRIPT_FONTS[script].noto);
  if (script === 'latin') {
    return { ...typography[variant], fontSize: latinFontSize };
  }
  const fontSize = getNotoFontSize(script, latinFontSize);
  const lineHeight = script === 'arabic' ? ARABIC_SCRIPT_LINE_HEIGHT : INDIAN_SCRIPT_LINE_HEIGHT;
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeight) };
}
