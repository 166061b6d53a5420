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

const boxSchema = z.strictObject({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});

/** Lengths are in canvas units, and boxes are relative to the top left corner of the file. */
const artworkSchema = z.strictObject({
  id: idSchema,
  kind: z.enum(ARTWORK_KINDS),
  tags: z.array(idSchema).min(1),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The solid part, without glow and shadow. Its bottom edge stands on the ground line. */
  subjectBox: boxSchema.optional(),
  /** The part of a frame that holds text. */
  textZone: boxSchema.optional(),
  /** The palette whose text colours are readable in `textZone`. */
  textPaletteId: idSchema.optional(),
});

export const artworkManifestSchema = z.array(artworkSchema);

export type Artwork = z.infer<typeof artworkSchema>;
