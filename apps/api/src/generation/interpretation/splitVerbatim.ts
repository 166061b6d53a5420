import { trimPhrase, type Remainder } from './remainders';
import { takeSchedules } from './schedules';
import {
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isContent,
  type Phrase,
  type Token,
} from './tokens';

/** In tokens. */
const MIN_SENTENCE_LENGTH = 2;
const MIN_TITLE_LENGTH = 5;

function isDatePart(token: Token | undefined): boolean {
  return (
    hasTag(token, 'calendar') ||
    hasClass(token, 'ordinal') ||
    token?.kind === 'number' ||
    /^[ap]m$/.test(token?.key ?? '')
  );
}

/** True if a new clause begins at `index`: at "please", or after a listing's "for rent". */
function isClauseStart(words: Phrase, index: number): boolean {
  const [previous, word] = [words[index - 1], words[index]];
  const isRequest = hasClass(word, 'announcement') && hasClass(word, 'connector', 'filler');
  const isAfterDate =
    isDatePart(previous) && isDatePart(words[index - 2]) && hasClass(word, 'business');
  const isEventAfterName = hasTag(word, 'event') && /^[A-Z]/.test(previous?.text ?? '');
  const isNextNegation = word?.key === 'no';
  return (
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
    hasLeadingClass(word, 'preposition', 'reason', 'and', 'until') || hasTopic(word, 'notice');
  const startsDate =
    hasTag(word, 'calendar') && !isDatePart(previous) && !!previous && isContent(previous);
  const endsPhrase =
    hasTrailingClass(previous, 'postposition', 'reason', 'from', 'until') ||
    (hasTrailingClass(previous, 'connector') && isDatePart(words[index - 2])) ||
    (hasTag(previous, 'topic') && !hasClass(word, 'connector'));
  const isInsideRange =
    (isDatePart(previous) && hasClass(word, 'until')) ||
    (isDatePart(words[index - 2]) && hasClass(previous, 'from') && isDatePart(word));
  return (
    !isInsideRange &&
    (startsPhrase || startsDate || (endsPhrase && !hasTrailingClass(word, 'connector')))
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
  const schedules = takeSchedules(words.map((word) => ({ ...word })));
  const isInsideSchedule = (index: number): boolean =>
    schedules.some((schedule) => index > schedule.start && index < schedule.end);
  const startsSchedule = (index: number): boolean =>
    schedules.some((schedule) => schedule.start === index) &&
    !hasLeadingClass(words[index - 1], 'preposition');
  const getCost = (index: number): number =>
    Math.abs(index - words.length / 2) +
    (isInsideSchedule(index) ? words.length : 0) +
    (isClauseStart(words, index) ? 0 : words.length) +
    (isPhraseStart(words, index) || startsSchedule(index) ? 0 : words.length / 2) +
    (hasLeadingClass(words[index - 1], 'connector') ? 1 : 0);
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
          words: isSentence ? words.slice(index) : trimPhrase(words.slice(index), false, false),
        },
      ];
}
