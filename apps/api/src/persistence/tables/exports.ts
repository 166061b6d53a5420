import type { BrandDetails } from '@toran/design';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  EXPORT_ERRORS,
  EXPORT_FORMATS,
  EXPORT_QUALITIES,
  EXPORT_STATUSES,
} from '../../schemas/exports';
import { isoTimestamp } from './columns';
import { designs, media, ownershipColumns } from './userContent';

/** What a render draws, as it was when the render was requested. */
type RenderInput = {
  /** In the document version that was current at the request. */
  document: unknown;
  brand: BrandDetails | null;
  /** The uploads that `document` and `brand` name. */
  mediaIds: string[];
};

export const designExports = pgTable(
  'exports',
  {
    id: uuid().primaryKey(),
    ...ownershipColumns,
    designId: uuid()
      .notNull()
      .references(() => designs.id, { onDelete: 'cascade' }),
    format: text({ enum: EXPORT_FORMATS }).notNull(),
    quality: text({ enum: EXPORT_QUALITIES }).notNull(),
    status: text({ enum: EXPORT_STATUSES }).notNull(),
    progress: doublePrecision().notNull().default(0),
    error: text({ enum: EXPORT_ERRORS }),
    mediaId: uuid().references(() => media.id, { onDelete: 'set null' }),
    thumbnailMediaId: uuid().references(() => media.id, { onDelete: 'set null' }),
    width: integer().notNull(),
    height: integer().notNull(),
    byteLength: integer(),
    durationSec: doublePrecision(),
    /** Has no foreign key, because a device may send an export before its kit. */
    brandKitId: uuid(),
    caption: text().notNull().default(''),
    creditsCharged: integer().notNull().default(0),
    /** False once the design was edited. Only a current export decides the design's status. */
    isCurrent: boolean().notNull(),
    /** Null for a poster, and once a render has ended. */
    renderInput: jsonb().$type<RenderInput>(),
    idempotencyKey: text(),
    /** When a worker began to render. */
    startedAt: isoTimestamp(),
    deletedAt: isoTimestamp(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    index().on(table.userId, table.changeSequence, table.id),
    index().on(table.designId),
    uniqueIndex().on(table.mediaId),
    index().on(table.thumbnailMediaId),
    uniqueIndex().on(table.userId, table.idempotencyKey),
    index().on(table.startedAt),
    index('exports_in_progress_index')
      .on(table.userId)
      .where(sql`${table.status} in ('queued', 'rendering')`),
  ],
);
