import { MAX_CAPTION_LENGTH } from '@toran/design';
import { z } from 'zod';
import { timestampSchema, uuidSchema } from './common';
import { createChangePageSchema, cursorQuerySchema } from './paging';
import { createTextSchema } from './text';

const POSTER_FORMATS = ['jpg', 'png'] as const;

export const EXPORT_FORMATS = [...POSTER_FORMATS, 'mp4'] as const;
export const EXPORT_QUALITIES = ['standard', 'hd'] as const;
export const EXPORT_STATUSES = ['queued', 'rendering', 'ready', 'failed'] as const;
export const EXPORT_ERRORS = ['render_timeout', 'render_failed'] as const;

const posterExportInputSchema = z
  .object({
    id: uuidSchema,
    designId: uuidSchema,
    format: z.enum(POSTER_FORMATS),
    quality: z.enum(EXPORT_QUALITIES),
    mediaId: uuidSchema.meta({ description: 'An upload in `format`, with the purpose `export`.' }),
    brandKitId: uuidSchema
      .nullish()
      .meta({ description: 'The kit that the file shows, which need not be that of the design.' }),
    caption: createTextSchema(0, MAX_CAPTION_LENGTH).optional(),
    createdAt: timestampSchema
      .optional()
      .meta({ description: 'When the device made the file. Defaults to the present.' }),
  })
  .meta({ id: 'PosterExportInput' });

const videoExportInputSchema = z
  .object({
    designId: uuidSchema,
    format: z.literal('mp4'),
    quality: z.enum(EXPORT_QUALITIES),
    expectedUpdatedAt: timestampSchema.meta({
      description: 'The `updatedAt` of the design, as the server returned it.',
    }),
  })
  .meta({ id: 'VideoExportInput' });

export const exportInputSchema = z.discriminatedUnion('format', [
  posterExportInputSchema,
  videoExportInputSchema,
]);

const privateUrlSchema = z.string().nullable().meta({
  description: '`/media/<id>`, which requires the bearer token. Null unless the export is ready.',
});

export const exportSchema = z
  .object({
    id: uuidSchema,
    designId: uuidSchema,
    format: z.enum(EXPORT_FORMATS),
    quality: z.enum(EXPORT_QUALITIES),
    status: z.enum(EXPORT_STATUSES),
    progress: z.number().meta({ description: '0 to 1.' }),
    error: z.enum(EXPORT_ERRORS).nullable(),
    fileUrl: privateUrlSchema,
    thumbnailUrl: privateUrlSchema,
    width: z.int(),
    height: z.int(),
    byteLength: z.int().nullable().meta({ description: 'Null until the export is ready.' }),
    durationSec: z.number().nullable().meta({ description: 'Null for a poster.' }),
    brandKitId: uuidSchema
      .nullable()
      .meta({ description: 'The kit that the file shows. It may have been deleted since.' }),
    caption: z.string().meta({ description: 'The texts and contact details at the export.' }),
    creditsCharged: z.int().meta({ description: 'A failed render has had this amount refunded.' }),
    createdAt: timestampSchema,
    deletedAt: timestampSchema
      .nullable()
      .meta({ description: 'Set in a tombstone, which has no file.' }),
  })
  .meta({ id: 'Export' });

export const createdExportSchema = z
  .object({ ...exportSchema.shape, balance: z.int() })
  .meta({ id: 'CreatedExport' });

export const exportQuerySchema = cursorQuerySchema.extend({ designId: uuidSchema.optional() });

export const exportPageSchema = createChangePageSchema(exportSchema).meta({ id: 'ExportPage' });

export type PosterExportInput = z.output<typeof posterExportInputSchema>;
export type VideoExportInput = z.output<typeof videoExportInputSchema>;
export type Export = z.output<typeof exportSchema>;
export type ExportError = (typeof EXPORT_ERRORS)[number];
export type CreatedExport = z.output<typeof createdExportSchema>;
export type ExportQuery = z.output<typeof exportQuerySchema>;
export type ExportPage = z.output<typeof exportPageSchema>;
