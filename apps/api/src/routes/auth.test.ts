import { afterEach, expect, test, vi } from 'vitest';
import { getOutcome, repeatConcurrently } from '../../test/fixtures';
import { createTestContext, generatePhone } from '../../test/testContext';
import { rateLimits, signInCodes } from '../persistence/tables/accounts';

const { database, anonymousClient, createClient, requestCode, signIn } = await createTestContext();
const failingSmsSender = { sendCode: () => Promise.reject(new Error('Gateway is down')) };

afterEach(() => vi.useRealTimers());

function postCode(phone, client = anonymousClient) {
  return client.post('/auth/code').send({ phone });
}

function verifyCode(phone, code, client = anonymousClient) {
  return client.post('/auth/verify').send({ phone, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('the first verified code creates an account with default settings', async () => {
  const { user } = await signIn('+919876500012');

  expect(user).toEqual({
    id: expect.any(String),
    phone: '+919876500012',
    email: null,
    createdAt: expect.stringMatching(/^\d{4}-.+T.+Z$/),
    defaultBrandKitId: null,
    language: 'en',
    categoryId: null,
    isPremium: false,
    premiumUntil: null,
  });
});

test('signing in again returns the same account', async () => {
  const { user } = await signIn();

  expect((await signIn(user.phone)).user.id).toBe(user.id);
});

test.each(['+919100000012', '+916000000012'])('%s receives a code', async (phone) => {
  expect((await postCode(phone)).body).toEqual({ expiresInSec: 600, resendAfterSec: 30 });
});

test.each(['9000000012', '+91 90000 00012', '+9109000000012', '+91९००००००००१२', '+9190', ''])(
  '"%s" is refused as not E.164',
  async (phone) => {
    expect(getOutcome(await postCode(phone))).toBe('422 invalid_request');
  },
);

test('the database holds neither the code nor its recipient', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);

  const keys = await database.select({ key: rateLimits.key }).from(rateLimits);
  const storedText = JSON.stringify([await database.select().from(signInCodes), keys]);

  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(phone);
});

test('a wrong code is refused with 422', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);

  expect(getOutcome(await verifyCode(phone, getWrongCode(code)))).toBe('422 code_invalid');
});

test('a code does not sign in another phone', async () => {
  const code = await requestCode(generatePhone());

  expect(getOutcome(await verifyCode(generatePhone(), code))).toBe('422 code_expired');
});

test('a code expires after 10 minutes', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);

  vi.setSystemTime(Date.now() + 601_000);

  expect(getOutcome(await verifyCode(phone, code))).toBe('422 code_expired');
});

test('concurrent uses of one code sign in once', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);

  const outcomes = await repeatConcurrently(5, () => verifyCode(phone, code));

  expect(outcomes.filter((outcome) => outcome === '200')).toHaveLength(1);
});

test('20 concurrent guesses get 5 attempts', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);

  const outcomes = await repeatConcurrently(20, () => verifyCode(phone, getWrongCode(code)));

  expect(outcomes.filter((outcome) => outcome === '422 code_invalid')).toHaveLength(5);
});

test.each([
  [4, '200'],
  [5, '422 code_attempts_exceeded'],
])('the correct code after %i wrong attempts gives %s', async (attemptCount, expectedOutcome) => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  await repeatConcurrently(attemptCount, () => verifyCode(phone, getWrongCode(code)));

  expect(getOutcome(await verifyCode(phone, code))).toBe(expectedOutcome);
});

test('a resend replaces the previous code', async () => {
  const phone = generatePhone();
  await postCode(phone, createClient({ generateSignInCode: () => '111111' }));
  await postCode(phone, createClient({ generateSignInCode: () => '222222' }));

  expect(getOutcome(await verifyCode(phone, '111111'))).toBe('422 code_invalid');
  expect(getOutcome(await verifyCode(phone, '222222'))).toBe('200');
});

test('the sixth code for a recipient in an hour is refused by any instance', async () => {
  const phone = generatePhone();
  await repeatConcurrently(5, () => postCode(phone));

  const response = await postCode(phone, createClient({}));

  expect(getOutcome(response)).toBe('429 rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('codes are limited per client address', async () => {
  const client = createClient({
    config: { CODES_PER_ADDRESS_PER_HOUR: 1, TRUST_PROXY_HOP_COUNT: 1 },
  });
  const postFrom = (address) => postCode(generatePhone(), client).set('X-Forwarded-For', address);
  await postFrom('192.0.2.1').expect(200);

  expect(getOutcome(await postFrom('192.0.2.1'))).toBe('429 rate_limited');
  expect(getOutcome(await postFrom('192.0.2.2'))).toBe('200');
});

test('the IPv6 addresses of one /64 network share a limit', async () => {
  const client = createClient({
    config: { VERIFICATIONS_PER_ADDRESS_PER_HOUR: 1, TRUST_PROXY_HOP_COUNT: 1 },
  });
  const verifyFrom = (address) =>
    verifyCode(generatePhone(), '000000', client).set('X-Forwarded-For', address);
  await verifyFrom('2001:db8:0:1::1');

  expect(getOutcome(await verifyFrom('2001:db8:0:1::2'))).toBe('429 rate_limited');
  expect(getOutcome(await verifyFrom('2001:db8:0:2::1'))).toBe('422 code_expired');
});

test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
  const client = createClient({ config: { VERIFICATIONS_PER_ADDRESS_PER_HOUR: 1 } });
  const verifyFrom = (address) =>
    verifyCode(generatePhone(), '000000', client).set('X-Forwarded-For', address);
  await verifyFrom('192.0.2.3');

  expect(getOutcome(await verifyFrom('192.0.2.4'))).toBe('429 rate_limited');
});

test('a failed delivery gives 503', async () => {
  const response = await postCode(generatePhone(), createClient({ smsSender: failingSmsSender }));

  expect(getOutcome(response)).toBe('503 code_delivery_failed');
});

test('failed deliveries do not count against the recipient', async () => {
  const phone = generatePhone();
  const client = createClient({ smsSender: failingSmsSender });

  await repeatConcurrently(5, () => postCode(phone, client).expect(503));

  expect(getOutcome(await postCode(phone))).toBe('200');
});

test('a failed resend leaves the previous code valid', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  await postCode(phone, createClient({ smsSender: failingSmsSender }));

  expect(getOutcome(await verifyCode(phone, code))).toBe('200');
});
