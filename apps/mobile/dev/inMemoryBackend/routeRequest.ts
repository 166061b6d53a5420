import type { InternalAxiosRequestConfig } from 'axios';

import type { User } from '../../src/api/types';
import { accountHandlers } from './accountHandlers';
import { aiJobHandlers } from './aiJobHandlers';
import { assistantHandlers } from './assistantHandlers';
import { catalogHandlers } from './catalogHandlers';
import { contentHandlers } from './contentHandlers';
import { creditHandlers } from './creditHandlers';
import { designCopyHandlers } from './designCopyHandlers';
import { exportHandlers } from './exportHandlers';
import { HttpError, type OperationId } from './handler';
import { musicHandlers } from './musicHandlers';
import type { Records } from './records';

const HANDLERS = {
  ...accountHandlers,
  ...contentHandlers,
  ...catalogHandlers,
  ...creditHandlers,
  ...exportHandlers,
  ...musicHandlers,
  ...designCopyHandlers,
  ...aiJobHandlers,
  ...assistantHandlers,
};

export type ReceivedRequest = {
  operationId: OperationId;
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  idempotencyKey: string | null;
  /** The owner of a valid bearer token. */
  userId: string | null;
};

function copyAsJson<TValue>(value: TValue): TValue {
  return JSON.parse(JSON.stringify(value));
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) {
    return Object.fromEntries(data as unknown as Iterable<[string, string]>);
  }
  return typeof data === 'string' ? JSON.parse(data) : undefined;
}

export function parseRequest(
  records: Records,
  { method, url, params = {}, data, headers }: InternalAxiosRequestConfig,
): ReceivedRequest {
  const accessToken = String(headers.Authorization).replace('Bearer ', '');
  for (const [operationId, { route }] of Object.entries(HANDLERS)) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method} ${url}`);
    if (match) {
      return {
        operationId: operationId as OperationId,
        path: { ...match.groups },
        query: copyAsJson(params),
        body: parseBody(data),
        idempotencyKey: headers['Idempotency-Key'] ?? null,
        userId: records.userIdsByAccessToken.get(accessToken) ?? null,
      };
    }
  }
  throw new Error(`The in-memory backend has no handler for ${method} ${url}`);
}

/** Returns the response body, which shares no object with `records`, or throws a `HttpError`. */
export function routeRequest(records: Records, request: ReceivedRequest): unknown {
  function requireUser(): User {
    const user = records.users.find(({ id }) => id === request.userId);
    if (!user) {
      throw new HttpError(401, 'unauthorized');
    }
    return user;
  }

  // The route that matched decides the types of `path`, `query` and `body`.
  const input = { ...copyAsJson(request), records, requireUser } as never;
  const body = HANDLERS[request.operationId]?.handleRequest(input);
  return body === undefined || body instanceof ArrayBuffer ? body : copyAsJson(body);
}
