import { fireEvent, screen } from '@testing-library/react-native';

import { openEditor } from '../../../../../test/editorActions';
import {
  fillField,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../../test/formActions';
import { advanceTime } from '../../../../../test/renderApp';

const NAMES = ['Anand Bakery', 'Bright Salon', 'City Gym'];

async function openChooser(names = NAMES) {
  const app = await openEditor({ brandKits: names.map((name) => ({ name })) });
  await pressButton('Export');
  await pressButton('Export for all my brands');
  return app;
}

async function startBatch() {
  const app = await openChooser();
  await pressButton('Export 3 posters');
  return app;
}

function getExportCanvas() {
  return screen.getByTestId('export-canvas', { includeHiddenElements: true });
}

async function finishPosters(count) {
  for (let index = 0; index < count; index++) {
    fireEvent(getExportCanvas(), 'layout');
    await advanceTime(100);
  }
}

test('with one kit, the Export sheet does not offer all brands', async () => {
  await openEditor();

  await pressButton('Export');

  expect(screen.queryByRole('button', { name: 'Export for all my brands' })).toBeNull();
});

test('the temporary file of each poster is released', async () => {
  const { device } = await startBatch();

  await finishPosters(3);

  expect(device.releasedImages).toHaveLength(3);
});

test("My Designs lists each poster under its own kit's name", async () => {
  const app = await startBatch();
  await finishPosters(3);
  await pressButton('Done');
  await app.navigate('MainTabs', { screen: 'MyDesigns' });

  await selectOption('Exports');

  expect(screen.getByRole('button', { name: 'City Gym, PNG' })).toBeOnTheScreen();
});

test('Cancel keeps the poster in progress and makes no more', async () => {
  const { device } = await startBatch();
  await finishPosters(1);
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel' }).at(-1));
  await finishPosters(1);

  expect(screen.getByText('2 of 3 saved to your photos')).toBeOnTheScreen();
  expect(device.savedFiles).toHaveLength(2);
});

test('a kit that failed is retried alone, after the others are saved', async () => {
  const { device } = await startBatch();
  await advanceTime(30_000);
  await finishPosters(2);
  expect(device.savedFiles).toHaveLength(2);

  await pressButton(/^Retry /);
  await finishPosters(1);

  expect(device.savedFiles).toHaveLength(3);
});

test('after a denial the permission is not requested again', async () => {
  const { device } = await startBatch();
  device.hasSavePermission = false;
  await finishPosters(1);
  device.hasSavePermission = true;

  await finishPosters(2);

  expect(device.savedFiles).toEqual([]);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('posters that were denied are saved later without a second capture', async () => {
  const { device } = await startBatch();
  device.hasSavePermission = false;
  await finishPosters(3);
  await pressButton('Not now');
  device.hasSavePermission = true;

  await pressButton('Save the remaining 3');

  expect([device.savedFiles.length, device.capturedImages.length]).toEqual([3, 3]);
});

test('a design whose brand is off shows each brand', async () => {
  await openEditor({ brandKits: NAMES.map((name) => ({ name })) });
  await toggleSwitch('Show brand');
  await pressButton('Export');
  await pressButton('Export for all my brands');

  await pressButton('Export 3 posters');

  expect(getExportCanvas()).toHaveTextContent(/Anand Bakery/);
});

test('Select all selects only the kits that the search found', async () => {
  await openChooser([...NAMES, 'Daily Mart', 'Elite Salon', 'Fresh Juice', 'Gold House']);
  await pressButton('Clear');
  await fillField('Search brands', ' SALON ');

  await pressButton('Select all');

  expect(screen.getByText('2 of 7 selected')).toBeOnTheScreen();
});
