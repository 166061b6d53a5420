import type { Dependencies } from '../dependencies';
import type { Generation, PosterGenerator } from '../generation/posterGenerator';
import { updateUnfinishedAiJob, type AiJobKey, type AiJobRow } from '../persistence/aiJobs';
import { insertAiResults, listCombinationKeys } from '../persistence/aiResults';
import { isConnectionError } from '../persistence/connectionErrors';
import { lockUserIfActive } from '../persistence/users';
import { AI_RESULT_COUNT } from '../schemas/aiJobs';
import { designDocumentSchema } from '../schemas/document';
import { failAiJob, failOverdueAiJobs } from './aiJobFailures';
import { getResultFileId } from './aiResults';
import { deleteOrphanedFiles } from './orphanedFiles';

export type AiJobDependencies = Pick<Dependencies, 'database' | 'logger' | 'mediaStorage'> & {
  posterGenerator: PosterGenerator;
};

async function generateResults(
  { database, posterGenerator }: AiJobDependencies,
  { id, userId, prompt, brandColor, params: { brandKitId, ...params } }: AiJobRow,
): Promise<Generation> {
  const generation = await posterGenerator.generatePosters({
    ...params,
    prompt,
    brandColor,
    seed: id,
    excludedCombinationKeys: await listCombinationKeys(database, userId, prompt),
  });
  const { posters } = generation;
  if (posters.length !== AI_RESULT_COUNT) {
    throw new Error(`Expected ${AI_RESULT_COUNT} posters, received ${posters.length}`);
  }
  // A user must not pay for a document that `PUT /designs` would refuse.
  designDocumentSchema.array().parse(posters.map((poster) => poster.document));
  return generation;
}

/** Discards `generation` when the job has failed or the account was deleted in the meantime. */
function storeResults(
  { database, mediaStorage }: AiJobDependencies,
  { id, userId }: AiJobKey,
  { contentType, occasionId, posters }: Generation,
): Promise<void> {
  const resultUrls = posters.map((_poster, index) => `/ai/jobs/${id}/results/${index}.webp`);
  const changes = { status: 'succeeded', resultUrls, contentType, occasionId } as const;
  return database.transaction(async (transaction) => {
    const user = await lockUserIfActive(transaction, userId);
    if (!user || !(await updateUnfinishedAiJob(transaction, id, changes))) {
      return;
    }
    await insertAiResults(
      transaction,
      posters.map(({ preview, ...poster }, resultIndex) => ({
        ...poster,
        jobId: id,
        resultIndex,
        brandOverlay: poster.document.brandOverlay,
      })),
    );
    // The user's lock delays account deletion, so that no file is written after its purge.
    for (const [index, { preview }] of posters.entries()) {
      await mediaStorage.saveFile(userId, getResultFileId(id, index), preview);
    }
  });
}

/**
 * Safe to repeat: a job that has succeeded or failed is left as it is. Rejects when the database
 * connection is lost, so that the queue retries the job.
 */
export async function runAiJob(dependencies: AiJobDependencies, key: AiJobKey): Promise<void> {
  const { database, logger } = dependencies;
  await failOverdueAiJobs(database, key.userId);
  const job = await updateUnfinishedAiJob(database, key.id, { status: 'running' });
  if (!job) {
    return;
  }
  try {
    const generation = await generateResults(dependencies, job);
    await failOverdueAiJobs(database, key.userId);
    await storeResults(dependencies, key, generation);
  } catch (error) {
    if (isConnectionError(error)) {
      throw error;
    }
    logger.error({ error, aiJobId: key.id }, 'An AI job failed');
    await failAiJob(database, key);
    await deleteOrphanedFiles(dependencies, key.userId);
  }
}
