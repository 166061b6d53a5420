import {
  findTag,
  getNumber,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isDash,
  type Span,
  type Token,
} from './tokens';
import { MULTIPLIERS } from './vocabularySchema';

/** A number with the marks that make it money or a percentage. */
type Amount = Span & {
  digits: string;
  isPercent: boolean;
  isMoney: boolean;
  multiplierId?: string;
};

export type Figure = Span & {
  role: 'price' | 'discount';
  /** The number or range as typed, without its currency or percent sign. */
  digits: string;
  isPercent: boolean;
  multiplierId?: string;
  qualifier: 'upTo' | 'flat' | 'starting' | 'only' | 'none';
  /** The unit of "₹800 per kg". */
  unitId?: string;
  /** False for a bare number, which is a price only in some contexts. */
  isMarked: boolean;
  /** True if the words around the figure change its meaning: "on orders above ₹999". */
  isConditional: boolean;
};

const MIN_BARE_PRICE = 10;
const MIN_PRICE_BEFORE_WORD = 100;
const MAX_CARAT = 24;

function readAmount(tokens: Token[], start: number): Amount | undefined {
  const hasLeadingCurrency = isAvailable(tokens[start]) && hasClass(tokens[start], 'currency');
  const index = hasLeadingCurrency ? start + (tokens[start + 1]?.key === ':' ? 2 : 1) : start;
  const token = tokens[index];
  const value = getNumber(token);
  if (!isAvailable(token) || value === undefined) {
    return undefined;
  }
  const unitTags = tokens[index + 1]?.tags.filter(({ section }) => section === 'unit') ?? [];
  // "5 l" is a volume and "22k" a purity, unless they follow a currency.
  const isAmbiguous =
    unitTags.length > 1 ||
    (tokens[index + 1]?.key === 'k' &&
      value <= MAX_CARAT &&
      (hasTag(tokens[index + 2], 'product') || hasTag(tokens[index - 1], 'product')));
  const multiplierId =
    isAmbiguous && !hasLeadingCurrency && !hasClass(tokens[start - 1], 'starting', 'only')
      ? undefined
      : unitTags.find(({ id }) => MULTIPLIERS.some((multiplier) => multiplier === id))?.id;
  let end = index + (multiplierId ? 2 : 1);
  const isPercent = hasClass(tokens[end], 'percent');
  let isMoney = hasLeadingCurrency;
  while (hasClass(tokens[end], 'currency') && !leadsNextNumber(tokens, end)) {
    isMoney = true;
    end += 1;
  }
  if (token.kind !== 'number' && !isPercent && !isMoney) {
    return undefined;
  }
  const digits = token.kind === 'number' ? token.text : String(value);
  return { start, end: isPercent ? end + 1 : end, digits, isPercent, isMoney, multiplierId };
}

/** True for the "Rs" of "iPhone 15 Rs 59999", and false for that of "120 Rs 2 plates". */
function leadsNextNumber(tokens: Token[], index: number): boolean {
  const [currency, next] = [tokens[index], tokens[index + 1]];
  const canLead =
    currency?.hasSpaceBefore === true && currency.key.length <= 3 && !currency.key.startsWith('/');
  return (
    canLead && next?.kind === 'number' && isAvailable(next) && !hasTag(tokens[index + 2], 'unit')
  );
}

/** Reads "20 to 50%" as one amount. */
function readRange(tokens: Token[], start: number): Amount | undefined {
  const low = readAmount(tokens, start);
  const joiner = low && tokens[low.end];
  const isJoined = isDash(joiner) || joiner?.key === 'to' || hasTrailingClass(joiner, 'from');
  const high = low && isJoined ? readAmount(tokens, low.end + 1) : undefined;
  if (!low || !high) {
    return low;
  }
  const ratio = parseDigits(high.digits) / parseDigits(low.digits);
  const isRange =
    ratio > 1 &&
    ratio <= 20 &&
    (!low.isPercent || high.isPercent) &&
    (!low.multiplierId || low.multiplierId === high.multiplierId);
  const isMoney = low.isMoney || high.isMoney;
  return isRange ? { ...high, start, digits: `${low.digits}–${high.digits}`, isMoney } : low;
}

function parseDigits(digits: string): number {
  return Number.parseFloat(digits.replaceAll(',', ''));
}

function readUnit(tokens: Token[], index: number): { unitId: string; end: number } | undefined {
  const unitIndex = hasClass(tokens[index], 'per') ? index + 1 : index;
  const unitId = isAvailable(tokens[unitIndex])
    ? findTag(tokens[unitIndex], 'unit')?.id
    : undefined;
  return unitId === undefined ? undefined : { unitId, end: unitIndex + 1 };
}

/** Returns the span of `amount` with the words that qualify it, such as "up to" and "off". */
function includeQualifiers(
  tokens: Token[],
  amount: Amount,
  minStart: number,
): Span & { unitId?: string } {
  let { start, end } = amount;
  const isUnitPrice = amount.isMoney || hasClass(tokens[end], 'per');
  let unit = isUnitPrice && !amount.isPercent ? readUnit(tokens, end) : undefined;
  end = unit?.end ?? end;

  function followsFigure(token: Token | undefined): boolean {
    const hasOff = tokens.slice(amount.end, end).some((word) => hasClass(word, 'off'));
    const leadsFigure =
      readAmount(tokens, end + 1) !== undefined &&
      hasLeadingClass(token, 'only', 'starting', 'off') &&
      !amount.isPercent &&
      !hasClass(token, 'off') &&
      hasClass(token, 'starting');
    const isPriceWord =
      !amount.isPercent &&
      !hasOff &&
      (hasClass(token, 'only', 'starting') || hasTrailingClass(token, 'from'));
    const isLinkToOff = hasTrailingClass(token, 'connector') && hasClass(tokens[end + 1], 'off');
    return (
      isAvailable(token) &&
      !leadsFigure &&
      (hasClass(token, 'off') || hasTrailingClass(token, 'upTo') || isPriceWord || isLinkToOff)
    );
  }
  while (followsFigure(tokens[end])) {
    end += 1;
  }
  unit ??= hasClass(tokens[end], 'per') ? readUnit(tokens, end) : undefined;
  end = Math.max(end, unit?.end ?? 0);

  const isDiscount =
    amount.isPercent || tokens.slice(amount.end, end).some((word) => hasClass(word, 'off'));
  function precedesFigure(token: Token | undefined): boolean {
    const isLinkToOff = token?.key === 'of' && hasClass(tokens[start - 2], 'off');
    const isQualifier = isDiscount
      ? hasClass(token, 'flat', 'get', 'only') || hasLeadingClass(token, 'upTo')
      : hasClass(token, 'only') ||
        hasLeadingClass(token, 'starting', 'from') ||
        token?.key === '@' ||
        token?.key === 'at';
    return (
      start > minStart &&
      isAvailable(token) &&
      (isQualifier || isLinkToOff || hasClass(token, 'off'))
    );
  }
  while (precedesFigure(tokens[start - 1])) {
    start -= 1;
  }
  return { start, end, unitId: unit?.unitId };
}

function findQualifier(
  words: Token[],
  role: Figure['role'],
  isRange: boolean,
): Figure['qualifier'] {
  const qualifiers =
    role === 'discount' ? (['upTo', 'flat'] as const) : (['starting', 'only'] as const);
  if (isRange) {
    return 'none';
  }
  if (role === 'price' && words.some((word) => hasClass(word, 'from'))) {
    return 'starting';
  }
  return qualifiers.find((qualifier) => words.some((word) => hasClass(word, qualifier))) ?? 'none';
}

/** False for numbers that count, measure or name something: "24 items", "class 10", "2028". */
function canBePrice(tokens: Token[], amount: Amount, isQualified: boolean): boolean {
  const [previous, token, next] = [
    tokens[amount.start - 1],
    tokens[amount.start],
    tokens[amount.end],
  ];
  const value = parseDigits(amount.digits);
  const isJoinedToWord =
    (previous?.kind === 'word' && !token?.hasSpaceBefore) ||
    (next?.kind === 'word' && !next.hasSpaceBefore) ||
    (next?.key === '+' && !next.hasSpaceBefore);
  const isQuantity = hasTag(next, 'unit') || hasClass(next, 'ordinal', 'relation');
  const isYear = /^20[23]\d$/.test(amount.digits) && !isQualified;
  const isBeforeWord =
    isAvailable(next) && next.kind === 'word' && !hasClass(next, 'only', 'per', 'starting', 'off');
  const isCount =
    isQualified && isBeforeWord && value < MIN_PRICE_BEFORE_WORD && hasClass(previous, 'only');
  return (
    (value >= MIN_BARE_PRICE || amount.multiplierId !== undefined) &&
    !(isJoinedToWord || isQuantity || isYear || isCount) &&
    !hasClass(previous, 'numbering', 'place')
  );
}

function createFigure(tokens: Token[], amount: Amount, minStart: number): Figure | undefined {
  const { start, end, unitId } = includeQualifiers(tokens, amount, minStart);
  const words = tokens.slice(start, end);
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const hasOff = words.some((word) => hasClass(word, 'off'));
  const labelWord = previous?.kind === 'symbol' ? tokens[start - 2] : previous;
  const hasQualifier = words.some(
    (word) => hasClass(word, 'only', 'starting', 'off') || word.key === '@',
  );
  const isQualified =
    hasQualifier ||
    unitId !== undefined ||
    hasClass(labelWord, 'price', 'salary') ||
    amount.multiplierId !== undefined;
  if (!amount.isPercent && !amount.isMoney && !canBePrice(tokens, amount, isQualified)) {
    return undefined;
  }
  const role = amount.isPercent || hasOff ? 'discount' : 'price';
  const isLimit =
    role === 'price' &&
    !amount.digits.includes('–') &&
    (hasLeadingClass(previous, 'upTo') || words.some((word) => hasClass(word, 'upTo')));
  const isConditional =
    isLimit ||
    (isAvailable(previous) &&
      hasClass(previous, 'condition') &&
      !hasTrailingClass(previous, 'condition')) ||
    (!hasOff &&
      isAvailable(next) &&
      hasClass(next, 'condition') &&
      (amount.isPercent || readAmount(tokens, end + 1) === undefined));
  // "100% pure" and "98% marks" are no discounts.
  const isProportion =
    amount.isPercent &&
    !hasOff &&
    !isConditional &&
    (amount.digits === '100' ||
      (isAvailable(next) && next.kind === 'word' && !hasTag(next, 'word', 'topic')));
  if (isProportion) {
    return undefined;
  }
  return {
    start,
    end,
    role,
    digits: amount.digits,
    isPercent: amount.isPercent,
    multiplierId: amount.multiplierId,
    qualifier: findQualifier(words, role, amount.digits.includes('–')),
    unitId,
    isMarked:
      amount.isMoney ||
      (amount.isPercent ? hasOff || isConditional || words.length > 2 : isQualified),
    isConditional,
  };
}

/** Finds every number that may be a price or a discount. */
export function findFigures(tokens: Token[]): Figure[] {
  const figures: Figure[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const amount = readRange(tokens, index);
    const figure = amount && createFigure(tokens, amount, figures.at(-1)?.end ?? 0);
    if (figure) {
      figures.push(figure);
    }
    index = (figure?.end ?? amount?.end ?? index + 1) - 1;
  }
  return figures;
}
