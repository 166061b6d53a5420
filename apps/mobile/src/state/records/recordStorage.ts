import AsyncStorage from '@react-native-async-storage/async-storage';

import { reportError } from '../../services/crashReporting';
import { throwStorageError } from '../storageError';
import { getAccountStorageKey } from '../storageKeys';

export type RecordFormat<TRecord> = {
  /** Part of each storage key, so it never changes. */
  keyName: string;
  getId: (record: TRecord) => string;
  /** Checks and migrates a stored record. Throws if it cannot be used. */
  parseRecord: (stored: TRecord) => TRecord;
};

export type StoredRecords<TRecord> = { records: TRecord[]; unreadableIds: string[] };

/** One value per record, so that a value that cannot be written or read costs no other record. */
export type RecordStorage<TRecord> = {
  readRecords: () => Promise<StoredRecords<TRecord>>;
  /** Resolves with null if the record is missing or unreadable. */
  readRecord: (id: string) => Promise<TRecord | null>;
  /** Rejects with a `StorageError`. */
  writeRecord: (record: TRecord) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
};

const RECORD_FORMAT_VERSION = 1;
const READ_BATCH_SIZE = 200;

function readValue(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key).catch(() => null);
}

/** On Android, one value that cannot be read fails its whole batch. */
async function readValues(keys: string[]): Promise<readonly (readonly [string, string | null])[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    return Promise.all(keys.map(async (key) => [key, await readValue(key)] as const));
  }
}

export function createRecordStorage<TRecord>(
  userId: string,
  format: RecordFormat<TRecord>,
): RecordStorage<TRecord> {
  const keyPrefix = getAccountStorageKey(userId, `${format.keyName}:`);

  /** An unreadable value stays in storage, where a later release may be able to read it. */
  function parseValue(key: string, json: string | null): TRecord | null {
    try {
      const { formatVersion, ...stored } = JSON.parse(json ?? '');
      if (formatVersion !== RECORD_FORMAT_VERSION) {
        throw new Error(`Unknown ${format.keyName} formatVersion ${formatVersion}`);
      }
      const record = format.parseRecord(stored);
      if (keyPrefix + format.getId(record) !== key) {
        throw new Error(`The id of a ${format.keyName} does not match its key ${key}`);
      }
      return record;
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  async function readRecords(): Promise<StoredRecords<TRecord>> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const result: StoredRecords<TRecord> = { records: [], unreadableIds: [] };
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      for (const [key, json] of await readValues(keys.slice(start, start + READ_BATCH_SIZE))) {
        const record = parseValue(key, json);
        if (record) {
          result.records.push(record);
        } else {
          result.unreadableIds.push(key.slice(keyPrefix.length));
        }
      }
    }
    return result;
  }

  return {
    readRecords,
    async readRecord(id) {
      const json = await readValue(keyPrefix + id);
      return json === null ? null : parseValue(keyPrefix + id, json);
    },
    writeRecord: (record) =>
      AsyncStorage.setItem(
        keyPrefix + format.getId(record),
        JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, ...record }),
      ).catch(throwStorageError),
    removeRecord: (id) => AsyncStorage.removeItem(keyPrefix + id).catch(throwStorageError),
  };
}
