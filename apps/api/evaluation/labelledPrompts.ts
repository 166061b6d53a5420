import { readFileSync } from 'node:fs';
import { LANGUAGE_CODES } from '@toran/design';
import { z } from 'zod';
import { CONTENT_TYPES } from '../src/catalog/content/schemas';
import { resolvePackagePath } from '../src/packagePaths';

export const PROMPT_SET_NAMES = ['reference', 'tuning', 'heldOut'] as const;

const labelledPromptSchema = z.strictObject({
  id: z.string(),
  prompt: z.string(),
  language: z.enum(LANGUAGE_CODES),
  categoryId: z.string(),
  expectedContentType: z.enum(CONTENT_TYPES),
  expectedOccasionId: z.string().nullable(),
  expectedFacts: z.array(z.string()),
  expectedPrices: z.array(z.string()).default([]),
  expectedDiscounts: z.array(z.string()).default([]),
  designInstructions: z.array(z.string()).default([]),
});

export type LabelledPrompt = z.output<typeof labelledPromptSchema>;

export function readPromptSet(setName: string): LabelledPrompt[] {
  return readFileSync(resolvePackagePath(`evaluation/prompts/${setName}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => labelledPromptSchema.parse(JSON.parse(line)));
}
