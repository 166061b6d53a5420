import type { LanguageCode } from '@toran/design';
import type { CatalogOccasion } from '../../catalog/content/loadContent';
import type { Lexicon } from './lexicon';
import { scanTokens } from './scanTokens';
import { hasTopic, type Token } from './tokens';

/** In "Ugadi new year wishes" and "summer Eid sale", the more specific occasion is meant. */
function isGeneral({ id, fixedDate, dates }: CatalogOccasion): boolean {
  return id === 'new-year' || (fixedDate === null && dates.length === 0);
}

/** Of the occasions that share a name, returns the first that speakers of `language` observe. */
function readOccasion(lexicon: Lexicon, token: Token, language: LanguageCode): CatalogOccasion[] {
  const occasions = token.tags
    .filter(({ section }) => section === 'occasion')
    .flatMap((tag) => lexicon.content.occasions.filter(({ id }) => id === tag.id));
  const observed = occasions.filter(({ languages }) => languages.includes(language));
  return [...observed, ...occasions].slice(0, 1);
}

export function findOccasionId(
  lexicon: Lexicon,
  tokens: Token[],
  language: LanguageCode,
): string | null {
  const occasions = tokens.flatMap((token) => readOccasion(lexicon, token, language));
  return (occasions.find((occasion) => !isGeneral(occasion)) ?? occasions[0])?.id ?? null;
}

/**
 * Finds an occasion by the catalog's search terms. One word, such as "mother", counts only in a
 * greeting; a phrase, such as "Jai Shri Ram", counts alone unless it is a date.
 */
export function findOccasionHint(
  lexicon: Lexicon,
  prompt: string,
  tokens: Token[],
  language: LanguageCode,
): string | null {
  const isGreeting = tokens.some((token) => hasTopic(token, 'greeting'));
  const hints = lexicon.hintMatcher
    .tagTokens(scanTokens(prompt))
    .filter(({ key }) => isGreeting || (key.includes(' ') && !/\d/.test(key)));
  return findOccasionId(lexicon, hints, language);
}
