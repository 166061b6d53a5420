import { and, desc, eq, lt, sql, sum } from 'drizzle-orm';
import type { ChargeReason } from '../schemas/credits';
import { cacheQuery } from './cacheQuery';
import { getOnlyRow, type Executor } from './database';
import { creditLedger } from './tables/credits';

type CreditLedgerRow = typeof creditLedger.$inferSelect;
type CreditEntryValues = typeof creditLedger.$inferInsert & { userId: string };

/** Identifies a charge. */
export type ChargeKey = { userId: string; reason: ChargeReason; refId: string };

const isUserEntry = eq(creditLedger.userId, sql.placeholder('userId'));

const getBalanceQuery = cacheQuery((executor) =>
  executor
    .select({ balance: sum(creditLedger.delta) })
    .from(creditLedger)
    .where(isUserEntry),
);

export async function getCreditBalance(executor: Executor, userId: string): Promise<number> {
  return Number(getOnlyRow(await getBalanceQuery(executor).execute({ userId })).balance ?? 0);
}

const getEntriesQuery = cacheQuery((executor) =>
  executor
    .select()
    .from(creditLedger)
    .where(and(isUserEntry, lt(creditLedger.sequence, sql.placeholder('sequence'))))
    .orderBy(desc(creditLedger.sequence))
    .limit(sql.placeholder('limit')),
);

export function listCreditEntriesBefore(
  executor: Executor,
  userId: string,
  sequence: number,
  limit: number,
): Promise<CreditLedgerRow[]> {
  return getEntriesQuery(executor).execute({ userId, sequence, limit });
}

export async function findCharge(
  executor: Executor,
  { userId, reason, refId }: ChargeKey,
): Promise<CreditLedgerRow | undefined> {
  const [row] = await executor
    .select()
    .from(creditLedger)
    .where(
      and(
        eq(creditLedger.userId, userId),
        eq(creditLedger.reason, reason),
        eq(creditLedger.refId, refId),
      ),
    );
  return row;
}

/** Does nothing when the user has an entry with the same reasons and `refId`. */
export async function insertCreditEntry(
  executor: Executor,
  values: CreditEntryValues,
): Promise<void> {
  await executor.insert(creditLedger).values(values).onConflictDoNothing();
}

/** Keeps amounts, reasons and times. `refId` is replaced, because it names a record of the user. */
export async function anonymizeCreditEntries(executor: Executor, userId: string): Promise<void> {
  await executor
    .update(creditLedger)
    .set({ userId: null, description: null, refId: sql`${creditLedger.id}::text` })
    .where(eq(creditLedger.userId, userId));
}
