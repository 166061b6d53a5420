import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ProductId } from '../api/types';
import { i18n } from '../i18n';
import type { StoreProduct } from '../services/types';
import { PACK_SIZES, PREMIUM_PRODUCT_ID } from '../state/credits';
import {
  purchaseProduct,
  restorePurchases,
  verifyUnfinishedPurchases,
  type PurchaseStatus,
  type RestoreStatus,
} from '../state/purchases';
import { queryKeys } from '../state/queryKeys';
import { showToast } from '../state/toastStore';
import { useAccount, useServices } from './useAppContext';

/** A pending payment or a renewal can arrive while the app stays open. */
const VERIFICATION_INTERVAL_MS = 60_000;

function announceGrant(productId: ProductId): void {
  const message =
    productId === PREMIUM_PRODUCT_ID
      ? i18n.t('store.granted.premium')
      : i18n.t('store.granted.credits', { count: PACK_SIZES[productId] });
  showToast(message, 'success');
}

export function useProducts(): UseQueryResult<StoreProduct[]> {
  const { store } = useServices();
  return useQuery({
    queryKey: queryKeys.products,
    queryFn: () => store.getProducts(),
    staleTime: 0,
    // A store may know its prices without a connection.
    networkMode: 'offlineFirst',
  });
}

/**
 * Verifies paid purchases on mount, on reconnect, on return to the foreground and at an interval.
 * Its `data` is true while one of them is unconfirmed.
 */
export function useUnfinishedPurchases(): UseQueryResult<boolean> {
  const account = useAccount();
  const { store } = useServices();
  return useQuery({
    queryKey: queryKeys.unfinishedPurchases,
    queryFn: async () => {
      const verifications = await verifyUnfinishedPurchases(account, store);
      for (const { productId, status } of verifications) {
        if (status === 'granted') {
          announceGrant(productId);
        } else if (status === 'rejected') {
          showToast(i18n.t('store.outcomes.rejected.body'), 'error');
        }
      }
      return verifications.some(({ status }) => status === 'unconfirmed');
    },
    staleTime: 0,
    refetchInterval: VERIFICATION_INTERVAL_MS,
    // Offline, it still reports that a purchase is waiting.
    networkMode: 'offlineFirst',
    meta: { isPersisted: false },
  });
}

export function usePurchase(): UseMutationResult<PurchaseStatus, Error, ProductId> {
  const account = useAccount();
  const { store } = useServices();
  return useMutation({
    mutationFn: (productId) => purchaseProduct(account, store, productId),
    onSuccess: (status, productId) => {
      if (status === 'granted') {
        announceGrant(productId);
      } else if (status === 'unconfirmed') {
        account.queryClient.setQueryData(queryKeys.unfinishedPurchases, true);
      }
    },
  });
}

export function useRestore(): UseMutationResult<RestoreStatus, Error, void> {
  const account = useAccount();
  const { store } = useServices();
  return useMutation({
    mutationFn: () => restorePurchases(account, store),
    onSuccess: () => {
      void account.queryClient.invalidateQueries({ queryKey: queryKeys.unfinishedPurchases });
    },
  });
}
