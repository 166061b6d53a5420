import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SessionTokens, TokenStorage } from './types';

const TOKENS_KEY = 'toran.sessionTokens';
const REVOCATION_QUEUE_KEY = 'toran.revocationQueue';

// A refresh can finish after the phone locks. Backups must not carry the session elsewhere.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives uninstalling and AsyncStorage does not, so tokens without this marker
 * belong to an earlier installation.
 */
const INSTALLATION_MARKER_KEY = 'toran.hasWrittenTokens';

async function readTokens(): Promise<SessionTokens | null> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await clearTokens();
    return null;
  }
  const json = await SecureStore.getItemAsync(TOKENS_KEY);
  return json === null ? null : (JSON.parse(json) as SessionTokens);
}

async function writeTokens({ accessToken, refreshToken }: SessionTokens): Promise<void> {
  await SecureStore.setItemAsync(
    TOKENS_KEY,
    JSON.stringify({ accessToken, refreshToken }),
    WRITE_OPTIONS,
  );
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

function clearTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKENS_KEY);
}

async function readRevocationQueue(): Promise<string[]> {
  return JSON.parse((await SecureStore.getItemAsync(REVOCATION_QUEUE_KEY)) ?? '[]') as string[];
}

function writeRevocationQueue(refreshTokens: string[]): Promise<void> {
  return SecureStore.setItemAsync(
    REVOCATION_QUEUE_KEY,
    JSON.stringify(refreshTokens),
    WRITE_OPTIONS,
  );
}

export const tokenStorage: TokenStorage = {
  readTokens,
  writeTokens,
  clearTokens,
  readRevocationQueue,
  writeRevocationQueue,
};
