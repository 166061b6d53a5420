type Step = {
  symbol: string;
  octave: number;
  hasGlide: boolean;
  startBeat: number;
  durationBeats: number;
};

const TOKEN_PATTERN = /~?[1-7rtfc][',]?|[Xxo.-]/g;
const HOLD = '-';
const REST = '.';
const OCTAVE_OFFSETS: Record<string, number> = { "'": 1, ',': -1 };

/** Parses notation (see assets/music/README.md), repeated until it fills barCount bars. */
export function parseNotation(notation: string, beatsPerBar: number, barCount: number): Step[] {
  const bars = notation.split('|').map((bar) => splitBeats(bar, beatsPerBar));
  if (barCount % bars.length !== 0) {
    throw new Error(`The ${bars.length} bars of "${notation}" do not divide barCount ${barCount}`);
  }

  const beats = Array.from({ length: barCount / bars.length }, () => bars).flat(2);
  const steps: Step[] = [];
  for (const [beatIndex, beat] of beats.entries()) {
    const tokens = splitTokens(beat);
    for (const [tokenIndex, token] of tokens.entries()) {
      const durationBeats = 1 / tokens.length;
      const previousStep = steps.at(-1);
      if (token === HOLD && previousStep) {
        previousStep.durationBeats += durationBeats;
      } else {
        const startBeat = beatIndex + tokenIndex * durationBeats;
        steps.push({ ...parseToken(token), startBeat, durationBeats });
      }
    }
  }
  return steps.filter((step) => step.symbol !== REST && step.symbol !== HOLD);
}

function splitBeats(bar: string, beatsPerBar: number): string[] {
  const beats = bar.trim().split(/\s+/);
  if (beats.length !== beatsPerBar) {
    throw new Error(`Bar "${bar.trim()}" has ${beats.length} beats, expected ${beatsPerBar}`);
  }
  return beats;
}

function splitTokens(beat: string): string[] {
  const tokens = beat.match(TOKEN_PATTERN) ?? [];
  if (tokens.join('') !== beat) {
    throw new Error(`Beat "${beat}" contains an unknown symbol`);
  }
  return tokens;
}

function parseToken(token: string): Pick<Step, 'symbol' | 'octave' | 'hasGlide'> {
  return {
    symbol: token.replace(/[~',]/g, ''),
    octave: OCTAVE_OFFSETS[token.slice(-1)] ?? 0,
    hasGlide: token.startsWith('~'),
  };
}
