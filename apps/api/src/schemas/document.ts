import {
  ASPECTS,
  BRAND_OVERLAY_STYLES,
  DOCUMENT_LIMITS,
  DOCUMENT_VERSION,
  PARTICLE_KINDS,
  TRANSITIONS,
  type DesignDocument,
} from '@toran/design';
import { z } from 'zod';
import { colorSchema, languageSchema, slugSchema, uuidSchema } from './common';
import { elementIdSchema, fontIdSchema, layerSchema } from './layers';
import { createTextSchema } from './text';

export const aspectSchema = z.enum(ASPECTS);

const insetSchema = z.number().min(0).max(1000);

export const brandOverlaySchema = z
  .object({
    isVisible: z.boolean(),
    style: z.enum(BRAND_OVERLAY_STYLES),
    nameFontId: fontIdSchema,
    backgroundColor: colorSchema,
    textColor: colorSchema,
    accentColor: colorSchema,
    accentTextColor: colorSchema,
    headerTextColor: colorSchema,
    usesBrandColor: z.boolean().optional(),
    topInset: insetSchema,
    bottomInset: insetSchema,
  })
  .meta({ id: 'BrandOverlay' });

/** A headline has several layers, each of which can hold the longest text. */
const MAX_OWN_TEXT_LENGTH = 10 * DOCUMENT_LIMITS.textLength;

const sceneOriginSchema = z.object({
  sceneIndex: z.int().min(0).max(DOCUMENT_LIMITS.sceneCount),
  layoutId: slugSchema,
  ownTexts: z.record(slugSchema, createTextSchema(0, MAX_OWN_TEXT_LENGTH)),
});

const sceneSchema = z.object({
  id: elementIdSchema,
  backgroundColor: colorSchema,
  layers: z.array(layerSchema).max(DOCUMENT_LIMITS.layersPerScene),
  durationSec: z.number().positive().max(30).optional(),
  origin: sceneOriginSchema.optional(),
});

type ParsedScene = z.output<typeof sceneSchema>;

const videoSettingsSchema = z.object({
  transition: z.enum(TRANSITIONS),
  particles: z.enum(PARTICLE_KINDS).optional(),
  music: z.object({ trackId: slugSchema, startSec: z.number().min(0).max(3600) }).nullable(),
});

const originSchema = z.object({
  aiResult: z.object({ jobId: uuidSchema, resultIndex: z.int().min(0).max(9) }).optional(),
  brandStyle: z.enum(BRAND_OVERLAY_STYLES).optional(),
});

export const designDocumentSchema = z
  .object({
    version: z.literal(DOCUMENT_VERSION),
    aspect: aspectSchema,
    language: languageSchema,
    palette: z.array(colorSchema).max(64),
    scenes: z
      .array(sceneSchema)
      .min(1)
      .max(DOCUMENT_LIMITS.sceneCount)
      .transform((scenes) => scenes as [ParsedScene, ...ParsedScene[]]),
    brandOverlay: brandOverlaySchema,
    video: videoSettingsSchema.optional(),
    origin: originSchema.optional(),
  })
  .refine(
    (document) => Buffer.byteLength(JSON.stringify(document)) <= DOCUMENT_LIMITS.byteLength,
    `Expected at most ${DOCUMENT_LIMITS.byteLength} bytes of JSON`,
  )
  .meta({ id: 'DesignDocument' });

type AssertAssignable<Source extends Target, Target> = Source;
type ParsedDocument = z.output<typeof designDocumentSchema>;

/**
 * Fails to compile when the schema and the package's type differ. `DeepRequired` exposes an
 * optional field that the schema lacks, which parsing would strip from every saved design.
 */
export type DocumentSchemaCheck = [
  AssertAssignable<DeepRequired<ParsedDocument>, DeepRequired<DesignDocument>>,
  AssertAssignable<DesignDocument, ParsedDocument>,
];

type DeepRequired<Value> = { [Key in keyof Value]-?: DeepRequired<Value[Key]> };
