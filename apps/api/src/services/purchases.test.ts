import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { buildPurchase, buyProduct, getBalance, getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { users } from '../persistence/tables/accounts';
import { unconfiguredPurchaseVerifier } from '../providers/purchaseVerifier';
import { DAY_MS } from '../time';

const { database, createClient, signIn } = await createTestContext();

function postPurchase(client, purchase) {
  return client.post('/purchases/verify').send(purchase);
}

/** Posts to an app instance that has other dependencies. */
function postPurchaseWith(overrides, { accessToken }, purchase) {
  return postPurchase(createClient(overrides), purchase).auth(accessToken, { type: 'bearer' });
}

function stubVerdict(verdict) {
  return { purchaseVerifier: { verifyPurchase: async () => verdict } };
}

async function verifySubscription(session, expiresAt) {
  const purchase = buildPurchase('premium-monthly');
  const overrides = stubVerdict({ ...purchase, status: 'verified', expiresAt });
  return (await postPurchaseWith(overrides, session, purchase).expect(200)).body;
}

test.each([
  ['credits-20', 20],
  ['credits-50', 50],
  ['credits-150', 150],
])('%s credits %i', async (productId, balance) => {
  const { client, user } = await signIn();

  expect(await buyProduct(client, productId)).toEqual({ status: 'credited', balance, user });
});

test('the history names the product of a purchase', async () => {
  const { client } = await signIn();

  await buyProduct(client, 'credits-50');

  expect((await client.get('/credits')).body.items).toMatchObject([
    {
      delta: 50,
      reason: 'purchase',
      productId: 'credits-50',
      description: null,
      refundedReason: null,
    },
  ]);
});

test('a repeated verification is a duplicate, also while the verifier is unavailable', async () => {
  const session = await signIn();
  const purchase = buildPurchase('credits-50');
  await postPurchase(session.client, purchase);

  const { body } = await postPurchaseWith(
    { purchaseVerifier: unconfiguredPurchaseVerifier },
    session,
    purchase,
  );

  expect(body).toMatchObject({ status: 'duplicate', balance: 50 });
});

test('50 concurrent verifications credit once', async () => {
  const { client } = await signIn();
  const purchase = buildPurchase('credits-50');

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => postPurchase(client, purchase)),
  );

  expect(responses.map(({ body }) => body.status).sort()).toEqual([
    'credited',
    ...Array(49).fill('duplicate'),
  ]);
  expect(await getBalance(client)).toBe(50);
});

test('concurrent verifications by 10 accounts credit one of them', async () => {
  const sessions = await Promise.all(Array.from({ length: 10 }, () => signIn()));
  const purchase = buildPurchase('credits-50');

  const responses = await Promise.all(sessions.map(({ client }) => postPurchase(client, purchase)));

  const balances = await Promise.all(sessions.map(({ client }) => getBalance(client)));
  expect(responses.map(getOutcome).sort()).toEqual([
    '200',
    ...Array(9).fill('409 purchase_already_used'),
  ]);
  expect(balances.filter((balance) => balance > 0)).toEqual([50]);
});

test('the verifier, not the request, says what was bought', async () => {
  const { client } = await signIn();

  const { body } = await postPurchase(client, {
    ...buildPurchase('credits-20'),
    productId: 'credits-150',
  });

  expect(body.balance).toBe(20);
});

test('a sandbox id that names no product buys the requested one', async () => {
  const { client } = await signIn();
  const purchase = { productId: 'credits-150', storeTransactionId: `sandbox-${randomUUID()}` };

  expect((await postPurchase(client, purchase)).body.balance).toBe(150);
});

test('another spelling of a transaction id is a duplicate', async () => {
  const session = await signIn();
  const purchase = { productId: 'credits-20', storeTransactionId: '2000000123' };
  const overrides = stubVerdict({ ...purchase, status: 'verified' });
  await postPurchaseWith(overrides, session, purchase);

  const { body } = await postPurchaseWith(overrides, session, {
    ...purchase,
    storeTransactionId: '02000000123',
  });

  expect(body).toMatchObject({ status: 'duplicate', balance: 20 });
});

test.each([
  ['422 purchase_rejected', stubVerdict({ status: 'rejected' })],
  ['409 purchase_pending', stubVerdict({ status: 'pending' })],
  ['503 purchase_verification_failed', { purchaseVerifier: unconfiguredPurchaseVerifier }],
])('%s credits nothing and leaves the id unused', async (expectedOutcome, overrides) => {
  const session = await signIn();
  const purchase = buildPurchase('credits-20');

  expect(getOutcome(await postPurchaseWith(overrides, session, purchase))).toBe(expectedOutcome);
  expect((await postPurchase(session.client, purchase)).body).toMatchObject({
    status: 'credited',
    balance: 20,
  });
});

test.each([
  [{ storeTransactionId: 'GPA.1234-5678' }, '422 purchase_rejected'],
  [{ storeTransactionId: '' }, '422 invalid_request'],
  [{ storeTransactionId: 'sandbox-\u0000' }, '422 invalid_request'],
  [{ productId: 'credits-9000' }, '422 invalid_request'],
])('a purchase with %j gives %s', async (overrides, expectedOutcome) => {
  const { client } = await signIn();

  expect(getOutcome(await postPurchase(client, { ...buildPurchase(), ...overrides }))).toBe(
    expectedOutcome,
  );
});

test('calls to the verifier are limited per user', async () => {
  const session = await signIn();
  const overrides = { config: { PURCHASE_CHECKS_PER_USER_PER_HOUR: 1 } };
  await postPurchaseWith(overrides, session, buildPurchase()).expect(200);

  expect(getOutcome(await postPurchaseWith(overrides, session, buildPurchase()))).toBe(
    '429 rate_limited',
  );
});

test.each([
  ['2099-01-01T00:00:00.000Z', true],
  ['2020-01-01T00:00:00.000Z', false],
])('a subscription that expires at %s makes isPremium %s', async (premiumUntil, isPremium) => {
  const result = await verifySubscription(await signIn(), premiumUntil);

  expect(result).toMatchObject({
    status: 'credited',
    balance: 0,
    user: { premiumUntil, isPremium },
  });
});

test('a renewal extends Premium', async () => {
  const { client } = await signIn();
  const { user } = await buyProduct(client, 'premium-monthly');

  const renewal = await buyProduct(client, 'premium-monthly');

  expect(Date.parse(renewal.user.premiumUntil) - Date.parse(user.premiumUntil)).toBe(30 * DAY_MS);
});

test('an earlier period that is verified late does not shorten Premium', async () => {
  const session = await signIn();
  await verifySubscription(session, '2099-02-01T00:00:00.000Z');

  const { user } = await verifySubscription(session, '2099-01-01T00:00:00.000Z');

  expect(user.premiumUntil).toBe('2099-02-01T00:00:00.000Z');
});

test('a restore on another device does not extend Premium', async () => {
  const { client, user } = await signIn();
  const purchase = buildPurchase('premium-monthly');
  const firstResult = (await postPurchase(client, purchase)).body;

  const { body } = await postPurchase((await signIn(user.phone)).client, purchase);

  expect(body).toEqual({ ...firstResult, status: 'duplicate' });
});

test('a restore brings back Premium until its original date', async () => {
  const { client, user } = await signIn();
  const purchase = buildPurchase('premium-monthly');
  const { premiumUntil } = (await postPurchase(client, purchase)).body.user;
  await database.update(users).set({ premiumUntil: null }).where(eq(users.id, user.id));

  const { body } = await postPurchase(client, purchase);

  expect(body.user).toMatchObject({ isPremium: true, premiumUntil });
});

test("another account's subscription gives no Premium", async () => {
  const purchase = buildPurchase('premium-monthly');
  await postPurchase((await signIn()).client, purchase);
  const { client } = await signIn();

  await postPurchase(client, purchase).expect(409);

  expect((await client.get('/profile')).body.isPremium).toBe(false);
});
