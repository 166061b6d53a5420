import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { z } from 'zod';
import { readDataFile } from '../../catalog/content/dataFiles';
import { formsSchema } from '../interpretation/vocabularySchema';

/** What the words of a message can signal. content/assistant/README.md describes each cue. */
export const CUES = [
  ...['slow', 'customers', 'few', 'increase', 'orders', 'plan', 'festival', 'launch'],
  ...['clearance', 'loyalty', 'delivery', 'reviews', 'price', 'change', 'hiring'],
  ...['weekday', 'breakfast', 'lunch', 'dinner'],
  ...['shorter', 'longer', 'more', 'lively', 'polite', 'hello', 'thanks', 'filler'],
] as const;

export const NEEDS = [
  ...['slow', 'orders', 'clearance', 'loyalty', 'delivery', 'reviews', 'priceChange', 'launch'],
  ...['hiring', 'closed', 'wish', 'daily', 'notice', 'offer', 'festival', 'greeting', 'solemn'],
] as const;

const BUSINESS_KINDS = ['food', 'shop', 'booking', 'classes', 'projects', 'health'] as const;
export const TONES = ['lively', 'polite'] as const;

const textSchema = z.string().min(1);

const phrasebookSchema = z.strictObject({
  cues: z.record(z.enum(CUES), formsSchema),
  advice: z.record(z.enum([...NEEDS, 'product']), textSchema),
  tips: z.record(z.enum(BUSINESS_KINDS), textSchema),
  sentences: z.record(
    z.enum([
      ...['date', 'dateMayVary', 'askFigure', 'plan', 'revised', 'noOtherLength', 'more'],
      ...['noMore', 'hello', 'thanks', 'notUnderstood'],
    ] as const),
    textSchema,
  ),
  planItems: z.record(z.enum(['greeting', 'offer', 'product', 'review', 'morning']), textSchema),
  chips: z.record(
    z.enum(['plan', 'slow', 'launch', 'loyalty', 'shorter', 'more', 'language']),
    textSchema,
  ),
  headlines: z.record(
    z.enum([
      ...['slow', 'orders', 'clearance', 'loyalty', 'delivery', 'reviews', 'priceChange'],
      ...TONES,
    ] as const),
    formsSchema,
  ),
  offers: z.record(
    z.enum([...BUSINESS_KINDS, 'clearance', 'loyalty', 'delivery', 'product']),
    formsSchema,
  ),
  callsToAction: z.record(z.enum(['reviews']), formsSchema),
});

const categoryProfileSchema = z.strictObject({
  kind: z.enum(BUSINESS_KINDS),
  /** The catalog's messages whose headlines suit any business of the category. */
  headlineMessageIds: z.array(z.string()),
});

export type CategoryProfile = z.infer<typeof categoryProfileSchema>;
export type Cue = (typeof CUES)[number];
export type Need = (typeof NEEDS)[number];
export type Phrasebook = z.infer<typeof phrasebookSchema>;

export function loadPhrasebooks(): Record<LanguageCode, Phrasebook> {
  const entries = LANGUAGE_CODES.map((language) => [
    language,
    readDataFile(`content/assistant/${language}.json`, phrasebookSchema),
  ]);
  return Object.fromEntries(entries) as Record<LanguageCode, Phrasebook>;
}

/** By category id. Any other category is a `shop`. */
export function loadCategoryProfiles(): Partial<Record<string, CategoryProfile>> {
  return readDataFile(
    'content/assistant/categories.json',
    z.record(z.string(), categoryProfileSchema),
  );
}
