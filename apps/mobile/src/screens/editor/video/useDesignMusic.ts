import { getVideoDuration } from '@toran/design';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { MusicTrack } from '../../../api/types';
import { hasLoadFailed } from '../../../components/structure/LoadFailure';
import { useServices } from '../../../hooks/useAppContext';
import { useMusicTracks, useMusicUri } from '../../../hooks/useMusic';
import { showToast } from '../../../state/toastStore';
import { useEditor } from '../useEditor';
import type { PlaybackStore } from './playbackStore';
import { syncMusic } from './syncMusic';

export type DesignMusic = {
  /** `removed` means that the server's list has no track with the design's id. */
  status: 'none' | 'downloading' | 'unavailable' | 'removed' | 'ready';
  track: MusicTrack | undefined;
  uri: string | undefined;
  startSec: number;
  retry: () => void;
};

/** Returns the design's track, and keeps its file on the phone. */
export function useDesignMusic(): DesignMusic {
  const music = useEditor((state) => state.design.layersJson.video?.music);
  const tracksQuery = useMusicTracks();
  const track = tracksQuery.data?.find(({ id }) => id === music?.trackId);
  const uriQuery = useMusicUri(track);
  const query = track ? uriQuery : tracksQuery;

  function getStatus(): DesignMusic['status'] {
    if (!music) {
      return 'none';
    }
    if (uriQuery.data) {
      return 'ready';
    }
    if (query.isFetching) {
      return 'downloading';
    }
    return hasLoadFailed(query) || query.isPaused ? 'unavailable' : 'removed';
  }

  const startSec = music?.startSec ?? 0;
  const retry = (): void => void query.refetch();
  return { status: getStatus(), track, uri: uriQuery.data, startSec, retry };
}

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
