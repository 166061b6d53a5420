import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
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

type SkeletonGroupProps = { className?: string; children: ReactNode };

/** Announces its skeletons to a screen reader as one loading indicator. */
export function SkeletonGroup({ className, children }: SkeletonGroupProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      {children}
    </View>
  );
}
