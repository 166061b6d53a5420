import { act, fireEvent, screen } from '@testing-library/react-native';
import { getVideoDuration } from '@toran/design';
import { AppState } from 'react-native';

import { dragGesture, selectLayer } from '../../../../test/editorActions';
import { openTab, pressButton, selectOption } from '../../../../test/formActions';
import { advanceTime } from '../../../../test/renderApp';
import { adjustValue, openVideo, readStoredVideo, showVideo } from '../../../../test/videoActions';

const MUSIC = { trackId: 'dhol-dhamaka', startSec: 10 };

async function openMusicSheet() {
  await openTab('Music');
  await pressButton(/^(Add|Change) music$/);
}

async function moveToBackground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('background')));
}

beforeEach(() => AppState.addEventListener.mockClear());

function isPlaying() {
  return screen.queryByRole('button', { name: 'Pause' }) !== null;
}

function listAudiblePlayers({ device }) {
  return [...device.audioPlayers].filter((player) => player.isPlaying);
}

async function readSceneIds(app) {
  return (await readStoredVideo(app)).layersJson.scenes.map(({ id }) => id);
}

test('Play starts the music at its trim start, from a file on the phone', async () => {
  const app = await openVideo({ music: MUSIC });

  await pressButton('Play');

  const [player] = listAudiblePlayers(app);
  expect(player.uri).toMatch(/^file:.*dhol-dhamaka.*\.m4a$/);
  expect(player.positionSec).toBeCloseTo(10);
});

test('Replay is offered at the end', async () => {
  await openVideo({ durationSec: 5 });

  await pressButton('Play');
  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
});

test.each([
  ['the Export sheet opens', () => pressButton('Export')],
  ['the music sheet opens', openMusicSheet],
  ['another screen opens', (app) => app.navigate('Store')],
  ['the app goes to the background', moveToBackground],
])('playback stops when %s', async (_, interrupt) => {
  const app = await openVideo({ music: MUSIC });
  await pressButton('Play');

  await interrupt(app);

  expect(listAudiblePlayers(app)).toEqual([]);
});

test('leaving the editor releases the audio player', async () => {
  const app = await openVideo({ music: MUSIC });

  await pressButton('Back');

  expect(app.device.audioPlayers.size).toBe(0);
});

test('a screen reader moves the playhead by a second', async () => {
  await openVideo();

  await adjustValue('Position in the video', 'increment');
  await advanceTime(50);

  expect(screen.getByLabelText('Position in the video')).toHaveAccessibilityValue({
    text: '0:01 of 0:10',
  });
});

test('only the scene at the playhead and the next one are mounted', async () => {
  await openVideo({ sceneCount: 4 });
  fireEvent(screen.getByTestId('video-stage'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });

  await pressButton('Play');
  await advanceTime(4500);

  const scenes = screen.getAllByTestId(/^scene-/, { includeHiddenElements: true });
  expect(scenes.map(({ props }) => props.testID)).toEqual(['scene-scene-2', 'scene-scene-3']);
});

test('Text edits the selected scene only', async () => {
  const app = await openVideo();
  await openTab(/^Scene 2/);

  await pressButton('Text');
  fireEvent.changeText(screen.getAllByLabelText('Headline').at(-1), 'Open on Sunday');

  const { scenes } = (await readStoredVideo(app)).layersJson;
  const hasText = ({ layers }) => layers.some(({ text }) => text === 'Open on Sunday');
  expect(scenes.map(hasText)).toEqual([false, true]);
});

test('a layer of the paused scene opens its tools', async () => {
  await openVideo();

  await selectLayer(/^Text:/);

  expect(screen.getByRole('tab', { name: 'Font' })).toBeOnTheScreen();
});

test('a new scene follows the selected one and is selected', async () => {
  const app = await openVideo();

  await pressButton('Add scene');

  expect(await readSceneIds(app)).toEqual(['scene-1', expect.any(String), 'scene-2']);
  expect(screen.getByRole('tab', { name: /^Scene 2/ })).toBeSelected();
});

test.each([
  ['Duplicate', ['scene-1', expect.any(String), 'scene-2']],
  ['Move later', ['scene-2', 'scene-1']],
  ['Delete scene', ['scene-2']],
])('"%s" applies to the selected scene', async (optionName, expectedIds) => {
  const app = await openVideo();

  await openTab(/^Scene 1/);
  await pressButton(optionName);

  expect(await readSceneIds(app)).toEqual(expectedIds);
});

test('the only scene cannot be deleted, and the sheet says why', async () => {
  await openVideo({ sceneCount: 1 });

  await openTab(/^Scene 1/);

  expect(screen.queryByRole('button', { name: 'Delete scene' })).toBeNull();
  expect(screen.getByText(/needs at least one scene/)).toBeOnTheScreen();
});

test('an eleventh scene is refused with the limit', async () => {
  await openVideo({ sceneCount: 10 });

  await pressButton('Add scene');

  expect(screen.getByText(/up to 10 scenes/)).toBeOnTheScreen();
});

test('choosing a transition stores it', async () => {
  const app = await openVideo();

  await selectOption('Wipe');

  expect((await readStoredVideo(app)).layersJson.video.transition).toBe('wipe');
});

test('choosing a transition plays it', async () => {
  await openVideo();

  await selectOption('Wipe');

  expect(isPlaying()).toBe(true);
});

test('choosing an effect stores its particles', async () => {
  const app = await openVideo();

  await openTab('Effects');
  await selectOption('Petals');

  expect((await readStoredVideo(app)).layersJson.video.particles).toBe('petals');
});

test('an edit stops the playback', async () => {
  await openVideo();
  await pressButton('Play');

  await openTab('Duration');
  await adjustValue('Duration', 'increment');

  expect(isPlaying()).toBe(false);
});

test('the shortest video of five scenes says how to shorten it further', async () => {
  await openVideo({ sceneCount: 5, durationSec: 5 });

  await openTab('Duration');

  expect(
    screen.getByText('5 scenes need at least 6 seconds. Delete one for a shorter video.'),
  ).toBeOnTheScreen();
});

test('a longer duration moves the trim start back to fit the track', async () => {
  const app = await openVideo({ music: { ...MUSIC, startSec: 38 } });

  await openTab('Duration');
  await adjustValue('Duration', 'increment');

  const { layersJson } = await readStoredVideo(app);
  expect([getVideoDuration(layersJson), layersJson.video.music.startSec]).toEqual([11, 37]);
});

test.each([
  ['Temple Dawn', 'temple-dawn', { trackId: 'temple-dawn', startSec: 0 }],
  ['No music', null, null],
])('choosing "%s" sets the music and musicTrackId', async (name, musicTrackId, music) => {
  const app = await openVideo({ music: MUSIC });

  await openMusicSheet();
  await selectOption(name);

  expect(await readStoredVideo(app)).toMatchObject({
    musicTrackId,
    layersJson: { video: { music } },
  });
});

test('anyone can listen to a premium track', async () => {
  const app = await openVideo();
  await openMusicSheet();

  await pressButton('Listen to Shubh Vivah');

  expect(listAudiblePlayers(app)).toMatchObject([{ uri: expect.stringContaining('shubh-vivah') }]);
});

test('closing the music sheet stops its track', async () => {
  const app = await openVideo();
  await openMusicSheet();
  await pressButton('Listen to Shubh Vivah');

  await pressButton('Close');

  expect(listAudiblePlayers(app)).toEqual([]);
});

test('a locked track leads to the Store and is not chosen', async () => {
  const app = await openVideo();
  await openMusicSheet();

  await pressButton('Shubh Vivah, needs Premium');

  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect((await readStoredVideo(app)).musicTrackId).toBeNull();
});

test('a subscriber can choose a premium track', async () => {
  const app = await openVideo({ premiumUntil: '2099-01-01T00:00:00.000Z' });

  await openMusicSheet();
  await selectOption('Shubh Vivah');

  expect((await readStoredVideo(app)).musicTrackId).toBe('shubh-vivah');
});

test('a drag of the trim window is one undo step', async () => {
  const app = await openVideo({ music: MUSIC });
  await openTab('Music');
  // 5 points for each of the track's 48 seconds.
  fireEvent(screen.getByLabelText('Music start'), 'layout', {
    nativeEvent: { layout: { width: 240 } },
  });
  await advanceTime();

  await dragGesture('trim', 60, 0);
  expect((await readStoredVideo(app)).layersJson.video.music.startSec).toBe(22);

  await pressButton('Undo');
  expect((await readStoredVideo(app)).layersJson.video.music.startSec).toBe(10);
});

test('the trim start moves without a gesture', async () => {
  await openVideo({ music: MUSIC });
  await openTab('Music');

  await pressButton('Start the music later');

  expect(screen.getByText('Starts at 0:11. Drag to trim.')).toBeOnTheScreen();
});

test("a design's track plays offline after a relaunch", async () => {
  const app = await openVideo({ music: MUSIC });
  await app.setOnline(false);
  await app.relaunch();
  await showVideo(app);

  await pressButton('Play');

  expect(listAudiblePlayers(app)).toHaveLength(1);
});

test('offline without the track, the preview plays and says that it is silent', async () => {
  const app = await openVideo({ music: MUSIC });
  await app.setOnline(false);
  await openMusicSheet();
  await selectOption('Temple Dawn');

  await pressButton('Play');

  expect(isPlaying()).toBe(true);
  expect(screen.getByText(/the preview is silent/)).toBeOnTheScreen();
});

test('Brand leads to the toggle of the overlay', async () => {
  const app = await openVideo();

  await pressButton('Brand');
  fireEvent.press(screen.getByRole('switch', { name: 'Show brand' }));

  expect((await readStoredVideo(app)).layersJson.brandOverlay.isVisible).toBe(false);
});
