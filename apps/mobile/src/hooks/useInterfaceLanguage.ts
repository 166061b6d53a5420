import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { applyLanguage } from '../i18n/applyLanguage';
import { findInterfaceLanguage, type InterfaceLanguage } from '../i18n/languages';
import { reportError } from '../services/crashReporting';
import { useInterfaceLanguageStore } from '../state/interfaceLanguageStore';

/** Returns null until the stored choice has been restored. */
export function useInterfaceLanguage(): InterfaceLanguage | null {
  const choice = useInterfaceLanguageStore((state) => state.choice);
  const locales = useLocales();
  return choice === 'device' ? findInterfaceLanguage(locales) : choice;
}

/** Applies each change of the choice or of the phone's languages. Returns whether one is applied. */
export function useApplyInterfaceLanguage(): boolean {
  const language = useInterfaceLanguage();
  useEffect(() => {
    if (language !== null) {
      applyLanguage(language).catch(reportError);
    }
  }, [language]);
  return language !== null;
}
