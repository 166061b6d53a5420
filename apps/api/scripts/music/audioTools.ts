import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export type Loudness = { integratedLufs: number; truePeakDb: number };
export type Stem = { filePath: string; gainDb: number };

const runProcess = promisify(execFile);

const SAMPLE_RATE = 44_100;
const WAVEFORM_SAMPLE_RATE = 8000;
const WAVEFORM_POINTS_PER_SECOND = 2;
const MIN_WAVEFORM_VALUE = 0.15;
const FADE_OUT_SEC = 1.5;
// Below the true peak limit, because AAC encoding raises peaks.
const LIMITER_CEILING = '-3dB';

function runFfmpeg(ffmpegArguments: string[]) {
  return runProcess('ffmpeg', ['-hide_banner', '-nostats', '-y', ...ffmpegArguments], {
    encoding: 'buffer',
    maxBuffer: 16 * 1024 * 1024,
  });
}

export async function synthesizeMidi(midiPath: string, soundfontPath: string, outputPath: string) {
  const settings = [
    `synth.sample-rate=${SAMPLE_RATE}`,
    'synth.dynamic-sample-loading=1',
    'synth.chorus.active=0',
    'synth.reverb.room-size=0.7',
    'synth.reverb.damp=0.4',
    'synth.reverb.width=1',
    'synth.reverb.level=0.7',
    'audio.file.format=float',
  ].flatMap((setting) => ['-o', setting]);
  await runProcess('fluidsynth', ['-niq', ...settings, '-F', outputPath, soundfontPath, midiPath]);
}

export async function measureLoudness(filePath: string): Promise<Loudness> {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const { stderr } = await runFfmpeg(['-i', filePath, '-af', filter, '-f', 'null', '-']);
  const summary = /I:\s+(-?[\d.]+) LUFS.*Peak:\s+(-?[\d.]+) dBFS/s.exec(stderr.toString());
  if (!summary) {
    throw new Error(`ffmpeg reported no loudness for ${filePath}; the file may be silent`);
  }
  return { integratedLufs: Number(summary[1]), truePeakDb: Number(summary[2]) };
}

export async function mixStems(stems: Stem[], durationSec: number, outputPath: string) {
  const gainFilters = stems.map(({ gainDb }, index) => `[${index}]volume=${gainDb}dB[s${index}];`);
  const mixInputs = stems.map((_, index) => `[s${index}]`);
  const mixFilters = [
    `amix=inputs=${stems.length}:normalize=0`,
    'highpass=f=35',
    `apad=whole_dur=${durationSec}`,
    `atrim=end=${durationSec}`,
    `afade=t=out:st=${durationSec - FADE_OUT_SEC}:d=${FADE_OUT_SEC}`,
  ];
  await runFfmpeg([
    ...stems.flatMap(({ filePath }) => ['-i', filePath]),
    ...['-filter_complex', [...gainFilters, ...mixInputs, mixFilters.join(',')].join('')],
    ...['-c:a', 'pcm_f32le', outputPath],
  ]);
}

export async function encodeAac(inputPath: string, gainDb: number, outputPath: string) {
  const filter = `volume=${gainDb}dB,alimiter=limit=${LIMITER_CEILING}:level=false`;
  await runFfmpeg([
    ...['-i', inputPath, '-af', filter, '-ar', String(SAMPLE_RATE), '-ac', '2'],
    ...['-c:a', 'aac', '-b:a', '112k', '-movflags', '+faststart', '-bitexact', outputPath],
  ]);
}

/** Returns RMS levels, stretched so that the music before the fade-out spans 0.15 to 1. */
export async function measureWaveform(filePath: string, durationSec: number): Promise<number[]> {
  const outputOptions = ['-ac', '1', '-ar', String(WAVEFORM_SAMPLE_RATE), '-f', 's16le', '-'];
  const { stdout } = await runFfmpeg(['-i', filePath, ...outputOptions]);
  const samples = new Int16Array(Uint8Array.from(stdout).buffer);
  const windowSize = WAVEFORM_SAMPLE_RATE / WAVEFORM_POINTS_PER_SECOND;
  const levels = Array.from({ length: durationSec * WAVEFORM_POINTS_PER_SECOND }, (_, index) =>
    Math.hypot(...samples.subarray(index * windowSize, (index + 1) * windowSize)),
  );
  const minLevel = Math.min(...levels.slice(0, -2 * FADE_OUT_SEC * WAVEFORM_POINTS_PER_SECOND));
  const maxLevel = Math.max(...levels);
  return levels.map((level) => {
    const ratio = Math.max(0, (level - minLevel) / (maxLevel - minLevel));
    return Number((MIN_WAVEFORM_VALUE + (1 - MIN_WAVEFORM_VALUE) * ratio).toFixed(2));
  });
}
