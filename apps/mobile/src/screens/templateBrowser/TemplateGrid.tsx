import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TemplateFilter, TemplateSummary } from '../../api/types';
import { TemplateCard } from '../../components/catalog/TemplateCard';
import { InlineLoadFailure } from '../../components/structure/InlineLoadFailure';
import { CardGrid } from '../../components/structure/CardGrid';
import { Skeleton } from '../../components/structure/Skeleton';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { TemplateResults } from '../../hooks/useTemplates';
import { getPaging } from '../../state/paging';
import { spacing } from '../../theme/tokens';
import { ResultSummary } from './ResultSummary';

type SkeletonItem = { id: string; type: 'skeleton'; aspectRatio: number };
type GridItem = TemplateSummary | SkeletonItem;

/** Skeletons are list items, so that they continue each column where it ends. */
const SKELETON_ITEMS = [4 / 5, 1, 1, 4 / 5, 4 / 5, 4 / 5].map(
  (aspectRatio, index): SkeletonItem => ({
    id: `skeleton-${index}`,
    type: 'skeleton',
    aspectRatio,
  }),
);

type TemplateGridProps = {
  /** The grid returns to its top when this changes. */
  filter: TemplateFilter;
  templates: UseInfiniteQueryResult<TemplateResults>;
};

export function TemplateGrid({ filter, templates }: TemplateGridProps) {
  const { data, isPaused, isPlaceholderData } = templates;
  const items = data?.items ?? [];
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const brandKit = useActiveBrandKit();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(templates.refetch);
  const { hasPageFailed, isPageExpected, loadNextPage } = getPaging(templates);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <CardGrid<GridItem>
      {...pullToRefresh}
      ref={listRef}
      testID="template-grid"
      masonry
      optimizeItemArrangement
      data={isPageExpected || items.length === 0 ? [...items, ...SKELETON_ITEMS] : items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderCard={(item, width) =>
        item.type === 'skeleton' ? (
          <Skeleton style={{ width, aspectRatio: item.aspectRatio }} />
        ) : (
          <TemplateCard template={item} brand={brandKit} width={width} />
        )
      }
      bottomInset={insets.bottom + spacing.screenInset}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<ResultSummary results={data} isOutdated={isPlaceholderData} />}
      ListFooterComponent={
        hasPageFailed ? (
          <View style={{ padding: spacing.cardGap / 2 }}>
            <InlineLoadFailure subject="templates" isOffline={isPaused} onRetry={loadNextPage} />
          </View>
        ) : null
      }
      onEndReached={hasPageFailed ? undefined : loadNextPage}
      onEndReachedThreshold={2}
    />
  );
}
