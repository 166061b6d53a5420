import { UPI_ID_PATTERN } from '@toran/design';
import { z } from 'zod';
import { colorSchema, emailSchema, phoneSchema, timestampSchema, uuidSchema } from './common';
import { createLabelSchema, createTextSchema } from './text';

const logoPathSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected /media/<mediaId>');

const websiteSchema = createTextSchema(1, 200).refine(
  (website) => /^https?:\/\/[^\s/]\S*$/i.test(website) && URL.canParse(website),
  'Expected a URL that starts with http:// or https://',
);

const upiIdSchema = z.string().regex(UPI_ID_PATTERN, 'Expected a lower-case UPI id, as name@bank');

export const brandKitInputSchema = z
  .object({
    id: uuidSchema,
    name: createLabelSchema(60),
    logoPath: logoPathSchema.nullable().default(null),
    phone: phoneSchema.nullable().default(null),
    email: emailSchema.nullable().default(null),
    website: websiteSchema.nullable().default(null),
    address: createTextSchema(0, 160).nullable().default(null),
    tagline: createTextSchema(0, 80).nullable().default(null),
    upiId: upiIdSchema
      .nullable()
      .optional()
      .meta({ description: 'A write without it keeps the stored value; null erases it.' }),
    primaryColor: colorSchema,
    updatedAt: timestampSchema.optional().meta({ description: 'Defaults to the current time.' }),
  })
  .meta({ id: 'BrandKitInput' });

export const brandKitSchema = z
  .object({ ...brandKitInputSchema.shape, userId: uuidSchema, updatedAt: timestampSchema })
  .meta({ id: 'BrandKit' });

export type BrandKitInput = z.output<typeof brandKitInputSchema>;
export type BrandKit = z.output<typeof brandKitSchema>;
