import { z } from 'zod';
import { languageSchema, slugSchema, timestampSchema, uuidSchema } from './common';

export const userSchema = z
  .object({
    id: uuidSchema,
    phone: z.string().nullable(),
    email: z.string().nullable(),
    createdAt: timestampSchema,
    defaultBrandKitId: uuidSchema.nullable(),
    language: languageSchema,
    categoryId: slugSchema.nullable(),
    isPremium: z.boolean(),
    premiumUntil: timestampSchema.nullable(),
  })
  .meta({ id: 'User' });

export const profileInputSchema = z
  .object({
    language: languageSchema.optional(),
    categoryId: slugSchema.nullable().optional(),
    defaultBrandKitId: uuidSchema.optional(),
  })
  .meta({ id: 'ProfileInput' });

export type User = z.output<typeof userSchema>;
export type ProfileInput = z.output<typeof profileInputSchema>;
