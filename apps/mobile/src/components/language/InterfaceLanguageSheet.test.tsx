import { screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { openTab, pressButton, selectOption } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { formatFullDate } from '../../i18n/dates';
import hi from '../../i18n/translations/hi.json';
import ta from '../../i18n/translations/ta.json';

async function selectHindiInProfile(): Promise<void> {
  await openTab('Profile');
  await pressButton('App language, English');
  await selectOption('Hindi');
}

test.each([
  ['ta-IN', ta.signIn.sendCode],
  ['ur-IN', 'Send code'],
])('a phone in %s shows "%s"', async (deviceLocale, expectedLabel) => {
  await renderApp({ isSignedIn: false, deviceLocale, interfaceLanguage: 'device' });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a language chosen on Sign-in is kept after a relaunch', async () => {
  const { relaunch } = await renderApp({ isSignedIn: false });
  await pressButton('App language, English');
  await selectOption('Hindi');

  await relaunch();

  expect(screen.getByRole('button', { name: hi.signIn.sendCode })).toBeOnTheScreen();
});

test('"Same as phone" returns to the language of the phone', async () => {
  await renderApp({ isSignedIn: false, deviceLocale: 'ta-IN', interfaceLanguage: 'hi' });

  await pressButton('ऐप की भाषा, हिन्दी');
  await selectOption(hi.language.sameAsPhone);

  expect(screen.getByRole('button', { name: ta.signIn.sendCode })).toBeOnTheScreen();
});

test('a language chosen in Profile applies to the Home tab that is already open', async () => {
  await renderApp();

  await selectHindiInProfile();
  await openTab(hi.common.tabs.Home);

  expect(screen.getByText(hi.home.picks)).toBeOnTheScreen();
});

test('the app language does not change the poster language', async () => {
  await renderApp({ language: 'ta' });

  await selectHindiInProfile();

  expect(screen.getByRole('button', { name: /, तमिल$/ })).toBeOnTheScreen();
});

test('the font of the language is loaded at launch', async () => {
  await renderApp({ isSignedIn: false, interfaceLanguage: 'ml' });

  expect(loadAsync).toHaveBeenCalledWith('noto-sans-malayalam', expect.anything());
});

test('a date in Marathi has its month name and Latin digits', async () => {
  await renderApp({ isSignedIn: false, interfaceLanguage: 'mr' });

  expect(formatFullDate('2027-03-09')).toMatch(/^9 मार्च,? 2027$/);
});
