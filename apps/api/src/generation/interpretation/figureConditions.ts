import { readAmount, type Amount } from './amounts';
import {
  hasClass,
  hasLeadingClass,
  hasTrailingClass,
  isAvailable,
  isUnknownWord,
  type Span,
  type Token,
} from './tokens';

/** In tokens, with the word "discount". */
const MAX_DISCOUNT_NAME_LENGTH = 3;

/** True for the "advance" of "rent 16000 advance 1 lakh" in any language: it names the next amount. */
function followsNamedPrice(tokens: Token[], index: number): boolean {
  return (
    hasClass(tokens[index], 'condition') &&
    tokens[index - 1]?.kind === 'number' &&
    hasClass(tokens[index - 2], 'price')
  );
}

/** True if the words beside the figure at `start` to `end` change its meaning: "above ₹999". */
export function hasCondition(
  tokens: Token[],
  { start, end }: Span,
  amount: Amount,
  { hasOff, hasUnit }: { hasOff: boolean; hasUnit: boolean },
): boolean {
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const last = tokens[end - 1];
  const hasUpTo =
    hasLeadingClass(previous, 'upTo') || hasTrailingClass(last, 'upTo') || last?.bound === 'until';
  const isLimit = hasUpTo && !hasOff && !amount.isPercent && !amount.digits.includes('–');
  const isAfterCondition =
    isAvailable(previous) &&
    (hasLeadingClass(previous, 'condition') || followsNamedPrice(tokens, start - 1)) &&
    tokens[start - 2]?.key !== '%';
  const leadsNextAmount =
    (hasLeadingClass(next, 'condition') || followsNamedPrice(tokens, end)) &&
    readAmount(tokens, end + 1) !== undefined;
  const isBeforeCondition =
    isAvailable(next) &&
    hasClass(next, 'condition') &&
    !hasOff &&
    (!hasUnit || hasLeadingClass(next, 'condition')) &&
    !hasClass(last, 'starting') &&
    !leadsNextAmount;
  // "10% early bird discount"
  const isNamedDiscount =
    amount.isPercent &&
    !hasOff &&
    isUnknownWord(next) &&
    tokens.slice(end + 1, end + MAX_DISCOUNT_NAME_LENGTH).some((word) => word.key === 'discount');
  return isLimit || isAfterCondition || isBeforeCondition || isNamedDiscount;
}
