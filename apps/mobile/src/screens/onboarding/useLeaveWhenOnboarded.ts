import { useEffect } from 'react';

import { useSession } from '../../hooks/useAppContext';
import { useProfile } from '../../hooks/useProfile';

/** Leaves onboarding if the account has a kit, as when another phone has made one. */
export function useLeaveWhenOnboarded(): void {
  const finishOnboarding = useSession((session) => session.finishOnboarding);
  const hasBrandKit = useProfile().defaultBrandKitId !== null;

  useEffect(() => {
    if (hasBrandKit) {
      finishOnboarding();
    }
  }, [hasBrandKit, finishOnboarding]);
}
