import { eq } from 'drizzle-orm';
import type { Executor } from './database';
import { purchases } from './tables/credits';

type PurchaseRow = typeof purchases.$inferSelect;

/** Searches the purchases of all accounts, including deleted ones. */
export async function findPurchase(
  executor: Executor,
  storeTransactionId: string,
): Promise<PurchaseRow | undefined> {
  const [row] = await executor
    .select()
    .from(purchases)
    .where(eq(purchases.storeTransactionId, storeTransactionId));
  return row;
}

/** Returns undefined when `values.storeTransactionId` exists, after waiting for a concurrent insert. */
export async function insertPurchase(
  executor: Executor,
  values: typeof purchases.$inferInsert,
): Promise<PurchaseRow | undefined> {
  const [row] = await executor.insert(purchases).values(values).onConflictDoNothing().returning();
  return row;
}
