import { useNavigation } from '@react-navigation/native';
import { FRAMES_PER_SECOND, getSceneIndex } from '@toran/design';
import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { getTimeline } from '../../../components/video/getTimeline';
import { useRequiredContext } from '../../../hooks/useAppContext';
import { hasOpenPanel } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';
import {
  createPlaybackStore,
  isPreviewShown,
  type PlaybackState,
  type PlaybackStore,
} from './playbackStore';

export const PlaybackContext = createContext<PlaybackStore | null>(null);

export function usePlaybackStore(): PlaybackStore {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}

export function usePlayback<TValue>(select: (state: PlaybackState) => TValue): TValue {
  return useStore(usePlaybackStore(), select);
}

/** Returns a store that stops on each edit, and when the user leaves the screen or the app. */
export function useNewPlaybackStore(): PlaybackStore {
  const navigation = useNavigation();
  const editorStore = useEditorStore();
  const playhead = useSharedValue(0);
  const [playbackStore] = useState(() => createPlaybackStore(editorStore, playhead));

  useEffect(() => {
    const { pause, followEditor } = playbackStore.getState();
    const unsubscribeFromEditor = editorStore.subscribe((state, previous) => {
      const hasChanged =
        state.design !== previous.design || state.sceneIndex !== previous.sceneIndex;
      // An open panel hides the player, so a keystroke need not build a timeline.
      if (hasOpenPanel(state) !== hasOpenPanel(previous) || (hasChanged && !hasOpenPanel(state))) {
        followEditor();
      }
    });
    const unsubscribeFromBlur = navigation.addListener('blur', pause);
    const appStateSubscription = AppState.addEventListener('change', pause);
    return () => {
      unsubscribeFromEditor();
      unsubscribeFromBlur();
      appStateSubscription.remove();
      pause();
    };
  }, [editorStore, navigation, playbackStore]);

  return playbackStore;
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
