import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../../test/formActions';
import { advanceTime, renderApp } from '../../test/renderApp';

const RETRY_WAIT_MS = 40_000;

async function openProfile() {
  const app = await renderApp();
  await openTab('Profile');
  return app;
}

async function selectLanguage(name) {
  await pressButton(/^Poster language/);
  await selectOption(name);
}

test('a language that was chosen offline is saved after a relaunch and a reconnect', async () => {
  const app = await openProfile();
  await app.setOnline(false);
  await selectLanguage('Tamil');

  await app.relaunch();
  await app.setOnline(true);

  expect(app.backend.records.users[0].language).toBe('ta');
});

test('a language that was chosen offline is shown after a relaunch', async () => {
  const app = await openProfile();
  await app.setOnline(false);
  await selectLanguage('Tamil');

  await app.relaunch();

  expect(screen.getByLabelText('Poster language, Tamil')).toBeOnTheScreen();
});

test('a language that was chosen while the server was unreachable is saved later', async () => {
  const { backend } = await openProfile();
  backend.setReachable(false);
  await selectLanguage('Tamil');
  await advanceTime(RETRY_WAIT_MS);

  backend.setReachable(true);
  await advanceTime(RETRY_WAIT_MS);

  expect(backend.records.users[0].language).toBe('ta');
});

test('a language that is chosen during the request for another one is saved last', async () => {
  const { backend } = await openProfile();
  const releaseResponse = backend.holdNextResponse('updateProfile');
  await selectLanguage('Tamil');
  await selectLanguage('Hindi');

  releaseResponse();
  await advanceTime();

  expect(backend.records.users[0].language).toBe('hi');
});

test('a second change is saved after the first has finished', async () => {
  const { backend } = await openProfile();
  await selectLanguage('Tamil');

  await selectLanguage('Hindi');

  expect(backend.records.users[0].language).toBe('hi');
});
