import { spawn } from 'node:child_process';
import type { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { waitForFailure } from './childProcess';
import { buildFfmpegArguments } from './ffmpegArguments';
import { createFrameDrawer } from './frameDrawer';
import type { GetImagePath } from './imageFiles';
import type { VideoJob, VideoRenderOptions } from './videoJob';
import { createYuvFrame, writeYuvBox } from './yuvFrame';

type EncodeOptions = VideoRenderOptions & { ffmpegPath: string; getImagePath: GetImagePath };

const PROGRESS_INTERVAL_FRAMES = 10;

/** Yields each frame as yuv420p. The next frame overwrites the same bytes where it differs. */
export async function* generateFrames(
  job: VideoJob,
  { getImagePath, onProgress }: Pick<EncodeOptions, 'getImagePath' | 'onProgress'>,
): AsyncGenerator<Uint8Array> {
  const { timeline, canvas, drawFrame, release } = await createFrameDrawer(job, getImagePath);
  const context = canvas.getContext('2d');
  const frame = createYuvFrame(canvas);
  for (let frameIndex = 0; frameIndex < timeline.frameCount; frameIndex += 1) {
    for (const box of await drawFrame(frameIndex)) {
      writeYuvBox(frame, box, context.getImageData(box.x, box.y, box.width, box.height).data);
    }
    yield frame.bytes;
    if (frameIndex % PROGRESS_INTERVAL_FRAMES === 0) {
      onProgress(frameIndex / timeline.frameCount);
    }
    // Canvas memory is freed, and signals are handled, only between turns of the event loop.
    await setImmediate();
  }
  release();
}

/** Stops early if `input` fails, which means that its reader has ended. */
export async function writeFrames(
  frames: AsyncIterable<Uint8Array>,
  input: Writable,
): Promise<void> {
  input.on('error', () => input.destroy());
  for await (const frame of frames) {
    const writeError = await new Promise((resolve) => input.write(frame, resolve));
    if (writeError) {
      return;
    }
  }
  input.end();
}

/** Draws on the calling thread. Settles only after ffmpeg has ended. */
export async function encodeVideo(job: VideoJob, options: EncodeOptions): Promise<void> {
  // As ffmpeg holds this process's standard error, its parent can tell when both have ended.
  const ffmpeg = spawn(options.ffmpegPath, buildFfmpegArguments(job), {
    stdio: ['pipe', 'ignore', 'inherit'],
    signal: options.signal,
    killSignal: 'SIGKILL',
  });
  const failure = waitForFailure(ffmpeg, 'ffmpeg');
  try {
    await writeFrames(generateFrames(job, options), ffmpeg.stdin);
  } catch (error) {
    ffmpeg.kill('SIGKILL');
    await failure;
    throw error;
  }
  const error = await failure;
  if (error) {
    throw error;
  }
}
