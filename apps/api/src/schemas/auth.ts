import { z } from 'zod';
import { emailSchema, phoneSchema } from './common';
import { createTextSchema } from './text';
import { userSchema } from './users';

const MAX_PASSWORD_LENGTH = 128;

/** Trimmed and lowercased, so that every spelling of an address names one account. */
const accountEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((email) => emailSchema.safeParse(email).success, 'Expected an e-mail address')
  .meta({ description: 'Trimmed and lowercased by the server.', example: 'owner@example.com' });

export const codeSchema = z.string().regex(/^\d{6}$/, 'Expected 6 digits');

/** Keyboards encode the same Indic text differently, so it is normalized before it is counted. */
function createPasswordSchema(minLength: number): z.ZodString {
  return createTextSchema(minLength, MAX_PASSWORD_LENGTH, z.string().normalize('NFKC'));
}

const phoneRecipientSchema = z.object({ phone: phoneSchema });
const emailRecipientSchema = z.object({ email: accountEmailSchema });

export const recipientSchema = z
  .union([phoneRecipientSchema, emailRecipientSchema], 'Expected phone or email')
  .meta({ id: 'CodeRecipient' });

export const codeVerificationSchema = z
  .union(
    [
      phoneRecipientSchema.extend({ code: codeSchema }),
      emailRecipientSchema.extend({
        code: codeSchema,
        password: createPasswordSchema(8)
          .optional()
          .meta({ description: "Becomes the password, and revokes the account's other sessions." }),
      }),
    ],
    'Expected code, and phone or email',
  )
  .meta({ id: 'CodeVerification' });

export const credentialsSchema = emailRecipientSchema
  .extend({ password: createPasswordSchema(1) })
  .meta({ id: 'Credentials' });

export const codeDeliverySchema = z
  .object({ expiresInSec: z.int(), resendAfterSec: z.int() })
  .meta({ id: 'CodeDelivery' });

export const refreshTokenInputSchema = z.object({ refreshToken: z.string() });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type CodePurpose = 'sign-in' | 'account-deletion';
export type Recipient = z.output<typeof recipientSchema>;
export type CodeVerification = z.output<typeof codeVerificationSchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type CodeDelivery = z.output<typeof codeDeliverySchema>;
export type Session = z.output<typeof sessionSchema>;
