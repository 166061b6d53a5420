import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export type Paging = {
  /** The next page failed or waits for a connection. */
  hasPageFailed: boolean;
  /** The first or the next page is loading, or loads when the list reaches its end. */
  isPageExpected: boolean;
  loadNextPage: () => void;
};

export function listPageItems<TItem>({ pages }: InfiniteData<{ items: TItem[] }>): TItem[] {
  return pages.flatMap((page) => page.items);
}

export function getPaging(query: UseInfiniteQueryResult): Paging {
  const { isPending, isPaused, hasNextPage, isFetchingNextPage } = query;
  const hasPageFailed =
    hasNextPage && !isFetchingNextPage && (isPaused || query.isFetchNextPageError);
  return {
    hasPageFailed,
    isPageExpected: isPending || (hasNextPage && !hasPageFailed),
    loadNextPage: () => {
      if (hasNextPage && !isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
  };
}
