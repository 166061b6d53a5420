import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { storeDesign } from '../../../dev/inMemoryBackend';
import { buildDesign } from '../../../test/fixtures';
import { openTab, pressButton, selectOption } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { getAccountStorageKey } from '../../state/storageKeys';

const SYNC_WAIT_MS = 2000;

async function openMyDesigns(options = { drafts: [{ title: 'Dosa' }] }) {
  const app = await renderApp(options);
  await openTab('My Designs');
  return app;
}

async function chooseAction(action) {
  await pressButton(/^Options for/);
  await pressButton(action);
}

async function renameDraft(title) {
  await chooseAction('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), title);
  await pressButton('Save');
}

function listTitles() {
  return screen
    .queryAllByRole('button', { name: /^Options for/ })
    .map(({ props }) => props.accessibilityLabel.replace('Options for ', ''));
}

test('drafts are listed with the most recently changed first', async () => {
  await openMyDesigns({
    drafts: [
      { title: 'Older', updatedAt: '2025-01-01T00:00:00.000Z' },
      { title: 'Newer', updatedAt: '2025-02-01T00:00:00.000Z' },
    ],
  });

  expect(listTitles()).toEqual(['Newer', 'Older']);
});

test("a thumbnail shows the draft's own brand, not the default one", async () => {
  await openMyDesigns({
    brandKits: [{ name: 'Malli' }, { id: 'second-kit', name: 'Meera' }],
    drafts: [{ title: 'Dosa', brandKitId: 'second-kit' }],
  });

  const thumbnail = within(screen.getByLabelText('Dosa'));
  expect(thumbnail.getByText('Meera', { includeHiddenElements: true })).toBeTruthy();
});

test('without drafts, the empty state is shown', async () => {
  await openMyDesigns({});

  expect(screen.getByText('Your designs appear here')).toBeOnTheScreen();
});

test('without drafts, Create opens all templates', async () => {
  await openMyDesigns({});

  await pressButton('Create');

  expect(screen.getByLabelText('Search templates')).toBeOnTheScreen();
});

test('without drafts, a blank design can be started', async () => {
  await openMyDesigns({});
  await pressButton('Start with a blank design');

  await pressButton('Square');

  expect(screen.getByTestId('editor-stage')).toBeOnTheScreen();
});

test("the brand filter lists only that kit's designs", async () => {
  await openMyDesigns({
    brandKits: [{ name: 'Malli' }, { id: 'second-kit', name: 'Meera' }],
    drafts: [{ title: 'Dosa' }, { title: 'Haircut', brandKitId: 'second-kit' }],
  });
  await pressButton('Filter by brand: All brands');

  await selectOption('Meera');

  expect(listTitles()).toEqual(['Haircut']);
});

test('a section without items leads back to all designs', async () => {
  await openMyDesigns();
  await selectOption('Exports');
  expect(screen.getByText('No exports yet')).toBeOnTheScreen();

  await pressButton('Show all designs');

  expect(listTitles()).toEqual(['Dosa']);
});

test('until the first sync has brought the designs, the screen shows that it is loading', async () => {
  let releaseResponse;
  await openMyDesigns({
    beforeLaunch: ({ backend }) => {
      storeDesign(backend.records, backend.records.users[0], buildDesign({ title: 'Dosa' }));
      releaseResponse = backend.holdNextResponse('listDesigns');
    },
  });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  releaseResponse();
  await advanceTime();

  expect(listTitles()).toEqual(['Dosa']);
});

test('offline before the first sync, the empty state appears under the offline banner', async () => {
  await openMyDesigns({ isOnline: false });

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText('Your designs appear here')).toBeOnTheScreen();
});

test('an unreadable draft is reported beside the readable ones', async () => {
  await openMyDesigns({
    drafts: [{ title: 'Dosa' }],
    beforeLaunch: ({ backend }) =>
      AsyncStorage.setItem(getAccountStorageKey(backend.records.users[0].id, 'draft:1'), '{'),
  });

  expect(screen.getByText('1 saved item cannot be opened')).toBeOnTheScreen();
  expect(listTitles()).toEqual(['Dosa']);
});

test.each([
  ['padded with spaces', '  Idli \n vada ', 'Idli vada'],
  ['of 80 emoji', '🎉'.repeat(80), '🎉'.repeat(80)],
  ['with markup', `<b>A&B</b> "'; --`, `<b>A&B</b> "'; --`],
])('a name %s is saved', async (_description, typedTitle, expectedTitle) => {
  await openMyDesigns();

  await renameDraft(typedTitle);

  expect(listTitles()).toEqual([expectedTitle]);
});

test.each([
  ['   ', 'Enter a name.'],
  ['\u200B', 'Enter a name.'],
  ['a'.repeat(81), 'Use 80 characters or fewer.'],
])('the name "%s" is refused', async (title, expectedError) => {
  await openMyDesigns();

  await renameDraft(title);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('a change is marked until it is backed up', async () => {
  const { setOnline } = await openMyDesigns();
  await setOnline(false);
  await renameDraft('Idli');
  await advanceTime(SYNC_WAIT_MS);
  expect(screen.getByLabelText('Not backed up yet')).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.queryByLabelText('Not backed up yet')).toBeNull();
});

test('a change that the phone cannot store is reported', async () => {
  await openMyDesigns();
  await advanceTime(SYNC_WAIT_MS);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await renameDraft('Idli');

  expect(screen.getByText(/was not saved on your phone/)).toBeOnTheScreen();
});

test('Duplicate adds a copy whose name stays within 80 characters', async () => {
  const title = '🎉'.repeat(80);
  await openMyDesigns({ drafts: [{ title }] });

  await chooseAction('Duplicate');

  expect(listTitles()).toEqual([`Copy of ${'🎉'.repeat(72)}`, title]);
});

test('Export opens the export sheet of a draft that was never exported', async () => {
  await openMyDesigns();

  await chooseAction('Export');

  expect(await screen.findByRole('radio', { name: /PNG/ })).toBeOnTheScreen();
});

test('cancelling a deletion keeps the draft', async () => {
  await openMyDesigns();
  await chooseAction('Delete');

  await pressButton('Cancel');

  expect(listTitles()).toEqual(['Dosa']);
});

test('a deleted draft does not come back after a relaunch', async () => {
  const { relaunch } = await openMyDesigns();
  await chooseAction('Delete');
  await pressButton('Delete');

  await relaunch();
  await openTab('My Designs');

  expect(screen.getByText('Your designs appear here')).toBeOnTheScreen();
});
