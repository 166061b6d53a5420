import {
  hasClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  listSpans,
  type Span,
  type Token,
} from './tokens';

/** In tokens. Of a run this long, one word is taken as the name. */
const MAX_NAME_LENGTH = 4;

function isInitial({ text }: Token): boolean {
  return /^[A-Z]\.$|^[B-HJ-MO-TV-Z]$/.test(text);
}

export function isCapitalized(token: Token): boolean {
  return /^\p{Lu}\p{Ll}/u.test(token.text) || isInitial(token);
}

/** A name may also be a colour, a flower, a festival or, beside a title, a word: "Hardik bhai". */
function canBeName(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const isEnding = tokens[index - 1]?.kind === 'number' && !token?.hasSpaceBefore;
  if (!isAvailable(token) || token.kind !== 'word' || isEnding) {
    return false;
  }
  if (!isContent(token)) {
    return isInitial(token);
  }
  if (hasTag(token, 'topic', 'role') || hasClass(token, 'titleBefore', 'titleAfter', 'relation')) {
    return false;
  }
  // The "AIR" of "Arjun reddy AIR 214" names a rank.
  const isRankLabel =
    /^[A-Z]{2,5}$/.test(token.text) &&
    /^[a-z]/.test(tokens[index - 1]?.text ?? '') &&
    tokens[index + 1]?.kind === 'number';
  if (isRankLabel) {
    return false;
  }
  const isTitled =
    hasClass(tokens[index - 1], 'titleBefore') || hasClass(tokens[index + 1], 'titleAfter');
  // Mani and Roopa mean "o'clock" and "rupees" only after a number.
  const isOtherWord =
    hasTag(token, 'word', 'calendar', 'unit', 'perk', 'event', 'product') &&
    !hasClass(token, 'oClock', 'currency');
  const isStressed =
    index > 0 && isCapitalized(token) && !hasClass(token, 'wish', 'business', 'sender');
  // After the greeting, "Hardik" no longer means "heartfelt".
  const isFirstName =
    hasTrailingClass(token, 'wish') &&
    hasTopic(tokens[index - 1], 'greeting') &&
    isUnknownWord(tokens[index + 1]);
  return (
    !isOtherWord ||
    isStressed ||
    isFirstName ||
    (isTitled && (isCapitalized(token) || !hasClass(token, 'wish')))
  );
}

/** Returns the runs of words that may be a name. Capitals, where typed, delimit a name. */
export function listNameSpans(tokens: Token[]): Span[] {
  return listSpans(tokens, (_, index) => canBeName(tokens, index)).flatMap((span) => {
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
