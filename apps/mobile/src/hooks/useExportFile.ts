import { useQuery } from '@tanstack/react-query';
import { parseMediaPath } from '@toran/design';
import { useState } from 'react';

import type { Export } from '../api/types';
import { LOCAL_FILE_QUERY_OPTIONS } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

export type ExportFileState =
  | { status: 'loaded'; uri: string }
  /** `progress` is from 0 to 1. */
  | { status: 'loading'; progress: number }
  | { status: 'failed'; error: Error; retry: () => void };

/** A card that scrolls back into view within this time shows its picture on its first render. */
const THUMBNAIL_CACHE_TIME_MS = 60_000;

/** Returns the local file of a ready export, after downloading it if necessary. */
export function useExportFile(item: Export): ExportFileState {
  const { exports } = useAccount();
  const [progress, setProgress] = useState(0);
  const { data, error, isFetching, refetch } = useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    retry: false,
    queryKey: queryKeys.exportFile(item.id),
    // A file that no sheet shows can be trimmed.
    gcTime: 0,
    queryFn: () => {
      setProgress(0);
      return exports.getState().loadFileUri(item, setProgress);
    },
  });
  if (data !== undefined) {
    return { status: 'loaded', uri: data };
  }
  return error && !isFetching
    ? { status: 'failed', error, retry: () => void refetch() }
    : { status: 'loading', progress };
}

/** Returns the server's small picture of `item`, or else a poster's own file if the phone has it. */
export function useExportThumbnailUri(item: Export): string | null {
  const { exports, imageFiles } = useAccount();
  const { thumbnailUrl } = item;

  async function findPosterUri(): Promise<string | null> {
    return item.format === 'mp4' ? null : exports.getState().findFileUri(item);
  }

  async function loadThumbnailUri(url: string): Promise<string> {
    try {
      return await imageFiles.loadUri(parseMediaPath(url));
    } catch (error) {
      const posterUri = await findPosterUri();
      if (posterUri === null) {
        throw error;
      }
      return posterUri;
    }
  }

  const { data } = useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    retry: false,
    queryKey: queryKeys.exportThumbnail(item.id, thumbnailUrl),
    gcTime: THUMBNAIL_CACHE_TIME_MS,
    queryFn: () => (thumbnailUrl === null ? findPosterUri() : loadThumbnailUri(thumbnailUrl)),
  });
  return data ?? null;
}
