import { listAllCategories } from '../persistence/categories';
import type { Database } from '../persistence/database';
import type { Category, CategoryQuery } from '../schemas/catalog';
import type { Page } from '../schemas/common';

export async function listCategories(
  database: Database,
  { language }: CategoryQuery,
): Promise<Page<Category>> {
  return { items: await listAllCategories(database, language), nextCursor: null };
}
