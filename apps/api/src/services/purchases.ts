import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { getCreditBalance, insertCreditEntry } from '../persistence/creditLedger';
import type { Transaction } from '../persistence/database';
import { findPurchase, insertPurchase } from '../persistence/purchases';
import { lockUser, updateUser, type UserRow } from '../persistence/users';
import type { PurchaseClaim, VerifiedPurchase } from '../providers/purchaseVerifier';
import {
  PREMIUM_PRODUCT_ID,
  type CreditPackId,
  type PurchaseInput,
  type PurchaseResult,
} from '../schemas/purchases';
import { getProfile } from './profile';
import { consumeRateLimit } from './rateLimits';

const PACK_SIZES: Record<CreditPackId, number> = {
  'credits-20': 20,
  'credits-50': 50,
  'credits-150': 150,
};

async function verifyClaim(
  dependencies: Dependencies,
  claim: PurchaseClaim,
): Promise<VerifiedPurchase> {
  await consumeRateLimit(dependencies, 'PURCHASE_CHECKS_PER_USER_PER_HOUR', claim.userId);
  const verdict = await dependencies.purchaseVerifier
    .verifyPurchase(claim)
    .catch((cause: unknown) => {
      throw new ApiError('purchase_verification_failed', 'The verifier is unavailable. Retry.', {
        cause,
      });
    });
  if (verdict.status === 'pending') {
    throw new ApiError('purchase_pending', 'The payment has not settled yet. Retry.');
  }
  if (verdict.status === 'rejected') {
    throw new ApiError('purchase_rejected', 'storeTransactionId is not a paid purchase');
  }
  return verdict;
}

/** Returns false when the transaction id is already recorded, for any account. */
async function recordPurchase(
  transaction: Transaction,
  userId: string,
  { status, ...purchase }: VerifiedPurchase,
): Promise<boolean> {
  const row = await insertPurchase(transaction, { ...purchase, userId });
  if (row && row.productId !== PREMIUM_PRODUCT_ID) {
    const { id: refId, productId } = row;
    const delta = PACK_SIZES[productId];
    await insertCreditEntry(transaction, { userId, delta, reason: 'purchase', refId, productId });
  }
  return row !== undefined;
}

/** Takes the later date instead of adding a period, so that repeats and their order do not matter. */
async function extendPremium(
  transaction: Transaction,
  user: UserRow,
  expiresAt: string,
): Promise<void> {
  if (!user.premiumUntil || Date.parse(expiresAt) > Date.parse(user.premiumUntil)) {
    await updateUser(transaction, user.id, { premiumUntil: expiresAt });
  }
}

export async function redeemPurchase(
  dependencies: Dependencies,
  userId: string,
  input: PurchaseInput,
): Promise<PurchaseResult> {
  const { database } = dependencies;
  // Verification precedes the transaction, so that a slow verifier does not hold the user's lock.
  const isRecorded = (await findPurchase(database, input.storeTransactionId)) !== undefined;
  const newPurchase = isRecorded ? null : await verifyClaim(dependencies, { ...input, userId });

  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const isCredited = newPurchase && (await recordPurchase(transaction, userId, newPurchase));
    const purchase = await findPurchase(transaction, (newPurchase ?? input).storeTransactionId);
    if (purchase?.userId !== userId) {
      throw new ApiError('purchase_already_used', 'Another account has used storeTransactionId');
    }
    if (purchase.expiresAt) {
      await extendPremium(transaction, user, purchase.expiresAt);
    }
    return {
      status: isCredited ? 'credited' : 'duplicate',
      balance: await getCreditBalance(transaction, userId),
      user: await getProfile(transaction, userId),
    };
  });
}
