import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listMediaByIds } from '../../src/persistence/media';
import { purgeUnusedMedia } from '../../src/services/mediaDeletion';
import { getOutcome } from '../fixtures';
import release from './1.0.0/responses.json';
import { upgradeRelease } from './upgradeRelease';

const { database, client, sendRequest } = await upgradeRelease('1.0.0');
const { buyer, subscriber } = release.users;
const { mediaIds, templateIds } = release;

function findDesign(user, templateId) {
  return user.responses['/designs'].items.find((design) => design.templateId === templateId);
}

function requestCopy(user, { templateId, layersJson }) {
  const input = { templateId, layersJson, aspect: '9:16', language: 'hi' };
  return sendRequest(user, 'post', '/design-copies', input);
}

function listTexts({ scenes }) {
  return scenes[0].layers.flatMap(({ text }) => text?.replace(/\s+/g, ' ') ?? []);
}

test('the server is ready after the upgrade from release 1.0.0', async () => {
  expect(getOutcome(await client.get('/ready'))).toBe('200');
});

test.each(['/profile', '/designs', '/credits'])(
  'GET %s answers as it did before the upgrade',
  async (path) => {
    for (const user of [buyer, subscriber]) {
      expect((await sendRequest(user, 'get', path)).body).toEqual(user.responses[path]);
    }
  },
);

test('brand kits keep every field, and have no UPI id', async () => {
  for (const user of [buyer, subscriber]) {
    const { items } = (await sendRequest(user, 'get', '/brand-kits')).body;
    const storedKits = user.responses['/brand-kits'].items;
    expect(items).toEqual(storedKits.map((kit) => ({ ...kit, upiId: null })));
  }
});

test('a sync cursor from before the upgrade pulls no change', async () => {
  const { syncCursor } = buyer.responses['/designs'];
  const { body } = await sendRequest(buyer, 'get', `/designs?cursor=${syncCursor}`);
  expect(body.items).toEqual([]);
});

test('a password from before the upgrade signs in', async () => {
  const credentials = { email: 'owner@example.com', password: 'marigold-2468' };
  const { body } = await client.post('/auth/login').send(credentials);
  expect(body.user).toEqual(subscriber.responses['/profile']);
});

test('repeating an unlock from before the upgrade charges nothing', async () => {
  const design = findDesign(buyer, templateIds.unlocked);
  const input = { designId: design.id, brandKitId: design.brandKitId };
  const { body } = await sendRequest(
    buyer,
    'post',
    `/templates/${design.templateId}/unlock`,
    input,
  );
  expect(body).toEqual({ design, balance: 18 });
});

test.each([
  ['a paid unlock', buyer, templateIds.unlocked],
  ['an ended subscription', subscriber, templateIds.subscribed],
])('a premium design from %s can be resized', async (_origin, user, templateId) => {
  const design = findDesign(user, templateId);
  const response = await requestCopy(user, design);
  expect(getOutcome(response)).toBe('200');
  expect(response.body.layersJson.aspect).toBe('9:16');
  expect(listTexts(response.body.layersJson)).toEqual(listTexts(design.layersJson));
});

test("the upgrade grants nobody another user's premium template", async () => {
  const responses = [
    await requestCopy(buyer, findDesign(subscriber, templateIds.subscribed)),
    await requestCopy(subscriber, findDesign(buyer, templateIds.unlocked)),
  ];
  expect(responses.map(getOutcome)).toEqual(['402 premium_required', '402 premium_required']);
});

test('a document from before the upgrade is saved without loss', async () => {
  const { layersJson, ...design } = findDesign(subscriber, templateIds.subscribed);
  const duplicate = { ...design, id: randomUUID(), layersJson };
  const { body } = await sendRequest(subscriber, 'put', '/designs', duplicate);
  expect(body.layersJson).toEqual(layersJson);
});

test("the media clean-up keeps a kit's logo and a design's photo, and deletes an unused upload", async () => {
  await purgeUnusedMedia(database);
  const userId = buyer.responses['/profile'].id;
  const rows = await listMediaByIds(database, userId, Object.values(mediaIds));
  expect(rows.map(({ id }) => id).sort()).toEqual([mediaIds.logo, mediaIds.photo].sort());
});
