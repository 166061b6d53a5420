import { useFocusEffect } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { reportError } from '../services/crashReporting';
import { trimPreviews } from '../state/previewFiles';
import { listPendingRecords } from '../state/records/recordStore';
import { startSyncSchedule } from '../state/sync/syncSchedule';
import { useAccount, useServices } from './useAppContext';
import { useIsOnline } from './useIsOnline';

/** Listing the stored images can wait until the first screen has loaded. */
const TRIM_DELAY_MS = 10_000;

/** Synced data in the shape of a query, which `LoadFailure` and `hasLoadFailed` take. */
export type SyncQuery<TData> = {
  data: TData | undefined;
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<void>;
};

/** Keeps the account in sync, and trims its stored images once a launch. */
export function useBackgroundSync(): void {
  const account = useAccount();
  const { files } = useServices();

  useEffect(() => startSyncSchedule(account), [account]);

  useEffect(() => {
    const timer = setTimeout(() => {
      const cachedLists = account.queryClient.getQueriesData({}).map(([, data]) => data);
      trimPreviews(files, cachedLists).catch(reportError);
      account.offlineImages.trimUnneeded().catch(reportError);
    }, TRIM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account, files]);
}

/** Receives the changes of other phones whenever the calling screen is shown. */
export function useSyncOnFocus(): void {
  const { sync } = useAccount();
  useFocusEffect(
    useCallback(() => {
      if (onlineManager.isOnline()) {
        void sync.run({ pullsAlways: true, retriesAll: false });
      }
    }, [sync]),
  );
}

/** Pass undefined as `data` until its first sync. The sync's state is followed only until then. */
export function useSyncQuery<TData>(data: TData | undefined): SyncQuery<TData> {
  const { sync } = useAccount();
  const isLoading = data === undefined;
  const error = useStore(sync.status, (status) => isLoading && status.runFailure?.error);
  const isFetching = useStore(sync.status, (status) => isLoading && status.isSyncing);
  const isPaused = !useIsOnline();
  return {
    data,
    error: error instanceof Error ? error : null,
    isPaused,
    isFetching,
    refetch: sync.syncNow,
  };
}

/** Returns the number of kits, designs and exports with a change that the server does not have. */
export function usePendingChangeCount(): number {
  const { brandKits, drafts, exports } = useAccount();
  return (
    useStore(brandKits, ({ records }) => listPendingRecords(records).length) +
    useStore(drafts, ({ records }) => listPendingRecords(records).length) +
    useStore(exports, ({ records }) => listPendingRecords(records).length)
  );
}
