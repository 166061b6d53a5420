import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Composition, Thumbnail } from '../catalog';

export type PreviewSubject = { composition: Composition } | { thumbnail: Thumbnail };

export type PreviewRenderer = {
  /** Returns a WebP file. */
  render: (subject: PreviewSubject) => Promise<Uint8Array>;
  stop: () => Promise<void>;
};

/** Encoding runs on libuv's 4 threads, which file reads and token checks also need. */
const MAX_THREAD_COUNT = 3;
const NICE_INCREMENT = 5;

/** `threadModulePath` is a JavaScript module with the default export of src/previewThread.ts. */
export function startPreviewThreads(threadModulePath: string): PreviewRenderer {
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  const pool = new Piscina<PreviewSubject, Uint8Array>({
    filename: threadModulePath,
    minThreads: threadCount,
    maxThreads: threadCount,
    // The event loop runs first.
    niceIncrement: NICE_INCREMENT,
    // An idle thread must keep its event loop running, which frees canvas memory.
    atomics: 'disabled',
  });
  return { render: (subject) => pool.run(subject), stop: () => pool.destroy() };
}
