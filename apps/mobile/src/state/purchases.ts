import { hasErrorCode, isTransientError } from '../api/apiError';
import type { ProductId, User } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { Store, StoreTransaction } from '../services/types';
import type { Account } from './account';
import { applyBalance, PREMIUM_PRODUCT_ID } from './credits';
import { applyProfile } from './profile';
import { queryKeys } from './queryKeys';

/** An `unconfirmed` transaction stays unfinished in the store, and is verified again later. */
export type VerificationStatus = 'granted' | 'rejected' | 'unconfirmed';

export type Verification = { productId: ProductId; status: VerificationStatus };

export type PurchaseStatus = VerificationStatus | 'pending' | 'cancelled' | 'failed';

export type RestoreStatus = 'restored' | 'nothingToRestore' | 'restoreFailed';

async function requestVerification(
  { api, queryClient }: Account,
  { productId, storeTransactionId }: StoreTransaction,
): Promise<VerificationStatus> {
  try {
    const { balance, user } = await api.verifyPurchase({ productId, storeTransactionId });
    applyBalance(queryClient, balance);
    await applyProfile(queryClient, user);
    return 'granted';
  } catch (error) {
    if (hasErrorCode(error, 'purchase_rejected') || hasErrorCode(error, 'purchase_already_used')) {
      return 'rejected';
    }
    if (!isTransientError(error) && !hasErrorCode(error, 'purchase_pending')) {
      reportError(error);
    }
    return 'unconfirmed';
  }
}

/** Finishes `transaction` only after the server's final answer, so that a payment is never lost. */
async function verifyTransaction(
  account: Account,
  store: Store,
  transaction: StoreTransaction,
): Promise<Verification> {
  const status = await requestVerification(account, transaction);
  if (status !== 'unconfirmed') {
    // If this fails, the next verification repeats it, and the server grants nothing twice.
    await store.finishTransaction(transaction).catch(reportError);
  }
  return { productId: transaction.productId, status };
}

/** The transactions of the phone's other accounts wait for those to sign in. */
function verifyOwnTransactions(
  account: Account,
  store: Store,
  transactions: StoreTransaction[],
): Promise<Verification[]> {
  return Promise.all(
    transactions
      .filter(({ userId }) => userId === account.initialUser.id)
      .map((transaction) => verifyTransaction(account, store, transaction)),
  );
}

export async function verifyUnfinishedPurchases(
  account: Account,
  store: Store,
): Promise<Verification[]> {
  return verifyOwnTransactions(account, store, await store.listUnfinishedTransactions());
}

export async function purchaseProduct(
  account: Account,
  store: Store,
  productId: ProductId,
): Promise<PurchaseStatus> {
  try {
    const result = await store.purchase(productId, account.initialUser.id);
    return result.status === 'paid'
      ? (await verifyTransaction(account, store, result.transaction)).status
      : result.status;
  } catch (error) {
    reportError(error);
    return 'failed';
  }
}

export async function restorePurchases(account: Account, store: Store): Promise<RestoreStatus> {
  try {
    const verifications = [
      ...(await verifyUnfinishedPurchases(account, store)),
      ...(await verifyOwnTransactions(account, store, await store.restore())),
    ];
    if (verifications.some(({ status }) => status === 'unconfirmed')) {
      return 'restoreFailed';
    }
    // The server also accepts a subscription that has expired.
    const isPremium = account.queryClient.getQueryData<User>(queryKeys.profile)?.isPremium;
    const isRestored = verifications.some(
      ({ productId, status }) =>
        status === 'granted' && (productId !== PREMIUM_PRODUCT_ID || isPremium),
    );
    return isRestored ? 'restored' : 'nothingToRestore';
  } catch (error) {
    reportError(error);
    return 'restoreFailed';
  }
}
