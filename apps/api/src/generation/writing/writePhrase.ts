import { joinTokens, type Phrase } from '../interpretation/tokens';
import type { Locale } from './locale';
import { tidyTokens } from './tidyTokens';
import { translateTokens } from './translateTokens';

/**
 * Returns `phrases` in the poster's language if every word of them has a counterpart there, and
 * otherwise in the owner's words, tidied.
 */
export function writePhrases(locale: Locale, phrases: Phrase[]): string[] {
  const tidyPhrases = phrases.map((phrase) => tidyTokens(locale, phrase));
  const translations = tidyPhrases.map((tokens) => translateTokens(locale, tokens));
  const isComplete = translations.flat().every(({ text }) => text);
  return (isComplete ? translations : tidyPhrases).map(joinTokens);
}

export function writePhrase(locale: Locale, phrase: Phrase): string {
  return writePhrases(locale, [phrase]).join('');
}
