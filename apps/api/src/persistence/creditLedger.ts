import { and, desc, eq, lt, sum } from 'drizzle-orm';
import { getOnlyRow, type Executor } from './database';
import { creditLedger } from './tables/accounts';

type CreditLedgerRow = typeof creditLedger.$inferSelect;

export async function getCreditBalance(executor: Executor, userId: string): Promise<number> {
  const rows = await executor
    .select({ balance: sum(creditLedger.delta) })
    .from(creditLedger)
    .where(eq(creditLedger.userId, userId));
  return Number(getOnlyRow(rows).balance ?? 0);
}

export function listCreditEntriesBefore(
  executor: Executor,
  userId: string,
  sequence: number,
  limit: number,
): Promise<CreditLedgerRow[]> {
  return executor
    .select()
    .from(creditLedger)
    .where(and(eq(creditLedger.userId, userId), lt(creditLedger.sequence, sequence)))
    .orderBy(desc(creditLedger.sequence))
    .limit(limit);
}
