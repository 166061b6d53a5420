import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor } from './database';
import { users } from './tables/accounts';

export type UserRow = typeof users.$inferSelect;

type UserChanges = Partial<Pick<UserRow, 'language' | 'categoryId' | 'defaultBrandKitId'>>;

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return getOnlyRow(await executor.select().from(users).where(eq(users.id, userId)));
}

/** Serializes the writes of `userId` until `transaction` ends. */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  return getOnlyRow(
    await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

export async function findOrCreateUserByPhone(executor: Executor, phone: string): Promise<UserRow> {
  return getOnlyRow(
    await executor
      .insert(users)
      .values({ phone })
      .onConflictDoUpdate({ target: users.phone, set: { phone } })
      .returning(),
  );
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: UserChanges,
): Promise<UserRow> {
  // Setting `id` keeps the statement valid when `changes` is empty.
  return getOnlyRow(
    await executor
      .update(users)
      .set({ ...changes, id: userId })
      .where(eq(users.id, userId))
      .returning(),
  );
}

/**
 * The row stays locked until `transaction` ends, so a user's changes commit in sequence order and
 * an incremental pull cannot skip one.
 */
export async function incrementChangeSequence(
  transaction: Executor,
  userId: string,
): Promise<number> {
  const rows = await transaction
    .update(users)
    .set({ changeSequence: sql`${users.changeSequence} + 1` })
    .where(eq(users.id, userId))
    .returning();
  return getOnlyRow(rows).changeSequence;
}
