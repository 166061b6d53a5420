import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createInMemoryBackend,
  storeDesign,
  storeDesignStatus,
} from '../../../dev/inMemoryBackend';
import { buildDesign } from '../../../test/fixtures';
import { listDraftTitles, restoreAccount, signInOnNewDevice } from '../../../test/openSession';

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

function corruptDraft(id) {
  return AsyncStorage.setItem(`account:${account.initialUser.id}:draft:${id}`, '{"formatV');
}

test('a draft that fails with status 500 does not block the pull', async () => {
  await saveDraft({ title: 'Failed' });
  storeOnServer({ title: 'From another phone' });
  backend.failNextCall('saveDesign');

  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual(['Failed', 'From another phone']);
});

test('a second phone receives the drafts of the first', async () => {
  await saveDraft({ title: 'From the first phone' });
  await account.sync.syncNow();

  const secondDevice = await signInOnNewDevice(backend);
  await secondDevice.account.sync.syncNow();

  expect(listDraftTitles(secondDevice.account)).toEqual(['From the first phone']);
});

test('a pull reads every page', async () => {
  Array.from({ length: 120 }, () => storeOnServer());

  await account.sync.syncNow();

  expect(listDraftTitles(account)).toHaveLength(120);
});

test('a pull after a relaunch asks only for later changes', async () => {
  storeOnServer();
  await account.sync.syncNow();

  account = await restoreAccount(services);
  await account.sync.syncNow();

  expect(backend.listRequests('listDesigns').at(-1).query).toEqual({ cursor: '1' });
});

test('a design from a newer release does not block later pages', async () => {
  storeOnServer({ layersJson: NEWER_DOCUMENT });
  Array.from({ length: 60 }, () => storeOnServer());

  await account.sync.syncNow();

  expect(listDraftTitles(account)).toHaveLength(60);
});

test('a design that could not be read is pulled again', async () => {
  storeOnServer({ title: 'Readable after an update', layersJson: NEWER_DOCUMENT });
  await account.sync.syncNow();

  backend.records.designs[0].layersJson = buildDesign().layersJson;
  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual(['Readable after an update']);
});

test('syncing one change among 1,000 designs sends one design and receives none', async () => {
  Array.from({ length: 1000 }, (_, index) => storeOnServer({ id: `design-${index}` }));
  await account.sync.syncNow();
  const requestCount = backend.listRequests().length;

  await saveDraft({ id: 'design-500', title: 'Edited' });
  await account.sync.run({ pullsAlways: false, retriesAll: false });

  expect(backend.listRequests().slice(requestCount)).toMatchObject([
    { operationId: 'listDesigns', query: { cursor: '1000' } },
    { operationId: 'saveDesign', body: { id: 'design-500' } },
  ]);
});

test("the server's status reaches a draft that has a pending edit", async () => {
  storeOnServer({ id: 'design' });
  await account.sync.syncNow();
  await saveDraft({ id: 'design', title: 'Edited' });
  storeDesignStatus(backend.records, 'design', 'rendering');
  backend.failNextCall('saveDesign');

  await account.sync.syncNow();

  expect(Object.values(account.drafts.getState().records)).toMatchObject([
    { design: { title: 'Edited' }, status: 'rendering' },
  ]);
});

test('a corrupt draft is restored from the server', async () => {
  storeOnServer({ id: 'design', title: 'Backed up' });
  await account.sync.syncNow();
  await corruptDraft('design');

  account = await restoreAccount(services);
  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual(['Backed up']);
  expect(account.drafts.getState().unreadableIds).toEqual([]);
});

test('a design that a full disk refused is pulled again after a relaunch', async () => {
  await account.sync.syncNow();
  storeOnServer({ title: 'Received' });
  // The first write of a sync is the position of the brand kits.
  jest
    .mocked(AsyncStorage.setItem)
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Full'));
  await account.sync.syncNow();
  expect(account.drafts.getState().unstoredIds).toHaveLength(1);

  account = await restoreAccount(services);
  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual(['Received']);
});

test('a draft that becomes corrupt a second time is restored again', async () => {
  storeOnServer({ id: 'design', title: 'Backed up' });
  await account.sync.syncNow();
  await corruptDraft('design');
  account = await restoreAccount(services);
  await account.sync.syncNow();
  account = await restoreAccount(services);
  await corruptDraft('design');
  account = await restoreAccount(services);

  await account.sync.syncNow();

  expect(listDraftTitles(account)).toEqual(['Backed up']);
});
