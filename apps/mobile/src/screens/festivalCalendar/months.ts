import type { OccasionWithTemplates } from '../../hooks/useOccasions';
import { i18n } from '../../i18n';
import { formatMonth, type CalendarDate } from '../../i18n/dates';

type CalendarSection = { title: string; occasions: OccasionWithTemplates[] };

/** `occasions` are earliest first, with seasons last. A cached date that has passed is omitted. */
export function groupByMonth(
  occasions: OccasionWithTemplates[],
  today: CalendarDate,
): CalendarSection[] {
  const occasionsByTitle = new Map<string, OccasionWithTemplates[]>();
  for (const occasion of occasions.filter(({ date }) => date === null || date >= today)) {
    const title = occasion.date ? formatMonth(occasion.date) : i18n.t('festivalCalendar.seasons');
    occasionsByTitle.set(title, [...(occasionsByTitle.get(title) ?? []), occasion]);
  }
  return [...occasionsByTitle].map(([title, items]) => ({ title, occasions: items }));
}
