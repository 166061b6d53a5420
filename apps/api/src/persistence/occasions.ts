import type { LanguageCode } from '@toran/design';
import { and, arrayContains, eq, getTableColumns, gte, min } from 'drizzle-orm';
import type { Executor } from './database';
import { occasionDates, occasions } from './tables/catalog';

export type OccasionRow = typeof occasions.$inferSelect & { nextListedDate: string | null };

/** `nextListedDate` is the first date in `occasion_dates` on or after `fromDate`. */
export function listOccasions(
  executor: Executor,
  fromDate: string,
  language: LanguageCode | undefined,
): Promise<OccasionRow[]> {
  return executor
    .select({ ...getTableColumns(occasions), nextListedDate: min(occasionDates.date) })
    .from(occasions)
    .leftJoin(
      occasionDates,
      and(eq(occasionDates.occasionId, occasions.id), gte(occasionDates.date, fromDate)),
    )
    .where(language && arrayContains(occasions.languages, [language]))
    .groupBy(occasions.id)
    .orderBy(occasions.id);
}
