import { LANGUAGES, SCRIPT_FONTS, type LanguageCode } from '@toran/design';
import { useEffect } from 'react';

import { reportError } from '../../services/crashReporting';
import { loadFont } from '../../services/fonts';

/** Loads the default poster fonts of `language`, which the first template would wait for. */
export function useFontPreload(language: LanguageCode): void {
  useEffect(() => {
    const { display, body, strong } = SCRIPT_FONTS[LANGUAGES[language].script];
    Promise.all([display, body, strong].map(loadFont)).catch(reportError);
  }, [language]);
}
