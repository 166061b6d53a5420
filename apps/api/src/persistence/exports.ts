import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { ChangePosition } from '../schemas/paging';
import { cacheQuery } from './cacheQuery';
import { isAfterChangePosition } from './changePosition';
import { getOnlyRow, type Executor } from './database';
import { designExports } from './tables/exports';

export type ExportRow = typeof designExports.$inferSelect;
export type ExportValues = typeof designExports.$inferInsert;

async function findExportWhere(
  executor: Executor,
  ...conditions: SQL[]
): Promise<ExportRow | undefined> {
  const [row] = await executor
    .select()
    .from(designExports)
    .where(and(...conditions));
  return row;
}

/** Includes tombstones and the exports of every user. */
export function findExport(executor: Executor, exportId: string): Promise<ExportRow | undefined> {
  return findExportWhere(executor, eq(designExports.id, exportId));
}

export function findExportByMediaId(
  executor: Executor,
  mediaId: string,
): Promise<ExportRow | undefined> {
  return findExportWhere(executor, eq(designExports.mediaId, mediaId));
}

export function findExportByIdempotencyKey(
  executor: Executor,
  userId: string,
  idempotencyKey: string,
): Promise<ExportRow | undefined> {
  return findExportWhere(
    executor,
    eq(designExports.userId, userId),
    eq(designExports.idempotencyKey, idempotencyKey),
  );
}

const getChangesQuery = cacheQuery((executor, hasDesignId: boolean) =>
  executor
    .select()
    .from(designExports)
    .where(
      and(
        eq(designExports.userId, sql.placeholder('userId')),
        hasDesignId ? eq(designExports.designId, sql.placeholder('designId')) : undefined,
        isAfterChangePosition(designExports),
      ),
    )
    .orderBy(designExports.changeSequence, designExports.id)
    .limit(sql.placeholder('limit')),
);

export function listExportsAfter(
  executor: Executor,
  filters: { userId: string; designId: string | undefined },
  [changeSequence, id]: ChangePosition,
  limit: number,
): Promise<ExportRow[]> {
  const query = getChangesQuery(executor, filters.designId !== undefined);
  return query.execute({ ...filters, changeSequence, id, limit });
}

/** Newest first, without tombstones. */
export function listDesignExports(executor: Executor, designId: string): Promise<ExportRow[]> {
  return executor
    .select()
    .from(designExports)
    .where(and(eq(designExports.designId, designId), isNull(designExports.deletedAt)))
    .orderBy(desc(designExports.createdAt));
}

/** Returns undefined when `values.id` exists. */
export async function insertExport(
  executor: Executor,
  values: ExportValues,
): Promise<ExportRow | undefined> {
  const [row] = await executor
    .insert(designExports)
    .values(values)
    .onConflictDoNothing({ target: designExports.id })
    .returning();
  return row;
}

export async function updateExport(
  executor: Executor,
  exportId: string,
  changes: Partial<ExportValues>,
): Promise<ExportRow> {
  return getOnlyRow(
    await executor
      .update(designExports)
      .set(changes)
      .where(eq(designExports.id, exportId))
      .returning(),
  );
}

export async function markExportsOutdated(executor: Executor, designId: string): Promise<void> {
  await executor
    .update(designExports)
    .set({ isCurrent: false })
    .where(and(eq(designExports.designId, designId), eq(designExports.isCurrent, true)));
}
