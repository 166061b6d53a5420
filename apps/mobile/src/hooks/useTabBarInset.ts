import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

/** Returns the bottom padding that keeps the end of a tab's content above the floating tab bar. */
export function useTabBarInset(): number {
  return spacing.tabBarInset + useSafeAreaInsets().bottom;
}
