import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { SessionTokens } from '../services/types';
import { convertAxiosError, hasErrorCode } from './apiError';
import type { Session } from './types';

/** Resolves with the response body, or rejects with an `ApiError`. */
export type SendRequest = <TResponse>(config: AxiosRequestConfig) => Promise<TResponse>;

export type SessionListener = {
  onTokensRefreshed: (tokens: SessionTokens) => Promise<void>;
  onSessionExpired: () => void;
};

const REQUEST_TIMEOUT_MS = 20_000;

export function createPublicTransport(http: AxiosInstance): SendRequest {
  return async <TResponse>(config: AxiosRequestConfig) => {
    try {
      return (await http.request<TResponse>({ timeout: REQUEST_TIMEOUT_MS, ...config })).data;
    } catch (error) {
      throw convertAxiosError(error);
    }
  };
}

/**
 * Sends requests for one sign-in. The tokens stay in this closure, so a request that outlives a
 * sign-out can never be sent with the token of the next account.
 */
export function createSessionTransport(
  http: AxiosInstance,
  initialTokens: SessionTokens,
  listener: SessionListener,
): SendRequest {
  const sendPublicRequest = createPublicTransport(http);
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  function sendWithToken<TResponse>(config: AxiosRequestConfig): Promise<TResponse> {
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return sendPublicRequest({ ...config, headers });
  }

  async function refreshTokens(): Promise<void> {
    const { accessToken, refreshToken } = await sendPublicRequest<Session>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken: tokens.refreshToken },
    });
    // Stored before use: the server treats the old token as stolen once the new one was used.
    await listener.onTokensRefreshed({ accessToken, refreshToken });
    tokens = { accessToken, refreshToken };
  }

  async function sendWithRefresh<TResponse>(config: AxiosRequestConfig): Promise<TResponse> {
    const sentTokens = tokens;
    try {
      return await sendWithToken<TResponse>(config);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    if (tokens !== sentTokens) {
      // Another request refreshed meanwhile. If this one was slow, that token has expired too.
      return sendWithRefresh(config);
    }
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return sendWithToken(config);
  }

  return async <TResponse>(config: AxiosRequestConfig) => {
    try {
      return await sendWithRefresh<TResponse>(config);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        listener.onSessionExpired();
      }
      throw error;
    }
  };
}
