import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { DesignInput } from '../api/types';
import { DRAFT_FORMAT, type DraftRecord } from './draftStorage';
import { createEditingActions, type EditingActions } from './records/editableRecords';
import type { RecordStorage } from './records/recordStorage';
import { createRecordState, listVisibleRecords, type RecordState } from './records/recordStore';
import type { ReportConflict } from './sync/conflicts';

export type DraftContent = Omit<DesignInput, 'updatedAt'>;

export type DraftState = RecordState<DraftRecord> & {
  saveDraft: (content: DraftContent) => Promise<void>;
  /** Saves `content` under a new id. */
  saveCopy: (content: DraftContent) => Promise<void>;
  deleteDraft: (design: DesignInput) => Promise<void>;
  beginEditing: EditingActions<DraftRecord>['beginEditing'];
};

export type DraftStore = StoreApi<DraftState>;

export async function loadDraftStore(
  storage: RecordStorage<DraftRecord>,
  reportConflict: ReportConflict,
): Promise<DraftStore> {
  const stored = await storage.readRecords();
  return createStore<DraftState>()((set, get) => {
    const { saveEdit, beginEditing } = createEditingActions(DRAFT_FORMAT, get, ({ design }) =>
      reportConflict({ recordKind: 'design', outcome: 'copied', title: design.title }),
    );
    return {
      ...createRecordState(DRAFT_FORMAT, storage, stored, set, get),
      saveDraft: (content) =>
        saveEdit({ design: { ...content, updatedAt: '' }, pendingChange: 'save' }),
      saveCopy: (content) => get().saveDraft({ ...content, id: randomUUID() }),
      deleteDraft: (design) => get().putRecord({ design, pendingChange: 'delete' }),
      beginEditing,
    };
  });
}

/** Returns the drafts that the user can open, most recently changed first. */
export function listVisibleDrafts(records: DraftState['records']): DraftRecord[] {
  return listVisibleRecords(records).sort(
    (left, right) => Date.parse(right.design.updatedAt) - Date.parse(left.design.updatedAt),
  );
}
