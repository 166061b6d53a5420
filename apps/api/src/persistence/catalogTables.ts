import { sql } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './database';
import { catalogVersions, categories, occasionDates, occasions, templates } from './tables/catalog';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000;

export type CatalogRows = {
  categories: (typeof categories.$inferInsert)[];
  occasions: (typeof occasions.$inferInsert)[];
  occasionDates: (typeof occasionDates.$inferInsert)[];
  templates: (typeof templates.$inferInsert)[];
};

async function insertInBatches<Table extends PgTable>(
  executor: Executor,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    await executor.insert(table).values(rows.slice(startIndex, startIndex + BATCH_SIZE));
  }
}

/** Blocks other seeding transactions, and no reader, until `transaction` ends. */
export async function lockCatalog(transaction: Executor): Promise<void> {
  await transaction.execute(sql`lock table ${catalogVersions} in exclusive mode`);
}

export async function findCatalogVersion(executor: Executor): Promise<string | undefined> {
  const [row] = await executor.select().from(catalogVersions);
  return row?.version;
}

/** Readers see the previous catalog until `transaction` commits. */
export async function replaceCatalog(
  transaction: Executor,
  version: string,
  rows: CatalogRows,
): Promise<void> {
  for (const table of [templates, occasions, categories, catalogVersions]) {
    await transaction.delete(table);
  }
  await insertInBatches(transaction, categories, rows.categories);
  await insertInBatches(transaction, occasions, rows.occasions);
  await insertInBatches(transaction, occasionDates, rows.occasionDates);
  await insertInBatches(transaction, templates, rows.templates);
  await transaction.insert(catalogVersions).values({ version });
  await transaction.execute(sql`analyze ${templates}`);
}
