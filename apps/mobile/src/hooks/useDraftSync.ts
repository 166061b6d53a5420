import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isTransientError } from '../api/apiError';
import { listPendingRecords, type DraftState } from '../state/draftStore';
import { FAILURE_RETRY_INTERVAL_MS } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { showToast } from '../state/toastStore';
import { useAccount } from './useAppContext';

/** Consecutive edits within this interval are sent as one. */
const SYNC_DELAY_MS = 1500;

function getPendingChangesKey({ records }: DraftState): string {
  return listPendingRecords(records)
    .map(({ design, pendingChange }) => `${pendingChange} ${design.id} ${design.updatedAt}`)
    .join();
}

/** Returns the state of the sync. Its `data` has the errors of the drafts that were not sent. */
export function useDraftSyncQuery(): UseQueryResult<unknown[]> {
  const { t } = useTranslation();
  const { syncDrafts } = useAccount();
  return useQuery({
    queryKey: queryKeys.draftSync,
    queryFn: () =>
      syncDrafts(({ kind, title }) => showToast(t(`common.sync.${kind}`, { title }), 'info')),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.status === 'error' || state.data?.some(isTransientError)
        ? FAILURE_RETRY_INTERVAL_MS
        : false,
    meta: { isPersisted: false },
  });
}

/** Syncs the drafts at launch, on reconnect, on return to the foreground and after each change. */
export function useDraftSync(): void {
  const { drafts, queryClient } = useAccount();
  const pendingChangesKey = useStore(drafts, getPendingChangesKey);
  const { refetch } = useDraftSyncQuery();

  useEffect(() => {
    if (pendingChangesKey === '') {
      return undefined;
    }
    const timer = setTimeout(() => {
      // `refetch` alone would join a first sync in progress, which started before this change.
      void queryClient.cancelQueries({ queryKey: queryKeys.draftSync }).then(() => refetch());
    }, SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingChangesKey, queryClient, refetch]);
}
