import { execFileSync, fork, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { getPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { once } from 'node:events';
import { parseChannels, setVideoDuration } from '@toran/design';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { drawReferenceFrame } from '../../../test/drawReferenceFrame';
import { getMaxBlockDifference } from '../../../test/pixels';
import { BACKGROUND_COLORS, buildFrameSource } from '../../../test/sampleVideoJob';
import { getImagePath } from '../../catalog/imagePaths';
import { resolvePackagePath } from '../../packagePaths';
import { createVideoRenderer } from './createVideoRenderer';
import { encodeVideo } from './encodeVideo';

const processModulePath = resolvePackagePath('dev/videoProcess.mjs');
const renderer = createVideoRenderer({ processModulePath });
const directory = mkdtempSync(path.join(tmpdir(), 'toran-video-'));
const musicPath = path.join(directory, 'music.wav');
const clip = buildJob('-clip: $(touch x).mp4', { music: { trackId: 'tone', startSec: 2 } });
const progressValues = [];

function buildJob(fileName, settings = {}) {
  return {
    ...buildFrameSource(settings),
    mediaPaths: {},
    musicPath: settings.music ? musicPath : null,
    outputPath: path.join(directory, fileName),
  };
}

function runFfmpeg(...ffmpegArguments) {
  return execFileSync('ffmpeg', ['-v', 'error', ...ffmpegArguments], { maxBuffer: 2 ** 24 });
}

function probeStreams({ outputPath }) {
  const output = execFileSync('ffprobe', [
    '-v',
    'error',
    '-show_streams',
    '-of',
    'json',
    outputPath,
  ]);
  return JSON.parse(output.toString()).streams;
}

function decodeFrame(frameIndex) {
  const filters = `select=eq(n\\,${frameIndex}),scale=flags=accurate_rnd+full_chroma_int,format=rgba`;
  return runFfmpeg('-i', clip.outputPath, '-vf', filters, '-frames:v', '1', '-f', 'rawvideo', '-');
}

/** Returns the peak amplitude, 0 to 1, of 0.1 s of audio from `startSec`. */
function getAudioPeak({ outputPath }, startSec) {
  const audio = runFfmpeg('-i', outputPath, '-ss', `${startSec}`, '-t', '0.1', '-f', 's8', '-');
  return Math.max(...Int8Array.from(audio).map(Math.abs)) / 128;
}

/** The video process is the parent of the ffmpeg that writes `outputPath`. */
function findProcessIds({ outputPath }) {
  const lines = execFileSync('ps', ['-eww', '-o', 'pid=,ppid=,args=']).toString().split('\n');
  const [ffmpegId, drawingProcessId] = lines
    .find((line) => line.includes(outputPath))
    .trim()
    .split(/\s+/)
    .map(Number);
  return { ffmpegId, drawingProcessId };
}

/** A process that has ended but has not been reaped is in state Z. */
function isRunning(processId) {
  return /^[^Z]/.test(spawnSync('ps', ['-o', 'stat=', '-p', `${processId}`]).stdout.toString());
}

function doesProcessExist(processId) {
  return spawnSync('ps', ['-p', `${processId}`]).status === 0;
}

function buildLongJob(fileName) {
  const job = buildJob(fileName);
  return { ...job, document: setVideoDuration(job.document, 30) };
}

/** Resolves once ffmpeg is encoding. `failure` resolves to the error of the render. */
async function startLongRender(fileName) {
  const job = buildLongJob(fileName);
  const controller = new AbortController();
  let failure;
  await new Promise((onProgress) => {
    failure = renderer
      .renderVideo(job, { signal: controller.signal, onProgress })
      .catch((error) => error);
  });
  return { job, controller, failure, ...findProcessIds(job) };
}

async function renderSmallJob(videoRenderer, fileName) {
  const job = { ...buildJob(fileName), outputWidth: 180 };
  let processIds;
  await videoRenderer.renderVideo(job, {
    signal: new AbortController().signal,
    onProgress: () => (processIds ??= findProcessIds(job)),
  });
  return { job, ...processIds };
}

function forkVideoProcess(job) {
  const child = fork(processModulePath, {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  child.send({ job, ffmpegPath: 'ffmpeg' });
  return child;
}

function encodeInThisProcess(job) {
  const { signal } = new AbortController();
  return encodeVideo(
    { ...job, outputWidth: 72 },
    { ffmpegPath: 'ffmpeg', getImagePath, signal, onProgress() {} },
  );
}

beforeAll(async () => {
  // 2 s of silence, then a tone to the end at 9 s.
  runFfmpeg('-f', 'lavfi', '-i', 'aevalsrc=0.5*sin(2*PI*440*t)*gte(t\\,2):d=9', musicPath);
  const { signal } = new AbortController();
  await renderer.renderVideo(clip, { signal, onProgress: (value) => progressValues.push(value) });
});

afterAll(() => rmSync(directory, { recursive: true }));

test('the video is H.264 Main without B-frames, in BT.709 yuv420p at 30 fps', () => {
  expect(probeStreams(clip)[0]).toMatchObject({
    codec_name: 'h264',
    profile: 'Main',
    has_b_frames: 0,
    pix_fmt: 'yuv420p',
    color_space: 'bt709',
    color_primaries: 'bt709',
    color_transfer: 'bt709',
    color_range: 'tv',
    avg_frame_rate: '30/1',
    width: 360,
    height: 450,
  });
});

test('one video stream and one AAC stream last as long as the document', () => {
  expect(probeStreams(clip)).toMatchObject([
    { nb_frames: '150', duration: '5.000000' },
    { codec_name: 'aac', duration: '5.000000' },
  ]);
});

test('the index precedes the media data, so playback can start during a download', () => {
  const file = readFileSync(clip.outputPath);

  expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
});

test('the music is audible at once, from its trim start', () => {
  expect(getAudioPeak(clip, 0)).toBeGreaterThan(0.3);
});

test('the music fades out', () => {
  expect(getAudioPeak(clip, 4.9)).toBeLessThan(0.08);
});

test.each([
  ['without music', null],
  ['whose music ends early', { trackId: 'tone', startSec: 8 }],
  ['whose trim start is past the end of the music', { trackId: 'tone', startSec: 60 }],
])('a video %s has silence to its end', async (name, music) => {
  const job = buildJob(`${name}.mp4`, { music });

  await encodeInThisProcess(job);

  expect(probeStreams(job).map((stream) => stream.duration)).toEqual(['5.000000', '5.000000']);
  expect(getAudioPeak(job, 2)).toBe(0);
});

test.each([
  ['the Hindi scene at rest', 0],
  ['the Hindi scene in motion', 18],
  ['the transition', 85],
  ['the Tamil scene', 149],
])('the decoded frame of %s matches the timeline, with all its text', async (_, frameIndex) => {
  const expected = await drawReferenceFrame(clip, frameIndex);

  expect(getMaxBlockDifference(decodeFrame(frameIndex), expected, 360)).toBeLessThan(30);
});

test.each([
  [0, BACKGROUND_COLORS[0]],
  [149, BACKGROUND_COLORS[1]],
])('frame %d keeps the colour %s', (frameIndex, color) => {
  const pixel = decodeFrame(frameIndex);

  const errors = parseChannels(color).map((channel, index) => Math.abs(channel - pixel[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(3);
});

test('shell syntax in a text or a file name is not run', () => {
  expect(readdirSync(directory)).toContain('-clip: $(touch x).mp4');
  expect(existsSync('x')).toBe(false);
});

test('progress rises in steps from 0 to 1', () => {
  expect(progressValues).toEqual([...Array(16).keys()].map((step) => step / 15));
});

test('both processes run at a lower priority', async () => {
  const { controller, failure, ffmpegId, drawingProcessId } = await startLongRender('priority.mp4');

  const priorities = [getPriority(ffmpegId), getPriority(drawingProcessId)];
  controller.abort();
  await failure;

  expect(Math.min(...priorities)).toBeGreaterThanOrEqual(10);
});

describe.each([
  ['an abort', ({ controller }) => controller.abort(), 'aborted'],
  [
    "ffmpeg's death",
    ({ ffmpegId }) => process.kill(ffmpegId, 'SIGKILL'),
    'ffmpeg ended with SIGKILL',
  ],
  [
    "the drawing process's death",
    ({ drawingProcessId }) => process.kill(drawingProcessId, 'SIGKILL'),
    'SIGKILL',
  ],
])('after %s', (name, interrupt, message) => {
  let render;
  let error;

  beforeAll(async () => {
    render = await startLongRender(`${name}.mp4`);
    interrupt(render);
    error = await render.failure;
  });

  test('the render rejects with the cause', () => {
    expect(error.message).toContain(message);
  });

  test('no file remains', () => {
    expect(existsSync(render.job.outputPath)).toBe(false);
  });

  test('no process remains', async () => {
    await expect
      .poll(() => [render.ffmpegId, render.drawingProcessId].filter(isRunning))
      .toEqual([]);
  });
});

test('a second job reuses the process of the first', async () => {
  const first = await renderSmallJob(renderer, 'first.mp4');

  const second = await renderSmallJob(renderer, 'second.mp4');

  expect(second.drawingProcessId).toBe(first.drawingProcessId);
});

test('a job after the death of an idle process gets a new one', async () => {
  const { drawingProcessId } = await renderSmallJob(renderer, 'before.mp4');
  process.kill(drawingProcessId, 'SIGKILL');
  await expect.poll(() => doesProcessExist(drawingProcessId)).toBe(false);

  const { job } = await renderSmallJob(renderer, 'after.mp4');

  expect(probeStreams(job)[0].nb_frames).toBe('150');
});

test('an idle process ends after idleTimeoutMs', async () => {
  const idleRenderer = createVideoRenderer({ processModulePath, idleTimeoutMs: 0 });

  const { drawingProcessId } = await renderSmallJob(idleRenderer, 'idle.mp4');

  await expect.poll(() => isRunning(drawingProcessId), { timeout: 10_000 }).toBe(false);
});

test('a process ends with its job number maxJobCount', async () => {
  const singleJobRenderer = createVideoRenderer({ processModulePath, maxJobCount: 1 });

  const { drawingProcessId } = await renderSmallJob(singleJobRenderer, 'last.mp4');

  expect(isRunning(drawingProcessId)).toBe(false);
});

test('an idle process that loses its parent ends', async () => {
  const child = forkVideoProcess({ ...buildJob('finished.mp4'), outputWidth: 72 });
  await new Promise((resolve) => child.on('message', (reply) => reply === 'done' && resolve()));

  child.disconnect();

  expect(await once(child, 'exit')).toEqual([0, null]);
});

describe('a video process that loses its parent', () => {
  const job = buildLongJob('orphan.mp4');
  let ffmpegId;

  beforeAll(async () => {
    const child = forkVideoProcess(job);
    await once(child, 'message');
    ffmpegId = findProcessIds(job).ffmpegId;
    child.disconnect();
    await once(child, 'exit');
  });

  test('ends ffmpeg', () => {
    expect(isRunning(ffmpegId)).toBe(false);
  });

  test('removes the file', () => {
    expect(existsSync(job.outputPath)).toBe(false);
  });
});

test('a missing photo is an error that names it', async () => {
  const job = buildJob('photo.mp4');
  const brand = { ...job.brand, logoPath: '/media/logo-1' };

  await expect(encodeInThisProcess({ ...job, brand })).rejects.toThrow('logo-1');
});

test('the renderer is unavailable without ffmpeg', () => {
  const ffmpegPath = path.join(directory, 'ffmpeg');

  expect(createVideoRenderer({ processModulePath, ffmpegPath }).isAvailable).toBe(false);
});

test('the renderer is available with ffmpeg on the PATH', () => {
  expect(renderer.isAvailable).toBe(true);
});
