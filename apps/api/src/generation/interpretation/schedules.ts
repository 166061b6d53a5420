import {
  findTag,
  getNumber,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isDash,
  type Phrase,
  type Span,
  type Token,
} from './tokens';
import { DAY_PARTS, MONTHS, RELATIVE_DAYS, WEEKDAYS } from './vocabularySchema';

/** One day or one time of day. The ids are those of the vocabulary's calendar. */
export type Moment = Span & {
  kind: 'day' | 'time';
  /** The digits as typed: a day of the month, a whole date or an hour. */
  digits?: string;
  dayId?: string;
  monthId?: string;
  year?: string;
  dayPartId?: string;
  meridiem?: string;
  hasThis?: boolean;
  hasOClock?: boolean;
};

/** A day or time, with its relation to the one before it. */
export type ScheduleEntry = Moment & { link: 'range' | 'and' | 'none' };

/** Days and times that follow each other: "21 to 23 March, 10 am onwards". */
export type Schedule = Span & {
  entries: ScheduleEntry[];
  bound: 'from' | 'until' | 'only' | 'none';
  words: Phrase;
};

function findCalendarId(token: Token | undefined, ids: readonly string[]): string | undefined {
  return isAvailable(token)
    ? token.tags.find((tag) => tag.section === 'calendar' && ids.includes(tag.id))?.id
    : undefined;
}

/** True if the number at `index` is a price, a percentage or a quantity. */
function isAmount(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const isNextCurrency = hasClass(next, 'currency') && tokens[index + 2]?.kind !== 'number';
  const isAfterCurrency = hasClass(previous, 'currency') && tokens[index - 2]?.kind !== 'number';
  return isAfterCurrency || isNextCurrency || hasClass(next, 'percent') || hasTag(next, 'unit');
}

function readDigits(tokens: Token[], index: number, maximum: number): string | undefined {
  const token = tokens[index];
  const isInRange =
    isAvailable(token) && token.kind === 'number' && Number(getNumber(token)) <= maximum;
  return isInRange && !isAmount(tokens, index) ? token.text : undefined;
}

function readMeridiem(token: Token | undefined): string | undefined {
  return token && /^[ap]m$/.test(token.key) ? token.key.toUpperCase() : undefined;
}

function readTime(tokens: Token[], start: number): Moment | undefined {
  const dayPartId = findCalendarId(tokens[start], DAY_PARTS);
  const index = dayPartId ? start + 1 : start;
  const next = tokens[index + 1];
  const hasOClock = hasClass(next, 'oClock');
  const spokenHour = hasOClock ? findTag(tokens[index], 'number')?.id : undefined;
  const digits = spokenHour ?? readDigits(tokens, index, 24);
  const meridiem = readMeridiem(next);
  const isNoon = next?.key === 'noon';
  if (digits === undefined || findCalendarId(next, MONTHS)) {
    return undefined;
  }
  if (!dayPartId && !hasOClock && !meridiem && !isNoon && !digits.includes(':')) {
    return undefined;
  }
  const end = index + (hasOClock || meridiem || isNoon ? 2 : 1);
  return {
    kind: 'time',
    start,
    end,
    digits,
    dayPartId,
    hasOClock,
    meridiem: isNoon ? 'PM' : meridiem,
  };
}

function skipOrdinal(tokens: Token[], index: number): number {
  const ordinalIndex = isDash(tokens[index]) ? index + 1 : index;
  return hasClass(tokens[ordinalIndex], 'ordinal') ? ordinalIndex + 1 : index;
}

function readDate(tokens: Token[], start: number): Moment | undefined {
  const leadingMonthId = findCalendarId(tokens[start], MONTHS);
  const digitsIndex = leadingMonthId ? start + 1 : start;
  const digits = readDigits(tokens, digitsIndex, 31);
  if (digits === undefined || readTime(tokens, digitsIndex)) {
    return undefined;
  }
  const afterDay = skipOrdinal(tokens, digitsIndex + 1);
  const monthIndex = tokens[afterDay]?.key === 'of' ? afterDay + 1 : afterDay;
  const monthId = leadingMonthId ?? findCalendarId(tokens[monthIndex], MONTHS);
  if (!monthId) {
    // "25th" is a day in "till 25th", and not in "25th anniversary".
    const next = tokens[afterDay];
    const isDay =
      !isAvailable(next) ||
      isJoiner(next) ||
      hasTag(next, 'calendar') ||
      hasTrailingClass(next, 'connector');
    const isDated =
      hasClass(tokens[start - 1], 'until', 'from', 'preposition') ||
      hasTag(tokens[start - 1], 'calendar') ||
      !hasLeadingClass(tokens[start + 1], 'ordinal');
    const ordinal = hasLeadingClass(tokens[start + 1], 'ordinal') ? tokens[start + 1]?.key : '';
    return afterDay > start + 1 && isDay && isDated
      ? { kind: 'day', start, end: afterDay, digits: `${digits}${ordinal}` }
      : undefined;
  }
  const end = leadingMonthId ? afterDay : monthIndex + 1;
  const year = readDigits(tokens, end, 2040)?.match(/^20[2-4]\d$/)?.[0];
  return { kind: 'day', start, end: year ? end + 1 : end, digits, monthId, year };
}

function readNamedDay(tokens: Token[], start: number): Moment | undefined {
  const hasThis = hasClass(tokens[start], 'this') && hasId(tokens[start + 1], 'calendar', WEEKDAYS);
  const index = hasThis ? start + 1 : start;
  const dayId = findCalendarId(tokens[index], [...WEEKDAYS, ...RELATIVE_DAYS]);
  const next = tokens[index + 1];
  // "Sun" before another word is no day: "sun cream".
  const isAbbreviation =
    /^[a-z]{3}$/.test(tokens[index]?.key ?? '') && hasId(tokens[index], 'calendar', WEEKDAYS);
  const isBeforeNoun = next?.kind === 'word' && !hasTag(next, 'calendar', 'topic', 'word');
  if (!dayId || (isAbbreviation && isBeforeNoun)) {
    return undefined;
  }
  const dayPartId = readTime(tokens, index + 1) ? undefined : findCalendarId(next, DAY_PARTS);
  return { kind: 'day', start, end: index + (dayPartId ? 2 : 1), dayId, dayPartId, hasThis };
}

export function readMoment(tokens: Token[], start: number): Moment | undefined {
  const token = tokens[start];
  if (!isAvailable(token)) {
    return undefined;
  }
  if (token.kind === 'date') {
    return { kind: 'day', start, end: start + 1, digits: token.text };
  }
  return readDate(tokens, start) ?? readTime(tokens, start) ?? readNamedDay(tokens, start);
}

function isJoiner(token: Token | undefined): boolean {
  return isDash(token) || hasClass(token, 'from', 'until', 'and');
}

/** Reads a number that is a day or an hour only by its neighbour: the 22 of "22 and 23 March". */
function readBareMoment(tokens: Token[], index: number, kind: Moment['kind']): Moment | undefined {
  const digits = readDigits(tokens, index, kind === 'day' ? 31 : 12);
  const end = skipOrdinal(tokens, index + 1);
  return digits === undefined ? undefined : { kind, start: index, end, digits };
}

function readLink(gap: Token[]): ScheduleEntry['link'] {
  if (gap.some((token) => isDash(token) || hasClass(token, 'from', 'until'))) {
    return 'range';
  }
  return gap.some((token) => hasClass(token, 'and')) ? 'and' : 'none';
}

function isGapToken(token: Token | undefined): boolean {
  const isFiller =
    hasClass(token, 'preposition', 'postposition', 'connector') || token?.key === ',';
  return (
    token !== undefined &&
    !token.isUsed &&
    (isJoiner(token) || isFiller || /^[():]$/.test(token.key))
  );
}

const MAX_GAP_LENGTH = 2;

function readNextEntry(tokens: Token[], last: Moment): ScheduleEntry | undefined {
  for (let index = last.end; index <= last.end + MAX_GAP_LENGTH; index += 1) {
    const gap = tokens.slice(last.end, index);
    const link = readLink(gap);
    const isBareAllowed = link !== 'none' && gap.length === 1 && last.digits !== undefined;
    const moment =
      readMoment(tokens, index) ??
      readFirstOfSeries(tokens, index) ??
      (isBareAllowed ? readBareMoment(tokens, index, last.kind) : undefined) ??
      (isJoiner(tokens[index + 1]) && readDigits(tokens, index + 2, 12) && last.kind === 'day'
        ? readBareMoment(tokens, index, 'time')
        : undefined);
    if (moment) {
      const isSameKind = moment.kind === last.kind && !gap.some(({ key }) => key === ',');
      return { ...moment, link: isSameKind ? link : 'none' };
    }
    if (!isGapToken(tokens[index])) {
      return undefined;
    }
  }
  return undefined;
}

/** Reads the first number of "10 to 5 pm" or of "5, 6 and 7 May". */
function readFirstOfSeries(tokens: Token[], index: number): Moment | undefined {
  let bareMoment = readBareMoment(tokens, index, 'day');
  while (bareMoment && (isJoiner(tokens[bareMoment.end]) || tokens[bareMoment.end]?.key === ',')) {
    const isComma = tokens[bareMoment.end]?.key === ',';
    const moment = readMoment(tokens, bareMoment.end + 1);
    if (moment) {
      const startsWithDigits = tokens[moment.start]?.kind === 'number';
      const isNextDay = Number(moment.digits) - Number(bareMoment.digits) === 1;
      return startsWithDigits && (isNextDay || !isComma)
        ? readBareMoment(tokens, index, moment.kind)
        : undefined;
    }
    bareMoment = readBareMoment(tokens, bareMoment.end + 1, 'day');
  }
  return undefined;
}

function createSchedule(tokens: Token[], entries: ScheduleEntry[], span: Span): Schedule {
  let { start, end } = span;
  const boundWords: Token[] = [];
  const boundClasses = ['from', 'until', 'starting', 'valid'] as const;
  function isBefore(token: Token | undefined): token is Token {
    return (
      isAvailable(token) &&
      (hasLeadingClass(token, ...boundClasses) || hasClass(token, 'only')) &&
      token.key !== 'to'
    );
  }
  function isAfter(token: Token | undefined): token is Token {
    const isLast = !isAvailable(tokens[end + 1]);
    return (
      isAvailable(token) &&
      (hasTrailingClass(token, ...boundClasses) || (isLast && hasClass(token, 'only', 'starting')))
    );
  }
  for (let token = tokens[start - 1]; isBefore(token); token = tokens[start - 1]) {
    // The "only" of "₹99 only today" belongs to the price.
    if (
      hasClass(token, 'only') &&
      (tokens[start - 2]?.kind === 'number' || hasClass(tokens[start - 2], 'currency'))
    ) {
      break;
    }
    boundWords.push(token);
    start -= 1;
  }
  for (let token = tokens[end]; isAfter(token); token = tokens[end]) {
    boundWords.push(token);
    end += 1;
  }
  const hasRange = entries.some(({ link }) => link === 'range');
  const bounds = [
    ['until', boundWords.some((token) => hasClass(token, 'until'))],
    ['from', boundWords.some((token) => hasClass(token, 'from', 'starting'))],
    ['only', boundWords.some((token) => hasClass(token, 'only'))],
  ] as const;
  const bound = hasRange ? 'none' : (bounds.find(([, isPresent]) => isPresent)?.[0] ?? 'none');
  return { start, end, entries, bound, words: tokens.slice(start, end) };
}

export function findSchedules(tokens: Token[]): Schedule[] {
  const schedules: Schedule[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const first = readMoment(tokens, index) ?? readFirstOfSeries(tokens, index);
    if (!first) {
      continue;
    }
    const entries: ScheduleEntry[] = [];
    let end = first.end;
    for (
      let entry: ScheduleEntry | undefined = { ...first, link: 'none' };
      entry;
      entry = readNextEntry(tokens, entry)
    ) {
      entries.push(entry);
      end = entry.end;
    }
    const schedule = createSchedule(tokens, entries, { start: index, end });
    schedules.push(schedule);
    index = schedule.end - 1;
  }
  return schedules;
}
