import {
  isJoiner,
  MAX_CLOCK_HOUR,
  MAX_DAY_OF_MONTH,
  readBareMoment,
  readDigits,
  readMoment,
  type Moment,
} from './moments';
import {
  hasClass,
  hasId,
  hasLeadingClass,
  hasTrailingClass,
  isAvailable,
  isDash,
  markUsed,
  type Phrase,
  type Span,
  type Token,
} from './tokens';
import { MONTHS, WEEKDAYS } from './vocabularySchema';

/** A day or time, with its relation to the one before it. */
export type ScheduleEntry = Moment & { link: 'range' | 'and' | 'none' };

/** Days and times that follow each other: "21 to 23 March, 10 am onwards". */
export type Schedule = Span & {
  entries: ScheduleEntry[];
  bound: 'from' | 'until' | 'only' | 'none';
  words: Phrase;
  /** What the schedule applies to, unless that is the poster's subject: "classes". */
  label?: Phrase;
  /** The owner's word that completes the schedule, such as an ending that no vocabulary lists. */
  tail?: Phrase;
};

/** In tokens. */
const MAX_GAP_LENGTH = 2;
const MAX_SERIES_LENGTH = 10;
const BOUND_CLASSES = ['from', 'until', 'starting', 'valid'] as const;

function isBoundWord(token: Token): boolean {
  return hasClass(token, 'from', 'until') && token.key !== 'to';
}

function readLink(previous: Token | undefined, gap: Token[]): ScheduleEntry['link'] {
  const isRange = gap.some((token) => isDash(token) || hasClass(token, 'from', 'until'));
  if (isRange || previous?.bound === 'from') {
    return 'range';
  }
  return gap.some((token) => hasClass(token, 'and')) ? 'and' : 'none';
}

function isGapToken(token: Token | undefined): boolean {
  const isLink = isJoiner(token) || hasClass(token, 'preposition', 'postposition', 'connector');
  return token !== undefined && !token.isUsed && (isLink || /^[(),:]$/.test(token.key));
}

/** Reads the first number of "10 to 5 pm", "5, 6 and 7 May" or "14 से 17 तक". */
function readFirstOfSeries(tokens: Token[], index: number): Moment | undefined {
  const first = readBareMoment(tokens, index, 'day');
  const isBounded =
    first &&
    hasTrailingClass(tokens[first.end], 'from') &&
    hasTrailingClass(tokens[first.end + 2], 'until');
  if (
    isBounded &&
    readDigits(tokens, first.end + 1, MAX_DAY_OF_MONTH) &&
    !hasClass(tokens[index - 1], 'numbering')
  ) {
    return first;
  }
  if (first && isNextDay(tokens, first.end, first)) {
    const isDated = readMoment(tokens, first.end)?.monthId ?? readFirstOfSeries(tokens, first.end);
    return isDated ? first : undefined;
  }
  const maxEnd = index + MAX_SERIES_LENGTH;
  for (
    let last = first;
    last && last.end < maxEnd;
    last = readBareMoment(tokens, last.end + 1, 'day')
  ) {
    const isComma = tokens[last.end]?.key === ',';
    if (!isComma && !isJoiner(tokens[last.end])) {
      return undefined;
    }
    const moment = readMoment(tokens, last.end + 1);
    if (moment) {
      const isConsecutive = Number(moment.digits) - Number(last.digits) === 1;
      const isSeries = tokens[moment.start]?.kind === 'number' && (isConsecutive || !isComma);
      return isSeries ? readBareMoment(tokens, index, moment.kind) : undefined;
    }
  }
  return undefined;
}

/** True for the 15 of "January 14 15". */
function isNextDay(tokens: Token[], index: number, last: Moment): boolean {
  return (
    last.kind === 'day' &&
    index === last.end &&
    tokens[index - 1]?.kind === 'number' &&
    Number(readDigits(tokens, index, MAX_DAY_OF_MONTH)) - Number(last.digits) === 1
  );
}

/** Reads the 12 of "10 May to 12", and the 9 of "Sunday 9 to 1". */
function readImpliedMoment(tokens: Token[], index: number, last: Moment): Moment | undefined {
  if (isNextDay(tokens, index, last)) {
    return readBareMoment(tokens, index, 'day');
  }
  if (last.digits !== undefined && index === last.end + 1 && isJoiner(tokens[last.end])) {
    return readBareMoment(tokens, index, last.kind);
  }
  const startsHours =
    isJoiner(tokens[index + 1]) && readDigits(tokens, index + 2, MAX_CLOCK_HOUR) !== undefined;
  return startsHours && last.kind === 'day' ? readBareMoment(tokens, index, 'time') : undefined;
}

function readNextEntry(tokens: Token[], last: Moment): ScheduleEntry | undefined {
  for (let index = last.end; index <= last.end + MAX_GAP_LENGTH; index += 1) {
    const moment =
      readMoment(tokens, index) ??
      readFirstOfSeries(tokens, index) ??
      readImpliedMoment(tokens, index, last);
    if (moment) {
      const gap = tokens.slice(last.end, index);
      const isLinked = moment.kind === last.kind && !gap.some(({ key }) => key === ',');
      const link = isNextDay(tokens, index, last) ? 'and' : readLink(tokens[last.end - 1], gap);
      // In "6 am from 1 May" and "today till 5 pm", the bound belongs to one of two schedules.
      const hasOwnBound = !isLinked && gap.some(isBoundWord);
      return hasOwnBound ? undefined : { ...moment, link: isLinked ? link : 'none' };
    }
    if (!isGapToken(tokens[index])) {
      return undefined;
    }
  }
  return undefined;
}

function isLeadingBound(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  // The "only" of "₹99 only today" belongs to the price.
  const isAfterFigure = previous?.kind === 'number' || hasClass(previous, 'currency');
  const isBound = hasClass(token, 'only')
    ? !isAfterFigure
    : hasLeadingClass(token, ...BOUND_CLASSES);
  return isAvailable(token) && isBound && token.key !== 'to';
}

function isTrailingBound(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const leadsFigure =
    tokens[index + 1]?.kind === 'number' || hasClass(tokens[index + 1], 'currency');
  const isEnglishBound = hasClass(token, 'only', 'starting') && !leadsFigure;
  return isAvailable(token) && (hasTrailingClass(token, ...BOUND_CLASSES) || isEnglishBound);
}

function findBound(words: Token[]): Schedule['bound'] {
  if (words.some((word) => word.bound === 'until' || hasClass(word, 'until'))) {
    return 'until';
  }
  if (words.some((word) => word.bound === 'from' || hasClass(word, 'from', 'starting'))) {
    return 'from';
  }
  return words.some((word) => hasClass(word, 'only')) ? 'only' : 'none';
}

function readSchedule(tokens: Token[], first: Moment): Schedule {
  const entries: ScheduleEntry[] = [];
  let last = first;
  let entry: ScheduleEntry | undefined = { ...first, link: 'none' };
  for (; entry; entry = readNextEntry(tokens, entry)) {
    entries.push(entry);
    last = entry;
  }
  let [start, end] = [first.start, last.end];
  if (tokens[start - 1]?.key === 'on' && tokens[start - 2]?.key === 'only') {
    start -= 2;
  }
  while (isLeadingBound(tokens, start - 1)) {
    start -= 1;
  }
  while (isTrailingBound(tokens, end)) {
    end += 1;
  }
  const boundWords = [...tokens.slice(start, first.start), ...tokens.slice(last.end - 1, end)];
  const bound = entries.some(({ link }) => link === 'range') ? 'none' : findBound(boundWords);
  return { start, end, entries, bound, words: tokens.slice(start, end) };
}

export function takeSchedules(tokens: Token[]): Schedule[] {
  const schedules: Schedule[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const first = readMoment(tokens, index) ?? readFirstOfSeries(tokens, index);
    if (first) {
      const schedule = readSchedule(tokens, first);
      markUsed(tokens, schedule);
      schedules.push(schedule);
    }
  }
  return schedules;
}

/** Returns the words of `schedule` to their phrase. "Sat" and "May" are now known to be names. */
export function releaseSchedule({ words }: Schedule): void {
  for (const word of words) {
    word.isUsed = false;
    if (hasId(word, 'calendar', [...WEEKDAYS, ...MONTHS])) {
      word.text = word.text.charAt(0).toUpperCase() + word.text.slice(1);
    }
  }
}
