import { i18n } from '../i18n';
import type { FormSchema } from './createResolver';
import { parseEmail } from './email';
import { countCodePoints } from './text';

type CredentialsFormValues = { email: string; password: string };

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

function getEmailError(email: string): string | undefined {
  if (email.trim() === '') {
    return i18n.t('signIn.email.required');
  }
  return parseEmail(email) === null ? i18n.t('signIn.email.invalid') : undefined;
}

function getPasswordError(password: string, minLength: number): string | undefined {
  // Counts as the server does. The password itself is sent as it was typed.
  const length = countCodePoints(password.normalize('NFKC'));
  if (length === 0) {
    return i18n.t('signIn.password.required');
  }
  if (length < minLength) {
    return i18n.t('signIn.password.tooShort', { minLength });
  }
  if (length > MAX_PASSWORD_LENGTH) {
    return i18n.t('signIn.password.tooLong', { maxLength: MAX_PASSWORD_LENGTH });
  }
  return undefined;
}

function createCredentialsFormSchema(minPasswordLength: number): FormSchema<CredentialsFormValues> {
  return {
    validateValues: ({ email, password }) => ({
      email: getEmailError(email),
      password: getPasswordError(password, minPasswordLength),
    }),
    normalizeValues: ({ email, password }) => ({ email: parseEmail(email) ?? email, password }),
  };
}

export const logInFormSchema = createCredentialsFormSchema(1);

export const newPasswordFormSchema = createCredentialsFormSchema(MIN_PASSWORD_LENGTH);
