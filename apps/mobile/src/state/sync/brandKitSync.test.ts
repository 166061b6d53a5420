import { createInMemoryBackend, storeBrandKit } from '../../../dev/inMemoryBackend';
import { buildBrandKit, buildDesign, POSTER_IMAGE } from '../../../test/fixtures';
import { restoreAccount, signInOnNewDevice } from '../../../test/openSession';
import { listBrandKits } from '../brandKitStore';

const LIMIT_REACHED = { status: 422, code: 'brand_kit_limit_reached' };

let backend, services, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
});

function saveBrandKit(fields) {
  return account.brandKits.getState().saveBrandKit(buildBrandKit(fields));
}

function saveDraft(fields) {
  return account.drafts.getState().saveDraft(buildDesign(fields));
}

function storeOnServer(fields) {
  storeBrandKit(backend.records, backend.records.users[0], buildBrandKit(fields));
}

function listNames() {
  return listBrandKits(account.brandKits.getState()).map(({ name }) => name);
}

async function relaunch() {
  account = await restoreAccount(services);
}

test('changes made offline are sent in dependency order after a relaunch', async () => {
  const design = buildDesign({ brandKitId: 'kit' });
  await account.exports.getState().saveExport({ design, image: POSTER_IMAGE, quality: 'standard' });
  account.deviceState.setState({ pendingPreferences: { defaultBrandKitId: 'kit' } });
  const logoId = await account.imageFiles.importMedia('file:///cache/logo.png');
  await saveBrandKit({ id: 'kit', logoPath: `/media/${logoId}` });

  await relaunch();
  await account.sync.syncNow();

  const writes = backend.listRequests().filter(({ body, userId }) => body && userId);
  expect(writes).toMatchObject([
    { operationId: 'uploadMedia', body: { purpose: 'logo' } },
    { operationId: 'saveBrandKit' },
    { operationId: 'updateProfile', body: { defaultBrandKitId: 'kit' } },
    { operationId: 'saveDesign' },
    { operationId: 'uploadMedia', body: { purpose: 'export' } },
    { operationId: 'createExport' },
  ]);
});

test('kits keep their order after an edit and a relaunch', async () => {
  storeOnServer({ id: 'z', name: 'First' });
  storeOnServer({ id: 'a', name: 'Second' });
  await account.sync.syncNow();
  await saveBrandKit({ name: 'Third' });
  await saveBrandKit({ id: 'z', name: 'First, edited' });

  await relaunch();

  expect(listNames()).toEqual(['First, edited', 'Second', 'Third']);
});

test('a refused kit holds back only the designs that use it', async () => {
  await saveBrandKit({ id: 'refused' });
  await saveDraft({ title: 'Waiting', brandKitId: 'refused' });
  await saveDraft({ title: 'Independent' });
  backend.failNextCall('saveBrandKit', LIMIT_REACHED);

  await account.sync.syncNow();

  expect(backend.records.designs).toMatchObject([{ title: 'Independent' }]);
});

test('a default kit that was refused does not hold back the language', async () => {
  await saveBrandKit({ id: 'refused' });
  const pendingPreferences = { defaultBrandKitId: 'refused', language: 'ta' };
  account.deviceState.setState({ pendingPreferences });
  backend.failNextCall('saveBrandKit', LIMIT_REACHED);

  await account.sync.syncNow();

  expect(backend.records.users).toMatchObject([{ language: 'ta', defaultBrandKitId: null }]);
  expect(account.deviceState.getState().pendingPreferences).toEqual({
    defaultBrandKitId: 'refused',
  });
});

test('the draft of a kit that was deleted before its first sync is sent unbranded', async () => {
  await saveBrandKit({ id: 'kit' });
  await saveDraft({ brandKitId: 'kit' });
  await account.brandKits.getState().deleteRecord('kit');
  backend.failNextCall('saveDesign', { status: 422, code: 'brand_kit_not_found' });

  await account.sync.syncNow();

  expect(backend.records.designs).toMatchObject([{ brandKitId: null }]);
  expect(account.brandKits.getState().records).toEqual({});
});

test('an edit of a kit that another phone deleted is dropped, and reported', async () => {
  storeOnServer({ id: 'kit' });
  await account.sync.syncNow();
  await saveBrandKit({ id: 'kit', name: 'Mine' });
  backend.records.brandKits = [];

  await account.sync.syncNow();

  expect(listNames()).toEqual([]);
  expect(account.deviceState.getState().conflicts).toEqual([
    { recordKind: 'brandKit', outcome: 'dropped', title: 'Mine' },
  ]);
});

test('syncing one design sends its kit first', async () => {
  await saveBrandKit({ id: 'kit' });
  await saveDraft({ id: 'design', brandKitId: 'kit' });

  await account.sync.syncDesign('design');

  expect(backend.records.brandKits).toMatchObject([{ id: 'kit' }]);
  expect(backend.records.designs).toMatchObject([{ brandKitId: 'kit' }]);
});
