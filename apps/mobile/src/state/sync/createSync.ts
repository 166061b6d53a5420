import type { StoreApi } from 'zustand';

import { createBrandKitCollection } from './brandKitCollection';
import { createDesignCollection } from './designCollection';
import { createExportCollection } from './exportCollection';
import { createPreferenceQueue } from './preferenceQueue';
import { createRecordQueue, type QueueOptions, type SyncQueue } from './recordQueue';
import type { SyncDependencies } from './syncDependencies';
import { affectsAllRecords, createFailure, createSyncStatus, type SyncStatus } from './syncStatus';

export type DesignSyncResult =
  /** The server has the phone's version of the design, its kit and their media. */
  | { status: 'synced'; updatedAt: string }
  /** Another phone deleted the design. */
  | { status: 'deleted' }
  /** Another phone had a newer edit, which replaced this phone's. */
  | { status: 'replaced' }
  /** The server was unreachable or refused a record. `describeError(error)` says why. */
  | { status: 'failed'; error: unknown };

export type Sync = {
  status: StoreApi<SyncStatus>;
  /** Syncs every kind of record. Never rejects: a failure is recorded in `status`. */
  run: (options: QueueOptions) => Promise<void>;
  /** For Retry and pull to refresh: pulls everything, and sends every pending change. */
  syncNow: () => Promise<void>;
  /** Sends the pending change of one kit, with its logo. Rejects if that fails. */
  syncBrandKit: (brandKitId: string) => Promise<void>;
  /** Syncs one saved design with its kit and media, without waiting for exports to upload. */
  syncDesign: (designId: string) => Promise<DesignSyncResult>;
};

/** `syncDesign` tries again if an edit was saved while the design was being sent. */
const MAX_DESIGN_ATTEMPT_COUNT = 3;

export function createSync(dependencies: SyncDependencies): Sync {
  const { drafts, exports, signal } = dependencies;
  const status = createSyncStatus();
  const syncBrandKits = createRecordQueue(createBrandKitCollection(dependencies), status, signal);
  const syncDesigns = createRecordQueue(createDesignCollection(dependencies), status, signal);
  const syncExports = createRecordQueue(createExportCollection(dependencies), status, signal);
  /** In dependency order: each queue can name the records of those before it. */
  const queues: SyncQueue[] = [
    syncBrandKits,
    createPreferenceQueue(dependencies),
    syncDesigns,
    syncExportsAndStatuses,
  ];
  let activeRunCount = 0;

  async function syncExportsAndStatuses(options: QueueOptions): Promise<void> {
    const { records } = exports.getState();
    const { sentCount } = status.getState();
    await syncExports(options);
    if (exports.getState().records !== records) {
      await exports.getState().trimFiles();
    }
    if (status.getState().sentCount > sentCount) {
      // The server derives a design's status from its exports.
      await syncDesigns({ pullsAlways: true, retriesAll: false });
    }
  }

  /** Resolves with the errors of the queues that ended early. */
  async function runQueues(options: QueueOptions): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const syncQueue of queues) {
      await syncQueue(options).catch((error: unknown) => errors.push(error));
      if (errors.some(affectsAllRecords)) {
        break;
      }
    }
    return errors;
  }

  async function run(options: QueueOptions): Promise<void> {
    activeRunCount += 1;
    if (activeRunCount === 1) {
      status.setState({ isSyncing: true, sentCount: 0 });
    }
    const errors = await runQueues(options);
    activeRunCount -= 1;
    status.setState(({ runFailure }) => ({
      isSyncing: activeRunCount > 0,
      runFailure: errors.length > 0 ? createFailure(errors.at(-1), runFailure) : null,
    }));
  }

  /** Rejects if the server refuses `id`. */
  async function sendRecord(syncQueue: SyncQueue, id: string, pullsAlways = false): Promise<void> {
    await syncQueue({ pullsAlways, retriesAll: true, onlyId: id });
    const failure = status.getState().recordFailures.find((candidate) => candidate.id === id);
    if (failure) {
      throw failure.error;
    }
  }

  async function sendDesign(designId: string): Promise<DesignSyncResult> {
    const original = drafts.getState().records[designId];
    for (let attempt = 0; attempt < MAX_DESIGN_ATTEMPT_COUNT; attempt++) {
      const brandKitId = drafts.getState().records[designId]?.design.brandKitId;
      if (brandKitId) {
        await sendRecord(syncBrandKits, brandKitId);
      }
      // Pulls also for an unchanged design, whose `updatedAt` another phone may have replaced.
      await sendRecord(syncDesigns, designId, true);

      const record = drafts.getState().records[designId];
      if (!record || record.pendingChange === 'delete') {
        return { status: 'deleted' };
      }
      if (record.receivedUpdatedAt !== original?.receivedUpdatedAt) {
        return { status: 'replaced' };
      }
      if (record.pendingChange === null) {
        return { status: 'synced', updatedAt: record.design.updatedAt };
      }
    }
    throw new Error(`Design ${designId} changed during ${MAX_DESIGN_ATTEMPT_COUNT} attempts`);
  }

  return {
    status,
    run,
    syncNow: () => run({ pullsAlways: true, retriesAll: true }),
    syncBrandKit: (brandKitId) => sendRecord(syncBrandKits, brandKitId),
    syncDesign: (designId) =>
      sendDesign(designId).catch((error: unknown) => ({ status: 'failed', error })),
  };
}
