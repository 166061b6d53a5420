import { LANGUAGE_CODES } from '@toran/design';
import { z } from 'zod';
import { idSchema } from '../../catalog/content/artworkManifest';
import { POSTER_STYLES } from '../posterBrief';

/** What a prompt is about. Each topic has one content type, and its own phrasing. */
export const TOPICS = [
  'offer',
  'event',
  'opening',
  'arrival',
  'admission',
  'launch',
  'closed',
  'moved',
  'timings',
  'reminder',
  'notice',
  'condolence',
  'special',
  'rates',
  'menu',
  'birthday',
  'anniversary',
  'milestone',
  'thanks',
  'congratulations',
  'quote',
  'hiring',
  'goodMorning',
  'goodNight',
  'greeting',
] as const;

/** content/generation/README.md describes each class. */
export const WORD_CLASSES = [
  'currency',
  'percent',
  'off',
  'upTo',
  'flat',
  'starting',
  'only',
  'price',
  'free',
  'buy',
  'get',
  'buyOneGetOne',
  'per',
  'all',
  'salary',
  'condition',
  'saving',
  'restriction',
  'listing',
  'achievement',
  'tribute',
  'lifeEvent',
  'numbering',
  'measure',
  'rateUnit',
  'need',
  'action',
  'announcement',
  'dayModifier',
  'new',
  'oClock',
  'ordinal',
  'this',
  'from',
  'until',
  'valid',
  'and',
  'open',
  'reason',
  'business',
  'call',
  'whatsapp',
  'venue',
  'place',
  'titleBefore',
  'titleAfter',
  'relation',
  'sender',
  'wish',
  'filler',
  'design',
  'look',
  'picture',
  'negation',
  'languageSkill',
  'underway',
  'hinduRite',
  'clauseStart',
  'clauseEnd',
  'connector',
  'preposition',
  'postposition',
  'purpose',
  'keptCue',
  'timeQualifier',
] as const;

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

export const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;

export const RELATIVE_DAYS = [
  'today',
  'tomorrow',
  'dayAfterTomorrow',
  'weekend',
  'thisWeek',
  'thisMonth',
  'daily',
] as const;
export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export const DURATION_UNITS = ['hour', 'day', 'week', 'month', 'year'] as const;
export const MULTIPLIERS = ['thousand', 'lakh', 'crore'] as const;
const QUANTITY_UNITS = ['kg', 'gram', 'litre', 'piece', 'plate', 'dozen', 'person'] as const;

export const COLORS = {
  red: '#C62828',
  maroon: '#7B1024',
  orange: '#F57C00',
  yellow: '#FBC02D',
  gold: '#D4A017',
  green: '#2E7D32',
  teal: '#00796B',
  blue: '#1565C0',
  purple: '#6A1B9A',
  pink: '#E91E8C',
  brown: '#6D4C41',
  black: '#111111',
  white: '#FFFFFF',
} as const;

/** Alternative forms, separated by `|`. The first is the one that a poster shows. */
export const formsSchema = z.string().transform((text) =>
  text
    .split('|')
    .map((form) => form.trim())
    .filter(Boolean),
);

function createSectionSchema<const TKey extends string>(keys: readonly TKey[]) {
  return z.record(z.enum(keys), formsSchema.default([]));
}

export const vocabularySchema = z.strictObject({
  topics: createSectionSchema(TOPICS),
  words: createSectionSchema(WORD_CLASSES),
  calendar: createSectionSchema([...WEEKDAYS, ...MONTHS, ...RELATIVE_DAYS, ...DAY_PARTS]),
  units: createSectionSchema([...QUANTITY_UNITS, ...DURATION_UNITS, ...MULTIPLIERS]),
  numbers: z.record(z.string().regex(/^\d+$/), formsSchema),
  colors: createSectionSchema(Object.keys(COLORS)),
  styles: createSectionSchema(POSTER_STYLES),
  languages: z.partialRecord(z.enum(LANGUAGE_CODES), formsSchema),
  occasions: z.record(idSchema, formsSchema),
  terms: z.record(idSchema, formsSchema),
  suffixes: formsSchema,
  boundSuffixes: createSectionSchema(['from', 'until']).prefault({}),
  homographs: formsSchema.default([]),
  nameEndings: z.record(z.string(), z.string()).default({}),
  spellings: z.record(z.string(), formsSchema).default({}),
});

/** By kind and term id: the hero illustrations that show the term, best first. */
export const termsSchema = z.record(
  z.enum(['product', 'role', 'event', 'perk', 'picture']),
  z.record(idSchema, z.array(idSchema)),
);

export type Topic = (typeof TOPICS)[number];
export type WordClass = (typeof WORD_CLASSES)[number];
export type Vocabulary = z.infer<typeof vocabularySchema>;
export type Terms = z.infer<typeof termsSchema>;
export type TermKind = keyof Terms;
