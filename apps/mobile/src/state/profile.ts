import type { QueryClient } from '@tanstack/react-query';

import type { User } from '../api/types';
import { queryKeys } from './queryKeys';

/** Cancels a profile request in progress, because its response would predate `user`. */
export async function applyProfile(queryClient: QueryClient, user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.profile });
  queryClient.setQueryData(queryKeys.profile, user);
}

/** A stored profile can say `isPremium` after the subscription has ended. */
export function hasPremium({ isPremium, premiumUntil }: User): boolean {
  return isPremium && premiumUntil !== null && Date.parse(premiumUntil) > Date.now();
}
