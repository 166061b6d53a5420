import type { Script } from './scripts';

type FontDefinition = {
  /** Module specifier of the font file. Its package is pinned, because metrics must not change. */
  file: string;
  label: string;
  script: Script;
  /** Distance between baselines, in em. */
  lineHeight: number;
};

/** Lengths are in em; heights are measured upward from the baseline. */
export type FontMetrics = {
  /** Midpoint of ascent and descent, which text engines place at the centre of a line box. */
  contentCenter: number;
  /** Midpoint of a typical letter, which `layoutText` places at the centre of a line. */
  visualCenter: number;
  spaceWidth: number;
  /** The code points that have a glyph, in hexadecimal: `20-7e a0 2010-2015`. */
  coverage: string;
};

/** Stored documents refer to these ids: never rename, remove or reassign one. */
// prettier-ignore
export const FONTS = {
  'poppins-medium': { label: 'Poppins', script: 'latin', lineHeight: 1.4, file: '@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf' },
  'poppins-bold': { label: 'Poppins Bold', script: 'latin', lineHeight: 1.3, file: '@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf' },
  'anton': { label: 'Anton', script: 'latin', lineHeight: 1.1, file: '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf' },
  'bricolage-extrabold': { label: 'Bricolage', script: 'latin', lineHeight: 1.05, file: '@expo-google-fonts/bricolage-grotesque/800ExtraBold/BricolageGrotesque_800ExtraBold.ttf' },
  'playfair-bold': { label: 'Playfair', script: 'latin', lineHeight: 1.1, file: '@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf' },
  'playfair-italic': { label: 'Playfair Italic', script: 'latin', lineHeight: 1.1, file: '@expo-google-fonts/playfair-display/600SemiBold_Italic/PlayfairDisplay_600SemiBold_Italic.ttf' },
  'fraunces-extrabold': { label: 'Fraunces', script: 'latin', lineHeight: 1.05, file: '@expo-google-fonts/fraunces/800ExtraBold/Fraunces_800ExtraBold.ttf' },
  'fraunces-italic': { label: 'Fraunces Italic', script: 'latin', lineHeight: 1.05, file: '@expo-google-fonts/fraunces/800ExtraBold_Italic/Fraunces_800ExtraBold_Italic.ttf' },
  'great-vibes': { label: 'Great Vibes', script: 'latin', lineHeight: 1.2, file: '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf' },
  'cinzel-bold': { label: 'Cinzel', script: 'latin', lineHeight: 1.15, file: '@expo-google-fonts/cinzel/700Bold/Cinzel_700Bold.ttf' },
  'noto-sans': { label: 'Noto Sans', script: 'latin', lineHeight: 1.35, file: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf' },
  'baloo-devanagari': { label: 'Baloo', script: 'devanagari', lineHeight: 1.35, file: '@expo-google-fonts/baloo-2/800ExtraBold/Baloo2_800ExtraBold.ttf' },
  'rozha-one': { label: 'Rozha', script: 'devanagari', lineHeight: 1.35, file: '@expo-google-fonts/rozha-one/RozhaOne_400Regular.ttf' },
  'anek-devanagari': { label: 'Anek', script: 'devanagari', lineHeight: 1.5, file: '@expo-google-fonts/anek-devanagari/500Medium/AnekDevanagari_500Medium.ttf' },
  'noto-sans-devanagari': { label: 'Noto Sans', script: 'devanagari', lineHeight: 1.5, file: '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf' },
  'baloo-tamil': { label: 'Baloo', script: 'tamil', lineHeight: 1.4, file: '@expo-google-fonts/baloo-thambi-2/800ExtraBold/BalooThambi2_800ExtraBold.ttf' },
  'anek-tamil': { label: 'Anek', script: 'tamil', lineHeight: 1.45, file: '@expo-google-fonts/anek-tamil/500Medium/AnekTamil_500Medium.ttf' },
  'noto-sans-tamil': { label: 'Noto Sans', script: 'tamil', lineHeight: 1.45, file: '@expo-google-fonts/noto-sans-tamil/600SemiBold/NotoSansTamil_600SemiBold.ttf' },
  'baloo-telugu': { label: 'Baloo', script: 'telugu', lineHeight: 1.7, file: '@expo-google-fonts/baloo-tammudu-2/BalooTammudu2_800ExtraBold.ttf' },
  'anek-telugu': { label: 'Anek', script: 'telugu', lineHeight: 1.7, file: '@expo-google-fonts/anek-telugu/500Medium/AnekTelugu_500Medium.ttf' },
  'noto-sans-telugu': { label: 'Noto Sans', script: 'telugu', lineHeight: 1.6, file: '@expo-google-fonts/noto-sans-telugu/600SemiBold/NotoSansTelugu_600SemiBold.ttf' },
  'baloo-kannada': { label: 'Baloo', script: 'kannada', lineHeight: 1.55, file: '@expo-google-fonts/baloo-tamma-2/800ExtraBold/BalooTamma2_800ExtraBold.ttf' },
  'anek-kannada': { label: 'Anek', script: 'kannada', lineHeight: 1.55, file: '@expo-google-fonts/anek-kannada/500Medium/AnekKannada_500Medium.ttf' },
  'noto-sans-kannada': { label: 'Noto Sans', script: 'kannada', lineHeight: 1.55, file: '@expo-google-fonts/noto-sans-kannada/600SemiBold/NotoSansKannada_600SemiBold.ttf' },
  'baloo-malayalam': { label: 'Baloo', script: 'malayalam', lineHeight: 1.35, file: '@expo-google-fonts/baloo-chettan-2/800ExtraBold/BalooChettan2_800ExtraBold.ttf' },
  'anek-malayalam': { label: 'Anek', script: 'malayalam', lineHeight: 1.4, file: '@expo-google-fonts/anek-malayalam/500Medium/AnekMalayalam_500Medium.ttf' },
  'noto-sans-malayalam': { label: 'Noto Sans', script: 'malayalam', lineHeight: 1.4, file: '@expo-google-fonts/noto-sans-malayalam/600SemiBold/NotoSansMalayalam_600SemiBold.ttf' },
  'noto-serif-bengali': { label: 'Noto Serif', script: 'bengali', lineHeight: 1.45, file: '@expo-google-fonts/noto-serif-bengali/800ExtraBold/NotoSerifBengali_800ExtraBold.ttf' },
  'anek-bengali': { label: 'Anek', script: 'bengali', lineHeight: 1.45, file: '@expo-google-fonts/anek-bangla/500Medium/AnekBangla_500Medium.ttf' },
  'noto-sans-bengali': { label: 'Noto Sans', script: 'bengali', lineHeight: 1.45, file: '@expo-google-fonts/noto-sans-bengali/600SemiBold/NotoSansBengali_600SemiBold.ttf' },
  'baloo-gujarati': { label: 'Baloo', script: 'gujarati', lineHeight: 1.45, file: '@expo-google-fonts/baloo-bhai-2/800ExtraBold/BalooBhai2_800ExtraBold.ttf' },
  'anek-gujarati': { label: 'Anek', script: 'gujarati', lineHeight: 1.45, file: '@expo-google-fonts/anek-gujarati/500Medium/AnekGujarati_500Medium.ttf' },
  'noto-sans-gujarati': { label: 'Noto Sans', script: 'gujarati', lineHeight: 1.45, file: '@expo-google-fonts/noto-sans-gujarati/600SemiBold/NotoSansGujarati_600SemiBold.ttf' },
  'baloo-gurmukhi': { label: 'Baloo', script: 'gurmukhi', lineHeight: 1.35, file: '@expo-google-fonts/baloo-paaji-2/BalooPaaji2_800ExtraBold.ttf' },
  'baloo-gurmukhi-medium': { label: 'Baloo Medium', script: 'gurmukhi', lineHeight: 1.4, file: '@expo-google-fonts/baloo-paaji-2/BalooPaaji2_500Medium.ttf' },
  'noto-sans-gurmukhi': { label: 'Noto Sans', script: 'gurmukhi', lineHeight: 1.45, file: '@expo-google-fonts/noto-sans-gurmukhi/600SemiBold/NotoSansGurmukhi_600SemiBold.ttf' },
  'baloo-odia': { label: 'Baloo', script: 'odia', lineHeight: 1.75, file: '@expo-google-fonts/baloo-bhaina-2/BalooBhaina2_800ExtraBold.ttf' },
  'noto-sans-odia': { label: 'Noto Sans', script: 'odia', lineHeight: 1.5, file: '@expo-google-fonts/noto-sans-oriya/600SemiBold/NotoSansOriya_600SemiBold.ttf' },
  'noto-nastaliq-urdu': { label: 'Nastaliq', script: 'arabic', lineHeight: 2.1, file: '@expo-google-fonts/noto-nastaliq-urdu/700Bold/NotoNastaliqUrdu_700Bold.ttf' },
  'noto-sans-arabic': { label: 'Noto Sans', script: 'arabic', lineHeight: 1.6, file: '@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf' },
  'inter-semibold': { label: 'Inter', script: 'latin', lineHeight: 1.3, file: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf' },
  'noto-symbols': { label: 'Noto Symbols', script: 'latin', lineHeight: 1.3, file: '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf' },
} as const satisfies Record<string, FontDefinition>;

export type FontId = keyof typeof FONTS;

export const FONT_IDS = Object.keys(FONTS) as FontId[];

/** The phone draws this with its system font; the server registers Noto Color Emoji. */
export const EMOJI_FONT_ID = 'emoji';

export type RunFontId = FontId | typeof EMOJI_FONT_ID;
