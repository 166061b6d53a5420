import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { findAiJob, type AiJobRow } from '../persistence/aiJobs';
import { listAiResults, type AiResultRow } from '../persistence/aiResults';
import type { Executor } from '../persistence/database';
import type { StoredFile } from '../providers/storedFile';

/** The name of a result's preview in the media storage. */
export function getResultFileId(jobId: string, resultIndex: number): string {
  return `ai-${jobId}-${resultIndex}`;
}

function createNotFoundError(jobId: string, resultIndex: number): ApiError {
  return new ApiError('not_found', `Result ${resultIndex} of AI job ${jobId} does not exist`);
}

export async function getAiResult(
  executor: Executor,
  userId: string,
  jobId: string,
  resultIndex: number,
): Promise<{ job: AiJobRow; result: AiResultRow }> {
  const job = await findAiJob(executor, userId, jobId);
  const result = job && (await listAiResults(executor, jobId))[resultIndex];
  if (!job || !result) {
    throw createNotFoundError(jobId, resultIndex);
  }
  return { job, result };
}

export async function getAiResultFile(
  { database, mediaStorage }: Dependencies,
  userId: string,
  jobId: string,
  resultIndex: number,
): Promise<StoredFile> {
  const row = await findAiJob(database, userId, jobId);
  if (!row?.resultUrls[resultIndex]) {
    throw createNotFoundError(jobId, resultIndex);
  }
  const path = mediaStorage.getFilePath(userId, getResultFileId(jobId, resultIndex));
  return { path, contentType: 'image/webp' };
}
