import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Occasion } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

/** Only an occasion that has templates has a thumbnail. */
export type OccasionWithTemplates = Occasion & { date: string; thumbnailUrl: string };

function hasTemplates(occasion: Occasion): occasion is OccasionWithTemplates {
  return occasion.isObserved && occasion.date !== null && occasion.thumbnailUrl !== null;
}

/** Returns the upcoming occasions that have templates in the poster language, earliest first. */
export function useOccasions(): UseQueryResult<OccasionWithTemplates[]> {
  const { api } = useAccount();
  const { language } = useProfile();
  const today = useToday();
  return useQuery({
    // The key omits the date, so that the list of an earlier day is still available offline.
    queryKey: queryKeys.occasions(language),
    queryFn: async () => (await api.listOccasions({ from: today, language })).items,
    select: useCallback(
      (occasions: Occasion[]) => occasions.filter(hasTemplates).filter(({ date }) => date >= today),
      [today],
    ),
  });
}
