import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../state/queryKeys';
import { revokeQueuedTokens } from '../state/tokenRevocation';
import { useServices, useSession } from './useAppContext';

/** Revokes signed-out sessions on mount, on reconnect and on return to the foreground. */
export function useTokenRevocation(): void {
  const { tokenStorage } = useServices();
  const authApi = useSession((session) => session.authApi);
  useQuery({
    queryKey: queryKeys.tokenRevocation,
    queryFn: async () => {
      await revokeQueuedTokens(tokenStorage, authApi);
      return null;
    },
    staleTime: 0,
    meta: { isPersisted: false },
  });
}
