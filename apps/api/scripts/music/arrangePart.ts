import { DRUM_KEYS, INSTRUMENTS, isDrumKit, type DrumName } from './instruments';
import { parseNotation } from './notation';
import { getDegreeKey, resolveDegrees } from './pitch';
import { countBars, type Part, type Score, type Section } from './score';

export type Note = {
  key: number;
  startBeat: number;
  durationBeats: number;
  velocity: number;
  glideSemitones: number;
};

const DRUM_STROKE_GAINS: Record<string, number> = { X: 1.12, x: 0.9, o: 0.62 };
const DOWNBEAT_GAIN = 1.06;
const OFFBEAT_GAIN = 0.92;

/** Returns the notes that partName plays in all sections of score. */
export function arrangePart(score: Score, partName: string): Note[] {
  const part = getEntry(score.parts, partName);
  const notes: Note[] = [];
  let sectionStartBeat = 0;
  for (const section of score.sections) {
    for (const patternName of section.play[partName]?.split(' ') ?? []) {
      const patternNotes = isDrumKit(part.instrument)
        ? arrangeDrumPattern(score, section, patternName)
        : arrangePitchedPattern(score, section, patternName, part);
      notes.push(
        ...patternNotes.map((note) => ({ ...note, startBeat: sectionStartBeat + note.startBeat })),
      );
    }
    sectionStartBeat += countBars(section) * score.beatsPerBar;
  }
  assertPlayableRange(part, notes);
  return notes;
}

function arrangeDrumPattern(score: Score, section: Section, patternName: string): Note[] {
  return Object.entries(getEntry(score.drumPatterns, patternName)).flatMap(([drumName, notation]) =>
    parseNotation(notation, score.beatsPerBar, countBars(section)).map((step) => ({
      key: DRUM_KEYS[drumName as DrumName],
      startBeat: step.startBeat,
      durationBeats: step.durationBeats,
      velocity: section.velocity * getEntry(DRUM_STROKE_GAINS, step.symbol),
      glideSemitones: 0,
    })),
  );
}

function arrangePitchedPattern(
  score: Score,
  section: Section,
  patternName: string,
  part: Part,
): Note[] {
  const notation = getEntry(score.patterns, patternName);
  return parseNotation(notation, score.beatsPerBar, countBars(section)).flatMap((step) => {
    const barPosition = step.startBeat / score.beatsPerBar;
    return resolveDegrees(step.symbol, getChordDegree(section, barPosition)).map((degree) => {
      const key = getDegreeKey(score, degree);
      return {
        key: key + 12 * (part.octave + step.octave),
        startBeat: step.startBeat,
        durationBeats: step.durationBeats,
        velocity: section.velocity * getMetricGain(step.startBeat, score.beatsPerBar),
        glideSemitones: step.hasGlide ? key - getDegreeKey(score, degree - 1) : 0,
      };
    });
  });
}

function getChordDegree(section: Section, barPosition: number): number {
  const barChords = section.chords.split(' ')[Math.floor(barPosition)] ?? '';
  return Number(barChords[Math.floor((barPosition % 1) * barChords.length)]);
}

function getMetricGain(startBeat: number, beatsPerBar: number): number {
  if (startBeat % beatsPerBar === 0) {
    return DOWNBEAT_GAIN;
  }
  return Number.isInteger(startBeat) ? 1 : OFFBEAT_GAIN;
}

function assertPlayableRange({ instrument }: Part, notes: Note[]): void {
  if (isDrumKit(instrument)) {
    return;
  }
  const { lowestKey, highestKey } = INSTRUMENTS[instrument];
  const note = notes.find(({ key }) => key < lowestKey || key > highestKey);
  if (note) {
    throw new Error(
      `Key ${note.key} at beat ${note.startBeat} is outside the ${instrument} range ${lowestKey}..${highestKey}`,
    );
  }
}

function getEntry<Value>(entries: Record<string, Value>, name: string): Value {
  const value = entries[name];
  if (value === undefined) {
    throw new Error(`Unknown name "${name}", expected one of ${Object.keys(entries).join(', ')}`);
  }
  return value;
}
