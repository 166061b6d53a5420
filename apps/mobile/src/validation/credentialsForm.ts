import { z } from 'zod';

import { i18n } from '../i18n';
import { parseEmail } from './email';
import { countCodePoints } from './text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z.string().transform((text, context) => {
  const email = parseEmail(text);
  if (email === null) {
    context.addIssue(i18n.t(text.trim() ? 'signIn.email.invalid' : 'signIn.email.required'));
    return z.NEVER;
  }
  return email;
});

/** Counts as the server does. The password itself is sent as it was typed. */
function createPasswordSchema(minLength: number): z.ZodString {
  return z.string().superRefine((password, context) => {
    const length = countCodePoints(password.normalize('NFKC'));
    if (length === 0) {
      context.addIssue(i18n.t('signIn.password.required'));
    } else if (length < minLength) {
      context.addIssue(i18n.t('signIn.password.tooShort', { minLength }));
    } else if (length > MAX_PASSWORD_LENGTH) {
      context.addIssue(i18n.t('signIn.password.tooLong', { maxLength: MAX_PASSWORD_LENGTH }));
    }
  });
}

export const logInFormSchema = z.object({ email: emailSchema, password: createPasswordSchema(1) });

export const newPasswordFormSchema = z.object({
  email: emailSchema,
  password: createPasswordSchema(MIN_PASSWORD_LENGTH),
});
