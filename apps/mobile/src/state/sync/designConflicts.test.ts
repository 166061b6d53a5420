import { createInMemoryBackend, storeDesign, storeTombstone } from '../../../dev/inMemoryBackend';
import { buildDesign } from '../../../test/fixtures';
import { listDraftTitles, restoreAccount, signInOnNewDevice } from '../../../test/openSession';
import { syncDuring } from '../../../test/syncDuring';

const LATER_TIMESTAMP = '2999-01-01T00:00:00.000Z';
const NEWER_DOCUMENT = { version: 2 };

let backend, services, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
});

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

test('an edit during a pull is not overwritten', async () => {
  await saveDraft({ id: 'design', title: 'Server' });
  await account.sync.syncNow();

  await syncDuring({ backend, account }, 'listDesigns', () =>
    saveDraft({ id: 'design', title: 'Edited' }),
  );

  expect(listDraftTitles(account)).toEqual(['Edited']);
});

test('an edit that loses to a newer one is kept as a copy', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeOnServer({ id: 'design', title: 'Theirs', updatedAt: LATER_TIMESTAMP });

  await account.sync.syncNow();
  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual(['Theirs', 'Mine']);
  expect(listServerTitles()).toEqual(['Theirs', 'Mine']);
  expect(listConflicts()).toMatchObject([{ outcome: 'copied', title: 'Mine' }]);
});

test('an edit of a design that was deleted elsewhere is dropped, and reported', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeTombstone(backend.records, account.initialUser, 'design');

  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual([]);
  expect(listConflicts()).toMatchObject([{ outcome: 'dropped', title: 'Mine' }]);
});

test('a tombstone removes a synced draft silently', async () => {
  await saveDraft({ id: 'design' });
  await account.sync.syncNow();
  storeTombstone(backend.records, account.initialUser, 'design');

  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual([]);
  expect(listConflicts()).toEqual([]);
});

test('an edit that loses to a design from a newer release is not copied on every sync', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeOnServer({ id: 'design', layersJson: NEWER_DOCUMENT, updatedAt: LATER_TIMESTAMP });

  await account.sync.syncNow();
  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual(['Mine']);
});

test('an edit after a write whose response was lost makes no copy', async () => {
  await saveDraft({ id: 'design', title: 'First' });
  backend.dropNextResponse('saveDesign');
  await account.sync.syncNow();
  account = await restoreAccount(services);

  await saveDraft({ id: 'design', title: 'Second' });
  await account.sync.syncNow();

  expect(listServerTitles()).toEqual(['Second']);
});

test('an older edit from another phone is kept as a copy', async () => {
  await saveDraft({ id: 'design', title: 'Mine' });
  storeOnServer({ id: 'design', title: 'Theirs' });

  await account.sync.syncNow();

  expect(account.drafts.getState().records.design.design.title).toBe('Mine');
  expect(listServerTitles().sort()).toEqual(['Mine', 'Theirs']);
});

test('a version that arrives while the editor is open is kept as a copy by its next save', async () => {
  storeOnServer({ id: 'design', title: 'Opened' });
  await account.sync.syncNow();
  account.drafts.getState().beginEditing('design');
  storeOnServer({ id: 'design', title: 'Theirs', updatedAt: '2025-02-01T00:00:00.000Z' });
  await account.sync.syncNow();

  await saveDraft({ id: 'design', title: 'Mine' });

  expect(listDraftTitles(account)).toEqual(['Mine', 'Theirs']);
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
