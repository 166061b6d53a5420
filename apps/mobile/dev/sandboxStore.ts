import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Store, StoreProduct, StoreTransaction } from '../src/services/types';

type Payment = { transaction: StoreTransaction; settlementTime: number; isFinished: boolean };

const PAYMENT_KEY_PREFIX = 'sandboxStore:payment:';
const NEXT_OUTCOME_KEY = 'sandboxStore:nextOutcome';
const PRODUCT_OUTCOME_KEY = 'sandboxStore:productOutcome';

export const PENDING_PAYMENT_DURATION_MS = 10_000;

const PRODUCTS: StoreProduct[] = [
  { id: 'credits-20', price: '₹99' },
  { id: 'credits-50', price: '₹199' },
  { id: 'credits-150', price: '₹499' },
  { id: 'premium-monthly', price: '₹299' },
];

/** Applies to the next purchase only. Any other purchase is paid at once. */
export function setNextPurchaseOutcome(outcome: 'cancelled' | 'failed' | 'pending'): Promise<void> {
  return AsyncStorage.setItem(NEXT_OUTCOME_KEY, outcome);
}

function writePayment(payment: Payment): Promise<void> {
  const key = PAYMENT_KEY_PREFIX + payment.transaction.storeTransactionId;
  return AsyncStorage.setItem(key, JSON.stringify(payment));
}

async function listSettledTransactions(
  isIncluded: (payment: Payment) => boolean,
): Promise<StoreTransaction[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PAYMENT_KEY_PREFIX),
  );
  return (await AsyncStorage.multiGet(keys))
    .map(([, json]) => JSON.parse(json!) as Payment)
    .filter((payment) => payment.settlementTime <= Date.now() && isIncluded(payment))
    .map((payment) => payment.transaction);
}

/** Takes no money. Like a real store, it keeps its transactions across launches and accounts. */
export const sandboxStore: Store = {
  async getProducts() {
    switch (await AsyncStorage.getItem(PRODUCT_OUTCOME_KEY)) {
      case 'pending':
        return new Promise(() => {});
      case 'failed':
        throw new Error(`The products are unavailable because ${PRODUCT_OUTCOME_KEY} is "failed"`);
      case 'empty':
        return [];
      default:
        return PRODUCTS;
    }
  },

  async purchase(productId, userId) {
    const outcome = await AsyncStorage.getItem(NEXT_OUTCOME_KEY);
    await AsyncStorage.removeItem(NEXT_OUTCOME_KEY);
    if (outcome === 'cancelled') {
      return { status: 'cancelled' };
    }
    if (outcome === 'failed') {
      throw new Error(`The sandbox declined the payment for ${productId}`);
    }
    const storeTransactionId = `sandbox-${productId}-${randomUUID()}`;
    const transaction = { productId, storeTransactionId, userId };
    const isPending = outcome === 'pending';
    const settlementTime = isPending ? Date.now() + PENDING_PAYMENT_DURATION_MS : 0;
    await writePayment({ transaction, settlementTime, isFinished: false });
    return isPending ? { status: 'pending' } : { status: 'paid', transaction };
  },

  restore: () =>
    listSettledTransactions(({ transaction }) => transaction.productId === 'premium-monthly'),

  listUnfinishedTransactions: () => listSettledTransactions(({ isFinished }) => !isFinished),

  finishTransaction: (transaction) =>
    writePayment({ transaction, settlementTime: 0, isFinished: true }),
};
