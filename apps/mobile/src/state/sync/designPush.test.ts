import { createInMemoryBackend } from '../../../dev/inMemoryBackend';
import { buildDesign } from '../../../test/fixtures';
import {
  buildPhotoDocument,
  listDraftTitles,
  restoreAccount,
  signInOnNewDevice,
} from '../../../test/openSession';
import { syncDuring } from '../../../test/syncDuring';
import { listPendingRecords } from '../records/recordStore';

let backend, services, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
});

function saveDraft(fields) {
  return account.drafts.getState().saveDraft(buildDesign(fields));
}

function listServerTitles() {
  return backend.records.designs.map(({ title }) => title);
}

function countPendingRecords() {
  return listPendingRecords(account.drafts.getState().records).length;
}

test('a draft is sent once, also when two syncs are started together', async () => {
  await saveDraft();

  await Promise.all([account.sync.syncNow(), account.sync.syncNow()]);

  expect(backend.listRequests('saveDesign')).toHaveLength(1);
});

test('a draft that was saved offline is sent after a relaunch', async () => {
  backend.setReachable(false);
  await saveDraft({ title: 'Offline' });
  await account.sync.syncNow();

  account = await restoreAccount(services);
  backend.setReachable(true);
  await account.sync.syncNow();

  expect(listServerTitles()).toEqual(['Offline']);
});

test('a photo is uploaded before the design that shows it, also after a relaunch', async () => {
  const mediaId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  await saveDraft({ layersJson: buildPhotoDocument(mediaId) });

  account = await restoreAccount(services);
  await account.sync.syncNow();

  expect(
    backend
      .listRequests()
      .filter(({ body }) => body)
      .slice(-2),
  ).toMatchObject([
    { operationId: 'uploadMedia', body: { id: mediaId, purpose: 'photo' } },
    { operationId: 'saveDesign' },
  ]);
});

test('a design is not sent while the upload of its photo fails', async () => {
  const mediaId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  await saveDraft({ layersJson: buildPhotoDocument(mediaId) });
  backend.failNextCall('uploadMedia', { status: 413, code: 'storage_limit_reached' });

  await account.sync.syncNow();

  expect(backend.records.designs).toEqual([]);
  expect(countPendingRecords()).toBe(1);
});

test('a write that failed is repeated with the same key after a relaunch', async () => {
  await saveDraft({ title: 'Once' });
  backend.failNextCall('saveDesign', { status: 503, code: 'not_ready' });
  await account.sync.syncNow();

  account = await restoreAccount(services);
  await account.sync.syncNow();

  const [first, second] = backend.listRequests('saveDesign');
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
  expect(first.idempotencyKey).not.toBeNull();
  expect(listDraftTitles(account)).toEqual(['Once']);
});

test('an edit during the request is kept and sent by the next sync', async () => {
  await saveDraft({ id: 'design', title: 'First' });

  await syncDuring({ backend, account }, 'saveDesign', () =>
    saveDraft({ id: 'design', title: 'Second' }),
  );
  await account.sync.syncNow();

  expect(listServerTitles()).toEqual(['Second']);
});

test('a draft that is deleted during its first request does not come back', async () => {
  await saveDraft({ id: 'design' });

  await syncDuring({ backend, account }, 'saveDesign', () =>
    account.drafts.getState().deleteDraft(buildDesign({ id: 'design' })),
  );
  await account.sync.syncNow();
  account = await restoreAccount(services);

  expect(listDraftTitles(account)).toEqual([]);
  expect(backend.records.designs).toMatchObject([{ layersJson: null }]);
});

test('a rejected draft stays pending and does not block the others', async () => {
  await saveDraft({ title: 'Rejected' });
  await saveDraft({ title: 'Accepted' });
  backend.failNextCall('saveDesign', { status: 422, code: 'invalid_request' });

  await account.sync.syncNow();

  expect(listServerTitles()).toEqual(['Accepted']);
  expect(countPendingRecords()).toBe(1);
});

test('a draft that fails with status 500 does not block the others', async () => {
  await saveDraft({ title: 'Failed' });
  await saveDraft({ title: 'Accepted' });
  backend.failNextCall('saveDesign');

  await account.sync.syncNow();

  expect(listServerTitles()).toEqual(['Accepted']);
});

test('an unavailable server ends the run at the first draft', async () => {
  await saveDraft();
  await saveDraft();
  backend.failNextCall('saveDesign', { status: 503, code: 'not_ready' });

  await account.sync.syncNow();

  expect(backend.listRequests('saveDesign')).toHaveLength(1);
});

test('a photo that the server no longer has is uploaded again', async () => {
  const mediaId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  await saveDraft({ layersJson: buildPhotoDocument(mediaId) });
  backend.failNextCall('saveDesign', { status: 422, code: 'media_not_found' });

  await account.sync.syncNow();

  expect(backend.listRequests('uploadMedia')).toHaveLength(2);
  expect(countPendingRecords()).toBe(0);
});
