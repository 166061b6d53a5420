import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from './database';
import { ALL_VALUES, templateCounts, templates } from './tables/catalog';
import { buildFilterCondition, type TemplateFilters } from './templateFilters';
import type { SortKeyRange } from './templates';

export const totalTemplateCount = sql`coalesce(sum(${templateCounts.templateCount}), 0)`.mapWith(
  Number,
);

/** Selects the rows of `template_counts` that count each matching template exactly once. */
export function buildCountCondition({
  language,
  aspect,
  ...filters
}: TemplateFilters): SQL | undefined {
  return and(
    eq(templateCounts.language, language ?? ALL_VALUES),
    eq(templateCounts.aspect, aspect ?? ALL_VALUES),
    buildFilterCondition(templateCounts, filters),
  );
}

/** Returns the number of matching templates and the range of their sort keys, which is empty if there is none. */
export async function countTemplates(
  executor: Executor,
  filters: TemplateFilters,
): Promise<SortKeyRange & { totalCount: number }> {
  const rows = await executor
    .select({
      totalCount: totalTemplateCount,
      minSortKey: sql<number>`coalesce(min(${templateCounts.minSortKey}), 0)`,
      maxSortKey: sql<number>`coalesce(max(${templateCounts.maxSortKey}), -1)`,
    })
    .from(templateCounts)
    .where(buildCountCondition(filters));
  return getOnlyRow(rows);
}

export type MessageSummary = Pick<
  typeof templateCounts.$inferSelect,
  'messageId' | 'categoryId' | 'contentType'
>;

/** Returns the messages without an occasion that have a matching template. */
export function listEverydayMessages(
  executor: Executor,
  categoryIds: string[],
  filters: TemplateFilters,
): Promise<MessageSummary[]> {
  const { messageId, categoryId, contentType, occasionId } = templateCounts;
  return executor
    .selectDistinct({ messageId, categoryId, contentType })
    .from(templateCounts)
    .where(and(buildCountCondition(filters), inArray(categoryId, categoryIds), isNull(occasionId)));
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
