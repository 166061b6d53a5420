import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { reportError } from './crashReporting';
import type { Audio, AudioListener, AudioPlayer } from './types';

const UPDATE_INTERVAL_MS = 200;
/** By default, iOS may seek to a position far from the requested one. */
const SEEK_TOLERANCE_MS = 0;

function createPlayer(uri: string, listener: AudioListener): AudioPlayer {
  const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
  const modeChange = setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: 'doNotMix',
  }).catch(reportError);
  /** Each `playFrom`, `pause` and `release` supersedes a start that is still seeking. */
  let commandCount = 0;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error || status.didJustFinish) {
      listener.onEnd?.();
    } else if (status.playing && status.isLoaded && !status.isBuffering) {
      // `status.currentTime` is outdated when the JavaScript thread was busy.
      listener.onProgress?.(player.currentTime);
    }
  });

  async function seekAndPlay(positionSec: number): Promise<void> {
    const commandNumber = ++commandCount;
    await modeChange;
    if (commandNumber === commandCount) {
      await player.seekTo(positionSec, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
    }
    if (commandNumber === commandCount) {
      player.play();
    }
  }

  function pause(): void {
    commandCount += 1;
    player.pause();
  }

  return {
    playFrom: (positionSec) => void seekAndPlay(positionSec).catch(reportError),
    pause,
    setVolume(volume) {
      player.volume = volume;
    },
    release() {
      pause();
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}

export const audio: Audio = { createPlayer };
