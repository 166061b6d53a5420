import { eq } from 'drizzle-orm';
import type { Category } from '../schemas/catalog';
import type { Executor } from './database';
import { categories } from './tables/catalog';

export function listAllCategories(executor: Executor): Promise<Category[]> {
  return executor
    .select({ id: categories.id, name: categories.name, icon: categories.icon })
    .from(categories)
    .orderBy(categories.sortIndex);
}

export async function hasCategory(executor: Executor, categoryId: string): Promise<boolean> {
  return (await executor.$count(categories, eq(categories.id, categoryId))) > 0;
}
