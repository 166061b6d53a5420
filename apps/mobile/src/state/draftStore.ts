import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { DesignInput } from '../api/types';
import type { DraftRecord, DraftStorage } from './draftStorage';

export type DraftContent = Omit<DesignInput, 'updatedAt'>;

/**
 * Each action updates `records` at once and resolves when the change is stored. If storing fails,
 * the action rejects and the change stays in memory, from where it can still reach the server.
 */
export type DraftState = {
  records: Readonly<Record<string, DraftRecord>>;
  unreadableCount: number;
  saveDraft: (content: DraftContent) => Promise<void>;
  /** Saves `content` under a new id. */
  saveCopy: (content: DraftContent) => Promise<void>;
  deleteDraft: (design: DesignInput) => Promise<void>;
  putRecord: (record: DraftRecord) => Promise<void>;
  removeRecord: (designId: string) => Promise<void>;
};

export type DraftStore = StoreApi<DraftState>;

/** An edit is newer than the version it changes, even if that came from a faster clock. */
function createTimestamp(previous: DraftRecord | undefined): string {
  const earliestTime = previous ? Date.parse(previous.design.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

export async function loadDraftStore(storage: DraftStorage): Promise<DraftStore> {
  const { records, unreadableCount } = await storage.readRecords();
  return createStore<DraftState>()((set, get) => ({
    records: Object.fromEntries(records.map((record) => [record.design.id, record])),
    unreadableCount,
    saveDraft: (content) => {
      const updatedAt = createTimestamp(get().records[content.id]);
      return get().putRecord({ design: { ...content, updatedAt }, pendingChange: 'save' });
    },
    saveCopy: (content) => get().saveDraft({ ...content, id: randomUUID() }),
    deleteDraft: (design) => get().putRecord({ design, pendingChange: 'delete' }),
    putRecord: (record) => {
      set({ records: { ...get().records, [record.design.id]: record } });
      return storage.writeRecord(record);
    },
    removeRecord: (designId) => {
      const remainingRecords = { ...get().records };
      delete remainingRecords[designId];
      set({ records: remainingRecords });
      return storage.removeRecord(designId);
    },
  }));
}

/** Returns the drafts that the user can open, most recently changed first. */
export function listVisibleDrafts(records: DraftState['records']): DraftRecord[] {
  return Object.values(records)
    .filter((record) => record.pendingChange !== 'delete')
    .sort((left, right) => Date.parse(right.design.updatedAt) - Date.parse(left.design.updatedAt));
}

export function listPendingRecords(records: DraftState['records']): DraftRecord[] {
  return Object.values(records).filter((record) => record.pendingChange !== null);
}
