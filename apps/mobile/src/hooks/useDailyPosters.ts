import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DailyPoster } from '../api/types';
import { prefetchDailyPosters } from '../state/dailyPosters';
import { queryKeys } from '../state/queryKeys';
import { useAccount, useServices } from './useAppContext';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

/** Returns a poster for the day of the last request and for the next seven, and prefetches them. */
export function useDailyPosters(): UseQueryResult<DailyPoster[]> {
  const account = useAccount();
  const services = useServices();
  const { language, categoryId } = useProfile();
  const today = useToday();
  const filter = { language, categoryId: categoryId ?? undefined };
  const query = useQuery({
    // The key omits the date, so that the list of an earlier day is still available offline.
    queryKey: queryKeys.dailyPosters(filter),
    queryFn: async () => (await account.api.listDailyPosters({ ...filter, from: today })).items,
  });
  const posters = query.data ?? [];
  // As a query, an interrupted prefetch resumes on reconnect and on return to the foreground.
  useQuery({
    queryKey: queryKeys.dailyPosterFiles(posters.map(({ template }) => template.previewUrl)),
    queryFn: () => prefetchDailyPosters(account, services, posters).then(() => null),
    enabled: posters.length > 0,
    meta: { isPersisted: false },
  });
  return query;
}
