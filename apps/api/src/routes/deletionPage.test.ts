import { expect, test } from 'vitest';
import { getOutcome, repeatConcurrently } from '../../test/fixtures';
import { createTestContext, generateEmail, generatePhone } from '../../test/testContext';
import { users } from '../persistence/tables/accounts';

const { database, sentCodes, anonymousClient, createClient, requestCode, signIn } =
  await createTestContext();

function submitForm(fields, client = anonymousClient) {
  return client.post('/delete-account').type('form').send(fields);
}

async function requestDeletionCode(recipient) {
  await submitForm({ recipient }).expect(200);
  return sentCodes.get(recipient);
}

/** Returns the HTML of both steps, with `recipient` masked. */
async function completeForms(recipient) {
  const codePage = await submitForm({ recipient }).expect(200);
  const donePage = await submitForm({ recipient, code: sentCodes.get(recipient) }).expect(200);
  return (codePage.text + donePage.text).replaceAll(recipient, 'RECIPIENT');
}

test.each(['within 30 days', 'Cancel the subscription'])('the page says "%s"', async (notice) => {
  const { text } = await anonymousClient.get('/delete-account').expect('Content-Type', /html/);

  expect(text).toContain(notice);
});

test('the files that the page names are served', async () => {
  const { text } = await anonymousClient.get('/delete-account');
  const paths = [...new Set(text.match(/\/static\/[\w.]+/g))];

  const responses = await Promise.all(paths.map((path) => anonymousClient.get(path)));

  expect(responses.map(getOutcome)).toEqual(['200', '200']);
});

test.each([
  ['+919000000012', '०९०००० ०००१२'],
  ['owner@example.com', ' Owner@Example.COM '],
])('the account %s is deleted when typed as "%s"', async (destination, recipient) => {
  const { client } = await signIn(destination);

  await submitForm({ recipient }).expect(200);
  await submitForm({ recipient, code: sentCodes.get(destination) }).expect(200);

  expect(getOutcome(await client.get('/profile'))).toBe('401 unauthorized');
});

async function submitWrongCode(recipient) {
  await submitForm({ recipient }, createClient({ generateSignInCode: () => '111111' }));
  return submitForm({ recipient, code: '222222' }).expect(422);
}

test('a wrong code shows an error', async () => {
  const { text } = await submitWrongCode(generatePhone());

  expect(text).toContain('That code is not right');
});

test('a wrong code keeps the account', async () => {
  const { client, user } = await signIn();

  await submitWrongCode(user.phone);

  expect(getOutcome(await client.get('/profile'))).toBe('200');
});

test('the pages are the same with and without an account', async () => {
  const { user } = await signIn(generateEmail());

  expect(await completeForms(generateEmail())).toBe(await completeForms(user.email));
});

test('the forms create no account', async () => {
  const userCount = await database.$count(users);

  await completeForms(generatePhone());

  expect(await database.$count(users)).toBe(userCount);
});

test('a deletion code does not sign in', async () => {
  const phone = generatePhone();
  const code = await requestDeletionCode(phone);

  expect(getOutcome(await anonymousClient.post('/auth/verify').send({ phone, code }))).toBe(
    '422 code_expired',
  );
});

test('a sign-in code does not delete', async () => {
  const { client, user } = await signIn();

  await submitForm({ recipient: user.phone, code: await requestCode(user.phone) }).expect(422);

  expect(getOutcome(await client.get('/profile'))).toBe('200');
});

test('the page shares the limit on codes with the app', async () => {
  const recipient = generatePhone();
  await repeatConcurrently(5, () => anonymousClient.post('/auth/code').send({ phone: recipient }));

  expect((await submitForm({ recipient }).expect(429)).text).toContain('Too many tries');
});

function submitWithFailingSender(recipient) {
  const client = createClient({ smsSender: { sendCode: () => Promise.reject(new Error('Down')) } });
  return submitForm({ recipient }, client).expect(503);
}

test('a failed delivery shows an error', async () => {
  const { text } = await submitWithFailingSender(generatePhone());

  expect(text).toContain('We could not send the code');
});

test('a failed delivery keeps what was typed', async () => {
  const recipient = generatePhone();

  const { text } = await submitWithFailingSender(recipient);

  expect(text).toContain(`value="${recipient}"`);
});

test('typed markup stays text', async () => {
  const { text } = await submitForm({ recipient: `"><b>A&B</b>` }).expect(422);

  expect(text).toContain('value="&quot;&gt;&lt;b&gt;A&amp;B&lt;/b&gt;"');
});

test.each(['', 'recipient=a&recipient=b'])(
  'the form "%s" shows the first step again',
  async (body) => {
    expect((await submitForm(body).expect(422)).text).toContain('Enter a complete mobile number');
  },
);
