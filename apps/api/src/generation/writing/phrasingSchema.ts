import { z } from 'zod';
import { formsSchema, TOPICS } from '../interpretation/vocabularySchema';

/** By pattern: the placeholders that it must contain. */
const PATTERN_PLACEHOLDERS = {
  discount: ['figure'],
  discountUpTo: ['figure'],
  discountFlat: ['figure'],
  priceOnly: ['figure'],
  priceStarting: ['figure'],
  pricePerUnit: ['figure', 'unit'],
  salary: ['figure'],
  buyGet: ['bought', 'free'],
  freeItem: ['product'],
  onProduct: ['product'],
  onAllProducts: ['product'],
  onEverything: [],
  pair: ['first', 'second'],
  dayOfMonth: ['day', 'month'],
  dayWithoutMonth: ['day'],
  thisDay: ['day'],
  time: ['time'],
  timeOfDay: ['dayPart', 'time'],
  range: ['start', 'end'],
  from: ['when'],
  until: ['when'],
  only: ['when'],
  reopening: ['when'],
  reason: ['occasion'],
  call: ['phone'],
  whatsapp: ['phone'],
} as const;

export type PatternId = keyof typeof PATTERN_PLACEHOLDERS;

const PATTERN_IDS = Object.keys(PATTERN_PLACEHOLDERS) as PatternId[];
const HEADLINE_PLACEHOLDERS = ['product', 'occasion', 'event', 'role', 'when', 'count'];

export function listPlaceholders(pattern: string): string[] {
  return [...pattern.matchAll(/\{(\w+)\}/g)].map(([, name]) => String(name));
}

const headlinesSchema = formsSchema
  .refine(
    (headlines) =>
      headlines.flatMap(listPlaceholders).every((name) => HEADLINE_PLACEHOLDERS.includes(name)),
    `A headline's placeholders must be among: ${HEADLINE_PLACEHOLDERS.join(', ')}`,
  )
  .refine(
    (headlines) => headlines.some((headline) => listPlaceholders(headline).length === 0),
    'At least one headline must have no placeholder',
  );

const topicPhrasingSchema = z.strictObject({
  headlines: headlinesSchema,
  eyebrows: formsSchema.default([]),
  bodies: formsSchema.default([]),
  callsToAction: formsSchema.default([]),
});

export const phrasingSchema = z.strictObject({
  /** The catalog's messages supply the phrasing of the other topics. */
  topics: z.record(
    z.enum([...TOPICS, 'showcase']).exclude(['quote', 'goodMorning', 'goodNight']),
    topicPhrasingSchema,
  ),
  /** Each replaces a line of the catalog that equals the prompt. */
  salutations: z.record(z.enum(['goodMorning', 'goodNight']), z.string().min(1)),
  callsToAction: z.record(z.enum(['order', 'book', 'visit', 'join', 'enquire']), formsSchema),
  patterns: z.record(z.enum(PATTERN_IDS), z.string().min(1)).superRefine((patterns, context) => {
    for (const id of PATTERN_IDS) {
      const expectedNames = [...PATTERN_PLACEHOLDERS[id]].sort().join(', ');
      if (listPlaceholders(patterns[id]).sort().join(', ') !== expectedNames) {
        context.addIssue(`Pattern "${id}" must have exactly the placeholders: ${expectedNames}`);
      }
    }
  }),
});

export type Phrasing = z.infer<typeof phrasingSchema>;
export type TopicPhrasing = z.infer<typeof topicPhrasingSchema>;
