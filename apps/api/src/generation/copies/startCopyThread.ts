import { Piscina } from 'piscina';
import type { CopyComposer, CopyTask, DesignCopy } from './copyTask';

export type CopyThread = CopyComposer & { stop: () => Promise<void> };

/** The thread starts with the first request, and frees its memory after this time without one. */
const IDLE_TIMEOUT_MS = 30 * 60 * 1000;
/** All users share the thread, so it is replaced when a copy does not finish. */
const TASK_TIMEOUT_MS = 60_000;

/** `threadModulePath` is a JavaScript module with the default export of src/copyThread.ts. */
export function startCopyThread(threadModulePath: string): CopyThread {
  const pool = new Piscina<CopyTask, DesignCopy>({
    filename: threadModulePath,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // An idle thread must keep its event loop running, which frees canvas memory.
    atomics: 'disabled',
  });
  return {
    composeCopy: (task) => pool.run(task, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }),
    stop: () => pool.destroy(),
  };
}
