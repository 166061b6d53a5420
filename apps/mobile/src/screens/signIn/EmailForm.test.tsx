import { screen } from '@testing-library/react-native';

import { FIXED_CODE, insertUser } from '../../../dev/inMemoryBackend';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

const EMAIL = 'owner@example.com';
const PASSWORD = 'marigold 2468';

async function openEmailForm() {
  const app = await renderApp({ isSignedIn: false });
  const { records } = app.backend;
  records.passwordsByUserId.set(insertUser(records, { email: EMAIL }).id, PASSWORD);
  await pressButton('Use e-mail instead');
  return app;
}

async function logIn(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function requestSignUpCode(password) {
  await pressButton('Create account');
  await fillField('E-mail', 'new@example.com');
  await fillField('New password', password);
  await pressButton('Send code');
}

test('an address as people type it signs in', async () => {
  const { device } = await openEmailForm();

  await logIn(' Owner@Example.COM ', PASSWORD);

  expect(device.tokens).not.toBeNull();
});

test('a wrong password shows an error until a field is edited', async () => {
  await openEmailForm();
  await logIn(EMAIL, 'wrong');
  expect(screen.getByRole('alert')).toHaveTextContent(/do not match/);

  await fillField('Password', 'wron');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('invalid fields show their errors and send nothing', async () => {
  const { backend } = await openEmailForm();

  await logIn('owner', '');

  expect(screen.getByText('Enter an e-mail like you@shop.com')).toBeOnTheScreen();
  expect(screen.getByText('Enter a password.')).toBeOnTheScreen();
  expect(backend.listRequests('logIn')).toEqual([]);
});

test('the password is hidden until Show password is pressed', async () => {
  await openEmailForm();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test.each([
  ['1234567', 'Use at least 8 characters.'],
  ['x'.repeat(129), 'Use at most 128 characters.'],
])('a new password of the wrong length requests no code (%#)', async (password, expectedError) => {
  const { backend } = await openEmailForm();

  await requestSignUpCode(password);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(backend.listRequests('requestCode')).toEqual([]);
});

test('sign-up sends the password only with the code', async () => {
  const { backend } = await openEmailForm();

  await requestSignUpCode(PASSWORD);
  await fillField('6-digit code', FIXED_CODE);

  expect(backend.listRequests('requestCode')[0].body).toEqual({ email: 'new@example.com' });
  expect(backend.listRequests('verifyCode')[0].body).toEqual({
    email: 'new@example.com',
    password: PASSWORD,
    code: FIXED_CODE,
  });
});

test('a reset replaces the password of the address that was typed', async () => {
  const { records } = (await openEmailForm()).backend;
  await fillField('E-mail', EMAIL);

  await pressButton('Forgot password?');
  await fillField('New password', 'jasmine 1357');
  await pressButton('Send code');
  await fillField('6-digit code', FIXED_CODE);

  expect([...records.passwordsByUserId.values()]).toEqual(['jasmine 1357']);
});
