import { createHash } from 'node:crypto';
import { writeMidi, type MidiEvent } from 'midi-file';
import type { Note } from './arrangePart';
import { DRUM_KIT_PROGRAMS, INSTRUMENTS, isDrumKit } from './instruments';
import type { Part } from './score';

type TimedEvent = { tick: number; event: MidiEvent };

const TICKS_PER_BEAT = 480;
const DRUM_CHANNEL = 9;
const PAN_CONTROLLER = 10;
const REVERB_CONTROLLER = 91;
const MAX_DELAY_TICKS = 7;
const MAX_VELOCITY_DEVIATION = 6;
// Longer than MAX_DELAY_TICKS, so a note ends before the next note on the same key starts.
const NOTE_GAP_TICKS = 12;
const GLIDE_TICKS = 96;
const GLIDE_STEP_COUNT = 12;
const PITCH_BEND_PER_SEMITONE = 4096;
const MAX_GLIDE_SEMITONES = 2;

/** Encodes one part as a MIDI file, with timing and velocity deviations that follow from seed. */
export function encodeMidi(part: Part, notes: Note[], beatsPerMinute: number, seed: string) {
  const channel = isDrumKit(part.instrument) ? DRUM_CHANNEL : 0;
  const noteEvents = notes
    .flatMap((note, index) => createNoteEvents(note, channel, `${seed}:${index}`))
    .sort((first, second) => first.tick - second.tick)
    .map(({ tick, event }, index, events) => ({
      ...event,
      deltaTime: tick - (events[index - 1]?.tick ?? 0),
    }));
  const track: MidiEvent[] = [
    { type: 'setTempo', deltaTime: 0, microsecondsPerBeat: Math.round(60e6 / beatsPerMinute) },
    { type: 'programChange', deltaTime: 0, channel, programNumber: getProgram(part) },
    createControllerEvent(channel, PAN_CONTROLLER, (part.pan + 1) / 2),
    createControllerEvent(channel, REVERB_CONTROLLER, part.reverb),
    ...noteEvents,
    // The delay lets the last note's release and reverb finish.
    { type: 'endOfTrack', deltaTime: 4 * TICKS_PER_BEAT },
  ];
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT } as const;
  return Buffer.from(writeMidi({ header, tracks: [track] }));
}

function getProgram({ instrument }: Part): number {
  return isDrumKit(instrument) ? DRUM_KIT_PROGRAMS[instrument] : INSTRUMENTS[instrument].program;
}

function createControllerEvent(channel: number, controllerType: number, ratio: number): MidiEvent {
  const value = Math.round(ratio * 127);
  return { type: 'controller', deltaTime: 0, channel, controllerType, value };
}

function createNoteEvents(note: Note, channel: number, seed: string): TimedEvent[] {
  const delayTicks = hashToUnitInterval(`${seed}:delay`) * MAX_DELAY_TICKS;
  const deviation = (2 * hashToUnitInterval(`${seed}:velocity`) - 1) * MAX_VELOCITY_DEVIATION;
  const velocity = Math.max(1, Math.min(127, Math.round(note.velocity + deviation)));
  const startTick = Math.round(note.startBeat * TICKS_PER_BEAT + delayTicks);
  const endTick = Math.round((note.startBeat + note.durationBeats) * TICKS_PER_BEAT);
  const fields = { deltaTime: 0, channel, noteNumber: note.key, velocity };
  return [
    ...createGlideEvents(note.glideSemitones, channel, startTick),
    { tick: startTick, event: { ...fields, type: 'noteOn' } },
    { tick: endTick - NOTE_GAP_TICKS, event: { ...fields, type: 'noteOff' } },
  ];
}

function createGlideEvents(semitones: number, channel: number, startTick: number): TimedEvent[] {
  if (semitones === 0) {
    return [];
  }
  const initialBend = -Math.min(semitones, MAX_GLIDE_SEMITONES) * PITCH_BEND_PER_SEMITONE;
  return Array.from({ length: GLIDE_STEP_COUNT + 1 }, (_, index) => {
    const progress = index / GLIDE_STEP_COUNT;
    const value = Math.round(initialBend * (1 - progress));
    return {
      tick: startTick + Math.round(progress * GLIDE_TICKS),
      event: { type: 'pitchBend', deltaTime: 0, channel, value },
    };
  });
}

function hashToUnitInterval(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}
