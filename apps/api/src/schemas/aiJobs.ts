import { z } from 'zod';
import { POSTER_STYLES } from '../generation/posterBrief';
import { contentTypeSchema } from './catalog';
import { idParamsSchema, languageSchema, slugSchema, timestampSchema, uuidSchema } from './common';
import { aspectSchema, brandOverlaySchema, designDocumentSchema } from './document';
import { createPageSchema } from './paging';
import { createTextSchema } from './text';

export const AI_JOB_STATUSES = ['pending', 'running', 'succeeded', 'failed'] as const;
export const AI_RESULT_COUNT = 4;

export const resultIndexSchema = z
  .int()
  .min(0)
  .max(AI_RESULT_COUNT - 1);

export const requestedBrandKitIdSchema = uuidSchema.nullable().optional().meta({
  description: 'Omitted: the default kit. Null, or a kit that the server lacks: no brand.',
});

const aiJobParamsSchema = z
  .object({
    categoryId: slugSchema,
    language: languageSchema,
    style: z.enum(POSTER_STYLES).meta({ id: 'PosterStyle' }),
    aspect: aspectSchema,
    brandKitId: uuidSchema.nullable(),
  })
  .meta({ id: 'AiJobParams' });

export const aiJobInputSchema = z
  .object({
    prompt: createTextSchema(10, 500, z.string().trim()),
    ...aiJobParamsSchema.shape,
    brandKitId: requestedBrandKitIdSchema,
  })
  .meta({ id: 'AiJobInput' });

const aiJobSummarySchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    prompt: z.string(),
    params: aiJobParamsSchema,
    status: z.enum(AI_JOB_STATUSES),
    resultUrls: z.array(z.string()).meta({
      description:
        'Four once the job has succeeded. Relative and private WebP images in `params.aspect`, drawn without the brand.',
    }),
    resultBrandOverlays: z
      .array(brandOverlaySchema)
      .meta({ description: 'In the order of `resultUrls`.' }),
    contentType: z.union([contentTypeSchema, z.null()]),
    occasionId: slugSchema.nullable(),
    creditsCharged: z.int().meta({ description: 'A failed job has had this amount refunded.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AiJobSummary' });

export const aiJobSchema = z
  .object({
    ...aiJobSummarySchema.shape,
    resultDocuments: z
      .array(designDocumentSchema)
      .meta({ description: 'In the order of `resultUrls`.' }),
    balance: z.int().meta({ description: "The user's credits, after any charge or refund." }),
  })
  .meta({ id: 'AiJob' });

export const aiJobPageSchema = createPageSchema(aiJobSummarySchema).meta({ id: 'AiJobPage' });

export const aiResultParamsSchema = idParamsSchema.extend({
  resultIndex: z.string().regex(/^\d$/),
});

export type AiJobParams = z.output<typeof aiJobParamsSchema>;
export type AiJobInput = z.output<typeof aiJobInputSchema>;
export type AiJobSummary = z.output<typeof aiJobSummarySchema>;
export type AiJob = z.output<typeof aiJobSchema>;
export type AiJobPage = z.output<typeof aiJobPageSchema>;
