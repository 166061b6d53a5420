import { sql } from 'drizzle-orm';
import type { Executor } from './database';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker types payloads through it.
  namespace GraphileWorker {
    interface Tasks {
      purgeAccount: { userId: string };
    }
  }
}

/** The job commits with the transaction of `executor`, and replaces a waiting job with its `key`. */
export async function enqueueJob<TaskName extends keyof GraphileWorker.Tasks>(
  executor: Executor,
  taskName: TaskName,
  key: string,
  payload: GraphileWorker.Tasks[TaskName],
): Promise<void> {
  const jobKey = `${taskName}:${key}`;
  await executor.execute(
    sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json, job_key => ${jobKey})`,
  );
}
