import { z } from 'zod';
import {
  createLabelSchema,
  createPageSchema,
  slugSchema,
  timestampSchema,
  uuidSchema,
} from './common';
import { designDocumentSchema } from './document';

export const DESIGN_TYPES = ['poster', 'video'] as const;
export const DESIGN_SOURCES = ['template', 'ai', 'blank'] as const;
export const DESIGN_STATUSES = ['draft', 'rendering', 'ready', 'failed'] as const;

export const designInputSchema = z
  .object({
    id: uuidSchema,
    brandKitId: uuidSchema.nullable(),
    templateId: uuidSchema.nullable(),
    source: z.enum(DESIGN_SOURCES),
    type: z.enum(DESIGN_TYPES),
    title: createLabelSchema(80),
    layersJson: designDocumentSchema,
    musicTrackId: slugSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'DesignInput' });

export const designSchema = z
  .object({
    ...designInputSchema.shape,
    userId: uuidSchema,
    title: z.string().meta({ description: 'Empty in a tombstone.' }),
    layersJson: z
      .union([designDocumentSchema, z.null()])
      .meta({ description: 'Null in a tombstone.' }),
    status: z.enum(DESIGN_STATUSES),
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Design' });

export const designPageSchema = createPageSchema(designSchema)
  .extend({
    syncCursor: z
      .string()
      .meta({ description: 'Pass as `cursor` later to receive only subsequent changes.' }),
  })
  .meta({ id: 'DesignPage' });

export type DesignInput = z.output<typeof designInputSchema>;
export type Design = z.output<typeof designSchema>;
export type DesignPage = z.output<typeof designPageSchema>;
