import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';
import { vi } from 'vitest';

/** A PNG of one pixel, which the server accepts as a photo, a logo and an export. */
export const IMAGE_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

vi.mock('expo-crypto', () => ({ randomUUID }));
vi.mock('../../apps/mobile/src/services/crashReporting', () => ({ reportError: () => {} }));

function createAsyncStorage(values) {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Loads its own instance of the app's modules, so that each phone has its own AsyncStorage. */
export async function loadApp() {
  const values = new Map();
  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({
    default: createAsyncStorage(values),
  }));
  const { createSessionStore } = await import('../../apps/mobile/src/state/sessionStore');
  const { createFakeServices } = await import('../../apps/mobile/test/createFakeServices');
  return { values, createSessionStore, createFakeServices };
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Signs in to `session` on a new installation of `app`. Each request passes through the phone's
 * `interceptRequest(config, sendRequest)`.
 */
export async function createPhone(app, baseURL, session) {
  const httpAdapter = axios.getAdapter('http');
  const http = axios.create({
    baseURL,
    proxy: false,
    adapter: (config) => phone.interceptRequest(config, () => httpAdapter(config)),
  });
  const services = app.createFakeServices(http);
  const { files, device } = services;
  files.importFile = (_uri, path) => files.writeFile(path, IMAGE_BYTES);
  files.appendFileToForm = async (form, fieldName, path) =>
    form.append(fieldName, new Blob([device.bytesByPath.get(path)]), 'image.png');

  const phone = {
    account: null,
    interceptRequest: (_config, sendRequest) => sendRequest(),
    /** Forgets everything that is not stored. */
    async relaunch() {
      phone.account?.close();
      const sessionStore = app.createSessionStore(services);
      await sessionStore.getState().restoreSession();
      phone.account = sessionStore.getState().account;
    },
  };
  app.values.clear();
  await app.createSessionStore(services).getState().startSession(session);
  await phone.relaunch();
  return phone;
}
