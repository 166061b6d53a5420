import { FRAMES_PER_SECOND, getSceneIndex } from '@toran/design';
import { createContext, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { getTimeline } from '../../../components/video/getTimeline';
import { useRequiredContext } from '../../../hooks/useAppContext';
import { useEditor } from '../useEditor';
import { isPreviewShown, type PlaybackState, type PlaybackStore } from './playbackStore';

export const PlaybackContext = createContext<PlaybackStore | null>(null);

export function usePlaybackStore(): PlaybackStore {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}

export function usePlayback<TValue>(select: (state: PlaybackState) => TValue): TValue {
  return useStore(usePlaybackStore(), select);
}

/** Renders when the result of the worklet `select` changes, not for each frame. */
function usePlayheadValue(select: (frameIndex: number) => number): number {
  const playhead = usePlayback((state) => state.playhead);
  const [value, setValue] = useState(0);
  useAnimatedReaction(
    () => select(playhead.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setValue, current);
      }
    },
  );
  return value;
}

export function useElapsedSec(): number {
  return usePlayheadValue((frameIndex) => {
    'worklet';
    return Math.floor(frameIndex / FRAMES_PER_SECOND);
  });
}

/** Returns the index of the scene on the stage: the playing one, or else the selected one. */
export function useShownSceneIndex(): number {
  const timeline = useEditor((state) => getTimeline(state.design.layersJson));
  const selectedIndex = useEditor((state) => state.sceneIndex);
  const playingIndex = usePlayheadValue((frameIndex) => {
    'worklet';
    return getSceneIndex(timeline, frameIndex);
  });
  return usePlayback(isPreviewShown) ? playingIndex : selectedIndex;
}
