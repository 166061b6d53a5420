import AsyncStorage from '@react-native-async-storage/async-storage';
import { listMediaIds, parseMediaPath } from '@toran/design';

import type { FileStorage } from '../services/types';
import type { Account } from './account';
import { INITIAL_AI_STATE, type AiDeviceState } from './aiForm';
import { listPendingRecords, type RecordStore, type SyncedRecord } from './records/recordStore';
import { NO_REMINDERS } from './reminders';
import { getAccountDirectory, getAccountStorageKey, getMediaDirectory } from './storageKeys';

/** Returns the ids of the files that the unsynced records name. */
function listUsedMediaIds({ brandKits, drafts, exports }: Account): string[] {
  return [
    ...listPendingRecords(drafts.getState().records).flatMap(({ design }) =>
      listMediaIds(design.layersJson),
    ),
    ...listPendingRecords(brandKits.getState().records).flatMap(({ brandKit: { logoPath } }) =>
      logoPath ? parseMediaPath(logoPath).mediaId : [],
    ),
    ...listPendingRecords(exports.getState().records).map(({ item }) => item.id),
  ];
}

function removeSyncedRecords<TRecord extends SyncedRecord>(
  store: RecordStore<TRecord>,
): Promise<void> {
  const { records, applyChanges } = store.getState();
  const syncedEntries = Object.entries(records).filter(([, record]) => !record.pendingChange);
  return applyChanges(syncedEntries.map(([id]) => ({ id, record: null })));
}

/** An unanswered request may have been charged. Its key and its form make the retry free. */
function getAiStateToKeep({ aiForm, pendingAiRequests }: AiDeviceState): AiDeviceState {
  return Object.keys(pendingAiRequests).length > 0
    ? { ...INITIAL_AI_STATE, aiForm, pendingAiRequests }
    : INITIAL_AI_STATE;
}

/**
 * Removes from the phone what the server also has. Unsynced records, their files and the keys of
 * unanswered charges stay.
 */
export async function removeSyncedData(account: Account, files: FileStorage): Promise<void> {
  const { brandKits, drafts, exports, deviceState } = account;
  const usedIds = listUsedMediaIds(account);
  // An unreadable record may name any of the files that exist only on this phone.
  const hasUnreadable = [brandKits, drafts].some((store) => store.getState().unreadableIds.length);
  const pendingMediaIds = deviceState
    .getState()
    .pendingMediaIds.filter((mediaId) => hasUnreadable || usedIds.includes(mediaId));
  // Reset first, so that the next sync brings back every record that is removed below.
  await deviceState.setState({
    ...getAiStateToKeep(deviceState.getState()),
    syncCursor: null,
    exportCursor: null,
    hasBrandKitList: false,
    activeBrandKitId: null,
    pendingMediaIds,
    pendingPreferences: null,
    reminderSettings: NO_REMINDERS,
  });
  await account.persistOptions.persister.removeClient();
  await account.templates.clear();
  await removeSyncedRecords(brandKits);
  await removeSyncedRecords(drafts);
  await removeSyncedRecords(exports);
  await exports.getState().trimFiles();

  const mediaDirectory = getMediaDirectory(account.initialUser.id);
  for (const fileName of await files.listFileNames(mediaDirectory)) {
    if (!pendingMediaIds.includes(fileName) && !usedIds.includes(fileName)) {
      await files.deletePath(`${mediaDirectory}/${fileName}`);
    }
  }
}

/** Removes every stored value and file of `account` from the phone. */
export async function removeAllData(account: Account, files: FileStorage): Promise<void> {
  const userId = account.initialUser.id;
  const keyPrefix = getAccountStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
  await files.deletePath(getAccountDirectory(userId));
}
