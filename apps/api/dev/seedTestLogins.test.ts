import { expect, test } from 'vitest';
import { getBalance, getOutcome } from '../test/fixtures';
import { loadPartialCatalog } from '../test/partialCatalog';
import { createTestContext } from '../test/testContext';
import { seedTestLogins } from './seedTestLogins';

const { dependencies, anonymousClient, signIn } = await createTestContext(
  loadPartialCatalog(['en'], ['4:5']),
);
// The second call stands for a restart.
await seedTestLogins(dependencies);
await seedTestLogins(dependencies);

test.each([
  ['+919000000001', 0],
  ['+919000000002', 3],
  ['+919000000003', 10],
])('%s has a balance of %i', async (phone, expectedBalance) => {
  expect(await getBalance((await signIn(phone)).client)).toBe(expectedBalance);
});

test('+919000000004 has Premium', async () => {
  expect((await signIn('+919000000004')).user.isPremium).toBe(true);
});

test('the agency has designs for each of its three brand kits', async () => {
  const { client } = await signIn('+919000000005');

  const { items } = (await client.get('/designs')).body;

  expect(new Set(items.map(({ brandKitId }) => brandKitId)).size).toBe(3);
});

test('the e-mail login accepts its password', async () => {
  const credentials = { email: 'owner@example.com', password: 'marigold-2468' };

  expect(getOutcome(await anonymousClient.post('/auth/login').send(credentials))).toBe('200');
});
