import { z } from 'zod';
import { createPageSchema, timestampSchema, uuidSchema } from './common';

export const CREDIT_REASONS = [
  'purchase',
  'ai_generate',
  'premium_template',
  'hd_export',
  'refund',
] as const;

const creditEntrySchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    delta: z.int(),
    reason: z.enum(CREDIT_REASONS),
    refId: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CreditEntry' });

export const creditPageSchema = createPageSchema(creditEntrySchema)
  .extend({ balance: z.int() })
  .meta({ id: 'CreditPage' });

export type CreditPage = z.output<typeof creditPageSchema>;
