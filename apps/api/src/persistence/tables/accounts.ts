import type { LanguageCode } from '@toran/design';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().unique(),
  email: text().unique(),
  /** Argon2id, in the PHC string format. */
  passwordHash: text(),
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
  defaultBrandKitId: uuid(),
  language: text().$type<LanguageCode>().notNull().default('en'),
  categoryId: text(),
  premiumUntil: isoTimestamp(),
  /** The last `changeSequence` that a design or an export of this user received. */
  changeSequence: bigint({ mode: 'number' }).notNull().default(0),
  /** Set from the request for deletion until the worker removes the row. */
  deletedAt: isoTimestamp(),
});

export const signInCodes = pgTable('sign_in_codes', {
  /** A keyed hash of the code's purpose and the phone number or e-mail address. */
  recipientHash: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull().default(0),
  expiresAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The refresh token that was exchanged most recently. */
    lastUsedTokenHash: text(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. Null for the first token of a session. */
    parentTokenHash: text(),
  },
  (table) => [index().on(table.sessionId)],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }),
});
