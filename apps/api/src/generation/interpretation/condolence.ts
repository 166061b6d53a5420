import {
  extendSpan,
  hasClass,
  hasTag,
  hasTopic,
  isAvailable,
  isUnknownWord,
  joinTokens,
  listSpans,
  markUsed,
  type Span,
  type Token,
} from './tokens';

/** In tokens, with titles. */
const MAX_NAME_LENGTH = 5;

function isLowercase({ text }: Token): boolean {
  return /^[a-z]/.test(text);
}

function isNameWord(token: Token): boolean {
  const isCapitalized = /^[A-Z]/.test(token.text) && !hasTag(token, 'topic');
  return (
    isAvailable(token) &&
    token.kind === 'word' &&
    (isUnknownWord(token) || isCapitalized || hasClass(token, 'titleBefore', 'titleAfter'))
  );
}

/** A name begins with a title or an initial, or follows the tribute: "RIP our founder Joseph Mathew". */
function findName(tokens: Token[]): Span | undefined {
  const titleIndex = tokens.findIndex(
    (token) => hasClass(token, 'titleBefore') || /^[A-Z]\.$/.test(token.text),
  );
  const tributeEnd = tokens.findIndex((token) => hasClass(token, 'tribute')) + 1;
  const introduction = extendSpan(tokens, { start: tributeEnd, end: tributeEnd }, (token) =>
    hasClass(token, 'connector', 'wish', 'relation'),
  );
  const start = titleIndex >= 0 ? titleIndex : introduction.end;
  const [firstWord] = tokens.slice(start);
  if (!firstWord || (titleIndex < 0 && tributeEnd === 0)) {
    return undefined;
  }
  const hasCapitals = /^[A-Z]/.test(firstWord.text);
  const { end } = extendSpan(
    tokens,
    { start, end: start },
    (token) => isNameWord(token) && !(hasCapitals && isLowercase(token)),
  );
  const hasName = tokens.slice(start, end).some((token) => !hasClass(token, 'titleBefore'));
  return hasName && end - start <= MAX_NAME_LENGTH ? { start, end } : undefined;
}

/**
 * Takes a leading "RIP", which the phrasing replaces, and returns the name of the deceased.
 * A name inside a sentence also stays there.
 */
export function takeDeceasedName(tokens: Token[]): string | null {
  const name = findName(tokens);
  listSpans(tokens, (token) => hasClass(token, 'tribute'))
    .filter(({ start }) => !isAvailable(tokens[start - 1]))
    .forEach((span) => markUsed(tokens, span));
  if (!name) {
    return null;
  }
  const previous = tokens[name.start - 1];
  if (!isAvailable(previous) || hasTopic(previous, 'condolence')) {
    markUsed(tokens, name);
  }
  return joinTokens(tokens.slice(name.start, name.end));
}

/** A tribute on an occasion, such as Gandhi Jayanti, is a greeting and no bereavement. */
export function isMourning(tokens: Token[], hasOccasion: boolean): boolean {
  return tokens.some(
    (token) => hasTopic(token, 'condolence') || (!hasOccasion && hasClass(token, 'tribute')),
  );
}
