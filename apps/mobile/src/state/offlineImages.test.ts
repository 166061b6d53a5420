import AsyncStorage from '@react-native-async-storage/async-storage';

import { createInMemoryBackend, SAMPLE_MUSIC_TRACKS } from '../../dev/inMemoryBackend';
import { buildBrandKit, buildDesign } from '../../test/fixtures';
import { buildPhotoDocument, restoreAccount, signInOnNewDevice } from '../../test/openSession';
import { buildVideoDesign } from '../../test/videoFixtures';
import { queryKeys } from './queryKeys';
import { MEGABYTE } from './trimDirectory';

const HERO_PATH = 'artwork/sample-hero.webp';
const LARGE_FILE = { byteLength: 15 * MEGABYTE };

let backend, services, account, bytesByPath;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
  ({ bytesByPath } = services.device);
});

function saveDraft(fields) {
  return account.drafts.getState().saveDraft(buildDesign(fields));
}

function getMediaPath(mediaId) {
  return account.imageFiles.getPath({ kind: 'media', mediaId });
}

test('a second phone gets the artwork, photo and logo of drafts that it never opened', async () => {
  const photoId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  const logoId = await account.imageFiles.importMedia('file:///cache/logo.png');
  await account.brandKits.getState().saveBrandKit(buildBrandKit({ logoPath: `/media/${logoId}` }));
  await saveDraft();
  await saveDraft({ layersJson: buildPhotoDocument(photoId) });
  await account.sync.syncNow();
  const second = await signInOnNewDevice(backend);

  await second.account.sync.syncNow();
  await second.account.offlineImages.downloadMissing();

  expect(new Set(second.services.device.bytesByPath.keys())).toEqual(
    new Set([HERO_PATH, getMediaPath(photoId), getMediaPath(logoId)]),
  );
});

test('a second phone gets the music of a video that it never opened', async () => {
  const [{ id: trackId }] = SAMPLE_MUSIC_TRACKS;
  await saveDraft(buildVideoDesign({ music: { trackId, startSec: 0 } }));
  await account.sync.syncNow();
  const second = await signInOnNewDevice(backend);

  await second.account.sync.syncNow();
  await second.account.offlineImages.downloadMissing();

  const paths = [...second.services.device.bytesByPath.keys()];
  expect(paths.filter((path) => path.startsWith('music/'))).toEqual([
    expect.stringContaining(trackId),
  ]);
  expect(second.account.queryClient.getQueryData(queryKeys.musicTracks)).toEqual(
    SAMPLE_MUSIC_TRACKS,
  );
});

test('an image that the server lacks does not block the others', async () => {
  await saveDraft();
  await saveDraft({ layersJson: buildPhotoDocument('missing') });

  await account.offlineImages.downloadMissing();

  expect([...bytesByPath.keys()]).toEqual([HERO_PATH]);
});

test('a download that was interrupted is repeated by the next pass', async () => {
  await saveDraft();
  backend.dropNextResponse('downloadArtwork');
  await expect(account.offlineImages.downloadMissing()).rejects.toThrow('unreachable');

  await account.offlineImages.downloadMissing();

  expect([...bytesByPath.keys()]).toEqual([HERO_PATH]);
});

test("trimming removes the oldest unneeded images, and never a draft's", async () => {
  await saveDraft();
  [HERO_PATH, 'artwork/older.webp', 'artwork/newer.webp'].forEach((path) =>
    bytesByPath.set(path, LARGE_FILE),
  );

  await account.offlineImages.trimUnneeded();

  expect([...bytesByPath.keys()]).toEqual([HERO_PATH, 'artwork/newer.webp']);
});

test('trimming keeps a photo that was just picked and is in no draft yet', async () => {
  const path = getMediaPath(await account.imageFiles.importMedia('file:///cache/photo.jpg'));
  bytesByPath.set(path, { byteLength: 30 * MEGABYTE });

  await account.offlineImages.trimUnneeded();

  expect(bytesByPath.has(path)).toBe(true);
});

test('nothing is trimmed while a draft is unreadable', async () => {
  await AsyncStorage.setItem(`account:${account.initialUser.id}:draft:unreadable`, '{');
  bytesByPath.set(getMediaPath('photo'), { byteLength: 30 * MEGABYTE });
  account = await restoreAccount(services);

  await account.offlineImages.trimUnneeded();

  expect(bytesByPath.size).toBe(1);
});
