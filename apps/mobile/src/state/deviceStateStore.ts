import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ProfileInput } from '../api/types';
import { reportError } from '../services/crashReporting';
import { INITIAL_AI_STATE, type AiDeviceState } from './aiForm';
import { NO_REMINDERS, type ReminderSettings } from './reminders';
import { throwStorageError } from './storageError';
import { getAccountStorageKey } from './storageKeys';
import type { SyncConflict } from './sync/conflicts';

/** The fields of the profile that can be changed without a connection. */
export type Preferences = Pick<ProfileInput, 'language' | 'categoryId' | 'defaultBrandKitId'>;

/** `contentHash` identifies the design and the brand kit that were sent for rendering. */
export type PendingRender = { idempotencyKey: string; contentHash: string };

/** What this phone remembers about an account, besides its records and its query cache. */
export type DeviceState = AiDeviceState & {
  /** Null selects the account's default kit. */
  activeBrandKitId: string | null;
  /** Photos, logos and exported posters that exist only on this phone. */
  pendingMediaIds: string[];
  /** Changes that the server has yet to receive. */
  pendingPreferences: Preferences | null;
  /** The design id of each unlock whose result is unknown, by template id. */
  pendingUnlocks: Record<string, string>;
  /** The render requests whose result is unknown, by design id and quality. */
  pendingRenders: Record<string, PendingRender>;
  /** The position after the last design change received from the server. */
  syncCursor: string | null;
  /** The position after the last export change received from the server. */
  exportCursor: string | null;
  /** False until the server's list has arrived, so that "no kits" is not yet known. */
  hasBrandKitList: boolean;
  /** The unreadable records for which the server's versions have been requested again. */
  refetchedIds: string[];
  /** The conflicts that the user has yet to dismiss. */
  conflicts: SyncConflict[];
  /** The stored value was unreadable, and the user has yet to dismiss that. */
  wasReset: boolean;
  reminderSettings: ReminderSettings;
};

const INITIAL_STATE: DeviceState = {
  ...INITIAL_AI_STATE,
  activeBrandKitId: null,
  pendingMediaIds: [],
  pendingPreferences: null,
  pendingUnlocks: {},
  pendingRenders: {},
  syncCursor: null,
  exportCursor: null,
  hasBrandKitList: false,
  refetchedIds: [],
  conflicts: [],
  wasReset: false,
  reminderSettings: NO_REMINDERS,
};

/** Throws if `stored` has a field of the wrong type. */
function mergeStoredState(stored: unknown, initialState: DeviceState): DeviceState {
  const state = { ...initialState, ...(stored as Partial<DeviceState>) };
  const lists = [state.pendingMediaIds, state.refetchedIds, state.conflicts];
  if (
    !lists.every(Array.isArray) ||
    !state.pendingUnlocks ||
    !state.pendingRenders ||
    !state.reminderSettings?.overrides ||
    !state.pendingAiRequests
  ) {
    throw new Error('The stored device state has a field of the wrong type');
  }
  return state;
}

/** `setState` returns a promise that rejects with a `StorageError` if the state was not stored. */
export async function loadDeviceStateStore(userId: string): Promise<StoreApi<DeviceState>> {
  const store = createStore<DeviceState>()(
    persist(() => INITIAL_STATE, {
      name: getAccountStorageKey(userId, 'deviceState'),
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => AsyncStorage.setItem(key, value).catch(throwStorageError),
        removeItem: (key) => AsyncStorage.removeItem(key),
      })),
      merge: mergeStoredState,
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  if (!store.persist.hasHydrated()) {
    await updateDeviceState(store, { wasReset: true });
  }
  return store;
}

/** For a change that is still useful in memory when it cannot be stored. Never rejects. */
export async function updateDeviceState(
  store: StoreApi<DeviceState>,
  changes: Partial<DeviceState>,
): Promise<void> {
  try {
    await store.setState(changes);
  } catch (error) {
    reportError(error);
  }
}
