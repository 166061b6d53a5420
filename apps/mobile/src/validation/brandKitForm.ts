import type { BrandDetails } from '@toran/design';
import * as v from 'valibot';

import type { BrandKitInput } from '../api/types';
import { i18n } from '../i18n';
import { parseEmail } from './email';
import { formatInternationalPhone, parsePhone } from './phone';
import { countCodePoints, normalizeLine } from './text';
import { parseUpiId } from './upiId';
import { parseWebsite } from './website';

export type BrandKitFields = Omit<BrandKitInput, 'id' | 'updatedAt'>;

export type BrandTextField =
  'name' | 'phone' | 'address' | 'email' | 'website' | 'tagline' | 'upiId';

export type BrandKitFormValues = Record<BrandTextField, string> &
  Pick<BrandKitFields, 'logoPath' | 'primaryColor'>;

export type BrandKitFormSchema = v.GenericSchema<BrandKitFormValues, BrandKitFields>;

const MAX_LENGTHS = { name: 60, address: 160, tagline: 80 };

/** Returns the values that are saved. A blank or invalid optional field is null. */
function normalizeBrandDetails(values: BrandKitFormValues, callingCode: string): BrandDetails {
  return {
    name: normalizeLine(values.name),
    logoPath: values.logoPath,
    phone: parsePhone(values.phone, callingCode)?.number ?? null,
    email: parseEmail(values.email),
    website: parseWebsite(values.website),
    address: normalizeLine(values.address) || null,
    tagline: normalizeLine(values.tagline) || null,
    upiId: parseUpiId(values.upiId),
  };
}

function createLineSchema(maxLength: number): v.GenericSchema<string> {
  const countExcess = (text: string): number => countCodePoints(normalizeLine(text)) - maxLength;
  return v.pipe(
    v.string(),
    v.check(
      (text) => countExcess(text) <= 0,
      ({ input }) => i18n.t('brand.form.errors.tooLong', { count: countExcess(input), maxLength }),
    ),
  );
}

function createContactSchema(
  field: 'phone' | 'email' | 'website' | 'upiId',
  parseText: (text: string) => unknown,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => normalizeLine(text) === '' || parseText(text) !== null,
      () => i18n.t(`brand.form.errors.${field}`),
    ),
  );
}

/** `callingCode` applies to a phone number that is typed without one. */
export function createBrandKitFormSchema(callingCode: string): BrandKitFormSchema {
  return v.pipe(
    v.object({
      name: v.pipe(
        createLineSchema(MAX_LENGTHS.name),
        v.check(
          (name) => normalizeLine(name) !== '',
          () => i18n.t('brand.form.errors.name'),
        ),
      ),
      logoPath: v.nullable(v.string()),
      phone: createContactSchema('phone', (text) => parsePhone(text, callingCode)),
      address: createLineSchema(MAX_LENGTHS.address),
      email: createContactSchema('email', parseEmail),
      website: createContactSchema('website', parseWebsite),
      tagline: createLineSchema(MAX_LENGTHS.tagline),
      upiId: createContactSchema('upiId', parseUpiId),
      primaryColor: v.string(),
    }),
    v.transform((values) => ({
      ...normalizeBrandDetails(values, callingCode),
      primaryColor: values.primaryColor,
    })),
  );
}

function truncateText(text: string, maxLength: number): string {
  return [...normalizeLine(text)].slice(0, maxLength).join('');
}

/** Returns what a poster would show for an unfinished form. Overlong text is cut at its limit. */
export function getPreviewDetails(values: BrandKitFormValues, callingCode: string): BrandDetails {
  const truncatedValues = {
    ...values,
    name: truncateText(values.name, MAX_LENGTHS.name),
    address: truncateText(values.address, MAX_LENGTHS.address),
    tagline: truncateText(values.tagline, MAX_LENGTHS.tagline),
  };
  return normalizeBrandDetails(truncatedValues, callingCode);
}

export function getFormValues(
  brandKit: Partial<BrandKitFields> & Pick<BrandKitFields, 'primaryColor'>,
): BrandKitFormValues {
  return {
    name: brandKit.name ?? '',
    logoPath: brandKit.logoPath ?? null,
    phone: formatInternationalPhone(brandKit.phone ?? ''),
    address: brandKit.address ?? '',
    email: brandKit.email ?? '',
    // The form adds https:// again, but cannot restore http://.
    website: brandKit.website?.replace(/^https:\/\//, '') ?? '',
    tagline: brandKit.tagline ?? '',
    upiId: brandKit.upiId ?? '',
    primaryColor: brandKit.primaryColor,
  };
}
