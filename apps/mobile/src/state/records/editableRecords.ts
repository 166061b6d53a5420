import { randomUUID } from 'expo-crypto';

import type { RecordFormat } from './recordStorage';
import type { RecordChange, RecordState, SyncedRecord } from './recordStore';

export type VersionedValue = { id: string; updatedAt: string };

/** A record that two phones can edit at the same time: a design or a brand kit. */
export type EditableRecord = SyncedRecord & {
  /**
   * The `updatedAt` of the server's version that a pending edit changes. Null for a new record,
   * and absent in an edit that release 1.0.0 stored.
   */
  baseUpdatedAt?: string | null;
  /** The Idempotency-Key of a pending edit. Two phones can give their edits the same `updatedAt`. */
  editId?: string;
  /** The content of a write that got no response, by which a pull recognises it. */
  sentContent?: string;
  /** The `updatedAt` of the last version that came from another phone. */
  receivedUpdatedAt?: string;
};

export type EditableFormat<TRecord, TValue> = RecordFormat<TRecord> & {
  getValue: (record: TRecord) => TValue;
  replaceValue: (record: TRecord, value: TValue) => TRecord;
};

export type EditingActions<TRecord> = {
  /** Queues the value of `record` as an edit that is made now. */
  saveEdit: (record: TRecord) => Promise<void>;
  /**
   * Declares that a screen holds its own copy of `id`, until the returned function is called. If
   * another phone's version arrives meanwhile, the next save keeps that version as a copy.
   */
  beginEditing: (id: string) => () => void;
};

/** An edit is newer than the version it changes, even if that came from a faster clock. */
function createTimestamp(previous: VersionedValue | undefined): string {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

export function createCopy<TRecord extends EditableRecord, TValue extends VersionedValue>(
  format: EditableFormat<TRecord, TValue>,
  record: TRecord,
): RecordChange<TRecord> {
  const id = randomUUID();
  const value = { ...format.getValue(record), id, updatedAt: createTimestamp(undefined) };
  const copy = { ...format.replaceValue(record, value), sentContent: undefined };
  return { id, record: { ...copy, pendingChange: 'save', editId: id, baseUpdatedAt: null } };
}

/** Returns false if the server has never confirmed `record`, so that nothing can refer to it. */
export function isOnServer(record: EditableRecord): boolean {
  return record.pendingChange === null || record.baseUpdatedAt !== null;
}

export function createEditingActions<TRecord extends EditableRecord, TValue extends VersionedValue>(
  format: EditableFormat<TRecord, TValue>,
  get: () => RecordState<TRecord>,
  onVersionCopied: (record: TRecord) => void,
): EditingActions<TRecord> {
  /** For each record that is open, its `receivedUpdatedAt` as the screen knows it. */
  const openVersions = new Map<string, string | undefined>();

  function copyUnseenVersion(id: string, previous: TRecord | undefined): RecordChange<TRecord>[] {
    if (!previous || !openVersions.has(id) || openVersions.get(id) === previous.receivedUpdatedAt) {
      return [];
    }
    openVersions.set(id, previous.receivedUpdatedAt);
    onVersionCopied(previous);
    return [createCopy(format, previous)];
  }

  function getBaseUpdatedAt(previous: TRecord | undefined): string | null | undefined {
    if (!previous) {
      return null;
    }
    return previous.pendingChange ? previous.baseUpdatedAt : format.getValue(previous).updatedAt;
  }

  return {
    async saveEdit(edited) {
      const id = format.getId(edited);
      const previous = get().records[id];
      if (previous?.pendingChange === 'delete') {
        // A late autosave must not undo a deletion.
        return;
      }
      const updatedAt = createTimestamp(previous && format.getValue(previous));
      const record = {
        ...format.replaceValue(previous ?? edited, { ...format.getValue(edited), updatedAt }),
        pendingChange: 'save',
        editId: randomUUID(),
        baseUpdatedAt: getBaseUpdatedAt(previous),
      };
      await get().applyChanges([...copyUnseenVersion(id, previous), { id, record }]);
    },
    beginEditing(id) {
      openVersions.set(id, get().records[id]?.receivedUpdatedAt);
      return () => void openVersions.delete(id);
    },
  };
}
