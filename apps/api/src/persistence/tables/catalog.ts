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
    type: text({ enum: DESIGN_TYPES }).notNull().default('poster'),
    title: text().notNull(),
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
    contentHash: text().notNull(),
    sortKey: integer().notNull(),
  },
  (table) => [
    index().on(table.sortKey, table.id),
    index().on(table.language, table.sortKey, table.id),
    index().on(table.categoryId, table.language, table.sortKey, table.id),
    index().on(table.occasionId, table.language, table.sortKey, table.id),
  ],
);
