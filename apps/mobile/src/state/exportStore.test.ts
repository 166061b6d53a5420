import {
  createInMemoryBackend,
  insertExport,
  removeExport,
  storeDesign,
  storeTombstone,
} from '../../dev/inMemoryBackend';
import { buildDesign, POSTER_IMAGE } from '../../test/fixtures';
import { listDraftTitles, restoreAccount, signInOnNewDevice } from '../../test/openSession';
import { getExportPath } from './exportFiles';
import { listVisibleExports } from './exportStore';
import { MEGABYTE } from './trimDirectory';

const DESIGN = buildDesign({ id: 'design', title: 'Exported' });

let backend, services, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
});

function getStore() {
  return account.exports.getState();
}

function saveExport() {
  return getStore().saveExport({ design: DESIGN, image: POSTER_IMAGE, quality: 'standard' });
}

/** Saves an export whose file counts as `megabytes`. */
async function saveLargeExport(megabytes) {
  const item = await saveExport();
  const path = getExportPath(account.initialUser.id, item);
  services.device.bytesByPath.set(path, { byteLength: megabytes * MEGABYTE });
  return item;
}

function exportOnOtherPhone(fields) {
  storeDesign(backend.records, account.initialUser, DESIGN);
  return insertExport(backend.records, account.initialUser, { designId: DESIGN.id, ...fields });
}

function listItems() {
  return listVisibleExports(getStore().records).map(({ item }) => item);
}

async function relaunchOffline() {
  backend.setReachable(false);
  account = await restoreAccount(services);
}

test('an export that was made offline opens after a relaunch', async () => {
  await saveExport();

  await relaunchOffline();

  expect(await getStore().loadFileUri(listItems()[0])).toMatch(/^file:\/\/\/documents\/.*\.png$/);
});

test('exporting a design that is not a draft yet saves it', async () => {
  await saveExport();

  expect(listDraftTitles(account)).toEqual(['Exported']);
});

test('a full disk fails the export with its own code, and leaves no record', async () => {
  services.files.importFile = () => Promise.reject(new Error('ENOSPC'));

  await expect(saveExport()).rejects.toMatchObject({ code: 'storageFull' });

  expect(listItems()).toEqual([]);
});

test('an export whose response was lost is uploaded and recorded once', async () => {
  await saveExport();
  backend.dropNextResponse('createExport');

  await account.sync.syncNow();
  await account.sync.syncNow();

  expect(backend.listRequests('uploadMedia')).toHaveLength(1);
  expect(listItems()).toMatchObject([{ fileUrl: backend.records.exports[0].fileUrl }]);
});

test('an export of a design that another phone deleted is removed with its file', async () => {
  await saveExport();
  storeTombstone(backend.records, account.initialUser, DESIGN.id);

  await account.sync.syncNow();

  expect(listItems()).toEqual([]);
  expect(services.device.bytesByPath.size).toBe(0);
});

test("another phone's export is listed offline", async () => {
  const item = exportOnOtherPhone();
  await account.sync.syncNow();

  await relaunchOffline();

  expect(listItems()).toEqual([item]);
});

test('a later pull asks only for later exports', async () => {
  exportOnOtherPhone();

  await account.sync.syncNow();
  await account.sync.syncNow();

  expect(backend.listRequests('listExports').at(-1).query).toEqual({ cursor: '1' });
});

test('a video is downloaded once, with the token, to a file with its extension', async () => {
  const item = exportOnOtherPhone({ format: 'mp4' });
  await getStore().putExport(item);

  await getStore().loadFileUri(item);

  expect(await getStore().loadFileUri(item)).toMatch(/^file:\/\/\/documents\/.*\.mp4$/);
  expect(backend.listRequests('downloadMedia')).toMatchObject([{ userId: account.initialUser.id }]);
});

test('a partial download is not taken for the file', async () => {
  const item = exportOnOtherPhone();
  const longerItem = { ...item, byteLength: item.byteLength + 1 };

  await expect(getStore().loadFileUri(longerItem)).rejects.toMatchObject({ code: 'unreachable' });

  expect(await getStore().findFileUri(item)).toBeNull();
});

test('a late poll does not undo a finished render', async () => {
  const item = exportOnOtherPhone({ format: 'mp4' });
  await getStore().putExport(item);

  await getStore().putExport({ ...item, status: 'rendering', fileUrl: null });

  expect(listItems()).toEqual([item]);
});

test('a deleted export loses its file at once', async () => {
  const item = await saveExport();
  await account.sync.syncNow();

  await getStore().deleteExport(item.id);

  expect(await getStore().findFileUri(item)).toBeNull();
});

test('a deleted export leaves the server with the next sync', async () => {
  const item = await saveExport();
  await account.sync.syncNow();
  await getStore().deleteExport(item.id);

  await account.sync.syncNow();

  expect(backend.records.exports[0].deletedAt).not.toBeNull();
});

test('a tombstone removes the export and its file', async () => {
  const item = await saveExport();
  await account.sync.syncNow();
  removeExport(backend.records, item.id);

  await account.sync.syncNow();

  expect(listItems()).toEqual([]);
  expect(await getStore().findFileUri(item)).toBeNull();
});

test('uploaded exports beyond 200 MB lose their files, oldest first', async () => {
  const older = await saveLargeExport(150);
  const newer = await saveLargeExport(150);

  await account.sync.syncNow();

  expect(await getStore().findFileUri(older)).toBeNull();
  expect(await getStore().findFileUri(newer)).not.toBeNull();
});

test('an export that is only on the phone keeps its file beyond the limit', async () => {
  const item = await saveLargeExport(300);

  await getStore().trimFiles();

  expect(await getStore().findFileUri(item)).not.toBeNull();
});

test('deleting a design removes its exports', async () => {
  await saveExport();

  await account.drafts.getState().deleteDraft(DESIGN);

  expect(listItems()).toEqual([]);
});

test('the export of a deleted design is not uploaded', async () => {
  await saveExport();
  await account.drafts.getState().deleteDraft(DESIGN);

  await account.sync.syncNow();

  expect(backend.listRequests('uploadMedia')).toEqual([]);
});

test("the design's status arrives with the sync that sends its export", async () => {
  await saveExport();

  await account.sync.syncNow();

  expect(account.drafts.getState().records.design.status).toBe('ready');
});
