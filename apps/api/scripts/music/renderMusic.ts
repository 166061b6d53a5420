import { access, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { measureWaveform } from './audioTools';
import { getTrackDurationSec, renderTrack } from './renderTrack';
import { loadScores, type Score } from './score';

const MUSIC_DIRECTORY = path.resolve(import.meta.dirname, '../../assets/music');

function getAudioPath(score: Score): string {
  return path.join(MUSIC_DIRECTORY, `${score.id}.m4a`);
}

async function describeTrack(score: Score) {
  const { id, title, mood, tier } = score;
  const durationSec = Math.floor(getTrackDurationSec(score));
  const waveform = await measureWaveform(getAudioPath(score), durationSec);
  return { id, title, mood, tier, durationSec, waveform };
}

const { values, positionals: selectedIds } = parseArgs({
  allowPositionals: true,
  options: { soundfont: { type: 'string', default: '/usr/share/sounds/sf2/FluidR3_GM.sf2' } },
});
// FluidSynth exits with status 0 when the soundfont is missing.
await access(values.soundfont);

const scores = await loadScores(path.join(MUSIC_DIRECTORY, 'scores'));
const unknownId = selectedIds.find((id) => !scores.some((score) => score.id === id));
if (unknownId) {
  throw new Error(`No score has the id "${unknownId}"`);
}

for (const score of scores.filter(({ id }) => !selectedIds.length || selectedIds.includes(id))) {
  const loudness = await renderTrack(score, values.soundfont, getAudioPath(score));
  console.log(`${score.id}: ${loudness.integratedLufs} LUFS, true peak ${loudness.truePeakDb} dB`);
}

const tracks = await Promise.all(scores.map(describeTrack));
const trackLines = tracks.map((track) => `  ${JSON.stringify(track)}`);
await writeFile(path.join(MUSIC_DIRECTORY, 'tracks.json'), `[\n${trackLines.join(',\n')}\n]\n`);
