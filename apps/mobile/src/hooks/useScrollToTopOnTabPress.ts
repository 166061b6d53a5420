import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Scrollable = ScrollView | Pick<FlashListRef<unknown>, 'scrollToTop'>;

/** React Navigation's `useScrollToTop` alone would animate despite reduced motion. */
export function useScrollToTopOnTabPress(scrollableRef: RefObject<Scrollable | null>): void {
  const animated = !useReducedMotion();

  function scrollToTop(): void {
    const scrollable = scrollableRef.current;
    if (scrollable && 'scrollToTop' in scrollable) {
      scrollable.scrollToTop({ animated });
    } else {
      scrollable?.scrollTo({ y: 0, animated });
    }
  }

  useScrollToTop(useRef({ scrollToTop }));
}
