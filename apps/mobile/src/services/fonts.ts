import { EMOJI_FONT_ID, type RunFontId } from '@toran/design';
import { isLoaded, loadAsync } from 'expo-font';

import { POSTER_FONT_ASSETS } from './fontAssets';

const pendingLoads = new Map<RunFontId, Promise<void>>();

/** Returns the `fontFamily` of a loaded font; emoji use the system font. */
export function getFontFamily(fontId: RunFontId): string | undefined {
  return fontId === EMOJI_FONT_ID ? undefined : fontId;
}

export function isFontLoaded(fontId: RunFontId): boolean {
  return fontId === EMOJI_FONT_ID || isLoaded(fontId);
}

/** Concurrent calls share one promise, so that none resolves before the font can be drawn. */
export async function loadFont(fontId: RunFontId): Promise<void> {
  if (fontId === EMOJI_FONT_ID) {
    return;
  }
  const load =
    pendingLoads.get(fontId) ??
    loadAsync(fontId, POSTER_FONT_ASSETS[fontId]).finally(() => pendingLoads.delete(fontId));
  pendingLoads.set(fontId, load);
  await load;
}
