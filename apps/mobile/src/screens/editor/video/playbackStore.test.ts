import { makeMutable } from 'react-native-reanimated';

import { createFakeAudio } from '../../../../test/fakeAudio';
import { buildVideoDesign } from '../../../../test/videoFixtures';
import { createEditorStore } from '../editorStore';
import { createPlaybackStore } from './playbackStore';
import { syncMusic } from './syncMusic';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Two scenes of 5 seconds. The music starts 20 seconds into its track. */
function createPlayback() {
  const editorStore = createEditorStore(buildVideoDesign());
  const store = createPlaybackStore(editorStore, makeMutable(0));
  const players = new Set();
  function attachMusic() {
    const clip = { uri: 'file:///track.m4a', startSec: 20, durationSec: 10 };
    const detach = syncMusic(createFakeAudio(players), store, clip);
    return { player: [...players][0], detach };
  }
  return { editorStore, store, players, attachMusic, ...store.getState() };
}

test('pausing selects the scene at the playhead', () => {
  const { editorStore, play, pause } = createPlayback();
  play();
  jest.advanceTimersByTime(6000);

  pause();

  expect(editorStore.getState().sceneIndex).toBe(1);
});

test('playing resumes where it paused', () => {
  const { play, pause, getPositionSec } = createPlayback();
  play();
  jest.advanceTimersByTime(2000);
  pause();
  jest.advanceTimersByTime(5000);

  play();
  jest.advanceTimersByTime(1000);

  expect(getPositionSec()).toBeCloseTo(3);
});

test('the shared playhead advances 30 frames a second', () => {
  const { play, playhead } = createPlayback();

  play();
  jest.advanceTimersByTime(2000);

  expect(Math.abs(playhead.get() - 60)).toBeLessThan(1);
});

test('the video rewinds at its end', () => {
  const { store, play, getPositionSec } = createPlayback();

  play();
  jest.advanceTimersByTime(10_001);

  expect([store.getState().status, getPositionSec()]).toEqual(['ended', 0]);
});

test('a range pauses at its last frame', () => {
  const { store, playRange, getPositionSec } = createPlayback();

  playRange(120, 180);
  jest.advanceTimersByTime(5000);

  expect([store.getState().status, getPositionSec()]).toEqual(['paused', 6]);
});

test('the video does not end while the scrubber is held', () => {
  const { store, play, startScrubbing } = createPlayback();
  play();

  startScrubbing();
  jest.advanceTimersByTime(11_000);

  expect(store.getState().status).toBe('scrubbing');
});

test('the music plays from its trim start plus the position of a seek', () => {
  const { seek, play, attachMusic } = createPlayback();
  const { player } = attachMusic();

  seek(90);
  play();

  expect(player).toMatchObject({ isPlaying: true, positionSec: 23 });
});

test('music that arrives late joins at the playhead', () => {
  const { play, attachMusic } = createPlayback();
  play();
  jest.advanceTimersByTime(4000);

  const { player } = attachMusic();

  expect(player.positionSec).toBeCloseTo(24);
});

test('music that buffered for long is moved to the playhead', () => {
  const { play, attachMusic } = createPlayback();
  const { player } = attachMusic();
  play();
  jest.advanceTimersByTime(2000);

  player.listener.onProgress(20.1);

  expect(player.positionSec).toBeCloseTo(22);
});

test('the picture follows music that is slightly late', () => {
  const { play, attachMusic, getPositionSec } = createPlayback();
  const { player } = attachMusic();
  play();
  jest.advanceTimersByTime(1000);

  player.listener.onProgress(20.75);

  expect(getPositionSec()).toBeCloseTo(0.75);
  expect(player.positionSec).toBe(20);
});

test('the music fades out in the last second', () => {
  const { play, attachMusic } = createPlayback();
  const { player } = attachMusic();
  play();
  jest.advanceTimersByTime(9750);

  player.listener.onProgress(29.75);

  expect(player.volume).toBeCloseTo(0.25);
});

test.each(['pause', 'startScrubbing', 'toggleSound'])('%s stops the music', (actionName) => {
  const playback = createPlayback();
  const { player } = playback.attachMusic();
  playback.play();

  playback[actionName]();

  expect(player.isPlaying).toBe(false);
});

test('unmuted music rejoins at the playhead', () => {
  const { play, toggleSound, attachMusic } = createPlayback();
  const { player } = attachMusic();
  toggleSound();
  play();
  jest.advanceTimersByTime(3000);

  toggleSound();

  expect(player.positionSec).toBeCloseTo(23);
});
