import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Account } from '../account';
import type { RecordsById, SyncedRecord } from '../records/recordStore';
import { getRetryDelayMs, type SyncStatus } from './syncStatus';

/** Consecutive edits of drafts within this interval are sent as one. */
const EDIT_DELAY_MS = 1500;

type Timer = { start: (delayMs: number) => void; stop: () => void };

/** Starting the timer again replaces its earlier deadline. */
function createTimer(callback: () => void): Timer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    start(delayMs) {
      clearTimeout(timeout);
      timeout = setTimeout(callback, delayMs);
    },
    stop: () => clearTimeout(timeout),
  };
}

type ObservableRecords<TRecord> = {
  subscribe: (
    listener: (
      state: { records: RecordsById<TRecord> },
      previous: { records: RecordsById<TRecord> },
    ) => void,
  ) => () => void;
};

/** Calls `listener` when a change joins the queue, and not when the sync updates its bookkeeping. */
function subscribeToQueue<TRecord extends SyncedRecord>(
  store: ObservableRecords<TRecord>,
  getValue: (record: TRecord) => unknown,
  listener: () => void,
): () => void {
  function isQueued(record: TRecord, previous: TRecord | undefined): boolean {
    return (
      record.pendingChange !== null &&
      (record.pendingChange !== previous?.pendingChange || getValue(record) !== getValue(previous))
    );
  }
  return store.subscribe(({ records }, previous) => {
    if (Object.entries(records).some(([id, record]) => isQueued(record, previous.records[id]))) {
      listener();
    }
  });
}

function getNextRetryTime({ runFailure, recordFailures }: SyncStatus): number {
  const failures = runFailure ? [runFailure] : recordFailures;
  return Math.min(...failures.map(({ retryAt }) => retryAt ?? Infinity));
}

/**
 * Syncs at once, on reconnect, on return to the foreground, after each change and after a backoff.
 * Returns a function that stops it.
 */
export function startSyncSchedule(account: Account): () => void {
  const { sync, offlineImages, brandKits, drafts, exports, deviceState } = account;
  const editTimer = createTimer(sendChanges);
  const retryTimer = createTimer(syncEverything);
  const downloadTimer = createTimer(downloadImages);
  let downloadFailureCount = 0;
  let isStopped = false;

  function syncEverything(): void {
    if (onlineManager.isOnline()) {
      void sync.run({ pullsAlways: true, retriesAll: false });
    }
  }

  /** During a backoff, the change waits for the next attempt. */
  function sendChanges(): void {
    if (onlineManager.isOnline() && !sync.status.getState().runFailure?.retryAt) {
      void sync.run({ pullsAlways: false, retriesAll: false });
    }
  }

  function downloadImages(): void {
    offlineImages.downloadMissing().then(
      () => (downloadFailureCount = 0),
      (error: unknown) => {
        if (!isStopped && onlineManager.isOnline()) {
          downloadTimer.start(getRetryDelayMs(++downloadFailureCount, error));
        }
      },
    );
  }

  function handleRunEnd(status: SyncStatus): void {
    const retryTime = getNextRetryTime(status);
    if (retryTime === Infinity) {
      retryTimer.stop();
    } else {
      retryTimer.start(Math.max(retryTime - Date.now(), EDIT_DELAY_MS));
    }
    if (!status.runFailure) {
      downloadImages();
    }
  }

  const stopFunctions = [
    editTimer.stop,
    retryTimer.stop,
    downloadTimer.stop,
    onlineManager.subscribe(syncEverything),
    focusManager.subscribe((isFocused) => (isFocused ? syncEverything() : sendChanges())),
    subscribeToQueue(
      drafts,
      ({ design }) => design.updatedAt,
      () => editTimer.start(EDIT_DELAY_MS),
    ),
    subscribeToQueue(
      brandKits,
      ({ brandKit }) => brandKit.updatedAt,
      () => editTimer.start(0),
    ),
    subscribeToQueue(
      exports,
      ({ item }) => item.id,
      () => editTimer.start(0),
    ),
    deviceState.subscribe(({ pendingPreferences }, previous) => {
      if (pendingPreferences && pendingPreferences !== previous.pendingPreferences) {
        editTimer.start(0);
      }
    }),
    sync.status.subscribe((status, previous) => {
      if (previous.isSyncing && !status.isSyncing) {
        handleRunEnd(status);
      }
    }),
  ];
  syncEverything();

  return () => {
    isStopped = true;
    stopFunctions.forEach((stop) => stop());
  };
}
