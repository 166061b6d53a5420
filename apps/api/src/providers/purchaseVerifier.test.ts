import { expect, test } from 'vitest';
import { startHookServer } from '../../test/localServers';
import { createHookPurchaseVerifier } from './purchaseVerifier';

const CLAIM = { userId: 'user-1', productId: 'credits-50', storeTransactionId: 'GPA.1234' };
const VERIFIED = { status: 'verified', storeTransactionId: 'GPA.1234' };

async function verifyWithHook(handleRequest) {
  const url = await startHookServer(handleRequest);
  return createHookPurchaseVerifier({ url, secret: 's'.repeat(32) }).verifyPurchase(CLAIM);
}

test('the hook receives the signed claim', async () => {
  const requests = [];

  await verifyWithHook((request, response) => {
    requests.push(request);
    response.json({ status: 'pending' });
  });

  expect(JSON.parse(requests[0].body)).toEqual(CLAIM);
  expect(requests[0].headers['toran-signature']).toMatch(/^[0-9a-f]{64}$/);
});

test.each([
  { ...VERIFIED, productId: 'credits-20' },
  { ...VERIFIED, productId: 'premium-monthly', expiresAt: '2027-02-10T00:00:00+05:30' },
  { status: 'pending' },
  { status: 'rejected' },
])('the verdict %j is returned', async (verdict) => {
  expect(await verifyWithHook((_request, response) => response.json(verdict))).toEqual(verdict);
});

test.each([
  ['an error status', 404, { status: 'rejected' }],
  ['a redirect', 302, ''],
  ['HTML', 200, '<html>'],
  ['an unknown product', 200, { ...VERIFIED, productId: 'credits-9000' }],
  ['a subscription without expiresAt', 200, { ...VERIFIED, productId: 'premium-monthly' }],
])('%s is a failure, not a verdict', async (_description, status, body) => {
  await expect(
    verifyWithHook((_request, response) => response.status(status).send(body)),
  ).rejects.toThrow();
});
