import { z } from 'zod';
import { ApiError } from '../errors';
import { uuidSchema } from '../schemas/common';
import type { ChangePosition, Page } from '../schemas/paging';

const INITIAL_CHANGE_POSITION: ChangePosition = [0, '00000000-0000-0000-0000-000000000000'];

const changePositionSchema = z.tuple([z.int(), uuidSchema]);

type ChangedRow = { id: string; changeSequence: number };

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
function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  const hasNextPage = lastRow !== undefined && rows.length > pageSize;
  return { items, nextCursor: hasNextPage ? encodeCursor(getPosition(lastRow)) : null };
}

/** Returns the page that follows `cursor`, in descending order of `sequence`. */
export async function listNewestFirst<Row extends { sequence: number }>(
  cursor: string | undefined,
  pageSize: number,
  listRowsBefore: (sequence: number, limit: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const sequence = cursor ? decodeCursor(cursor, z.int()) : Number.MAX_SAFE_INTEGER;
  return buildPage(await listRowsBefore(sequence, pageSize + 1), pageSize, (row) => row.sequence);
}

function getChangePosition(row: ChangedRow): ChangePosition {
  return [row.changeSequence, row.id];
}

/** Returns the page of changes that follows `cursor`. */
export async function listChanges<Row extends ChangedRow>(
  cursor: string | undefined,
  pageSize: number,
  listRowsAfter: (position: ChangePosition, limit: number) => Promise<Row[]>,
): Promise<Page<Row> & { syncCursor: string }> {
  const position = cursor ? decodeCursor(cursor, changePositionSchema) : INITIAL_CHANGE_POSITION;
  const page = buildPage(await listRowsAfter(position, pageSize + 1), pageSize, getChangePosition);
  const lastRow = page.items.at(-1);
  return { ...page, syncCursor: encodeCursor(lastRow ? getChangePosition(lastRow) : position) };
}
