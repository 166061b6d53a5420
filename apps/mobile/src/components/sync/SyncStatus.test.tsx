import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createTextLayer, updateSceneLayers } from '@toran/design';

import { storeTombstone } from '../../../dev/inMemoryBackend';
import { getAccount } from '../../../test/accountActions';
import { buildDesign } from '../../../test/fixtures';
import { openTab, pressButton } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const SYNC_DELAY_MS = 1500;
const DESIGN_LIMIT = { status: 422, code: 'design_limit_reached' };
const TEXT_FIELDS = {
  x: 0,
  y: 0,
  width: 500,
  height: 200,
  role: 'body',
  fontId: 'anton',
  fontSize: 40,
  color: '#231A20',
};

async function openProfile(options) {
  const app = await renderApp(options);
  await openTab('Profile');
  return app;
}

function saveDraft(fields) {
  const { saveDraft: save } = getAccount().drafts.getState();
  return act(() => Promise.allSettled([save(buildDesign(fields))]));
}

async function openWithRefusedDraft(refusal = DESIGN_LIMIT) {
  const app = await openProfile();
  app.backend.failNextCall('saveDesign', refusal);
  await saveDraft({ id: 'design' });
  await advanceTime(SYNC_DELAY_MS);
  return app;
}

function openWithCorruptValue(name) {
  return openProfile({
    drafts: [{ title: 'Intact' }],
    beforeLaunch: ({ backend }) =>
      AsyncStorage.setItem(`account:${backend.records.users[0].id}:${name}`, '{"format'),
  });
}

test('progress counts the changes that were sent and the bytes of an upload', async () => {
  const { backend } = await openProfile();
  const { api, exports } = getAccount();
  api.uploadMedia = (_form, onProgress) => new Promise(() => onProgress(0.5));
  const image = { uri: 'file:///cache/poster.png', width: 1080, height: 1350, format: 'png' };

  await act(() => exports.getState().saveExport({ design: buildDesign(), image, quality: 'hd' }));
  await advanceTime();

  expect(backend.records.designs).toHaveLength(1);
  expect(screen.getByRole('progressbar', { name: 'Backing up 2 of 2' })).toHaveAccessibilityValue({
    now: 75,
  });
});

test('a refused change is reported with the reason', async () => {
  await openWithRefusedDraft();

  expect(screen.getByText('1 change is not backed up')).toBeOnTheScreen();
  expect(screen.getByText(/^You can keep up to 5,000 designs/)).toBeOnTheScreen();
});

test.each([
  ['storage_limit_reached', /filled your 2 GB/],
  ['payload_too_large', /15 MB for a photo and 40 MB for a poster/],
  ['image_too_large', /photo is too large/],
])('a change that is refused with %s is reported with the limit', async (code, expectedText) => {
  await openWithRefusedDraft({ status: 413, code });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  { status: 503, code: 'database_unavailable' },
  { status: 500, code: 'storage_unavailable' },
])('a change that gets $code is reported as kept on the phone', async (failure) => {
  await openWithRefusedDraft(failure);

  expect(screen.getByText(/kept on this phone. Please try again later/)).toBeOnTheScreen();
});

test('a design of more than 256 KB is reported as too large to back up', async () => {
  await openProfile();
  const { layersJson } = buildDesign();
  const layers = Array.from({ length: 100 }, (_value, index) =>
    createTextLayer({ ...TEXT_FIELDS, id: `text-${index}`, text: 'க'.repeat(1000) }),
  );

  await saveDraft({ layersJson: updateSceneLayers(layersJson, 0, () => layers) });
  await advanceTime(SYNC_DELAY_MS);

  expect(screen.getByText(/too many items or too much text to back up/)).toBeOnTheScreen();
});

test('Retry sends a refused change', async () => {
  const { backend } = await openWithRefusedDraft();

  await pressButton('Retry');

  expect(backend.records.designs).toHaveLength(1);
  expect(screen.queryByText(/not backed up/)).toBeNull();
});

test('the report is removed when the refused draft is deleted', async () => {
  await openWithRefusedDraft();

  await act(() => getAccount().drafts.getState().deleteRecord('design'));
  await advanceTime(SYNC_DELAY_MS);

  expect(screen.queryByText(/not backed up/)).toBeNull();
});

test('a full disk is reported until Retry has stored the draft', async () => {
  await openProfile({ isOnline: false });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));

  await saveDraft();
  expect(screen.getByText('Your phone is full')).toBeOnTheScreen();

  await pressButton('Retry');
  expect(screen.queryByText('Your phone is full')).toBeNull();
});

test.each([
  ['brandKit:corrupt', '1 saved item cannot be opened'],
  ['export:corrupt', '1 saved item cannot be opened'],
  ['deviceState', 'Some settings were reset'],
])('a corrupt %s is reported', async (name, title) => {
  await openWithCorruptValue(name);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each(['brandKit:corrupt', 'export:corrupt', 'deviceState'])(
  'a corrupt %s loses no draft',
  async (name) => {
    await openWithCorruptValue(name);

    expect(Object.keys(getAccount().drafts.getState().records)).toHaveLength(1);
  },
);

test('a damaged item can be deleted', async () => {
  await openWithCorruptValue('draft:corrupt');

  await pressButton('Delete the damaged item');

  expect(screen.queryByText(/cannot be opened/)).toBeNull();
});

test('a dropped edit is reported after a relaunch, until it is dismissed', async () => {
  const app = await renderApp();
  storeTombstone(app.backend.records, app.backend.records.users[0], 'design');
  await saveDraft({ id: 'design', title: 'Dosa' });
  await advanceTime(SYNC_DELAY_MS);

  await app.relaunch();
  await openTab('Profile');
  expect(screen.getByText(/^“Dosa” was deleted on another phone/)).toBeOnTheScreen();

  await pressButton('Got it');
  expect(screen.queryByText(/^“Dosa” was deleted/)).toBeNull();
});
