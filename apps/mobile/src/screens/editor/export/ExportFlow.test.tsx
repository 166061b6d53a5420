import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, PixelRatio } from 'react-native';

import {
  exportPoster,
  layOutStage,
  openEditor,
  readStoredDrafts,
} from '../../../../test/editorActions';
import { pressButton } from '../../../../test/formActions';
import { advanceTime, renderApp } from '../../../../test/renderApp';

afterEach(() => jest.mocked(PixelRatio.get).mockRestore?.());

test.each([
  ['PNG', 'png'],
  ['JPG', 'jpg'],
])('Save puts a 1080×1350 %s in the photo library', async (formatName, format) => {
  const { device } = await openEditor();
  await exportPoster(formatName);

  await pressButton(/^Save$/);

  expect(device.savedFiles).toMatchObject([{ format, width: 1080, height: 1350 }]);
});

test.each([2, 2.75])(
  'at density %d the canvas is laid out at 1080×1350 pixels',
  async (density) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
    await openEditor();
    await pressButton('Export');

    await pressButton('Export PNG');

    const exportCanvas = screen.getByTestId('export-canvas');
    const { width, height } = exportCanvas.find(({ props }) => props.collapsable === false).props
      .style;
    expect([width * density, height * density]).toEqual([
      expect.closeTo(1080),
      expect.closeTo(1350),
    ]);
  },
);

test('the capture waits until the canvas has been laid out', async () => {
  const { device } = await openEditor();
  await pressButton('Export');

  await pressButton('Export PNG');
  await advanceTime(1000);

  expect(device.capturedImages).toEqual([]);
});

test('a capture that times out offers the export again', async () => {
  await openEditor();
  await pressButton('Export');
  await pressButton('Export PNG');

  await advanceTime(30_000);

  expect(screen.getByText(/could not be made/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PNG' })).toBeEnabled();
});

test('Share opens the share sheet with the exported file', async () => {
  const { device } = await openEditor();
  await exportPoster('JPG');

  await pressButton('Share');

  expect(device.sharedFiles).toEqual([device.capturedImages[0]]);
});

test('Print sends the exported file to the printer', async () => {
  const { device } = await openEditor();
  await exportPoster('JPG');

  await pressButton('Print');

  expect(device.printedImages).toEqual([device.capturedImages[0]]);
});

test('a second tap on Save stores no second copy', async () => {
  const { device } = await openEditor();
  await exportPoster('PNG');
  const saveButton = screen.getByRole('button', { name: /^Save$/ });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(device.savedFiles).toHaveLength(1);
});

test('denied photo access links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { device } = await openEditor();
  device.hasSavePermission = false;
  await exportPoster('PNG');
  await pressButton(/^Save$/);

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('an exported poster is kept as a draft', async () => {
  const app = await openEditor();

  await exportPoster('PNG');

  expect(await readStoredDrafts(app)).toHaveLength(1);
});

test('an open poster exports offline', async () => {
  const app = await openEditor();
  await app.setOnline(false);

  await exportPoster('PNG');

  expect(screen.getByText('Your poster is ready')).toBeOnTheScreen();
});

test('a poster whose picture is not on the phone is not exported offline', async () => {
  const app = await renderApp({ drafts: [{ id: 'draft-1' }], isOnline: false });
  await app.navigate('Editor', { designId: 'draft-1' });
  await layOutStage();

  await exportPoster('PNG');
  await advanceTime(5000);

  expect(screen.getByText(/is not on your phone yet/)).toBeOnTheScreen();
  expect(app.device.capturedImages).toEqual([]);
});
