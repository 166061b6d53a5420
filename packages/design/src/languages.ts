import type { Script } from './text/scripts';

export type Language = { nativeName: string; script: Script };

export const LANGUAGES = {
  en: { nativeName: 'English', script: 'latin' },
  hi: { nativeName: 'हिन्दी', script: 'devanagari' },
  ta: { nativeName: 'தமிழ்', script: 'tamil' },
  te: { nativeName: 'తెలుగు', script: 'telugu' },
  kn: { nativeName: 'ಕನ್ನಡ', script: 'kannada' },
  ml: { nativeName: 'മലയാളം', script: 'malayalam' },
  bn: { nativeName: 'বাংলা', script: 'bengali' },
  mr: { nativeName: 'मराठी', script: 'devanagari' },
  pa: { nativeName: 'ਪੰਜਾਬੀ', script: 'gurmukhi' },
  gu: { nativeName: 'ગુજરાતી', script: 'gujarati' },
  or: { nativeName: 'ଓଡ଼ିଆ', script: 'odia' },
  as: { nativeName: 'অসমীয়া', script: 'bengali' },
  ur: { nativeName: 'اردو', script: 'arabic' },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export function isRightToLeftLanguage(language: LanguageCode): boolean {
  return LANGUAGES[language].script === 'arabic';
}
