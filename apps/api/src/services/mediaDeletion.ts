import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import type { Database, Transaction } from '../persistence/database';
import { enqueueJob } from '../persistence/jobQueue';
import { deleteMediaByIds, listMediaByIds } from '../persistence/media';
import { listUnusedMediaIds, listUserIdsWithMediaBefore } from '../persistence/unusedMedia';
import { lockUserIfActive } from '../persistence/users';
import { DAY_MS, getTimestampBefore } from '../time';

/** An offline device may refer to a recent upload from a design that it has not sent yet. */
const UNUSED_MEDIA_RETENTION_MS = 30 * DAY_MS;

/** A job deletes the files once `transaction` has committed. The caller holds the user's lock. */
export async function deleteMedia(
  transaction: Transaction,
  userId: string,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length > 0) {
    await deleteMediaByIds(transaction, userId, mediaIds);
    await enqueueJob(transaction, 'deleteMediaFiles', randomUUID(), { userId, mediaIds });
  }
}

/** Keeps the file of an id that was uploaded again since its deletion. */
export function deleteMediaFiles(
  { database, mediaStorage }: Pick<Dependencies, 'database' | 'mediaStorage'>,
  userId: string,
  mediaIds: string[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUserIfActive(transaction, userId);
    const storedIds = (await listMediaByIds(transaction, userId, mediaIds)).map(({ id }) => id);
    for (const mediaId of mediaIds.filter((id) => !storedIds.includes(id))) {
      await mediaStorage.deleteFile(userId, mediaId);
    }
  });
}

export async function purgeUnusedMedia(database: Database): Promise<void> {
  const createdBefore = getTimestampBefore(UNUSED_MEDIA_RETENTION_MS);
  for (const userId of await listUserIdsWithMediaBefore(database, createdBefore)) {
    await database.transaction(async (transaction) => {
      // The lock keeps a write from adding a reference between the query and the deletion.
      if (await lockUserIfActive(transaction, userId)) {
        const mediaIds = await listUnusedMediaIds(transaction, userId, createdBefore);
        await deleteMedia(transaction, userId, mediaIds);
      }
    });
  }
}
