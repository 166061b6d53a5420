import { LANGUAGE_CODES } from '@toran/design';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from '../errors';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Free text. Lengths count Unicode code points. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
  baseSchema: z.ZodString = z.string(),
): z.ZodString {
  return baseSchema
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Contains NUL or a lone surrogate')
    .refine((text) => {
      const codePointCount = [...text].length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, `Expected ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** Free text that is trimmed and must not be blank. */
export function createLabelSchema(maxLength: number): z.ZodString {
  return createTextSchema(1, maxLength, z.string().trim());
}

type PageShape<Item extends z.ZodType> = {
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
};

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<PageShape<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** A page of records and tombstones, in the order of their last change. */
export function createChangePageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<PageShape<Item> & { syncCursor: z.ZodString }> {
  const syncCursor = z
    .string()
    .meta({ description: 'Pass as `cursor` later to receive only subsequent changes.' });
  return createPageSchema(itemSchema).extend({ syncCursor });
}

export type ChangePosition = [changeSequence: number, recordId: string];

export type FileSource = { path: string } | { content: Uint8Array };

export type StoredFile = FileSource & { contentType: string };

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

export const idParamsSchema = z.object({ id: uuidSchema });
export const cursorQuerySchema = z.object({ cursor: z.string().optional() });
export const idempotencyHeadersSchema = z.object({
  'idempotency-key': createTextSchema(1, 200).optional(),
});
export const syncedWriteHeadersSchema = idempotencyHeadersSchema.extend({
  'base-updated-at': timestampSchema.optional().meta({
    description:
      'The `updatedAt` of the version that was edited. If another is stored, the answer is 409.',
  }),
});

export const apiErrorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
      message: z.string(),
    }),
  })
  .meta({ id: 'ApiError' });
