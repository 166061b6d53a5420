import { z } from 'zod';

export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** WebP pixels per canvas unit, so that artwork at its natural size is sharp at 2160 px. */
export const ARTWORK_PIXEL_RATIO = 2;

export const ARTWORK_KINDS = [
  'backdrop',
  'header',
  'frame',
  'halo',
  'ground',
  'foreground',
  'flank',
  'hero',
  'photo',
] as const;

export const HERO_VIEWS = ['front', 'top'] as const;

const boxSchema = z.strictObject({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});

/** Lengths are in canvas units, and boxes are relative to the top left corner of the file. */
const artworkFieldsSchema = z.strictObject({
  id: idSchema,
  kind: z.enum(ARTWORK_KINDS),
  /** What the artwork shows, most specific first. */
  tags: z.array(idSchema).min(1),
  description: z.string().optional(),
  /** The categories, occasions, seasons and content types that it illustrates. */
  subjectIds: z.array(idSchema).default([]),
  /** The palettes on which a hero may appear, best first. */
  paletteIds: z.array(idSchema).default([]),
  /** A hero stands on the ground (`front`), or is seen from above like a plate (`top`). */
  view: z.enum(HERO_VIEWS).optional(),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The solid part, without glow and shadow. Its bottom edge stands on the ground line. */
  subjectBox: boxSchema.optional(),
  /** The part of a frame that holds text. */
  textZone: boxSchema.optional(),
  /** The palette whose text colours are readable in `textZone`. */
  textPaletteId: idSchema.optional(),
});

export const artworkSchema = artworkFieldsSchema.refine(
  ({ kind, view, paletteIds }) => kind !== 'hero' || (view !== undefined && paletteIds.length > 0),
  'A hero needs view and paletteIds',
);

export type Artwork = z.infer<typeof artworkSchema>;
