import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { User } from '../api/types';
import { resolveDefaultBrandKitId } from '../state/brandKitStore';
import { hasPremium } from '../state/profile';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

/** Includes the changes that the server has yet to receive, and the expiry of Premium. */
export function useProfile(): User {
  const { api, brandKits, deviceState, initialUser } = useAccount();
  const user =
    useQuery({ queryKey: queryKeys.profile, queryFn: api.getProfile }).data ?? initialUser;
  const pendingPreferences = useStore(deviceState, (state) => state.pendingPreferences);
  const hasBrandKitList = useStore(deviceState, (state) => state.hasBrandKitList);
  const chosenId = pendingPreferences?.defaultBrandKitId ?? user.defaultBrandKitId;
  const resolvedId = useStore(brandKits, (state) => resolveDefaultBrandKitId(state, chosenId));
  const defaultBrandKitId = hasBrandKitList ? resolvedId : (chosenId ?? resolvedId);
  const isPremium = hasPremium(user);
  return useMemo(
    () => ({ ...user, ...pendingPreferences, defaultBrandKitId, isPremium }),
    [user, pendingPreferences, defaultBrandKitId, isPremium],
  );
}
