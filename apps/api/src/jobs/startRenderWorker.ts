import { run, type Runner } from 'graphile-worker';
import { createWorkerLogger } from '../logger';
import { runRender, type RenderDependencies } from '../services/exports/renderJobs';
import { RUNNER_PRESET } from './runnerPreset';

/** Renders have a runner of their own, so that they never occupy the slots of other jobs. */
export function startRenderWorker(
  dependencies: RenderDependencies,
  concurrency: number,
): Promise<Runner> {
  return run({
    preset: RUNNER_PRESET,
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    concurrency,
    taskList: {
      renderVideo: ({ exportId }, { abortSignal }) =>
        runRender(dependencies, exportId, abortSignal),
    },
    parsedCronItems: [],
  });
}
