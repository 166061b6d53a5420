import type { ReportProgress, WriteOptions } from '../../api/accountApi';
import { reportError } from '../../services/crashReporting';
import type { EditableFormat, EditableRecord, VersionedValue } from '../records/editableRecords';
import type { RecordChange, RecordStore } from '../records/recordStore';
import {
  getContentKey,
  isNewer,
  mergeVersions,
  type ReportConflict,
  type SyncConflict,
} from './conflicts';
import type { SyncedCollection } from './syncedCollection';

type EditableOptions<TRecord, TValue> = {
  recordKind: SyncConflict['recordKind'];
  format: EditableFormat<TRecord, TValue>;
  store: RecordStore<TRecord>;
  getTitle: (value: TValue) => string;
  reportConflict: ReportConflict;
  writeRecord: (
    record: TRecord,
    writeOptions: WriteOptions,
    onProgress: ReportProgress,
  ) => Promise<TRecord | null>;
};

/** Returns the parts of a collection that designs and brand kits share. */
export function createEditableCollection<
  TRecord extends EditableRecord,
  TValue extends VersionedValue,
>(
  options: EditableOptions<TRecord, TValue>,
): Omit<SyncedCollection<TRecord>, 'fetchChanges' | 'isWaiting' | 'sendDeletion'> {
  const { recordKind, format, store, getTitle, reportConflict, writeRecord } = options;

  /** Also the Idempotency-Key. An edit that release 1.0.0 stored keeps the key that it was sent with. */
  function getChangeKey(record: TRecord): string {
    const { id, updatedAt } = format.getValue(record);
    return record.editId ?? `${id}:${updatedAt}`;
  }

  function mergeRecord(id: string, remote: TRecord | null): RecordChange<TRecord>[] {
    const local = store.getState().records[id];
    const { record, copy, outcome } = mergeVersions(format, local, remote);
    if (local && outcome) {
      reportConflict({ recordKind, outcome, title: getTitle(format.getValue(local)) });
    }
    // The copy is stored first, so that a failed write cannot lose its version.
    return copy ? [copy, { id, record }] : [{ id, record }];
  }

  async function sendRecord(record: TRecord, onProgress: ReportProgress): Promise<TRecord | null> {
    const sentContent = getContentKey(format.getValue(record));
    await store
      .getState()
      .putRecord({ ...record, sentContent })
      .catch(reportError);
    const baseUpdatedAt = record.baseUpdatedAt ?? undefined;
    return writeRecord(record, { idempotencyKey: getChangeKey(record), baseUpdatedAt }, onProgress);
  }

  function mergeResponse(sent: TRecord, stored: TRecord | null): RecordChange<TRecord>[] {
    const id = format.getId(sent);
    const local = store.getState().records[id];
    if (!local || !stored || isNewer(format.getValue(stored), format.getValue(sent))) {
      return mergeRecord(id, stored);
    }
    const isUnchanged =
      local.pendingChange === 'save' && getChangeKey(local) === getChangeKey(sent);
    const record = isUnchanged
      ? { ...stored, receivedUpdatedAt: local.receivedUpdatedAt }
      : { ...local, baseUpdatedAt: format.getValue(stored).updatedAt, sentContent: undefined };
    return [{ id, record }];
  }

  return { recordKind, store, getChangeKey, mergeRecord, sendRecord, mergeResponse };
}
