import AsyncStorage from '@react-native-async-storage/async-storage';
import { migrateDocument } from '@toran/design';

import type { DesignInput } from '../api/types';
import { reportError } from '../services/crashReporting';
import { getAccountStorageKey } from './storageKeys';

export type DraftRecord = {
  design: DesignInput;
  /** What the server has yet to receive; null when it has this version. */
  pendingChange: 'save' | 'delete' | null;
};

export type StoredDrafts = { records: DraftRecord[]; unreadableCount: number };

/** One value per draft, so that a value that cannot be written or read costs no other draft. */
export type DraftStorage = {
  readRecords: () => Promise<StoredDrafts>;
  writeRecord: (record: DraftRecord) => Promise<void>;
  removeRecord: (designId: string) => Promise<void>;
};

const RECORD_FORMAT_VERSION = 1;

function parseRecord(json: string): DraftRecord {
  const { formatVersion, design, pendingChange } = JSON.parse(json) as DraftRecord & {
    formatVersion: number;
  };
  if (formatVersion !== RECORD_FORMAT_VERSION) {
    throw new Error(`Unknown draft formatVersion ${formatVersion}`);
  }
  return { design: { ...design, layersJson: migrateDocument(design.layersJson) }, pendingChange };
}

export function createDraftStorage(userId: string): DraftStorage {
  const keyPrefix = getAccountStorageKey(userId, 'draft:');

  async function readRecords(): Promise<StoredDrafts> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const records = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) => {
      try {
        return parseRecord(json ?? '');
      } catch (error) {
        // The value stays in storage, where a later release may be able to read it.
        reportError(error);
        return [];
      }
    });
    return { records, unreadableCount: keys.length - records.length };
  }

  return {
    readRecords,
    writeRecord: (record) =>
      AsyncStorage.setItem(
        keyPrefix + record.design.id,
        JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, ...record }),
      ),
    removeRecord: (designId) => AsyncStorage.removeItem(keyPrefix + designId),
  };
}
