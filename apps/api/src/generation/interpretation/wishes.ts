import type { Lexicon } from './lexicon';
import { listRemainders } from './remainders';
import {
  extendSpan,
  getNumber,
  hasClass,
  hasId,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  joinTokens,
  listSpans,
  markUsed,
  type Span,
  type Token,
} from './tokens';

const MAX_NAME_LENGTH = 4;

function isInitial({ text }: Token): boolean {
  return /^[A-Z]\.$|^[B-HJ-MO-TV-Z]$/.test(text);
}

function isCapitalized(token: Token): boolean {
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
  // "Arjun reddy AIR 214"
  if (
    /^[A-Z]{2,5}$/.test(token.text) &&
    /^[a-z]/.test(tokens[index - 1]?.text ?? '') &&
    tokens[index + 1]?.kind === 'number'
  ) {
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

/** Takes the 10 of "10 years" or "10th anniversary". */
export function takeYearCount(tokens: Token[]): string | null {
  const index = tokens.findIndex((token, position) => {
    const next = tokens[position + 1];
    const isCounted =
      hasId(next, 'unit', ['year']) ||
      hasClass(next, 'ordinal') ||
      hasId(next, 'topic', ['milestone', 'anniversary']);
    // The phrasing counts in the plural, so a first anniversary stays in the owner's words.
    return isAvailable(token) && Number(getNumber(token)) > 1 && isCounted;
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
  // "IELTS" is less likely a name than "Harpreet".
  const isAbbreviation = /^[A-Z]{2,5}$/.test(joinTokens(tokens.slice(start, end)));
  return clues.filter(Boolean).length * (isAbbreviation ? 0.5 : 1);
}

/** Returns the runs of words that may be a name. Capitals, where typed, delimit a name. */
function listNameSpans(tokens: Token[]): Span[] {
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

function removeNameEnding(lexicon: Lexicon, name: string): string {
  const endings = Object.values(lexicon.vocabularies).flatMap(({ nameEndings }) =>
    Object.entries(nameEndings),
  );
  const [ending, replacement] = endings
    .filter(([text]) => name.endsWith(text) && name.length > text.length + 1)
    .sort(([first], [second]) => second.length - first.length)[0] ?? ['', ''];
  return name.slice(0, name.length - ending.length) + replacement;
}

/** Returns `span` with the honorifics around it. */
function includeTitles(tokens: Token[], span: Span): Span {
  return extendSpan(
    tokens,
    span,
    (token) => isAvailable(token) && hasClass(token, 'titleBefore', 'titleAfter'),
  );
}

/** Returns `span` with the names that "and" joins to it: "Ravi and Priya", "Mr & Mrs Rao". */
function includePartners(tokens: Token[], span: Span, candidates: Span[]): Span {
  const titles = listSpans(tokens, (token) => hasClass(token, 'titleBefore', 'titleAfter'));
  const others = [...candidates.map((other) => includeTitles(tokens, other)), ...titles];
  const before = others.find(({ end }) => end === span.start - 1 && hasClass(tokens[end], 'and'));
  const after = others.find(
    ({ start }) => start === span.end + 1 && hasClass(tokens[span.end], 'and'),
  );
  return { start: before?.start ?? span.start, end: after?.end ?? span.end };
}

/** Takes the name of the person or couple that a wish addresses, with its honorifics. */
export function takePersonName(lexicon: Lexicon, tokens: Token[]): string | null {
  const nameSpans = listNameSpans(tokens);
  // A parent is addressed by a title alone.
  const spans =
    nameSpans.length > 0
      ? nameSpans
      : listSpans(tokens, (token) => isAvailable(token) && hasClass(token, 'titleAfter'));
  const [best] = spans.toSorted(
    (first, second) => scoreName(tokens, second) - scoreName(tokens, first),
  );
  if (
    !best ||
    (scoreName(tokens, best) === 0 && !tokens.slice(best.start, best.end).every(isCapitalized))
  ) {
    return null;
  }
  const span = includePartners(tokens, includeTitles(tokens, best), spans);
  markUsed(tokens, span);
  // An honorific with a case ending has no form that stands alone.
  const words = tokens
    .slice(span.start, span.end)
    .filter(
      (word) => !hasClass(word, 'titleAfter') || removeNameEnding(lexicon, word.text) === word.text,
    );
  const name = joinTokens(words).replace(/['’]s?$/i, '');
  const hasSeparateEnding = hasTrailingClass(tokens[span.end], 'connector');
  return (hasSeparateEnding ? name : removeNameEnding(lexicon, name)) || null;
}

/** Takes what is left of "wishing all our dear customers a prosperous …", which says nothing new. */
export function takePleasantries(tokens: Token[]): void {
  const remainders = listRemainders(tokens);
  for (const [index, { start, end, words }] of remainders.entries()) {
    const contentWords = words.filter(
      (word) =>
        isContent(word) &&
        !hasClass(word, 'wish', 'relation', 'business', 'titleAfter') &&
        !hasTag(word, 'calendar', 'role', 'picture', 'topic'),
    );
    // "To all customers, engineers and contractors" is one phrase.
    const startsSeries =
      remainders[index + 1]?.continuesSeries &&
      hasClass(words.at(-1), 'relation') &&
      words.length > 1;
    if (contentWords.length === 0 && !startsSeries) {
      markUsed(tokens, { start, end });
    }
  }
}
