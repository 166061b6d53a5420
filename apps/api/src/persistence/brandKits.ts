import { and, eq, isNull, sql } from 'drizzle-orm';
import { cacheQuery } from './cacheQuery';
import type { Executor } from './database';
import { brandKits } from './tables/userContent';

export type BrandKitRow = typeof brandKits.$inferSelect;

/** Includes tombstones. */
export async function findBrandKit(
  executor: Executor,
  userId: string,
  brandKitId: string,
): Promise<BrandKitRow | undefined> {
  const [row] = await executor
    .select()
    .from(brandKits)
    .where(and(eq(brandKits.id, brandKitId), eq(brandKits.userId, userId)));
  return row;
}

const getActiveBrandKitsQuery = cacheQuery((executor) =>
  executor
    .select()
    .from(brandKits)
    .where(and(eq(brandKits.userId, sql.placeholder('userId')), isNull(brandKits.deletedAt)))
    .orderBy(brandKits.createdAt, brandKits.id),
);

export function listActiveBrandKits(executor: Executor, userId: string): Promise<BrandKitRow[]> {
  return getActiveBrandKitsQuery(executor).execute({ userId });
}

/** An absent value keeps the stored one. Returns undefined when `values.id` belongs to another user. */
export async function upsertBrandKit(
  executor: Executor,
  values: typeof brandKits.$inferInsert,
): Promise<BrandKitRow | undefined> {
  const [row] = await executor
    .insert(brandKits)
    .values(values)
    .onConflictDoUpdate({
      target: brandKits.id,
      set: values,
      setWhere: eq(brandKits.userId, values.userId),
    })
    .returning();
  return row;
}

/** Erases the kit's values and keeps its id, so that a delayed write cannot recreate it. */
export async function markBrandKitDeleted(executor: Executor, brandKitId: string): Promise<void> {
  await executor
    .update(brandKits)
    .set({
      name: '',
      logoPath: null,
      phone: null,
      email: null,
      website: null,
      address: null,
      tagline: null,
      upiId: null,
      deletedAt: sql`now()`,
    })
    .where(eq(brandKits.id, brandKitId));
}
