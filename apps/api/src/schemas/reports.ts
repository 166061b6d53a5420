import { z } from 'zod';
import { resultIndexSchema } from './aiJobs';
import { uuidSchema } from './common';
import { createTextSchema } from './text';

export const REPORT_TARGET_KINDS = ['aiResult', 'assistantReply'] as const;
export const REPORT_REASONS = ['offensive', 'wrong_details', 'poor_quality', 'other'] as const;

const reportTargetSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('aiResult'), jobId: uuidSchema, resultIndex: resultIndexSchema }),
    z.object({ kind: z.literal('assistantReply'), messageId: uuidSchema }),
  ])
  .meta({ id: 'ReportTarget' });

export const reportInputSchema = z
  .object({
    target: reportTargetSchema,
    reason: z.enum(REPORT_REASONS).meta({ id: 'ReportReason' }),
    comment: createTextSchema(0, 500, z.string().trim()).optional(),
  })
  .meta({ id: 'ReportInput' });

export type ReportInput = z.output<typeof reportInputSchema>;
