import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createInMemoryBackend, storeDesign, storeTombstone } from '../../../dev/inMemoryBackend';
import { storeDesignStatus } from '../../../dev/inMemoryBackend/records';
import { buildDesign } from '../../../test/fixtures';
import {
  buildPhotoDocument,
  listDraftTitles,
  restoreSession,
  signInOnNewDevice,
} from '../../../test/openSession';
import { listPendingRecords } from '../records/recordStore';

const LATER_TIMESTAMP = '2999-01-01T00:00:00.000Z';
const NEWER_DOCUMENT = { version: 2 };

let backend, services, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
});

function syncDrafts() {
  return account.sync.syncNow();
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

function listConflicts() {
  return account.deviceState.getState().conflicts;
}

function countPendingRecords() {
  return listPendingRecords(account.drafts.getState().records).length;
}

function corruptDraft(id) {
  return AsyncStorage.setItem(`account:${account.initialUser.id}:draft:${id}`, '{"formatV');
}

async function relaunch() {
  account = (await restoreSession(services)).getState().account;
}

/** Runs a sync, and calls `action` between the arrival of `operationId` and its response. */
async function syncDuring(operationId, action) {
  const releaseResponse = backend.holdNextResponse(operationId);
  const requestCount = backend.listRequests(operationId).length;
  const sync = syncDrafts();
  await waitFor(() => expect(backend.listRequests(operationId)).toHaveLength(requestCount + 1));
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
  await syncDrafts();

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

  await syncDrafts();

  expect(backend.records.designs).toEqual([]);
  expect(countPendingRecords()).toBe(1);
});

test('a write that failed is repeated with the same key after a relaunch', async () => {
  await saveDraft({ title: 'Once' });
  backend.failNextCall('saveDesign', { status: 503, code: 'not_ready' });
  await syncDrafts();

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
  await saveDraft({ id: 'design', title: 'Server' });
  await syncDrafts();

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
  expect(listConflicts()).toMatchObject([{ outcome: 'copied', title: 'Mine' }]);
});

test('an edit of a design that was deleted elsewhere is dropped, and reported', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeTombstone(backend.records, account.initialUser, 'design');

  await syncDrafts();

  expect(listDraftTitles(account)).toEqual([]);
  expect(listConflicts()).toMatchObject([{ outcome: 'dropped', title: 'Mine' }]);
});

test('a tombstone removes a synced draft silently', async () => {
  await saveDraft({ id: 'design' });
  await syncDrafts();
  storeTombstone(backend.records, account.initialUser, 'design');

  await syncDrafts();

  expect(listDraftTitles(account)).toEqual([]);
  expect(listConflicts()).toEqual([]);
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

  await syncDrafts();

  expect(backend.listRequests('saveDesign')).toHaveLength(1);
});

test('a second phone receives the drafts of the first', async () => {
  await saveDraft({ title: 'From the first phone' });
  await syncDrafts();

  const secondDevice = await signInOnNewDevice(backend);
  await secondDevice.account.sync.syncNow();

  expect(listDraftTitles(secondDevice.account)).toEqual(['From the first phone']);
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

test('syncing one change among 1,000 designs sends one design and receives none', async () => {
  Array.from({ length: 1000 }, (_, index) => storeOnServer({ id: `design-${index}` }));
  await syncDrafts();
  const requestCount = backend.listRequests().length;

  await saveDraft({ id: 'design-500', title: 'Edited' });
  await account.sync.run({ pullsAlways: false, retriesAll: false });

  expect(backend.listRequests().slice(requestCount)).toMatchObject([
    { operationId: 'listDesigns', query: { cursor: '1000' } },
    { operationId: 'saveDesign', body: { id: 'design-500' } },
  ]);
});

test('an edit after a write whose response was lost makes no copy', async () => {
  await saveDraft({ id: 'design', title: 'First' });
  backend.dropNextResponse('saveDesign');
  await syncDrafts();
  await relaunch();

  await saveDraft({ id: 'design', title: 'Second' });
  await syncDrafts();

  expect(listServerTitles()).toEqual(['Second']);
});

test('an older edit from another phone is kept as a copy', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeOnServer({ id: 'design', title: 'Theirs' });

  await syncDrafts();

  expect(account.drafts.getState().records.design.design.title).toBe('Mine');
  expect(listServerTitles().sort()).toEqual(['Mine', 'Theirs']);
});

test('a version that arrives while the editor is open is kept as a copy by its next save', async () => {
  storeOnServer({ id: 'design', title: 'Opened' });
  await syncDrafts();
  account.drafts.getState().beginEditing('design');
  storeOnServer({ id: 'design', title: 'Theirs', updatedAt: '2025-02-01T00:00:00.000Z' });
  await syncDrafts();

  await saveDraft({ id: 'design', title: 'Mine' });

  expect(listDraftTitles(account)).toEqual(['Mine', 'Theirs']);
});

test("the server's status reaches a draft that has a pending edit", async () => {
  storeOnServer({ id: 'design' });
  await syncDrafts();
  await saveDraft({ id: 'design', title: 'Edited' });
  storeDesignStatus(backend.records, 'design', 'rendering');
  backend.failNextCall('saveDesign');

  await syncDrafts();

  expect(Object.values(account.drafts.getState().records)).toMatchObject([
    { design: { title: 'Edited' }, status: 'rendering' },
  ]);
});

test('a photo that the server no longer has is uploaded again', async () => {
  const mediaId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  await saveDraft({ layersJson: buildPhotoDocument(mediaId) });
  backend.failNextCall('saveDesign', { status: 422, code: 'media_not_found' });

  await syncDrafts();

  expect(backend.listRequests('uploadMedia')).toHaveLength(2);
  expect(countPendingRecords()).toBe(0);
});

test('a corrupt draft is restored from the server', async () => {
  storeOnServer({ id: 'design', title: 'Backed up' });
  await syncDrafts();
  await corruptDraft('design');

  await relaunch();
  await syncDrafts();

  expect(listDraftTitles(account)).toEqual(['Backed up']);
  expect(account.drafts.getState().unreadableIds).toEqual([]);
});

test('a design that a full disk refused is pulled again after a relaunch', async () => {
  await syncDrafts();
  storeOnServer({ title: 'Received' });
  // The first write of a sync is the position of the brand kits.
  jest
    .mocked(AsyncStorage.setItem)
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Full'));
  await syncDrafts();
  expect(account.drafts.getState().unstoredIds).toHaveLength(1);

  await relaunch();
  await syncDrafts();

  expect(listDraftTitles(account)).toEqual(['Received']);
});

test("syncing one design resolves with the server's updatedAt, and sends no other design", async () => {
  await saveDraft({ id: 'other' });
  await saveDraft({ id: 'design' });

  const result = await account.sync.syncDesign('design');

  expect(backend.records.designs).toMatchObject([{ id: 'design' }]);
  expect(result).toEqual({ status: 'synced', updatedAt: backend.records.designs[0].updatedAt });
});

test.each([
  ['failed', 'the server is unreachable', () => backend.setReachable(false)],
  ['failed', 'the server refuses it', () => backend.failNextCall('saveDesign')],
  [
    'deleted',
    'it has a tombstone',
    () => storeTombstone(backend.records, account.initialUser, 'design'),
  ],
  [
    'replaced',
    'a newer edit exists',
    () => storeOnServer({ id: 'design', updatedAt: LATER_TIMESTAMP }),
  ],
])('syncing one design resolves as %s if %s', async (status, _, arrange) => {
  await saveDraft({ id: 'design', title: 'Mine' });
  arrange();

  expect(await account.sync.syncDesign('design')).toMatchObject({ status });
});

test('two phones that edit in the same millisecond send different keys', async () => {
  const phones = [account, (await signInOnNewDevice(backend)).account];
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(LATER_TIMESTAMP));

  for (const { drafts, sync } of phones) {
    await drafts.getState().saveDraft(buildDesign({ id: 'design' }));
    backend.failNextCall('saveDesign');
    await sync.syncNow();
  }
  clock.mockRestore();

  const [first, second] = backend.listRequests('saveDesign');
  expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
});

test('syncing one unchanged design receives the edit of another phone', async () => {
  await saveDraft({ id: 'design' });
  await syncDrafts();
  storeOnServer({ id: 'design', title: 'Theirs', updatedAt: LATER_TIMESTAMP });

  expect(await account.sync.syncDesign('design')).toEqual({ status: 'replaced' });
});

test('a draft that becomes corrupt a second time is restored again', async () => {
  storeOnServer({ id: 'design', title: 'Backed up' });
  await syncDrafts();
  await corruptDraft('design');
  await relaunch();
  await syncDrafts();
  await relaunch();
  await corruptDraft('design');
  await relaunch();

  await syncDrafts();

  expect(listDraftTitles(account)).toEqual(['Backed up']);
});
