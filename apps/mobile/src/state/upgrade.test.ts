// `storedByRelease1.json` is what the app at commit 5757718 stored on a fake phone: two kits, one
// with a logo; a synced draft; and, made offline, a draft with a photo, a deletion and a preference.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createSession, insertUser, storeBrandKit } from '../../dev/inMemoryBackend';
import { openTab } from '../../test/formActions';
import { renderApp } from '../../test/renderApp';
import stored from '../../test/storedByRelease1.json';
import { AccountProvider } from '../navigation/AccountProvider';
import { listBrandKits } from './brandKitStore';
import { listVisibleDrafts } from './draftStore';

const { user } = JSON.parse(stored.values.session).state;
const { queries } = JSON.parse(stored.values[`account:${user.id}:queries`]).clientState;
const STORED_KITS = queries.find(({ queryKey }) => queryKey[0] === 'brandKits').state.data;
const STORED_DESIGNS = Object.entries(stored.values)
  .filter(([key]) => key.includes(':draft:'))
  .map(([, json]) => JSON.parse(json))
  .filter(({ pendingChange }) => pendingChange !== 'delete')
  .map(({ design }) => design);

function launchUpgradedOffline() {
  return renderApp({
    isSignedIn: false,
    isOnline: false,
    async beforeLaunch({ backend: { records }, device }) {
      const serverUser = insertUser(records, user);
      STORED_KITS.forEach((brandKit) => storeBrandKit(records, serverUser, brandKit));
      const { accessToken, refreshToken } = createSession(records, serverUser);
      device.tokens = { accessToken, refreshToken };
      await AsyncStorage.multiSet(Object.entries(stored.values));
      Object.entries(stored.files).forEach(([path, base64]) =>
        device.bytesByPath.set(path, Buffer.from(base64, 'base64')),
      );
    },
  });
}

function getAccount() {
  return screen.UNSAFE_getByType(AccountProvider).props.account;
}

test('offline, Home shows the active kit and the stored templates', async () => {
  await launchUpgradedOffline();

  expect(screen.getByLabelText('Switch brand, Sample Salon')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^See all/ })).not.toEqual([]);
});

test('offline, every kit is whole, also after the query cache has been rewritten', async () => {
  const app = await launchUpgradedOffline();
  await openTab('Profile');

  await app.relaunch();

  expect(listBrandKits(getAccount().brandKits.getState())).toEqual(STORED_KITS);
});

test('offline, every draft is whole', async () => {
  await launchUpgradedOffline();

  const drafts = listVisibleDrafts(getAccount().drafts.getState().records);

  expect(new Set(drafts.map(({ design }) => design))).toEqual(new Set(STORED_DESIGNS));
});

test('offline, the artwork, the photo and the logo open', async () => {
  await launchUpgradedOffline();
  const sources = Object.keys(stored.files).map((path) => {
    const [id] = path.split('/').at(-1).split('.');
    return path.startsWith('artwork')
      ? { kind: 'artwork', artworkId: id }
      : { kind: 'media', mediaId: id };
  });

  const uris = await Promise.all(sources.map(getAccount().imageFiles.loadUri));

  expect(uris).toEqual(Object.keys(stored.files).map((path) => `file:///documents/${path}`));
});

test('on reconnect, the pending changes are sent and no kit is', async () => {
  const app = await launchUpgradedOffline();

  await app.setOnline(true);

  const operationIds = app.backend.listRequests().map(({ operationId }) => operationId);
  expect(operationIds.filter((id) => /^(update|upload|save|delete)/.test(id))).toEqual([
    'updateProfile',
    'deleteDesign',
    'uploadMedia',
    'saveDesign',
  ]);
});
