import { createRequire } from 'node:module';

import { GlobalFonts } from '@napi-rs/canvas';
import { EMOJI_FONT_ID, FONTS, type RunFontId } from '@toran/design';

const EMOJI_FONT_FILE =
  '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf';

const resolveModule = createRequire(import.meta.url).resolve;
const registeredFontIds = new Set<RunFontId>();

/** Returns a value for the canvas `font` property, and registers `fontId` on first use. */
export function getCanvasFont(fontId: RunFontId, fontSize: number): string {
  const family = `toran-${fontId}`;
  if (!registeredFontIds.has(fontId)) {
    const file = fontId === EMOJI_FONT_ID ? EMOJI_FONT_FILE : FONTS[fontId].file;
    if (!GlobalFonts.registerFromPath(resolveModule(file), family)) {
      throw new Error(`Cannot register font ${fontId} from ${file}`);
    }
    registeredFontIds.add(fontId);
  }
  return `${fontSize.toFixed(2)}px "${family}"`;
}
