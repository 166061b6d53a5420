import { eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { cacheQuery } from './cacheQuery';
import type { Executor } from './database';
import { occasionDates, occasions } from './tables/catalog';

type OccasionRow = typeof occasions.$inferSelect & {
  /** The first row of `occasion_dates` on or after the requested date. */
  nextListedDate: { date: string; isApproximate: boolean } | null;
};

const getOccasionsQuery = cacheQuery((executor) => {
  const nextDates = executor
    .selectDistinctOn([occasionDates.occasionId])
    .from(occasionDates)
    .where(gte(occasionDates.date, sql.placeholder('fromDate')))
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
});

export function listAllOccasions(executor: Executor, fromDate: string): Promise<OccasionRow[]> {
  return getOccasionsQuery(executor).execute({ fromDate });
}
