import type { LanguageCode } from '@toran/design';
import { and, eq } from 'drizzle-orm';
import type { Category } from '../schemas/catalog';
import type { Executor } from './database';
import { categories, templateCounts } from './tables/catalog';
import { buildCountCondition, totalTemplateCount } from './templateCounts';

export function listAllCategories(
  executor: Executor,
  language: LanguageCode | undefined,
): Promise<Category[]> {
  const { id, name, icon } = categories;
  return executor
    .select({ id, name, icon, templateCount: totalTemplateCount })
    .from(categories)
    .leftJoin(
      templateCounts,
      and(eq(templateCounts.categoryId, id), buildCountCondition({ language })),
    )
    .groupBy(id)
    .orderBy(categories.sortIndex);
}

export async function hasCategory(executor: Executor, categoryId: string): Promise<boolean> {
  return (await executor.$count(categories, eq(categories.id, categoryId))) > 0;
}
