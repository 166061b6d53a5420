import { countCodePoints, normalizeLine } from './text';

/** In Unicode code points, as the server counts them. */
export const MIN_PROMPT_LENGTH = 10;
/** Also the limit of a message to the Assistant. */
export const MAX_PROMPT_LENGTH = 500;

/** Keeps line breaks, which separate the items of a price list. */
export function normalizePrompt(text: string): string {
  return text.split('\n').map(normalizeLine).filter(Boolean).join('\n');
}

export function getPromptLength(text: string): number {
  return countCodePoints(normalizePrompt(text));
}
