import { z } from 'zod';
import { timestampSchema } from './common';
import { createTextSchema } from './text';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': createTextSchema(1, 200).optional(),
});

export const syncedWriteHeadersSchema = idempotencyHeadersSchema.extend({
  'base-updated-at': timestampSchema.optional().meta({
    description:
      'The `updatedAt` of the version that was edited. If another is stored, the answer is 409.',
  }),
});
