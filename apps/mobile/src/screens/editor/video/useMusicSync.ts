import { getVideoDuration } from '@toran/design';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useAppContext';
import { showToast } from '../../../state/toastStore';
import { useEditor } from '../useEditor';
import type { PlaybackStore } from './playbackStore';
import { syncMusic } from './syncMusic';
import { useDesignMusic } from './useDesignMusic';

/** Plays the design's music with the video, or says once why the preview is silent. */
export function useMusicSync(playbackStore: PlaybackStore): void {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { status, uri, startSec } = useDesignMusic();
  const durationSec = useEditor((state) => getVideoDuration(state.design.layersJson));
  useEffect(
    () => (uri ? syncMusic(audio, playbackStore, { uri, startSec, durationSec }) : undefined),
    [audio, playbackStore, uri, startSec, durationSec],
  );

  useEffect(() => {
    if (status !== 'unavailable') {
      return undefined;
    }
    const unsubscribe = playbackStore.subscribe((playback) => {
      if (playback.status === 'playing') {
        showToast(t('video.music.silentPreview'), 'info');
        unsubscribe();
      }
    });
    return unsubscribe;
  }, [playbackStore, status, t]);
}
