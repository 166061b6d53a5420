import type { FlashListProps } from '@shopify/flash-list';
import {
  createElement,
  Fragment,
  isValidElement,
  useImperativeHandle,
  type ComponentType,
  type Ref,
} from 'react';
import { ScrollView } from 'react-native';

type ListProps<TItem> = FlashListProps<TItem> & { ref?: Ref<object> };

function renderSlot(slot: FlashListProps<unknown>['ListHeaderComponent']) {
  return !slot || isValidElement(slot) ? slot : createElement(slot as ComponentType);
}

const VISIBLE_ROW_ITEM_COUNT = 4;

/**
 * Renders every item of a vertical list, and the visible items of a horizontal one.
 * `fireEvent(anyItem, 'endReached')` scrolls to the end.
 */
export function FlashList<TItem>({
  ref,
  data,
  renderItem,
  keyExtractor,
  ...props
}: ListProps<TItem>) {
  const { ListHeaderComponent, ListEmptyComponent, ListFooterComponent, ...scrollProps } = props;
  useImperativeHandle(ref, () => ({
    scrollToTop: jest.fn(),
    scrollToOffset: jest.fn(),
    scrollToIndex: jest.fn(),
  }));
  return (
    <ScrollView {...scrollProps}>
      {renderSlot(ListHeaderComponent)}
      {data?.slice(0, props.horizontal ? VISIBLE_ROW_ITEM_COUNT : undefined).map((item, index) => (
        <Fragment key={keyExtractor?.(item, index) ?? index}>
          {renderItem?.({ item, index, target: 'Cell', extraData: props.extraData })}
        </Fragment>
      ))}
      {!data?.length && renderSlot(ListEmptyComponent)}
      {renderSlot(ListFooterComponent)}
    </ScrollView>
  );
}
