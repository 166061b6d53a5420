import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import type { Lexicon } from './lexicon';
import { hasClass, hasId, hasTag, type Tag, type Token } from './tokens';
import { MONTHS } from './vocabularySchema';
import { isLatin } from './wordIndex';

/** In words of the prompt. */
const POSTER_LANGUAGE_WEIGHT = 1;
const MIN_DOMINANT_COUNT = 4;

function filterTags(token: Token, isKept: (tag: Tag) => boolean): Token {
  return { ...token, tags: token.tags.filter(isKept) };
}

/** True if the token at `index` follows an amount and has no price of its own after it. */
function endsAmount(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const isAfterAmount =
    hasClass(previous, 'percent', 'currency', 'upTo') ||
    (previous?.kind === 'number' && hasClass(tokens[index - 2], 'currency'));
  return isAfterAmount && next?.kind !== 'number' && !hasClass(next, 'currency');
}

function hasWordOnlyOf(tokens: Token[], language: Tag['language']): boolean {
  return tokens.some(
    ({ tags }) => tags.length > 0 && tags.every((tag) => tag.language === language),
  );
}

/**
 * "Kale" is black in Hindi and a vegetable in English. A word of a vocabulary's `homographs` has
 * that meaning only if `posterLanguage` or another word of the prompt is of that language.
 */
export function resolveLatinHomographs(
  { vocabularies }: Lexicon,
  tokens: Token[],
  posterLanguage?: LanguageCode,
): Token[] {
  return tokens.map((token) =>
    filterTags(token, ({ language }) => {
      if (!vocabularies[language].homographs.includes(token.key) || language === posterLanguage) {
        return true;
      }
      const otherTokens = tokens.filter((other) => other.key !== token.key);
      return hasWordOnlyOf(otherTokens, language);
    }),
  );
}

/** Returns how many words of `tokens` are of `language` and not also English. */
function countLanguageWords(tokens: Token[], language: LanguageCode): number {
  return tokens.filter(
    ({ tags }) =>
      tags.some((tag) => tag.language === language) && !tags.some((tag) => tag.language === 'en'),
  ).length;
}

/**
 * Removes the meanings that a Latin word has in a language which the prompt does not use. "Udyam"
 * is a misspelt Telugu "morning" only among Telugu words, and "aata" is no Hindi flour in Marathi.
 */
export function removeUnlikelyLanguages(tokens: Token[], posterLanguage?: LanguageCode): Token[] {
  const counts = new Map(
    LANGUAGE_CODES.map((language) => [
      language,
      countLanguageWords(tokens, language) +
        (language === posterLanguage ? POSTER_LANGUAGE_WEIGHT : 0),
    ]),
  );
  const maxCount = Math.max(
    ...LANGUAGE_CODES.map((code) => (code === 'en' ? 0 : (counts.get(code) ?? 0))),
  );
  return tokens.map((token) =>
    filterTags(token, ({ language, section }) => {
      const count = counts.get(language) ?? 0;
      const isForeignProduct = section === 'product' && maxCount >= MIN_DOMINANT_COUNT;
      const isLikely = count > 1 || !(token.isInflected || isForeignProduct);
      return language === 'en' || section === 'occasion' || !isLatin(token.text) || isLikely;
    }),
  );
}

/** Selects one meaning of each word that has different meanings in two languages of one script. */
export function resolveHomographs(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    // "सूट" is a discount in Marathi, and a suit in Hindi.
    if (hasClass(token, 'off') && hasTag(token, 'product')) {
      const section = endsAmount(tokens, index) ? 'word' : 'product';
      return filterTags(token, (tag) => tag.section === section);
    }
    // "मे" is May in Marathi, and a spelling of the postposition "में" in Hindi.
    if (hasClass(token, 'postposition') && hasId(token, 'calendar', MONTHS)) {
      const isMonth = token.tags.some(
        ({ section, language }) => section === 'calendar' && hasWordOnlyOf(tokens, language),
      );
      return filterTags(token, ({ section }) => section === (isMonth ? 'calendar' : 'word'));
    }
    return token;
  });
}
