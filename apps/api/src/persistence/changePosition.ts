import { sql, type Column, type SQL } from 'drizzle-orm';

/** Has the placeholders `changeSequence` and `id`. */
export function isAfterChangePosition(table: { changeSequence: Column; id: Column }): SQL {
  const position = sql`(${sql.placeholder('changeSequence')}, ${sql.placeholder('id')})`;
  return sql`(${table.changeSequence}, ${table.id}) > ${position}`;
}
