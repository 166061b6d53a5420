import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { BrandKitInput, ProfileInput } from '../../api/types';
import { useAccount, useSession } from '../../hooks/useAppContext';
import { useSaveBrandKit } from '../../hooks/useBrandKits';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { queryKeys } from '../../state/queryKeys';

/** `brandKit` is null when its step was skipped. */
type OnboardingResult = { choices: ProfileInput; brandKit: BrandKitInput | null };

/** Leaves onboarding only once the server has everything. Both writes are safe to repeat. */
export function useCompleteOnboarding(): UseMutationResult<void, Error, OnboardingResult> {
  const finishOnboarding = useSession((session) => session.finishOnboarding);
  const updateProfile = useUpdateProfile();
  const saveBrandKit = useSaveBrandKit();
  return useMutation({
    mutationFn: async ({ choices, brandKit }) => {
      // The profile is saved first, because an account with a kit is not onboarded again.
      await updateProfile.mutateAsync(choices);
      if (brandKit) {
        await saveBrandKit.mutateAsync(brandKit);
      }
    },
    onSuccess: finishOnboarding,
  });
}

/** Leaves onboarding if the account has a kit, as after a save whose response was lost. */
export function useLeaveWhenOnboarded(): void {
  const { queryClient } = useAccount();
  const finishOnboarding = useSession((session) => session.finishOnboarding);
  const hasBrandKit = useProfile().defaultBrandKitId !== null;

  // The cached profile can predate that save.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
  }, [queryClient]);

  useEffect(() => {
    if (hasBrandKit) {
      finishOnboarding();
    }
  }, [hasBrandKit, finishOnboarding]);
}
