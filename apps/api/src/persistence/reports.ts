import type { Executor } from './database';
import { reports } from './tables/generation';

export type ReportValues = typeof reports.$inferInsert;

/** Does nothing when the user has reported the target before. */
export async function insertReport(executor: Executor, values: ReportValues): Promise<void> {
  await executor.insert(reports).values(values).onConflictDoNothing();
}
