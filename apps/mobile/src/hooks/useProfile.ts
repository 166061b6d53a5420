import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ProfileInput, User } from '../api/types';
import { applyProfile } from '../state/profile';
import { shouldRetry } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

/** Includes the preferences that the server has yet to receive. */
export function useProfile(): User {
  const { api, deviceState, initialUser } = useAccount();
  const user =
    useQuery({ queryKey: queryKeys.profile, queryFn: api.getProfile }).data ?? initialUser;
  const pendingPreferences = useStore(deviceState, (state) => state.pendingPreferences);
  return useMemo(() => ({ ...user, ...pendingPreferences }), [user, pendingPreferences]);
}

/** Needs a connection. Shows the change at once, and undoes it if it fails. */
export function useUpdateProfile(): UseMutationResult<User, Error, ProfileInput, User> {
  const { api, queryClient } = useAccount();
  const profile = useProfile();
  return useMutation({
    mutationFn: api.updateProfile,
    retry: shouldRetry,
    scope: { id: 'profile' },
    onMutate: async (changes) => {
      await applyProfile(queryClient, { ...profile, ...changes });
      return profile;
    },
    onError: (_error, _changes, previousProfile) => {
      queryClient.setQueryData(queryKeys.profile, previousProfile);
    },
  });
}
