import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestContext } from '../../test/testContext';
import { isConnectionError } from './connectionErrors';

const { database } = await createTestContext();
const pool = database.$client;

/** The socket closes after the pool has handed out the client, so `begin` fails. */
function runOnBrokenConnection() {
  pool.once('acquire', (client) => client.connection.stream.destroy());
  return database.transaction(async () => {}).catch((error) => error);
}

test('a transaction that cannot begin returns its client to the pool', async () => {
  await runOnBrokenConnection();

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

test('a closed socket is a connection error', async () => {
  expect(isConnectionError(await runOnBrokenConnection())).toBe(true);
});

test('a failed statement is not a connection error', async () => {
  const error = await database.execute(sql`select 1 / 0`).catch((failure) => failure);

  expect(isConnectionError(error)).toBe(false);
});
