import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { TemplateQuery } from '../schemas/catalog';
import type { templateCounts, templates } from './tables/catalog';

export type TemplateFilters = Omit<TemplateQuery, 'cursor' | 'query' | 'pickDate'> & {
  messageIds?: string[];
};

export type FilterName = keyof TemplateFilters;

/** Returns the names of the filters that have a value. */
export function listFilterNames(filters: TemplateFilters): FilterName[] {
  return (Object.keys(filters) as FilterName[]).filter((name) => filters[name]).sort();
}

/** The placeholder takes an array, as one parameter however long it is. */
export function isAnyOf(column: Column, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}

/** Has one placeholder for each filter, named after it. */
export function buildFilterCondition(
  table: typeof templates | typeof templateCounts,
  filterNames: FilterName[],
): SQL | undefined {
  return and(
    ...filterNames.map((name) =>
      name === 'messageIds'
        ? isAnyOf(table.messageId, name)
        : eq(table[name], sql.placeholder(name)),
    ),
  );
}
