import type { Dependencies } from '../../dependencies';
import { updateRenderProgress } from '../../persistence/renders';
import { RENDER_TIMEOUT_MS } from './renderTimeouts';

const PROGRESS_INTERVAL_MS = 500;
/** 1 is reserved for an export whose file is stored. */
const MAX_PROGRESS = 0.99;

type RenderMonitor = {
  /** Aborts at the timeout, and when the export was ended elsewhere or its account was deleted. */
  signal: AbortSignal;
  reportProgress: (progress: number) => void;
  hasTimedOut: () => boolean;
  stop: () => void;
};

/** Writes the last reported progress at an interval, which also reveals that the export has ended. */
export function startRenderMonitor(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  exportId: string,
  shutdownSignal: AbortSignal,
): RenderMonitor {
  const abortController = new AbortController();
  const timeoutAt = Date.now() + RENDER_TIMEOUT_MS;
  let latestProgress = 0;
  let isWriting = false;

  function hasTimedOut(): boolean {
    return Date.now() >= timeoutAt;
  }

  async function writeProgress(): Promise<void> {
    isWriting = true;
    try {
      if (!(await updateRenderProgress(database, exportId, latestProgress))) {
        abortController.abort();
      }
    } catch (error) {
      logger.warn({ error, exportId }, 'Writing the progress of a render failed');
    } finally {
      isWriting = false;
    }
  }

  const timer = setInterval(() => {
    if (hasTimedOut() || shutdownSignal.aborted) {
      abortController.abort();
    } else if (!isWriting) {
      void writeProgress();
    }
  }, PROGRESS_INTERVAL_MS);

  return {
    signal: abortController.signal,
    reportProgress(progress) {
      latestProgress = Math.min(Math.round(progress * 100) / 100, MAX_PROGRESS);
    },
    hasTimedOut,
    stop: () => clearInterval(timer),
  };
}
