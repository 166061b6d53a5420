import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from './database';
import { aiJobs, aiResults } from './tables/generation';

export type AiResultRow = typeof aiResults.$inferSelect;

export async function insertAiResults(executor: Executor, rows: AiResultRow[]): Promise<void> {
  await executor.insert(aiResults).values(rows);
}

export function listAiResults(executor: Executor, jobId: string): Promise<AiResultRow[]> {
  return executor
    .select()
    .from(aiResults)
    .where(eq(aiResults.jobId, jobId))
    .orderBy(aiResults.resultIndex);
}

export function listAiResultOverlays(
  executor: Executor,
  jobIds: string[],
): Promise<Pick<AiResultRow, 'jobId' | 'brandOverlay'>[]> {
  return executor
    .select({ jobId: aiResults.jobId, brandOverlay: aiResults.brandOverlay })
    .from(aiResults)
    .where(inArray(aiResults.jobId, jobIds))
    .orderBy(aiResults.resultIndex);
}

export function listAiResultKeys(
  executor: Executor,
  userId: string,
): Promise<Pick<AiResultRow, 'jobId' | 'resultIndex'>[]> {
  return executor
    .select({ jobId: aiResults.jobId, resultIndex: aiResults.resultIndex })
    .from(aiResults)
    .innerJoin(aiJobs, eq(aiJobs.id, aiResults.jobId))
    .where(eq(aiJobs.userId, userId));
}

/** Oldest first. */
export async function listCombinationKeys(
  executor: Executor,
  userId: string,
  prompt: string,
): Promise<string[]> {
  const rows = await executor
    .select({ combinationKey: aiResults.combinationKey })
    .from(aiResults)
    .innerJoin(aiJobs, eq(aiJobs.id, aiResults.jobId))
    .where(and(eq(aiJobs.userId, userId), eq(aiJobs.prompt, prompt)))
    .orderBy(aiJobs.sequence, aiResults.resultIndex);
  return rows.map((row) => row.combinationKey);
}
