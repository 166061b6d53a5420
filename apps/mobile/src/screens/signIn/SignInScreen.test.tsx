import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, selectOption } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function sendCode(phone) {
  await fillField('Mobile number', phone);
  await pressButton('Send code');
}

function listRequestedPhones(backend) {
  return backend.listRequests('requestCode').map(({ body }) => body.phone);
}

test('a number as people type it gets a code in E.164 format', async () => {
  const { backend } = await renderApp({ isSignedIn: false });

  await sendCode('०९०००० ०००१२');

  expect(listRequestedPhones(backend)).toEqual(['+919000000012']);
  expect(screen.getByText('+91 90000 00012')).toBeOnTheScreen();
});

test.each([
  ['', /Enter your mobile number/],
  ['90000', /not a mobile number/],
])('%j shows an error and requests no code', async (phone, expectedError) => {
  const { backend } = await renderApp({ isSignedIn: false });

  await sendCode(phone);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(listRequestedPhones(backend)).toEqual([]);
});

test('the chosen country code applies to the number', async () => {
  const { backend } = await renderApp({ isSignedIn: false });

  await pressButton('Country code +91');
  await selectOption('United Arab Emirates +971');
  await sendCode('050 123 4567');

  expect(listRequestedPhones(backend)).toEqual(['+971501234567']);
});

test('choosing a country code shows no error for the empty number', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Country code +91');
  await selectOption('Singapore +65');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a pasted international number sets the country code', async () => {
  await renderApp({ isSignedIn: false });

  await fillField('Mobile number', '\u202A+49 1512 3456789\u202C');

  expect(screen.getByRole('button', { name: 'Country code +49' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('15123456789');
});

test('offline, the screen says that it needs a connection', async () => {
  await renderApp({ isSignedIn: false, isOnline: false });

  await sendCode('90000 00012');

  expect(screen.getByRole('alert')).toHaveTextContent(/Needs connection/);
});

test('a rate limit names the wait', async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  backend.failNextCall('requestCode', { status: 429, code: 'rate_limited', retryAfterSec: 1750 });

  await sendCode('90000 00012');

  expect(screen.getByRole('alert')).toHaveTextContent(/try again in 30 minutes/);
});

test('a failed delivery can be retried', async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  backend.failNextCall('requestCode', { status: 502, code: 'code_delivery_failed' });
  await sendCode('90000 00012');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not send the code/);

  await pressButton('Send code');

  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
});

test('submitting during a request sends no second code', async () => {
  const { backend } = await renderApp({ isSignedIn: false });
  backend.holdNextResponse('requestCode');
  await sendCode('90000 00012');

  fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing');
  await advanceTime();

  expect(listRequestedPhones(backend)).toHaveLength(1);
});
