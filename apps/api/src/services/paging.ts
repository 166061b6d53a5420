import type { z } from 'zod';
import { ApiError } from '../errors';
import type { Page } from '../schemas/common';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'cursor: Expected a value that this endpoint returned');
  }
}

/** `rows` is the result of a query limited to `pageSize + 1`: the extra row signals a next page. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  const hasNextPage = lastRow !== undefined && rows.length > pageSize;
  return { items, nextCursor: hasNextPage ? encodeCursor(getPosition(lastRow)) : null };
}
