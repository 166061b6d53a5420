import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Template } from '../api/types';
import { openTemplate } from '../state/openTemplate';
import { shouldRetry } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';
import { useIsOnline } from './useIsOnline';

/** Returns the template with its document, also offline if it is among those last viewed. */
export function useTemplate(templateId: string): UseQueryResult<Template> {
  const account = useAccount();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: queryKeys.template(templateId),
    queryFn: () => openTemplate(account, templateId),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: isOnline && shouldRetry,
    staleTime: Infinity,
    // Each opening checks the subscription again.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
