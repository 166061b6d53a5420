import {
  hasClass,
  hasLeadingClass,
  hasTrailingClass,
  isAvailable,
  isClauseEdge,
  isContent,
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
  return phrase.filter(({ kind }) => kind !== 'symbol').flatMap(({ key }) => key.split(' ')).length;
}

function isMeaningful(words: Phrase): boolean {
  return (
    words.some(isContent) || words.some((word) => hasClass(word, 'all') && word.key.length > 3)
  );
}

/** Returns the unused parts of each clause that say something. */
export function listRemainders(tokens: Token[]): Remainder[] {
  return listSpans(tokens, isAvailable)
    .map(({ start, end }) => {
      const [previous, next] = [tokens[start - 1], tokens[end]];
      const words = trimPhrase(
        tokens.slice(start, end),
        !isClauseEdge(previous),
        !isClauseEdge(next),
      );
      const continuesSeries =
        /^[,\n،•|]$/.test(previous?.key ?? '') && isAvailable(tokens[start - 2]);
      return { start, end, words, continuesSeries };
    })
    .filter(({ words }) => isMeaningful(words));
}
