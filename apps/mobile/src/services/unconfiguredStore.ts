import type { Store } from './types';

/** The store of a build without billing. It offers no product, so nothing calls `purchase`. */
export const unconfiguredStore: Store = {
  getProducts: async () => [],
  purchase: (productId) => Promise.reject(new Error(`No store is configured to sell ${productId}`)),
  restore: async () => [],
  listUnfinishedTransactions: async () => [],
  finishTransaction: async () => {},
};
