import { z } from 'zod';
import { CONTENT_TYPES } from '../catalog/content/schemas';
import { languageSchema, slugSchema, uuidSchema } from './common';
import { DESIGN_TYPES, designSchema } from './designs';
import { aspectSchema, brandOverlaySchema, designDocumentSchema } from './document';
import { createPageSchema, cursorQuerySchema } from './paging';
import { searchQuerySchema } from './text';

export const TEMPLATE_TIERS = ['free', 'premium'] as const;

export const contentTypeSchema = z.enum(CONTENT_TYPES).meta({ id: 'ContentType' });

/** The upper bound keeps the next occurrence of an occasion within four-digit years. */
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '9999', 'Expected a date from 1970 to 9998');

const localizedNameSchema = z
  .object({ en: z.string() })
  .catchall(z.string())
  .meta({ description: 'Keyed by language code.' });

export const categoryQuerySchema = z.object({ language: languageSchema.optional() });

export const categorySchema = z
  .object({
    id: slugSchema,
    name: localizedNameSchema,
    icon: z.string(),
    templateCount: z.int().meta({ description: 'In `language`; without it, in all languages.' }),
  })
  .meta({ id: 'Category' });

export const occasionQuerySchema = z.object({
  from: calendarDateSchema
    .optional()
    .meta({ description: 'Defaults to the current date in India.' }),
  language: languageSchema.optional(),
});

export const occasionSchema = z
  .object({
    id: slugSchema,
    name: localizedNameSchema,
    date: z.iso.date().nullable().meta({
      description:
        'The first occurrence on or after `from`. Null for a season, and past the last known date.',
    }),
    isDateApproximate: z
      .boolean()
      .meta({ description: '`date` is disputed, or depends on sighting the moon.' }),
    isObserved: z
      .boolean()
      .meta({ description: 'By speakers of `language`. Without `language`, always true.' }),
    recurring: z.boolean(),
    thumbnailUrl: z.string().nullable().meta({
      description: 'Relative and public: 360 × 220, without text. Null if it has no templates.',
    }),
  })
  .meta({ id: 'Occasion' });

export const templateQuerySchema = cursorQuerySchema.extend({
  categoryId: slugSchema.optional(),
  occasionId: slugSchema.optional(),
  contentType: contentTypeSchema.optional(),
  language: languageSchema.optional(),
  type: z.enum(DESIGN_TYPES).optional(),
  tier: z.enum(TEMPLATE_TIERS).optional(),
  aspect: aspectSchema.optional(),
  query: searchQuerySchema
    .optional()
    .meta({ description: 'Search words in any language. The best matches come first.' }),
  pickDate: calendarDateSchema.optional().meta({
    description:
      "Returns that day's picks as one page: everyday templates of `categoryId` and `general`.",
  }),
});

export const templateSummarySchema = z
  .object({
    id: uuidSchema,
    type: z.enum(DESIGN_TYPES),
    title: z.string(),
    categoryId: slugSchema,
    occasionId: slugSchema.nullable(),
    contentType: contentTypeSchema,
    language: languageSchema,
    aspect: aspectSchema,
    tier: z.enum(TEMPLATE_TIERS),
    creditCost: z.int(),
    previewUrl: z.string().meta({ description: 'Relative and public. Drawn without the brand.' }),
    durationSec: z.int().nullable(),
    brandOverlay: brandOverlaySchema,
  })
  .meta({ id: 'TemplateSummary' });

export const templateSchema = z
  .object({ ...templateSummarySchema.shape, layersJson: designDocumentSchema })
  .meta({ id: 'Template' });

export const templatePageSchema = createPageSchema(templateSummarySchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'TemplatePage' });

export const unlockInputSchema = z
  .object({
    designId: uuidSchema,
    brandKitId: uuidSchema.nullish().meta({ description: 'Defaults to the default kit.' }),
  })
  .meta({ id: 'UnlockInput' });

export const unlockResultSchema = z
  .object({ design: designSchema, balance: z.int() })
  .meta({ id: 'UnlockResult' });

export type LocalizedName = z.output<typeof localizedNameSchema>;
export type CategoryQuery = z.output<typeof categoryQuerySchema>;
export type Category = z.output<typeof categorySchema>;
export type OccasionQuery = z.output<typeof occasionQuerySchema>;
export type Occasion = z.output<typeof occasionSchema>;
export type TemplateQuery = z.output<typeof templateQuerySchema>;
export type TemplateSummary = z.output<typeof templateSummarySchema>;
export type Template = z.output<typeof templateSchema>;
export type TemplatePage = z.output<typeof templatePageSchema>;
export type UnlockInput = z.output<typeof unlockInputSchema>;
export type UnlockResult = z.output<typeof unlockResultSchema>;
