import type { Request, Response, Router } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError, type ErrorCode } from '../errors';
import { getClientAddress } from '../middleware/clientAddress';
import { readJsonBody, readMultipartBody } from '../middleware/requestBody';
import type { StoredFile } from '../providers/storedFile';
import { authenticateRequest } from '../services/sessions';
import { fileResponseSchema, noContentSchema, type Route } from './defineRoute';
import { createResponseCache } from './responseCache';

const MAX_REPORTED_ISSUE_COUNT = 5;

function readBody(
  request: Request,
  response: Response,
  { maxUploadByteLength }: Route,
  { mediaStorage }: Dependencies,
): Promise<unknown> {
  return maxUploadByteLength
    ? readMultipartBody(request, response, maxUploadByteLength, mediaStorage)
    : readJsonBody(request, response);
}

function parseInput(schema: z.ZodType | undefined, input: unknown, errorCode: ErrorCode): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    const messages = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    throw new ApiError(errorCode, messages.join('; '));
  }
  return result?.data;
}

function sendFile(response: Response, route: Route, file: StoredFile): void {
  const headers = {
    'Content-Type': file.contentType,
    'Cache-Control': `${route.isPublic ? 'public' : 'private'}, max-age=31536000, immutable`,
    'Cross-Origin-Resource-Policy': 'cross-origin',
  };
  if ('content' in file) {
    response.set(headers).send(file.content);
  } else {
    // The storage directory may have a dot-prefixed ancestor.
    response.sendFile(file.path, { dotfiles: 'allow', headers });
  }
}

function sendResult(response: Response, route: Route, result: unknown): void {
  if (route.responseSchema === fileResponseSchema) {
    sendFile(response, route, result as StoredFile);
  } else if (route.responseSchema === noContentSchema) {
    response.status(204).end();
  } else {
    response.set('Cache-Control', 'no-store').json(result);
  }
}

export function registerRoute(router: Router, route: Route, dependencies: Dependencies): void {
  const getCachedJson = route.isCached ? createResponseCache(dependencies.database) : null;
  router[route.method](route.path, async (request, response) => {
    // Authentication comes first, so that the body of an anonymous request is never buffered.
    const userId = route.isPublic
      ? null
      : await authenticateRequest(dependencies, request.get('Authorization'));
    const body =
      route.method === 'get' ? undefined : await readBody(request, response, route, dependencies);

    const input = {
      params: parseInput(route.paramsSchema, request.params, 'not_found'),
      query: parseInput(route.querySchema, request.query, 'invalid_request'),
      headers: parseInput(route.headersSchema, request.headers, 'invalid_request'),
      body: parseInput(route.bodySchema, body, 'invalid_request'),
      userId,
      get ipAddress() {
        return getClientAddress(request);
      },
    };

    if (getCachedJson) {
      const json = await getCachedJson(request.url, () => route.handleRequest(input, dependencies));
      response.set('Cache-Control', 'no-store').type('json').send(json);
      return;
    }
    sendResult(response, route, await route.handleRequest(input, dependencies));
  });
}
