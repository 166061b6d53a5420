import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { hasOpenPanel } from '../editorStore';
import { useEditorStore } from '../useEditor';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';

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
