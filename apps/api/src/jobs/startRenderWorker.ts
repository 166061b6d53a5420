import { run, type Runner } from 'graphile-worker';
import { createWorkerLogger } from '../logger';
import { runRender, type RenderDependencies } from '../services/exports/renderJobs';

/** Renders have a runner of their own, so that they never occupy the slots of other jobs. */
export function startRenderWorker(
  dependencies: RenderDependencies,
  concurrency: number,
): Promise<Runner> {
  return run({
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
