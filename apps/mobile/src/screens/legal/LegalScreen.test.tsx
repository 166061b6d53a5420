import { screen } from '@testing-library/react-native';

import { followLink, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

async function openFromSignIn(name) {
  await renderApp({ isSignedIn: false });
  await followLink(name);
}

test('the Terms open before sign-in', async () => {
  await openFromSignIn('Terms');

  expect(screen.getByRole('heading', { name: 'Terms of Use' })).toBeOnTheScreen();
});

test('without their settings, the Privacy Policy omits the contact and crash reports', async () => {
  await openFromSignIn('Privacy Policy');

  expect(screen.getByText('What our servers store')).toBeOnTheScreen();
  expect(screen.queryByText('Contact')).toBeNull();
  expect(screen.queryByText('Crash reports')).toBeNull();
});

test('with their settings, the Privacy Policy names the contact and crash reports', async () => {
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'help@toran.example';
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.example/1';

  await openFromSignIn('Privacy Policy');

  expect(screen.getByText(/help@toran.example/)).toBeOnTheScreen();
  expect(screen.getByText('Crash reports')).toBeOnTheScreen();
});

test("a font's notice has its copyright and the OFL", async () => {
  const app = await renderApp();
  await app.navigate('Licenses');

  await pressButton('Rozha One, OFL-1.1');

  expect(screen.getByText(/Indian Type Foundry/)).toBeOnTheScreen();
  expect(screen.getByText(/^This Font Software is licensed under the SIL/)).toBeOnTheScreen();
});
