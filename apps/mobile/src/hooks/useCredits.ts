import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CreditEntry, CreditPage } from '../api/types';
import { listPageItems } from '../state/paging';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

/** Returns the balance with the newest ledger entries. */
export function useCredits(): UseQueryResult<CreditPage> {
  const { api } = useAccount();
  return useQuery({ queryKey: queryKeys.credits, queryFn: () => api.getCredits() });
}

/** Returns the ledger entries loaded so far, newest first. */
export function useCreditHistory(): UseInfiniteQueryResult<CreditEntry[]> {
  const { api, queryClient } = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.creditHistory,
    queryFn: async ({ pageParam }) => {
      const page = await api.getCredits(pageParam ?? undefined);
      if (pageParam === null) {
        // The balance above the list must agree with its entries.
        queryClient.setQueryData(queryKeys.credits, page);
      }
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listPageItems,
  });
}
