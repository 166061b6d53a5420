import { and, eq, inArray, sum } from 'drizzle-orm';
import { getOnlyRow, type Executor } from './database';
import { media } from './tables/userContent';

export type MediaRow = typeof media.$inferSelect;

/** Omits ids that are unknown or belong to another user. */
export function listMediaByIds(
  executor: Executor,
  userId: string,
  mediaIds: string[],
): Promise<MediaRow[]> {
  return executor
    .select()
    .from(media)
    .where(and(eq(media.userId, userId), inArray(media.id, mediaIds)));
}

export async function listUserMediaIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor.select({ id: media.id }).from(media).where(eq(media.userId, userId));
  return rows.map(({ id }) => id);
}

export async function sumMediaByteLength(executor: Executor, userId: string): Promise<number> {
  const rows = await executor
    .select({ byteLength: sum(media.byteLength) })
    .from(media)
    .where(eq(media.userId, userId));
  return Number(getOnlyRow(rows).byteLength ?? 0);
}

/** Returns undefined when `values.id` exists. */
export async function insertMedia(
  executor: Executor,
  values: typeof media.$inferInsert,
): Promise<MediaRow | undefined> {
  const [row] = await executor.insert(media).values(values).onConflictDoNothing().returning();
  return row;
}

export async function deleteMediaByIds(
  executor: Executor,
  userId: string,
  mediaIds: string[],
): Promise<void> {
  await executor.delete(media).where(and(eq(media.userId, userId), inArray(media.id, mediaIds)));
}
