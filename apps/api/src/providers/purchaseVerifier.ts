import { z } from 'zod';
import { timestampSchema } from '../schemas/common';
import {
  CREDIT_PACK_IDS,
  PREMIUM_PRODUCT_ID,
  storeTransactionIdSchema,
  type PurchaseInput,
} from '../schemas/purchases';
import { postToHook, type HookOptions } from './signedHook';

const verifiedShape = {
  status: z.literal('verified'),
  /** The store's own spelling, so that two spellings of one id cannot both be credited. */
  storeTransactionId: storeTransactionIdSchema,
};

const verdictSchema = z.union([
  z.object({ ...verifiedShape, productId: z.enum(CREDIT_PACK_IDS) }),
  z.object({
    ...verifiedShape,
    productId: z.literal(PREMIUM_PRODUCT_ID),
    expiresAt: timestampSchema,
  }),
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('rejected') }),
]);

type PurchaseVerdict = z.output<typeof verdictSchema>;
export type VerifiedPurchase = Extract<PurchaseVerdict, { status: 'verified' }>;
export type PurchaseClaim = PurchaseInput & { userId: string };

export type PurchaseVerifier = {
  /** Says what the store sold in the transaction. Rejects when it cannot find out. */
  verifyPurchase: (claim: PurchaseClaim) => Promise<PurchaseVerdict>;
};

export function createHookPurchaseVerifier(options: HookOptions): PurchaseVerifier {
  return {
    verifyPurchase: async (claim) =>
      verdictSchema.parse(JSON.parse(await postToHook(options, claim))),
  };
}

export const unconfiguredPurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: () => Promise.reject(new Error('PURCHASE_VERIFY_URL is not set')),
};
