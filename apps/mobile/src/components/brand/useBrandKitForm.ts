import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { BrandKit } from '../../api/types';
import { useProfile } from '../../hooks/useProfile';
import {
  createBrandKitFormSchema,
  getFormValues,
  type BrandKitFields,
  type BrandKitFormValues,
} from '../../validation/brandKitForm';
import { createResolver } from '../../validation/createResolver';
import { INDIA_CALLING_CODE, parsePhone } from '../../validation/phone';
import { DEFAULT_BRAND_COLOR } from './brandColors';

export type BrandKitFormModel = {
  form: UseFormReturn<BrandKitFormValues, unknown, BrandKitFields>;
  /** Constant for the life of the form, so that a repeated save replaces the same kit. */
  brandKitId: string;
  /** The account's. It applies to a phone number that is typed without one. */
  callingCode: string;
};

/** Edits `brandKit`. If it is null, starts a new kit with the account's phone number. */
export function useBrandKitForm(brandKit: BrandKit | null): BrandKitFormModel {
  const { phone } = useProfile();
  const [brandKitId] = useState(() => brandKit?.id ?? randomUUID());
  const callingCode = parsePhone(phone ?? '')?.countryCallingCode ?? INDIA_CALLING_CODE;
  const form = useForm({
    resolver: createResolver(createBrandKitFormSchema(callingCode)),
    defaultValues: getFormValues(brandKit ?? { phone, primaryColor: DEFAULT_BRAND_COLOR }),
    mode: 'onTouched',
  });
  return { form, brandKitId, callingCode };
}
