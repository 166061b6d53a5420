import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor } from './database';
import { aiJobs } from './tables/generation';

export type AiJobRow = typeof aiJobs.$inferSelect;
export type AiJobKey = Pick<AiJobRow, 'id' | 'userId'>;

type AiJobChanges = Pick<AiJobRow, 'status'> &
  Partial<Pick<AiJobRow, 'resultUrls' | 'contentType' | 'occasionId'>>;

const isUnfinished = inArray(aiJobs.status, ['pending', 'running']);

export async function insertAiJob(
  executor: Executor,
  values: typeof aiJobs.$inferInsert,
): Promise<AiJobRow> {
  return getOnlyRow(await executor.insert(aiJobs).values(values).returning());
}

export async function findAiJob(
  executor: Executor,
  userId: string,
  jobId: string,
): Promise<AiJobRow | undefined> {
  const [row] = await executor
    .select()
    .from(aiJobs)
    .where(and(eq(aiJobs.id, jobId), eq(aiJobs.userId, userId)));
  return row;
}

export async function findAiJobByIdempotencyKey(
  executor: Executor,
  userId: string,
  idempotencyKey: string,
): Promise<AiJobRow | undefined> {
  const [row] = await executor
    .select()
    .from(aiJobs)
    .where(and(eq(aiJobs.userId, userId), eq(aiJobs.idempotencyKey, idempotencyKey)));
  return row;
}

export function listAiJobsBefore(
  executor: Executor,
  userId: string,
  sequence: number,
  limit: number,
): Promise<AiJobRow[]> {
  return executor
    .select()
    .from(aiJobs)
    .where(and(eq(aiJobs.userId, userId), lt(aiJobs.sequence, sequence)))
    .orderBy(desc(aiJobs.sequence))
    .limit(limit);
}

/** Without `userId`, lists the jobs of all users. */
export function listUnfinishedAiJobsOlderThan(
  executor: Executor,
  ageSec: number,
  userId?: string,
): Promise<AiJobKey[]> {
  return executor
    .select({ id: aiJobs.id, userId: aiJobs.userId })
    .from(aiJobs)
    .where(
      and(
        isUnfinished,
        lt(aiJobs.createdAt, sql`now() - make_interval(secs => ${ageSec})`),
        userId ? eq(aiJobs.userId, userId) : undefined,
      ),
    );
}

/** Returns undefined, and changes nothing, when the job has succeeded, failed or been deleted. */
export async function updateUnfinishedAiJob(
  executor: Executor,
  jobId: string,
  changes: AiJobChanges,
): Promise<AiJobRow | undefined> {
  const [row] = await executor
    .update(aiJobs)
    .set(changes)
    .where(and(eq(aiJobs.id, jobId), isUnfinished))
    .returning();
  return row;
}
