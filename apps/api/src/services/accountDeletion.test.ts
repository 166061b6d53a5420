import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findRowsContaining } from '../../test/databaseScan';
import { createFakeCatalog } from '../../test/fakeCatalog';
import { createImage, getOutcome } from '../../test/fixtures';
import { populateAccount, PREMIUM_TEMPLATE } from '../../test/populatedAccount';
import { createTestContext, generateEmail, generatePhone } from '../../test/testContext';
import { startWorker } from '../jobs/startWorker';
import { creditLedger } from '../persistence/tables/credits';
import { purgeAccount, requeueAccountPurges } from './accountDeletion';
import { refundCredits } from './credits';
import { uploadMedia } from './media';

const { config, database, dependencies, anonymousClient, signIn } = await createTestContext(
  createFakeCatalog([PREMIUM_TEMPLATE]),
);
const PASSWORD = 'marigold-2468';

async function createDeletedAccount(destination = generatePhone()) {
  const account = await populateAccount(dependencies, await signIn(destination, PASSWORD));
  await account.client.delete('/account').expect(204);
  return account;
}

function hasUserDirectory({ user }) {
  return existsSync(join(config.MEDIA_DIRECTORY, 'users', user.id));
}

async function runWorkerUntilPurged(account) {
  const worker = await startWorker(dependencies);
  onTestFinished(() => worker.stop());
  await expect
    .poll(() => findRowsContaining(database, account.privateValues), { timeout: 20_000 })
    .toEqual([]);
}

test('the test account has a row in every table that has a user_id', async () => {
  const { user } = await populateAccount(dependencies, await signIn());
  const { rows: tables } = await database.execute(
    sql`select table_name from information_schema.columns where column_name = 'user_id' and table_schema = 'public'`,
  );

  const rowTexts = await findRowsContaining(database, [user.id]);

  expect(rowTexts.map((rowText) => rowText.split(' ')[0])).toEqual(
    expect.arrayContaining(tables.map((table) => table.table_name)),
  );
});

test.each([
  ['phone', generatePhone()],
  ['e-mail', generateEmail()],
])('the worker leaves no row and no file of a deleted %s account', async (_kind, destination) => {
  const account = await createDeletedAccount(destination);
  expect(hasUserDirectory(account)).toBe(true);

  await runWorkerUntilPurged(account);

  expect(hasUserDirectory(account)).toBe(false);
});

test('the tokens of every device stop working before the worker runs', async () => {
  const otherSession = await signIn();

  await createDeletedAccount(otherSession.user.phone);

  const { client, refreshToken } = otherSession;
  expect(getOutcome(await client.get('/profile'))).toBe('401 unauthorized');
  expect(getOutcome(await anonymousClient.post('/auth/refresh').send({ refreshToken }))).toBe(
    '401 unauthorized',
  );
});

test('the password stops working before the worker runs', async () => {
  const { user } = await createDeletedAccount(generateEmail());

  const response = await anonymousClient
    .post('/auth/login')
    .send({ email: user.email, password: PASSWORD });

  expect(getOutcome(response)).toBe('422 credentials_invalid');
});

test.each([
  ['phone', generatePhone()],
  ['e-mail', generateEmail()],
])('the %s signs up afresh at once', async (_kind, destination) => {
  const deletedAccount = await createDeletedAccount(destination);

  const { client, user } = await signIn(destination);

  expect(user.id).not.toBe(deletedAccount.user.id);
  expect((await client.get('/designs')).body.items).toEqual([]);
  expect((await client.get('/credits')).body.balance).toBe(0);
});

test("a purge leaves the same phone's new account unchanged", async () => {
  const { user } = await createDeletedAccount();
  const newAccount = await populateAccount(dependencies, await signIn(user.phone));
  const expectedRows = await findRowsContaining(database, newAccount.privateValues);

  await purgeAccount(dependencies, user.id);

  expect(await findRowsContaining(database, newAccount.privateValues)).toEqual(expectedRows);
  expect(hasUserDirectory(newAccount)).toBe(true);
});

test('the ledger keeps its amounts without the user, descriptions and references', async () => {
  const { user } = await createDeletedAccount();
  const entries = await database
    .select()
    .from(creditLedger)
    .where(eq(creditLedger.userId, user.id));

  await purgeAccount(dependencies, user.id);

  expect(entries).toHaveLength(3);
  expect(await database.select().from(creditLedger)).toEqual(
    expect.arrayContaining(
      entries.map((entry) => ({ ...entry, userId: null, description: null, refId: entry.id })),
    ),
  );
});

test('the transaction id of a purged account stays used', async () => {
  const { user, purchase } = await createDeletedAccount();
  await purgeAccount(dependencies, user.id);
  const { client } = await signIn(user.phone);

  const response = await client.post('/purchases/verify').send(purchase);

  expect(getOutcome(response)).toBe('409 purchase_already_used');
});

test('a purge that failed to delete the files succeeds when it is repeated', async () => {
  const account = await createDeletedAccount();
  vi.spyOn(dependencies.mediaStorage, 'deleteUserFiles').mockRejectedValueOnce(new Error('EIO'));
  await expect(purgeAccount(dependencies, account.user.id)).rejects.toThrow('EIO');

  await purgeAccount(dependencies, account.user.id);

  expect(hasUserDirectory(account)).toBe(false);
});

test('repeating a finished purge succeeds', async () => {
  const { user } = await createDeletedAccount();
  await purgeAccount(dependencies, user.id);

  await expect(purgeAccount(dependencies, user.id)).resolves.toBeUndefined();
});

test('a purge whose job was abandoned is queued again', async () => {
  const account = await createDeletedAccount();
  await database.execute(
    sql`select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`,
  );

  await requeueAccountPurges(database);

  await runWorkerUntilPurged(account);
  expect(hasUserDirectory(account)).toBe(false);
});

test('a purge ignores an account that was not deleted', async () => {
  const { client, user, media } = await populateAccount(dependencies, await signIn());

  await purgeAccount(dependencies, user.id);

  expect(getOutcome(await client.get(media.url))).toBe('200');
});

test('an upload that was authenticated before the deletion is refused', async () => {
  const { user } = await createDeletedAccount();
  const path = join(config.MEDIA_DIRECTORY, 'upload.png');
  const { size } = await createImage(8, 8).toFile(path);

  const upload = uploadMedia(dependencies, user.id, { file: { path, size }, purpose: 'photo' });

  await expect(upload).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a refund for a deleted account writes nothing', async () => {
  const { user, unlock } = await createDeletedAccount();
  const key = { userId: user.id, reason: 'premium_template', refId: unlock.designId };

  await database.transaction((transaction) => refundCredits(transaction, key));

  expect(await database.$count(creditLedger, eq(creditLedger.reason, 'refund'))).toBe(0);
});
