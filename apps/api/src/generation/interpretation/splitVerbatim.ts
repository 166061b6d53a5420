import type { Remainder } from './remainders';
import { takeSchedules } from './schedules';
import {
  findTag,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isContent,
  isMeridiem,
  type Phrase,
  type Token,
} from './tokens';

/** In tokens. */
const MIN_SENTENCE_LENGTH = 2;
const MIN_SPLIT_LENGTH = 5;
const MAX_TITLE_LENGTH = 4;

function isDatePart(token: Token | undefined): boolean {
  return (
    hasTag(token, 'calendar') ||
    hasClass(token, 'ordinal') ||
    token?.kind === 'number' ||
    isMeridiem(token)
  );
}

/** English puts the day after its news: "closed today". */
function hasLeadingTopic(token: Token | undefined): boolean {
  return findTag(token, 'topic')?.language === 'en';
}

function needsNextWord(token: Token | undefined): boolean {
  return (
    hasLeadingClass(token, 'preposition', 'ordinal', 'all', 'until', 'negation', 'open') ||
    hasClass(token, 'numbering') ||
    token?.key === 'after'
  );
}

/** True if the words on both sides of `index` are read as one: "30 minutes", "9 to 5". */
function isInsideUnit(words: Phrase, index: number): boolean {
  const [previous, word] = [words[index - 1], words[index]];
  return (
    (previous?.kind === 'number' && (hasTag(word, 'unit') || hasClass(word, 'measure'))) ||
    (previous?.kind === 'number' &&
      hasTag(word, 'product') &&
      !hasClass(words[index - 2], 'until')) ||
    (word?.key === 'for' && words[index + 1]?.kind === 'number') ||
    (hasClass(previous, 'free') && hasClass(words[index - 2], 'starting', 'currency')) ||
    (previous?.kind === 'number' && hasClass(word, 'currency')) ||
    hasTrailingClass(word, 'condition', 'postposition', 'clauseEnd', 'only') ||
    (hasClass(previous, 'currency', 'price', 'salary') && word?.kind === 'number') ||
    (isDatePart(previous) && hasClass(word, 'until')) ||
    (isDatePart(words[index - 2]) && hasClass(previous, 'from') && isDatePart(word))
  );
}

/** True if a new clause begins at `index`: at "please", or after a listing's "for rent". */
function isClauseStart(words: Phrase, index: number): boolean {
  const [previous, word] = [words[index - 1], words[index]];
  const isRequest = hasClass(word, 'announcement') && hasClass(word, 'connector', 'filler');
  const isAfterDate =
    isDatePart(previous) && isDatePart(words[index - 2]) && hasClass(word, 'business');
  const isEventAfterName = hasTag(word, 'event') && /^[A-Z]/.test(previous?.text ?? '');
  const isNextNegation =
    word?.key === 'no' && index < words.length - 2 && words[index + 1]?.kind !== 'number';
  // An Indian sentence ends with its verb, so the next day starts other news.
  const endsSentence =
    hasTrailingClass(previous, 'clauseEnd') ||
    (hasTopic(previous, 'closed') && !hasLeadingTopic(previous));
  return (
    (endsSentence && isDatePart(word)) ||
    isRequest ||
    isNextNegation ||
    isEventAfterName ||
    isAfterDate ||
    (hasClass(previous, 'listing') && !!word && isContent(word))
  );
}

/** True if a line may begin at `index`: before "due to" or a day, or after a postposition. */
function isPhraseStart(words: Phrase, index: number): boolean {
  const [previous, word] = [words[index - 1], words[index]];
  const startsPhrase =
    !hasLeadingTopic(previous) &&
    (hasLeadingClass(word, 'preposition', 'reason', 'until', 'timeQualifier') ||
      hasTopic(word, 'notice'));
  const startsDate =
    hasTag(word, 'calendar') &&
    !isDatePart(previous) &&
    !hasLeadingTopic(previous) &&
    !!previous &&
    isContent(previous);
  const endsPhrase =
    hasTrailingClass(previous, 'postposition', 'reason', 'from', 'until') ||
    (hasTrailingClass(previous, 'connector') && isDatePart(words[index - 2])) ||
    (hasTag(previous, 'topic') && !hasLeadingTopic(previous) && !hasClass(word, 'connector'));
  return startsPhrase || startsDate || (endsPhrase && !hasTrailingClass(word, 'connector'));
}

/** Returns the length of the goods in "termite treatment | with warranty", or else 0. */
function getTitleLength(words: Phrase): number {
  const index = words.findIndex((word) => hasLeadingClass(word, 'preposition'));
  const title = words.slice(0, Math.max(index, 0));
  const isTitle =
    title.length <= MAX_TITLE_LENGTH &&
    title.some((word) => hasTag(word, 'product', 'event', 'role'));
  return isTitle ? title.length : 0;
}

/** No line of a poster is the whole prompt: one that no step has divided becomes two lines. */
export function splitVerbatim(
  tokens: Token[],
  remainders: Remainder[],
  isSentence: boolean,
): Remainder[] {
  const [remainder] = remainders;
  const isVerbatim = remainders.length === 1 && !tokens.some(({ isUsed }) => isUsed);
  const minLength = isSentence ? MIN_SENTENCE_LENGTH : MIN_SPLIT_LENGTH;
  if (!remainder || !isVerbatim || remainder.words.length < minLength) {
    return remainders;
  }
  const { words, start } = remainder;
  const schedules = takeSchedules(words.map((word) => ({ ...word })));
  const isInsideSchedule = (index: number): boolean =>
    schedules.some((schedule) => index > schedule.start && index < schedule.end);
  const startsSchedule = (index: number): boolean =>
    schedules.some((schedule) => schedule.start === index) &&
    !hasLeadingClass(words[index - 1], 'preposition', 'open', 'timeQualifier') &&
    !hasLeadingTopic(words[index - 1]);
  const followsSchedule = (index: number): boolean =>
    schedules.some(({ start, end }) => end === index && hasLeadingTopic(words[start - 1]));
  const titleLength = isSentence ? 0 : getTitleLength(words);

  /** The line breaks before the index with the lowest cost. */
  function getCost(index: number): number {
    const previous = words[index - 1];
    const splitsUnit =
      isInsideSchedule(index) || needsNextWord(previous) || isInsideUnit(words, index);
    const startsClause = isClauseStart(words, index) || followsSchedule(index);
    const startsPhrase = isPhraseStart(words, index) || startsSchedule(index);
    const titleBonus = index === titleLength ? 2 * words.length : 0;
    const unitCost = splitsUnit ? 2 * words.length : 0;
    const clauseCost = startsClause ? 0 : words.length;
    const phraseCost = startsPhrase ? 0 : words.length / 2;
    const connectorCost = hasLeadingClass(previous, 'connector') ? 1 : 0;
    const distanceFromMiddle = Math.abs(index - words.length / 2);
    return distanceFromMiddle + unitCost + clauseCost + phraseCost + connectorCost - titleBonus;
  }

  const [index = 0] = words
    .flatMap((word, position) => (position > 0 && word.hasSpaceBefore ? [position] : []))
    .sort((first, second) => getCost(first) - getCost(second));
  return index === 0
    ? remainders
    : [
        { ...remainder, end: start + index, words: words.slice(0, index) },
        {
          ...remainder,
          start: start + index,
          words: words.slice(index),
          continuesSentence: index !== titleLength && !isClauseStart(words, index),
        },
      ];
}
