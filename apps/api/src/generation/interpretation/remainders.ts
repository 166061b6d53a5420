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
  /** True if its clause goes on with a figure, a date or a cue. */
  isEndCut: boolean;
  /** True for the second line of a sentence. */
  continuesSentence?: boolean;
};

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
  // "No" is also a Gujarati connector.
  if (
    hasLeadingClass(token, 'negation') ||
    (hasLeadingClass(token, 'until') && token.key !== 'to')
  ) {
    return false;
  }
  return (
    isLooseSymbol(token) ||
    /^[)+]$/.test(token.key) ||
    ((isCut || hasClass(token, 'and')) && !isContent(token) && !isKept && token.kind === 'word')
  );
}

function isDanglingEnd(token: Token, isCut: boolean): boolean {
  const isKept =
    hasClass(token, 'postposition', 'only', 'clauseEnd', 'valid') ||
    hasTrailingClass(token, 'until', 'from');
  if (hasLeadingClass(token, 'negation')) {
    return false;
  }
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

/** "On everything" and "at all branches" are meaningful, and "our shop will be" is not. */
function isMeaningful(words: Phrase): boolean {
  const isInformative = (word: Token): boolean =>
    isContent(word) &&
    !hasClass(word, 'business', 'negation', 'announcement', 'new', 'timeQualifier');
  return (
    words.some(isInformative) ||
    words.some((word, index) => hasClass(word, 'all') && hasClass(words[index + 1], 'business')) ||
    words.some((word) => hasClass(word, 'all') && word.key.length >= MIN_EVERYTHING_LENGTH)
  );
}

/** Separates the perk of "free delivery on orders above ₹499", which can be a headline. */
export function splitLeadingPerk(remainder: Remainder): Remainder[] {
  const [perk, ...words] = remainder.words;
  const start = remainder.start + 1;
  return perk &&
    hasTag(perk, 'perk') &&
    (words[0]?.key === 'on' || words[0]?.key === 'within' || hasLeadingClass(words[0], 'condition'))
    ? [
        { ...remainder, end: start, words: [perk] },
        { ...remainder, start, words, continuesSeries: false },
      ]
    : [remainder];
}

/** Returns the unused parts of each clause that say something. */
export function listRemainders(tokens: Token[]): Remainder[] {
  return listSpans(tokens, isAvailable)
    .map(({ start, end }) => {
      const [previous, next] = [tokens[start - 1], tokens[end]];
      const isAddressee = tokens[start]?.key === 'to' && hasTag(previous, 'topic', 'occasion');
      const words = trimPhrase(
        tokens.slice(start, end),
        !isClauseEdge(previous) && !hasTopic(previous, 'notice', 'quote') && !isAddressee,
        !isClauseEdge(next),
      );
      const continuesSeries =
        /^[,\n،•|]$/.test(previous?.key ?? '') && isAvailable(tokens[start - 2]);
      // In "सोने [का भाव] 72500", the goods are beside the price although a cue lies between.
      const isBeforeCue = next?.isUsed === true && hasTopic(next, 'rates', 'offer');
      return {
        start,
        end: isBeforeCue ? end + 1 : end,
        words,
        continuesSeries,
        isEndCut: !isClauseEdge(next),
      };
    })
    .filter(({ words }) => isMeaningful(words));
}
