import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { ChangePosition } from '../schemas/paging';
import { cacheQuery } from './cacheQuery';
import { isAfterChangePosition } from './changePosition';
import type { Executor } from './database';
import { designs } from './tables/userContent';

export type DesignRow = typeof designs.$inferSelect;

/** Includes tombstones. */
export async function findDesign(
  executor: Executor,
  userId: string,
  designId: string,
): Promise<DesignRow | undefined> {
  const [row] = await executor
    .select()
    .from(designs)
    .where(and(eq(designs.userId, userId), eq(designs.id, designId)));
  return row;
}

export function countActiveDesigns(executor: Executor, userId: string): Promise<number> {
  return executor.$count(designs, and(eq(designs.userId, userId), isNull(designs.deletedAt)));
}

const getChangesQuery = cacheQuery((executor) =>
  executor
    .select()
    .from(designs)
    .where(and(eq(designs.userId, sql.placeholder('userId')), isAfterChangePosition(designs)))
    .orderBy(designs.changeSequence, designs.id)
    .limit(sql.placeholder('limit')),
);

export function listDesignsAfter(
  executor: Executor,
  userId: string,
  [changeSequence, id]: ChangePosition,
  limit: number,
): Promise<DesignRow[]> {
  return getChangesQuery(executor).execute({ userId, changeSequence, id, limit });
}

/** Returns undefined when `values.id` belongs to another user. */
export async function upsertDesign(
  executor: Executor,
  values: typeof designs.$inferInsert,
): Promise<DesignRow | undefined> {
  const [row] = await executor
    .insert(designs)
    .values(values)
    .onConflictDoUpdate({
      target: designs.id,
      set: values,
      setWhere: eq(designs.userId, values.userId),
    })
    .returning();
  return row;
}

/** Leaves `updatedAt` unchanged, so that an unsynced edit of one of these designs still wins. */
export async function removeBrandKitFromDesigns(
  executor: Executor,
  brandKitId: string,
  changeSequence: number,
): Promise<void> {
  await executor
    .update(designs)
    .set({ brandKitId: null, changeSequence })
    .where(eq(designs.brandKitId, brandKitId));
}

/** Leaves `updatedAt` unchanged, and does nothing when the design already has `status`. */
export async function updateDesignStatus(
  executor: Executor,
  designId: string,
  status: DesignRow['status'],
  changeSequence: number,
): Promise<void> {
  await executor
    .update(designs)
    .set({ status, changeSequence })
    .where(and(eq(designs.id, designId), ne(designs.status, status)));
}
