import type { MusicTrack } from '../../../api/types';
import { hasLoadFailed } from '../../../components/structure/LoadFailure';
import { useMusicTracks, useMusicUri } from '../../../hooks/useMusic';
import { useEditor } from '../useEditor';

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
