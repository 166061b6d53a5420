import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { GeneratedPoster } from '../posterGenerator';
import type { CompositionTask } from './compositionTask';
import type { PosterComposer } from './createPosterComposer';

/** A `Buffer` arrives from a thread as a `Uint8Array`. */
type ClonedPoster = Omit<GeneratedPoster, 'preview'> & { preview: Uint8Array };

export type ComposerThreads = PosterComposer & { stop: () => Promise<void> };

/** Each thread holds its own copy of the content and of the decoded artwork. */
const MAX_THREAD_COUNT = 2;

/** `threadModulePath` is a JavaScript module with the default export of src/composerThread.ts. */
export function startComposerThreads(threadModulePath: string): ComposerThreads {
  // One core stays free for the event loop.
  const threadCount = Math.max(1, Math.min(availableParallelism() - 1, MAX_THREAD_COUNT));
  const pool = new Piscina<CompositionTask, ClonedPoster[]>({
    filename: threadModulePath,
    minThreads: threadCount,
    maxThreads: threadCount,
    // An idle thread must keep its event loop running, which frees canvas memory.
    atomics: 'disabled',
  });
  return {
    composePosters: async (task) => {
      const posters = await pool.run(task);
      return posters.map((poster) => ({ ...poster, preview: Buffer.from(poster.preview) }));
    },
    stop: () => pool.destroy(),
  };
}
