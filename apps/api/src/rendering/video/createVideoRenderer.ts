import { fork, spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';

import { waitForFailure } from './childProcess';
import type { VideoJob, VideoRenderer, VideoRenderOptions } from './videoJob';

export type VideoRendererOptions = {
  /** A JavaScript module that runs src/videoProcess.ts. */
  processModulePath: string;
  /** A path, or a command on the PATH. */
  ffmpegPath?: string;
};

/** The only message that a video process receives. It replies with progress numbers. */
export type VideoRequest = { job: VideoJob; ffmpegPath: string };

/** How long an aborted process has to end ffmpeg and itself before it is killed. */
const ABORT_TIMEOUT_MS = 2000;
const PROBE_TIMEOUT_MS = 10_000;

function hasH264Encoder(ffmpegPath: string): boolean {
  const { status, stdout } = spawnSync(ffmpegPath, ['-hide_banner', '-encoders'], {
    encoding: 'utf8',
    timeout: PROBE_TIMEOUT_MS,
  });
  return status === 0 && stdout.includes(' libx264 ');
}

/** Each job has a process of its own, which returns all its memory when it ends. */
export function createVideoRenderer({
  processModulePath,
  ffmpegPath = 'ffmpeg',
}: VideoRendererOptions): VideoRenderer {
  async function renderVideo(
    job: VideoJob,
    { signal, onProgress }: VideoRenderOptions,
  ): Promise<void> {
    signal.throwIfAborted();
    const child = fork(processModulePath, {
      execArgv: [],
      // glibc otherwise keeps freed image memory for each thread: 140 MB more in HD.
      env: { ...process.env, MALLOC_ARENA_MAX: '1' },
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    let killTimer: NodeJS.Timeout | undefined;
    function stopChild(): void {
      child.kill('SIGTERM');
      killTimer = setTimeout(() => child.kill('SIGKILL'), ABORT_TIMEOUT_MS);
    }
    const failure = waitForFailure(child, 'The video process');
    signal.addEventListener('abort', stopChild, { once: true });
    child.on('message', (progress) => onProgress(progress as number));
    child.send({ job, ffmpegPath } satisfies VideoRequest);

    const error = await failure;
    signal.removeEventListener('abort', stopChild);
    clearTimeout(killTimer);
    if (error || signal.aborted) {
      await rm(job.outputPath, { force: true });
      signal.throwIfAborted();
      throw error;
    }
    onProgress(1);
  }

  return { isAvailable: hasH264Encoder(ffmpegPath), renderVideo };
}
