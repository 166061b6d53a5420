import { getCanvasSize, type Aspect } from '@toran/design';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../../theme/tokens';
import { useTileWidth } from './useTileWidth';

const TINTS = [
  { background: colors.celebration, petals: colors.accent },
  { background: '#FFDCEC', petals: colors.secondary },
  { background: '#FFDFC8', petals: colors.premiumAccent },
  { background: '#D3EFE0', petals: colors.accent },
];
const PETAL_ANGLES = Array.from({ length: 12 }, (_, index) => (index * Math.PI) / 6);
const ROTATION_DURATION_MS = 5000;

type MarigoldProps = { color: string };

function Marigold({ color }: MarigoldProps) {
  const turnCount = useSharedValue(0);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnCount.get() * 360}deg` }],
  }));

  useEffect(() => {
    turnCount.set(
      withRepeat(withTiming(1, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [turnCount]);

  return (
    <Animated.View style={rotation}>
      <Svg width={66} height={66} viewBox="-33 -33 66 66">
        <Circle r={33} fill={colors.surface} />
        {PETAL_ANGLES.map((angle) => (
          <Circle
            key={angle}
            cx={15 * Math.cos(angle)}
            cy={15 * Math.sin(angle)}
            r={5}
            fill={color}
          />
        ))}
        <Circle r={15} fill={color} />
        <Circle r={11} fill={colors.surface} opacity={0.3} />
        <Circle r={5} fill={colors.accentSubtle} />
      </Svg>
    </Animated.View>
  );
}

type PosterPlaceholdersProps = { aspect: Aspect };

/** Has the same size as the four results that replace it. */
export function PosterPlaceholders({ aspect }: PosterPlaceholdersProps) {
  const width = useTileWidth(aspect);
  const canvas = getCanvasSize(aspect);
  const height = (width * canvas.height) / canvas.width;
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-3 px-screenInset">
      {TINTS.map(({ background, petals }) => (
        <View
          key={background}
          className="items-center justify-evenly overflow-hidden rounded-thumbnail"
          style={{ width, height }}
        >
          <LinearGradient
            colors={[background, `${background}80`, background]}
            start={{ x: 0, y: 0.3 }}
            end={{ x: 1, y: 0.7 }}
            style={StyleSheet.absoluteFill}
          />
          <View className="w-full items-center gap-1.5">
            <View className="h-3.5 w-3/5 rounded-full bg-surface" />
            <View className="h-2 w-2/5 rounded-full bg-surface" />
          </View>
          <Marigold color={petals} />
          <View className="h-5 w-3/4 rounded-lg bg-surface" />
        </View>
      ))}
    </View>
  );
}
