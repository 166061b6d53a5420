import type { RunnerOptions } from 'graphile-worker';

/**
 * `Runner.stop` waits for a job's result to be stored only if results are batched. Otherwise the
 * pool can close first, which leaves the job locked and a promise rejected.
 */
export const RUNNER_PRESET: RunnerOptions['preset'] = {
  worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 },
};
