import { sql } from 'drizzle-orm';

/** Returns, as text, the rows that contain one of `values`, from every table of every schema. */
export async function findRowsContaining(database, values) {
  const { rows: tables } = await database.execute(sql`
    select table_schema, table_name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')`);

  const rowTexts = [];
  for (const { table_schema: schemaName, table_name: tableName } of tables) {
    const { rows } = await database.execute(
      sql`select stored_row::text from ${sql.identifier(schemaName)}.${sql.identifier(tableName)} stored_row`,
    );
    rowTexts.push(...rows.map((row) => `${tableName} ${row.stored_row}`));
  }
  return rowTexts.filter((rowText) => values.some((value) => rowText.includes(value))).sort();
}
