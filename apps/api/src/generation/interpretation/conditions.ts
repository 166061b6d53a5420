import type { Figure } from './figures';
import type { Offer } from './offers';
import type { Remainder } from './remainders';
import {
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  type Phrase,
  type Span,
  type Token,
} from './tokens';

/** A phrase whose figure needs its words: "on orders above ₹999". */
export type Condition = { figure: Figure; words: Phrase };

export function listFiguresIn(figures: Figure[], { start, end }: Span): Figure[] {
  return figures.filter((figure) => figure.start < end && figure.end > start);
}

/** Separates the goods of "ई रिक्शा | ₹25,000 डाउन पेमेंट में", where the condition follows its figure. */
export function splitLeadingGoods(
  tokens: Token[],
  figures: Figure[],
  remainder: Remainder,
): Remainder[] {
  const [figure] = listFiguresIn(figures, remainder);
  const index = remainder.words.findIndex((word) => figure && word === tokens[figure.start]);
  const goods = remainder.words.slice(0, Math.max(index, 0));
  const last = goods.at(-1);
  const isSeparable =
    remainder.start === 0 &&
    last !== undefined &&
    !hasTag(last, 'word') &&
    hasTrailingClass(tokens[figure?.end ?? -1], 'condition');
  return figure && isSeparable
    ? [
        { ...remainder, end: figure.start, words: goods },
        { ...remainder, start: figure.start, words: remainder.words.slice(index) },
      ]
    : [remainder];
}

/** A layer has one role, so "10% cashback on bills above ₹999" is a discount and a price. */
export function splitConditions(
  tokens: Token[],
  figures: Figure[],
  remainder: Remainder,
): Condition[] {
  const [first, ...others] = listFiguresIn(figures, remainder);
  const second = others.find(({ role }) => role !== first?.role);
  const { words } = remainder;
  if (!first || !second) {
    return first ? [{ figure: first, words }] : [];
  }
  const gap = tokens.slice(first.end, second.start);
  const firstWord =
    gap.find((token) => hasLeadingClass(token, 'preposition')) ??
    gap.slice(1).findLast((token) => hasLeadingClass(token, 'condition')) ??
    tokens[second.start];
  const index = words.findIndex((word) => word === firstWord);
  return index > 0
    ? [
        { figure: first, words: words.slice(0, index) },
        { figure: second, words: words.slice(index) },
      ]
    : [{ figure: first, words }];
}

/**
 * Pairs the tiers of "10% off above ₹1000, 20% off above ₹2500". Returns no pair unless every one
 * of `conditions` is on the same side of its own discount.
 */
export function pairTiers(offers: Offer[], conditions: Remainder[]): Map<Offer, Remainder> {
  const discounts = offers.filter(({ role }) => role === 'discount');
  const pairings = [
    (offer: Offer, condition: Remainder): boolean => condition.start === offer.end,
    (offer: Offer, condition: Remainder): boolean => condition.end === offer.start,
  ].map((isBeside) =>
    conditions.flatMap((condition) => {
      const offer = discounts.find((discount) => isBeside(discount, condition));
      return offer ? [[offer, condition] as const] : [];
    }),
  );
  const pairs = pairings.find(({ length }) => length === conditions.length);
  return new Map(discounts.length > 1 ? pairs : []);
}
