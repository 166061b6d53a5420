import * as v from 'valibot';

import { i18n } from '../i18n';
import { canReceiveSms, parsePhone } from './phone';

const fieldsSchema = v.object({ callingCode: v.string(), phone: v.string() });

export type SignInFormValues = v.InferInput<typeof fieldsSchema>;

function isMobileNumber({ callingCode, phone }: SignInFormValues): boolean {
  const parsedPhone = parsePhone(phone, callingCode);
  return parsedPhone !== null && canReceiveSms(parsedPhone);
}

/** Outputs the number in E.164 format. */
export const signInFormSchema = v.pipe(
  fieldsSchema,
  v.forward(
    v.check(isMobileNumber, ({ input }) =>
      i18n.t(input.phone.trim() ? 'signIn.phone.invalid' : 'signIn.phone.required'),
    ),
    ['phone'],
  ),
  v.transform(({ callingCode, phone }) => ({
    phone: parsePhone(phone, callingCode)?.number ?? phone,
  })),
);
