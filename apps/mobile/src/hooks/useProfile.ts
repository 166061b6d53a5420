import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { ProfileInput, User } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

export function useProfile(): User {
  const { api, initialUser } = useAccount();
  return useQuery({ queryKey: queryKeys.profile, queryFn: api.getProfile }).data ?? initialUser;
}

/** Shows the change at once. It is sent when there is a connection, and undone if it is refused. */
export function useUpdateProfile(): UseMutationResult<User, Error, ProfileInput, User> {
  const { api, queryClient } = useAccount();
  const profile = useProfile();
  return useMutation({
    mutationFn: api.updateProfile,
    networkMode: 'online',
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
