import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_FOOTER_INSET = 16;

/** Returns the bottom padding of a footer that is fixed to the bottom of the window. */
export function useFooterInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_FOOTER_INSET);
}
