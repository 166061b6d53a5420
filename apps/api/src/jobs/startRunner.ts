import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../logger';
import { unlockJobs } from '../persistence/jobQueue';

export type JobRunner = {
  /** Resolves when the jobs in progress have ended. */
  stop: () => Promise<void>;
};

const RESTART_INTERVAL_MS = 1000;

/**
 * `Runner.stop` waits for a job's result to be stored only if results are batched. Otherwise the
 * pool can close first, which leaves the job locked and a promise rejected.
 */
const PRESET: RunnerOptions['preset'] = {
  worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 },
};

/**
 * A graphile-worker runner stops when it cannot store the result of a job, which then stays locked
 * for four hours. So this waits for the database, unlocks those jobs and starts another runner.
 */
export async function startRunner(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  options: RunnerOptions,
): Promise<JobRunner> {
  const events = new EventEmitter() as WorkerEvents;
  let workerPoolId = '';
  events.on('pool:create', ({ workerPool }) => (workerPoolId = workerPool.id));
  const createRunner = (): Promise<Runner> =>
    run({
      ...options,
      preset: PRESET,
      events,
      pgPool: database.$client,
      logger: createWorkerLogger(logger),
      // The entry point owns the signals, because it also closes the pool.
      noHandleSignals: true,
    });

  let runner = await createRunner();
  let isStopRequested = false;
  let resolveStopRequest: () => void;
  const stopRequest = new Promise<void>((resolve) => (resolveStopRequest = resolve));

  async function restartRunner(): Promise<void> {
    try {
      await unlockJobs(database, workerPoolId);
      runner = await createRunner();
    } catch (error) {
      logger.warn({ error }, 'Restarting a job runner failed');
      await setTimeout(RESTART_INTERVAL_MS);
    }
  }

  async function superviseRunner(): Promise<void> {
    await Promise.race([runner.promise, stopRequest]);
    while (!isStopRequested) {
      await restartRunner();
      await Promise.race([runner.promise, stopRequest]);
    }
    // `stop` rejects when the runner has already begun to stop by itself.
    await runner.stop().catch(() => runner.promise);
  }

  const supervision = superviseRunner();
  return {
    stop() {
      isStopRequested = true;
      resolveStopRequest();
      return supervision;
    },
  };
}
