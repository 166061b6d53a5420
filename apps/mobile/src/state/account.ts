import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { createAccountApi, type AccountApi } from '../api/accountApi';
import type { SendRequest } from '../api/transport';
import type { User } from '../api/types';
import { i18n } from '../i18n';
import { reportError } from '../services/crashReporting';
import type { FileStorage } from '../services/types';
import { migrateCachedBrandKits } from './brandKitMigration';
import { loadBrandKitStore, type BrandKitStore } from './brandKitStore';
import { loadDeviceStateStore, updateDeviceState, type DeviceState } from './deviceStateStore';
import { createDraftStorage } from './draftStorage';
import { loadDraftStore, type DraftStore } from './draftStore';
import { loadExportStore, type ExportStore } from './exportStore';
import { createImageFiles, type ImageFiles } from './imageFiles';
import { createMediaUploads } from './mediaUploads';
import { createOfflineImages, type OfflineImages } from './offlineImages';
import { createPersistOptions, createQueryClient } from './queryClient';
import type { SyncConflict } from './sync/conflicts';
import { createSync, type Sync } from './sync/createSync';
import { createTemplateCache, type TemplateCache } from './templateCache';
import { showToast } from './toastStore';

/** Everything that belongs to one sign-in. Nothing in it is shared with the next account. */
export type Account = {
  /** The profile at the time of sign-in; `useProfile` has the current one. */
  initialUser: User;
  api: AccountApi;
  queryClient: QueryClient;
  persistOptions: ReturnType<typeof createPersistOptions>;
  deviceState: StoreApi<DeviceState>;
  brandKits: BrandKitStore;
  drafts: DraftStore;
  exports: ExportStore;
  templates: TemplateCache;
  imageFiles: ImageFiles;
  offlineImages: OfflineImages;
  sync: Sync;
  /** Aborts every request and stops storing the query cache, so that removed data stays removed. */
  close: () => void;
};

/** Makes the next pull start from the beginning, once for each record that became unreadable. */
async function refetchUnreadableRecords({ deviceState, drafts, exports }: Account): Promise<void> {
  const unreadableIds = [drafts, exports].flatMap((store) => store.getState().unreadableIds);
  const { refetchedIds } = deviceState.getState();
  if (unreadableIds.some((id) => !refetchedIds.includes(id))) {
    await updateDeviceState(deviceState, {
      refetchedIds: unreadableIds,
      syncCursor: null,
      exportCursor: null,
    });
  } else if (unreadableIds.length < refetchedIds.length) {
    // A restored record can become unreadable again.
    await updateDeviceState(deviceState, { refetchedIds: unreadableIds });
  }
}

export async function loadAccount(
  user: User,
  send: SendRequest,
  files: FileStorage,
): Promise<Account> {
  const userId = user.id;
  const abortController = new AbortController();
  const { signal } = abortController;
  const api = createAccountApi((config) => send({ ...config, signal }));
  const deviceState = await loadDeviceStateStore(userId);

  function reportConflict(conflict: SyncConflict): void {
    const { recordKind, outcome, title } = conflict;
    showToast(i18n.t(`sync.conflict.${recordKind}.${outcome}`, { title }), 'info');
    const conflicts = [...deviceState.getState().conflicts, conflict];
    void updateDeviceState(deviceState, { conflicts });
  }

  const [brandKits, drafts] = await Promise.all([
    loadBrandKitStore(userId, reportConflict),
    loadDraftStore(createDraftStorage(userId), reportConflict),
  ]);
  const mediaUploads = createMediaUploads(api, files, deviceState);
  const parts = {
    api,
    queryClient: createQueryClient(),
    deviceState,
    brandKits,
    drafts,
    exports: await loadExportStore({ userId, api, files, drafts, mediaUploads }),
    templates: createTemplateCache(userId),
    imageFiles: createImageFiles({ userId, api, files, mediaUploads }),
  };
  const dependencies = { ...parts, userId, signal, files, mediaUploads, reportConflict };
  const account = {
    ...parts,
    initialUser: user,
    persistOptions: createPersistOptions(userId, signal),
    offlineImages: createOfflineImages(dependencies),
    sync: createSync(dependencies),
    close: () => abortController.abort(),
  };
  await migrateCachedBrandKits(account).catch(reportError);
  await refetchUnreadableRecords(account);
  return account;
}
