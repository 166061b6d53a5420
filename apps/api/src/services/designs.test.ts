import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { buildDesign, createDesign, getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { saveDesign } from './designs';

const { database, signIn } = await createTestContext();
const FUTURE_TIME = '2099-01-01T00:00:00.000Z';

afterEach(() => vi.useRealTimers());

async function pullChanges(client, cursor) {
  return (await client.get('/designs').query({ cursor }).expect(200)).body;
}

async function countBlockedQueries() {
  const { rowCount } = await database.$client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test.each([
  ['2020-01-01T10:00:00.001Z', 'Edited'],
  ['2020-01-01T10:00:00.000Z', 'Stored'],
  ['2020-01-01T15:29:59.000+05:30', 'Stored'],
])('against 10:00 UTC, an edit at %s returns the title %s', async (updatedAt, expectedTitle) => {
  const { client } = await signIn();
  const { id } = await createDesign(client, { title: 'Stored', updatedAt: '2020-01-01T10:00:00Z' });

  const savedDesign = await createDesign(client, { id, title: 'Edited', updatedAt });

  expect(savedDesign.title).toBe(expectedTitle);
});

test('a future timestamp is clamped to the server time', async () => {
  const { client } = await signIn();
  vi.setSystemTime(Date.now());

  const design = await createDesign(client, { updatedAt: FUTURE_TIME });

  expect(design.updatedAt).toBe(new Date().toISOString());
});

test.each([{}, { 'Idempotency-Key': 'write-1' }])(
  'with the headers %j, a retried clamped write does not replace a later edit',
  async (headers) => {
    const { client } = await signIn();
    const design = buildDesign({ updatedAt: FUTURE_TIME });
    await client.put('/designs').set(headers).send(design);
    vi.setSystemTime(Date.now() + 1000);
    await createDesign(client, { id: design.id, title: 'Later', updatedAt: new Date() });

    const { body } = await client.put('/designs').set(headers).send(design);

    expect(body.title).toBe('Later');
  },
);

test('a write that was refused applies when it is retried', async () => {
  const { client } = await signIn();
  const { id } = await createDesign(client);
  const edit = buildDesign({ id, title: 'Edited', updatedAt: FUTURE_TIME });
  await client
    .put('/designs')
    .send({ ...edit, brandKitId: randomUUID() })
    .expect(422);

  expect((await createDesign(client, edit)).title).toBe('Edited');
});

test('a pull returns only the changes since its cursor', async () => {
  const { client } = await signIn();
  const { id } = await createDesign(client);
  await createDesign(client);
  const { syncCursor } = await pullChanges(client);

  const editedDesign = await createDesign(client, { id, updatedAt: FUTURE_TIME });

  expect((await pullChanges(client, syncCursor)).items).toEqual([editedDesign]);
});

test('a pull without changes keeps its position', async () => {
  const { client } = await signIn();
  await createDesign(client);
  const { syncCursor } = await pullChanges(client);

  expect(await pullChanges(client, syncCursor)).toEqual({
    items: [],
    nextCursor: null,
    syncCursor,
  });
});

test('two pages list 51 designs once each', async () => {
  const { client } = await signIn();
  const designs = await Promise.all(Array.from({ length: 51 }, () => createDesign(client)));

  const firstPage = await pullChanges(client);
  const secondPage = await pullChanges(client, firstPage.nextCursor);

  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(designs.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

test('a pull cannot pass a write that has not committed', async () => {
  const { client, user } = await signIn();
  let laterWrite;

  const { syncCursor } = await database.transaction(async (transaction) => {
    await saveDesign(transaction, user.id, buildDesign({ title: 'Slow' }));
    laterWrite = createDesign(client, { title: 'Fast' });
    await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(1);
    return pullChanges(client);
  });
  await laterWrite;

  const { items } = await pullChanges(client, syncCursor);
  expect(items.map(({ title }) => title)).toEqual(['Slow', 'Fast']);
});

test('a deleted design is pulled as a tombstone', async () => {
  const { client } = await signIn();
  const { id } = await createDesign(client);
  const { syncCursor } = await pullChanges(client);

  await client.delete(`/designs/${id}`).expect(204);

  const { items } = await pullChanges(client, syncCursor);
  expect(items).toMatchObject([{ id, layersJson: null, deletedAt: expect.any(String) }]);
});

test('a repeated deletion changes nothing', async () => {
  const { client } = await signIn();
  const { id } = await createDesign(client);
  await client.delete(`/designs/${id}`);
  const { syncCursor } = await pullChanges(client);

  await client.delete(`/designs/${id}`).expect(204);

  expect((await pullChanges(client, syncCursor)).items).toEqual([]);
});

test('a tombstone wins against a newer edit', async () => {
  const { client } = await signIn();
  const { id } = await createDesign(client);
  await client.delete(`/designs/${id}`);

  expect((await createDesign(client, { id, updatedAt: FUTURE_TIME })).deletedAt).not.toBeNull();
});

test('a deletion that arrives before the first write wins', async () => {
  const { client } = await signIn();
  const id = randomUUID();
  await client.delete(`/designs/${id}`);

  expect((await createDesign(client, { id })).deletedAt).not.toBeNull();
});

test('a malformed cursor is refused', async () => {
  const { client } = await signIn();

  expect(getOutcome(await client.get('/designs?cursor=abc'))).toBe('422 invalid_request');
});
