import {
  AxiosError,
  create,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorBody } from '../../src/api/types';
import { HttpError, type ErrorCode, type OperationId } from './handler';
import { createRecords, type Records } from './records';
import { parseRequest, routeRequest, type ReceivedRequest } from './routeRequest';

/** Replaces the handling of one call. `handleCall` applies it and returns the response body. */
type Interception = (handleCall: () => unknown, timeoutMs: number) => unknown;

export type Failure = { status: number; code: ErrorCode; retryAfterSec?: number };

/** Calls that are intercepted several times take the interceptions in order. */
export type InMemoryBackend = {
  http: AxiosInstance;
  /** What the backend has stored. Tests read and change it directly. */
  records: Records;
  /** Returns the requests that arrived, oldest first. */
  listRequests: (operationId?: OperationId) => ReceivedRequest[];
  /** While false, no request arrives. */
  setReachable: (isReachable: boolean) => void;
  /** Refuses the next call without applying it; by default with a 500, which queries retry twice. */
  failNextCall: (operationId: OperationId, failure?: Failure) => void;
  /** Applies the next call, and then fails it as a network error. */
  dropNextResponse: (operationId: OperationId) => void;
  /** Applies the next call, and answers it when the returned function has been called. */
  holdNextResponse: (operationId: OperationId) => () => void;
  /** Applies the next call, and answers it after `delayMs`, unless the request times out first. */
  delayNextResponse: (operationId: OperationId, delayMs: number) => void;
  /** Makes each access token invalid. A refresh still succeeds. */
  expireAccessTokens: () => void;
  /** Makes each access token and each refresh token invalid. */
  revokeSessions: () => void;
};

const INTERNAL_ERROR: Failure = { status: 500, code: 'internal_error' };

function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function convertHttpError(httpError: HttpError, config: InternalAxiosRequestConfig): AxiosError {
  const { status, code, message, retryAfterSec } = httpError;
  const data: ErrorBody = { error: { code, message } };
  const headers = { 'retry-after': retryAfterSec?.toString() };
  const response = { status, statusText: '', data, headers, config };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

export function createInMemoryBackend(): InMemoryBackend {
  const records = createRecords();
  const requests: ReceivedRequest[] = [];
  const interceptions = new Map<OperationId, Interception[]>();
  let isReachable = true;

  function interceptNextCall(operationId: OperationId, interception: Interception): void {
    interceptions.set(operationId, [...(interceptions.get(operationId) ?? []), interception]);
  }

  async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!isReachable) {
      throw createNetworkError();
    }
    const request = parseRequest(records, config);
    requests.push(request);
    const interception = interceptions.get(request.operationId)?.shift();
    const handleCall = (): unknown => routeRequest(records, request);
    const timeoutMs = config.timeout || Infinity;
    try {
      const data = await (interception ? interception(handleCall, timeoutMs) : handleCall());
      return { status: data === undefined ? 204 : 200, statusText: '', data, headers: {}, config };
    } catch (error) {
      throw error instanceof HttpError ? convertHttpError(error, config) : error;
    }
  }

  return {
    http: create({ baseURL: 'https://api.toran.example', adapter }),
    records,
    listRequests: (operationId) =>
      requests.filter((request) => !operationId || request.operationId === operationId),
    setReachable(value) {
      isReachable = value;
    },
    failNextCall(operationId, { status, code, retryAfterSec } = INTERNAL_ERROR) {
      interceptNextCall(operationId, () => {
        throw new HttpError(status, code, retryAfterSec);
      });
    },
    dropNextResponse(operationId) {
      interceptNextCall(operationId, (handleCall) => {
        handleCall();
        throw createNetworkError();
      });
    },
    holdNextResponse(operationId) {
      let releaseResponse: () => void;
      const release = new Promise<void>((resolve) => {
        releaseResponse = resolve;
      });
      interceptNextCall(operationId, (handleCall) =>
        new Promise((resolve) => resolve(handleCall())).finally(() => release),
      );
      return () => releaseResponse();
    },
    delayNextResponse(operationId, delayMs) {
      interceptNextCall(operationId, async (handleCall, timeoutMs) => {
        const data = handleCall();
        await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
        if (delayMs >= timeoutMs) {
          throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED);
        }
        return data;
      });
    },
    expireAccessTokens: () => records.userIdsByAccessToken.clear(),
    revokeSessions() {
      records.userIdsByAccessToken.clear();
      records.userIdsByRefreshToken.clear();
    },
  };
}
