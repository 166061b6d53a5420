import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Executor } from './database';
import { templates } from './tables/catalog';
import { buildFilterCondition, isAnyOf, type TemplateFilters } from './templateFilters';

export type TemplateRow = typeof templates.$inferSelect;
export type ListedTemplateRow = Omit<TemplateRow, 'composition'>;

const { composition, ...listedColumns } = getTableColumns(templates);

export type SortKeyRange = { minSortKey: number; maxSortKey: number };

function buildCondition(filters: TemplateFilters, range: SortKeyRange): SQL | undefined {
  return and(
    buildFilterCondition(templates, filters),
    between(templates.sortKey, range.minSortKey, range.maxSortKey),
  );
}

export function listTemplatesInRange(
  executor: Executor,
  filters: TemplateFilters,
  range: SortKeyRange,
  limit: number,
): Promise<ListedTemplateRow[]> {
  return executor
    .select(listedColumns)
    .from(templates)
    .where(buildCondition(filters, range))
    .orderBy(templates.sortKey)
    .limit(limit);
}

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
  const { id, messageId, tier } = templates;
  return executor
    .selectDistinctOn([messageId], listedColumns)
    .from(templates)
    .where(buildCondition(filters, range))
    .orderBy(
      messageId,
      sql`${tier} = 'premium' and not ${isAnyOf(messageId, anyTierMessageIds)}`,
      sql`md5(${seed}::text || ${id})`,
    );
}

export async function findTemplate(
  executor: Executor,
  templateId: string,
): Promise<TemplateRow | undefined> {
  const [row] = await executor.select().from(templates).where(eq(templates.id, templateId));
  return row;
}
