import { fork } from 'node:child_process';
import type { Socket } from 'node:net';

import { waitForFailure } from './childProcess';
import type { VideoJob } from './videoJob';

export type VideoRequest = { job: VideoJob; ffmpegPath: string };

/** A progress of 0 to 1, or `done` after ffmpeg has ended. A job that fails ends the process. */
export type VideoReply = number | 'done';

/** The parent's handle of a process that runs src/videoProcess.ts. */
export type DrawingProcess = {
  isConnected: () => boolean;
  getJobCount: () => number;
  /** Resolves to null on success, or to an error after the process and its ffmpeg have ended. */
  runJob: (request: VideoRequest, onProgress: (progress: number) => void) => Promise<Error | null>;
  /** Resolves after the process and its ffmpeg have ended. */
  stop: () => Promise<void>;
};

/** How long a process has to end ffmpeg and itself before it is killed. */
const STOP_TIMEOUT_MS = 2000;

export function startDrawingProcess(modulePath: string): DrawingProcess {
  const child = fork(modulePath, {
    // The heap is small and collected often, so helper threads only add CPU time: 0.2 s a job.
    execArgv: ['--single-threaded-gc'],
    env: {
      ...process.env,
      // glibc otherwise keeps freed image memory for each thread: 140 MB more in HD.
      MALLOC_ARENA_MAX: '1',
      // Listing the installed fonts takes 0.1 s. They still supply missing glyphs.
      DISABLE_SYSTEM_FONTS_LOAD: '1',
    },
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const failure = waitForFailure(child, 'The video process');
  const handles = [child, child.channel, child.stderr as Socket | null];
  let jobCount = 0;
  let finishJob: ((error: Error | null) => void) | undefined;
  void failure.then((error) => finishJob?.(error ?? new Error('The video process ended early')));

  async function runJob(
    request: VideoRequest,
    onProgress: (progress: number) => void,
  ): Promise<Error | null> {
    jobCount += 1;
    handles.forEach((handle) => handle?.ref());
    const error = await new Promise<Error | null>((resolve) => {
      finishJob = resolve;
      child.on('message', (reply: VideoReply) =>
        reply === 'done' ? resolve(null) : onProgress(reply),
      );
      child.send(request);
    });
    child.removeAllListeners('message');
    // An idle process must not keep its parent running.
    handles.forEach((handle) => handle?.unref());
    return error;
  }

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await failure;
    clearTimeout(killTimer);
  }

  return { isConnected: () => child.connected, getJobCount: () => jobCount, runJob, stop };
}
