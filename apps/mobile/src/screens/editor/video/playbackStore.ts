import { FRAMES_PER_SECOND, getSceneIndex, type Timeline } from '@toran/design';
import { Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import { getTimeline } from '../../../components/video/getTimeline';
import type { EditorStore } from '../editorStore';

/** Unless it is `playing` or `scrubbing`, the stage shows the selected scene for editing. */
export type PlaybackStatus = 'paused' | 'playing' | 'scrubbing' | 'ended';

export type PlaybackState = {
  status: PlaybackStatus;
  isMuted: boolean;
  /** In frames. The UI thread advances it, so React does not render for a frame. */
  playhead: SharedValue<number>;
  /** Follows the same clock as `playhead`, without waiting for the UI thread. */
  getPositionSec: () => number;
  /** Plays from the playhead to the end, and then rewinds. */
  play: () => void;
  playRange: (startFrame: number, endFrame: number) => void;
  /** Selects the scene at the playhead. Does nothing unless the video is playing. */
  pause: () => void;
  startScrubbing: () => void;
  /** Pauses at `frameIndex`, and selects its scene. */
  seek: (frameIndex: number) => void;
  /** Continues playing from `positionSec`. */
  correctPosition: (positionSec: number) => void;
  /** Stops, and moves the playhead into the editor's selected scene unless it is there. */
  followEditor: () => void;
  toggleSound: () => void;
};

export type PlaybackStore = StoreApi<PlaybackState>;

const FRAME_DURATION_MS = 1000 / FRAMES_PER_SECOND;

export function isPreviewShown({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'scrubbing';
}

export function createPlaybackStore(
  editorStore: EditorStore,
  playhead: SharedValue<number>,
): PlaybackStore {
  /** The playhead moves from `startFrame` to `endFrame`, which are equal while it rests. */
  let clock = { startFrame: 0, endFrame: 0, startTimeMs: 0 };
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function getCurrentTimeline(): Timeline {
    return getTimeline(editorStore.getState().design.layersJson);
  }

  function getFrame(): number {
    const elapsedFrames = (performance.now() - clock.startTimeMs) / FRAME_DURATION_MS;
    return Math.min(clock.startFrame + elapsedFrames, clock.endFrame);
  }

  return createStore<PlaybackState>()((set, get) => {
    function setClock(startFrame: number, endFrame: number): void {
      clearTimeout(endTimer);
      clock = { startFrame, endFrame, startTimeMs: performance.now() };
      playhead.set(startFrame);
    }

    function startClock(startFrame: number, endFrame: number): void {
      setClock(startFrame, endFrame);
      const duration = Math.max(0, endFrame - startFrame) * FRAME_DURATION_MS;
      // The motion is the content that the user asked to see, so it is never reduced.
      const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
      playhead.set(withTiming(endFrame, timing));
      endTimer = setTimeout(finishPlaying, duration);
    }

    function finishPlaying(): void {
      if (clock.endFrame < getCurrentTimeline().frameCount) {
        seek(clock.endFrame);
      } else {
        seek(0);
        set({ status: 'ended' });
      }
    }

    function stopAt(frameIndex: number): void {
      setClock(frameIndex, frameIndex);
      set({ status: 'paused' });
    }

    function seek(frameIndex: number): void {
      stopAt(frameIndex);
      editorStore.getState().selectScene(getSceneIndex(getCurrentTimeline(), frameIndex));
    }

    function playRange(startFrame: number, endFrame: number): void {
      stopAt(startFrame);
      startClock(startFrame, endFrame);
      set({ status: 'playing' });
    }

    return {
      status: 'paused',
      isMuted: false,
      playhead,
      getPositionSec: () => getFrame() / FRAMES_PER_SECOND,
      play: () => playRange(getFrame(), getCurrentTimeline().frameCount),
      playRange,
      pause: () => {
        if (get().status === 'playing') {
          seek(Math.min(getFrame(), getCurrentTimeline().frameCount - 1));
        }
      },
      startScrubbing: () => {
        clearTimeout(endTimer);
        set({ status: 'scrubbing' });
      },
      seek,
      correctPosition: (positionSec) =>
        startClock(Math.max(0, positionSec * FRAMES_PER_SECOND), clock.endFrame),
      followEditor: () => {
        const { startFrame, endFrame } =
          getCurrentTimeline().scenes[editorStore.getState().sceneIndex]!;
        const frame = getFrame();
        stopAt(frame >= startFrame && frame < endFrame ? frame : startFrame);
      },
      toggleSound: () => set({ isMuted: !get().isMuted }),
    };
  });
}
