import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getOutcome } from '../test/fixtures';
import { createTestContext, generatePhone } from '../test/testContext';
import { createLogger } from './logger';
import { createDatabase } from './persistence/database';

const { config, logger, anonymousClient, createClient, signIn } = await createTestContext();
const unmigratedContext = await createTestContext();
await unmigratedContext.database.execute(sql`delete from drizzle.__drizzle_migrations`);
await unmigratedContext.database.execute(sql`drop table users cascade`);

async function createClientWithoutDatabase() {
  const database = createDatabase(config.DATABASE_URL, logger);
  await database.$client.end();
  return createClient({ database });
}

function createLogCapture() {
  const lines = [];
  return { lines, logger: createLogger('debug', { write: (line) => lines.push(line) }) };
}

test('/health succeeds without the database', async () => {
  const client = await createClientWithoutDatabase();

  expect((await client.get('/health')).body).toEqual({ status: 'ok' });
});

test('/ready succeeds on a migrated and seeded database', async () => {
  expect(getOutcome(await anonymousClient.get('/ready'))).toBe('200');
});

test('/ready fails without the database', async () => {
  const client = await createClientWithoutDatabase();

  expect(getOutcome(await client.get('/ready'))).toBe('503 not_ready');
});

test('/ready fails while a migration is pending', async () => {
  expect(getOutcome(await unmigratedContext.anonymousClient.get('/ready'))).toBe('503 not_ready');
});

test('a database outage is not reported as an ended session', async () => {
  const { accessToken } = await signIn();
  const client = await createClientWithoutDatabase();

  const response = await client.get('/profile').auth(accessToken, { type: 'bearer' });

  expect(getOutcome(response)).toBe('500 internal_error');
});

test.each([
  ['/unknown', '404 not_found'],
  ['/artwork/%E0%A4.webp', '400 malformed_request'],
])('GET %s gives %s', async (path, expectedOutcome) => {
  expect(getOutcome(await anonymousClient.get(path))).toBe(expectedOutcome);
});

test.each([
  ['malformed', '{"phone":', '400 malformed_request'],
  ['oversized', JSON.stringify({ phone: 'a'.repeat(600_000) }), '413 payload_too_large'],
  ['missing', undefined, '422 invalid_request'],
])('a %s JSON body is refused', async (_description, body, expectedOutcome) => {
  const response = await anonymousClient.post('/auth/code').type('json').send(body);

  expect(getOutcome(response)).toBe(expectedOutcome);
});

test.each([
  ['https://app.example', 'https://app.example'],
  ['https://other.example', undefined],
])('CORS answers the origin %s with %s', async (origin, expectedHeader) => {
  const client = createClient({ config: { CORS_ORIGINS: ['https://app.example'] } });

  const { headers } = await client.get('/health').set('Origin', origin);

  expect(headers['access-control-allow-origin']).toBe(expectedHeader);
});

test('the log of a sign-in has no phone number, code or token', async () => {
  const { lines, logger } = createLogCapture();
  const client = createClient({ logger, generateSignInCode: () => '024680' });
  const phone = generatePhone();

  await client.post('/auth/code').send({ phone });
  const { body } = await client.post('/auth/verify').send({ phone, code: '024680' });
  await client.get('/profile').auth(body.accessToken, { type: 'bearer' });

  await expect.poll(() => lines.length).toBe(3);
  for (const secret of [phone, '"024680"', body.accessToken, body.refreshToken]) {
    expect(lines.join()).not.toContain(secret);
  }
});

test('a failed query is logged without its parameters', async () => {
  const { lines, logger } = createLogCapture();
  const phone = generatePhone();
  const code = await unmigratedContext.requestCode(phone);

  await unmigratedContext.createClient({ logger }).post('/auth/verify').send({ phone, code });

  expect(lines.join()).toContain('does not exist');
  expect(lines.join()).not.toContain(phone);
});
