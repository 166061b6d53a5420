import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BrandKitInput } from '../../api/types';
import { useAccount, useSession } from '../../hooks/useAppContext';
import { useSavePreferences } from '../../hooks/usePreferences';
import type { Preferences } from '../../state/deviceStateStore';

/** `brandKit` is null when its step was skipped. */
type OnboardingResult = { choices: Preferences; brandKit: BrandKitInput | null };

/** Stores the choices and the kit on the phone, from where the sync sends them. */
export function useCompleteOnboarding(): UseMutationResult<void, Error, OnboardingResult> {
  const finishOnboarding = useSession((session) => session.finishOnboarding);
  const { brandKits } = useAccount();
  const savePreferences = useSavePreferences();
  return useMutation({
    mutationFn: async ({ choices, brandKit }) => {
      // The choices are saved first, because an account with a kit is not onboarded again.
      savePreferences(choices);
      if (brandKit) {
        await brandKits.getState().saveBrandKit(brandKit);
      }
    },
    onSuccess: finishOnboarding,
  });
}
