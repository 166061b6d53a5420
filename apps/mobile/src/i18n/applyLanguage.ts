import { LANGUAGES, SCRIPT_FONTS } from '@toran/design';

import { i18n } from '.';
import { reportError } from '../services/crashReporting';
import { loadFont } from '../services/fonts';
import type { InterfaceLanguage } from './languages';
import { TRANSLATIONS } from './translations';

let requestedLanguage: InterfaceLanguage = 'en';

/** Loads the font first, so that no text is laid out in a fallback font. The last call wins. */
export async function applyLanguage(language: InterfaceLanguage): Promise<void> {
  requestedLanguage = language;
  if (language !== 'en') {
    await loadFont(SCRIPT_FONTS[LANGUAGES[language].script].noto).catch(reportError);
  }
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', TRANSLATIONS[language]);
  }
  if (language === requestedLanguage && language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}
