import { i18n } from '.';
import { convertDigitsToAscii } from '../validation/text';

/** `YYYY-MM-DD`. It names the same day in every time zone, and sorts as a string. */
export type CalendarDate = string;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the date that the phone's clock shows at `instant`. */
export function getLocalDate(instant: Date): CalendarDate {
  const localTime = instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS;
  return new Date(localTime).toISOString().slice(0, 10);
}

export function getMillisecondsUntilMidnight(instant: Date): number {
  return new Date(instant).setHours(24, 0, 0, 0) - instant.getTime();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** A date without a time is parsed as midnight in UTC, so it is also formatted in UTC. */
function formatDate(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
  const text = new Date(date).toLocaleDateString(`${i18n.language}-IN`, {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
    ...options,
  });
  // Hermes on iOS ignores the `numberingSystem` option.
  return convertDigitsToAscii(text);
}

/** Returns, for example, "Tue, 26 Jan". */
export function formatWeekdayDate(date: CalendarDate): string {
  return formatDate(date, { weekday: 'short' });
}

/** Returns "Today", "Tomorrow" or, for example, "Tue, 26 Jan". */
export function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  switch (countDaysBetween(today, date)) {
    case 0:
      return i18n.t('common.dates.today');
    case 1:
      return i18n.t('common.dates.tomorrow');
    default:
      return formatWeekdayDate(date);
  }
}

/** Returns "Today" or, for example, "9 Jan", with the year if it is not the current one. */
export function formatPastDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return i18n.t('common.dates.today');
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? {} : { year: 'numeric' });
}

/** Returns, for example, "9 Feb 2027". */
export function formatFullDate(date: CalendarDate): string {
  return formatDate(date, { year: 'numeric' });
}

/** Returns, for example, "December 2026". */
export function formatMonth(date: CalendarDate): string {
  return formatDate(date, { day: undefined, month: 'long', year: 'numeric' });
}

/** Returns "Today", "Earlier this month" or, for example, "December 2026". */
export function formatPastPeriod(date: CalendarDate, today: CalendarDate): string {
  if (date >= today) {
    return i18n.t('common.dates.today');
  }
  return date.slice(0, 7) === today.slice(0, 7)
    ? i18n.t('common.dates.earlierThisMonth')
    : formatMonth(date);
}
