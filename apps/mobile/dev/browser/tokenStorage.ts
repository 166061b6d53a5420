import type { SessionTokens, TokenStorage } from '../../src/services/types';

const TOKENS_KEY = 'toran.sessionTokens';

export const tokenStorage: TokenStorage = {
  readTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as SessionTokens | null,
  writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
