import { ApiError } from '../errors';
import {
  findCharge,
  getCreditBalance,
  insertCreditEntry,
  listCreditEntriesBefore,
  type ChargeKey,
} from '../persistence/creditLedger';
import type { Database, Transaction } from '../persistence/database';
import { lockUser, lockUserIfActive } from '../persistence/users';
import type { CreditPage } from '../schemas/credits';
import { listNewestFirst } from './paging';

const PAGE_SIZE = 30;

type Charge = ChargeKey & {
  /** A positive integer. */
  amount: number;
  /** Shown in the user's credit history. */
  description?: string;
};

export async function getCredits(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<CreditPage> {
  const { items, nextCursor } = await listNewestFirst(cursor, PAGE_SIZE, (sequence, limit) =>
    listCreditEntriesBefore(database, userId, sequence, limit),
  );
  return {
    balance: await getCreditBalance(database, userId),
    items: items.map(({ sequence, ...entry }) => ({ ...entry, userId })),
    nextCursor,
  };
}

/**
 * Call it in the transaction that creates what is paid for. A repeat of `reason` and `refId`
 * charges nothing, also after a refund, so a new attempt at failed work needs a new `refId`.
 */
export async function chargeCredits(transaction: Transaction, charge: Charge): Promise<void> {
  const { amount, ...entry } = charge;
  await lockUser(transaction, charge.userId);
  if (await findCharge(transaction, charge)) {
    return;
  }
  const balance = await getCreditBalance(transaction, charge.userId);
  if (balance < amount) {
    throw new ApiError(
      'insufficient_credits',
      `The cost is ${amount} and the balance is ${balance}`,
    );
  }
  await insertCreditEntry(transaction, { ...entry, delta: -amount });
}

/**
 * Returns the amount of a charge, once. Does nothing when there was no such charge, as for work
 * that Premium covered, or when the account was deleted.
 */
export async function refundCredits(transaction: Transaction, key: ChargeKey): Promise<void> {
  const user = await lockUserIfActive(transaction, key.userId);
  const charge = user && (await findCharge(transaction, key));
  if (charge) {
    await insertCreditEntry(transaction, {
      userId: key.userId,
      delta: -charge.delta,
      reason: 'refund',
      refundedReason: key.reason,
      refId: key.refId,
      description: charge.description,
    });
  }
}
