import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DesignCopy } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import type { DraftContent } from '../../state/draftStore';
import { queryKeys } from '../../state/queryKeys';
import type { CopyOption } from './copyOptions';

/** Long enough to compare the options of one sheet without loading any twice. */
const CACHE_TIME_MS = 60_000;

/** Returns `design` as the server lays it out for `option`. Pauses while the phone is offline. */
export function useDesignCopy(
  { templateId, layersJson }: DraftContent,
  { aspect, language }: CopyOption,
): UseQueryResult<DesignCopy> {
  const { api } = useAccount();
  const input = { templateId, layersJson, aspect, language };
  return useQuery({
    queryKey: queryKeys.designCopy(input),
    queryFn: () => api.composeDesignCopy(input),
    staleTime: Infinity,
    gcTime: CACHE_TIME_MS,
    meta: { isPersisted: false },
  });
}
