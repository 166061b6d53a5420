import { ApiError } from '../errors';
import { hasCategory, listAllCategories } from '../persistence/categories';
import type { Database, Executor } from '../persistence/database';
import type { Category, CategoryQuery } from '../schemas/catalog';
import type { Page } from '../schemas/paging';

/** Its templates suit any business. */
export const GENERAL_CATEGORY_ID = 'general';

export async function listCategories(
  database: Database,
  { language }: CategoryQuery,
): Promise<Page<Category>> {
  return { items: await listAllCategories(database, language), nextCursor: null };
}

export async function assertCategoryExists(executor: Executor, categoryId: string): Promise<void> {
  if (!(await hasCategory(executor, categoryId))) {
    throw new ApiError('category_not_found', `Category ${categoryId} does not exist`);
  }
}
