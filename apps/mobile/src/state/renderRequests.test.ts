import {
  advanceRender,
  createInMemoryBackend,
  getBalance,
  insertLedgerEntry,
  storeDesign,
} from '../../dev/inMemoryBackend';
import { restoreAccount, signInOnNewDevice } from '../../test/openSession';
import { buildVideoDesign } from '../../test/videoFixtures';
import { requestRender } from './renderRequests';

const DESIGN = buildVideoDesign();
const DESIGN_STALE = { status: 409, code: 'design_stale' };

let backend, services, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
  insertLedgerEntry(backend.records, account.initialUser, { delta: 10, reason: 'purchase' });
});

/** Saves the design first, as the editor does. */
async function exportInHd(design = DESIGN) {
  await account.drafts.getState().saveDraft(design);
  return requestRender(account, { designId: design.id, quality: 'hd' });
}

async function loseResponse() {
  backend.dropNextResponse('createExport');
  await expect(exportInHd()).rejects.toMatchObject({ code: 'unreachable' });
}

test("the design is synced first, and the request names the server's version", async () => {
  await exportInHd();

  const [{ body }] = backend.listRequests('createExport');
  expect(body.expectedUpdatedAt).toBe(backend.records.designs[0].updatedAt);
});

test('a retry after a lost response charges once', async () => {
  await loseResponse();

  await exportInHd();

  expect(getBalance(backend.records, account.initialUser)).toBe(8);
});

test('a retry after a lost response and a relaunch charges once', async () => {
  await loseResponse();
  account = await restoreAccount(services);

  await exportInHd();

  expect(getBalance(backend.records, account.initialUser)).toBe(8);
});

test('an edit after a lost response gets its own render', async () => {
  await loseResponse();
  const video = { ...DESIGN.layersJson.video, transition: 'zoom', particles: 'snow' };

  await exportInHd({ ...DESIGN, layersJson: { ...DESIGN.layersJson, video } });

  expect(backend.records.exports).toHaveLength(2);
});

test('a retry starts a new render if that of the lost response has failed', async () => {
  await loseResponse();
  advanceRender(backend.records, backend.records.exports[0].id, { status: 'failed' });

  const item = await exportInHd();

  expect(item.status).toBe('queued');
  expect(getBalance(backend.records, account.initialUser)).toBe(8);
});

test('a second export after an answered one is a new render', async () => {
  const first = await exportInHd();

  const second = await exportInHd();

  expect(second.id).not.toBe(first.id);
});

test('a stale request is synced and sent again', async () => {
  backend.failNextCall('createExport', DESIGN_STALE);

  expect(await exportInHd()).toMatchObject({ status: 'queued' });
});

test('a request that is stale twice fails', async () => {
  backend.failNextCall('createExport', DESIGN_STALE);
  backend.failNextCall('createExport', DESIGN_STALE);

  await expect(exportInHd()).rejects.toMatchObject(DESIGN_STALE);
});

test("another phone's newer edit is not rendered unseen", async () => {
  await account.drafts.getState().saveDraft(DESIGN);
  await account.sync.syncNow();
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  storeDesign(backend.records, account.initialUser, { ...DESIGN, title: 'Newer', updatedAt });

  await expect(
    requestRender(account, { designId: DESIGN.id, quality: 'hd' }),
  ).rejects.toMatchObject({ code: 'design_stale' });
  expect(getBalance(backend.records, account.initialUser)).toBe(10);
});
