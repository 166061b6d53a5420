import type { LanguageCode } from '@toran/design';
import type { Lexicon } from './lexicon';
import { hasClass, hasId, hasTag, type Tag, type Token } from './tokens';
import { MONTHS } from './vocabularySchema';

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
