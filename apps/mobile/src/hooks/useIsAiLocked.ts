import { useCredits } from './useCredits';
import { useProfile } from './useProfile';

/** Returns true for a free user: one without Premium whose balance is known to be 0. */
export function useIsAiLocked(): boolean {
  const { isPremium } = useProfile();
  return useCredits().data?.balance === 0 && !isPremium;
}
