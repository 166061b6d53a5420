import type { SessionTokens, TokenStorage } from '../../src/services/types';

const TOKENS_KEY = 'toran.sessionTokens';
const REVOCATION_QUEUE_KEY = 'toran.revocationQueue';

export const tokenStorage: TokenStorage = {
  readTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as SessionTokens | null,
  writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  readRevocationQueue: async () =>
    JSON.parse(localStorage.getItem(REVOCATION_QUEUE_KEY) ?? '[]') as string[],
  writeRevocationQueue: async (refreshTokens) =>
    localStorage.setItem(REVOCATION_QUEUE_KEY, JSON.stringify(refreshTokens)),
};
