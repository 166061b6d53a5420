import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { TemplateQuery } from '../schemas/catalog';
import type { templateCounts, templates } from './tables/catalog';

type ColumnFilters = Omit<TemplateQuery, 'cursor' | 'query' | 'pickDate'>;

export type TemplateFilters = ColumnFilters & { messageIds?: string[] };

/** Sends `values` as one parameter, however many there are. */
export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function buildFilterCondition(
  table: typeof templates | typeof templateCounts,
  { messageIds, ...columnFilters }: TemplateFilters,
): SQL | undefined {
  const entries = Object.entries(columnFilters) as [keyof ColumnFilters, string | undefined][];
  return and(
    ...entries.map(([name, value]) => (value ? eq(table[name], value) : undefined)),
    messageIds && isAnyOf(table.messageId, messageIds),
  );
}
