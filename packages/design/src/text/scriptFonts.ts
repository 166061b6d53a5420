import { FONT_IDS, FONTS, type FontId } from './fonts';
import { SCRIPTS, type Script } from './scripts';

type FontStyle = 'display' | 'body' | 'strong';

/** The default font of each style, and the Noto font that supplies missing glyphs. */
// prettier-ignore
export const SCRIPT_FONTS: Record<Script, Record<FontStyle | 'noto', FontId>> = {
  latin: { display: 'bricolage-extrabold', body: 'poppins-medium', strong: 'poppins-bold', noto: 'noto-sans' },
  devanagari: { display: 'baloo-devanagari', body: 'anek-devanagari', strong: 'noto-sans-devanagari', noto: 'noto-sans-devanagari' },
  tamil: { display: 'baloo-tamil', body: 'anek-tamil', strong: 'noto-sans-tamil', noto: 'noto-sans-tamil' },
  telugu: { display: 'baloo-telugu', body: 'anek-telugu', strong: 'noto-sans-telugu', noto: 'noto-sans-telugu' },
  kannada: { display: 'baloo-kannada', body: 'anek-kannada', strong: 'noto-sans-kannada', noto: 'noto-sans-kannada' },
  malayalam: { display: 'baloo-malayalam', body: 'anek-malayalam', strong: 'noto-sans-malayalam', noto: 'noto-sans-malayalam' },
  bengali: { display: 'noto-serif-bengali', body: 'anek-bengali', strong: 'noto-sans-bengali', noto: 'noto-sans-bengali' },
  gujarati: { display: 'baloo-gujarati', body: 'anek-gujarati', strong: 'noto-sans-gujarati', noto: 'noto-sans-gujarati' },
  gurmukhi: { display: 'baloo-gurmukhi', body: 'baloo-gurmukhi-medium', strong: 'noto-sans-gurmukhi', noto: 'noto-sans-gurmukhi' },
  odia: { display: 'baloo-odia', body: 'noto-sans-odia', strong: 'noto-sans-odia', noto: 'noto-sans-odia' },
  arabic: { display: 'noto-nastaliq-urdu', body: 'noto-sans-arabic', strong: 'noto-sans-arabic', noto: 'noto-sans-arabic' },
};

/** Fonts that only supply symbols such as → and ☎, in order of preference. */
export const SYMBOL_FONT_IDS: FontId[] = ['inter-semibold', 'noto-symbols'];

function getFontStyle(fontId: FontId): FontStyle {
  const { body, strong, noto } = SCRIPT_FONTS[FONTS[fontId].script];
  if (fontId === body) {
    return 'body';
  }
  return fontId === strong || fontId === noto ? 'strong' : 'display';
}

/**
 * Returns the font that draws `script` in a layer whose font is `fontId`: that font itself, or the
 * font of the same style in `script`. Every font has Latin letters.
 */
export function getFontForScript(fontId: FontId, script: Script | null): FontId {
  if (script === null || script === 'latin' || script === FONTS[fontId].script) {
    return fontId;
  }
  return SCRIPT_FONTS[script][getFontStyle(fontId)];
}

export function listFontsForScript(script: Script): FontId[] {
  return FONT_IDS.filter(
    (fontId) => FONTS[fontId].script === script && !SYMBOL_FONT_IDS.includes(fontId),
  );
}

export const NOTO_FONT_IDS: FontId[] = SCRIPTS.map((script) => SCRIPT_FONTS[script].noto);
