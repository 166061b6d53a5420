import { i18n } from '../i18n';
import type { FormSchema } from './createResolver';
import { canReceiveSms, parsePhone } from './phone';

export type SignInFormValues = { callingCode: string; phone: string };

function getPhoneError({ callingCode, phone }: SignInFormValues): string | undefined {
  if (phone.trim() === '') {
    return i18n.t('signIn.phone.required');
  }
  const parsedPhone = parsePhone(phone, callingCode);
  return parsedPhone && canReceiveSms(parsedPhone) ? undefined : i18n.t('signIn.phone.invalid');
}

/** Outputs the number in E.164 format. */
export const signInFormSchema: FormSchema<SignInFormValues, { phone: string }> = {
  validateValues: (values) => ({ phone: getPhoneError(values) }),
  normalizeValues: ({ callingCode, phone }) => ({
    phone: parsePhone(phone, callingCode)?.number ?? phone,
  }),
};
