import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestContext, generatePhone } from '../../test/testContext';
import { getCreditBalance, insertCreditEntry } from '../persistence/creditLedger';
import { creditLedger } from '../persistence/tables/credits';
import { findOrCreateUser } from '../persistence/users';
import { chargeCredits, getCredits, refundCredits } from './credits';

const { database } = await createTestContext();

async function createUser(balance) {
  const { id: userId } = await findOrCreateUser(database, { phone: generatePhone() });
  await insertCreditEntry(database, { userId, delta: balance, reason: 'purchase', refId: 'pack' });
  return userId;
}

function buildCharge(userId, overrides = {}) {
  return { userId, amount: 4, reason: 'ai_generate', refId: randomUUID(), ...overrides };
}

/** Returns `charged` or the error code. */
function applyCharge(charge) {
  return database
    .transaction((transaction) => chargeCredits(transaction, charge))
    .then(
      () => 'charged',
      (error) => error.code,
    );
}

function applyRefund(charge) {
  return database.transaction((transaction) => refundCredits(transaction, charge));
}

async function runConcurrently(count, runOperation) {
  // Opens the pool's connections; otherwise the first operations finish while the others connect.
  await Promise.all(Array.from({ length: count }, () => database.$client.query('select 1')));
  return Promise.all(Array.from({ length: count }, runOperation));
}

test('of 50 concurrent charges of 4 on a balance of 10, exactly 2 succeed', async () => {
  const userId = await createUser(10);

  const outcomes = await runConcurrently(50, () => applyCharge(buildCharge(userId)));

  expect(outcomes.sort()).toEqual([
    ...Array(2).fill('charged'),
    ...Array(48).fill('insufficient_credits'),
  ]);
  expect(await getCreditBalance(database, userId)).toBe(2);
});

test.each([
  [4, 'charged', 0],
  [3, 'insufficient_credits', 3],
])(
  'a charge of 4 on a balance of %i is %s and leaves %i',
  async (balance, expectedOutcome, expectedBalance) => {
    const userId = await createUser(balance);

    expect(await applyCharge(buildCharge(userId))).toBe(expectedOutcome);
    expect(await getCreditBalance(database, userId)).toBe(expectedBalance);
  },
);

test('concurrent repeats of a charge that empties the balance all succeed and charge once', async () => {
  const charge = buildCharge(await createUser(4));

  const outcomes = await runConcurrently(20, () => applyCharge(charge));

  expect(new Set(outcomes)).toEqual(new Set(['charged']));
  expect(await getCreditBalance(database, charge.userId)).toBe(0);
});

test("another user's refId does not make a charge free", async () => {
  const charge = buildCharge(await createUser(10));
  const userId = await createUser(10);
  await applyCharge(charge);

  await applyCharge({ ...charge, userId });

  expect(await getCreditBalance(database, userId)).toBe(6);
});

test('concurrent refunds return a charge once', async () => {
  const charge = buildCharge(await createUser(10));
  await applyCharge(charge);

  await runConcurrently(20, () => applyRefund(charge));

  expect(await getCreditBalance(database, charge.userId)).toBe(10);
});

test('a refund without a charge returns nothing', async () => {
  const userId = await createUser(10);

  await applyRefund(buildCharge(userId));

  expect(await getCreditBalance(database, userId)).toBe(10);
});

test('a refund entry names the reason and the description of its charge', async () => {
  const charge = buildCharge(await createUser(10), { description: 'Pongal special' });
  await applyCharge(charge);

  await applyRefund(charge);

  const { items } = await getCredits(database, charge.userId);
  expect(items[0]).toMatchObject({
    delta: 4,
    reason: 'refund',
    refundedReason: 'ai_generate',
    refId: charge.refId,
    description: 'Pongal special',
  });
});

test.each([
  { delta: -4, reason: 'ai_generate' },
  { delta: 4, reason: 'refund', refundedReason: 'ai_generate' },
])('the database refuses a second $reason entry with one refId', async (fields) => {
  const entry = { ...fields, userId: await createUser(10), refId: randomUUID() };

  await expect(database.insert(creditLedger).values([entry, entry])).rejects.toMatchObject({
    cause: { constraint: 'credit_ledger_idempotency_index' },
  });
});

test('the database refuses a charge of a negative amount', async () => {
  const charge = buildCharge(await createUser(10), { amount: -4 });

  await expect(
    database.transaction((transaction) => chargeCredits(transaction, charge)),
  ).rejects.toMatchObject({
    cause: { constraint: 'credit_ledger_delta_sign' },
  });
});

// Few distinct keys, so that most operations are retries or refunds of an earlier one.
const operationArbitrary = fc.record({
  isRefund: fc.boolean(),
  amount: fc.integer({ min: 1, max: 6 }),
  reason: fc.constantFrom('ai_generate', 'hd_export'),
  refId: fc.constantFrom('a', 'b', 'c', 'd'),
});
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 6 }), {
  minLength: 3,
  maxLength: 8,
});

/** Replays the ledger in commit order, and checks each entry against the entries before it. */
function expectValidHistory(entries) {
  let balance = 0;
  const deltasByKey = new Map();
  for (const { delta, reason, refundedReason, refId } of entries) {
    const key = [reason, refundedReason, refId].join();
    expect(deltasByKey.has(key)).toBe(false);
    if (reason === 'refund') {
      expect(deltasByKey.get([refundedReason, null, refId].join())).toBe(-delta);
    }
    deltasByKey.set(key, delta);
    balance += delta;
    expect(balance).toBeGreaterThanOrEqual(0);
  }
}

test('random concurrent charges, refunds and retries never overdraw or refund twice', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 15 }),
    batchesArbitrary,
    async (balance, batches) => {
      const userId = await createUser(balance);

      for (const batch of batches) {
        await Promise.all(
          batch.map(({ isRefund, ...charge }) =>
            (isRefund ? applyRefund : applyCharge)({ ...charge, userId }),
          ),
        );
      }

      expectValidHistory((await getCredits(database, userId)).items.toReversed());
    },
  );

  await fc.assert(property, { seed: 20_270_110, numRuns: 60 });
}, 120_000);
