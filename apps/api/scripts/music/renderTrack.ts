import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { arrangePart } from './arrangePart';
import {
  encodeAac,
  measureLoudness,
  mixStems,
  synthesizeMidi,
  type Loudness,
  type Stem,
} from './audioTools';
import { encodeMidi } from './encodeMidi';
import { getScoreDurationSec, type Score } from './score';

const TARGET_LUFS = -16;
const MAX_TRUE_PEAK_DB = -1.5;
const STEM_REFERENCE_LUFS = -23;
const RELEASE_SEC = 1.5;

export function getTrackDurationSec(score: Score): number {
  return getScoreDurationSec(score) + RELEASE_SEC;
}

/** Renders score to an AAC file at outputPath and returns the loudness of that file. */
export async function renderTrack(
  score: Score,
  soundfontPath: string,
  outputPath: string,
): Promise<Loudness> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'toran-music-'));
  try {
    const mixPath = path.join(temporaryDirectory, 'mix.wav');
    const encodedPath = path.join(temporaryDirectory, 'mix.m4a');
    const stems = await renderStems(score, soundfontPath, temporaryDirectory);
    await mixStems(stems, getTrackDurationSec(score), mixPath);
    const mixLoudness = await measureLoudness(mixPath);
    await encodeAac(mixPath, TARGET_LUFS - mixLoudness.integratedLufs, encodedPath);

    const loudness = await measureLoudness(encodedPath);
    if (loudness.truePeakDb > MAX_TRUE_PEAK_DB) {
      throw new Error(
        `True peak ${loudness.truePeakDb} dB of ${score.id} exceeds ${MAX_TRUE_PEAK_DB} dB`,
      );
    }
    await copyFile(encodedPath, outputPath);
    return loudness;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

// Soundfont presets differ in loudness, so each part is measured and then set to its levelDb.
async function renderStems(score: Score, soundfontPath: string, outputDirectory: string) {
  const stems: Stem[] = [];
  for (const [partName, part] of Object.entries(score.parts)) {
    const midiPath = path.join(outputDirectory, `part-${partName}.mid`);
    const filePath = path.join(outputDirectory, `part-${partName}.wav`);
    const notes = arrangePart(score, partName);
    const seed = `${score.id}:${partName}`;
    await writeFile(midiPath, encodeMidi(part, notes, score.beatsPerMinute, seed));
    await synthesizeMidi(midiPath, soundfontPath, filePath);
    const { integratedLufs } = await measureLoudness(filePath);
    stems.push({ filePath, gainDb: STEM_REFERENCE_LUFS + part.levelDb - integratedLufs });
  }
  return stems;
}
