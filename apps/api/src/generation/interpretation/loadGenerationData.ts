import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import type { z } from 'zod';
import { readDataFile } from '../../catalog/content/dataFiles';
import { phrasingSchema, type Phrasing } from '../writing/phrasingSchema';
import { termsSchema, vocabularySchema, type Terms, type Vocabulary } from './vocabularySchema';

export type GenerationData = {
  terms: Terms;
  vocabularies: Record<LanguageCode, Vocabulary>;
  phrasings: Record<LanguageCode, Phrasing>;
};

function readLanguageFiles<TData>(
  directory: string,
  schema: z.ZodType<TData>,
): Record<LanguageCode, TData> {
  const entries = LANGUAGE_CODES.map((language) => [
    language,
    readDataFile(`content/generation/${directory}/${language}.json`, schema),
  ]);
  return Object.fromEntries(entries) as Record<LanguageCode, TData>;
}

/** Reads and validates the files in content/generation/. */
export function loadGenerationData(): GenerationData {
  return {
    terms: readDataFile('content/generation/terms.json', termsSchema),
    vocabularies: readLanguageFiles('vocabulary', vocabularySchema),
    phrasings: readLanguageFiles('phrasing', phrasingSchema),
  };
}
