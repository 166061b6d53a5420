import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { hasErrorCode } from '../api/apiError';
import type { Export } from '../api/types';
import { i18n } from '../i18n';
import type { Account } from '../state/account';
import { isExportFinished, type ExportState } from '../state/exportStore';
import { queryKeys } from '../state/queryKeys';
import { listVisibleRecords } from '../state/records/recordStore';
import { showToast } from '../state/toastStore';
import { useAccount } from './useAppContext';

const POLL_INTERVAL_MS = 1000;
const FAILURE_POLL_INTERVAL_MS = 5000;

/** The exports that an open sheet shows, whose end needs no toast. */
const displayedIds = new Set<string>();

function listActiveIds({ records }: Pick<ExportState, 'records'>): string[] {
  return listVisibleRecords(records)
    .filter(({ item }) => !isExportFinished(item))
    .map(({ item }) => item.id);
}

async function pollRender({ api, exports }: Account, id: string): Promise<null> {
  try {
    const item = await api.getExport(id);
    const stored = exports.getState().records[id]?.item;
    if (stored && (stored.status !== item.status || stored.progress !== item.progress)) {
      await exports.getState().putExport(item);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    await exports.getState().removeRecord(id);
  }
  return null;
}

/** `item` is undefined once the server has deleted the export. */
function reportRenderEnd({ queryClient }: Account, item: Export | undefined): void {
  if (item?.status !== 'ready') {
    // A render that failed or was deleted is refunded.
    void queryClient.invalidateQueries({ queryKey: queryKeys.credits });
  }
  if (item && !displayedIds.has(item.id)) {
    const isReady = item.status === 'ready';
    showToast(
      i18n.t(isReady ? 'export.render.readyToast' : 'export.render.failedToast'),
      isReady ? 'success' : 'error',
    );
  }
}

/** Follows every queued or rendering export while the app is online and in the foreground. */
export function useRenderPolling(): void {
  const account = useAccount();
  const activeIds = useStore(account.exports, useShallow(listActiveIds));

  useQueries({
    queries: activeIds.map((id) => ({
      queryKey: queryKeys.render(id),
      queryFn: () => pollRender(account, id),
      refetchInterval: ({ state }: { state: { error: Error | null } }) =>
        state.error ? FAILURE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
      // The first poll also waits, because the stored export has usually just arrived.
      initialData: null,
      staleTime: POLL_INTERVAL_MS,
      retry: false,
      gcTime: 0,
      meta: { isPersisted: false },
    })),
  });

  // A sync can also bring the end of a render.
  useEffect(
    () =>
      account.exports.subscribe(({ records }, previous) => {
        for (const [id, { item: previousItem }] of Object.entries(previous.records)) {
          const item = records[id]?.item;
          if (!isExportFinished(previousItem) && (!item || isExportFinished(item))) {
            reportRenderEnd(account, item);
          }
        }
      }),
    [account],
  );
}

/** While the caller is mounted, the end of the render `exportId` shows no toast. */
export function useRenderToastSuppression(exportId: string): void {
  useEffect(() => {
    displayedIds.add(exportId);
    return () => void displayedIds.delete(exportId);
  }, [exportId]);
}
