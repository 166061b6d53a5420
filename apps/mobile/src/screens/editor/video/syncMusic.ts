import type { Audio } from '../../../services/types';
import type { PlaybackState, PlaybackStore } from './playbackStore';

/** A smaller difference between sound and picture goes unnoticed. */
const MAX_UNCORRECTED_DRIFT_SEC = 0.1;
/** Up to here the picture follows the sound, because a seek is audible and itself takes time. */
const MAX_PICTURE_CORRECTION_SEC = 0.5;
/** As in the MP4. */
const FADE_OUT_SEC = 1;

export type MusicClip = { uri: string; startSec: number; durationSec: number };

function isAudible({ status, isMuted }: PlaybackState): boolean {
  return status === 'playing' && !isMuted;
}

/** Plays `clip` whenever the video plays. Returns a function that releases the player. */
export function syncMusic(audio: Audio, playbackStore: PlaybackStore, clip: MusicClip): () => void {
  const { getPositionSec, correctPosition } = playbackStore.getState();
  const player = audio.createPlayer(clip.uri, { onProgress: correctDrift });

  function updateVolume(): void {
    const remainingSec = Math.max(0, clip.durationSec - getPositionSec());
    player.setVolume(Math.min(1, remainingSec / FADE_OUT_SEC));
  }

  function playFromPlayhead(): void {
    updateVolume();
    player.playFrom(clip.startSec + getPositionSec());
  }

  function correctDrift(musicPositionSec: number): void {
    if (!isAudible(playbackStore.getState())) {
      return;
    }
    const positionSec = musicPositionSec - clip.startSec;
    const driftSec = Math.abs(positionSec - getPositionSec());
    if (driftSec > MAX_PICTURE_CORRECTION_SEC) {
      playFromPlayhead();
    } else if (driftSec > MAX_UNCORRECTED_DRIFT_SEC) {
      correctPosition(positionSec);
    }
    updateVolume();
  }

  if (isAudible(playbackStore.getState())) {
    playFromPlayhead();
  }
  const unsubscribe = playbackStore.subscribe((state, previous) => {
    if (isAudible(state) && !isAudible(previous)) {
      playFromPlayhead();
    } else if (!isAudible(state) && isAudible(previous)) {
      player.pause();
    }
  });
  return () => {
    unsubscribe();
    player.release();
  };
}
