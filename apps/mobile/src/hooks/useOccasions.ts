import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Occasion } from '../api/types';
import type { CalendarDate } from '../i18n/dates';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

/** Only an occasion that has templates has a thumbnail. */
export type OccasionWithTemplates = Occasion & { thumbnailUrl: string };
export type UpcomingFestival = OccasionWithTemplates & { date: CalendarDate };

function filterWithTemplates(occasions: Occasion[]): OccasionWithTemplates[] {
  return occasions.filter(
    (occasion): occasion is OccasionWithTemplates => occasion.thumbnailUrl !== null,
  );
}

/** Keeps the festivals that the language's speakers observe. A cached date can be in the past. */
export function filterUpcoming(occasions: Occasion[], today: CalendarDate): UpcomingFestival[] {
  return filterWithTemplates(occasions).filter(
    (occasion): occasion is UpcomingFestival =>
      occasion.isObserved && occasion.date !== null && occasion.date >= today,
  );
}

function useOccasionQuery<TData>(select: (occasions: Occasion[]) => TData): UseQueryResult<TData> {
  const { api } = useAccount();
  const { language } = useProfile();
  const today = useToday();
  return useQuery({
    // The key omits the date, so that the list of an earlier day is still available offline.
    queryKey: queryKeys.occasions(language),
    queryFn: async () => (await api.listOccasions({ from: today, language })).items,
    select,
  });
}

/** Returns every occasion that has templates: earliest first, and seasons last. */
export function useOccasions(): UseQueryResult<OccasionWithTemplates[]> {
  return useOccasionQuery(filterWithTemplates);
}

/** Returns the festivals of the poster language, earliest first. */
export function useUpcomingFestivals(): UseQueryResult<UpcomingFestival[]> {
  const today = useToday();
  return useOccasionQuery(useCallback((occasions) => filterUpcoming(occasions, today), [today]));
}
