import { listAllCategories } from '../persistence/categories';
import type { Database } from '../persistence/database';
import type { Category } from '../schemas/catalog';
import type { Page } from '../schemas/common';

export async function listCategories(database: Database): Promise<Page<Category>> {
  return { items: await listAllCategories(database), nextCursor: null };
}
