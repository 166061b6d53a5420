import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CHARGE_REASONS, CREDIT_REASONS } from '../../schemas/credits';
import { PRODUCT_IDS } from '../../schemas/purchases';
import { users } from './accounts';
import { isoTimestamp } from './columns';

export const creditLedger = pgTable(
  'credit_ledger',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders entries that share a `createdAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    delta: integer().notNull(),
    reason: text({ enum: CREDIT_REASONS }).notNull(),
    /** The id of the purchase, or of what was paid for. A refund repeats that of its charge. */
    refId: text().notNull(),
    productId: text({ enum: PRODUCT_IDS }),
    description: text(),
    refundedReason: text({ enum: CHARGE_REASONS }),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    uniqueIndex('credit_ledger_idempotency_index').on(
      table.userId,
      table.reason,
      table.refId,
      sql`coalesce(${table.refundedReason}, '')`,
    ),
    check(
      'credit_ledger_delta_sign',
      sql`case when ${table.reason} in ('purchase', 'refund') then ${table.delta} > 0 else ${table.delta} < 0 end`,
    ),
  ],
);

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. The row stays, so that its transaction id stays used. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    productId: text({ enum: PRODUCT_IDS }).notNull(),
    storeTransactionId: text().notNull().unique(),
    /** The end of the paid period of a subscription. Null for a credit pack. */
    expiresAt: isoTimestamp(),
    verifiedAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.userId)],
);
