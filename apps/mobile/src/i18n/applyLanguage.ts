import { LANGUAGES, SCRIPT_FONTS } from '@toran/design';

import { i18n } from '.';
import { reportError } from '../services/crashReporting';
import { loadFont } from '../services/fonts';
import type { InterfaceLanguage } from './languages';
import { translationFiles } from './translationFiles';

let requestedLanguage: InterfaceLanguage = 'en';

function readTranslations(language: InterfaceLanguage): Record<string, unknown> {
  const directory = `./${language}/`;
  const paths = translationFiles.keys().filter((path) => path.startsWith(directory));
  return Object.fromEntries(
    paths.map((path) => [path.slice(directory.length, -'.json'.length), translationFiles(path)]),
  );
}

/** Loads the font first, so that no text is laid out in a fallback font. The last call wins. */
export async function applyLanguage(language: InterfaceLanguage): Promise<void> {
  requestedLanguage = language;
  if (language !== 'en') {
    await loadFont(SCRIPT_FONTS[LANGUAGES[language].script].noto).catch(reportError);
  }
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', readTranslations(language));
  }
  if (language === requestedLanguage && language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}
