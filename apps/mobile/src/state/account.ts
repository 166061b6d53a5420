import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { createAccountApi, type AccountApi } from '../api/accountApi';
import type { SendRequest } from '../api/transport';
import type { User } from '../api/types';
import type { FileStorage } from '../services/types';
import { loadDeviceStateStore, type DeviceState } from './deviceStateStore';
import { createDraftStorage } from './draftStorage';
import { loadDraftStore, type DraftStore } from './draftStore';
import { createDraftSync, type SyncDrafts } from './draftSync';
import { createImageFiles, type ImageFiles } from './imageFiles';
import { createPersistOptions, createQueryClient } from './queryClient';

/** Everything that belongs to one sign-in. Nothing in it is shared with the next account. */
export type Account = {
  /** The profile at the time of sign-in; `useProfile` has the current one. */
  initialUser: User;
  api: AccountApi;
  queryClient: QueryClient;
  persistOptions: ReturnType<typeof createPersistOptions>;
  deviceState: StoreApi<DeviceState>;
  drafts: DraftStore;
  imageFiles: ImageFiles;
  syncDrafts: SyncDrafts;
  /** Aborts every request and stops storing the query cache, so that removed data stays removed. */
  close: () => void;
};

export async function loadAccount(
  user: User,
  send: SendRequest,
  files: FileStorage,
): Promise<Account> {
  const lifetime = new AbortController();
  const api = createAccountApi((config) => send({ ...config, signal: lifetime.signal }));
  const [deviceState, drafts] = await Promise.all([
    loadDeviceStateStore(user.id),
    loadDraftStore(createDraftStorage(user.id)),
  ]);
  const imageFiles = createImageFiles({ userId: user.id, api, files, deviceState });
  return {
    initialUser: user,
    api,
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(user.id, lifetime.signal),
    deviceState,
    drafts,
    imageFiles,
    syncDrafts: createDraftSync({ api, drafts, deviceState, imageFiles }),
    close: () => lifetime.abort(),
  };
}
