import { z } from 'zod';

import { i18n } from '../i18n';
import { canReceiveSms, parsePhone } from './phone';

/** Outputs the number in E.164 format. */
export const signInFormSchema = z
  .object({ callingCode: z.string(), phone: z.string() })
  .transform(({ callingCode, phone }, context) => {
    const parsedPhone = parsePhone(phone, callingCode);
    if (parsedPhone && canReceiveSms(parsedPhone)) {
      return { phone: parsedPhone.number };
    }
    const message = i18n.t(phone.trim() ? 'signIn.phone.invalid' : 'signIn.phone.required');
    context.addIssue({ code: 'custom', path: ['phone'], message });
    return z.NEVER;
  });

export type SignInFormValues = z.input<typeof signInFormSchema>;
