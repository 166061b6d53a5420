import {
  findTag,
  getNumber,
  hasClass,
  hasId,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isDash,
  isUnknownWord,
  type Span,
  type Token,
} from './tokens';
import { MULTIPLIERS } from './vocabularySchema';

/** A number or a range, with the marks that make it money or a percentage. */
export type Amount = Span & {
  digits: string;
  /** The first number of `digits`. */
  value: number;
  isPercent: boolean;
  isMoney: boolean;
  multiplierId?: string;
};

const CARATS = [14, 18, 22, 24];
const MIN_RATE = 100;
/** A larger number before "kg" or "month" is a price. */
const MAX_QUANTITY = 999;
const MIN_LISTED_RATE = 20;
const MAX_RANGE_RATIO = 20;
const MAX_LEADING_CURRENCY_LENGTH = 3;

/** "5 l" may be a volume, and "22k gold" is a purity. */
function readMultiplierId(tokens: Token[], index: number, isMoney: boolean): string | undefined {
  const unit = tokens[index + 1];
  const unitIds = new Set(
    unit?.tags.filter(({ section }) => section === 'unit').map(({ id }) => id),
  );
  const isCarat =
    unit?.key === 'k' &&
    CARATS.includes(Number(getNumber(tokens[index]))) &&
    tokens.some((token) => hasId(token, 'product', ['gold', 'jewellery']));
  const isAmbiguous =
    unitIds.size > 1 && !isMoney && !hasClass(tokens[index - 1], 'starting', 'only', 'from');
  return isCarat || isAmbiguous ? undefined : MULTIPLIERS.find((id) => unitIds.has(id));
}

/** True for the "Rs" of "iPhone 15 Rs 59999", and false for that of "120 Rs 2 plates". */
function leadsNextNumber(tokens: Token[], index: number): boolean {
  const [currency, next] = [tokens[index], tokens[index + 1]];
  const canLead =
    currency?.hasSpaceBefore === true &&
    currency.key.length <= MAX_LEADING_CURRENCY_LENGTH &&
    !currency.key.startsWith('/');
  const isQuantity =
    (findTag(tokens[index + 2], 'unit') && !hasId(tokens[index + 2], 'unit', MULTIPLIERS)) ||
    (Number(getNumber(next)) < MIN_LISTED_RATE && Number(getNumber(tokens[index - 1])) >= MIN_RATE);
  return (
    canLead &&
    isAvailable(next) &&
    next.kind === 'number' &&
    !isQuantity &&
    !hasClass(tokens[index + 2], 'percent')
  );
}

function isBeforeRateUnit(tokens: Token[], index: number): boolean {
  return tokens[index]?.kind === 'number' && hasId(tokens[index + 1], 'unit', ['kg', 'dozen']);
}

/** True for "jalebi 200 kilo" and "tomato 40 kg onion 30 kg", and false for "rice 25 kg bag". */
function isRateOfGoods(tokens: Token[], index: number, value: number): boolean {
  const previous = tokens[index - 1];
  const isInList = tokens.some((_, other) => other !== index && isBeforeRateUnit(tokens, other));
  return (
    isBeforeRateUnit(tokens, index) &&
    (hasTag(previous, 'product', 'style') || isUnknownWord(previous)) &&
    !hasClass(tokens[index + 2], 'measure', 'preposition', 'postposition', 'price', 'only') &&
    !tokens.some((token) => hasClass(token, 'currency')) &&
    value >= (isInList ? MIN_LISTED_RATE : MIN_RATE)
  );
}

/** True for the bare numbers of "fees 1500 month" and "silver 91000 kilo". */
function isRate(tokens: Token[], index: number, value: number): boolean {
  const unit = tokens[index + 1];
  const isPriceNext =
    (tokens[index + 2]?.kind === 'number' && !hasTag(tokens[index + 3], 'unit')) ||
    hasClass(tokens[index + 2], 'currency');
  const isNamedRate =
    value >= MIN_RATE &&
    hasClass(tokens[index - 1], 'price', 'salary') &&
    hasId(unit, 'unit', ['kg', 'litre', 'day', 'month', 'year']);
  const isTooLarge = value > MAX_QUANTITY && hasId(unit, 'unit', ['kg', 'month']);
  const isMarketRate =
    value >= MIN_RATE &&
    hasClass(unit, 'rateUnit') &&
    tokens.some((token) => hasTopic(token, 'rates'));
  return (
    !isPriceNext &&
    (isMarketRate || isNamedRate || isTooLarge || isRateOfGoods(tokens, index, value))
  );
}

function readSingleAmount(tokens: Token[], start: number): Amount | undefined {
  const hasLeadingCurrency = isAvailable(tokens[start]) && hasClass(tokens[start], 'currency');
  const index = hasLeadingCurrency ? start + (tokens[start + 1]?.key === ':' ? 2 : 1) : start;
  const token = tokens[index];
  const value = getNumber(token);
  if (!isAvailable(token) || value === undefined) {
    return undefined;
  }
  const multiplierId = readMultiplierId(tokens, index, hasLeadingCurrency);
  let end = index + (multiplierId ? 2 : 1);
  const isPercent = hasClass(tokens[end], 'percent');
  let isMoney = hasLeadingCurrency || isRate(tokens, index, value);
  while (hasClass(tokens[end], 'currency') && !leadsNextNumber(tokens, end)) {
    isMoney = true;
    end += 1;
  }
  if (token.kind !== 'number' && !isPercent && !isMoney) {
    return undefined;
  }
  const digits = token.kind === 'number' ? token.text : String(value);
  return { start, end: isPercent ? end + 1 : end, digits, value, isPercent, isMoney, multiplierId };
}

/** Reads "Rs.499/-", "2.5 lakh", "fifty percent" or "20 to 50%". */
export function readAmount(tokens: Token[], start: number): Amount | undefined {
  const low = readSingleAmount(tokens, start);
  const joiner = low && tokens[low.end];
  const isJoined = isDash(joiner) || joiner?.key === 'to' || hasTrailingClass(joiner, 'from');
  const high = low && isJoined ? readSingleAmount(tokens, low.end + 1) : undefined;
  if (!low || !high) {
    return low;
  }
  const hasSameUnit =
    (!low.isPercent || high.isPercent) &&
    (!low.multiplierId || low.multiplierId === high.multiplierId);
  const isRange =
    hasSameUnit && high.value > low.value && high.value <= low.value * MAX_RANGE_RATIO;
  const digits = `${low.digits}–${high.digits}`;
  return isRange
    ? { ...high, start, digits, value: low.value, isMoney: low.isMoney || high.isMoney }
    : low;
}
