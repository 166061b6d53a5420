import { LANGUAGE_CODES } from '@toran/design';
import { z } from 'zod';
import { HERO_VIEWS, ARTWORK_KINDS, idSchema } from './artworkManifest';

export const CONTENT_TYPES = [
  'offer',
  'event',
  'launch',
  'notice',
  'daily-update',
  'birthday',
  'anniversary',
  'quote',
  'hiring',
  'good-morning',
  'good-night',
  'festival-greeting',
] as const;

const TYPEFACE_IDS = [
  'festive',
  'script',
  'elegant',
  'warm',
  'modern',
  'athletic',
  'rounded',
  'plain',
] as const;

/** What a poster's decoration conveys. A message appears only in artwork sets of its moods. */
const MOODS = [
  'bold',
  'professional',
  'elegant',
  'traditional',
  'islamic',
  'christmas',
  'party',
  'national',
  'calm',
  'night',
  'solemn',
] as const;

const BACKING_SHAPES = [
  'disc',
  'rings',
  'petals',
  'star',
  'scallops',
  'burst',
  'tricolour',
] as const;

const CLOSING_IDS = [
  'offer',
  'service',
  'event',
  'hiring',
  'notice',
  'greeting',
  'solemn',
  'morning',
  'night',
] as const;

const textSchema = z.string().trim().min(1);
const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const languageSchema = z.enum(LANGUAGE_CODES);

export const categorySchema = z.strictObject({ id: idSchema, icon: idSchema });

const provenanceFields = {
  confidence: z.enum(['two-sources', 'one-source', 'computed', 'moon-sighting']),
  source: textSchema,
};

export const occasionSchema = z.strictObject({
  id: idSchema,
  /** The languages whose speakers observe the occasion most. */
  languages: z.union([z.literal('all').transform(() => LANGUAGE_CODES), z.array(languageSchema)]),
  fixed: z.strictObject({ date: z.string().regex(/^\d\d-\d\d$/), ...provenanceFields }).optional(),
  dates: z.array(z.strictObject({ date: z.iso.date(), ...provenanceFields })).default([]),
});

export const paletteSchema = z.strictObject({
  id: idSchema,
  /** The stops of a vertical gradient. */
  background: z.tuple([colorSchema, colorSchema], colorSchema),
  /** Floors, side panels and text shadows. */
  depth: colorSchema,
  /** The gradient of the shapes behind a hero. It is near the background in lightness. */
  backing: z.tuple([colorSchema, colorSchema]),
  /** Floors, hills and pedestals darken from the backing to this colour. */
  shade: colorSchema,
  /** The outlines of backings and frames. */
  trim: colorSchema,
  headline: colorSchema,
  /** The second line of a headline, and prices. */
  highlight: colorSchema,
  eyebrow: colorSchema,
  body: colorSchema,
  /** Pills, seals, bullets and rules. */
  accent: colorSchema,
  accentText: colorSchema,
  rayOpacity: z.number().min(0).max(1).default(0.06),
  brand: z.strictObject({
    backgroundColor: colorSchema,
    textColor: colorSchema,
    accentColor: colorSchema,
    accentTextColor: colorSchema,
  }),
});

export const artworkSetSchema = z.strictObject({
  id: idSchema,
  layoutId: idSchema,
  /** The permitted palettes, best first. */
  paletteIds: z.array(idSchema).min(1),
  typefaceId: z.enum(TYPEFACE_IDS),
  /** The artwork id in each slot. `side` is a second, smaller hero. */
  slots: z.partialRecord(z.enum([...ARTWORK_KINDS, 'side']), idSchema),
  /**
   * Makes the set open: it takes the hero of any message that has one of `moods`, if that hero has
   * one of `views`, and a subject whose width per height is within `ratioRange`.
   */
  openTo: z
    .strictObject({
      moods: z.array(z.enum(MOODS)).min(1),
      views: z.array(z.enum(HERO_VIEWS)).default([...HERO_VIEWS]),
      ratioRange: z.tuple([z.number(), z.number()]).default([0.7, 1.7]),
    })
    .optional(),
  /** The shape behind the hero, in the palette's colours. */
  backingShape: z.enum(BACKING_SHAPES).optional(),
  hasRays: z.boolean().default(false),
  /** The fraction of the hero's height that lies below the ground line. */
  heroOverflow: z.number().min(0).max(0.5).default(0),
  /** Degrees, for the text of a medallion. */
  textRotation: z.number().default(0),
});

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;

export const messageSchema = z.strictObject({
  id: idSchema,
  categoryId: idSchema,
  occasionId: idSchema.nullable().default(null),
  contentType: z.enum(CONTENT_TYPES),
  /** The only days on which the words are true, as in "Happy Monday". */
  weekdays: z.array(z.enum(WEEKDAYS)).optional(),
  /** Sets that were made for this message, with their own hero. They are listed first. */
  artworkSetIds: z.array(idSchema).default([]),
  /** The illustrations that match the words, which open sets of `moods` take in turn. */
  heroIds: z.array(idSchema).default([]),
  moods: z.array(z.enum(MOODS)).default([]),
  /** Sample figures are the same in every language. */
  offer: z.strictObject({ role: z.enum(['price', 'discount']), text: textSchema }).optional(),
  itemPrices: z.array(textSchema).default([]),
});

const copySchema = z.strictObject({
  eyebrow: textSchema.optional(),
  /** `\n` starts the highlighted second part. */
  headline: textSchema,
  subheadline: textSchema.optional(),
  body: textSchema.optional(),
  /** The words before and after the figure of the message's offer. */
  offerPrefix: textSchema.optional(),
  offerSuffix: textSchema.optional(),
  items: z.array(textSchema).default([]),
  callToAction: textSchema.optional(),
  /** The day and time of an event. */
  date: textSchema.optional(),
  venue: textSchema.optional(),
  personName: textSchema.optional(),
  /** A sentence that dominates the poster; the headline is then only its label. */
  quote: textSchema.optional(),
});

export const languageFileSchema = z.strictObject({
  categories: z.record(idSchema, textSchema),
  occasions: z.record(idSchema, textSchema),
  /** By category, occasion or content type: other names and spellings that people type. */
  searchTerms: z.record(idSchema, z.array(textSchema)),
  messages: z.record(idSchema, copySchema),
});

/** By language: the words that a video needs and a message lacks. */
export const videoCopySchema = z.record(
  languageSchema,
  z.strictObject({
    /** The headline of the last scene. */
    closings: z.record(z.enum(CLOSING_IDS), textSchema),
    callToAction: textSchema,
    /** Follows the closing of a greeting, above the brand. */
    sender: textSchema,
    /** For a greeting without a body. */
    wish: textSchema,
  }),
);

export type ClosingId = (typeof CLOSING_IDS)[number];
export type VideoCopy = z.infer<typeof videoCopySchema>;
export type ContentType = (typeof CONTENT_TYPES)[number];
export type TypefaceId = (typeof TYPEFACE_IDS)[number];
export type Mood = (typeof MOODS)[number];
export type BackingShape = (typeof BACKING_SHAPES)[number];
export type Palette = z.infer<typeof paletteSchema>;
export type ArtworkSet = z.infer<typeof artworkSetSchema>;
export type ArtworkSlot = keyof ArtworkSet['slots'];
export type Message = z.infer<typeof messageSchema>;
export type LanguageFile = z.infer<typeof languageFileSchema>;

/** Everything that a poster says, in one language. */
export type Copy = z.infer<typeof copySchema> & Pick<Message, 'offer' | 'itemPrices'>;

/** The optional parts of copy. `offer` includes its prefix and suffix. */
const COPY_FIELDS = [
  'eyebrow',
  'subheadline',
  'body',
  'offer',
  'items',
  'itemPrices',
  'callToAction',
  'date',
  'venue',
  'personName',
  'quote',
] as const satisfies (keyof Copy)[];

export type CopyField = (typeof COPY_FIELDS)[number];

export function listCopyFields(copy: Copy): CopyField[] {
  return COPY_FIELDS.filter((field) => [copy[field] ?? []].flat().length > 0);
}
