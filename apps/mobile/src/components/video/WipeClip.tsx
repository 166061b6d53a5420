import type { MotionState } from '@toran/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

type WipeClipProps = { state: DerivedValue<MotionState>; scale: number; children: ReactNode };

/** Moves a canvas-sized window by `clipX`, and its content back, so that a wipe needs no layout. */
export function WipeClip({ state, scale, children }: WipeClipProps) {
  const offset = useDerivedValue(() => state.get().clipX * scale);
  const windowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, windowStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}
