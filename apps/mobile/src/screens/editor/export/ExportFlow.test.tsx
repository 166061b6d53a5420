import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, PixelRatio } from 'react-native';

import {
  exportPoster,
  layOutStage,
  openEditor,
  readStoredDrafts,
} from '../../../../test/editorActions';
import { openTab, pressButton, selectOption } from '../../../../test/formActions';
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

test('sharing works after photo access was denied', async () => {
  const { device } = await openEditor();
  device.hasSavePermission = false;
  await exportPoster('PNG');
  await pressButton(/^Save$/);
  await pressButton('Not now');

  await pressButton('Share');

  expect(device.sharedFiles).toHaveLength(1);
});

test("a subscriber's HD poster is laid out and captured at 2160×2700 pixels", async () => {
  const { device } = await openEditor({ premiumUntil: '2099-01-01T00:00:00.000Z' });
  await pressButton('Export');
  await selectOption('HD, Included');

  await pressButton('Export PNG');
  const exportCanvas = screen.getByTestId('export-canvas');
  const { width } = exportCanvas.find(({ props }) => props.collapsable === false).props.style;
  fireEvent(exportCanvas, 'layout');
  await advanceTime(100);

  expect(width * PixelRatio.get()).toBeCloseTo(2160);
  expect(device.capturedImages).toMatchObject([{ width: 2160, height: 2700 }]);
});

test('HD offers a free user Premium instead of the export', async () => {
  await openEditor({ creditBalance: 10 });
  await pressButton('Export');

  await selectOption('HD, Premium');

  expect(screen.queryByRole('button', { name: 'Export PNG' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
});

test('MP4 opens an animated copy with a free track, and leaves the poster as it is', async () => {
  const app = await renderApp({ drafts: [{ id: 'poster' }] });
  await app.navigate('Editor', { designId: 'poster', opensExport: true });
  await selectOption('MP4');

  await pressButton('Make a video');
  await pressButton('Save draft');

  expect(await readStoredDrafts(app)).toMatchObject([
    { id: 'poster', type: 'poster' },
    { type: 'video', musicTrackId: 'dhol-dhamaka' },
  ]);
});

async function showOfflineExport() {
  const app = await openEditor();
  await app.setOnline(false);
  await exportPoster('PNG');
  await app.relaunch();
  await openTab('My Designs');
  return app;
}

test('a poster exported offline waits in My Designs', async () => {
  await showOfflineExport();

  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
});

test('a poster exported offline is uploaded on reconnect', async () => {
  const app = await showOfflineExport();

  await app.setOnline(true);

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('a poster that the phone has no room to keep can still be shared', async () => {
  const { device } = await openEditor();
  jest.spyOn(device.bytesByPath, 'set').mockImplementation(() => {
    throw new Error('Disk full');
  });
  await exportPoster('PNG');

  await pressButton('Share');

  expect(screen.getByText(/My Designs has no copy/)).toBeOnTheScreen();
  expect(device.sharedFiles).toHaveLength(1);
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
