import { EMOJI_FONT_ID, type RunFontId } from '@toran/design';
import { isLoaded, loadAsync } from 'expo-font';

import { POSTER_FONT_ASSETS } from './fontAssets';

/** Returns the `fontFamily` of a loaded font; emoji use the system font. */
export function getFontFamily(fontId: RunFontId): string | undefined {
  return fontId === EMOJI_FONT_ID ? undefined : fontId;
}

export function isFontLoaded(fontId: RunFontId): boolean {
  return fontId === EMOJI_FONT_ID || isLoaded(fontId);
}

export async function loadFont(fontId: RunFontId): Promise<void> {
  if (fontId !== EMOJI_FONT_ID) {
    await loadAsync(fontId, POSTER_FONT_ASSETS[fontId]);
  }
}
