import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ProfileInput } from '../api/types';
import { getAccountStorageKey } from './storageKeys';

/** The fields of the profile that can be changed without a connection. */
export type Preferences = Pick<ProfileInput, 'language' | 'categoryId'>;

/** What this phone remembers about an account, besides its drafts and its query cache. */
export type DeviceState = {
  /** Null selects the account's default kit. */
  activeBrandKitId: string | null;
  /** Photos and logos that exist only on this phone. */
  pendingMediaIds: string[];
  /** Changes that the server has yet to receive. */
  pendingPreferences: Preferences | null;
  /** The design id of each unlock whose result is unknown, by template id. */
  pendingUnlocks: Record<string, string>;
  /** The position after the last design change received from the server. */
  syncCursor: string | null;
};

export async function loadDeviceStateStore(userId: string): Promise<StoreApi<DeviceState>> {
  const store = createStore<DeviceState>()(
    persist(
      (): DeviceState => ({
        activeBrandKitId: null,
        pendingMediaIds: [],
        pendingPreferences: null,
        pendingUnlocks: {},
        syncCursor: null,
      }),
      {
        name: getAccountStorageKey(userId, 'deviceState'),
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}
