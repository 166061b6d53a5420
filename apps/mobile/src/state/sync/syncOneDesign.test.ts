import { createInMemoryBackend, storeDesign, storeTombstone } from '../../../dev/inMemoryBackend';
import { buildDesign } from '../../../test/fixtures';
import { signInOnNewDevice } from '../../../test/openSession';

const LATER_TIMESTAMP = '2999-01-01T00:00:00.000Z';

let backend, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ account } = await signInOnNewDevice(backend));
});

function saveDraft(fields) {
  return account.drafts.getState().saveDraft(buildDesign(fields));
}

function storeOnServer(fields) {
  storeDesign(backend.records, account.initialUser, buildDesign(fields));
}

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

test('syncing one unchanged design receives the edit of another phone', async () => {
  await saveDraft({ id: 'design' });
  await account.sync.syncNow();
  storeOnServer({ id: 'design', title: 'Theirs', updatedAt: LATER_TIMESTAMP });

  expect(await account.sync.syncDesign('design')).toEqual({ status: 'replaced' });
});
