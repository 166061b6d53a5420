import {
  listUnfinishedAiJobsOlderThan,
  updateUnfinishedAiJob,
  type AiJobKey,
} from '../persistence/aiJobs';
import type { Database } from '../persistence/database';
import { lockUserIfActive } from '../persistence/users';
import { refundCredits } from './credits';

const AI_JOB_TIMEOUT_SEC = 5 * 60;

/** Does nothing when the job has already succeeded or failed. */
export function failAiJob(database: Database, { id, userId }: AiJobKey): Promise<void> {
  return database.transaction(async (transaction) => {
    // Every transaction locks the user before the job, so that two of them cannot deadlock.
    await lockUserIfActive(transaction, userId);
    if (await updateUnfinishedAiJob(transaction, id, { status: 'failed' })) {
      await refundCredits(transaction, { userId, reason: 'ai_generate', refId: id });
    }
  });
}

/** Without `userId`, covers all users. */
export async function failOverdueAiJobs(database: Database, userId?: string): Promise<void> {
  for (const job of await listUnfinishedAiJobsOlderThan(database, AI_JOB_TIMEOUT_SEC, userId)) {
    await failAiJob(database, job);
  }
}
