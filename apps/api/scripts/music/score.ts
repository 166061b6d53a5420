import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { DRUM_KEYS, DRUM_KIT_PROGRAMS, INSTRUMENTS } from './instruments';

function createKeySchema<Key extends string>(table: Record<Key, unknown>) {
  return z.enum(Object.keys(table) as Key[]);
}

const partSchema = z.strictObject({
  instrument: z.union([createKeySchema(INSTRUMENTS), createKeySchema(DRUM_KIT_PROGRAMS)]),
  octave: z.int().default(0),
  levelDb: z.number().max(0),
  pan: z.number().min(-1).max(1).default(0),
  reverb: z.number().min(0).max(1),
});

const sectionSchema = z.strictObject({
  chords: z.string().regex(/^[1-7]+( [1-7]+)*$/),
  velocity: z.int().min(1).max(127),
  play: z.record(z.string(), z.string()),
});

const scoreSchema = z.strictObject({
  title: z.string().min(1),
  mood: z.string().min(1),
  tier: z.enum(['free', 'premium']),
  description: z.string(),
  beatsPerMinute: z.number().positive(),
  beatsPerBar: z.int().positive(),
  tonicKey: z.int(),
  scale: z.array(z.int().min(0).max(11)).length(7),
  parts: z.record(z.string(), partSchema),
  patterns: z.record(z.string(), z.string()),
  drumPatterns: z.record(z.string(), z.partialRecord(createKeySchema(DRUM_KEYS), z.string())),
  sections: z.array(sectionSchema).min(1),
});

export type Part = z.infer<typeof partSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Score = z.infer<typeof scoreSchema> & { id: string };

export async function loadScores(scoreDirectory: string): Promise<Score[]> {
  const fileNames = (await readdir(scoreDirectory)).filter((name) => name.endsWith('.json')).sort();
  return Promise.all(fileNames.map((fileName) => loadScore(path.join(scoreDirectory, fileName))));
}

async function loadScore(filePath: string): Promise<Score> {
  const result = scoreSchema.safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`Invalid score ${filePath}:\n${z.prettifyError(result.error)}`);
  }
  return { ...result.data, id: path.basename(filePath, '.json') };
}

export function countBars(section: Section): number {
  return section.chords.split(' ').length;
}

export function getScoreDurationSec(score: Score): number {
  const barCount = score.sections.reduce((sum, section) => sum + countBars(section), 0);
  return (barCount * score.beatsPerBar * 60) / score.beatsPerMinute;
}
