import type { Aspect, BrandOverlay, LanguageCode } from '@toran/design';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Composition } from '../../catalog';
import { CONTENT_TYPES } from '../../catalog/content/schemas';
import { TEMPLATE_TIERS, type LocalizedName } from '../../schemas/catalog';
import { DESIGN_TYPES } from '../../schemas/designs';

/** Has one row once the catalog is seeded. */
export const catalogVersions = pgTable('catalog_versions', { version: text().primaryKey() });

export const categories = pgTable('categories', {
  id: text().primaryKey(),
  name: jsonb().$type<LocalizedName>().notNull(),
  icon: text().notNull(),
  sortIndex: integer().notNull(),
});

export const occasions = pgTable('occasions', {
  id: text().primaryKey(),
  name: jsonb().$type<LocalizedName>().notNull(),
  recurring: boolean().notNull(),
  /** The languages whose speakers observe it. */
  languages: text().array().$type<LanguageCode[]>().notNull(),
  /** `MM-DD` for a fixed occasion. Null for one whose dates are in `occasion_dates`. */
  fixedDate: text(),
});

export const occasionDates = pgTable(
  'occasion_dates',
  {
    occasionId: text()
      .notNull()
      .references(() => occasions.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    isApproximate: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.occasionId, table.date] })],
);

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey(),
    type: text({ enum: DESIGN_TYPES }).notNull(),
    title: text().notNull(),
    messageId: text().notNull(),
    categoryId: text()
      .notNull()
      .references(() => categories.id),
    occasionId: text().references(() => occasions.id),
    contentType: text({ enum: CONTENT_TYPES }).notNull(),
    language: text().$type<LanguageCode>().notNull(),
    aspect: text().$type<Aspect>().notNull(),
    tier: text({ enum: TEMPLATE_TIERS }).notNull(),
    creditCost: integer().notNull(),
    durationSec: integer(),
    brandOverlay: jsonb().$type<BrandOverlay>().notNull(),
    /** The parameters from which the catalog builds the document. */
    composition: jsonb().$type<Composition>().notNull(),
    layoutId: text().notNull(),
    mainArtworkId: text(),
    contentHash: text().notNull(),
    sortKey: integer().notNull(),
  },
  (table) => [
    // A language, or a language and an aspect, is one range of sort keys and needs no index.
    uniqueIndex().on(table.sortKey),
    index().on(table.categoryId, table.sortKey),
    index().on(table.occasionId, table.sortKey),
    index().on(table.contentType, table.sortKey),
    index().on(table.messageId, table.sortKey),
  ],
);

/** In `template_counts`, the language or aspect of a row that totals all of them. */
export const ALL_VALUES = 'all';

/** Derived from `templates`, so that a count reads a row or two a message. */
export const templateCounts = pgTable(
  'template_counts',
  {
    language: text().notNull(),
    aspect: text().notNull(),
    messageId: text().notNull(),
    categoryId: text().notNull(),
    occasionId: text(),
    contentType: text({ enum: CONTENT_TYPES }).notNull(),
    type: text({ enum: DESIGN_TYPES }).notNull(),
    tier: text({ enum: TEMPLATE_TIERS }).notNull(),
    templateCount: integer().notNull(),
    minSortKey: integer().notNull(),
    maxSortKey: integer().notNull(),
  },
  (table) => [index().on(table.language, table.aspect, table.categoryId)],
);
