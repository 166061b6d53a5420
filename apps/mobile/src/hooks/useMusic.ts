import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MusicTrack } from '../api/types';
import { loadMusicUri } from '../state/musicFiles';
import { LOCAL_FILE_QUERY_OPTIONS } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { useAccount, useServices } from './useAppContext';

export function useMusicTracks(): UseQueryResult<MusicTrack[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.musicTracks,
    queryFn: async () => (await api.listMusicTracks()).items,
  });
}

/** Returns the URI of the track's file in the document directory, after downloading it once. */
export function useMusicUri(track: MusicTrack | undefined): UseQueryResult<string> {
  const { api } = useAccount();
  const { files } = useServices();

  return useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: queryKeys.musicFile(track?.url),
    queryFn: track ? () => loadMusicUri({ api, files }, track.url) : skipToken,
    retry: false,
  });
}
