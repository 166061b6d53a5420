// Drives the app, and stores what it left on the fake phone under its version.
// Run by `npm run write:release-fixture`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import appConfig from '../../app.json';
import { insertChatMessage, SAMPLE_REPLY } from '../../dev/inMemoryBackend';
import { tokenStorage } from '../../src/services/tokenStorage';
import { saveLanguageChoice } from '../../src/state/interfaceLanguageStore';
import { runAction } from '../accountActions';
import { renderApp } from '../renderApp';
import {
  addConflict,
  addOfflineChanges,
  addSyncedRecords,
  addUnansweredRequests,
  PREMIUM_TEMPLATE_ID,
  visitScreens,
} from './sampleActivity';

const mockKeychain = {};

jest.mock('expo-secure-store', () => ({
  setItemAsync: async (key, value) => (mockKeychain[key] = value),
}));

function prepareBackend({ backend: { records }, device }) {
  const [user] = records.users;
  const today = new Date().toISOString().slice(0, 10);
  records.dailyPosters = [{ date: today, template: SAMPLE_REPLY.templates[0] }];
  records.templates = records.templates.map((template) =>
    template.id === PREMIUM_TEMPLATE_ID
      ? { ...template, tier: 'premium', creditCost: 2 }
      : template,
  );
  records.occasions = records.occasions.map((occasion) => ({
    ...occasion,
    thumbnailUrl: `/${occasion.id}.webp`,
  }));
  insertChatMessage(records, user, { role: 'assistant', ...SAMPLE_REPLY });
  device.notificationCenter.permission = 'granted';
}

test(`writes the fixture of release ${appConfig.expo.version}`, async () => {
  const app = await renderApp({ creditBalance: 30, beforeLaunch: prepareBackend });
  await addSyncedRecords(app);
  await addConflict(app);
  await visitScreens(app);
  await addUnansweredRequests(app);
  await app.setOnline(false);
  await addOfflineChanges();
  await app.relaunch();
  await runAction(async () => saveLanguageChoice('hi'));
  // The fake phone keeps its tokens in memory, so the real adapter stores them here.
  await tokenStorage.writeTokens(app.device.tokens);
  await tokenStorage.writeRevocationQueue(['signed-out-offline']);

  const files = [...app.device.bytesByPath].map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('base64'),
  ]);
  const fixture = {
    tokens: app.device.tokens,
    keychain: mockKeychain,
    values: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    files: Object.fromEntries(files),
  };
  // `wx` fails if the file exists, because the fixture of a release never changes.
  const path = join(__dirname, `${appConfig.expo.version}.json`);
  writeFileSync(path, `${JSON.stringify(fixture, null, 2)}\n`, { flag: 'wx' });
});
