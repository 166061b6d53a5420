import { screen } from '@testing-library/react-native';

import { FIXED_CODE, insertUser, storeBrandKit } from '../../../dev/inMemoryBackend';
import { buildBrandKit, TEST_PHONE } from '../../../test/fixtures';
import { fillField, pressButton } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const CODE_LABEL = '6-digit code';

async function openCodeEntry() {
  const app = await renderApp({ isSignedIn: false });
  await fillField('Mobile number', '90000 00012');
  await pressButton('Send code');
  return app;
}

test('five digits are not submitted', async () => {
  const { backend } = await openCodeEntry();

  await fillField(CODE_LABEL, '12345');

  expect(backend.listRequests('verifyCode')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

test('the sixth digit signs a new account in to onboarding', async () => {
  await openCodeEntry();

  await fillField(CODE_LABEL, FIXED_CODE);

  expect(await screen.findByText('What is your business?')).toBeOnTheScreen();
});

test('an account with a brand kit goes to Home', async () => {
  const { records } = (await openCodeEntry()).backend;
  storeBrandKit(records, insertUser(records, { phone: TEST_PHONE }), buildBrandKit());

  await fillField(CODE_LABEL, FIXED_CODE);

  expect(await screen.findByLabelText('Switch brand, Sample Cafe')).toBeOnTheScreen();
});

test('a wrong code is reported', async () => {
  await openCodeEntry();

  await fillField(CODE_LABEL, '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/not right/);
});

test('a wrong code is cleared', async () => {
  await openCodeEntry();

  await fillField(CODE_LABEL, '000000');

  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('an expired code asks for a new one', async () => {
  const { backend } = await openCodeEntry();
  backend.failNextCall('verifyCode', { status: 422, code: 'code_expired' });

  await fillField(CODE_LABEL, FIXED_CODE);

  expect(screen.getByRole('alert')).toHaveTextContent(/expired. Ask for a new one/);
});

test('after a lost connection, Verify sends the same code again', async () => {
  const { setOnline } = await openCodeEntry();
  await setOnline(false);
  await fillField(CODE_LABEL, FIXED_CODE);
  await setOnline(true);

  await pressButton('Verify');

  expect(await screen.findByText('What is your business?')).toBeOnTheScreen();
});

test('the countdown includes time in the background, when no timer runs', async () => {
  await openCodeEntry();

  jest.setSystemTime(Date.now() + 20_000);
  await advanceTime(500);

  expect(screen.getByText('Resend in 0:10')).toBeOnTheScreen();
});

test('resending requests a code and restarts the countdown', async () => {
  const { backend } = await openCodeEntry();
  await advanceTime(30_000);

  await pressButton('Resend code');

  expect(backend.listRequests('requestCode')).toHaveLength(2);
  expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen();
});

test('a failed resend says why and can be repeated', async () => {
  const { backend } = await openCodeEntry();
  backend.failNextCall('requestCode', { status: 502, code: 'code_delivery_failed' });
  await advanceTime(30_000);

  await pressButton('Resend code');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not send the code/);
  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('Edit returns to the typed number', async () => {
  await openCodeEntry();

  await pressButton('Edit mobile number');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('90000 00012');
});
