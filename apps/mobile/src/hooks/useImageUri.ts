import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ImageSource } from '@toran/design';

import type { ImageFiles } from '../state/imageFiles';
import { LOCAL_FILE_QUERY_OPTIONS } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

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
