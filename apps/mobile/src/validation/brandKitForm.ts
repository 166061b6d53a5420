import type { BrandDetails } from '@toran/design';

import type { BrandKitInput } from '../api/types';
import { i18n } from '../i18n';
import type { FormSchema } from './createResolver';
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

function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCodePoints(normalizeLine(text)) - maxLength;
  return excessCount > 0
    ? i18n.t('brand.form.errors.tooLong', { count: excessCount, maxLength })
    : undefined;
}

function getNameError(name: string): string | undefined {
  return normalizeLine(name) === ''
    ? i18n.t('brand.form.errors.name')
    : getLengthError(name, MAX_LENGTHS.name);
}

function getContactError(
  field: 'phone' | 'email' | 'website' | 'upiId',
  values: BrandKitFormValues,
  details: BrandDetails,
): string | undefined {
  const isBlank = normalizeLine(values[field]) === '';
  return isBlank || details[field] ? undefined : i18n.t(`brand.form.errors.${field}`);
}

/** `callingCode` applies to a phone number that is typed without one. */
export function createBrandKitFormSchema(
  callingCode: string,
): FormSchema<BrandKitFormValues, BrandKitFields> {
  return {
    validateValues(values) {
      const details = normalizeBrandDetails(values, callingCode);
      return {
        name: getNameError(values.name),
        phone: getContactError('phone', values, details),
        address: getLengthError(values.address, MAX_LENGTHS.address),
        email: getContactError('email', values, details),
        website: getContactError('website', values, details),
        tagline: getLengthError(values.tagline, MAX_LENGTHS.tagline),
        upiId: getContactError('upiId', values, details),
      };
    },
    normalizeValues: (values) => ({
      ...normalizeBrandDetails(values, callingCode),
      primaryColor: values.primaryColor,
    }),
  };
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
