import AsyncStorage from '@react-native-async-storage/async-storage';
import { listMediaIds } from '@toran/design';

import type { FileStorage } from '../services/types';
import type { Account } from './account';
import { createDraftStorage } from './draftStorage';
import { listPendingRecords } from './draftStore';
import { getAccountDirectory, getAccountStorageKey, getMediaDirectory } from './storageKeys';

/** Returns the photos that exist only on this phone, and that a remaining draft may use. */
function listUnsyncedMediaIds({ drafts, deviceState }: Account): string[] {
  const { records, unreadableCount } = drafts.getState();
  const usedIds = listPendingRecords(records).flatMap(({ design }) =>
    listMediaIds(design.layersJson),
  );
  return deviceState
    .getState()
    .pendingMediaIds.filter((mediaId) => unreadableCount > 0 || usedIds.includes(mediaId));
}

/** Removes from the phone what the server also has. Unsynced drafts and their photos stay. */
export async function removeSyncedData(account: Account, files: FileStorage): Promise<void> {
  const userId = account.initialUser.id;
  const pendingMediaIds = listUnsyncedMediaIds(account);
  // Reset first, so that the next sync brings back every draft that is removed below.
  account.deviceState.setState({
    syncCursor: null,
    activeBrandKitId: null,
    pendingMediaIds,
    pendingPreferences: null,
  });
  await account.persistOptions.persister.removeClient();

  const draftStorage = createDraftStorage(userId);
  const syncedRecords = Object.values(account.drafts.getState().records).filter(
    (record) => record.pendingChange === null,
  );
  await Promise.all(syncedRecords.map(({ design }) => draftStorage.removeRecord(design.id)));

  const mediaDirectory = getMediaDirectory(userId);
  for (const fileName of await files.listFileNames(mediaDirectory)) {
    if (!pendingMediaIds.includes(fileName)) {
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
