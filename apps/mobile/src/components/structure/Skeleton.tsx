import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durations, radii } from '../../theme/tokens';

type SkeletonProps = { style: ViewStyle };

export function Skeleton({ style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.skeletonLoop / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ backgroundColor: colors.outline, borderRadius: radii.thumbnail }, style, pulse]}
    />
  );
}
