import type { LanguageCode } from '@toran/design';
import { and, count, eq } from 'drizzle-orm';
import type { Category } from '../schemas/catalog';
import type { Executor } from './database';
import { categories, templates } from './tables/catalog';

export function listAllCategories(
  executor: Executor,
  language: LanguageCode | undefined,
): Promise<Category[]> {
  const { id, name, icon } = categories;
  return executor
    .select({ id, name, icon, templateCount: count(templates.id) })
    .from(categories)
    .leftJoin(
      templates,
      and(eq(templates.categoryId, id), language && eq(templates.language, language)),
    )
    .groupBy(id)
    .orderBy(categories.sortIndex);
}

export async function hasCategory(executor: Executor, categoryId: string): Promise<boolean> {
  return (await executor.$count(categories, eq(categories.id, categoryId))) > 0;
}
