import { expect, test } from 'vitest';
import { createTestContext } from '../../test/testContext';
import { creditLedger } from '../persistence/tables/credits';

const { database, signIn } = await createTestContext();

async function signInWithLedger(deltas) {
  const { client, user } = await signIn();
  const entries = deltas.map((delta, index) => ({
    userId: user.id,
    delta,
    reason: delta > 0 ? 'purchase' : 'ai_generate',
    refId: `ref-${index}`,
  }));
  await database.insert(creditLedger).values(entries);
  return client;
}

test("a new user has no credits and sees none of another user's entries", async () => {
  await signInWithLedger([20]);
  const { client } = await signIn();

  expect((await client.get('/credits')).body).toEqual({ balance: 0, items: [], nextCursor: null });
});

test('the balance is the sum of the deltas', async () => {
  const client = await signInWithLedger([20, -4, -4]);

  expect((await client.get('/credits')).body.balance).toBe(12);
});

test('entries are paged newest first', async () => {
  const deltas = Array.from({ length: 31 }, (_, index) => index + 1);
  const client = await signInWithLedger(deltas);

  const firstPage = (await client.get('/credits')).body;
  const secondPage = (await client.get('/credits').query({ cursor: firstPage.nextCursor })).body;

  const entries = [...firstPage.items, ...secondPage.items];
  expect(entries.map(({ delta }) => delta)).toEqual(deltas.toReversed());
  expect(secondPage.nextCursor).toBeNull();
});
