import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';

import { AccountContext } from '../hooks/useAppContext';
import { useUnfinishedPurchases } from '../hooks/usePurchases';
import { useRenderPolling } from '../hooks/useRenderPolling';
import { useBackgroundSync } from '../hooks/useSync';
import type { Account } from '../state/account';

function BackgroundTasks(): null {
  useBackgroundSync();
  useUnfinishedPurchases();
  useRenderPolling();
  return null;
}

type RestoredContentProps = { children: ReactNode };

/** Waits for the stored query cache, so that no screen flashes an empty state at launch. */
function RestoredContent({ children }: RestoredContentProps) {
  return useIsRestoring() ? null : children;
}

type AccountProviderProps = { account: Account; children: ReactNode };

export function AccountProvider({ account, children }: AccountProviderProps) {
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={account.queryClient}
        persistOptions={account.persistOptions}
      >
        <RestoredContent>
          <BackgroundTasks />
          {children}
        </RestoredContent>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
