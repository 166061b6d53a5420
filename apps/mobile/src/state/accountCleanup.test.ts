import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createInMemoryBackend } from '../../dev/inMemoryBackend';
import { buildBrandKit, buildDesign, POSTER_IMAGE } from '../../test/fixtures';
import {
  buildPhotoDocument,
  listDraftTitles,
  restoreAccount,
  signIn,
  signInOnNewDevice,
} from '../../test/openSession';
import { getAccountStorageKey } from './storageKeys';

async function saveDraftWithPhoto({ drafts, imageFiles }, title) {
  const mediaId = await imageFiles.importMedia('file:///cache/photo.jpg');
  await drafts
    .getState()
    .saveDraft(buildDesign({ title, layersJson: buildPhotoDocument(mediaId) }));
  return imageFiles.getPath({ kind: 'media', mediaId });
}

/** Signs in to an account with one synced and one unsynced draft, each with a photo. */
async function signInWithDrafts() {
  const backend = createInMemoryBackend();
  const { services, session, account } = await signInOnNewDevice(backend);
  await saveDraftWithPhoto(account, 'Synced');
  await account.sync.syncNow();
  const unsyncedPhotoPath = await saveDraftWithPhoto(account, 'Unsynced');
  return { backend, services, device: services.device, session, account, unsyncedPhotoPath };
}

function storeQueryCache({ queryClient, persistOptions }) {
  return persistQueryClientSave({ queryClient, ...persistOptions });
}

async function listStoredKeys({ initialUser }) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(initialUser.id));
}

test('signing out keeps only the unsynced draft and its photo', async () => {
  const { device, session, account, unsyncedPhotoPath } = await signInWithDrafts();

  await session.getState().signOut(account);

  expect(listDraftTitles(await signIn(session))).toEqual(['Unsynced']);
  expect([...device.bytesByPath.keys()]).toEqual([unsyncedPhotoPath]);
});

test('the first sync after signing in again sends one draft and brings back the other', async () => {
  const { backend, session, account } = await signInWithDrafts();
  await session.getState().signOut(account);

  const nextAccount = await signIn(session);
  await nextAccount.sync.syncNow();

  expect(listDraftTitles(nextAccount).sort()).toEqual(['Synced', 'Unsynced']);
  expect(backend.records.media).toHaveLength(2);
});

test('signing out removes the query cache, and a late write does not bring it back', async () => {
  const { session, account } = await signInWithDrafts();
  await storeQueryCache(account);

  await session.getState().signOut(account);
  await storeQueryCache(account);

  expect(await listStoredKeys(account)).not.toContain(
    getAccountStorageKey(account.initialUser.id, 'queries'),
  );
});

test('deleting the account leaves no value, file or token on the phone', async () => {
  const { device, session, account } = await signInWithDrafts();

  await session.getState().deleteAccount(account);

  expect(await listStoredKeys(account)).toEqual([]);
  expect(device.bytesByPath.size).toBe(0);
  expect(device.tokens).toBeNull();
});

test('a response that arrives after the deletion stores nothing', async () => {
  const { backend, session, account } = await signInWithDrafts();
  const releaseResponse = backend.holdNextResponse('saveDesign');
  const sync = account.sync.syncNow();
  await new Promise(setImmediate);

  await session.getState().deleteAccount(account);
  releaseResponse();
  await Promise.allSettled([sync]);

  expect(await listStoredKeys(account)).toEqual([]);
});

test('a deletion whose response was lost is completed by the retry', async () => {
  const { backend, session, account } = await signInWithDrafts();
  backend.dropNextResponse('deleteAccount');
  await expect(session.getState().deleteAccount(account)).rejects.toThrow('unreachable');

  await session.getState().deleteAccount(account);
  await new Promise(setImmediate);

  expect(await listStoredKeys(account)).toEqual([]);
});

test('a deletion during which the app was killed is completed by the next launch', async () => {
  const { backend, services, session, account } = await signInWithDrafts();
  backend.holdNextResponse('deleteAccount');
  void session.getState().deleteAccount(account);
  await new Promise(setImmediate);

  await (await restoreAccount(services)).sync.syncNow();
  await new Promise(setImmediate);

  expect(await listStoredKeys(account)).toEqual([]);
});

test('a deletion that never arrived costs no draft when the session expires later', async () => {
  const { backend, session, account } = await signInWithDrafts();
  backend.failNextCall('deleteAccount');
  await expect(session.getState().deleteAccount(account)).rejects.toThrow('internal_error');
  backend.expireAccessTokens();
  await account.api.getProfile();

  backend.revokeSessions();
  await expect(account.api.getProfile()).rejects.toThrow('unauthorized');

  expect(listDraftTitles(await signIn(session))).toContain('Unsynced');
});

test('a kit and an export that were unsynced at sign-out are sent after the next sign-in', async () => {
  const { backend, session, account } = await signInWithDrafts();
  const logoPath = `/media/${await account.imageFiles.importMedia('file:///cache/logo.png')}`;
  await account.brandKits.getState().saveBrandKit(buildBrandKit({ logoPath }));
  await account.exports
    .getState()
    .saveExport({ design: buildDesign(), image: POSTER_IMAGE, quality: 'standard' });
  await session.getState().signOut(account);

  await (await signIn(session)).sync.syncNow();

  expect(backend.records.media.map(({ url }) => url)).toContain(logoPath);
  expect(backend.records.exports).toHaveLength(1);
});
