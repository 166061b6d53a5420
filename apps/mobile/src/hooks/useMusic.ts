import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MusicTrack } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { throwStorageError } from '../state/storageError';
import { useAccount, useServices } from './useAppContext';

export function useMusicTracks(): UseQueryResult<MusicTrack[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.musicTracks,
    queryFn: async () => (await api.listMusicTracks()).items,
  });
}

/** `url` contains a hash of the audio, so a stored copy is never outdated. Accounts share it. */
function getMusicPath(url: string): string {
  return `music/${url.replace(/[^\w.-]/g, '_')}`;
}

/** Returns the URI of the track's file in the document directory, after downloading it once. */
export function useMusicUri(track: MusicTrack | undefined): UseQueryResult<string> {
  const { api } = useAccount();
  const { files } = useServices();

  async function findOrDownload(url: string): Promise<string> {
    const path = getMusicPath(url);
    const uri = await files.findFileUri(path);
    if (uri) {
      return uri;
    }
    const bytes = new Uint8Array(await api.downloadFile(url));
    return files.writeFile(path, bytes).catch(throwStorageError);
  }

  return useQuery({
    queryKey: queryKeys.musicFile(track?.url),
    queryFn: track ? () => findOrDownload(track.url) : skipToken,
    staleTime: Infinity,
    // The file may be on the phone already; if not, the download is repeated on reconnect.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    // A URI is valid for one launch only.
    meta: { isPersisted: false },
  });
}
