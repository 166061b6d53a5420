type Instrument = { program: number; lowestKey: number; highestKey: number };

/** Zero-based General MIDI programs, with the MIDI keys that each instrument plays well. */
export const INSTRUMENTS = {
  piano: { program: 0, lowestKey: 28, highestKey: 100 },
  electricPiano: { program: 4, lowestKey: 40, highestKey: 91 },
  celesta: { program: 8, lowestKey: 60, highestKey: 103 },
  glockenspiel: { program: 9, lowestKey: 67, highestKey: 103 },
  marimba: { program: 12, lowestKey: 45, highestKey: 96 },
  tubularBells: { program: 14, lowestKey: 55, highestKey: 79 },
  dulcimer: { program: 15, lowestKey: 48, highestKey: 88 },
  reedOrgan: { program: 20, lowestKey: 43, highestKey: 84 },
  nylonGuitar: { program: 24, lowestKey: 40, highestKey: 83 },
  steelGuitar: { program: 25, lowestKey: 40, highestKey: 83 },
  mutedGuitar: { program: 28, lowestKey: 40, highestKey: 81 },
  acousticBass: { program: 32, lowestKey: 28, highestKey: 60 },
  electricBass: { program: 33, lowestKey: 28, highestKey: 60 },
  synthBass: { program: 38, lowestKey: 28, highestKey: 60 },
  cello: { program: 42, lowestKey: 36, highestKey: 76 },
  pizzicato: { program: 45, lowestKey: 40, highestKey: 88 },
  harp: { program: 46, lowestKey: 36, highestKey: 96 },
  strings: { program: 48, lowestKey: 36, highestKey: 93 },
  trumpet: { program: 56, lowestKey: 54, highestKey: 84 },
  tuba: { program: 58, lowestKey: 28, highestKey: 58 },
  frenchHorn: { program: 60, lowestKey: 41, highestKey: 77 },
  brass: { program: 61, lowestKey: 46, highestKey: 84 },
  flute: { program: 73, lowestKey: 60, highestKey: 96 },
  sawLead: { program: 81, lowestKey: 48, highestKey: 91 },
  warmPad: { program: 89, lowestKey: 40, highestKey: 84 },
  sitar: { program: 104, lowestKey: 43, highestKey: 81 },
  banjo: { program: 105, lowestKey: 48, highestKey: 84 },
  shehnai: { program: 111, lowestKey: 57, highestKey: 84 },
  taiko: { program: 116, lowestKey: 36, highestKey: 67 },
} as const satisfies Record<string, Instrument>;

export const DRUM_KIT_PROGRAMS = { standardKit: 0, electronicKit: 25 } as const;

/** General MIDI percussion keys; sleighBells is a GS extension that FluidR3 includes. */
export const DRUM_KEYS = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  lowTom: 41,
  closedHat: 42,
  midTom: 45,
  openHat: 46,
  crash: 49,
  tambourine: 54,
  highBongo: 60,
  mutedConga: 62,
  highConga: 63,
  lowConga: 64,
  timbale: 65,
  mutedTriangle: 80,
  triangle: 81,
  shaker: 82,
  sleighBells: 83,
} as const;

type InstrumentName = keyof typeof INSTRUMENTS;
type DrumKitName = keyof typeof DRUM_KIT_PROGRAMS;
export type DrumName = keyof typeof DRUM_KEYS;

export function isDrumKit(name: InstrumentName | DrumKitName): name is DrumKitName {
  return name in DRUM_KIT_PROGRAMS;
}
