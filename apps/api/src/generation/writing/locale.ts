import type { LanguageCode } from '@toran/design';
import type { Lexicon } from '../interpretation/lexicon';
import { toWordKey } from '../interpretation/scanTokens';
import type { Vocabulary } from '../interpretation/vocabularySchema';
import type { PatternId, Phrasing } from './phrasingSchema';

/** What is needed to write in one language. */
export type Locale = {
  lexicon: Lexicon;
  language: LanguageCode;
  vocabulary: Vocabulary;
  phrasing: Phrasing;
};

export function getLocale(lexicon: Lexicon, language: LanguageCode): Locale {
  const [vocabulary, phrasing] = [lexicon.vocabularies[language], lexicon.phrasings[language]];
  return { lexicon, language, vocabulary, phrasing };
}

/** A placeholder without a value stays as it is. */
export function fillPlaceholders(text: string, values: Partial<Record<string, string>>): string {
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

export function fillPattern(locale: Locale, id: PatternId, values: Record<string, string>): string {
  return fillPlaceholders(locale.phrasing.patterns[id], values);
}

/** Returns the form of a calendar word, unit or term that a poster shows. */
export function getName(
  locale: Locale,
  section: 'calendar' | 'units' | 'terms',
  id: string,
): string {
  const entries: Partial<Record<string, string[]>> = locale.vocabulary[section];
  return entries[id]?.[0] ?? id;
}

export function getOccasionName({ lexicon, language }: Locale, occasionId: string): string {
  return lexicon.content.languageFiles[language].occasions[occasionId] ?? occasionId;
}

/** Returns the words of `text` as `language` spells them, or undefined for a word that it lacks. */
export function listSpellings(
  { lexicon }: Locale,
  language: Locale['language'],
  text: string,
): (string | undefined)[] {
  return text.split(' ').map((word) => lexicon.spellings.get(language)?.get(toWordKey(word)));
}
