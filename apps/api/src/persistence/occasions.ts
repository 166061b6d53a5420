import { eq, getTableColumns, gte } from 'drizzle-orm';
import type { Executor } from './database';
import { occasionDates, occasions } from './tables/catalog';

export type OccasionRow = typeof occasions.$inferSelect & {
  /** The first row of `occasion_dates` on or after the requested date. */
  nextListedDate: { date: string; isApproximate: boolean } | null;
};

export function listAllOccasions(executor: Executor, fromDate: string): Promise<OccasionRow[]> {
  const nextDates = executor
    .selectDistinctOn([occasionDates.occasionId])
    .from(occasionDates)
    .where(gte(occasionDates.date, fromDate))
    .orderBy(occasionDates.occasionId, occasionDates.date)
    .as('next_dates');
  return executor
    .select({
      ...getTableColumns(occasions),
      nextListedDate: { date: nextDates.date, isApproximate: nextDates.isApproximate },
    })
    .from(occasions)
    .leftJoin(nextDates, eq(nextDates.occasionId, occasions.id))
    .orderBy(occasions.id);
}
