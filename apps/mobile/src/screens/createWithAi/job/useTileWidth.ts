import { useWindowDimensions } from 'react-native';

import { spacing } from '../../../theme/tokens';

/** Matches `gap-3`. */
const TILE_GAP = 12;

/** Returns the width of one of two posters side by side. */
export function useTileWidth(): number {
  return Math.floor((useWindowDimensions().width - 2 * spacing.screenInset - TILE_GAP) / 2);
}
