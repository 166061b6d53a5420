import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';

import { startDrawingProcess, type DrawingProcess } from './drawingProcess';
import type { VideoJob, VideoRenderer, VideoRenderOptions } from './videoJob';

type VideoRendererOptions = {
  /** A JavaScript module that runs src/videoProcess.ts. */
  processModulePath: string;
  /** A path, or a command on the PATH. */
  ffmpegPath?: string;
  /** How long a process waits for another job. */
  idleTimeoutMs?: number;
  /** A process is replaced after this many jobs, because its memory grows by a quarter in 100. */
  maxJobCount?: number;
};

const DEFAULT_IDLE_TIMEOUT_MS = 10 * 60_000;
const DEFAULT_MAX_JOB_COUNT = 20;
const PROBE_TIMEOUT_MS = 10_000;

function hasH264Encoder(ffmpegPath: string): boolean {
  const { status, stdout } = spawnSync(ffmpegPath, ['-hide_banner', '-encoders'], {
    encoding: 'utf8',
    timeout: PROBE_TIMEOUT_MS,
  });
  return status === 0 && stdout.includes(' libx264 ');
}

/**
 * A process renders one job at a time. After a success it waits for another, which saves starting
 * it and compiling its code again. After a failure or an abort it ends.
 */
export function createVideoRenderer({
  processModulePath,
  ffmpegPath = 'ffmpeg',
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
  maxJobCount = DEFAULT_MAX_JOB_COUNT,
}: VideoRendererOptions): VideoRenderer {
  const idleTimers = new Map<DrawingProcess, NodeJS.Timeout>();

  function acquireProcess(): DrawingProcess {
    for (const [drawingProcess, idleTimer] of idleTimers) {
      clearTimeout(idleTimer);
      idleTimers.delete(drawingProcess);
      if (drawingProcess.isConnected()) {
        return drawingProcess;
      }
    }
    return startDrawingProcess(processModulePath);
  }

  function releaseProcess(drawingProcess: DrawingProcess): void {
    const idleTimer = setTimeout(() => {
      idleTimers.delete(drawingProcess);
      void drawingProcess.stop();
    }, idleTimeoutMs);
    idleTimers.set(drawingProcess, idleTimer.unref());
  }

  async function renderVideo(
    job: VideoJob,
    { signal, onProgress }: VideoRenderOptions,
  ): Promise<void> {
    signal.throwIfAborted();
    const drawingProcess = acquireProcess();
    const stopProcess = (): void => void drawingProcess.stop();
    signal.addEventListener('abort', stopProcess, { once: true });
    const error = await drawingProcess.runJob({ job, ffmpegPath }, onProgress);
    signal.removeEventListener('abort', stopProcess);
    if (error || signal.aborted) {
      await drawingProcess.stop();
      await rm(job.outputPath, { force: true });
      signal.throwIfAborted();
      throw error;
    }
    if (drawingProcess.getJobCount() < maxJobCount) {
      releaseProcess(drawingProcess);
    } else {
      await drawingProcess.stop();
    }
    onProgress(1);
  }

  return { isAvailable: hasH264Encoder(ffmpegPath), renderVideo };
}
