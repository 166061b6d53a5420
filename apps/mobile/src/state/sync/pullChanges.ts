import { replaceEqualDeep } from '@tanstack/react-query';

import { reportError } from '../../services/crashReporting';
import type { RecordChange, RecordStore } from '../records/recordStore';
import type { SyncedCollection } from './syncedCollection';

/** Skips what is unchanged, and keeps the identity of unchanged parts, so that nothing re-renders. */
export async function storeChanges<TRecord>(
  store: RecordStore<TRecord>,
  changes: RecordChange<TRecord>[],
): Promise<void> {
  const { records, unreadableIds, applyChanges } = store.getState();
  const effectiveChanges = changes
    .map(({ id, record }) => ({ id, record: replaceEqualDeep(records[id], record) }))
    .filter(({ id, record }) => record !== (records[id] ?? null) || unreadableIds.includes(id));
  // A failed write leaves the change in memory, and its id in `unstoredIds`.
  await applyChanges(effectiveChanges).catch(reportError);
}

/** Receives the server's changes. Resolves with the ids of those that this release cannot read. */
export async function pullChanges<TRecord>(
  collection: SyncedCollection<TRecord>,
  signal: AbortSignal,
): Promise<string[]> {
  const unreadableIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await collection.fetchChanges(cursor);
    const changes = page.changes.flatMap(({ id, convertRecord }) => {
      try {
        return collection.mergeRecord(id, convertRecord());
      } catch (error) {
        reportError(error);
        unreadableIds.push(id);
        return [];
      }
    });
    await storeChanges(collection.store, changes);
    // The checkpoint stays before a change that is not on disk, so that a later pull repeats it.
    const isStored = unreadableIds.length + collection.store.getState().unstoredIds.length === 0;
    // A sign-out aborts `signal` and then resets the checkpoint.
    if (isStored && !signal.aborted) {
      await page.saveCheckpoint();
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return unreadableIds;
}
