import type { StoreApi } from 'zustand';

import { hasErrorCode } from '../../api/apiError';
import { reportError } from '../../services/crashReporting';
import { serializeCalls } from '../../services/serializeCalls';
import type { SyncedRecord } from '../records/recordStore';
import { pullChanges, storeChanges } from './pullChanges';
import type { SyncedCollection } from './syncedCollection';
import {
  affectsAllRecords,
  createFailure,
  type RecordFailure,
  type SyncStatus,
} from './syncStatus';

export type QueueOptions = {
  /** Pulls also when there is nothing to send. */
  pullsAlways: boolean;
  /** Also sends the records that were refused, or whose backoff has not ended. */
  retriesAll: boolean;
  /** Sends no other record. */
  onlyId?: string;
};

export type SyncQueue = (options: QueueOptions) => Promise<void>;

/** The server's version of a record is that of a newer release, so an edit must not replace it. */
class NewerReleaseError extends Error {
  readonly code = 'updateRequired';
}

/** Returns a function that receives the server's changes to `collection`, and then sends its own. */
export function createRecordQueue<TRecord extends SyncedRecord>(
  collection: SyncedCollection<TRecord>,
  status: StoreApi<SyncStatus>,
  signal: AbortSignal,
): SyncQueue {
  const { recordKind, store } = collection;

  function getChangeKey(id: string): string {
    const record = store.getState().records[id];
    return record?.pendingChange
      ? `${record.pendingChange} ${collection.getChangeKey(record)}`
      : '';
  }

  function findFailure(id: string): RecordFailure | undefined {
    return status
      .getState()
      .recordFailures.find(
        (failure) => failure.id === id && failure.changeKey === getChangeKey(id),
      );
  }

  /** Also removes the failures of versions that have been sent or replaced. */
  function updateFailures(newFailure?: RecordFailure): void {
    const failures = status
      .getState()
      .recordFailures.filter(
        (failure) =>
          failure.recordKind !== recordKind ||
          (failure.id !== newFailure?.id && failure.changeKey === getChangeKey(failure.id)),
      );
    status.setState({ recordFailures: newFailure ? [...failures, newFailure] : failures });
  }

  function listDueIds({ retriesAll, onlyId }: QueueOptions): string[] {
    const isDue = (failure: RecordFailure | undefined): boolean =>
      retriesAll || !failure || (failure.retryAt !== null && failure.retryAt <= Date.now());
    return Object.entries(store.getState().records)
      .filter(([id, record]) => record.pendingChange && (onlyId === undefined || id === onlyId))
      .filter(([, record]) => record.pendingChange === 'delete' || !collection.isWaiting(record))
      .map(([id]) => id)
      .filter((id) => isDue(findFailure(id)));
  }

  async function sendChange(id: string, unreadableIds: string[]): Promise<void> {
    const record = store.getState().records[id];
    if (record?.pendingChange === 'delete') {
      await collection.sendDeletion(id);
      await storeChanges(store, [{ id, record: null }]);
    } else if (record?.pendingChange === 'save') {
      if (unreadableIds.includes(id)) {
        throw new NewerReleaseError(`The server's version of ${recordKind} ${id} is unreadable`);
      }
      const stored = await collection.sendRecord(record, (recordProgress) =>
        status.setState({ recordProgress }),
      );
      await storeChanges(store, collection.mergeResponse(record, stored));
    }
  }

  async function sendChangeOrMerge(id: string, unreadableIds: string[]): Promise<void> {
    try {
      await sendChange(id, unreadableIds);
    } catch (error) {
      if (!hasErrorCode(error, 'write_conflict')) {
        throw error;
      }
      // Another phone wrote the record after the pull.
      await sendChange(id, await pullChanges(collection, signal));
    }
  }

  async function pushRecord(id: string, unreadableIds: string[]): Promise<void> {
    const changeKey = getChangeKey(id);
    status.setState({ recordProgress: 0 });
    try {
      await sendChangeOrMerge(id, unreadableIds);
      status.setState(({ sentCount }) => ({ sentCount: sentCount + 1 }));
      updateFailures();
    } catch (error) {
      if (affectsAllRecords(error)) {
        throw error;
      }
      reportError(error);
      updateFailures({ ...createFailure(error, findFailure(id)), recordKind, id, changeKey });
    } finally {
      status.setState({ recordProgress: null });
    }
  }

  return serializeCalls(async (options: QueueOptions) => {
    await store.getState().retryWrites().catch(reportError);
    if (!options.pullsAlways && listDueIds(options).length === 0) {
      return;
    }
    // The pull comes first, so that a write never replaces a version that this phone has not seen.
    const unreadableIds = await pullChanges(collection, signal);
    updateFailures();
    for (const id of listDueIds(options)) {
      await pushRecord(id, unreadableIds);
    }
  });
}
