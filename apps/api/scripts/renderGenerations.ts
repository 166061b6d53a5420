import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ASPECTS, LANGUAGE_CODES, type DesignDocument } from '@toran/design';
import { z } from 'zod';
import { loadContent } from '../src/catalog/content/loadContent';
import { createPosterComposer } from '../src/generation/composition/createPosterComposer';
import { createBuiltInGenerator } from '../src/generation/createBuiltInGenerator';
import { POSTER_STYLES } from '../src/generation/posterBrief';
import { createBuiltInBriefWriter } from '../src/generation/writing/createBuiltInBriefWriter';
import { writeContactSheet } from './contactSheet';

const { values: options, positionals: prompts } = parseArgs({
  allowPositionals: true,
  options: {
    file: { type: 'string' },
    category: { type: 'string', default: 'general' },
    language: { type: 'string', default: 'en' },
    style: { type: 'string', default: 'festive' },
    aspect: { type: 'string', default: '4:5' },
    'brand-color': { type: 'string' },
    seed: { type: 'string', default: '1' },
    brand: { type: 'string', default: 'typical' },
    width: { type: 'string', default: '320' },
    columns: { type: 'string', default: '4' },
    output: { type: 'string', default: '../../output/generations.jpg' },
  },
});

const requestSchema = z.object({
  prompt: z.string().min(1),
  categoryId: z.string(),
  language: z.enum(LANGUAGE_CODES),
  style: z.enum(POSTER_STYLES),
  aspect: z.enum(ASPECTS),
  brandColor: z
    .string()
    .regex(/^#[0-9A-F]{6}$/i)
    .nullable(),
});

/** Each line of the file is a JSON object with a `prompt`, whose other fields override the options. */
function readRequests(filePath: string): object[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as object);
}

const { category: categoryId, language, style, aspect, 'brand-color': brandColor = null } = options;
const requests = [
  ...prompts.map((prompt) => ({ prompt })),
  ...(options.file ? readRequests(options.file) : []),
].map((fields) =>
  requestSchema.parse({ categoryId, language, style, aspect, brandColor, ...fields }),
);
if (requests.length === 0) {
  throw new Error('Give prompts as arguments, or a JSON Lines file with --file');
}

const content = loadContent();
const generator = createBuiltInGenerator({
  briefWriter: createBuiltInBriefWriter(content),
  posterComposer: createPosterComposer(content),
});
const documents: DesignDocument[] = [];
for (const request of requests) {
  const seed = `${options.seed} ${request.prompt}`;
  const { posters } = await generator.generatePosters({
    ...request,
    seed,
    excludedCombinationKeys: [],
  });
  documents.push(...posters.map(({ document }) => document));
}
await writeContactSheet(documents, options);
