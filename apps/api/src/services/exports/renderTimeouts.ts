import type { Dependencies } from '../../dependencies';
import type { Database } from '../../persistence/database';
import { listOverdueRenders, listRendersInProgress } from '../../persistence/renders';
import { getTimestampBefore, MINUTE_MS } from '../../time';
import { failRender } from './exportChanges';
import { runIfUnchanged } from './runIfUnchanged';

export const RENDER_TIMEOUT_MS = 5 * MINUTE_MS;
/** A live worker starts a waiting render at least once in `RENDER_TIMEOUT_MS`. */
const STALLED_QUEUE_TIMEOUT_MS = RENDER_TIMEOUT_MS + MINUTE_MS;
const QUEUE_TIMEOUT_MS = 30 * MINUTE_MS;

/** Fails and refunds the overdue renders of `userId`, or of all users. */
export async function failOverdueRenders(database: Database, userId?: string): Promise<void> {
  const cutoffs = {
    timeout: getTimestampBefore(RENDER_TIMEOUT_MS),
    stalledQueue: getTimestampBefore(STALLED_QUEUE_TIMEOUT_MS),
    queueTimeout: getTimestampBefore(QUEUE_TIMEOUT_MS),
  };
  for (const row of await listOverdueRenders(database, cutoffs, userId)) {
    await runIfUnchanged(database, row, (transaction) =>
      failRender(transaction, row, 'render_timeout'),
    );
  }
}

/** Ends the renders of killed workers, and deletes their temporary files. */
export async function sweepRenders({
  database,
  mediaStorage,
}: Pick<Dependencies, 'database' | 'mediaStorage'>): Promise<void> {
  await failOverdueRenders(database);
  // The directories are listed first, so that a render that starts in between keeps its own.
  const exportIds = await mediaStorage.listRenderDirectories();
  const activeIds = new Set((await listRendersInProgress(database)).map(({ id }) => id));
  for (const exportId of exportIds.filter((id) => !activeIds.has(id))) {
    await mediaStorage.deleteRenderDirectory(exportId);
  }
}
