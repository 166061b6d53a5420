import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { TEST_PHONE } from '../../../test/fixtures';
import { fillField, pressButton, selectOption } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const NAME_LABEL = 'Business name (required)';
const RETRY_WAIT_MS = 2000;
const HIDDEN = { includeHiddenElements: true };

function openOnboarding(options = {}) {
  return renderApp({ brandKits: [], categoryId: null, ...options });
}

async function openBrandStep(options = {}) {
  const app = await openOnboarding(options);
  await selectOption('Restaurant');
  await pressButton('Continue');
  await selectOption('Tamil');
  await pressButton('Continue');
  return app;
}

function findHome() {
  return screen.findByLabelText(/^Poster language/);
}

test('the three steps save the category, the language and the kit', async () => {
  const { records } = (await openBrandStep()).backend;

  await fillField(NAME_LABEL, 'Sample Cafe');
  await pressButton('Start creating');

  expect(await screen.findByLabelText('Switch brand, Sample Cafe')).toBeOnTheScreen();
  expect(records.users).toMatchObject([{ categoryId: 'restaurant', language: 'ta' }]);
  expect(records.brandKits).toMatchObject([{ name: 'Sample Cafe', phone: TEST_PHONE }]);
});

test('the general category is not offered', async () => {
  await openOnboarding();

  const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['Restaurant', 'Salon']);
});

test('a search in Hindi narrows the categories', async () => {
  await openOnboarding();

  await fillField('Search business types', 'सैलून');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Salon');
});

test('a search without a match says so', async () => {
  await openOnboarding();

  await fillField('Search business types', 'spaceship');

  expect(screen.getByText('No business matches')).toBeOnTheScreen();
});

test('categories that failed to load can be requested again', async () => {
  await openOnboarding({
    beforeLaunch: ({ backend }) =>
      backend.failNextCall('listCategories', { status: 404, code: 'not_found' }),
  });

  await pressButton('Try again');

  expect(screen.getByRole('radio', { name: 'Restaurant' })).toBeOnTheScreen();
});

test('the language of the phone is preselected and marked', async () => {
  await openOnboarding({ deviceLocale: 'ml-IN' });

  await pressButton('Skip');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('മലയാളംPhone language');
});

test.each([
  ['English when the phone has an unsupported language', { deviceLocale: 'fr-FR' }, 'English'],
  ['the one that the account chose earlier', { deviceLocale: 'ta-IN', language: 'hi' }, 'Hindi'],
])('the preselected language is %s', async (_description, options, expectedLanguage) => {
  await openOnboarding(options);

  await pressButton('Skip');

  expect(screen.getByRole('radio', { name: expectedLanguage })).toBeChecked();
});

test('skipping every step saves only the preselected language', async () => {
  const { records } = (await openOnboarding({ deviceLocale: 'hi-IN' })).backend;

  await selectOption('Salon');
  await pressButton('Skip');
  await selectOption('Tamil');
  await pressButton('Skip');
  await pressButton('Skip');
  await findHome();

  expect(records.users).toMatchObject([{ categoryId: null, language: 'hi' }]);
  expect(records.brandKits).toEqual([]);
});

test('skipping a kit that has typed text asks first', async () => {
  await openBrandStep();
  await fillField(NAME_LABEL, 'Sample Cafe');

  await pressButton('Skip');
  await pressButton('Skip for now');

  expect(await screen.findByLabelText(/^Add your brand/)).toBeOnTheScreen();
});

test('finishing needs a name', async () => {
  const { backend } = await openBrandStep();

  await pressButton('Start creating');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your business name.');
  expect(backend.records.brandKits).toEqual([]);
});

if (Platform.OS === 'android') {
  test('the Android back button goes one step back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openBrandStep();
    const [, handleBack] = addListener.mock.lastCall;

    await act(async () => handleBack());

    expect(screen.getByRole('radio', { name: 'Tamil' })).toBeChecked();
  });
}

test('typed text survives a visit to the previous step', async () => {
  await openBrandStep();
  await fillField(NAME_LABEL, 'Sample Cafe');

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Sample Cafe');
});

test('the preview shows a typed website as a poster does', async () => {
  await openBrandStep();

  await fillField('Website', 'HTTPS://WWW.Samplecafe.example/');

  const preview = within(screen.getByTestId('brand-preview'));
  expect(preview.getByText('www.samplecafe.example', HIDDEN)).toBeOnTheScreen();
});

test('the preview hides a field that was emptied', async () => {
  await openBrandStep();
  expect(screen.getByTestId('layer-brand-phone', HIDDEN)).toBeOnTheScreen();

  await fillField('Phone', '');

  expect(screen.queryByTestId('layer-brand-phone', HIDDEN)).toBeNull();
});

test('the choices reach the server when the first attempt fails', async () => {
  const { backend } = await openBrandStep();
  backend.setReachable(false);
  await pressButton('Skip');

  backend.setReachable(true);
  await advanceTime(RETRY_WAIT_MS);

  expect(backend.records.users).toMatchObject([{ categoryId: 'restaurant', language: 'ta' }]);
});

test('finishing offline opens Home with the kit, which is sent on reconnect', async () => {
  const app = await openBrandStep();
  await fillField(NAME_LABEL, 'Sample Cafe');
  await app.setOnline(false);

  await pressButton('Start creating');
  await app.relaunch();
  expect(screen.getByLabelText('Switch brand, Sample Cafe')).toBeOnTheScreen();

  await app.setOnline(true);
  expect(app.backend.records.brandKits).toMatchObject([{ name: 'Sample Cafe' }]);
  expect(app.backend.records.users).toMatchObject([{ categoryId: 'restaurant', language: 'ta' }]);
});

test('a retry after a lost response creates no second kit', async () => {
  const { backend } = await openBrandStep();
  backend.dropNextResponse('saveBrandKit');
  await fillField(NAME_LABEL, 'Sample Cafe');

  await pressButton('Start creating');
  await advanceTime(RETRY_WAIT_MS);

  expect(backend.records.brandKits).toHaveLength(1);
});

test('a relaunch after a lost response opens Home instead of asking for a second kit', async () => {
  const app = await openBrandStep();
  await fillField(NAME_LABEL, 'Sample Cafe');
  app.backend.dropNextResponse('saveBrandKit');
  await pressButton('Start creating');

  await app.relaunch();

  expect(await findHome()).toBeOnTheScreen();
});
