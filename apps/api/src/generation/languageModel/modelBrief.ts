import { z } from 'zod';
import type { Content } from '../../catalog/content/loadContent';
import { CONTENT_TYPES, type ContentType } from '../../catalog/content/schemas';
import { createLabelSchema } from '../../schemas/text';

const MAX_ITEM_COUNT = 12;

function createFieldSchema(maxLength: number, description: string): z.ZodNullable<z.ZodString> {
  return createLabelSchema(maxLength).nullable().describe(description);
}

const modelWordingSchema = z.object({
  eyebrow: createFieldSchema(40, 'A few words above the headline'),
  headline: createLabelSchema(40).describe('Two to five words'),
  subheadline: createFieldSchema(70, 'The products or the subject'),
  body: createFieldSchema(160, 'One sentence'),
  offers: z
    .array(
      z.object({
        role: z.enum(['price', 'discount']),
        prefix: createFieldSchema(30, 'Words before the figure, such as "Starting"'),
        text: createLabelSchema(20).describe('The figure alone, such as "₹499" or "30%"'),
        suffix: createFieldSchema(30, 'Words after the figure, such as "off"'),
      }),
    )
    .max(4)
    .describe('Each price or discount outside a price list, the main one first'),
  items: z
    .array(z.object({ name: createLabelSchema(40), price: createFieldSchema(20, 'Such as "₹40"') }))
    .max(MAX_ITEM_COUNT)
    .describe("A list or price list, in the owner's order"),
  callToAction: createFieldSchema(30, 'Two or three words'),
  date: createFieldSchema(60, 'The day and time'),
  venue: createFieldSchema(60, 'The place of an event'),
  personName: createFieldSchema(40, 'The person who is congratulated'),
  quote: createFieldSchema(160, 'Text that the owner quotes'),
  notes: z.array(createLabelSchema(80)).max(4).describe('Contact details and conditions'),
});

export type ModelWording = z.output<typeof modelWordingSchema>;

export type ModelBrief = {
  contentType: ContentType;
  occasionId: string | null;
  heroIds: string[];
  wordings: ModelWording[];
};

/** What the model must reply. It can name only the occasions and illustrations of `content`. */
export function createModelBriefSchema({ occasions, artwork }: Content): z.ZodType<ModelBrief> {
  const heroes = Object.values(artwork).filter(({ kind }) => kind === 'hero');
  return z.object({
    contentType: z.enum(CONTENT_TYPES),
    occasionId: z.enum(occasions.map(({ id }) => id)).nullable(),
    heroIds: z
      .array(z.enum(heroes.map(({ id }) => id)))
      .max(3)
      .describe('Illustrations of what the prompt names, best first'),
    wordings: z.array(modelWordingSchema).min(1).max(2),
  });
}
