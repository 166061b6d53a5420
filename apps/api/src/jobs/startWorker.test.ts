import { addJobAdhoc } from 'graphile-worker';
import { expect, onTestFinished, test } from 'vitest';
import { createTestContext, generatePhone } from '../../test/testContext';
import { rateLimits, sessions, signInCodes } from '../persistence/tables/accounts';
import { purgeExpiredRecords } from '../services/maintenance';
import { startWorker } from './startWorker';

const { database, dependencies, requestCode, signIn } = await createTestContext();

function countAuthRows() {
  return Promise.all([signInCodes, sessions, rateLimits].map((table) => database.$count(table)));
}

async function createAuthRows() {
  await signIn();
  await requestCode(generatePhone());
}

test('purging keeps unexpired codes, sessions and rate limits', async () => {
  await createAuthRows();
  const rowCounts = await countAuthRows();

  await purgeExpiredRecords(database);

  expect(await countAuthRows()).toEqual(rowCounts);
});

test('the worker purges expired codes, sessions and rate limits', async () => {
  await createAuthRows();
  await database.update(signInCodes).set({ expiresAt: '2020-01-01T00:00:00Z' });
  await database.update(sessions).set({ expiresAt: '2020-01-01T00:00:00Z' });
  await database.update(rateLimits).set({ expire: 0 });
  const worker = await startWorker(dependencies);
  onTestFinished(() => worker.stop());

  await addJobAdhoc({ pgPool: database.$client }, 'purgeExpiredRecords', {});

  await expect.poll(countAuthRows, { timeout: 10_000 }).toEqual([0, 0, 0]);
});
