import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { MusicTrack } from '../../../api/types';
import { useServices } from '../../../hooks/useAppContext';
import { useMusicUri } from '../../../hooks/useMusic';

export type TrackPreviewStatus = 'idle' | 'loading' | 'playing' | 'failed';

export type TrackPreview = {
  getStatus: (track: MusicTrack) => TrackPreviewStatus;
  /** Why the track with the status `failed` did not download. */
  error: Error | null;
  toggleTrack: (track: MusicTrack) => void;
};

/** Plays one track at a time, while `isEnabled` and the app is in the foreground. */
export function useTrackPreview(isEnabled: boolean): TrackPreview {
  const { audio } = useServices();
  const [currentTrack, setCurrentTrack] = useState<MusicTrack>();
  if (currentTrack && !isEnabled) {
    setCurrentTrack(undefined);
  }
  const { data: uri, error, isFetching, refetch } = useMusicUri(currentTrack);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setCurrentTrack(undefined));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!uri) {
      return undefined;
    }
    const player = audio.createPlayer(uri, { onEnd: () => setCurrentTrack(undefined) });
    player.playFrom(0);
    return player.release;
  }, [audio, uri]);

  function getStatus(track: MusicTrack): TrackPreviewStatus {
    if (track.id !== currentTrack?.id) {
      return 'idle';
    }
    if (uri) {
      return 'playing';
    }
    return error && !isFetching ? 'failed' : 'loading';
  }

  function toggleTrack(track: MusicTrack): void {
    const status = getStatus(track);
    if (status === 'failed') {
      void refetch();
    } else {
      setCurrentTrack(status === 'idle' ? track : undefined);
    }
  }

  return { getStatus, error, toggleTrack };
}
