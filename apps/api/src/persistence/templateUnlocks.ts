import { and, eq, or } from 'drizzle-orm';
import type { Executor } from './database';
import type { DesignRow } from './designs';
import { designs, templateUnlocks } from './tables/userContent';

type UnlockValues = Omit<typeof templateUnlocks.$inferSelect, 'createdAt'>;

/** Finds the earliest unlock of the user that has the same `designId` or `idempotencyKey`. */
export async function findUnlock(
  executor: Executor,
  { userId, designId, idempotencyKey }: UnlockValues,
): Promise<{ templateId: string; design: DesignRow } | undefined> {
  const [row] = await executor
    .select({ templateId: templateUnlocks.templateId, design: designs })
    .from(templateUnlocks)
    .innerJoin(designs, eq(designs.id, templateUnlocks.designId))
    .where(
      and(
        eq(templateUnlocks.userId, userId),
        or(
          eq(templateUnlocks.designId, designId),
          eq(templateUnlocks.idempotencyKey, idempotencyKey),
        ),
      ),
    )
    .orderBy(templateUnlocks.createdAt);
  return row;
}

export async function insertUnlock(executor: Executor, values: UnlockValues): Promise<void> {
  await executor.insert(templateUnlocks).values(values);
}
