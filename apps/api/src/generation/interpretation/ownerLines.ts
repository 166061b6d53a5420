import { listFiguresIn } from './conditions';
import type { Figure } from './figures';
import { addCurrencySign } from './offers';
import { listRemainders, type Remainder } from './remainders';
import { releaseSchedule, takeSchedules } from './schedules';
import { splitVerbatim } from './splitVerbatim';
import { hasLeadingClass, type Phrase, type Token } from './tokens';

/** A clause as the owner typed it. `role` is that of its first price or discount. */
export type OwnerLine = {
  words: Phrase;
  role: Figure['role'] | 'body';
  continuesSentence: boolean;
};

/**
 * Ends a line after each price of a list, and between a price and a discount, since a line has one
 * role. A wrong break loses nothing, because the order is kept.
 */
function splitAfterFigures(
  tokens: Token[],
  remainder: Remainder,
  allFigures: Figure[],
): Remainder[] {
  const figures = listFiguresIn(allFigures, remainder);
  const isPlainPrice = ({ role, isConditional }: Figure): boolean =>
    role === 'price' && !isConditional;
  const isList = figures.filter(isPlainPrice).length > 1 && figures[0]?.start !== remainder.start;
  const breaks = figures.flatMap((figure, index) => {
    const next = figures[index + 1];
    if (next && next.role !== figure.role) {
      // English puts the scope of a discount after it.
      return hasLeadingClass(tokens[figure.end], 'preposition') ? next.start : figure.end;
    }
    return isList && isPlainPrice(figure) ? figure.end : [];
  });
  const ends = [...new Set([...breaks, remainder.end])];
  if (ends.length === 1) {
    return [remainder];
  }
  return ends.map((end, index) => {
    const start = ends[index - 1] ?? remainder.start;
    const continuesSentence = index > 0 && !isList;
    return { ...remainder, start, end, words: tokens.slice(start, end), continuesSentence };
  });
}

/** Returns the unused clauses of `tokens` whole and in order. */
export function listOwnerLines(tokens: Token[], figures: Figure[]): OwnerLine[] {
  takeSchedules(tokens).forEach(releaseSchedule);
  figures.filter(({ isMarked }) => isMarked).forEach((figure) => addCurrencySign(tokens, figure));
  const remainders = listRemainders(tokens).flatMap((remainder) =>
    splitAfterFigures(tokens, remainder, figures),
  );
  return splitVerbatim(tokens, remainders, true).map((remainder) => ({
    words: remainder.words,
    role: listFiguresIn(figures, remainder)[0]?.role ?? 'body',
    continuesSentence: remainder.continuesSentence ?? false,
  }));
}
