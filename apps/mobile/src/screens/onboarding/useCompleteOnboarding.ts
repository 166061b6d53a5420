import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BrandKitInput, ProfileInput } from '../../api/types';
import { useSession } from '../../hooks/useAppContext';
import { useSaveBrandKit } from '../../hooks/useBrandKits';
import { useUpdateProfile } from '../../hooks/useProfile';

/** `brandKit` is null when its step was skipped. */
type OnboardingResult = { choices: ProfileInput; brandKit: BrandKitInput | null };

/** Leaves onboarding only once the server has everything. Both writes are safe to repeat. */
export function useCompleteOnboarding(): UseMutationResult<void, Error, OnboardingResult> {
  const finishOnboarding = useSession((session) => session.finishOnboarding);
  const updateProfile = useUpdateProfile('always');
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
