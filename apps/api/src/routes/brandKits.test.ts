import { expect, test } from 'vitest';
import {
  buildBrandKit,
  createBrandKit,
  createDesign,
  createMedia,
  getOutcome,
} from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { brandKits } from '../persistence/tables/userContent';
import { MAX_BRAND_KIT_COUNT } from '../services/brandKits';

const { database, signIn } = await createTestContext();
const LATER_TIME = '2020-06-01T00:00:00.000Z';

function putBrandKit(client, overrides = {}) {
  return client.put('/brand-kits').send(buildBrandKit(overrides));
}

async function listBrandKits(client) {
  return (await client.get('/brand-kits')).body.items;
}

async function getDefaultBrandKitId(client) {
  return (await client.get('/profile')).body.defaultBrandKitId;
}

test('a kit with only a name is listed with null for its other fields', async () => {
  const { client, user } = await signIn();
  const brandKit = buildBrandKit();

  await client.put('/brand-kits').send(brandKit);

  expect(await listBrandKits(client)).toEqual([{ ...brandKit, userId: user.id }]);
});

test.each([
  ['a landline', { phone: '+914428520012' }],
  ['an e-mail address', { email: 'owner@example.com' }],
  ['an http website', { website: 'http://samplecafe.example/menu?day=1' }],
  ['a UPI id', { upiId: 'sample.cafe-2@okbank' }],
  ['markup and SQL as text', { name: `<b>A&B</b> "'; --` }],
  ['a name of 60 emoji', { name: '🎉'.repeat(60) }],
  ['maximum lengths', { name: 'മ'.repeat(60), address: 'ല'.repeat(160), tagline: 'ള'.repeat(80) }],
])('a kit stores %s', async (_description, fields) => {
  const { client } = await signIn();

  expect(await createBrandKit(client, fields)).toMatchObject(fields);
});

test.each([
  { name: '   ' },
  { name: 'a'.repeat(61) },
  { name: 'a\u0000b' },
  { tagline: '\ud83c' },
  { tagline: 'a'.repeat(81) },
  { address: 'a'.repeat(161) },
  { phone: '90000 00012' },
  { email: 'owner@' },
  { website: 'javascript:alert(1)' },
  { website: 'samplecafe.example' },
  { website: 'https://' },
  { upiId: 'owner@example.com' },
  { upiId: 'cafe@okbank&am=500' },
  { primaryColor: 'red' },
  { logoPath: 'https://samplecafe.example/logo.png' },
])('a kit with %j is refused, naming the field', async (fields) => {
  const { client } = await signIn();

  const response = await putBrandKit(client, fields);

  expect(getOutcome(response)).toBe('422 invalid_request');
  expect(response.body.error.message).toContain(Object.keys(fields)[0]);
});

test('an edit from a release without the UPI field keeps the stored UPI id', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client, { upiId: 'cafe@okbank' });

  await putBrandKit(client, { id, name: 'Newer', upiId: undefined, updatedAt: LATER_TIME });

  expect(await listBrandKits(client)).toMatchObject([{ name: 'Newer', upiId: 'cafe@okbank' }]);
});

test('an edit with a null UPI id erases it', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client, { upiId: 'cafe@okbank' });

  const { body } = await putBrandKit(client, { id, upiId: null, updatedAt: LATER_TIME });

  expect(body.upiId).toBeNull();
});

test('an older edit does not replace a newer one', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client);
  await putBrandKit(client, { id, name: 'Newer', updatedAt: LATER_TIME });

  const { body } = await putBrandKit(client, { id, updatedAt: '2020-03-01T00:00:00Z' });

  expect(body.name).toBe('Newer');
});

test('an edit without updatedAt replaces the kit', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client);

  const { body } = await putBrandKit(client, { id, name: 'Renamed', updatedAt: undefined });

  expect(body.name).toBe('Renamed');
});

test('the first kit becomes the default', async () => {
  const { client } = await signIn();
  const firstKit = await createBrandKit(client);
  await createBrandKit(client);

  expect(await getDefaultBrandKitId(client)).toBe(firstKit.id);
});

test('deleting the default kit makes the remaining kit the default', async () => {
  const { client } = await signIn();
  const firstKit = await createBrandKit(client);
  const secondKit = await createBrandKit(client);

  await client.delete(`/brand-kits/${firstKit.id}`);

  expect(await getDefaultBrandKitId(client)).toBe(secondKit.id);
});

test('deleting a kit twice succeeds', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client);

  await client.delete(`/brand-kits/${id}`).expect(204);
  await client.delete(`/brand-kits/${id}`).expect(204);

  expect(await listBrandKits(client)).toEqual([]);
});

test('deleting the only kit leaves no default', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client);

  await client.delete(`/brand-kits/${id}`).expect(204);

  expect(await getDefaultBrandKitId(client)).toBeNull();
});

test('the next pull shows the drafts of a deleted kit as unbranded', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client);
  await createBrandKit(client);
  const design = await createDesign(client, { brandKitId: id });
  const { syncCursor } = (await client.get('/designs')).body;

  await client.delete(`/brand-kits/${id}`);

  const { body } = await client.get('/designs').query({ cursor: syncCursor });
  expect(body.items).toEqual([{ ...design, brandKitId: null }]);
});

test('a delayed write does not recreate a deleted kit', async () => {
  const { client } = await signIn();
  const { id } = await createBrandKit(client);
  await client.delete(`/brand-kits/${id}`);

  const response = await putBrandKit(client, { id, updatedAt: LATER_TIME });

  expect(getOutcome(response)).toBe('409 brand_kit_deleted');
});

test('only the owner of an upload can use it as a logo', async () => {
  const owner = await signIn();
  const otherUser = await signIn();
  const { url: logoPath } = await createMedia(owner.client);

  expect(getOutcome(await putBrandKit(owner.client, { logoPath }))).toBe('200');
  expect(getOutcome(await putBrandKit(otherUser.client, { logoPath }))).toBe('422 media_not_found');
});

test('of two concurrent kits, only one fits under the limit', async () => {
  const { client, user } = await signIn();
  const rows = Array.from({ length: MAX_BRAND_KIT_COUNT - 1 }, () =>
    buildBrandKit({ userId: user.id }),
  );
  await database.insert(brandKits).values(rows);

  const responses = await Promise.all([putBrandKit(client), putBrandKit(client)]);

  expect(responses.map(getOutcome).sort()).toEqual(['200', '422 brand_kit_limit_reached']);
});

test('omitted optional fields are stored as null', async () => {
  const { client } = await signIn();
  const { id, name, primaryColor } = buildBrandKit();

  const { body } = await client.put('/brand-kits').send({ id, name, primaryColor }).expect(200);

  expect(body).toMatchObject({
    logoPath: null,
    phone: null,
    email: null,
    website: null,
    address: null,
    tagline: null,
  });
});
