import { and, eq, exists, gt, inArray, isNull, lt, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from './database';
import type { ExportRow } from './exports';
import { users } from './tables/accounts';
import { designExports } from './tables/exports';

const isInProgress = inArray(designExports.status, ['queued', 'rendering']);

/** ISO timestamps. */
type OverdueCutoffs = {
  /** A render that started earlier is overdue. */
  timeout: string;
  /** When no render has started since, each render that was queued before `timeout` is overdue. */
  stalledQueue: string;
  /** A render that was queued earlier is overdue, also in a queue that advances. */
  queueTimeout: string;
};

/** Lists the queued and rendering exports of `userId`, or of all users. */
export function listRendersInProgress(executor: Executor, userId?: string): Promise<ExportRow[]> {
  return executor
    .select()
    .from(designExports)
    .where(and(isInProgress, userId ? eq(designExports.userId, userId) : undefined));
}

/** Lists the overdue renders of `userId`, or of all users. */
export function listOverdueRenders(
  executor: Executor,
  cutoffs: OverdueCutoffs,
  userId?: string,
): Promise<ExportRow[]> {
  const otherExports = alias(designExports, 'other_exports');
  const isQueueStalled = notExists(
    executor.select().from(otherExports).where(gt(otherExports.startedAt, cutoffs.stalledQueue)),
  );
  const isOverdueInQueue = and(
    eq(designExports.status, 'queued'),
    lt(designExports.createdAt, cutoffs.timeout),
    or(isQueueStalled, lt(designExports.createdAt, cutoffs.queueTimeout)),
  );
  const isOverdueInWorker = and(
    eq(designExports.status, 'rendering'),
    lt(designExports.startedAt, cutoffs.timeout),
  );
  return executor
    .select()
    .from(designExports)
    .where(
      and(
        isInProgress,
        userId ? eq(designExports.userId, userId) : undefined,
        or(isOverdueInQueue, isOverdueInWorker),
      ),
    );
}

/** Returns false when the render has ended or its account was deleted. */
export async function updateRenderProgress(
  executor: Executor,
  exportId: string,
  progress: number,
): Promise<boolean> {
  const isAccountActive = exists(
    executor
      .select()
      .from(users)
      .where(and(eq(users.id, designExports.userId), isNull(users.deletedAt))),
  );
  const rows = await executor
    .update(designExports)
    .set({ progress })
    .where(
      and(eq(designExports.id, exportId), eq(designExports.status, 'rendering'), isAccountActive),
    )
    .returning({ id: designExports.id });
  return rows.length > 0;
}
