import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { templates } from './tables/catalog';
import { buildFilterCondition, isAnyOf, type TemplateFilters } from './templateFilters';

export type TemplateRow = typeof templates.$inferSelect;
export type ListedTemplateRow = Omit<TemplateRow, 'composition'>;

const { composition, ...listedColumns } = getTableColumns(templates);

export function listTemplatesAfter(
  executor: Executor,
  filters: TemplateFilters,
  sortKey: number,
  limit: number,
): Promise<ListedTemplateRow[]> {
  return executor
    .select(listedColumns)
    .from(templates)
    .where(and(buildFilterCondition(templates, filters), gt(templates.sortKey, sortKey)))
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
  seed: string,
  anyTierMessageIds: string[],
): Promise<ListedTemplateRow[]> {
  const { id, messageId, tier } = templates;
  return executor
    .selectDistinctOn([messageId], listedColumns)
    .from(templates)
    .where(buildFilterCondition(templates, filters))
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
