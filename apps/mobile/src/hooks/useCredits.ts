import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CreditPage } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

/** Returns the balance with the newest ledger entries. */
export function useCredits(): UseQueryResult<CreditPage> {
  const { api } = useAccount();
  return useQuery({ queryKey: queryKeys.credits, queryFn: () => api.getCredits() });
}
