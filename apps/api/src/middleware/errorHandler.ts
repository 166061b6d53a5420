import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { ApiError, ERROR_STATUSES } from '../errors';
import { isConnectionError } from '../persistence/connectionErrors';

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'The database is unreachable. Retry.');
  }
  // Express sets `status` for an undecodable path, a missing file or an unsatisfiable range.
  const { status = 500 } = error as { status?: number };
  if (status === 404) {
    return new ApiError('not_found', 'The file does not exist');
  }
  return status < 500
    ? new ApiError('malformed_request', 'The path or a header is malformed')
    : new ApiError('internal_error', 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, retryAfterSec } = toApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) {
      logger.error({ error, method: request.method, path: request.path }, message);
    }
    if (retryAfterSec !== undefined) {
      response.set('Retry-After', String(retryAfterSec));
    }
    // A failed file response has already set its own content type and cache lifetime.
    response.type('json').set('Cache-Control', 'no-store');
    response.status(status).json({ error: { code, message } });
  };
}
