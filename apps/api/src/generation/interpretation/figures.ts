import { readAmount, type Amount } from './amounts';
import { includeQualifiers } from './qualifiers';
import {
  getNumber,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isDash,
  isUnknownWord,
  type Span,
  type Token,
} from './tokens';

export type Figure = Span & {
  role: 'price' | 'discount';
  /** The number or range as typed, without its currency or percent sign. */
  digits: string;
  /** The first number of `digits`. */
  value: number;
  isPercent: boolean;
  multiplierId?: string;
  qualifier: 'upTo' | 'flat' | 'starting' | 'only' | 'none';
  /** The unit of "₹800 per kg". */
  unit?: Token;
  /** The 10 of "₹72,500 per 10 g". */
  unitCount?: string;
  /** False for a bare number, which is a price only in some contexts. */
  isMarked: boolean;
  /** True if the words around the figure change its meaning: "on orders above ₹999". */
  isConditional: boolean;
};

/** In tokens, with the word "discount". */
const MAX_DISCOUNT_NAME_LENGTH = 3;
const MAX_HOUR = 12;
const MIN_BARE_PRICE = 10;
const MIN_PRICE_BEFORE_WORD = 100;
/** "iPhone 17" is a model, and "iPhone 59999" a price. */
const MIN_PRICE_AFTER_NAME = 1000;

function findQualifier(words: Token[], role: Figure['role']): Figure['qualifier'] {
  if (
    role === 'price' &&
    words.some((word) => word.bound === 'from' || hasClass(word, 'from', 'underway'))
  ) {
    return 'starting';
  }
  if (role === 'discount' && words.some(({ bound }) => bound === 'until')) {
    return 'upTo';
  }
  const qualifiers =
    role === 'discount' ? (['upTo', 'flat'] as const) : (['starting', 'only'] as const);
  return qualifiers.find((qualifier) => words.some((word) => hasClass(word, qualifier))) ?? 'none';
}

/** False for numbers that count, measure or name something: "24 items", "class 10", "2028". */
function canBePrice(tokens: Token[], amount: Amount, isQualified: boolean): boolean {
  const [previous, next] = [tokens[amount.start - 1], tokens[amount.end]];
  const isJoined =
    (previous?.kind === 'word' && !tokens[amount.start]?.hasSpaceBefore) ||
    (next?.hasSpaceBefore === false && (next.kind === 'word' || next.key === '+'));
  // In "biryani 180 family pack 499", the family starts the next item.
  const afterNext = tokens[amount.end + 1];
  const countsPeople =
    hasClass(next, 'relation') &&
    !(
      hasTag(previous, 'product') &&
      (afterNext?.kind === 'number' || hasClass(afterNext, 'measure'))
    );
  // The "head" of "beard trim 80 head massage 200" starts the next item.
  const isBeforeUnit =
    hasTag(next, 'unit') && !(hasId(next, 'unit', ['person']) && hasTag(afterNext, 'product'));
  const isQuantity = countsPeople || isBeforeUnit || hasClass(next, 'ordinal', 'measure', 'oClock');
  const isYear = /^20(1[1-9]|[23]\d)$/.test(amount.digits) && !isQualified;
  const isBeforeNoun = isAvailable(next) && next.kind === 'word' && !hasTag(next, 'word');
  const isHourRange =
    amount.value <= MAX_HOUR &&
    (next?.key === 'to' || isDash(next) || hasTrailingClass(next, 'from')) &&
    Number(getNumber(tokens[amount.end + 1])) <= MAX_HOUR;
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

/** True for the "advance" of "rent 16000 advance 1 lakh" in any language: it names the next amount. */
function followsNamedPrice(tokens: Token[], index: number): boolean {
  return (
    hasClass(tokens[index], 'condition') &&
    tokens[index - 1]?.kind === 'number' &&
    hasClass(tokens[index - 2], 'price')
  );
}

function hasCondition(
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
    !hasClass(tokens[end - 1], 'starting') &&
    !leadsNextAmount;
  // "10% early bird discount"
  const isNamedDiscount =
    amount.isPercent &&
    !hasOff &&
    isUnknownWord(next) &&
    tokens.slice(end + 1, end + MAX_DISCOUNT_NAME_LENGTH).some((word) => word.key === 'discount');
  return isLimit || isAfterCondition || isBeforeCondition || isNamedDiscount;
}

function createFigure(tokens: Token[], amount: Amount, minStart: number): Figure | undefined {
  const { start, end, unit, unitCount } = includeQualifiers(tokens, amount, minStart);
  const words = tokens.slice(start, end);
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const hasOff = words.some((word) => hasClass(word, 'off'));
  const name = previous?.kind === 'symbol' ? tokens[start - 2] : previous;
  const isQualified =
    words.some((word) => hasClass(word, 'only', 'starting', 'off', 'flat') || word.key === '@') ||
    hasClass(name, 'price') ||
    (hasClass(name, 'salary') && amount.value >= MIN_PRICE_BEFORE_WORD) ||
    (amount.isPercent
      ? words.some((word) => hasClass(word, 'upTo'))
      : unit !== undefined || amount.multiplierId !== undefined);
  const isConditional = hasCondition(tokens, { start, end }, amount, {
    hasOff,
    hasUnit: unit !== undefined,
  });
  // "100% pure" and "98% marks" are no discounts.
  const isBeforeNoun =
    isAvailable(next) &&
    next.kind === 'word' &&
    (!hasTag(next, 'word', 'topic') || hasClass(next, 'measure'));
  const isProportion =
    !hasOff && !isConditional && (amount.value === 100 || (isBeforeNoun && !isQualified));
  if (
    amount.isPercent ? isProportion : !amount.isMoney && !canBePrice(tokens, amount, isQualified)
  ) {
    return undefined;
  }
  const role = amount.isPercent || hasOff ? 'discount' : 'price';
  const { digits, value, isPercent, multiplierId } = amount;
  const qualifier = digits.includes('–') ? 'none' : findQualifier(words, role);
  const isMarked = amount.isMoney || isQualified || (isPercent && isConditional);
  return {
    start,
    end,
    role,
    digits,
    value,
    isPercent,
    multiplierId,
    qualifier,
    unit,
    unitCount,
    isMarked,
    isConditional,
  };
}

/** Finds every number that may be a price or a discount. */
export function findFigures(tokens: Token[]): Figure[] {
  const figures: Figure[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const amount = readAmount(tokens, index);
    const figure = amount && createFigure(tokens, amount, figures.at(-1)?.end ?? 0);
    if (figure) {
      figures.push(figure);
    }
    index = (figure?.end ?? amount?.end ?? index + 1) - 1;
  }
  return figures;
}
