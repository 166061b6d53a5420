import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '../api/apiError';
import type { User } from '../api/types';
import type { Account } from './account';
import { queryKeys } from './queryKeys';

/** Cancels a profile request in progress, because its response would predate `user`. */
export async function applyProfile(queryClient: QueryClient, user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.profile });
  queryClient.setQueryData(queryKeys.profile, user);
}

/** A refusal drops the preferences. Any other failure rejects, and leaves them pending. */
export async function sendPendingPreferences(
  { api, deviceState, queryClient }: Account,
  onRefusal: (error: unknown) => void,
): Promise<void> {
  let preferences = deviceState.getState().pendingPreferences;
  while (preferences !== null) {
    try {
      await applyProfile(queryClient, await api.updateProfile(preferences));
    } catch (error) {
      if (isTransientError(error) || hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      onRefusal(error);
    }
    // A change that was made during the request stays pending, and is sent next.
    if (deviceState.getState().pendingPreferences === preferences) {
      deviceState.setState({ pendingPreferences: null });
    }
    preferences = deviceState.getState().pendingPreferences;
  }
}
