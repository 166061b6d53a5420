import { trimPhrase } from './remainders';
import {
  extendSpan,
  getNumber,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isContent,
  markUsed,
  type Phrase,
  type Span,
  type Token,
} from './tokens';

type DealTerms = Span & { bought: Phrase; free: Phrase };

/** "Buy 2 get 1 free". */
export type Deal = DealTerms & {
  words: Phrase;
  /** With several deals, what each applies to: "on shirts". */
  scope?: Phrase;
};

const MAX_SIDE_LENGTH = 5;
const MAX_GIFT_LENGTH = 2;
const MAX_PLUS_COUNT = 5;

function createCount(count: number): Token {
  const text = String(count);
  return { kind: 'number', text, key: text, hasSpaceBefore: true, tags: [], isUsed: true };
}

function toDigits(word: Token): Token {
  const count = word.kind === 'word' ? getNumber(word) : undefined;
  return count === undefined ? word : createCount(count);
}

/** Writes number words as digits, and drops connectors. */
function toSide(words: Token[]): Phrase {
  return words.flatMap((word, index) => {
    if (index === 0 && hasTag(word, 'number')) {
      return [toDigits(word)];
    }
    const isEdge = index === 0 || index === words.length - 1;
    return isEdge && !isContent(word) && !hasClass(word, 'currency') ? [] : [word];
  });
}

function isSideWord(token: Token): boolean {
  return (
    isAvailable(token) &&
    !hasTag(token, 'topic', 'occasion') &&
    !hasClass(token, 'buy', 'get', 'free')
  );
}

/** Reads "buy 2 shirts get 1 tie free" or "… get free tie", from the index of "buy". */
function readEnglishDeal(tokens: Token[], start: number): DealTerms | undefined {
  const boughtEnd = extendSpan(tokens, { start, end: start + 1 }, isSideWord).end;
  const getIndex = tokens[boughtEnd]?.key === ',' ? boughtEnd + 1 : boughtEnd;
  if (
    !hasClass(tokens[getIndex], 'get') ||
    boughtEnd === start + 1 ||
    boughtEnd - start > MAX_SIDE_LENGTH + 1
  ) {
    return undefined;
  }
  const bought = toSide(tokens.slice(start + 1, boughtEnd));
  const freeEnd = extendSpan(tokens, { start: getIndex, end: getIndex + 1 }, isSideWord).end;
  const free = tokens.slice(getIndex + 1, freeEnd);
  // In "get 1 and a cover free", the cover is a second gift.
  const isOneGift =
    free.length > 0 &&
    free.length <= MAX_SIDE_LENGTH &&
    !(free[0]?.kind === 'number' && hasClass(free[1], 'and'));
  if (hasClass(tokens[freeEnd], 'free') && isOneGift) {
    return { start, end: freeEnd + 1, bought, free: toSide(free) };
  }
  const gift = tokens.slice(
    freeEnd + 1,
    extendSpan(tokens, { start: freeEnd, end: freeEnd + 1 }, isSideWord).end,
  );
  const isGift = gift.length > 0 && gift.length <= MAX_GIFT_LENGTH && gift.every(isContent);
  if (hasClass(tokens[freeEnd], 'free') && free.length === 0 && isGift) {
    return { start, end: freeEnd + 1 + gift.length, bought, free: toSide(gift) };
  }
  const isCount =
    Number(getNumber(free[0])) <= MAX_PLUS_COUNT &&
    !free.some((word) => hasClass(word, 'percent', 'off', 'currency'));
  return isCount ? { start, end: getIndex + 2, bought, free: toSide(free.slice(0, 1)) } : undefined;
}

/** Reads "2 किलो लेने पर 1 फ़्री", from the index of "लेने पर". */
function readIndianDeal(tokens: Token[], buyIndex: number): DealTerms | undefined {
  const freeStart = buyIndex + (tokens[buyIndex + 1]?.key === ',' ? 2 : 1);
  const span = extendSpan(tokens, { start: buyIndex, end: freeStart }, isSideWord);
  const before = tokens.slice(span.start, buyIndex);
  const countIndex = before.findLastIndex((word) => getNumber(word) !== undefined);
  const bought = before.slice(Math.max(countIndex, 0));
  const free = tokens.slice(freeStart, span.end);
  const isDeal =
    [bought, free].every(({ length }) => length > 0 && length <= MAX_SIDE_LENGTH) &&
    !bought.some((word) => hasClass(word, 'currency'));
  if (!isDeal || !hasClass(tokens[span.end], 'free')) {
    return undefined;
  }
  const end = span.end + (hasClass(tokens[span.end + 1], 'get') ? 2 : 1);
  return { start: buyIndex - bought.length, end, bought: toSide(bought), free: toSide(free) };
}

/** Reads "1+1 offer" and "2 pe 1 free". */
function readShortDeal(tokens: Token[], start: number): DealTerms | undefined {
  const [bought, free] = [getNumber(tokens[start]), getNumber(tokens[start + 2])];
  const [joiner, next] = [tokens[start + 1], tokens[start + 3]];
  const isFree = hasClass(next, 'free');
  const isDeal =
    joiner?.key === '+'
      ? isFree || hasTag(next, 'topic') || !isAvailable(next)
      : isFree && hasClass(joiner, 'postposition');
  if (bought === undefined || free === undefined || free > MAX_PLUS_COUNT || !isDeal) {
    return undefined;
  }
  const end = start + (isFree ? 4 : 3);
  return { start, end, bought: [createCount(bought)], free: [createCount(free)] };
}

function readDeal(tokens: Token[], index: number): DealTerms | undefined {
  const token = tokens[index];
  if (hasClass(token, 'buyOneGetOne')) {
    const end = index + (hasClass(tokens[index + 1], 'free') ? 2 : 1);
    return { start: index, end, bought: [createCount(1)], free: [createCount(1)] };
  }
  if (hasLeadingClass(token, 'buy')) {
    return readEnglishDeal(tokens, index);
  }
  return hasTrailingClass(token, 'buy')
    ? readIndianDeal(tokens, index)
    : readShortDeal(tokens, index);
}

function takeScope(tokens: Token[], { end }: Deal): Phrase {
  const span = { start: end, end: extendSpan(tokens, { start: end, end }, isAvailable).end };
  if (tokens[end]?.key !== 'on') {
    return [];
  }
  markUsed(tokens, span);
  return trimPhrase(tokens.slice(span.start, span.end));
}

export function takeDeals(tokens: Token[]): Deal[] {
  const deals = tokens.flatMap((token, index) => {
    const deal = isAvailable(token) ? readDeal(tokens, index) : undefined;
    if (deal) {
      markUsed(tokens, deal);
    }
    return deal ? { ...deal, words: tokens.slice(deal.start, deal.end).map(toDigits) } : [];
  });
  return deals.length > 1
    ? deals.map((deal) => ({ ...deal, scope: takeScope(tokens, deal) }))
    : deals;
}
