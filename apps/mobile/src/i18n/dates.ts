import { i18n } from '.';
import { en } from './en';

/** `YYYY-MM-DD`. It names the same day in every time zone, and sorts as a string. */
export type CalendarDate = string;

type DateTexts = typeof en.common.dates;

const MONTHS = Object.keys(en.common.dates.months) as (keyof DateTexts['months'])[];
/** Sunday first, as `getUTCDay` counts. */
const WEEKDAYS = Object.keys(en.common.dates.shortWeekdays) as (keyof DateTexts['shortWeekdays'])[];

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

/** Uses the interface texts instead of `Intl`, because an engine may lack a language's locale data. */
function formatDate(date: CalendarDate, format: keyof DateTexts['formats']): string {
  // A date without a time is parsed as midnight in UTC.
  const midnight = new Date(date);
  const monthNames = format === 'month' ? 'months' : 'shortMonths';
  return i18n.t(`common.dates.formats.${format}`, {
    weekday: i18n.t(`common.dates.shortWeekdays.${WEEKDAYS[midnight.getUTCDay()]!}`),
    day: midnight.getUTCDate(),
    month: i18n.t(`common.dates.${monthNames}.${MONTHS[midnight.getUTCMonth()]!}`),
    year: midnight.getUTCFullYear(),
  });
}

/** Returns, for example, "Tue, 26 Jan". */
export function formatWeekdayDate(date: CalendarDate): string {
  return formatDate(date, 'weekday');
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
  return formatDate(date, isCurrentYear ? 'day' : 'full');
}

/** Returns, for example, "9 Feb 2027". */
export function formatFullDate(date: CalendarDate): string {
  return formatDate(date, 'full');
}

/** Returns, for example, "December 2026". */
export function formatMonth(date: CalendarDate): string {
  return formatDate(date, 'month');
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
