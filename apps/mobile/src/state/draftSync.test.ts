import { waitFor } from '@testing-library/react-native';

import { createInMemoryBackend, storeDesign, storeTombstone } from '../../dev/inMemoryBackend';
import { buildDesign } from '../../test/fixtures';
import {
  buildPhotoDocument,
  listDraftTitles,
  restoreSession,
  signInOnNewDevice,
} from '../../test/openSession';
import { listPendingRecords } from './draftStore';

const LATER_TIMESTAMP = '2999-01-01T00:00:00.000Z';
const NEWER_DOCUMENT = { version: 2 };

const onConflict = jest.fn();
let backend, services, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
});

function syncDrafts() {
  return account.syncDrafts(onConflict);
}

function saveDraft(fields) {
  return account.drafts.getState().saveDraft(buildDesign(fields));
}

function storeOnServer(fields) {
  storeDesign(backend.records, account.initialUser, buildDesign(fields));
}

function listServerTitles() {
  return backend.records.designs.map(({ title }) => title);
}

function countPendingRecords() {
  return listPendingRecords(account.drafts.getState().records).length;
}

async function relaunch() {
  account = (await restoreSession(services)).getState().account;
}

/** Runs a sync, and calls `action` between the arrival of `operationId` and its response. */
async function syncDuring(operationId, action) {
  const releaseResponse = backend.holdNextResponse(operationId);
  const sync = syncDrafts();
  await waitFor(() => expect(backend.listRequests(operationId)).toHaveLength(1));
  await action();
  releaseResponse();
  await sync;
}

test('a draft is sent once, also when two syncs are started together', async () => {
  await saveDraft();

  await Promise.all([syncDrafts(), syncDrafts()]);

  expect(backend.listRequests('saveDesign')).toHaveLength(1);
});

test('a draft that was saved offline is sent after a relaunch', async () => {
  backend.setReachable(false);
  await saveDraft({ title: 'Offline' });
  await expect(syncDrafts()).rejects.toMatchObject({ code: 'unreachable' });

  await relaunch();
  backend.setReachable(true);
  await syncDrafts();

  expect(listServerTitles()).toEqual(['Offline']);
});

test('a photo is uploaded before the design that shows it, also after a relaunch', async () => {
  const mediaId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  await saveDraft({ layersJson: buildPhotoDocument(mediaId) });

  await relaunch();
  await syncDrafts();

  expect(backend.listRequests().slice(-3)).toMatchObject([
    { operationId: 'uploadMedia', body: { id: mediaId, purpose: 'photo' } },
    { operationId: 'saveDesign' },
    { operationId: 'listDesigns' },
  ]);
});

test('a design is not sent while the upload of its photo fails', async () => {
  const mediaId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  await saveDraft({ layersJson: buildPhotoDocument(mediaId) });
  backend.failNextCall('uploadMedia', { status: 413, code: 'storage_limit_reached' });

  await syncDrafts();

  expect(backend.records.designs).toEqual([]);
  expect(countPendingRecords()).toBe(1);
});

test('a write whose response was lost is repeated with the same key and makes no copy', async () => {
  await saveDraft({ title: 'Once' });
  backend.dropNextResponse('saveDesign');
  await expect(syncDrafts()).rejects.toMatchObject({ code: 'unreachable' });

  await relaunch();
  await syncDrafts();

  const [first, second] = backend.listRequests('saveDesign');
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
  expect(first.idempotencyKey).not.toBeNull();
  expect(listDraftTitles(account)).toEqual(['Once']);
});

test('an edit during the request is kept and sent by the next sync', async () => {
  await saveDraft({ id: 'design', title: 'First' });

  await syncDuring('saveDesign', () => saveDraft({ id: 'design', title: 'Second' }));
  await syncDrafts();

  expect(listServerTitles()).toEqual(['Second']);
});

test('an edit during a pull is not overwritten', async () => {
  storeOnServer({ id: 'design', title: 'Server' });

  await syncDuring('listDesigns', () => saveDraft({ id: 'design', title: 'Edited' }));

  expect(listDraftTitles(account)).toEqual(['Edited']);
});

test('a draft that is deleted during its first request does not come back', async () => {
  await saveDraft({ id: 'design' });

  await syncDuring('saveDesign', () =>
    account.drafts.getState().deleteDraft(buildDesign({ id: 'design' })),
  );
  await syncDrafts();
  await relaunch();

  expect(listDraftTitles(account)).toEqual([]);
  expect(backend.records.designs).toMatchObject([{ layersJson: null }]);
});

test('an edit that loses to a newer one is kept as a copy', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeOnServer({ id: 'design', title: 'Theirs', updatedAt: LATER_TIMESTAMP });

  await syncDrafts();
  await syncDrafts();

  expect(listDraftTitles(account)).toEqual(['Theirs', 'Mine']);
  expect(listServerTitles()).toEqual(['Theirs', 'Mine']);
  expect(onConflict.mock.calls).toEqual([[{ kind: 'editKeptAsCopy', title: 'Mine' }]]);
});

test('an edit of a design that was deleted elsewhere is dropped, and reported', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeTombstone(backend.records, account.initialUser, 'design');

  await syncDrafts();

  expect(listDraftTitles(account)).toEqual([]);
  expect(onConflict.mock.calls).toEqual([[{ kind: 'editDropped', title: 'Mine' }]]);
});

test('a tombstone removes a synced draft silently', async () => {
  await saveDraft({ id: 'design' });
  await syncDrafts();
  storeTombstone(backend.records, account.initialUser, 'design');

  await syncDrafts();

  expect(listDraftTitles(account)).toEqual([]);
  expect(onConflict).not.toHaveBeenCalled();
});

test('a rejected draft stays pending and does not block the others', async () => {
  await saveDraft({ title: 'Rejected' });
  await saveDraft({ title: 'Accepted' });
  backend.failNextCall('saveDesign', { status: 422, code: 'invalid_request' });

  await syncDrafts();

  expect(listServerTitles()).toEqual(['Accepted']);
  expect(countPendingRecords()).toBe(1);
});

test('a draft that fails with status 500 does not block the others', async () => {
  await saveDraft({ title: 'Failed' });
  await saveDraft({ title: 'Accepted' });
  backend.failNextCall('saveDesign');

  await syncDrafts();

  expect(listServerTitles()).toEqual(['Accepted']);
});

test('a draft that fails with status 500 does not block the pull', async () => {
  await saveDraft({ title: 'Failed' });
  storeOnServer({ title: 'From another phone' });
  backend.failNextCall('saveDesign');

  await syncDrafts();

  expect(listDraftTitles(account)).toEqual(['Failed', 'From another phone']);
});

test('an unavailable server ends the run at the first draft', async () => {
  await saveDraft();
  await saveDraft();
  backend.failNextCall('saveDesign', { status: 503, code: 'not_ready' });

  await expect(syncDrafts()).rejects.toMatchObject({ status: 503 });

  expect(backend.listRequests('saveDesign')).toHaveLength(1);
});

test('a second phone receives the drafts of the first', async () => {
  await saveDraft({ title: 'From the first phone' });
  await syncDrafts();

  const secondDevice = await signInOnNewDevice(backend);
  await secondDevice.account.syncDrafts(onConflict);

  expect(secondDevice.account.drafts.getState().records).toEqual(account.drafts.getState().records);
});

test('a pull reads every page', async () => {
  Array.from({ length: 120 }, () => storeOnServer());

  await syncDrafts();

  expect(listDraftTitles(account)).toHaveLength(120);
});

test('a pull after a relaunch asks only for later changes', async () => {
  storeOnServer();
  await syncDrafts();

  await relaunch();
  await syncDrafts();

  expect(backend.listRequests('listDesigns').at(-1).query).toEqual({ cursor: '1' });
});

test('a design from a newer release does not block later pages', async () => {
  storeOnServer({ layersJson: NEWER_DOCUMENT });
  Array.from({ length: 60 }, () => storeOnServer());

  await syncDrafts();

  expect(listDraftTitles(account)).toHaveLength(60);
});

test('a design that could not be read is pulled again', async () => {
  storeOnServer({ title: 'Readable after an update', layersJson: NEWER_DOCUMENT });
  await syncDrafts();

  backend.records.designs[0].layersJson = buildDesign().layersJson;
  await syncDrafts();

  expect(listDraftTitles(account)).toEqual(['Readable after an update']);
});

test('an edit that loses to a design from a newer release is not copied on every sync', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeOnServer({ id: 'design', layersJson: NEWER_DOCUMENT, updatedAt: LATER_TIMESTAMP });

  await syncDrafts();
  await syncDrafts();

  expect(listDraftTitles(account)).toEqual(['Mine']);
});
