import type { Moment } from '../interpretation/moments';
import type { Schedule, ScheduleEntry } from '../interpretation/schedules';
import { hasClass } from '../interpretation/tokens';
import { fillPattern, getName, type Locale } from './locale';
import { isInPosterScript } from './translateTokens';
import { writePhrase } from './writePhrase';

function writeTime(
  locale: Locale,
  { digits = '', meridiem, dayPartId, hasOClock }: Moment,
): string {
  if (meridiem) {
    return `${digits} ${meridiem}`;
  }
  if (dayPartId) {
    return fillPattern(locale, 'timeOfDay', {
      time: digits,
      dayPart: getName(locale, 'calendar', dayPartId),
    });
  }
  return hasOClock ? fillPattern(locale, 'time', { time: digits }) : digits;
}

function writeDay(
  locale: Locale,
  { digits = '', dayId, monthId, year, dayPartId, hasThis, modifier }: Moment,
): string {
  const name = dayId && getName(locale, 'calendar', dayId);
  const date = monthId
    ? fillPattern(locale, 'dayOfMonth', {
        day: digits,
        month: getName(locale, 'calendar', monthId),
      })
    : digits;
  const day = name && hasThis ? fillPattern(locale, 'thisDay', { day: name }) : (name ?? date);
  const spelling = modifier && locale.lexicon.spellings.get(locale.language)?.get(modifier);
  return [spelling ?? modifier, day, year, dayPartId && getName(locale, 'calendar', dayPartId)]
    .filter(Boolean)
    .join(' ');
}

/** Avoids "14th and 15 January", "6 in the morning to 7", and days that read as hours. */
function normalizeEntries(locale: Locale, entries: ScheduleEntry[]): ScheduleEntry[] {
  const isHourRange = (first?: ScheduleEntry, second?: ScheduleEntry): boolean =>
    first?.kind === 'time' &&
    first.dayPartId !== undefined &&
    second?.link === 'range' &&
    !second.dayPartId &&
    !second.meridiem;
  return entries.flatMap((entry, index) => {
    const next = entries[index + 1];
    if (isHourRange(entries[index - 1], entry)) {
      return [];
    }
    if (isHourRange(entry, next)) {
      const hours = { start: entry.digits ?? '', end: next?.digits ?? '' };
      // The range pattern of an Indian language ends with a word that "o'clock" cannot follow.
      const digits =
        locale.language === 'en'
          ? fillPattern(locale, 'range', hours)
          : `${hours.start}–${hours.end}`;
      return { ...entry, digits };
    }
    // "January 24 to 26" has its month at the end.
    const previous = entries[index - 1];
    const isBareEnd = (end?: ScheduleEntry): boolean =>
      end?.kind === 'day' && end.link !== 'none' && end.digits !== undefined && !end.monthId;
    if (entry.monthId && isBareEnd(next)) {
      return { ...entry, monthId: undefined };
    }
    if (previous?.monthId && isBareEnd(entry)) {
      return { ...entry, monthId: previous.monthId };
    }
    const sharesMonth =
      entry.kind === 'day' && entries.slice(index + 1).some(({ monthId }) => monthId);
    if (sharesMonth) {
      return { ...entry, digits: entry.digits?.replace(/(st|nd|rd|th)$/i, '') };
    }
    const day = entry.digits ?? '';
    const isBareDay =
      entry.kind === 'day' && /^\d+$/.test(day) && !entries.some(({ monthId }) => monthId);
    return isBareDay
      ? { ...entry, digits: fillPattern(locale, 'dayWithoutMonth', { day }) }
      : entry;
  });
}

/** Returns the parts of a schedule that a comma separates: "Sunday" and "9 AM to 1 PM". */
function listParts(locale: Locale, entries: ScheduleEntry[]): string[] {
  const parts: string[] = [];
  const normalizedEntries = normalizeEntries(locale, entries);
  for (const [index, entry] of normalizedEntries.entries()) {
    const text = entry.kind === 'day' ? writeDay(locale, entry) : writeTime(locale, entry);
    const previous = entry.link === 'none' ? undefined : parts.pop();
    if (previous === undefined) {
      parts.push(text);
    } else if (entry.link === 'range') {
      parts.push(fillPattern(locale, 'range', { start: previous, end: text }));
    } else if (normalizedEntries[index + 1]?.link === 'and') {
      parts.push(`${previous}, ${text}`);
    } else {
      parts.push(fillPattern(locale, 'pair', { first: previous, second: text }));
    }
  }
  return parts;
}

function writeWhen(locale: Locale, { entries, bound, words }: Schedule): string {
  const isTypedInScript =
    isInPosterScript(locale, words) && words.some(({ kind }) => kind === 'word');
  if (isTypedInScript) {
    return writePhrase(locale, words);
  }
  const parts = listParts(locale, entries);
  // In "Saturday 7 pm onwards", only the time is a start.
  const isTimeStart = bound === 'from' && hasClass(words.at(-1), 'from', 'starting');
  const when = parts.splice(isTimeStart ? -1 : 0).join(', ');
  return [...parts, bound === 'none' ? when : fillPattern(locale, bound, { when })].join(', ');
}

export function writeSchedule(locale: Locale, schedule: Schedule): string {
  const { label = [], words, tail = [] } = schedule;
  const when =
    tail[0]?.hasSpaceBefore === false
      ? [writePhrase(locale, [...words, ...tail])]
      : [writeWhen(locale, schedule), writePhrase(locale, tail)];
  return [writePhrase(locale, label), ...when].filter(Boolean).join(' ');
}
