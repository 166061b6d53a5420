import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceRender, insertExport } from '../../../dev/inMemoryBackend';
import { openTab, pressButton, selectOption } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildVideoDesign } from '../../../test/videoFixtures';

const SYNC_WAIT_MS = 2000;
const RENDER = { format: 'mp4', status: 'queued', durationSec: 10 };

const mockOnCaptionRender = jest.fn();
const mockOnThumbnailRender = jest.fn();

jest.mock('./CardCaption', () => {
  const { CardCaption } = jest.requireActual('./CardCaption');
  return {
    CardCaption: (props) => {
      mockOnCaptionRender(props.title);
      return <CardCaption {...props} />;
    },
  };
});
jest.mock('../../components/export/DesignThumbnail', () => {
  const actual = jest.requireActual('../../components/export/DesignThumbnail');
  return {
    ...actual,
    DesignThumbnail: (props) => {
      mockOnThumbnailRender(props.design.title);
      return <actual.DesignThumbnail {...props} />;
    },
  };
});

/** Another phone has exported the design "Dosa". */
async function openWithExport(exportFields = {}, designFields = {}) {
  const app = await renderApp({
    drafts: [{ ...designFields, id: 'dosa', title: 'Dosa' }, { title: 'Idli' }, { title: 'Vada' }],
    beforeLaunch: ({ backend: { records } }) => {
      insertExport(records, records.users[0], { id: 'export', designId: 'dosa', ...exportFields });
    },
  });
  await openTab('My Designs');
  await advanceTime(SYNC_WAIT_MS);
  return app;
}

test("another phone's poster can be shared, saved and printed", async () => {
  const { device } = await openWithExport();
  await pressButton('Dosa, Ready');

  await pressButton('Share');
  await pressButton(/^Save$/);
  await pressButton('Print');

  const files = [{ uri: expect.stringMatching(/^file:.*export\.png$/), format: 'png' }];
  expect(device).toMatchObject({ sharedFiles: files, savedFiles: files, printedImages: files });
});

test('an export that was opened once opens offline', async () => {
  const app = await openWithExport();
  await pressButton('Dosa, Ready');
  await app.setOnline(false);
  await app.relaunch();
  await openTab('My Designs');

  await pressButton('Dosa, Ready');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('an export that is not on the phone says that it needs a connection', async () => {
  const app = await openWithExport();
  await app.setOnline(false);

  await pressButton('Dosa, Ready');

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
});

test('the menu of an exported design offers Export again', async () => {
  await openWithExport();

  await pressButton('Options for Dosa');

  expect(screen.getByRole('button', { name: 'Export again' })).toBeOnTheScreen();
});

test("deleting an export from the design's menu keeps the design", async () => {
  const { backend } = await openWithExport();
  await pressButton('Options for Dosa');
  await pressButton('Exports, 1');
  await pressButton(/^Delete PNG/);

  await pressButton('Delete');
  await advanceTime(SYNC_WAIT_MS);

  expect(screen.getByRole('button', { name: 'Dosa, Draft' })).toBeOnTheScreen();
  expect(backend.records.exports[0].deletedAt).not.toBeNull();
});

test('the Exports section shows the stored thumbnail and draws no design', async () => {
  await openWithExport();
  jest.clearAllMocks();

  await selectOption('Exports');

  const card = screen.getByRole('button', { name: 'Dosa, PNG' });
  expect(card.findByType('Image').props.source.uri).toMatch(/^file:.*\/media\//);
  expect(mockOnThumbnailRender).not.toHaveBeenCalled();
});

test('a video is marked with its duration', async () => {
  await openWithExport(RENDER, buildVideoDesign());

  expect(within(screen.getByLabelText('Dosa')).getByText('0:10')).toBeOnTheScreen();
});

test('a failed render can be retried from its card', async () => {
  await openWithExport({ ...RENDER, status: 'failed' }, buildVideoDesign());
  await pressButton('Dosa, Failed');

  fireEvent.press(screen.getByLabelText('Retry'));
  await advanceTime();

  expect(screen.getByText('Making your video')).toBeOnTheScreen();
});

test("a render's progress renders one caption and no thumbnail", async () => {
  const { backend } = await openWithExport(RENDER);
  jest.clearAllMocks();

  advanceRender(backend.records, 'export', { status: 'rendering', progress: 0.5 });
  await advanceTime(1100);

  expect(mockOnCaptionRender.mock.calls).toEqual([['Dosa']]);
  expect(mockOnThumbnailRender).not.toHaveBeenCalled();
});

test('adding and syncing one design renders no other card', async () => {
  await openWithExport();
  jest.clearAllMocks();

  await pressButton('Options for Idli');
  await pressButton('Duplicate');
  await advanceTime(SYNC_WAIT_MS);

  expect(new Set(mockOnCaptionRender.mock.calls.flat())).toEqual(new Set(['Copy of Idli']));
});
