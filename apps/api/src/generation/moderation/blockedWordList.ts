import { LANGUAGE_CODES } from '@toran/design';
import { z } from 'zod';
import { readDataFile } from '../../catalog/content/dataFiles';

const wordsSchema = z.array(z.string().min(1));

const blockedWordListSchema = z.strictObject({
  english: z.strictObject({
    /** Terms of `obscenity` that shops and clinics use: "sofa cum bed", "anal fissure". */
    ignoredTerms: wordsSchema,
    /** What may precede and follow a term of `obscenity` within one word. */
    prefixes: wordsSchema,
    suffixes: wordsSchema,
  }),
  /** Innocent words and phrases that are, or contain, a term of `obscenity`. */
  allowedPhrases: wordsSchema,
  /** Words and phrases, in the language's script and in Latin letters. All apply to every text. */
  words: z.record(z.enum(LANGUAGE_CODES), wordsSchema),
});

export const BLOCKED_WORD_LIST = readDataFile('content/blockedWords.json', blockedWordListSchema);
