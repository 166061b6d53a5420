import { sql } from 'drizzle-orm';
import type { Executor } from './database';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker types payloads through it.
  namespace GraphileWorker {
    interface Tasks {
      purgeAccount: { userId: string };
      deleteMediaFiles: { userId: string; mediaIds: string[] };
      renderVideo: { exportId: string };
      runAiJob: { id: string; userId: string };
    }
  }
}

/** The job commits with the transaction of `executor`, and replaces a waiting job with its `key`. */
export async function enqueueJob<TaskName extends keyof GraphileWorker.Tasks>(
  executor: Executor,
  taskName: TaskName,
  key: string,
  payload: GraphileWorker.Tasks[TaskName],
  runAt?: Date,
): Promise<void> {
  const jobKey = `${taskName}:${key}`;
  await executor.execute(
    sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}, run_at => ${runAt ?? null})`,
  );
}

/** The queue keeps a job that has used up its attempts, with its payload, until it is deleted. */
export async function deleteFailedJobs(
  executor: Executor,
  taskName: keyof GraphileWorker.Tasks,
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = ${taskName} and attempts >= max_attempts))`);
}

/** Returns the jobs that a stopped runner holds to the queue. */
export async function unlockJobs(executor: Executor, workerPoolId: string): Promise<void> {
  await executor.execute(sql`select graphile_worker.force_unlock_workers(array[${workerPoolId}])`);
}
