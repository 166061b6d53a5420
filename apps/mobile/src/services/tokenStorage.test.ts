import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStorage } from './tokenStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

test('a first launch has no tokens', async () => {
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('written tokens are read back', async () => {
  await tokenStorage.writeTokens(TOKENS);

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('cleared tokens are gone', async () => {
  await tokenStorage.writeTokens(TOKENS);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('tokens are not written to AsyncStorage', async () => {
  await tokenStorage.writeTokens(TOKENS);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('-token');
});

test('tokens that the keychain kept through a reinstallation are deleted', async () => {
  await tokenStorage.writeTokens(TOKENS);
  await AsyncStorage.clear();

  expect(await tokenStorage.readTokens()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('the revocation queue outlives the cleared tokens', async () => {
  await tokenStorage.writeRevocationQueue(['refresh-token']);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.readRevocationQueue()).toEqual(['refresh-token']);
});
