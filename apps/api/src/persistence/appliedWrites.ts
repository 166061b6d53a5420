import type { Executor } from './database';
import { appliedWrites } from './tables/userContent';

/** Returns false when the write is already recorded. */
export async function recordWrite(
  executor: Executor,
  row: typeof appliedWrites.$inferInsert,
): Promise<boolean> {
  const rows = await executor.insert(appliedWrites).values(row).onConflictDoNothing().returning();
  return rows.length > 0;
}
