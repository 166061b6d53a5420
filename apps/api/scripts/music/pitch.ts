import type { Score } from './score';

type Tonality = Pick<Score, 'tonicKey' | 'scale'>;

const DEGREE_COUNT = 7;
const CHORD_TONE_OFFSETS: Record<string, number> = { r: 0, t: 2, f: 4 };

/** Returns the MIDI key of a one-based scale degree; 8 is the upper tonic, 0 is below degree 1. */
export function getDegreeKey({ tonicKey, scale }: Tonality, degree: number): number {
  const octave = Math.floor((degree - 1) / DEGREE_COUNT);
  return tonicKey + 12 * octave + (scale.at((degree - 1) % DEGREE_COUNT) ?? 0);
}

/** Resolves a notation symbol to scale degrees under the chord built on chordDegree. */
export function resolveDegrees(symbol: string, chordDegree: number): number[] {
  if (symbol === 'c') {
    return Object.values(CHORD_TONE_OFFSETS).map((offset) => wrapNearTonic(chordDegree + offset));
  }
  const chordToneOffset = CHORD_TONE_OFFSETS[symbol];
  if (chordToneOffset !== undefined) {
    return [wrapNearTonic(chordDegree) + chordToneOffset];
  }
  if (!/^[1-7]$/.test(symbol)) {
    throw new Error(`Symbol "${symbol}" is not valid in a pitched pattern`);
  }
  return [Number(symbol)];
}

// Keeping chord tones within a fourth of the tonic makes successive chords move by small steps.
function wrapNearTonic(degree: number): number {
  return ((degree + 2) % DEGREE_COUNT) - 2;
}
