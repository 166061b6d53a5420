import { runRender, type RenderDependencies } from '../services/exports/renderJobs';
import { startRunner, type JobRunner } from './startRunner';

/** Renders have a runner of their own, so that they never occupy the slots of other jobs. */
export function startRenderWorker(
  dependencies: RenderDependencies,
  concurrency: number,
): Promise<JobRunner> {
  return startRunner(dependencies, {
    concurrency,
    taskList: {
      renderVideo: ({ exportId }, { abortSignal }) =>
        runRender(dependencies, exportId, abortSignal),
    },
    parsedCronItems: [],
  });
}
