import { z } from 'zod';
import { timestampSchema, uuidSchema } from './common';
import { createPageSchema } from './paging';
import { PRODUCT_IDS } from './purchases';

export const CHARGE_REASONS = ['ai_generate', 'premium_template', 'hd_export'] as const;
export const CREDIT_REASONS = ['purchase', ...CHARGE_REASONS, 'refund'] as const;

const creditEntrySchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    delta: z.int(),
    reason: z.enum(CREDIT_REASONS),
    refId: z.string(),
    productId: z.enum(PRODUCT_IDS).nullable().meta({ description: 'Set for a purchase.' }),
    description: z
      .string()
      .nullable()
      .meta({ description: "What was paid for, such as a design's title. A refund repeats it." }),
    refundedReason: z
      .enum(CHARGE_REASONS)
      .nullable()
      .meta({ description: 'Set for a refund: the reason of the charge that it returns.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CreditEntry' });

export const creditPageSchema = createPageSchema(creditEntrySchema)
  .extend({ balance: z.int() })
  .meta({ id: 'CreditPage' });

export type ChargeReason = (typeof CHARGE_REASONS)[number];
export type CreditPage = z.output<typeof creditPageSchema>;
