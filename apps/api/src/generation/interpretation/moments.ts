import {
  findTag,
  getNumber,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  isAvailable,
  isContent,
  isDash,
  isMeridiem,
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
  /** The "every" of "every Sunday", as typed. */
  modifier?: string;
  hasOClock?: boolean;
};

export const MAX_DAY_OF_MONTH = 31;
export const MAX_CLOCK_HOUR = 12;
const MAX_HOUR_OF_DAY = 24;
const MAX_YEAR = 2049;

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
  return (
    isAfterCurrency ||
    isNextCurrency ||
    hasClass(next, 'percent', 'measure') ||
    hasTag(next, 'unit')
  );
}

export function readDigits(tokens: Token[], index: number, maximum: number): string | undefined {
  const token = tokens[index];
  const isInRange =
    isAvailable(token) && token.kind === 'number' && Number(getNumber(token)) <= maximum;
  return isInRange && !isAmount(tokens, index) ? token.text : undefined;
}

function readMeridiem(token: Token | undefined): string | undefined {
  return token && isMeridiem(token) ? token.key.toUpperCase() : undefined;
}

function readTime(tokens: Token[], start: number): Moment | undefined {
  const dayPartId = findCalendarId(tokens[start], DAY_PARTS);
  const index = dayPartId ? start + 1 : start;
  const next = tokens[index + 1];
  // In Marathi, one abbreviation means "o'clock" and "-th".
  const isOrdinal = hasClass(next, 'ordinal') && hasTag(tokens[index + 2], 'topic', 'occasion');
  const hasOClock = hasClass(next, 'oClock') && !isOrdinal;
  const spokenHour = hasOClock ? findTag(tokens[index], 'number')?.id : undefined;
  const digits = spokenHour ?? readDigits(tokens, index, MAX_HOUR_OF_DAY);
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

/** True for an ending such as "vi", and false for a word such as "tarikh". */
function isShortOrdinal(token: Token | undefined): boolean {
  return token?.hasSpaceBefore === false && token.key.length <= 3;
}

/** "25th" is a day in "till 25th", and not in "25th anniversary". */
function readOrdinalDay(tokens: Token[], start: number, digits: string): Moment | undefined {
  const end = skipOrdinal(tokens, start + 1);
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const isBeforeNoun =
    isAvailable(next) && isContent(next) && !hasTag(next, 'calendar') && next.kind !== 'number';
  if (end === start + 1 || isBeforeNoun) {
    return undefined;
  }
  if (!hasLeadingClass(tokens[start + 1], 'ordinal')) {
    // "10vi ke liye" is a school class.
    const isSchoolClass =
      hasClass(next, 'purpose') &&
      !hasClass(previous, 'until', 'from') &&
      isShortOrdinal(tokens[end - 1]);
    return isSchoolClass ? undefined : { kind: 'day', start, end, digits };
  }
  const isDated =
    hasClass(previous, 'until', 'from') || previous?.key === 'on' || hasTag(previous, 'calendar');
  return isDated
    ? { kind: 'day', start, end, digits: `${digits}${tokens[start + 1]?.key}` }
    : undefined;
}

function readDate(tokens: Token[], start: number): Moment | undefined {
  const leadingMonthId = findCalendarId(tokens[start], MONTHS);
  const digitsIndex = leadingMonthId ? start + 1 : start;
  const digits = readDigits(tokens, digitsIndex, MAX_DAY_OF_MONTH);
  if (digits === undefined || readTime(tokens, digitsIndex)) {
    return undefined;
  }
  const afterDay = skipOrdinal(tokens, digitsIndex + 1);
  const monthIndex = tokens[afterDay]?.key === 'of' ? afterDay + 1 : afterDay;
  const monthId = leadingMonthId ?? findCalendarId(tokens[monthIndex], MONTHS);
  if (!monthId) {
    return readOrdinalDay(tokens, start, digits);
  }
  const end = leadingMonthId ? afterDay : monthIndex + 1;
  const year = readDigits(tokens, end, MAX_YEAR)?.match(/^20[2-4]\d$/)?.[0];
  return { kind: 'day', start, end: year ? end + 1 : end, digits, monthId, year };
}

function readNamedDay(tokens: Token[], start: number): Moment | undefined {
  const isBeforeWeekday = hasId(tokens[start + 1], 'calendar', WEEKDAYS);
  const hasThis = isBeforeWeekday && hasClass(tokens[start], 'this');
  const modifier =
    isBeforeWeekday && hasClass(tokens[start], 'dayModifier', 'all')
      ? tokens[start]?.text.toLowerCase()
      : undefined;
  const index = hasThis || modifier ? start + 1 : start;
  const [token, next] = [tokens[index], tokens[index + 1]];
  const dayId = findCalendarId(token, [...WEEKDAYS, ...RELATIVE_DAYS]);
  // "Sun" before a noun is no day: "sun cream".
  const isAbbreviation = /^[a-z]{3}$/.test(token?.key ?? '') && hasId(token, 'calendar', WEEKDAYS);
  const isBeforeNoun = next?.kind === 'word' && !hasTag(next, 'calendar', 'topic', 'word');
  const endsRange = isJoiner(tokens[index - 1]) && hasId(tokens[index - 2], 'calendar', WEEKDAYS);
  if (!dayId || (isAbbreviation && isBeforeNoun && !endsRange)) {
    return undefined;
  }
  const isPlural = hasId(token, 'calendar', WEEKDAYS) && token?.key === `${dayId}s`;
  const dayPartId = readTime(tokens, index + 1) ? undefined : findCalendarId(next, DAY_PARTS);
  return {
    kind: 'day',
    start,
    end: index + (dayPartId ? 2 : 1),
    dayId,
    dayPartId,
    hasThis,
    modifier: modifier ?? (isPlural ? 'every' : undefined),
  };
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

export function isJoiner(token: Token | undefined): boolean {
  return isDash(token) || hasClass(token, 'from', 'until', 'and');
}

/** Reads a number that is a day or an hour only by its neighbour: the 22 of "22 and 23 March". */
export function readBareMoment(
  tokens: Token[],
  index: number,
  kind: Moment['kind'],
): Moment | undefined {
  const digits = readDigits(tokens, index, kind === 'day' ? MAX_DAY_OF_MONTH : MAX_CLOCK_HOUR);
  const end = skipOrdinal(tokens, index + 1);
  return digits === undefined ? undefined : { kind, start: index, end, digits };
}
