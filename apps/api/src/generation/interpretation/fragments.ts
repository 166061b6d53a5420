import { countWords } from './remainders';
import {
  extendSpan,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContent,
  type Phrase,
  type Span,
  type Token,
} from './tokens';
import { isWish, type PosterTopic } from './topics';
import { isLatin } from './wordIndex';

const MAX_LABEL_WORD_COUNT = 4;
const MAX_LEADING_PHRASE_WORD_COUNT = 8;

/** Returns the span of `phrase` in `tokens`, with the connectors that were trimmed from its ends. */
export function locatePhrase(tokens: Token[], phrase: Phrase): Span | undefined {
  const [start = -1, last = -1] = [phrase[0], phrase.at(-1)].map((word) =>
    tokens.findIndex((token) => token === word),
  );
  const isConnector = (token: Token): boolean => isAvailable(token) && !isContent(token);
  return start < 0 || last < 0
    ? undefined
    : extendSpan(tokens, { start, end: last + 1 }, isConnector);
}

/** True for "free delivery", "room provided" and "with dinner", which need no neighbour. */
function isSelfContained(phrase: Phrase): boolean {
  return (
    hasLeadingClass(phrase[0], 'preposition', 'negation', 'clauseStart') ||
    hasClass(phrase.at(-1), 'clauseEnd', 'free') ||
    ['warranty', 'guarantee'].includes(phrase.at(-1)?.key ?? '') ||
    phrase.some((word) => hasTag(word, 'perk') || hasClass(word, 'restriction'))
  );
}

/** True for "the second person gets" and "10 डिब्बों से ज़्यादा पर". */
function leadsToNext(phrase: Phrase): boolean {
  const last = phrase.at(-1);
  return (
    last?.key === 'gets' ||
    (hasClass(last, 'postposition') && !phrase.some((word) => hasClass(word, 'buy', 'purpose')))
  );
}

function canBeLabel(remark: Phrase): boolean {
  if (leadsToNext(remark)) {
    return countWords(remark) <= MAX_LEADING_PHRASE_WORD_COUNT;
  }
  return (
    countWords(remark) <= MAX_LABEL_WORD_COUNT &&
    remark.at(-1)?.kind !== 'number' &&
    !isSelfContained(remark)
  );
}

/** Returns the remark that ends where `span` starts, if it says what `span` applies to. */
export function findLabel(tokens: Token[], remarks: Phrase[], span: Span): Phrase | undefined {
  if (hasClass(tokens[span.start - 1], 'clauseEnd')) {
    return undefined;
  }
  return remarks.find(
    (remark) => locatePhrase(tokens, remark)?.end === span.start && canBeLabel(remark),
  );
}

/** Returns the words after `span` that complete it: an ending, one word, or the scope of a discount. */
export function findTail(tokens: Token[], remarks: Phrase[], span: Span): Phrase {
  const remark = remarks.find((phrase) => locatePhrase(tokens, phrase)?.start === span.end) ?? [];
  const [first] = remark;
  const next = tokens[span.end];
  if (next?.key === '+' && countWords(remark) === 1) {
    return [next, ...remark];
  }
  if (first === undefined || first !== next || first.kind !== 'word') {
    return [];
  }
  if (!first.hasSpaceBefore) {
    return remark.slice(0, hasTrailingClass(remark[1], 'from', 'until') ? 2 : 1);
  }
  const isLoneWord =
    countWords(remark) === 1 && !hasTag(first, 'perk') && !hasClass(first, 'restriction');
  const isScope = first.key === 'on' && countWords(remark) <= MAX_LABEL_WORD_COUNT;
  return isLoneWord || (isScope && hasClass(tokens[span.end - 1], 'off')) ? remark : [];
}

function isCueWord(token: Token, topic: PosterTopic): boolean {
  if (hasTag(token, 'occasion')) {
    return token.isUsed && isWish(topic);
  }
  const isSalutation = hasTopic(token, 'goodMorning', 'goodNight');
  const isCue = hasTag(token, 'topic') || hasClass(token, 'need', 'business', 'wish', 'underway');
  return token.isUsed && isCue && !isSalutation;
}

/** True if a headline can follow `word` without the owner's own verb. */
function endsCompletePhrase(word: Token | undefined): boolean {
  return (
    (hasTag(word, 'product', 'event', 'perk') && !word?.isInflected) ||
    hasClass(word, 'postposition', 'until', 'clauseEnd') ||
    word?.kind === 'number'
  );
}

/**
 * Returns the cue after `phrase`, if the phrase is incomplete without it. Indian languages end a
 * sentence with its verb, and inflect the words before it: "नवीन शाखेचे" needs "उद्घाटन".
 */
export function findPredicate(tokens: Token[], phrase: Phrase, topic: PosterTopic): Phrase {
  const span = locatePhrase(tokens, phrase);
  if (!span || hasClass(tokens[span.end - 1], 'clauseEnd')) {
    return [];
  }
  const start = tokens.findIndex((token) => token === phrase.at(-1)) + 1;
  const isCue = (token: Token): boolean => isCueWord(token, topic);
  const words = extendSpan(
    tokens,
    { start: span.end, end: span.end },
    (token) => isCue(token) || hasTrailingClass(token, 'connector'),
  );
  const cueEnd = span.end + tokens.slice(span.end, words.end).findLastIndex(isCue) + 1;
  const cue = tokens.slice(span.end, cueEnd);
  const isEnglish = [...phrase, ...cue].every(
    ({ text, tags }) =>
      isLatin(text) && (tags.length === 0 || tags.some(({ language }) => language === 'en')),
  );
  const isNeeded = isEnglish
    ? hasClass(cue[0], 'business') || (isWish(topic) && countWords(phrase) === 1)
    : span.end > start || !endsCompletePhrase(phrase.at(-1));
  const end = cueEnd + (hasTrailingClass(tokens[cueEnd], 'clauseEnd') ? 1 : 0);
  return isNeeded && cue.length > 0 ? tokens.slice(start, end) : [];
}
