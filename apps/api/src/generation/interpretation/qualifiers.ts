import { readAmount, type Amount } from './amounts';
import {
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  type Span,
  type Token,
} from './tokens';

/** Reads "per bag" or "/kg", and after money also "kg" alone. Returns the index of the unit. */
function findUnitIndex(tokens: Token[], index: number, isMoney: boolean): number | undefined {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const isPer = isAvailable(token) && hasClass(token, 'per') && isAvailable(next);
  if (isPer && next.kind === 'number' && hasTag(tokens[index + 2], 'unit')) {
    return index + 2;
  }
  if (isPer && token.key === 'per' && /^10+$/.test(next.key)) {
    return index + 1;
  }
  if (isPer && next.kind === 'word') {
    const isPlainPer =
      token.key === '/' ||
      token.key === 'per' ||
      token.tags.some(({ id, isName }) => id === 'per' && isName);
    return hasTag(next, 'unit') || isPlainPer ? index + 1 : undefined;
  }
  const leadsNextItem =
    isAvailable(next) && next.kind === 'number' && !hasTag(tokens[index + 2], 'unit');
  const isUnit = isAvailable(token) && (hasTag(token, 'unit') || hasClass(token, 'measure'));
  return isMoney && isUnit && !leadsNextItem ? index : undefined;
}

function isTrailingQualifier(tokens: Token[], index: number, isDiscount: boolean): boolean {
  const token = tokens[index];
  const isLinkToOff = hasTrailingClass(token, 'connector') && hasClass(tokens[index + 1], 'off');
  // "Starting" and "save" belong to the amount after them, and "off" to the one before.
  const canLead =
    hasLeadingClass(token, 'starting') ||
    (hasLeadingClass(token, 'off') && token?.key !== 'off' && !isDiscount);
  const leadsNextAmount = canLead && readAmount(tokens, index + 1) !== undefined;
  // The "only" of "₹9000 only for families" restricts the customers.
  const customerIndex = tokens[index + 1]?.key === 'for' ? index + 2 : index + 1;
  const restrictsCustomers = hasClass(tokens[customerIndex], 'relation');
  // The "only" of "₹180 only 50 plates" limits the quantity.
  const limitsQuantity =
    tokens[index + 1]?.kind === 'number' &&
    (hasTag(tokens[index + 2], 'unit') || hasClass(tokens[index + 2], 'measure'));
  const restrictsChannel = tokens[index + 1]?.key === 'on';
  const isRestriction = restrictsCustomers || restrictsChannel || limitsQuantity;
  const isPriceWord =
    (hasClass(token, 'only') && !isRestriction) ||
    hasClass(token, 'starting') ||
    hasTrailingClass(token, 'from', 'underway');
  const isDiscountWord = hasClass(token, 'off') || hasTrailingClass(token, 'upTo') || isLinkToOff;
  return isAvailable(token) && !leadsNextAmount && (isDiscountWord || (isPriceWord && !isDiscount));
}

function isLeadingQualifier(tokens: Token[], index: number, isDiscount: boolean): boolean {
  const token = tokens[index];
  const isLinkToOff = token?.key === 'of' && hasClass(tokens[index - 1], 'off');
  const isQualifier = isDiscount
    ? hasClass(token, 'flat', 'get') || hasLeadingClass(token, 'upTo')
    : hasLeadingClass(token, 'starting', 'from') ||
      (hasTrailingClass(token, 'starting') && !hasClass(token, 'from')) ||
      token?.key === '@' ||
      token?.key === 'at';
  return isAvailable(token) && (isQualifier || isLinkToOff || hasClass(token, 'off', 'only'));
}

/** True for the "kilo" of "laddu kilo 300", and false for that of "half kilo 300". */
function isLeadingUnit(tokens: Token[], index: number): boolean {
  const isUnit =
    hasId(tokens[index], 'unit', ['kg', 'litre', 'dozen']) || hasClass(tokens[index], 'rateUnit');
  return isUnit && hasTag(tokens[index - 1], 'product');
}

/** Returns the span of `amount` with the words that qualify it, such as "up to" and "off". */
export function includeQualifiers(
  tokens: Token[],
  amount: Amount,
  minStart: number,
): Span & { unit?: Token; unitCount?: string } {
  let { start, end } = amount;
  let unit: Token | undefined;
  let unitCount: string | undefined;
  let isDiscount = amount.isPercent;
  for (;;) {
    const unitIndex =
      unit || isDiscount
        ? undefined
        : findUnitIndex(tokens, end, amount.isMoney && end === amount.end);
    if (unitIndex !== undefined) {
      unit = tokens[unitIndex];
      unitCount = unitIndex === end + 2 ? tokens[end + 1]?.text : undefined;
      end = unitIndex + 1;
    } else if (isTrailingQualifier(tokens, end, isDiscount)) {
      isDiscount ||= hasClass(tokens[end], 'off');
      end += 1;
    } else {
      break;
    }
  }
  while (start > minStart && isLeadingQualifier(tokens, start - 1, isDiscount)) {
    start -= 1;
  }
  if (!unit && !isDiscount && start > minStart && isLeadingUnit(tokens, start - 1)) {
    return { start: start - 1, end, unit: tokens[start - 1] };
  }
  return { start, end, unit, unitCount };
}
