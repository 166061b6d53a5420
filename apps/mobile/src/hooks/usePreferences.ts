import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { describeError } from '../i18n/describeError';
import type { Preferences } from '../state/deviceStateStore';
import { sendPendingPreferences } from '../state/profile';
import { FAILURE_RETRY_INTERVAL_MS } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { showToast } from '../state/toastStore';
import { useAccount } from './useAppContext';

/** Returns a function that stores a change on the phone, from where `usePreferenceSync` sends it. */
export function useSavePreferences(): (changes: Preferences) => void {
  const { deviceState } = useAccount();
  return (changes) =>
    deviceState.setState((state) => ({
      pendingPreferences: { ...state.pendingPreferences, ...changes },
    }));
}

/** Sends pending preferences at once, on reconnect, on return to the foreground and at an interval. */
export function usePreferenceSync(): void {
  const account = useAccount();
  useQuery({
    queryKey: queryKeys.preferenceSync,
    queryFn: async () => {
      await sendPendingPreferences(account, (error) => showToast(describeError(error), 'error'));
      return null;
    },
    enabled: useStore(account.deviceState, (state) => state.pendingPreferences !== null),
    staleTime: 0,
    refetchInterval: FAILURE_RETRY_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}
