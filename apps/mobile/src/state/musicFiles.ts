import type { FileStorage } from '../services/types';
import { listVisibleDrafts } from './draftStore';
import { convertUrlToFileName, findOrDownloadFile } from './localFiles';
import { handlePrefetchError } from './prefetchError';
import { queryKeys } from './queryKeys';
import type { SyncDependencies } from './sync/syncDependencies';

type MusicDependencies = Pick<SyncDependencies, 'api' | 'drafts' | 'queryClient'> & {
  files: FileStorage;
};

/** `url` contains a hash of the audio, so a stored copy is never outdated. Accounts share it. */
function getMusicPath(url: string): string {
  return `music/${convertUrlToFileName(url)}`;
}

/** Returns the URI of the track's file in the document directory, after downloading it once. */
export function loadMusicUri(
  dependencies: Pick<MusicDependencies, 'api' | 'files'>,
  url: string,
): Promise<string> {
  return findOrDownloadFile(dependencies, url, getMusicPath(url));
}

/**
 * Returns a function that downloads the drafts' tracks and caches the list that names them. It
 * resolves with false if there was nothing to do.
 */
export function createMusicPrefetcher(dependencies: MusicDependencies): () => Promise<boolean> {
  const { api, drafts, queryClient } = dependencies;
  /** The tracks that are on the phone, or that the server lacked or refused since launch. */
  const settledTrackIds = new Set<string>();

  return async () => {
    const trackIds = listVisibleDrafts(drafts.getState().records)
      .flatMap(({ design }) => design.musicTrackId ?? [])
      .filter((trackId) => !settledTrackIds.has(trackId));
    if (trackIds.length === 0) {
      return false;
    }
    const { items: tracks } = await api.listMusicTracks();
    queryClient.setQueryData(queryKeys.musicTracks, tracks);
    for (const { url } of tracks.filter(({ id }) => trackIds.includes(id))) {
      await loadMusicUri(dependencies, url).catch(handlePrefetchError);
    }
    trackIds.forEach((trackId) => settledTrackIds.add(trackId));
    return true;
  };
}
