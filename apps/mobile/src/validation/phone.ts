import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min/es6';

import { normalizeIdentifier } from './text';

export const INDIA_CALLING_CODE = '91';

const INDIAN_MOBILE_PATTERN = /^[6-9]\d{9}$/;

/** Keeps the digits and a plus sign, which also replaces the international prefix 00. */
function getDialString(text: string): string {
  return normalizeIdentifier(text)
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+');
}

/**
 * Returns null unless `text` is one valid number. `defaultCallingCode` applies to a number without
 * its own; if it is omitted, only an international number is accepted.
 */
export function parsePhone(text: string, defaultCallingCode?: string): PhoneNumber | null {
  const phone = parsePhoneNumberFromString(getDialString(text), {
    defaultCallingCode,
    extract: false,
  });
  return phone?.isValid() ? phone : null;
}

/** The library's default metadata has no number types, so only Indian landlines are detected. */
export function canReceiveSms({ countryCallingCode, nationalNumber }: PhoneNumber): boolean {
  return countryCallingCode !== INDIA_CALLING_CODE || INDIAN_MOBILE_PATTERN.test(nationalNumber);
}

export function formatInternationalPhone(e164Phone: string): string {
  return parsePhone(e164Phone)?.formatInternational() ?? e164Phone;
}
