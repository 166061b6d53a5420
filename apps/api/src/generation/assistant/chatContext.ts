import { LANGUAGE_CODES } from '@toran/design';
import { z } from 'zod';
import { NEEDS, TONES } from './phrasebook';

const ideaSchema = z.object({
  need: z.enum(NEEDS),
  /** The message that stated the need, without its filler words. */
  prompt: z.string(),
  occasionId: z.string().nullable(),
  /** Later messages that changed or added a figure, oldest first. */
  figureChanges: z.array(z.string()),
  tone: z.enum(TONES).nullable(),
  /** The language of the suggestions. */
  language: z.enum(LANGUAGE_CODES),
  /** The lines of the last reply. */
  currentLineIds: z.array(z.string()),
  shownLineIds: z.array(z.string()),
});

const chatContextSchema = z.object({
  replyLanguage: z.enum(LANGUAGE_CODES),
  idea: ideaSchema.nullable(),
});

/** The poster under discussion, which follow-ups revise. */
export type Idea = z.infer<typeof ideaSchema>;
export type ChatContext = z.infer<typeof chatContextSchema>;

/** Returns null for a value of any other shape, which starts the conversation afresh. */
export function parseChatContext(storedContext: unknown): ChatContext | null {
  return chatContextSchema.safeParse(storedContext).data ?? null;
}
