import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { DESIGN_SOURCES, DESIGN_STATUSES, DESIGN_TYPES } from '../../schemas/designs';
import { MEDIA_PURPOSES } from '../../schemas/media';
import { users } from './accounts';
import { isoTimestamp } from './columns';

export const ownershipColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`clock_timestamp()`),
};

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    ...ownershipColumns,
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    contentType: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    byteLength: integer().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const brandKits = pgTable(
  'brand_kits',
  {
    id: uuid().primaryKey(),
    ...ownershipColumns,
    name: text().notNull(),
    logoPath: text(),
    phone: text(),
    email: text(),
    website: text(),
    address: text(),
    tagline: text(),
    upiId: text(),
    primaryColor: text().notNull(),
    updatedAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
  },
  (table) => [index().on(table.userId)],
);

export const designs = pgTable(
  'designs',
  {
    id: uuid().primaryKey(),
    ...ownershipColumns,
    brandKitId: uuid().references(() => brandKits.id, { onDelete: 'set null' }),
    /** Not a foreign key: a design outlives its template. */
    templateId: uuid(),
    source: text({ enum: DESIGN_SOURCES }).notNull(),
    type: text({ enum: DESIGN_TYPES }).notNull(),
    title: text().notNull(),
    /** In the document version that was current when it was saved. Null in a tombstone. */
    layersJson: jsonb(),
    musicTrackId: text(),
    status: text({ enum: DESIGN_STATUSES }).notNull().default('draft'),
    updatedAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    index().on(table.userId, table.changeSequence, table.id),
    index().on(table.brandKitId),
  ],
);

/** The designs that `POST /templates/:id/unlock` created, so that a repeat is recognized. */
export const templateUnlocks = pgTable(
  'template_unlocks',
  {
    designId: uuid()
      .primaryKey()
      .references(() => designs.id, { onDelete: 'cascade' }),
    ...ownershipColumns,
    templateId: uuid().notNull(),
    idempotencyKey: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.idempotencyKey)],
);

/** The premium templates whose document a user has received, by an unlock or with Premium. */
export const templateGrants = pgTable(
  'template_grants',
  { ...ownershipColumns, templateId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.templateId] })],
);

/** The synced writes that were applied, so that a retry is recognized. */
export const appliedWrites = pgTable(
  'applied_writes',
  { ...ownershipColumns, recordId: uuid().notNull(), idempotencyKey: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.recordId, table.idempotencyKey] }),
    index().on(table.createdAt),
  ],
);
