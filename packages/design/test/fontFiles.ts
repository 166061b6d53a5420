import { create, type Font } from 'fontkit';

import { readFontFile } from '../scripts/readFontMetrics';
import { EMOJI_FONT_ID, type FontId, type MeasureText, type TextRun } from '../src';

const fonts = new Map<FontId, Font>();
const widths = new Map<string, number>();

function loadFont(fontId: FontId): Font {
  const font = fonts.get(fontId) ?? (create(readFontFile(fontId)) as Font);
  fonts.set(fontId, font);
  return font;
}

/** Shapes `text` with the font's file. */
export const measureShapedText: MeasureText = (text, fontId) => {
  if (fontId === EMOJI_FONT_ID) {
    return 1.25;
  }
  const key = `${fontId} ${text}`;
  const font = loadFont(fontId);
  const width = widths.get(key) ?? font.layout(text).advanceWidth / font.unitsPerEm;
  widths.set(key, width);
  return width;
};

/** Returns the characters of `run` that its font cannot draw. */
export function listMissingCharacters({ text, fontId }: TextRun): string[] {
  return [...text].filter((character) =>
    fontId === EMOJI_FONT_ID
      ? !/\p{Extended_Pictographic}/u.test(character)
      : !loadFont(fontId).hasGlyphForCodePoint(character.codePointAt(0)!),
  );
}
