import { isAxiosError } from 'axios';

import type { ErrorBody } from './types';

/** `unreachable` means that no response arrived, so the request may or may not have been applied. */
export type ApiErrorCode = ErrorBody['error']['code'] | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null,
    /** From the `Retry-After` header. */
    readonly retryAfterSec: number | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns true if the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status >= 500 || error.status === 429)
  );
}

/** Converts an axios failure to an `ApiError`; any other `error` is returned unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError('unreachable', null);
  }
  const { status, data, headers } = error.response;
  // The body of a failed download is binary, and that of a proxy's failure is not the API's.
  const code = status === 401 ? 'unauthorized' : (data?.error?.code ?? 'internal_error');
  return new ApiError(code, status, Number(headers['retry-after']) || null);
}
