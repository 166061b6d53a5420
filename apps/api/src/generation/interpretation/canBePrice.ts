import type { Amount } from './amounts';
import { MAX_CLOCK_HOUR } from './moments';
import {
  getNumber,
  hasClass,
  hasId,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isDash,
  type Token,
} from './tokens';

const MIN_BARE_PRICE = 10;
export const MIN_PRICE_BEFORE_WORD = 100;
/** After a numbering word or a part of an address, a smaller number is an identifier. */
const MIN_PRICE_AFTER_NAME = 1000;

/** False for numbers that count, measure or name something: "24 items", "class 10", "2028". */
export function canBePrice(tokens: Token[], amount: Amount, isQualified: boolean): boolean {
  const [previous, next] = [tokens[amount.start - 1], tokens[amount.end]];
  const isJoined =
    (previous?.kind === 'word' && !tokens[amount.start]?.hasSpaceBefore) ||
    (next?.hasSpaceBefore === false && (next.kind === 'word' || next.key === '+'));
  const afterNext = tokens[amount.end + 1];
  // In "biryani 180 family pack 499", the family starts the next item.
  const isFamilyPack =
    hasTag(previous, 'product') && (afterNext?.kind === 'number' || hasClass(afterNext, 'measure'));
  const countsPeople = hasClass(next, 'relation') && !isFamilyPack && !hasClass(afterNext, 'only');
  // The "head" of "beard trim 80 head massage 200" starts the next item.
  const startsNextItem = hasId(next, 'unit', ['person']) && hasTag(afterNext, 'product');
  const isBeforeUnit = hasTag(next, 'unit') && !startsNextItem;
  const isQuantity = countsPeople || isBeforeUnit || hasClass(next, 'ordinal', 'measure', 'oClock');
  const isYear = /^20(1[1-9]|[23]\d)$/.test(amount.digits) && !isQualified;
  const isBeforeNoun = isAvailable(next) && next.kind === 'word' && !hasTag(next, 'word');
  const isHourRange =
    amount.value <= MAX_CLOCK_HOUR &&
    (next?.key === 'to' || isDash(next) || hasTrailingClass(next, 'from')) &&
    Number(getNumber(afterNext)) <= MAX_CLOCK_HOUR;
  const isClockTime = /^(1?\d|2[0-3])\.(00|15|30|45)$/.test(amount.digits) && !isQualified;
  const isCount =
    hasClass(previous, 'only') && isBeforeNoun && amount.value < MIN_PRICE_BEFORE_WORD;
  const isLargeEnough =
    amount.value >= MIN_BARE_PRICE || amount.multiplierId !== undefined || hasClass(next, 'per');
  const isIdentifier =
    hasClass(previous, 'numbering', 'place') &&
    (amount.value < MIN_PRICE_AFTER_NAME || /^\d{6}$/.test(amount.digits)) &&
    !amount.multiplierId;
  return (
    isLargeEnough &&
    !isJoined &&
    !isQuantity &&
    !isYear &&
    !isHourRange &&
    !isClockTime &&
    !isCount &&
    !isIdentifier
  );
}
