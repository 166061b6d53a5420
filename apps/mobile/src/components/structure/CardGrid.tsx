import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';

const COLUMN_COUNT = 2;

type CardGridProps<TItem> = Omit<FlashListProps<TItem>, 'renderItem'> & {
  renderCard: (item: TItem, width: number) => ReactNode;
  bottomInset: number;
  ref?: Ref<FlashListRef<TItem>>;
};

/** A two-column list of cards between the screen's insets. */
export function CardGrid<TItem>({ renderCard, bottomInset, ...props }: CardGridProps<TItem>) {
  const contentWidth = useWindowDimensions().width - 2 * spacing.screenInset;
  const cardWidth = Math.floor((contentWidth - spacing.cardGap) / COLUMN_COUNT);
  return (
    <FlashList
      numColumns={COLUMN_COUNT}
      contentContainerStyle={{
        paddingTop: 4,
        // Each cell adds half of the gap on both sides.
        paddingHorizontal: spacing.screenInset - spacing.cardGap / 2,
        paddingBottom: bottomInset,
      }}
      // A card that is added at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <View className="items-center pb-cardGap">{renderCard(item, cardWidth)}</View>
      )}
      {...props}
    />
  );
}
