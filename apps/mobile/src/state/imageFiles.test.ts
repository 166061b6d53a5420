import { createInMemoryBackend } from '../../dev/inMemoryBackend';
import { restoreAccount, signIn, signInOnNewDevice } from '../../test/openSession';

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
  const account = await restoreAccount(services);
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

test('concurrent loads of one image share a download', async () => {
  await Promise.all([imageFiles.loadUri(ARTWORK), imageFiles.loadUri(ARTWORK)]);

  expect(backend.listRequests('downloadArtwork')).toHaveLength(1);
});

test('another account on the same phone cannot read a photo', async () => {
  const mediaId = await imageFiles.importMedia(PHOTO_URI);
  await session.getState().endSession();
  const otherAccount = await signIn(session, '+916000000012');

  const load = otherAccount.imageFiles.loadUri({ kind: 'media', mediaId });

  await expect(load).rejects.toMatchObject({ status: 404 });
});
