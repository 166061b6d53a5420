import { listFiguresIn } from './conditions';
import type { Figure } from './figures';
import { listRemainders } from './remainders';
import { splitVerbatim } from './splitVerbatim';
import type { Phrase, Token } from './tokens';

/** A clause as the owner typed it. `role` is that of its first price or discount. */
export type OwnerLine = {
  words: Phrase;
  role: Figure['role'] | 'body';
  continuesSentence: boolean;
};

/** Returns the unused clauses of `tokens` whole and in order. */
export function listOwnerLines(tokens: Token[], figures: Figure[]): OwnerLine[] {
  return splitVerbatim(tokens, listRemainders(tokens), true).map((remainder) => ({
    words: remainder.words,
    role: listFiguresIn(figures, remainder)[0]?.role ?? 'body',
    continuesSentence: remainder.continuesSentence ?? false,
  }));
}
