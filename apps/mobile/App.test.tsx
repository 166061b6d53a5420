import { captureException } from '@sentry/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { storeDesign, storeTombstone } from './dev/inMemoryBackend';
import * as selectFlowModule from './src/navigation/selectFlow';
import { getAccount } from './test/accountActions';
import { buildDesign } from './test/fixtures';
import { listDraftTitles } from './test/openSession';
import { advanceTime, renderApp } from './test/renderApp';

const SYNC_DELAY_MS = 1500;

const spies = [];

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

function queryHomeTab() {
  return screen.queryByRole('tab', { name: 'Home' });
}

function saveDraft(fields) {
  return act(() => getAccount().drafts.getState().saveDraft(buildDesign(fields)));
}

function listServerTitles({ records }) {
  return records.designs.map(({ title }) => title);
}

/** Makes the navigator throw while it renders. */
function crashNavigator(error = new Error('Render failed')) {
  const crash = jest.spyOn(selectFlowModule, 'selectFlow').mockImplementation(() => {
    throw error;
  });
  spies.push(
    crash,
    jest.spyOn(console, 'error').mockImplementation(() => {}),
  );
  return crash;
}

test('a signed-in account opens on the tabs after a relaunch without a connection', async () => {
  const app = await renderApp();

  await app.setOnline(false);
  await app.relaunch();

  expect(queryHomeTab()).toBeOnTheScreen();
});

test('a revoked session leaves the tabs for Sign-in', async () => {
  await renderApp({ beforeLaunch: ({ backend }) => backend.revokeSessions() });

  expect(queryHomeTab()).toBeNull();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test("a launch receives another phone's designs", async () => {
  await renderApp({
    beforeLaunch: ({ backend: { records } }) =>
      storeDesign(records, records.users[0], buildDesign({ title: 'From elsewhere' })),
  });

  expect(listDraftTitles(getAccount())).toEqual(['From elsewhere']);
});

test('consecutive edits are sent as one', async () => {
  const { backend } = await renderApp();

  await saveDraft({ id: 'design', title: 'First' });
  await advanceTime(SYNC_DELAY_MS / 2);
  await saveDraft({ id: 'design', title: 'Second' });
  await advanceTime(SYNC_DELAY_MS);

  expect(backend.listRequests('saveDesign')).toMatchObject([{ body: { title: 'Second' } }]);
});

test('an edit during a slow first sync is sent when that sync ends', async () => {
  let releaseResponse;
  const { backend } = await renderApp({
    beforeLaunch: (context) => {
      releaseResponse = context.backend.holdNextResponse('listDesigns');
    },
  });

  await saveDraft({ title: 'Early edit' });
  await advanceTime(SYNC_DELAY_MS);
  releaseResponse();
  await advanceTime();

  expect(listServerTitles(backend)).toEqual(['Early edit']);
});

test('an offline edit is sent on reconnect', async () => {
  const app = await renderApp({ isOnline: false });
  await saveDraft({ title: 'Offline edit' });
  await advanceTime(SYNC_DELAY_MS);

  await app.setOnline(true);

  expect(listServerTitles(app.backend)).toEqual(['Offline edit']);
});

test('a sync that failed is repeated without another edit', async () => {
  const { backend } = await renderApp();
  backend.setReachable(false);
  await saveDraft({ title: 'Retried' });
  await advanceTime(10_000);

  backend.setReachable(true);
  await advanceTime(30_000);

  expect(listServerTitles(backend)).toEqual(['Retried']);
});

test('the user is told when an edit was dropped', async () => {
  const { records } = (await renderApp()).backend;
  storeTombstone(records, records.users[0], 'design');

  await saveDraft({ id: 'design', title: 'A&B' });

  expect(await screen.findByText(/“A&B” was deleted on another phone/)).toBeOnTheScreen();
});

test('a crash is reported', async () => {
  const error = new Error('Render failed');
  crashNavigator(error);

  await renderApp();

  expect(captureException).toHaveBeenCalledWith(error);
});

test('a crash at launch hides the splash screen, which would cover the crash screen', async () => {
  crashNavigator();

  await renderApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('Restart reopens the app after a crash', async () => {
  const crash = crashNavigator();
  await renderApp();
  crash.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Restart Toran' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
