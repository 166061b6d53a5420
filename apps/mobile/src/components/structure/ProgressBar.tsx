import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from '../../theme/tokens';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const percentage = Math.round(progress * 100);
  const fillWidth = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-outline"
    >
      <Animated.View
        style={[{ flex: 1, backgroundColor: colors.accent, borderRadius: radii.input }, fillWidth]}
      />
    </View>
  );
}
