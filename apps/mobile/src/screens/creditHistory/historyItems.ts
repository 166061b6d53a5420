import type { CreditEntry } from '../../api/types';
import { formatPastPeriod, getLocalDate, type CalendarDate } from '../../i18n/dates';

export type EntryItem = {
  kind: 'entry';
  id: string;
  entry: CreditEntry;
  date: CalendarDate;
  /** Its position within its period, whose rows are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
};

export type HistoryItem = EntryItem | { kind: 'heading'; id: string; title: string };

/** Returns `entries`, which are newest first, with a heading before each period. */
export function listHistoryItems(entries: CreditEntry[], today: CalendarDate): HistoryItem[] {
  const datedEntries = entries.map((entry) => {
    const date = getLocalDate(new Date(entry.createdAt));
    return { entry, date, period: formatPastPeriod(date, today) };
  });
  return datedEntries.flatMap(({ entry, date, period }, index): HistoryItem[] => {
    const isFirst = datedEntries[index - 1]?.period !== period;
    const isLast = datedEntries[index + 1]?.period !== period;
    const item: EntryItem = { kind: 'entry', id: entry.id, entry, date, isFirst, isLast };
    return isFirst ? [{ kind: 'heading', id: `heading-${entry.id}`, title: period }, item] : [item];
  });
}
