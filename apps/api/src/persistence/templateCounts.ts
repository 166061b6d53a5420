import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { cacheQuery } from './cacheQuery';
import { getOnlyRow, type Executor } from './database';
import { ALL_VALUES, templateCounts, templates } from './tables/catalog';
import {
  buildFilterCondition,
  isAnyOf,
  listFilterNames,
  type FilterName,
  type TemplateFilters,
} from './templateFilters';
import type { SortKeyRange } from './templates';

export const totalTemplateCount = sql`coalesce(sum(${templateCounts.templateCount}), 0)`.mapWith(
  Number,
);

const sortKeyRange = {
  minSortKey: sql<number>`coalesce(min(${templateCounts.minSortKey}), 0)`,
  maxSortKey: sql<number>`coalesce(max(${templateCounts.maxSortKey}), -1)`,
};

/** Selects the rows of `template_counts` that count each matching template exactly once. */
export function buildCountCondition(filterNames: FilterName[]): SQL | undefined {
  return and(
    filterNames.includes('language') ? undefined : eq(templateCounts.language, ALL_VALUES),
    filterNames.includes('aspect') ? undefined : eq(templateCounts.aspect, ALL_VALUES),
    buildFilterCondition(templateCounts, filterNames),
  );
}

const getCountQuery = cacheQuery((executor, filterNames: FilterName[]) =>
  executor
    .select({ totalCount: totalTemplateCount, ...sortKeyRange })
    .from(templateCounts)
    .where(buildCountCondition(filterNames)),
);

/** Without a matching template, the range of sort keys is empty. */
export async function countTemplates(
  executor: Executor,
  filters: TemplateFilters,
): Promise<SortKeyRange & { totalCount: number }> {
  return getOnlyRow(await getCountQuery(executor, listFilterNames(filters)).execute(filters));
}

export type MessageSummary = SortKeyRange &
  Pick<typeof templateCounts.$inferSelect, 'messageId' | 'categoryId' | 'contentType'>;

const getEverydayMessagesQuery = cacheQuery((executor, filterNames: FilterName[]) => {
  const { messageId, categoryId, contentType, occasionId } = templateCounts;
  return executor
    .select({ messageId, categoryId, contentType, ...sortKeyRange })
    .from(templateCounts)
    .where(
      and(buildCountCondition(filterNames), isAnyOf(categoryId, 'categoryIds'), isNull(occasionId)),
    )
    .groupBy(messageId, categoryId, contentType);
});

/** Returns the messages without an occasion that have a matching template. */
export function listEverydayMessages(
  executor: Executor,
  categoryIds: string[],
  filters: TemplateFilters,
): Promise<MessageSummary[]> {
  const query = getEverydayMessagesQuery(executor, listFilterNames(filters));
  return query.execute({ ...filters, categoryIds });
}

/** Call after every change to `templates`, in the same transaction. */
export async function rebuildTemplateCounts(transaction: Executor): Promise<void> {
  const { language, aspect, messageId, categoryId, occasionId, contentType, type, tier } =
    templates;
  const facets = sql.join([messageId, categoryId, occasionId, contentType, type, tier], sql`, `);
  await transaction.delete(templateCounts);
  // The order keeps the rows of one query in adjacent pages.
  await transaction.insert(templateCounts).select(sql`
    select coalesce(${language}, ${ALL_VALUES}), coalesce(${aspect}, ${ALL_VALUES}), ${facets},
      count(*), min(${templates.sortKey}), max(${templates.sortKey})
    from ${templates}
    group by cube (${language}, ${aspect}), ${facets}
    order by 1, 2
  `);
  await transaction.execute(sql`analyze ${templates}, ${templateCounts}`);
}
