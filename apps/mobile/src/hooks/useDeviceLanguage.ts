import { LANGUAGES, type LanguageCode } from '@toran/design';
import { useLocales } from 'expo-localization';

function isLanguageCode(code: string | null): code is LanguageCode {
  return code !== null && code in LANGUAGES;
}

/** Returns the first of the phone's preferred languages that posters support, or null. */
export function useDeviceLanguage(): LanguageCode | null {
  return (
    useLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguageCode) ?? null
  );
}
