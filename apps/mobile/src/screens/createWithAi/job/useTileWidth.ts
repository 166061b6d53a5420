import type { Aspect } from '@toran/design';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getWidthForHeight } from '../../../components/poster/canvasSize';
import { spacing } from '../../../theme/tokens';

/** Matches `gap-3`. */
const TILE_GAP = 12;
/** Of the app bar, the prompt and the footer. */
const RESERVED_HEIGHT = 316;
/** Tiles that would have to shrink further keep their full width, and scroll. */
const MIN_TILE_SCALE = 0.7;

/** Returns the width of a poster in a grid of two by two that fits the window. */
export function useTileWidth(aspect: Aspect): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fullWidth = (width - 2 * spacing.screenInset - TILE_GAP) / 2;
  const maxHeight = (height - insets.top - insets.bottom - RESERVED_HEIGHT - TILE_GAP) / 2;
  const fittedWidth = Math.min(getWidthForHeight(aspect, maxHeight), fullWidth);
  return Math.floor(fittedWidth < fullWidth * MIN_TILE_SCALE ? fullWidth : fittedWidth);
}
