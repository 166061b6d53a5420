import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { ProfileInput, User } from '../api/types';
import { shouldRetry } from '../state/queryClient';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

export function useProfile(): User {
  const { api, initialUser } = useAccount();
  return useQuery({ queryKey: queryKeys.profile, queryFn: api.getProfile }).data ?? initialUser;
}

/**
 * Shows the change at once, and undoes it if it fails. Offline, it waits for a connection when
 * `networkMode` is 'online', and fails when it is 'always'.
 */
export function useUpdateProfile(
  networkMode: 'online' | 'always' = 'online',
): UseMutationResult<User, Error, ProfileInput, User> {
  const { api, queryClient } = useAccount();
  const profile = useProfile();
  return useMutation({
    mutationFn: api.updateProfile,
    networkMode,
    retry: shouldRetry,
    scope: { id: 'profile' },
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, { ...profile, ...changes });
      return profile;
    },
    onError: (_error, _changes, previousProfile) => {
      queryClient.setQueryData(queryKeys.profile, previousProfile);
    },
  });
}
