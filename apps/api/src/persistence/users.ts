import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../errors';
import type { Recipient } from '../schemas/auth';
import { cacheQuery } from './cacheQuery';
import { getOnlyRow, type Executor } from './database';
import { users } from './tables/accounts';

export type UserRow = typeof users.$inferSelect;

type UserChanges = Partial<
  Pick<UserRow, 'language' | 'categoryId' | 'defaultBrandKitId' | 'passwordHash' | 'premiumUntil'>
>;

function buildRecipientCondition(recipient: Recipient): SQL {
  return 'phone' in recipient ? eq(users.phone, recipient.phone) : eq(users.email, recipient.email);
}

const getUserQuery = cacheQuery((executor) =>
  executor
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return getOnlyRow(await getUserQuery(executor).execute({ userId }));
}

export async function findUserByRecipient(
  executor: Executor,
  recipient: Recipient,
): Promise<UserRow | undefined> {
  const [row] = await executor.select().from(users).where(buildRecipientCondition(recipient));
  return row;
}

/** Serializes the writes of `userId` until `transaction` ends. Undefined for a deleted account. */
export async function lockUserIfActive(
  transaction: Executor,
  userId: string,
): Promise<UserRow | undefined> {
  const [row] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  return row;
}

/** Like `lockUserIfActive`, but stops a request that was in progress when its account was deleted. */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  const row = await lockUserIfActive(transaction, userId);
  if (!row) {
    throw new ApiError('unauthorized', 'The account was deleted');
  }
  return row;
}

/** The row stays locked until the transaction of `executor` ends. */
export async function findOrCreateUser(executor: Executor, recipient: Recipient): Promise<UserRow> {
  const target = 'phone' in recipient ? users.phone : users.email;
  return getOnlyRow(
    await executor
      .insert(users)
      .values(recipient)
      .onConflictDoUpdate({ target, set: recipient })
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

/** Releases the phone number and the e-mail address for a new account. */
export async function markUserDeleted(executor: Executor, userId: string): Promise<void> {
  await executor
    .update(users)
    .set({ phone: null, email: null, passwordHash: null, deletedAt: sql`now()` })
    .where(eq(users.id, userId));
}

export async function isUserMarkedDeleted(executor: Executor, userId: string): Promise<boolean> {
  return (await executor.$count(users, and(eq(users.id, userId), isNotNull(users.deletedAt)))) > 0;
}

export async function listUserIdsMarkedDeleted(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt));
  return rows.map(({ id }) => id);
}

/** Foreign keys delete the user's records, and detach the purchases. */
export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
