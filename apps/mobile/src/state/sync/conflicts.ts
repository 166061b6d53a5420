import { hashKey } from '@tanstack/react-query';

import {
  createCopy,
  type EditableFormat,
  type EditableRecord,
  type VersionedValue,
} from '../records/editableRecords';
import type { RecordChange } from '../records/recordStore';

export type SyncConflict = {
  recordKind: 'design' | 'brandKit';
  /** `copied`: two phones edited the record, and both versions are kept. `dropped`: one deleted it. */
  outcome: 'copied' | 'dropped';
  title: string;
};

export type ReportConflict = (conflict: SyncConflict) => void;

export type Merge<TRecord> = {
  /** Null removes the record. */
  record: TRecord | null;
  copy?: RecordChange<TRecord>;
  outcome?: SyncConflict['outcome'];
};

/** Independent of key order, which the server changes, and of `updatedAt`, which it may clamp. */
export function getContentKey(value: VersionedValue): string {
  return hashKey([{ ...value, updatedAt: null }]);
}

export function isNewer(value: VersionedValue, other: VersionedValue): boolean {
  return Date.parse(value.updatedAt) > Date.parse(other.updatedAt);
}

/** Returns true if the pending edit `local` was made on top of `remote`. */
function isBasedOn(local: EditableRecord, remote: VersionedValue): boolean {
  return (
    local.baseUpdatedAt === undefined ||
    local.baseUpdatedAt === remote.updatedAt ||
    local.sentContent === getContentKey(remote)
  );
}

/** Decides what to keep when the server has `remote`, which is null if it was deleted. */
export function mergeVersions<TRecord extends EditableRecord, TValue extends VersionedValue>(
  format: EditableFormat<TRecord, TValue>,
  local: TRecord | undefined,
  remote: TRecord | null,
): Merge<TRecord> {
  if (remote === null) {
    return { record: null, outcome: local?.pendingChange === 'save' ? 'dropped' : undefined };
  }
  if (local?.pendingChange === 'delete') {
    return { record: local };
  }
  const remoteValue = format.getValue(remote);
  const received = { ...remote, receivedUpdatedAt: remoteValue.updatedAt };
  if (!local) {
    return { record: received };
  }

  const localValue = format.getValue(local);
  const { receivedUpdatedAt } = local;
  const isSameVersion = !local.pendingChange && localValue.updatedAt === remoteValue.updatedAt;
  if (isSameVersion || getContentKey(localValue) === getContentKey(remoteValue)) {
    return { record: { ...remote, receivedUpdatedAt } };
  }
  if (!local.pendingChange) {
    return { record: received };
  }
  if (!isNewer(localValue, remoteValue)) {
    return { record: received, copy: createCopy(format, local), outcome: 'copied' };
  }

  const record = {
    ...format.replaceValue(remote, localValue),
    pendingChange: 'save',
    editId: local.editId,
    baseUpdatedAt: remoteValue.updatedAt,
    receivedUpdatedAt,
  };
  return isBasedOn(local, remoteValue)
    ? { record }
    : { record, copy: createCopy(format, remote), outcome: 'copied' };
}
