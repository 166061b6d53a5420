import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { listMediaByIds } from '../../src/persistence/media';
import { reports } from '../../src/persistence/tables/generation';
import { purchases } from '../../src/persistence/tables/credits';
import { purgeUnusedMedia } from '../../src/services/mediaDeletion';
import { AI_JOB_INPUT } from '../aiFixtures';
import { getOutcome } from '../fixtures';
import release from './1.1.0/responses.json';
import { getFixtureDirectory } from './releaseFixture';
import { upgradeRelease } from './upgradeRelease';

const { database, client, sendRequest } = await upgradeRelease(
  '1.1.0',
  "update media set created_at = now() - interval '1 year'",
);
const { buyer, subscriber } = release.users;
const buyerId = buyer.responses['/profile'].id;
const buyerDirectory = join(getFixtureDirectory('1.1.0'), 'users', buyerId);
const mediaIds = readdirSync(buyerDirectory).filter((name) => !name.startsWith('ai-'));
const designs = buyer.responses['/designs'].items.filter(({ deletedAt }) => !deletedAt);
const aiJob = buyer.responses['/ai/jobs'].items.find(({ status }) => status === 'succeeded');
const video = buyer.responses['/exports'].items.find(
  ({ durationSec, fileUrl }) => durationSec && fileUrl,
);
const { balance } = buyer.responses['/credits'];

function readStoredFile(fileName) {
  return readFileSync(join(buyerDirectory, fileName));
}

/** Repeats a request of the buyer with the `idempotencyKey` that it had before the upgrade. */
async function repeatRequest(path, body, idempotencyKey) {
  return (await sendRequest(buyer, 'post', path, body, { 'Idempotency-Key': idempotencyKey })).body;
}

test('the server is ready after the upgrade from release 1.1.0', async () => {
  expect(getOutcome(await client.get('/ready'))).toBe('200');
});

test.each(['/profile', '/brand-kits', '/designs', '/exports', '/credits', '/ai/jobs'])(
  'GET %s answers with every value from before the upgrade',
  async (path) => {
    for (const user of [buyer, subscriber]) {
      expect((await sendRequest(user, 'get', path)).body).toMatchObject(user.responses[path]);
    }
  },
);

test('an AI job keeps its four documents', async () => {
  const path = `/ai/jobs/${aiJob.id}`;
  expect((await sendRequest(buyer, 'get', path)).body).toMatchObject(buyer.responses[path]);
});

test('the chat keeps its messages', async () => {
  // The suggested templates follow the current catalog.
  const messages = buyer.responses['/assistant/messages'].items.map(
    ({ templates, ...message }) => message,
  );
  expect((await sendRequest(buyer, 'get', '/assistant/messages')).body.items).toMatchObject(
    messages,
  );
});

test('the reports keep their comments', async () => {
  const rows = await database.select().from(reports).orderBy(reports.targetKind);
  expect(rows).toMatchObject([
    { targetKind: 'aiResult', targetId: aiJob.id, resultIndex: 2, comment: 'ठीक नहीं' },
    { targetKind: 'assistantReply', requestText: 'Diwali offer ideas', comment: 'ठीक नहीं' },
  ]);
});

test('every upload, export and thumbnail downloads byte for byte', async () => {
  for (const mediaId of mediaIds) {
    const { body } = await sendRequest(buyer, 'get', `/media/${mediaId}`);
    expect(body.equals(readStoredFile(mediaId)), mediaId).toBe(true);
  }
});

test('every AI preview downloads byte for byte', async () => {
  for (const [index, url] of aiJob.resultUrls.entries()) {
    const { body } = await sendRequest(buyer, 'get', url);
    expect(body.equals(readStoredFile(`ai-${aiJob.id}-${index}`)), url).toBe(true);
  }
});

test.each(['/designs', '/exports'])('a sync cursor of %s pulls no change', async (path) => {
  const { syncCursor } = buyer.responses[path];
  expect((await sendRequest(buyer, 'get', `${path}?cursor=${syncCursor}`)).body.items).toEqual([]);
});

test('a password from before the upgrade signs in', async () => {
  const credentials = { email: 'owner@example.com', password: 'marigold-2468' };
  const { body } = await client.post('/auth/login').send(credentials);
  expect(body.user).toMatchObject(subscriber.responses['/profile']);
});

test('repeating an AI job charges nothing', async () => {
  const response = await repeatRequest('/ai/jobs', AI_JOB_INPUT, 'job');
  expect(response).toMatchObject({ id: aiJob.id, balance });
});

test('repeating a render charges nothing', async () => {
  const { id, designId, format, quality } = video;
  const expectedUpdatedAt = designs.find((design) => design.id === designId).updatedAt;
  const input = { designId, format, quality, expectedUpdatedAt };
  expect(await repeatRequest('/exports', input, 'ready')).toMatchObject({ id, balance });
});

test('repeating an unlock charges nothing', async () => {
  const { refId } = buyer.responses['/credits'].items.find(
    ({ reason }) => reason === 'premium_template',
  );
  const { id, templateId, brandKitId } = designs.find((design) => design.id === refId);
  const input = { designId: id, brandKitId };
  const response = await repeatRequest(`/templates/${templateId}/unlock`, input, 'unlock');
  expect(response).toMatchObject({ design: { id }, balance });
});

test('repeating a purchase credits nothing', async () => {
  const rows = await database.select().from(purchases);
  const { productId, storeTransactionId } = rows.find(({ userId }) => userId === buyerId);
  const { body } = await sendRequest(buyer, 'post', '/purchases/verify', {
    productId,
    storeTransactionId,
  });
  expect(body).toMatchObject({ balance });
});

test('every design from a template or an AI result can be resized', async () => {
  for (const { templateId, layersJson } of designs.filter(({ source }) => source !== 'blank')) {
    const input = { templateId, layersJson, aspect: '9:16', language: layersJson.language };
    expect(getOutcome(await sendRequest(buyer, 'post', '/design-copies', input))).toBe('200');
  }
});

test('every document, with its music and QR codes, is saved without loss', async () => {
  for (const design of designs) {
    const { body } = await sendRequest(buyer, 'put', '/designs', { ...design, id: randomUUID() });
    expect(body.layersJson).toEqual(design.layersJson);
  }
});

test('the media clean-up keeps every file that is in use', async () => {
  await purgeUnusedMedia(database);
  expect(await listMediaByIds(database, buyerId, mediaIds)).toHaveLength(mediaIds.length);
});
