import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { hasErrorCode, isTransientError } from '../api/apiError';
import { createAuthApi, type AuthApi } from '../api/authApi';
import { createPublicTransport, createSessionTransport } from '../api/transport';
import type { Session, User } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { Services, SessionTokens } from '../services/types';
import { loadAccount, type Account } from './account';
import { removeAllData, removeSyncedData } from './accountCleanup';
import { SESSION_STORAGE_KEY } from './storageKeys';
import { queueTokenRevocation } from './tokenRevocation';

export type SessionState = {
  /** False until `restoreSession` has read the stored session. */
  isRestored: boolean;
  user: User | null;
  needsOnboarding: boolean;
  /** A request for deletion got no answer. If the session then ends, it was applied. */
  isDeletionUnconfirmed: boolean;
  /** Stored as `isDeletionUnconfirmed`, because the app can be killed before it has finished. */
  isDeleting: boolean;
  account: Account | null;
  authApi: AuthApi;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  finishOnboarding: () => void;
  /** Returns to Sign-in. The account's drafts stay on the phone for its next sign-in. */
  endSession: () => Promise<void>;
  /** Ends the session, also offline. Of the account's data, only what the server may lack stays. */
  signOut: (account: Account) => Promise<void>;
  /** Deletes the account on the server, and then all of its data on the phone. */
  deleteAccount: (account: Account) => Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  const { http, tokenStorage, files, notifications } = services;

  async function openAccount(user: User, tokens: SessionTokens): Promise<Account> {
    const isCurrent = (): boolean => store.getState().account === account;
    const send = createSessionTransport(http, tokens, {
      onTokensRefreshed: async (refreshedTokens) => {
        if (isCurrent()) {
          await tokenStorage.writeTokens(refreshedTokens);
          // A deleted account gets no new tokens.
          store.setState({ isDeletionUnconfirmed: false });
        }
      },
      onSessionExpired: () => {
        if (isCurrent()) {
          closeExpiredAccount(account).catch(reportError);
        }
      },
    });
    const account = await loadAccount(user, send, files);
    return account;
  }

  async function restoreSession(): Promise<void> {
    await store.persist.rehydrate();
    try {
      // Both are required: the iOS keychain keeps tokens after the app has been uninstalled.
      const { user } = store.getState();
      const tokens = user ? await tokenStorage.readTokens() : null;
      if (user && tokens) {
        store.setState({ account: await openAccount(user, tokens) });
      }
    } finally {
      store.setState({ isRestored: true });
    }
  }

  async function startSession({ user, accessToken, refreshToken }: Session): Promise<void> {
    // If this is interrupted, the next launch must not pair these tokens with an earlier user.
    store.setState({ user: null, isDeletionUnconfirmed: false });
    await tokenStorage.writeTokens({ accessToken, refreshToken });
    const account = await openAccount(user, { accessToken, refreshToken });
    store.setState({ user, account, needsOnboarding: user.defaultBrandKitId === null });
  }

  async function endSession(): Promise<void> {
    store.setState({ user: null, account: null });
    await tokenStorage.clearTokens();
    await notifications.replaceReminders([]).catch(reportError);
  }

  async function closeAccount(account: Account, removeData: typeof removeAllData): Promise<void> {
    account.close();
    await removeData(account, files).catch(reportError);
    await endSession();
  }

  function closeExpiredAccount(account: Account): Promise<void> {
    if (store.getState().isDeletionUnconfirmed) {
      return closeAccount(account, removeAllData);
    }
    // A late response would overwrite what the account's next sign-in stores.
    account.close();
    return endSession();
  }

  async function signOut(account: Account): Promise<void> {
    await queueTokenRevocation(tokenStorage);
    await closeAccount(account, removeSyncedData);
  }

  async function requestDeletion(account: Account): Promise<void> {
    const { isDeletionUnconfirmed } = store.getState();
    try {
      await account.api.deleteAccount();
    } catch (error) {
      if (isDeletionUnconfirmed && hasErrorCode(error, 'unauthorized')) {
        // The earlier request was applied, and `onSessionExpired` closes the account.
        return;
      }
      if (isTransientError(error)) {
        store.setState({ isDeletionUnconfirmed: true });
      }
      throw error;
    }
    await closeAccount(account, removeAllData);
  }

  function deleteAccount(account: Account): Promise<void> {
    store.setState({ isDeleting: true });
    return requestDeletion(account).finally(() => store.setState({ isDeleting: false }));
  }

  const store = createStore<SessionState>()(
    persist(
      (set): SessionState => ({
        isRestored: false,
        user: null,
        needsOnboarding: false,
        isDeletionUnconfirmed: false,
        isDeleting: false,
        account: null,
        authApi: createAuthApi(createPublicTransport(http)),
        restoreSession,
        startSession,
        finishOnboarding: () => set({ needsOnboarding: false }),
        endSession,
        signOut,
        deleteAccount,
      }),
      {
        name: SESSION_STORAGE_KEY,
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ user, needsOnboarding, isDeletionUnconfirmed, isDeleting }) => ({
          user,
          needsOnboarding,
          isDeletionUnconfirmed: isDeletionUnconfirmed || isDeleting,
        }),
        skipHydration: true,
      },
    ),
  );
  return store;
}
