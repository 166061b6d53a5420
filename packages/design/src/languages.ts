import type { Script } from './text/scripts';

export type Language = { englishName: string; nativeName: string; script: Script };

export const LANGUAGES = {
  en: { englishName: 'English', nativeName: 'English', script: 'latin' },
  hi: { englishName: 'Hindi', nativeName: 'हिन्दी', script: 'devanagari' },
  ta: { englishName: 'Tamil', nativeName: 'தமிழ்', script: 'tamil' },
  te: { englishName: 'Telugu', nativeName: 'తెలుగు', script: 'telugu' },
  kn: { englishName: 'Kannada', nativeName: 'ಕನ್ನಡ', script: 'kannada' },
  ml: { englishName: 'Malayalam', nativeName: 'മലയാളം', script: 'malayalam' },
  bn: { englishName: 'Bengali', nativeName: 'বাংলা', script: 'bengali' },
  mr: { englishName: 'Marathi', nativeName: 'मराठी', script: 'devanagari' },
  pa: { englishName: 'Punjabi', nativeName: 'ਪੰਜਾਬੀ', script: 'gurmukhi' },
  gu: { englishName: 'Gujarati', nativeName: 'ગુજરાતી', script: 'gujarati' },
  or: { englishName: 'Odia', nativeName: 'ଓଡ଼ିଆ', script: 'odia' },
  as: { englishName: 'Assamese', nativeName: 'অসমীয়া', script: 'bengali' },
  ur: { englishName: 'Urdu', nativeName: 'اردو', script: 'arabic' },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];
