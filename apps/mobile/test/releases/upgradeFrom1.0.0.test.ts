// The fixture has two kits, one with a logo; a synced draft; and, made offline, a draft with a photo,
// a deletion and a preference.
import { screen } from '@testing-library/react-native';

import { storeBrandKit } from '../../dev/inMemoryBackend';
import { listBrandKits } from '../../src/state/brandKitStore';
import { listVisibleDrafts } from '../../src/state/draftStore';
import { getAccount } from '../accountActions';
import { openTab } from '../formActions';
import stored from './1.0.0.json';
import { launchUpgradedApp, listWrites, readAccountValue, readRecords } from './launchUpgradedApp';

const { queries } = readAccountValue(stored, 'queries').clientState;
const STORED_KITS = queries.find(({ queryKey }) => queryKey[0] === 'brandKits').state.data;
const STORED_DESIGNS = readRecords(stored, 'draft')
  .filter(({ pendingChange }) => pendingChange !== 'delete')
  .map(({ design }) => design);

function launchUpgradedOffline() {
  return launchUpgradedApp(stored, (records, user) =>
    STORED_KITS.forEach((brandKit) => storeBrandKit(records, user, brandKit)),
  );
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

  expect(listWrites(app)).toEqual(['updateProfile', 'deleteDesign', 'uploadMedia', 'saveDesign']);
});
