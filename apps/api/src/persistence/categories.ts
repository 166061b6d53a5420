import type { LanguageCode } from '@toran/design';
import { and, eq } from 'drizzle-orm';
import type { Category } from '../schemas/catalog';
import { cacheQuery } from './cacheQuery';
import type { Executor } from './database';
import { categories, templateCounts } from './tables/catalog';
import { buildCountCondition, totalTemplateCount } from './templateCounts';
import { listFilterNames, type FilterName } from './templateFilters';

const getCategoriesQuery = cacheQuery((executor, filterNames: FilterName[]) => {
  const { id, name, icon } = categories;
  return executor
    .select({ id, name, icon, templateCount: totalTemplateCount })
    .from(categories)
    .leftJoin(
      templateCounts,
      and(eq(templateCounts.categoryId, id), buildCountCondition(filterNames)),
    )
    .groupBy(id)
    .orderBy(categories.sortIndex);
});

export function listAllCategories(
  executor: Executor,
  language: LanguageCode | undefined,
): Promise<Category[]> {
  return getCategoriesQuery(executor, listFilterNames({ language })).execute({ language });
}

export async function hasCategory(executor: Executor, categoryId: string): Promise<boolean> {
  return (await executor.$count(categories, eq(categories.id, categoryId))) > 0;
}
