import { z } from 'zod';
import { requestedBrandKitIdSchema } from './aiJobs';
import { calendarDateSchema, templateSummarySchema } from './catalog';
import { languageSchema, slugSchema, timestampSchema, uuidSchema } from './common';
import { createPageSchema } from './paging';
import { createLabelSchema } from './text';

export const CHAT_ROLES = ['user', 'assistant'] as const;

const suggestionSchema = z
  .object({
    kind: z.enum(['headline', 'offer', 'callToAction']),
    text: z.string(),
    language: languageSchema,
  })
  .meta({ id: 'Suggestion' });

export const chatMessageInputSchema = z
  .object({
    text: createLabelSchema(500),
    brandKitId: requestedBrandKitIdSchema,
    categoryId: slugSchema.optional().meta({ description: "Defaults to the user's category." }),
    language: languageSchema
      .optional()
      .meta({ description: "The poster language. Defaults to the user's language." }),
    date: calendarDateSchema
      .optional()
      .meta({ description: "The phone's date. Defaults to the current date in India." }),
  })
  .meta({ id: 'ChatMessageInput' });

const chatMessageSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    role: z.enum(CHAT_ROLES),
    text: z.string(),
    suggestions: z.array(suggestionSchema),
    templates: z.array(templateSummarySchema),
    followUps: z.array(z.string()).meta({ description: 'Short messages to send next.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ChatMessage', description: "The three lists are empty in a user's message." });

export const chatExchangeSchema = z
  .object({ message: chatMessageSchema, reply: chatMessageSchema })
  .meta({ id: 'ChatExchange' });

export const chatMessagePageSchema = createPageSchema(chatMessageSchema).meta({
  id: 'ChatMessagePage',
});

export type Suggestion = z.output<typeof suggestionSchema>;
export type ChatMessageInput = z.output<typeof chatMessageInputSchema>;
export type ChatMessage = z.output<typeof chatMessageSchema>;
export type ChatExchange = z.output<typeof chatExchangeSchema>;
export type ChatMessagePage = z.output<typeof chatMessagePageSchema>;
