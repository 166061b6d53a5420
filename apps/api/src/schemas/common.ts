import { LANGUAGE_CODES } from '@toran/design';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

function isE164PhoneNumber(phone: string): boolean {
  const parsedPhone = parsePhoneNumberFromString(phone);
  return parsedPhone?.number === phone && parsedPhone.isValid();
}

export const uuidSchema = z.guid().toLowerCase();
/** Slugs index plain objects, in which `constructor` or `__proto__` would find an inherited value. */
export const slugSchema = z
  .string()
  .regex(/^[\w-]{1,100}$/)
  .refine((slug) => !(slug in Object.prototype), 'Is a reserved name');
export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Expected #RRGGBB');
export const languageSchema = z.enum(LANGUAGE_CODES).meta({ id: 'LanguageCode' });
export const emailSchema = z.email().max(254);
export const phoneSchema = z
  .string()
  .refine(isE164PhoneNumber, 'Expected an E.164 phone number')
  .meta({ description: 'E.164', example: '+919000000012' });
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => Date.parse(timestamp) >= 0, 'Expected a time since 1970');

/** Names a catalog file, whose URL changes with its content. */
export const hashedFileParamsSchema = z.object({ id: slugSchema, contentHash: slugSchema });

export const idParamsSchema = z.object({ id: uuidSchema });
