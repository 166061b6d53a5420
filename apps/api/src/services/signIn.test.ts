import { hash, verify } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';
import { getOutcome, repeatConcurrently } from '../../test/fixtures';
import { startSmtpServer } from '../../test/localServers';
import { createTestContext, generateEmail } from '../../test/testContext';
import { getUser } from '../persistence/users';
import { createSmtpSender } from '../providers/emailSender';

vi.mock('@node-rs/argon2', async (importOriginal) => {
  const argon2 = await importOriginal();
  return { hash: vi.fn(argon2.hash), verify: vi.fn(argon2.verify) };
});

const { database, anonymousClient, createClient, requestCode, signIn } = await createTestContext();
const PASSWORD = 'marigold-2468';
const NEW_PASSWORD = 'jasmine-13579';

async function signUp(password = PASSWORD) {
  const email = generateEmail();
  return { ...(await signIn(email, password)), email };
}

function postLogin(email, password, client = anonymousClient) {
  return client.post('/auth/login').send({ email, password });
}

function postVerification(body) {
  return anonymousClient.post('/auth/verify').send(body);
}

function createSmtpClient(url) {
  return createClient({
    emailSender: createSmtpSender({ url, fromAddress: 'codes@toran.example' }),
  });
}

test('a code from the SMTP server signs up an account whose password then signs in', async () => {
  const { url, messages } = await startSmtpServer();
  const email = generateEmail();
  await createSmtpClient(url).post('/auth/code').send({ email }).expect(200);
  const [code] = /^\d{6}$/m.exec(messages[0].source);

  const { user } = (await postVerification({ email, code, password: PASSWORD })).body;

  expect(user).toMatchObject({ email, phone: null });
  expect((await postLogin(email, PASSWORD)).body.user).toEqual(user);
});

test('a refusing SMTP server gives a retryable error', async () => {
  const { url } = await startSmtpServer({
    onConnect: (_session, callback) => callback(new Error('Busy')),
  });

  const response = await createSmtpClient(url).post('/auth/code').send({ email: generateEmail() });

  expect(getOutcome(response)).toBe('503 code_delivery_failed');
});

test('" Owner@Example.COM " is the account of owner@example.com', async () => {
  const { user } = await signIn('owner@example.com', PASSWORD);
  const email = ' Owner@Example.COM ';
  await createClient({ generateSignInCode: () => '111111' })
    .post('/auth/code')
    .send({ email });

  expect((await postVerification({ email, code: '111111' })).body.user).toEqual(user);
  expect((await postLogin(email, PASSWORD)).body.user).toEqual(user);
});

test.each([
  {},
  { email: 'owner' },
  { email: 'a@example.com, b@example.com' },
  { email: 'a@example.com\r\nBcc: b@example.com' },
])('a code request with %j is refused', async (body) => {
  expect(getOutcome(await anonymousClient.post('/auth/code').send(body))).toBe(
    '422 invalid_request',
  );
});

test('a code request gives the same response for a known and an unknown address', async () => {
  const { email } = await signUp();

  const knownResponse = await anonymousClient.post('/auth/code').send({ email });
  const unknownResponse = await anonymousClient.post('/auth/code').send({ email: generateEmail() });

  expect(unknownResponse.body).toEqual(knownResponse.body);
});

test('the password is stored as an Argon2id hash', async () => {
  const { user } = await signUp();

  expect((await getUser(database, user.id)).passwordHash).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
  );
});

test.each([
  ['7 letters', 'a'.repeat(7), '422 invalid_request'],
  ['8 letters', 'a'.repeat(8), '200'],
  ['4 emoji', '🎉'.repeat(4), '422 invalid_request'],
  ['128 emoji', '🎉'.repeat(128), '200'],
  ['129 letters', 'a'.repeat(129), '422 invalid_request'],
])('a password of $0 gives $2', async (_description, password, expectedOutcome) => {
  const email = generateEmail();
  const code = await requestCode(email);

  expect(getOutcome(await postVerification({ email, code, password }))).toBe(expectedOutcome);
});

test('the refusal of a password names its field', async () => {
  const { body } = await postVerification({
    email: generateEmail(),
    code: '111111',
    password: 'short',
  });

  expect(body.error.message).toContain('password');
});

test('a refused password leaves the code usable', async () => {
  const email = generateEmail();
  const code = await requestCode(email);

  await postVerification({ email, code, password: 'short' }).expect(422);

  expect(getOutcome(await postVerification({ email, code, password: PASSWORD }))).toBe('200');
});

test('a password signs in when another keyboard encodes it differently', async () => {
  const { email } = await signUp('बा\u095Bार-２０２７');

  expect(getOutcome(await postLogin(email, 'बा\u091C\u093Cार-2027'))).toBe('200');
});

test.each([
  ['a wrong password', async () => (await signUp()).email],
  ['an unknown address', async () => generateEmail()],
  ['an account without a password', async () => (await signIn(generateEmail())).user.email],
])('%s gives the same error after one Argon2 computation', async (_description, createEmail) => {
  const email = await createEmail();
  vi.clearAllMocks();

  const { status, body } = await postLogin(email, NEW_PASSWORD);

  expect(status).toBe(422);
  expect(body.error).toEqual({
    code: 'credentials_invalid',
    message: 'email or password is incorrect',
  });
  expect(hash.mock.calls.length + verify.mock.calls.length).toBe(1);
});

test('a reset replaces the password of the same account', async () => {
  const { email, user } = await signUp();

  await signIn(email, NEW_PASSWORD);

  expect(getOutcome(await postLogin(email, PASSWORD))).toBe('422 credentials_invalid');
  expect((await postLogin(email, NEW_PASSWORD)).body.user.id).toBe(user.id);
});

test('a reset revokes the other sessions', async () => {
  const { email, client } = await signUp();

  const newSession = await signIn(email, NEW_PASSWORD);

  expect(getOutcome(await client.get('/profile'))).toBe('401 unauthorized');
  expect(getOutcome(await newSession.client.get('/profile'))).toBe('200');
});

test('a reset with a wrong code keeps the password', async () => {
  const { email } = await signUp();
  await createClient({ generateSignInCode: () => '111111' })
    .post('/auth/code')
    .send({ email });

  await postVerification({ email, code: '222222', password: NEW_PASSWORD }).expect(422);

  expect(getOutcome(await postLogin(email, PASSWORD))).toBe('200');
});

test('a code without a password keeps the password and the other sessions', async () => {
  const { email, client } = await signUp();

  await signIn(email);

  expect(getOutcome(await client.get('/profile'))).toBe('200');
  expect(getOutcome(await postLogin(email, PASSWORD))).toBe('200');
});

test('a login that overlaps a reset gets no session', async () => {
  const { email } = await signUp();
  verify.mockImplementationOnce(() => signIn(email, NEW_PASSWORD).then(() => true));

  expect(getOutcome(await postLogin(email, PASSWORD))).toBe('422 credentials_invalid');
});

test.each([
  ['a known', async () => (await signUp()).email],
  ['an unknown', async () => generateEmail()],
])('15 concurrent guesses for %s address get 10 attempts', async (_description, createEmail) => {
  const email = await createEmail();

  const outcomes = await repeatConcurrently(15, () => postLogin(email, NEW_PASSWORD));

  expect(outcomes.sort()).toEqual([
    ...Array(10).fill('422 credentials_invalid'),
    ...Array(5).fill('429 rate_limited'),
  ]);
});

test('successful logins do not count against the recipient', async () => {
  const { email } = await signUp();
  const client = createClient({ config: { FAILED_LOGINS_PER_RECIPIENT_PER_HOUR: 1 } });
  await postLogin(email, PASSWORD, client).expect(200);

  expect(getOutcome(await postLogin(email, PASSWORD, client))).toBe('200');
});

test("after a stranger's guesses, the owner can reset and then log in", async () => {
  const { email } = await signUp();
  await repeatConcurrently(11, () => postLogin(email, 'a-wrong-guess'));

  await signIn(email, NEW_PASSWORD);

  expect(getOutcome(await postLogin(email, NEW_PASSWORD))).toBe('200');
});

test('logins are limited per client address', async () => {
  const client = createClient({
    config: { VERIFICATIONS_PER_ADDRESS_PER_HOUR: 1, TRUST_PROXY_HOP_COUNT: 1 },
  });
  const postGuess = () =>
    postLogin(generateEmail(), PASSWORD, client).set('X-Forwarded-For', '192.0.2.1');
  await postGuess().expect(422);

  expect(getOutcome(await postGuess())).toBe('429 rate_limited');
});
