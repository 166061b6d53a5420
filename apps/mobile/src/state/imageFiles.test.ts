import { createInMemoryBackend } from '../../dev/inMemoryBackend';
import { restoreSession, signIn, signInOnNewDevice } from '../../test/openSession';

const ARTWORK = { kind: 'artwork', artworkId: 'diya' };
const PHOTO_URI = 'file:///cache/photo.jpg';

let backend, services, session, imageFiles;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, session } = await signInOnNewDevice(backend));
  ({ imageFiles } = session.getState().account);
});

async function loadUriOfflineAfterRelaunch(source) {
  backend.setReachable(false);
  const { account } = (await restoreSession(services)).getState();
  return account.imageFiles.loadUri(source);
}

test('artwork that was shown once is read offline after a relaunch', async () => {
  await imageFiles.loadUri(ARTWORK);

  expect(await loadUriOfflineAfterRelaunch(ARTWORK)).toBe('file:///documents/artwork/diya.webp');
});

test('a photo that was never uploaded is read offline after a relaunch', async () => {
  const mediaId = await imageFiles.importMedia(PHOTO_URI);

  expect(await loadUriOfflineAfterRelaunch({ kind: 'media', mediaId })).toMatch(
    /^file:\/\/\/documents\//,
  );
});

test('a failed download leaves no file', async () => {
  backend.dropNextResponse('downloadArtwork');

  await expect(imageFiles.loadUri(ARTWORK)).rejects.toMatchObject({ code: 'unreachable' });

  expect(services.device.bytesByPath.size).toBe(0);
});

test('an upload is repeated until it is confirmed, and not after that', async () => {
  const mediaId = await imageFiles.importMedia(PHOTO_URI);
  backend.dropNextResponse('uploadMedia');

  await expect(imageFiles.uploadMedia(mediaId, 'photo')).rejects.toThrow('unreachable');
  await imageFiles.uploadMedia(mediaId, 'photo');
  await imageFiles.uploadMedia(mediaId, 'photo');

  expect(backend.listRequests('uploadMedia')).toHaveLength(2);
});

test('a second phone downloads an uploaded photo', async () => {
  const mediaId = await imageFiles.importMedia(PHOTO_URI);
  await imageFiles.uploadMedia(mediaId, 'photo');
  const secondDevice = await signInOnNewDevice(backend);

  await secondDevice.account.imageFiles.loadUri({ kind: 'media', mediaId });

  expect(secondDevice.services.device.bytesByPath.size).toBe(1);
});

test('another account on the same phone cannot read a photo', async () => {
  const mediaId = await imageFiles.importMedia(PHOTO_URI);
  await session.getState().endSession();
  const otherAccount = await signIn(session, '+916000000012');

  const load = otherAccount.imageFiles.loadUri({ kind: 'media', mediaId });

  await expect(load).rejects.toMatchObject({ status: 404 });
});
