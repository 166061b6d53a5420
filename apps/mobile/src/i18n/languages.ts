import type { LanguageCode } from '@toran/design';

/** Each has an entry in `TRANSLATIONS`, and one in `locales` of app.json. */
export const INTERFACE_LANGUAGES = [
  'en',
  'hi',
  'ta',
  'te',
  'kn',
  'ml',
  'bn',
  'mr',
  'gu',
  'pa',
] as const satisfies LanguageCode[];

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export function isInterfaceLanguage(code: unknown): code is InterfaceLanguage {
  return INTERFACE_LANGUAGES.some((language) => language === code);
}

/** Returns the first language of `locales` that the interface has, or English. */
export function findInterfaceLanguage(
  locales: { languageCode: string | null }[],
): InterfaceLanguage {
  return locales.map(({ languageCode }) => languageCode).find(isInterfaceLanguage) ?? 'en';
}
