import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBrandKit, getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { users } from '../persistence/tables/accounts';

const { database, signIn } = await createTestContext();

test('a patch changes only the fields that it names', async () => {
  const { client, user } = await signIn();

  await client.patch('/profile').send({ language: 'ta' });
  await client.patch('/profile').send({ categoryId: 'restaurant' });

  const { body } = await client.get('/profile');
  expect(body).toEqual({ ...user, language: 'ta', categoryId: 'restaurant' });
});

test('a patch cannot grant Premium', async () => {
  const { client, user } = await signIn();

  const { body } = await client
    .patch('/profile')
    .send({ isPremium: true, premiumUntil: '2099-01-01T00:00:00Z' });

  expect(body).toEqual(user);
});

test.each([
  [{ language: 'fr' }, '422 invalid_request'],
  [{ categoryId: 'spaceflight' }, '422 category_not_found'],
])('the patch %j gives %s', async (patch, expectedOutcome) => {
  const { client } = await signIn();

  expect(getOutcome(await client.patch('/profile').send(patch))).toBe(expectedOutcome);
});

test('another own brand kit can become the default', async () => {
  const { client } = await signIn();
  await createBrandKit(client);
  const { id } = await createBrandKit(client);

  const { body } = await client.patch('/profile').send({ defaultBrandKitId: id });

  expect(body.defaultBrandKitId).toBe(id);
});

test.each([
  ['2099-01-01T00:00:00.000Z', true],
  ['2020-01-01T00:00:00.000Z', false],
])('premiumUntil %s makes isPremium %s', async (premiumUntil, isPremium) => {
  const { client, user } = await signIn();
  await database.update(users).set({ premiumUntil }).where(eq(users.id, user.id));

  expect((await client.get('/profile')).body).toMatchObject({ premiumUntil, isPremium });
});
