import type { QueryClient } from '@tanstack/react-query';

import type { CreditPage, ProductId } from '../api/types';
import { queryKeys } from './queryKeys';

export const PREMIUM_PRODUCT_ID = 'premium-monthly' satisfies ProductId;

export type CreditPackId = Exclude<ProductId, typeof PREMIUM_PRODUCT_ID>;

/** For display only: the server decides what a purchase grants. */
export const PACK_SIZES: Record<CreditPackId, number> = {
  'credits-20': 20,
  'credits-50': 50,
  'credits-150': 150,
};

/** Shows the `balance` of a response at once, and reloads the ledger. */
export function applyBalance(queryClient: QueryClient, balance: number): void {
  queryClient.setQueryData<CreditPage>(queryKeys.credits, (page) => page && { ...page, balance });
  void queryClient.invalidateQueries({ queryKey: queryKeys.credits });
}
