import type { Dependencies } from '../dependencies';
import { listAiResultKeys } from '../persistence/aiResults';
import { listUserMediaIds } from '../persistence/media';
import { lockUserIfActive } from '../persistence/users';
import { HOUR_MS } from '../time';
import { getResultFileId } from './aiResults';

type FileDependencies = Pick<Dependencies, 'database' | 'mediaStorage'>;

const ABANDONED_UPLOAD_AGE_MS = HOUR_MS;

/**
 * Deletes the files of `userId` that no record names. A file is written before its transaction
 * commits, so a rollback or a killed process can leave one.
 */
export function deleteOrphanedFiles(
  { database, mediaStorage }: FileDependencies,
  userId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    // Every write of a file holds the same lock, so none is in progress.
    if (!(await lockUserIfActive(transaction, userId))) {
      return;
    }
    // The files are listed first, so that a lost connection, which ends the lock, fails a query.
    const fileIds = await mediaStorage.listFileIds(userId);
    const aiResultKeys = await listAiResultKeys(transaction, userId);
    const recordedIds = new Set([
      ...(await listUserMediaIds(transaction, userId)),
      ...aiResultKeys.map(({ jobId, resultIndex }) => getResultFileId(jobId, resultIndex)),
    ]);
    for (const fileId of fileIds.filter((id) => !recordedIds.has(id))) {
      await mediaStorage.deleteFile(userId, fileId);
    }
  });
}

export async function purgeOrphanedFiles(dependencies: FileDependencies): Promise<void> {
  const { mediaStorage } = dependencies;
  await mediaStorage.deleteUploadsBefore(new Date(Date.now() - ABANDONED_UPLOAD_AGE_MS));
  for (const userId of await mediaStorage.listUserIds()) {
    await deleteOrphanedFiles(dependencies, userId);
  }
}
