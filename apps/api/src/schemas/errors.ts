import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from '../errors';

export const apiErrorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
      message: z.string(),
    }),
  })
  .meta({ id: 'ApiError' });
