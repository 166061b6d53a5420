import { z } from 'zod';
import { slugSchema, timestampSchema, uuidSchema } from './common';
import { designDocumentSchema } from './document';
import { createChangePageSchema } from './paging';
import { createLabelSchema } from './text';

export const DESIGN_TYPES = ['poster', 'video'] as const;
export const DESIGN_SOURCES = ['template', 'ai', 'blank'] as const;
export const DESIGN_STATUSES = ['draft', 'rendering', 'ready', 'failed'] as const;

export const designInputSchema = z
  .object({
    id: uuidSchema,
    brandKitId: uuidSchema.nullable().default(null),
    templateId: uuidSchema.nullable().default(null),
    source: z.enum(DESIGN_SOURCES),
    type: z.enum(DESIGN_TYPES).meta({ description: 'The server derives it from `layersJson`.' }),
    title: createLabelSchema(80),
    layersJson: designDocumentSchema,
    musicTrackId: slugSchema
      .nullable()
      .default(null)
      .meta({ description: 'The server derives it from `layersJson`.' }),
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

export const designPageSchema = createChangePageSchema(designSchema).meta({ id: 'DesignPage' });

export type DesignInput = z.output<typeof designInputSchema>;
export type Design = z.output<typeof designSchema>;
export type DesignPage = z.output<typeof designPageSchema>;
