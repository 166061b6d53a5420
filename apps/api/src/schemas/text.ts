import { z } from 'zod';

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

export const searchQuerySchema = createTextSchema(0, 100);
