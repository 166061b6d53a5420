import { and, between, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { cacheQuery } from './cacheQuery';
import type { Executor } from './database';
import { templateCounts, templates } from './tables/catalog';
import { buildCountCondition } from './templateCounts';
import {
  buildFilterCondition,
  isAnyOf,
  listFilterNames,
  type FilterName,
  type TemplateFilters,
} from './templateFilters';

export type TemplateRow = typeof templates.$inferSelect;
export type ListedTemplateRow = Omit<TemplateRow, 'composition'>;

const { composition, ...listedColumns } = getTableColumns(templates);

export type SortKeyRange = { minSortKey: number; maxSortKey: number };

function buildRangeCondition(filterNames: FilterName[]): SQL | undefined {
  return and(
    buildFilterCondition(templates, filterNames),
    between(templates.sortKey, sql.placeholder('minSortKey'), sql.placeholder('maxSortKey')),
  );
}

const getRangeQuery = cacheQuery((executor, filterNames: FilterName[]) =>
  executor
    .select(listedColumns)
    .from(templates)
    .where(buildRangeCondition(filterNames))
    .orderBy(templates.sortKey)
    .limit(sql.placeholder('limit')),
);

export function listTemplatesInRange(
  executor: Executor,
  filters: TemplateFilters,
  range: SortKeyRange,
  limit: number,
): Promise<ListedTemplateRow[]> {
  return getRangeQuery(executor, listFilterNames(filters)).execute({ ...filters, ...range, limit });
}

const getSampleQuery = cacheQuery((executor, filterNames: FilterName[]) => {
  const { id, messageId, tier } = templates;
  const messages = executor
    .selectDistinct({ messageId: templateCounts.messageId })
    .from(templateCounts)
    .where(buildCountCondition(filterNames))
    .as('messages');
  // A subquery for each message reads its own index range, instead of the whole edition.
  const columnFilterNames = filterNames.filter((name) => name !== 'messageIds');
  const sampleId = executor
    .select({ id })
    .from(templates)
    .where(and(buildRangeCondition(columnFilterNames), eq(messageId, messages.messageId)))
    .orderBy(
      sql`${tier} = 'premium' and not ${isAnyOf(messageId, 'anyTierMessageIds')}`,
      sql`md5(${sql.placeholder('seed')}::text || ${id})`,
    )
    .limit(1);
  return executor
    .select(listedColumns)
    .from(templates)
    .where(sql`${id} = any(array(select ${sampleId} from ${messages}))`)
    .orderBy(messageId);
});

/**
 * Returns one matching template of each message, chosen by `seed`. It is a free one if there is
 * one, except for the messages in `anyTierMessageIds`.
 */
export function sampleTemplatePerMessage(
  executor: Executor,
  filters: TemplateFilters,
  range: SortKeyRange,
  seed: string,
  anyTierMessageIds: string[],
): Promise<ListedTemplateRow[]> {
  const query = getSampleQuery(executor, listFilterNames(filters));
  return query.execute({ ...filters, ...range, seed, anyTierMessageIds });
}

const getTemplateQuery = cacheQuery((executor) =>
  executor
    .select()
    .from(templates)
    .where(eq(templates.id, sql.placeholder('templateId'))),
);

export async function findTemplate(
  executor: Executor,
  templateId: string,
): Promise<TemplateRow | undefined> {
  const [row] = await getTemplateQuery(executor).execute({ templateId });
  return row;
}

export function listTemplatesByIds(
  executor: Executor,
  templateIds: string[],
): Promise<ListedTemplateRow[]> {
  return executor.select(listedColumns).from(templates).where(inArray(templates.id, templateIds));
}
