import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SessionTokens, TokenStorage } from './types';

const TOKENS_KEY = 'toran.sessionTokens';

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
  await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }), {
    // A refresh can finish after the phone locks. Backups must not carry the session elsewhere.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

function clearTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKENS_KEY);
}

export const tokenStorage: TokenStorage = { readTokens, writeTokens, clearTokens };
