import {
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isClauseEdge,
  isContent,
  joinTokens,
  listSpans,
  type Phrase,
  type Span,
  type Token,
} from './tokens';

/** Words that no step has taken. The span includes the connectors that `words` omits. */
export type Remainder = Span & {
  words: Phrase;
  /** True if only a comma or a line break separates it from the previous remainder. */
  continuesSeries: boolean;
};

/** In tokens. */
const MIN_SENTENCE_LENGTH = 2;
const MIN_TITLE_LENGTH = 5;
/** In characters: longer than "all" and "every", which say nothing alone. */
const MIN_EVERYTHING_LENGTH = 8;
const KEPT_SYMBOLS = /^[₹$%()+]$|^\/-$/;

function isLooseSymbol(token: Token): boolean {
  return token.kind === 'symbol' && !KEPT_SYMBOLS.test(token.key);
}

function isDanglingStart(token: Token, isCut: boolean): boolean {
  const isKept =
    hasClass(token, 'preposition', 'all', 'only', 'this', 'valid', 'get', 'starting') &&
    !hasTrailingClass(token, 'starting');
  return (
    isLooseSymbol(token) ||
    /^[)+]$/.test(token.key) ||
    ((isCut || hasClass(token, 'and')) && !isContent(token) && !isKept && token.kind === 'word')
  );
}

function isDanglingEnd(token: Token, isCut: boolean): boolean {
  const isKept =
    hasClass(token, 'postposition', 'only') || hasTrailingClass(token, 'until', 'from');
  const isOpen = isCut || hasLeadingClass(token, 'and');
  return (
    isLooseSymbol(token) ||
    token.key === '(' ||
    (isOpen && !isContent(token) && !isKept && token.kind === 'word')
  );
}

/** Drops the connectors that led to a taken neighbour: the "at" of "biryani at [₹99]". */
export function trimPhrase(phrase: Phrase, isStartCut = true, isEndCut = true): Phrase {
  const start = phrase.findIndex((token) => !isDanglingStart(token, isStartCut));
  const end = phrase.findLastIndex((token) => !isDanglingEnd(token, isEndCut)) + 1;
  const words = start < 0 ? [] : phrase.slice(start, end);
  const hasOpening = words.some(({ key }) => key === '(');
  const hasClosing = words.some(({ key }) => key === ')');
  return hasOpening === hasClosing ? words : words.filter(({ key }) => key !== '(' && key !== ')');
}

export function countWords(phrase: Phrase): number {
  return joinTokens(phrase)
    .split(' ')
    .filter((word) => /[\p{L}\d]/u.test(word)).length;
}

/** "On everything" is meaningful, and "our shop will be" is not. */
function isMeaningful(words: Phrase): boolean {
  const isInformative = (word: Token): boolean =>
    isContent(word) && !hasClass(word, 'business', 'negation', 'announcement', 'new');
  return (
    words.some(isInformative) ||
    words.some((word) => hasClass(word, 'all') && word.key.length >= MIN_EVERYTHING_LENGTH)
  );
}

/** Returns the unused parts of each clause that say something. */
export function listRemainders(tokens: Token[]): Remainder[] {
  return listSpans(tokens, isAvailable)
    .map(({ start, end }) => {
      const [previous, next] = [tokens[start - 1], tokens[end]];
      const words = trimPhrase(
        tokens.slice(start, end),
        !isClauseEdge(previous) && !hasTopic(previous, 'notice', 'quote'),
        !isClauseEdge(next),
      );
      const continuesSeries =
        /^[,\n،•|]$/.test(previous?.key ?? '') && isAvailable(tokens[start - 2]);
      return { start, end, words, continuesSeries };
    })
    .filter(({ words }) => isMeaningful(words));
}

/** True if a line may begin at `index`: before "due to" or a day, or after a postposition. */
function isJoint(words: Phrase, index: number): boolean {
  const [previous, word] = [words[index - 1], words[index]];
  const startsPhrase =
    hasLeadingClass(word, 'preposition', 'reason', 'and', 'until') || hasTopic(word, 'notice');
  const endsPhrase =
    hasTrailingClass(previous, 'postposition', 'reason', 'from', 'until') ||
    hasTag(previous, 'topic');
  const isInsideDate =
    hasTag(previous, 'calendar') || hasClass(previous, 'ordinal') || previous?.kind === 'number';
  return (
    (startsPhrase && !(isInsideDate && hasClass(word, 'until'))) ||
    (endsPhrase && !hasTrailingClass(word, 'connector'))
  );
}

/** No line of a poster is the whole prompt: one that no step has divided becomes two lines. */
export function splitVerbatim(
  tokens: Token[],
  remainders: Remainder[],
  isSentence: boolean,
): Remainder[] {
  const [remainder] = remainders;
  const isVerbatim = remainders.length === 1 && !tokens.some(({ isUsed }) => isUsed);
  if (
    !remainder ||
    !isVerbatim ||
    remainder.words.length < (isSentence ? MIN_SENTENCE_LENGTH : MIN_TITLE_LENGTH)
  ) {
    return remainders;
  }
  const { words, start } = remainder;
  const getCost = (index: number): number =>
    Math.abs(index - words.length / 2) +
    (isJoint(words, index) ? 0 : words.length) +
    (hasLeadingClass(words[index - 1], 'connector') ? 1 : 0);
  const [index = 0] = words
    .flatMap((word, position) => (position > 0 && word.hasSpaceBefore ? [position] : []))
    .sort((first, second) => getCost(first) - getCost(second));
  return index === 0
    ? remainders
    : [
        { ...remainder, end: start + index, words: words.slice(0, index) },
        { ...remainder, start: start + index, words: words.slice(index) },
      ];
}
