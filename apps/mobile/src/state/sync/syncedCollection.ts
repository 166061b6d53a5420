import type { ReportProgress } from '../../api/accountApi';
import type { RecordChange, RecordStore } from '../records/recordStore';

export type RecordKind = 'brandKit' | 'design' | 'export';

/** `convertRecord` returns null for a deletion, and throws if this release cannot read the record. */
export type RemoteChange<TRecord> = { id: string; convertRecord: () => TRecord | null };

export type ChangePage<TRecord> = {
  changes: RemoteChange<TRecord>[];
  nextCursor: string | null;
  /** Records that this page and those before it are on the phone. */
  saveCheckpoint: () => Promise<void>;
};

/** What the queue needs to know about one kind of record. */
export type SyncedCollection<TRecord> = {
  recordKind: RecordKind;
  store: RecordStore<TRecord>;
  /** Differs for each pending version of a record. */
  getChangeKey: (record: TRecord) => string;
  /** Without `cursor`, starts after the saved checkpoint. */
  fetchChanges: (cursor?: string) => Promise<ChangePage<TRecord>>;
  /** Returns the local changes that follow from the server's version of `id`. */
  mergeRecord: (id: string, remote: TRecord | null) => RecordChange<TRecord>[];
  /** Returns true while `record` names another record that the server does not have yet. */
  isWaiting: (record: TRecord) => boolean;
  /** Sends `record` with its files. Resolves with the server's version, or null if it was deleted. */
  sendRecord: (record: TRecord, onProgress: ReportProgress) => Promise<TRecord | null>;
  /** Returns the local changes that follow from the response `stored` to the write of `sent`. */
  mergeResponse: (sent: TRecord, stored: TRecord | null) => RecordChange<TRecord>[];
  sendDeletion: (id: string) => Promise<void>;
};
