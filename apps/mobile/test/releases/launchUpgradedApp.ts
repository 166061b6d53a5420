import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSession, insertUser } from '../../dev/inMemoryBackend';
import { renderApp } from '../renderApp';

const DAY_MS = 86_400_000;

function readUser({ values }) {
  return JSON.parse(values.session).state.user;
}

export function readAccountValue(fixture, name) {
  return JSON.parse(fixture.values[`account:${readUser(fixture).id}:${name}`]);
}

/** `keyName` is `draft`, `brandKit`, `export` or `template`. */
export function readRecords({ values }, keyName) {
  return Object.entries(values)
    .filter(([key]) => key.includes(`:${keyName}:`))
    .map(([, json]) => JSON.parse(json));
}

/**
 * Launches the app offline, a day after an earlier release stored `fixture`.
 * `prepareBackend(records, user)` adds what the server had by then.
 */
export function launchUpgradedApp(fixture, prepareBackend) {
  return renderApp({
    isSignedIn: false,
    isOnline: false,
    async beforeLaunch({ backend: { records }, device }) {
      jest.setSystemTime(readAccountValue(fixture, 'queries').timestamp + DAY_MS);
      const user = insertUser(records, readUser(fixture));
      prepareBackend(records, user);
      const { accessToken, refreshToken } = createSession(records, user);
      device.tokens = { accessToken, refreshToken };
      device.notificationCenter.permission = 'granted';
      await AsyncStorage.multiSet(Object.entries(fixture.values));
      Object.entries(fixture.files).forEach(([path, base64]) =>
        device.bytesByPath.set(path, Buffer.from(base64, 'base64')),
      );
    },
  });
}

/** Returns the operation ids of the writes that reached the backend, oldest first. */
export function listWrites({ backend }) {
  return backend
    .listRequests()
    .map(({ operationId }) => operationId)
    .filter((id) => /^(create|update|upload|save|delete)/.test(id));
}
