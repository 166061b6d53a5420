import { readFileSync } from 'node:fs';
import path from 'node:path';

import { detectScript, LANGUAGES } from '@toran/design';

import type { InterfaceLanguage } from '../src/i18n/languages';
import { TRANSLATIONS } from '../src/i18n/translations';

/** Each text by its full key, such as `common.dates.today`. */
export type Texts = Record<string, string>;

/** The text of the legal documents, which every language shows in English. */
const ENGLISH_ONLY_KEY = /^legal\.((terms|privacy)\.(summary|sections)|crashReports|contact)\b/;
const PLACEHOLDER_OR_TAG = /\{\{.+?\}\}|<\/?\w+\/?>/g;
/** A text that has no other words may stay in Latin letters. */
const LATIN_TERM =
  /\b(Toran|WhatsApp|Instagram|Facebook|Premium|AI|HD|JPG|MP4|PDF|PNG|QR|UPI|A\d)\b/g;
/** An e-mail address, a website or a UPI id. */
const ADDRESS = /\S*\w[@.]\w\S*/g;

function flattenTexts(value: unknown, key: string): [string, string][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}.${name}`))
    : [[key, String(value)]];
}

export function readTexts(language: InterfaceLanguage): Texts {
  const permissionsPath = path.join(__dirname, `../src/i18n/permissions/${language}.json`);
  const permissions: unknown = JSON.parse(readFileSync(permissionsPath, 'utf8'));
  const entries = Object.entries({ ...TRANSLATIONS[language], permissions }).flatMap(
    ([namespace, content]) => flattenTexts(content, namespace),
  );
  return Object.fromEntries(entries);
}

/** Returns the English source of each key that `language` needs, with all its plural forms. */
function getSourceTexts(english: Texts, language: InterfaceLanguage): Texts {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(english).filter(([key]) => !ENGLISH_ONLY_KEY.test(key));
  const pluralEntries = entries
    .filter(([key]) => key.endsWith('_other'))
    .flatMap(([key, text]) => pluralCategories.map((form) => [key.replace(/other$/, form), text]));
  return Object.fromEntries([...pluralEntries, ...entries]);
}

function listMarkup(text: string): string {
  return [...new Set(text.match(PLACEHOLDER_OR_TAG))].sort().join(' ');
}

function hasWords(text: string): boolean {
  const words = text.replace(PLACEHOLDER_OR_TAG, '').replace(ADDRESS, '').replace(LATIN_TERM, '');
  return /\p{L}/u.test(words);
}

function isTranslated(text: string, source: string, language: InterfaceLanguage): boolean {
  const hasScript = [...text].some((letter) => detectScript(letter) === LANGUAGES[language].script);
  return hasScript || (text.trim() !== '' && !hasWords(text) && !hasWords(source));
}

/** Returns one line for each difference between `texts` and what `english` requires of them. */
export function listProblems(english: Texts, texts: Texts, language: InterfaceLanguage): string[] {
  const sources = getSourceTexts(english, language);
  const problems = Object.entries(sources).flatMap(([key, source]) => {
    const text = texts[key];
    if (text === undefined) {
      return `${key}: missing ${JSON.stringify(source)}`;
    }
    if (listMarkup(text) !== listMarkup(source)) {
      return `${key}: expected placeholders [${listMarkup(source)}], found [${listMarkup(text)}]`;
    }
    return isTranslated(text, source, language)
      ? []
      : `${key}: untranslated ${JSON.stringify(text)}`;
  });
  const extraKeys = Object.keys(texts).filter((key) => !(key in sources));
  return [...problems, ...extraKeys.map((key) => `${key}: extra key`)];
}
