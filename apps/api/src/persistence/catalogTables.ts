import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { cacheQuery } from './cacheQuery';
import type { Executor } from './database';
import { catalogVersions, categories, occasionDates, occasions, templates } from './tables/catalog';
import { rebuildTemplateCounts } from './templateCounts';

const BATCH_SIZE = 5000;

export type CatalogRows = {
  categories: (typeof categories.$inferInsert)[];
  occasions: (typeof occasions.$inferInsert)[];
  occasionDates: (typeof occasionDates.$inferInsert)[];
  templates: (typeof templates.$inferInsert)[];
};

/**
 * Sends each batch as one JSON parameter. A `values` list needs a parameter for every cell, which
 * makes building the statement slower than running it. Column defaults do not apply.
 */
async function insertInBatches<Table extends PgTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([fieldName, column]) => sql`${sql.identifier(fieldName)} ${sql.raw(column.getSQLType())}`,
  );
  const rowType = sql.join(columnDefinitions, sql`, `);
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const json = JSON.stringify(rows.slice(startIndex, startIndex + BATCH_SIZE));
    await executor
      .insert(table)
      .select(sql`select * from json_to_recordset(${json}) as batch (${rowType})`);
  }
}

/** Blocks other seeding transactions, and no reader, until `transaction` ends. */
export async function lockCatalog(transaction: Executor): Promise<void> {
  await transaction.execute(sql`lock table ${catalogVersions} in exclusive mode`);
}

const getVersionQuery = cacheQuery((executor) => executor.select().from(catalogVersions));

export async function findCatalogVersion(executor: Executor): Promise<string | undefined> {
  const [row] = await getVersionQuery(executor).execute();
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
  await rebuildTemplateCounts(transaction);
  await transaction.insert(catalogVersions).values({ version });
}
