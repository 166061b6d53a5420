import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../components/structure/Skeleton';
import { spacing } from '../../theme/tokens';

const CONTENT_STYLE = { paddingHorizontal: spacing.screenInset };
const SKELETON_COUNT = 4;

function Separator() {
  return <View className="w-cardGap" />;
}

type CardRowProps<TItem> = {
  items: TItem[];
  renderItem: FlashListProps<TItem>['renderItem'];
};

/** Scrolls sideways. It returns to its start when it is recycled for other `items`. */
export function CardRow<TItem extends { id: string }>({ items, renderItem }: CardRowProps<TItem>) {
  const listRef = useRef<FlashListRef<TItem>>(null);
  const firstItemId = items[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstItemId]);

  return (
    <FlashList
      ref={listRef}
      horizontal
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      showsHorizontalScrollIndicator={false}
    />
  );
}

type CardRowSkeletonProps = { cardWidth: number; cardHeight: number };

export function CardRowSkeleton({ cardWidth, cardHeight }: CardRowSkeletonProps) {
  return (
    <View className="flex-row gap-cardGap overflow-hidden pl-screenInset">
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Skeleton key={index} style={{ width: cardWidth, height: cardHeight }} />
      ))}
    </View>
  );
}
