import type { Database } from '../src/persistence/database';
import { getUser } from '../src/persistence/users';
import type { PurchaseVerifier } from '../src/providers/purchaseVerifier';
import { PREMIUM_PRODUCT_ID, PRODUCT_IDS } from '../src/schemas/purchases';
import { DAY_MS } from '../src/time';

const PREMIUM_PERIOD_MS = 30 * DAY_MS;

/** As in a store, the period of a renewal starts when the current one ends. */
async function computeExpiry(database: Database, userId: string): Promise<string> {
  const { premiumUntil } = await getUser(database, userId);
  const startTime = Math.max(Date.now(), premiumUntil ? Date.parse(premiumUntil) : 0);
  return new Date(startTime + PREMIUM_PERIOD_MS).toISOString();
}

/** Accepts `sandbox-<productId>-…` as that product, and another `sandbox-…` id as the claimed one. */
export function createSandboxPurchaseVerifier(database: Database): PurchaseVerifier {
  return {
    async verifyPurchase({ userId, storeTransactionId, productId: claimedProductId }) {
      if (!storeTransactionId.startsWith('sandbox-')) {
        return { status: 'rejected' };
      }
      const productId =
        PRODUCT_IDS.find((id) => storeTransactionId.startsWith(`sandbox-${id}-`)) ??
        claimedProductId;
      const verdict = { status: 'verified', storeTransactionId } as const;
      return productId === PREMIUM_PRODUCT_ID
        ? { ...verdict, productId, expiresAt: await computeExpiry(database, userId) }
        : { ...verdict, productId };
    },
  };
}
