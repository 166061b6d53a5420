import {
  DOCUMENT_LIMITS,
  FONT_IDS,
  IMAGE_MASKS,
  IMAGE_ROLES,
  LAYER_ENTRANCES,
  LAYER_MOTIONS,
  QR_TARGETS,
  TEXT_ALIGNMENTS,
  TEXT_ROLES,
} from '@toran/design';
import { z } from 'zod';
import { colorSchema, slugSchema, uuidSchema } from './common';
import { createTextSchema } from './text';

// The bounds exceed what the editor produces. They cap the work of rendering a document.
const MAX_LENGTH = 20_000;

const coordinateSchema = z.number().min(-MAX_LENGTH).max(MAX_LENGTH);
const lengthSchema = z.number().min(0).max(MAX_LENGTH);
const fractionSchema = z.number().min(0).max(1);
const emSchema = z.number().min(-5).max(5);

export const elementIdSchema = createTextSchema(1, 100);
export const fontIdSchema = z.enum(FONT_IDS);

const layerBaseSchema = z.object({
  id: elementIdSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  width: lengthSchema,
  height: lengthSchema,
  rotation: z.number().min(-3600).max(3600),
  opacity: fractionSchema,
  isLocked: z.boolean(),
  animation: z
    .object({ entrance: z.enum(LAYER_ENTRANCES), motion: z.enum(LAYER_MOTIONS) })
    .optional(),
});

const imageLayerSchema = layerBaseSchema.extend({
  kind: z.literal('image'),
  role: z.enum(IMAGE_ROLES),
  source: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('artwork'), artworkId: slugSchema }),
    z.object({ kind: z.literal('media'), mediaId: uuidSchema }),
  ]),
  crop: z.object({
    fit: z.enum(['cover', 'contain']),
    zoom: z.number().min(1).max(20),
    focusX: fractionSchema,
    focusY: fractionSchema,
  }),
  mask: z.enum(IMAGE_MASKS),
  isMirrored: z.boolean(),
});

const shapeGeometrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rectangle'), cornerRadius: lengthSchema }),
  z.object({ kind: z.literal('ellipse') }),
  z.object({
    kind: z.literal('path'),
    data: z.string().regex(/^[MmLlHhVvCcSsQqTtAaZzEe0-9+\-., \n]+$/, 'Expected SVG path data'),
    width: lengthSchema.positive(),
    height: lengthSchema.positive(),
  }),
]);

const shapeFillSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('solid'), color: colorSchema }),
  z.object({
    kind: z.literal('gradient'),
    direction: z.enum(['horizontal', 'vertical']),
    stops: z
      .array(z.object({ offset: fractionSchema, color: colorSchema, opacity: fractionSchema }))
      .min(1)
      .max(16),
  }),
]);

const shapeLayerSchema = layerBaseSchema.extend({
  kind: z.literal('shape'),
  geometry: shapeGeometrySchema,
  fill: shapeFillSchema.nullable(),
  stroke: z.object({ color: colorSchema, width: lengthSchema }).nullable(),
});

const textLayerSchema = layerBaseSchema.extend({
  kind: z.literal('text'),
  role: z.enum(TEXT_ROLES),
  text: createTextSchema(0, DOCUMENT_LIMITS.textLength),
  fontId: fontIdSchema,
  fontSize: z.number().positive().max(4000),
  color: colorSchema,
  alignment: z.enum(TEXT_ALIGNMENTS),
  letterSpacing: emSchema,
  shadow: z
    .object({
      color: colorSchema,
      opacity: fractionSchema,
      offsetX: emSchema,
      offsetY: emSchema,
      blur: emSchema.nonnegative(),
    })
    .nullable(),
});

const qrCodeLayerSchema = layerBaseSchema.extend({
  kind: z.literal('qrCode'),
  target: z.enum(QR_TARGETS),
  color: colorSchema,
});

export const layerSchema = z.discriminatedUnion('kind', [
  imageLayerSchema,
  qrCodeLayerSchema,
  shapeLayerSchema,
  textLayerSchema,
]);
