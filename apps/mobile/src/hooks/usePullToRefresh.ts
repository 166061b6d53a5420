import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

export type PullToRefreshProps = { refreshing: boolean; onRefresh: () => void };

/** Returns list props whose spinner shows during a pull only, not during a background refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  // A refetch that is paused offline settles only on reconnect.
  return { refreshing: useIsOnline() && isRefreshing, onRefresh: handleRefresh };
}
