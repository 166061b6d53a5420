import { z } from 'zod';
import { getCreditBalance, listCreditEntriesBefore } from '../persistence/creditLedger';
import type { Database } from '../persistence/database';
import type { CreditPage } from '../schemas/credits';
import { buildPage, decodeCursor } from './paging';

const PAGE_SIZE = 30;

export async function getCredits(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<CreditPage> {
  const position = cursor ? decodeCursor(cursor, z.int()) : Number.MAX_SAFE_INTEGER;
  const rows = await listCreditEntriesBefore(database, userId, position, PAGE_SIZE + 1);
  const { items, nextCursor } = buildPage(rows, PAGE_SIZE, (row) => row.sequence);
  return {
    balance: await getCreditBalance(database, userId),
    items: items.map(({ sequence, ...entry }) => ({ ...entry, userId })),
    nextCursor,
  };
}
