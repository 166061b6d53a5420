import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { TemplateFilter, TemplatePage, TemplateSummary } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';
import { useProfile } from './useProfile';

function flattenPages({ pages }: InfiniteData<TemplatePage>): TemplateSummary[] {
  return pages.flatMap((page) => page.items);
}

/** Returns the templates loaded so far, in the poster language unless `filter` names another. */
export function useTemplates(filter: TemplateFilter): UseInfiniteQueryResult<TemplateSummary[]> {
  const { api } = useAccount();
  const { language } = useProfile();
  const fullFilter = { language, ...filter };
  return useInfiniteQuery({
    queryKey: queryKeys.templates(fullFilter),
    queryFn: ({ pageParam }) => api.listTemplates(fullFilter, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
