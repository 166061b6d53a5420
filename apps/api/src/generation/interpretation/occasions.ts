import type { LanguageCode } from '@toran/design';
import type { CatalogOccasion } from '../../catalog/content/loadContent';
import type { Figure } from './figures';
import type { Lexicon } from './lexicon';
import { scanTokens } from './scanTokens';
import type { Schedule } from './schedules';
import { hasTag, hasTopic, type Token } from './tokens';
import { MONTHS } from './vocabularySchema';

/** In "Ugadi new year wishes" and "summer Eid sale", the more specific occasion is meant. */
function isGeneral({ id, fixedDate, dates }: CatalogOccasion): boolean {
  return id === 'new-year' || (fixedDate === null && dates.length === 0);
}

/** Of the occasions that share a name, returns the most local one that speakers of `language` observe. */
function readOccasion(lexicon: Lexicon, token: Token, language: LanguageCode): CatalogOccasion[] {
  const occasions = token.tags
    .filter(({ section }) => section === 'occasion')
    .flatMap((tag) => lexicon.content.occasions.filter(({ id }) => id === tag.id));
  const observed = occasions
    .filter(({ languages }) => languages.includes(language))
    .sort((first, second) => first.languages.length - second.languages.length);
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
 * greeting. A phrase, such as "Jai Shri Ram" or "15 August", counts unless goods are named.
 */
export function findOccasionHint(
  lexicon: Lexicon,
  prompt: string,
  tokens: Token[],
  language: LanguageCode,
): string | null {
  const isGreeting = tokens.some((token) => hasTopic(token, 'greeting'));
  const hasProduct = tokens.some((token) => hasTag(token, 'product'));
  const hints = lexicon.hintMatcher
    .tagTokens(scanTokens(prompt))
    .filter(({ key }) => isGreeting || (key.includes(' ') && !hasProduct));
  return findOccasionId(lexicon, hints, language);
}

/** Finds the occasion of "26 January sale", where the date is the name of the sale. */
export function findOccasionByDate(
  lexicon: Lexicon,
  tokens: Token[],
  schedules: Schedule[],
): string | null {
  const dates = schedules
    .filter(
      ({ entries, bound, end }) =>
        entries.length === 1 && bound === 'none' && hasTopic(tokens[end], 'offer'),
    )
    .flatMap(({ entries }) => entries)
    .map(({ monthId, digits = '' }) => {
      const month = String(MONTHS.findIndex((id) => id === monthId) + 1);
      return `${month.padStart(2, '0')}-${digits.padStart(2, '0')}`;
    });
  return (
    lexicon.content.occasions.find(
      ({ fixedDate }) => fixedDate !== null && dates.includes(fixedDate),
    )?.id ?? null
  );
}

/** Pongal is also a dish: "idli 30 pongal 40". */
export function untagPricedOccasions(tokens: Token[], figures: Figure[]): void {
  const prices = figures.filter(({ role }) => role === 'price');
  for (const { start } of prices.slice(1)) {
    const token = tokens[start - 1];
    if (token) {
      token.tags = token.tags.filter(({ section }) => section !== 'occasion');
    }
  }
}
