import type { StoreApi } from 'zustand';

import type { RecordFormat, RecordStorage, StoredRecords } from './recordStorage';

/** The records with a `pendingChange` are the sync queue. */
export type SyncedRecord = {
  /** What the server has yet to receive; null when it has this version. */
  pendingChange: 'save' | 'delete' | null;
};

export type RecordsById<TRecord> = Readonly<Record<string, TRecord>>;

/** A `record` of null removes `id`. */
export type RecordChange<TRecord> = { id: string; record: TRecord | null };

/**
 * Each action updates `records` at once and resolves when the change is stored. If storing fails,
 * the action rejects and the change stays in memory, from where it can still reach the server.
 */
export type RecordState<TRecord> = {
  records: RecordsById<TRecord>;
  unreadableIds: string[];
  /** The records whose last write failed. */
  unstoredIds: string[];
  /** Stores `changes` in order, and stops at the first that fails. */
  applyChanges: (changes: RecordChange<TRecord>[]) => Promise<void>;
  putRecord: (record: TRecord) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
  /** Hides the record, and queues its deletion on the server. */
  deleteRecord: (id: string) => Promise<void>;
  retryWrites: () => Promise<void>;
  discardUnreadable: () => Promise<void>;
};

/** The part of a store that code for every kind of record needs. */
export type RecordStore<TRecord> = { getState: () => RecordState<TRecord> };

export function createRecordState<TRecord extends SyncedRecord>(
  format: RecordFormat<TRecord>,
  storage: RecordStorage<TRecord>,
  stored: StoredRecords<TRecord>,
  set: (changes: Partial<RecordState<TRecord>>) => void,
  get: StoreApi<RecordState<TRecord>>['getState'],
): RecordState<TRecord> {
  async function storeRecords(ids: string[]): Promise<void> {
    for (const [index, id] of ids.entries()) {
      // Read at the time of the write, so that it never replaces a later version.
      const record = get().records[id];
      try {
        await (record ? storage.writeRecord(record) : storage.removeRecord(id));
      } catch (error) {
        set({ unstoredIds: [...new Set([...get().unstoredIds, ...ids.slice(index)])] });
        throw error;
      }
      const { unstoredIds, unreadableIds } = get();
      if (unstoredIds.includes(id) || unreadableIds.includes(id)) {
        set({
          unstoredIds: unstoredIds.filter((otherId) => otherId !== id),
          unreadableIds: unreadableIds.filter((otherId) => otherId !== id),
        });
      }
    }
  }

  async function applyChanges(changes: RecordChange<TRecord>[]): Promise<void> {
    if (changes.length === 0) {
      return;
    }
    const records = { ...get().records };
    for (const { id, record } of changes) {
      if (record) {
        records[id] = record;
      } else {
        delete records[id];
      }
    }
    set({ records });
    await storeRecords(changes.map(({ id }) => id));
  }

  return {
    records: Object.fromEntries(stored.records.map((record) => [format.getId(record), record])),
    unreadableIds: stored.unreadableIds,
    unstoredIds: [],
    applyChanges,
    putRecord: (record) => applyChanges([{ id: format.getId(record), record }]),
    removeRecord: (id) => applyChanges([{ id, record: null }]),
    async deleteRecord(id) {
      const record = get().records[id];
      if (record) {
        await applyChanges([{ id, record: { ...record, pendingChange: 'delete' } }]);
      }
    },
    retryWrites: () => storeRecords(get().unstoredIds),
    discardUnreadable: () => storeRecords(get().unreadableIds),
  };
}

export function listPendingRecords<TRecord extends SyncedRecord>(
  records: RecordsById<TRecord>,
): TRecord[] {
  return Object.values(records).filter((record) => record.pendingChange !== null);
}

export function listVisibleRecords<TRecord extends SyncedRecord>(
  records: RecordsById<TRecord>,
): TRecord[] {
  return Object.values(records).filter((record) => record.pendingChange !== 'delete');
}
