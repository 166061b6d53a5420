import { readAmount, type Amount } from './amounts';
import { canBePrice, MIN_PRICE_BEFORE_WORD } from './canBePrice';
import { hasCondition } from './figureConditions';
import { includeQualifiers } from './qualifiers';
import { hasClass, hasTag, isAvailable, type Span, type Token } from './tokens';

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
  // Neither is a charge of "only 8%".
  const isCharge =
    words.some((word) => hasClass(word, 'only')) || hasClass(tokens[start - 1], 'price');
  const isProportion =
    !hasOff &&
    !isConditional &&
    (amount.value === 100 || isCharge || (isBeforeNoun && !isQualified));
  const isFigure = amount.isPercent
    ? !isProportion
    : amount.isMoney || canBePrice(tokens, amount, isQualified);
  if (!isFigure) {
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
  let index = 0;
  while (index < tokens.length) {
    const amount = readAmount(tokens, index);
    const figure = amount && createFigure(tokens, amount, figures.at(-1)?.end ?? 0);
    if (figure) {
      figures.push(figure);
    }
    index = figure?.end ?? amount?.end ?? index + 1;
  }
  return figures;
}
