import { fireEvent, screen } from '@testing-library/react-native';

import { advanceRender, removeExport } from '../../../../dev/inMemoryBackend';
import { openTab, pressButton, selectOption } from '../../../../test/formActions';
import { advanceTime } from '../../../../test/renderApp';
import { openVideo } from '../../../../test/videoActions';

const POLL_WAIT_MS = 1100;
const HD_BUTTON = 'Export MP4 · 2 credits';

async function openOptions(options) {
  const app = await openVideo(options);
  await pressButton('Export');
  return app;
}

async function startRender() {
  const app = await openOptions();
  await pressButton('Export MP4');
  return app;
}

async function startHdRender() {
  const app = await openOptions({ creditBalance: 10 });
  await selectOption('HD, 2 credits');
  await pressButton(HD_BUTTON);
  return app;
}

async function advanceLatestRender({ backend: { records } }, step) {
  const item = advanceRender(records, records.exports.at(-1).id, step);
  await advanceTime(POLL_WAIT_MS);
  return item;
}

function getPlayer() {
  return screen.getByLabelText('Your video').props.player;
}

test('a render is shown as queued, as rendering with its percentage, and then plays', async () => {
  const app = await startRender();
  expect(screen.getByLabelText('Queued, Waiting for its turn')).toBeOnTheScreen();

  await advanceLatestRender(app, { status: 'rendering', progress: 0.58 });
  expect(screen.getByLabelText('Rendering, 58%')).toBeOnTheScreen();

  const { id } = await advanceLatestRender(app, { status: 'ready' });
  expect(getPlayer()).toMatchObject({ uri: expect.stringContaining(`${id}.mp4`), playing: true });
});

test('a rendered MP4 is downloaded with the token', async () => {
  const app = await startRender();

  const { fileUrl } = await advanceLatestRender(app, { status: 'ready' });

  const download = app.backend.listRequests().find(({ path }) => fileUrl === `/media/${path.id}`);
  expect(download.userId).toBe(app.backend.records.users[0].id);
});

test('a rendered MP4 is shared as a local file', async () => {
  const app = await startRender();
  await advanceLatestRender(app, { status: 'ready' });

  await pressButton('Share');

  expect(app.device.sharedFiles).toMatchObject([
    { format: 'mp4', uri: expect.stringMatching(/^file:.*\.mp4$/) },
  ]);
});

test('Save puts a video in the photo library', async () => {
  const app = await startRender();
  await advanceLatestRender(app, { status: 'ready' });

  await pressButton(/^Save$/);

  expect(app.device.savedFiles).toMatchObject([{ format: 'mp4' }]);
});

test('a video cannot be printed', async () => {
  const app = await startRender();
  await advanceLatestRender(app, { status: 'ready' });

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
});

test('a failed download can be retried', async () => {
  const app = await startRender();
  // The thumbnail and the file.
  app.backend.dropNextResponse('downloadMedia');
  app.backend.dropNextResponse('downloadMedia');
  await advanceLatestRender(app, { status: 'ready' });
  expect(screen.getByText('The download did not finish')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getPlayer().playing).toBe(true);
});

test('offline, a video needs a connection', async () => {
  const app = await openOptions();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Export MP4' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a double tap queues one render', async () => {
  const { backend } = await openOptions();
  const button = screen.getByRole('button', { name: 'Export MP4' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(backend.records.exports).toHaveLength(1);
});

test('a subscriber sees no cost for HD', async () => {
  await openOptions({ premiumUntil: '2099-01-01T00:00:00.000Z' });

  await selectOption('HD, Included');

  expect(screen.queryByText(/credit/)).toBeNull();
});

test('too few credits for HD lead to the Store', async () => {
  const { backend } = await openOptions({ creditBalance: 1 });
  backend.failNextCall('createExport', { status: 402, code: 'insufficient_credits' });
  await selectOption(/^HD/);

  await pressButton(HD_BUTTON);
  expect(screen.getByText(/costs 2 credits and you have 1/)).toBeOnTheScreen();
  await pressButton('Open Store');

  expect(screen.getByText('Credit packs')).toBeOnTheScreen();
});

test('a failed HD render states its reason and its refund', async () => {
  const app = await startHdRender();

  await advanceLatestRender(app, { status: 'failed', error: 'render_timeout' });

  expect(screen.getByText('Your credits are refunded')).toBeOnTheScreen();
  expect(screen.getByText(/longer than 5 minutes/)).toBeOnTheScreen();
});

test('the balance returns after a failed HD render', async () => {
  const app = await startHdRender();

  await advanceLatestRender(app, { status: 'failed', error: 'render_timeout' });

  expect(screen.getByLabelText('10 credits', { includeHiddenElements: true })).toBeTruthy();
});

test('Retry starts a new render in the same quality', async () => {
  const app = await startHdRender();
  await advanceLatestRender(app, { status: 'failed' });

  await pressButton('Retry · 2 credits');

  expect(screen.getByText('Making your video')).toBeOnTheScreen();
  expect(app.backend.records.exports.at(-1)).toMatchObject({ status: 'queued', quality: 'hd' });
});

test('premium music without Premium offers the Store', async () => {
  const { backend } = await openOptions();
  backend.failNextCall('createExport', { status: 402, code: 'premium_required' });

  await pressButton('Export MP4');

  expect(screen.getByText(/This music needs Premium/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
});

test('after the user leaves, My Designs follows the render', async () => {
  const app = await startRender();
  await pressButton('Go to My Designs');

  await advanceLatestRender(app, { status: 'rendering', progress: 0.4 });

  expect(screen.getByText('Rendering 40%')).toBeOnTheScreen();
});

test('after the user leaves, a toast announces the finished render', async () => {
  const app = await startRender();
  await pressButton('Go to My Designs');

  await advanceLatestRender(app, { status: 'ready' });

  expect(screen.getByText('Your video is ready in My Designs')).toBeOnTheScreen();
});

test('polling resumes after a relaunch', async () => {
  const app = await startRender();
  await app.relaunch();
  await openTab('My Designs');

  await advanceLatestRender(app, { status: 'rendering', progress: 0.7 });

  expect(screen.getByText('Rendering 70%')).toBeOnTheScreen();
});

test('the sheet closes when another phone deletes the render', async () => {
  const { backend } = await startRender();

  removeExport(backend.records, backend.records.exports[0].id);
  await advanceTime(POLL_WAIT_MS);

  expect(screen.queryByText('Making your video')).toBeNull();
});

test('JPG on a video exports the selected scene', async () => {
  const { device } = await openVideo();
  fireEvent.press(screen.getByLabelText(/^Scene 2, /));
  await pressButton('Export');
  await selectOption('JPG');

  await pressButton('Export scene 2 as JPG');
  const canvas = screen.getByTestId('export-canvas');
  const { scenes } = canvas.find(({ props }) => props.document).props.document;
  fireEvent(canvas, 'layout');
  await advanceTime(100);

  expect(scenes).toMatchObject([{ id: 'scene-2' }]);
  expect(device.capturedImages).toMatchObject([{ format: 'jpg' }]);
});
