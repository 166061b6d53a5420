import type { LanguageCode } from '@toran/design';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { TemplateQuery } from '../schemas/catalog';
import type { Executor } from './database';
import { templates } from './tables/catalog';

export type TemplateRow = typeof templates.$inferSelect;
export type TemplatePosition = [sortKey: number, templateId: string];

type TemplateFilters = Omit<TemplateQuery, 'cursor' | 'query' | 'pickDate'>;

function buildFilterCondition(filters: TemplateFilters): SQL | undefined {
  const entries = Object.entries(filters) as [keyof TemplateFilters, string | undefined][];
  return and(...entries.map(([name, value]) => (value ? eq(templates[name], value) : undefined)));
}

export function countTemplates(executor: Executor, filters: TemplateFilters): Promise<number> {
  return executor.$count(templates, buildFilterCondition(filters));
}

export function listTemplatesAfter(
  executor: Executor,
  filters: TemplateFilters,
  position: TemplatePosition | undefined,
  limit: number,
): Promise<TemplateRow[]> {
  const isAfterPosition =
    position && sql`(${templates.sortKey}, ${templates.id}) > (${position[0]}, ${position[1]})`;
  return executor
    .select()
    .from(templates)
    .where(and(buildFilterCondition(filters), isAfterPosition))
    .orderBy(templates.sortKey, templates.id)
    .limit(limit);
}

export async function findTemplate(
  executor: Executor,
  templateId: string,
): Promise<TemplateRow | undefined> {
  const [row] = await executor.select().from(templates).where(eq(templates.id, templateId));
  return row;
}

export function listFirstTemplatePerOccasion(
  executor: Executor,
  language: LanguageCode | undefined,
): Promise<Pick<TemplateRow, 'id' | 'occasionId' | 'contentHash'>[]> {
  const { id, occasionId, contentHash, sortKey } = templates;
  return executor
    .selectDistinctOn([occasionId], { id, occasionId, contentHash })
    .from(templates)
    .where(and(isNotNull(occasionId), buildFilterCondition({ language })))
    .orderBy(occasionId, sortKey, id);
}
