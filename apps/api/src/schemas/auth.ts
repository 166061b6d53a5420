import { z } from 'zod';
import { phoneSchema } from './common';
import { userSchema } from './users';

export const codeRequestSchema = z.object({ phone: phoneSchema });

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z.string().regex(/^\d{6}$/, 'Expected 6 digits'),
});

export const codeDeliverySchema = z
  .object({ expiresInSec: z.int(), resendAfterSec: z.int() })
  .meta({ id: 'CodeDelivery' });

export const refreshTokenInputSchema = z.object({ refreshToken: z.string() });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type CodeDelivery = z.output<typeof codeDeliverySchema>;
export type Session = z.output<typeof sessionSchema>;
