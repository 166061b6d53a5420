import { z } from 'zod';
import { userSchema } from './users';

export const CREDIT_PACK_IDS = ['credits-20', 'credits-50', 'credits-150'] as const;
export const PREMIUM_PRODUCT_ID = 'premium-monthly';
export const PRODUCT_IDS = [...CREDIT_PACK_IDS, PREMIUM_PRODUCT_ID] as const;

export const storeTransactionIdSchema = z
  .string()
  .regex(/^[!-~]{1,1024}$/, 'Expected 1 to 1024 printable ASCII characters without spaces');

export const purchaseInputSchema = z
  .object({
    productId: z.enum(PRODUCT_IDS).meta({ id: 'ProductId' }),
    storeTransactionId: storeTransactionIdSchema,
  })
  .meta({ id: 'PurchaseInput' });

export const purchaseResultSchema = z
  .object({
    status: z
      .enum(['credited', 'duplicate'])
      .meta({ description: '`duplicate`: this account has already received the purchase.' }),
    balance: z.int(),
    user: userSchema,
  })
  .meta({ id: 'PurchaseResult' });

export type CreditPackId = (typeof CREDIT_PACK_IDS)[number];
export type PurchaseInput = z.output<typeof purchaseInputSchema>;
export type PurchaseResult = z.output<typeof purchaseResultSchema>;
