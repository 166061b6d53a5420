import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'react-native';

import type { TemplateSummary } from '../../api/types';
import { TemplateCard } from '../../components/catalog/TemplateCard';
import { InlineLoadFailure } from '../../components/structure/InlineLoadFailure';
import { CardGrid } from '../../components/structure/CardGrid';
import { Skeleton } from '../../components/structure/Skeleton';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getPaging } from '../../state/paging';
import { spacing } from '../../theme/tokens';

type SkeletonItem = { id: string; type: 'skeleton'; aspectRatio: number };

/** Skeletons are list items, so that they continue each column where it ends. */
const SKELETON_ITEMS = [4 / 5, 1, 1, 4 / 5, 4 / 5, 4 / 5].map(
  (aspectRatio, index): SkeletonItem => ({
    id: `skeleton-${index}`,
    type: 'skeleton',
    aspectRatio,
  }),
);

type TemplateGridProps = { templates: UseInfiniteQueryResult<TemplateSummary[]> };

export function TemplateGrid({ templates }: TemplateGridProps) {
  const { data = [], isPaused } = templates;
  const brandKit = useActiveBrandKit();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(templates.refetch);
  const { hasPageFailed, isPageExpected, loadNextPage } = getPaging(templates);

  return (
    <CardGrid<TemplateSummary | SkeletonItem>
      {...pullToRefresh}
      testID="template-grid"
      masonry
      optimizeItemArrangement
      data={isPageExpected ? [...data, ...SKELETON_ITEMS] : data}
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
