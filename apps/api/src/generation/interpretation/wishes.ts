import { listRemainders } from './remainders';
import {
  extendSpan,
  getNumber,
  hasClass,
  hasId,
  hasTag,
  isAvailable,
  isContent,
  markUsed,
  type Token,
} from './tokens';

/** Takes the 10 of "10 years" or "10th anniversary". */
export function takeYearCount(tokens: Token[]): string | null {
  const index = tokens.findIndex((token, position) => {
    const next = tokens[position + 1];
    const isCounted =
      hasId(next, 'unit', ['year']) ||
      hasClass(next, 'ordinal') ||
      hasId(next, 'topic', ['milestone', 'anniversary']);
    // The phrasing counts in the plural, so a first anniversary stays in the owner's words.
    return isAvailable(token) && Number(getNumber(token)) > 1 && isCounted;
  });
  if (index < 0) {
    return null;
  }
  const { end } = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => hasId(token, 'unit', ['year']) || hasClass(token, 'ordinal'),
  );
  markUsed(tokens, { start: index, end });
  return String(getNumber(tokens[index]));
}

/** Takes what is left of "wishing all our dear customers a prosperous …", which says nothing new. */
export function takePleasantries(tokens: Token[]): void {
  const remainders = listRemainders(tokens);
  for (const [index, { start, end, words }] of remainders.entries()) {
    const contentWords = words.filter(
      (word) =>
        isContent(word) &&
        !hasClass(word, 'wish', 'relation', 'business', 'titleAfter') &&
        !hasTag(word, 'calendar', 'role', 'picture', 'topic'),
    );
    // "To all customers, engineers and contractors" is one phrase.
    const startsSeries =
      remainders[index + 1]?.continuesSeries &&
      hasClass(words.at(-1), 'relation') &&
      words.length > 1;
    if (contentWords.length === 0 && !startsSeries) {
      markUsed(tokens, { start, end });
    }
  }
}
