import type { Lexicon } from './lexicon';
import { listRemainders } from './remainders';
import {
  extendSpan,
  getNumber,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isContent,
  joinTokens,
  listSpans,
  markUsed,
  type Phrase,
  type Span,
  type Token,
} from './tokens';

const MAX_NAME_LENGTH = 4;

export function isCapitalized({ text }: Token): boolean {
  return /^\p{Lu}\p{Ll}/u.test(text);
}

/** A name may also be a colour, a flower or a festival: Lal, Rose, Rakhi. */
function canBeName(token: Token): boolean {
  const isOtherWord = hasTag(token, 'word', 'topic', 'role', 'calendar', 'unit', 'perk', 'event');
  const isProduct = hasTag(token, 'product') && !isCapitalized(token);
  return isAvailable(token) && token.kind === 'word' && !isOtherWord && !isProduct;
}

/** Takes "from all of us at Sri Stores" and "शर्मा परिवार की ओर से". */
export function takeSender(tokens: Token[]): Phrase {
  const index = tokens.findIndex((token) => isAvailable(token) && hasClass(token, 'sender'));
  if (index < 0) {
    return [];
  }
  const clause = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) =>
      isAvailable(token) &&
      !hasTag(token, 'topic', 'occasion') &&
      !hasTrailingClass(token, 'titleAfter') &&
      token.key !== 'to',
  );
  const isLeading = hasLeadingClass(tokens[index], 'sender');
  const span = isLeading
    ? { start: index, end: clause.end }
    : { start: clause.start, end: index + 1 };
  markUsed(tokens, span);
  const words = tokens.slice(span.start, span.end);
  return words.length > 1 ? words : [];
}

/** Takes the 10 of "10 years" or "10th anniversary". */
export function takeYearCount(tokens: Token[]): string | null {
  const index = tokens.findIndex((token, position) => {
    const next = tokens[position + 1];
    const isCounted =
      hasId(next, 'unit', ['year']) ||
      hasClass(next, 'ordinal') ||
      hasId(next, 'topic', ['milestone', 'anniversary']);
    return isAvailable(token) && getNumber(token) !== undefined && isCounted;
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

function scoreName(tokens: Token[], { start, end }: Span): number {
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const clues = [
    hasClass(previous, 'titleBefore') || hasClass(next, 'titleAfter'),
    start > 0 && tokens.slice(start, end).every(isCapitalized),
    hasTag(previous, 'topic', 'role') ||
      hasClass(previous, 'relation', 'wish') ||
      previous?.key === 'to',
    hasTag(next, 'topic') || hasTrailingClass(next, 'connector'),
  ];
  return clues.filter(Boolean).length;
}

/** Returns the runs of words that may be a name. Capitals, where typed, delimit a name. */
function listNameSpans(tokens: Token[]): Span[] {
  return listSpans(tokens, canBeName).flatMap((span) => {
    const capitalizedSpans = listSpans(
      tokens,
      (token, index) => index >= span.start && index < span.end && isCapitalized(token),
    );
    if (capitalizedSpans.length > 0) {
      return capitalizedSpans;
    }
    const isAfterCue = hasTag(tokens[span.start - 1], 'topic');
    const shortSpan = isAfterCue
      ? { start: span.start, end: span.start + 1 }
      : { start: span.end - 1, end: span.end };
    return [span.end - span.start < MAX_NAME_LENGTH ? span : shortSpan];
  });
}

function removeNameEnding(lexicon: Lexicon, name: string): string {
  const endings = Object.values(lexicon.vocabularies).flatMap(({ nameEndings }) =>
    Object.entries(nameEndings),
  );
  const [ending, replacement] = endings
    .filter(([text]) => name.endsWith(text) && name.length > text.length + 1)
    .sort(([first], [second]) => second.length - first.length)[0] ?? ['', ''];
  return name.slice(0, name.length - ending.length) + replacement;
}

/** Takes the name of the person or couple that a wish addresses, with its honorifics. */
export function takePersonName(lexicon: Lexicon, tokens: Token[]): string | null {
  const spans = listNameSpans(tokens);
  const [best] = spans.toSorted(
    (first, second) => scoreName(tokens, second) - scoreName(tokens, first),
  );
  if (
    !best ||
    (scoreName(tokens, best) === 0 && !tokens.slice(best.start, best.end).every(isCapitalized))
  ) {
    return null;
  }
  const span = extendSpan(tokens, best, (token) => {
    const index = tokens.indexOf(token);
    const isNamePart = (position: number): boolean =>
      hasClass(tokens[position], 'titleBefore', 'titleAfter') ||
      spans.some(
        ({ start, end }) => position >= start && position < end && end - start < MAX_NAME_LENGTH,
      );
    const isPartner =
      isNamePart(index) &&
      [index - 1, index + 1, index - 2, index + 2].some((position) =>
        hasClass(tokens[position], 'and'),
      );
    const joinsCouple = hasClass(token, 'and') && isNamePart(index - 1) && isNamePart(index + 1);
    return (
      isAvailable(token) &&
      (hasClass(token, 'titleBefore', 'titleAfter') || joinsCouple || isPartner)
    );
  });
  markUsed(tokens, span);
  const words = tokens.slice(span.start, span.end);
  const name = joinTokens(words).replace(/['’]s$/i, '');
  const hasCaseEnding =
    !hasTrailingClass(tokens[span.end], 'connector') && !hasTag(tokens[span.start - 1], 'topic');
  return hasCaseEnding ? removeNameEnding(lexicon, name) : name;
}

/** Takes what is left of "wishing all our dear customers a prosperous …", which says nothing new. */
export function takePleasantries(tokens: Token[]): void {
  for (const { start, end, words } of listRemainders(tokens)) {
    const contentWords = words.filter(
      (word) =>
        isContent(word) &&
        !hasClass(word, 'wish', 'relation', 'business', 'titleAfter') &&
        !hasTag(word, 'calendar', 'role', 'picture'),
    );
    const isCut = tokens[end]?.isUsed === true;
    const isStrayWord =
      contentWords.length === 1 &&
      isCut &&
      contentWords.every((word) => word.kind === 'word' && !isCapitalized(word));
    if (contentWords.length === 0 || isStrayWord) {
      markUsed(tokens, { start, end });
    }
  }
}
