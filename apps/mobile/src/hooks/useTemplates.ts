import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { AccountApi } from '../api/accountApi';
import type { TemplateFilter, TemplatePage, TemplateSummary } from '../api/types';
import { listPageItems } from '../state/paging';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';
import { GENERAL_CATEGORY_ID } from './useCategories';
import { useProfile } from './useProfile';

type ResultPage = TemplatePage & { isFallback?: boolean };
type NextPage = { cursor: string; isFallback?: boolean } | null;

export type TemplateResults = {
  items: TemplateSummary[];
  totalCount: number;
  /** The filter's category had no match, so `items` belong to the general category. */
  isFallback: boolean;
};

const RESULTS_GC_TIME_MS = 120_000;

/** Adds the poster language, unless `filter` names another. */
function useFullFilter(filter: TemplateFilter): TemplateFilter {
  const { language } = useProfile();
  return { ...filter, language: filter.language ?? language };
}

/** Returns the first page, which is persisted for use offline. */
export function useTemplateRow(
  filter: TemplateFilter,
  isEnabled = true,
): UseInfiniteQueryResult<TemplateSummary[]> {
  const { api } = useAccount();
  const fullFilter = useFullFilter(filter);
  // The persisted cache limits the number of paged lists, so a row is stored as one.
  return useInfiniteQuery({
    queryKey: queryKeys.templates(fullFilter),
    queryFn: () => api.listTemplates(fullFilter),
    initialPageParam: null,
    getNextPageParam: () => null,
    select: listPageItems,
    enabled: isEnabled,
  });
}

/** Festival, greeting and hiring templates suit any business, so they are in the general category. */
function canFallBack({ categoryId, occasionId, contentType, query }: TemplateFilter): boolean {
  const isBusinessCategory = categoryId !== undefined && categoryId !== GENERAL_CATEGORY_ID;
  return isBusinessCategory && Boolean(occasionId ?? contentType ?? query);
}

async function fetchResultPage(
  api: AccountApi,
  filter: TemplateFilter,
  nextPage: NextPage,
): Promise<ResultPage> {
  if (!nextPage?.isFallback) {
    const page = await api.listTemplates(filter, nextPage?.cursor);
    if (page.totalCount > 0 || !canFallBack(filter)) {
      return page;
    }
  }
  const generalFilter = { ...filter, categoryId: GENERAL_CATEGORY_ID };
  return { ...(await api.listTemplates(generalFilter, nextPage?.cursor)), isFallback: true };
}

function combinePages(data: InfiniteData<ResultPage>): TemplateResults {
  const { totalCount = 0, isFallback = false } = data.pages[0] ?? {};
  return { items: listPageItems(data), totalCount, isFallback };
}

/**
 * Returns the pages loaded so far, and those of the previous filter until the first one arrives.
 * Results are not persisted and expire when unused, so that they never displace Home's rows.
 */
export function useTemplateResults(
  filter: TemplateFilter,
): UseInfiniteQueryResult<TemplateResults> {
  const { api, queryClient } = useAccount();
  const fullFilter = useFullFilter(filter);
  const rowState = queryClient.getQueryState<InfiniteData<ResultPage, NextPage>>(
    queryKeys.templates(fullFilter),
  );
  return useInfiniteQuery({
    queryKey: queryKeys.templateResults(fullFilter),
    queryFn: ({ pageParam }) => fetchResultPage(api, fullFilter, pageParam),
    initialPageParam: null as NextPage,
    getNextPageParam: ({ nextCursor, isFallback }): NextPage =>
      nextCursor === null ? null : { cursor: nextCursor, isFallback },
    select: combinePages,
    // "See all" starts from its row's page, also offline.
    initialData: rowState?.data,
    initialDataUpdatedAt: rowState?.dataUpdatedAt,
    placeholderData: keepPreviousData,
    gcTime: RESULTS_GC_TIME_MS,
    meta: { isPersisted: false },
  });
}
