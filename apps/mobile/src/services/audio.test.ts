import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audio } from './audio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

function createPlayerWithMock(listener = {}) {
  const nativePlayer = {
    currentTime: 12,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    seekTo: jest.fn(async () => {}),
    play: jest.fn(),
    pause: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const player = audio.createPlayer('file:///track.m4a', listener);
  return { player, nativePlayer, emitStatus: nativePlayer.addListener.mock.calls[0][1] };
}

function flushPromises() {
  return new Promise(setImmediate);
}

test('a player sounds in silent mode, but not in the background', () => {
  createPlayerWithMock();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: false }),
  );
});

test('playFrom seeks exactly, then plays', async () => {
  const { player, nativePlayer } = createPlayerWithMock();

  player.playFrom(10);
  await flushPromises();

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(10, 0, 0);
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('a pause during the seek cancels the start', async () => {
  const { player, nativePlayer } = createPlayerWithMock();
  nativePlayer.seekTo.mockImplementation(async () => player.pause());

  player.playFrom(10);
  await flushPromises();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('progress is reported only once buffering has ended', () => {
  const onProgress = jest.fn();
  const { emitStatus } = createPlayerWithMock({ onProgress });

  emitStatus({ playing: true, isLoaded: true, isBuffering: true });
  emitStatus({ playing: true, isLoaded: true, isBuffering: false });

  expect(onProgress.mock.calls).toEqual([[12]]);
});
