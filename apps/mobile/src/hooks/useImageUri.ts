import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ImageSource } from '@toran/design';

import type { ImageFiles } from '../state/imageFiles';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

export const LOCAL_FILE_QUERY_OPTIONS = {
  staleTime: Infinity,
  // The file may be on the phone already; if not, the download is repeated on reconnect.
  networkMode: 'always',
  refetchOnReconnect: true,
  // A URI is valid for one launch only.
  meta: { isPersisted: false },
} as const;

export function getImageUriOptions(
  imageFiles: ImageFiles,
  source: ImageSource,
): ReturnType<typeof queryOptions<string>> {
  return queryOptions<string>({
    queryKey: queryKeys.imageFile(imageFiles.getPath(source)),
    queryFn: () => imageFiles.loadUri(source),
    ...LOCAL_FILE_QUERY_OPTIONS,
  });
}

/** Returns the local file of artwork, a photo or a logo. */
export function useImageUri(source: ImageSource): UseQueryResult<string> {
  return useQuery(getImageUriOptions(useAccount().imageFiles, source));
}
