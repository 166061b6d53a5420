import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestContext } from '../../test/testContext';
import { createResponseCache } from './responseCache';

const { anonymousClient, database, signIn } = await createTestContext();

test('simultaneous and later requests for a URL load its result once', async () => {
  const getJson = createResponseCache(database);
  const loadResult = vi.fn(async () => ({ name: 'दिवाली' }));

  await Promise.all([getJson('/occasions', loadResult), getJson('/occasions', loadResult)]);
  const json = await getJson('/occasions', loadResult);

  expect(json.toString()).toBe('{"name":"दिवाली"}');
  expect(loadResult).toHaveBeenCalledOnce();
});

test('another query string has its own result', async () => {
  const getJson = createResponseCache(database);
  await getJson('/occasions?language=hi', async () => 'hi');

  const json = await getJson('/occasions?language=ta', async () => 'ta');

  expect(json.toString()).toBe('"ta"');
});

test('a failure is not cached', async () => {
  const getJson = createResponseCache(database);
  await expect(getJson('/occasions', () => Promise.reject(new Error('down')))).rejects.toThrow();

  const json = await getJson('/occasions', async () => 'recovered');

  expect(json.toString()).toBe('"recovered"');
});

test('a result is loaded again after midnight in India', async () => {
  vi.setSystemTime('2027-03-01T23:59:59+05:30');
  onTestFinished(() => void vi.useRealTimers());
  const getJson = createResponseCache(database);
  await getJson('/occasions', async () => 'yesterday');

  vi.setSystemTime('2027-03-02T00:00:01+05:30');
  const json = await getJson('/occasions', async () => 'today');

  expect(json.toString()).toBe('"today"');
});

test('a cached list still requires an access token', async () => {
  const { client } = await signIn();
  await client.get('/categories').expect(200);

  await anonymousClient.get('/categories').expect(401);
});
