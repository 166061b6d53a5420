import * as v from 'valibot';

import { i18n } from '../i18n';
import { parseEmail } from './email';
import { countCodePoints } from './text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
    const email = parseEmail(text);
    if (email === null) {
      addIssue({ message: i18n.t(text.trim() ? 'signIn.email.invalid' : 'signIn.email.required') });
      return NEVER;
    }
    return email;
  }),
);

/** Counts as the server does. The password itself is sent as it was typed. */
function getPasswordLength(password: string): number {
  return countCodePoints(password.normalize('NFKC'));
}

function createPasswordSchema(minLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.nonEmpty(() => i18n.t('signIn.password.required')),
    v.check(
      (password) => getPasswordLength(password) >= minLength,
      () => i18n.t('signIn.password.tooShort', { minLength }),
    ),
    v.check(
      (password) => getPasswordLength(password) <= MAX_PASSWORD_LENGTH,
      () => i18n.t('signIn.password.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
    ),
  );
}

export const logInFormSchema = v.object({ email: emailSchema, password: createPasswordSchema(1) });

export const newPasswordFormSchema = v.object({
  email: emailSchema,
  password: createPasswordSchema(MIN_PASSWORD_LENGTH),
});
