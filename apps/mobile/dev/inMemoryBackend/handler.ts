import type { operations, paths } from '../../src/api/schema.generated';
import type { ErrorBody, Page, User } from '../../src/api/types';
import type { Records } from './records';

export type OperationId = keyof operations;
export type ErrorCode = ErrorBody['error']['code'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The method and path of an operation, such as `put /designs`. */
type RouteOf<TOperation> = {
  [TPath in keyof paths]: {
    [TMethod in Method]: paths[TPath][TMethod] extends TOperation ? `${TMethod} ${TPath}` : never;
  }[Method];
}[keyof paths];

type BodyOf<TOperation> = TOperation extends { requestBody: { content: infer TContent } }
  ? TContent[keyof TContent]
  : undefined;

type ResponseOf<TOperation> = TOperation extends { responses: { 200: { content: infer TContent } } }
  ? TContent extends { 'application/json': infer TJson }
    ? TJson
    : ArrayBuffer
  : void;

type RequestOf<TOperation extends operations[OperationId]> = {
  records: Records;
  path: TOperation['parameters']['path'];
  query: NonNullable<TOperation['parameters']['query']>;
  body: BodyOf<TOperation>;
  idempotencyKey: string | null;
  /** Returns the owner of the bearer token, or refuses the request with 401. */
  requireUser: () => User;
};

export type Handlers = {
  [TId in OperationId]?: {
    route: RouteOf<operations[TId]>;
    handleRequest: (request: RequestOf<operations[TId]>) => ResponseOf<operations[TId]>;
  };
};

/** Thrown by a handler to answer with an error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly retryAfterSec?: number,
  ) {
    super(`Request refused with status ${status} and code ${code}`);
  }
}

export function requireRecord<TRecord>(record: TRecord | undefined): TRecord {
  if (record === undefined) {
    throw new HttpError(404, 'not_found');
  }
  return record;
}

export function listOwned<TRecord extends { userId: string }>(
  items: TRecord[],
  user: User,
): TRecord[] {
  return items.filter(({ userId }) => userId === user.id);
}

/** `cursor` is the index of the page's first item. */
export function getPage<TItem>(
  items: TItem[],
  cursor: string | undefined,
  pageSize: number,
): Page<TItem> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + pageSize;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

/** `items` is in the order of the last change. */
export function listChanges<TRecord extends { changeSequence: number }>(
  items: TRecord[],
  cursor: string | undefined,
  pageSize: number,
): { items: TRecord[]; nextCursor: string | null; syncCursor: string } {
  const position = Number(cursor ?? 0);
  const changes = items.filter(({ changeSequence }) => changeSequence > position);
  const page = changes.slice(0, pageSize);
  const syncCursor = String(page.at(-1)?.changeSequence ?? position);
  return { items: page, nextCursor: changes.length > page.length ? syncCursor : null, syncCursor };
}

/** Stands in for the content of every image, video and track. */
export function createFileBytes(): ArrayBuffer {
  return new Uint8Array([0x52, 0x49, 0x46, 0x46]).buffer;
}
