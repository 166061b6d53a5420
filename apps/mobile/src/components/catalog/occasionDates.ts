import type { Occasion } from '../../api/types';
import { i18n } from '../../i18n';
import { formatUpcomingDate, type CalendarDate } from '../../i18n/dates';

/** Returns, for example, "Wed, 10 Mar · may vary"; null for a season or a date that has passed. */
export function formatOccasionDate(
  { date, isDateApproximate }: Occasion,
  today: CalendarDate,
): string | null {
  if (date === null || date < today) {
    return null;
  }
  const text = formatUpcomingDate(date, today);
  return isDateApproximate ? i18n.t('templates.approximateDate', { date: text }) : text;
}
