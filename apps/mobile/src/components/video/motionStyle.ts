import type { MotionState } from '@toran/design';
import type { ViewStyle } from 'react-native';

type MotionStyle = Pick<ViewStyle, 'opacity' | 'transform'>;

/** Adds `state` to an element's own `opacity` and `rotation`. `scale` is points per canvas unit. */
export function getMotionStyle(
  state: MotionState,
  scale: number,
  { opacity, rotation }: { opacity: number; rotation: number },
): MotionStyle {
  'worklet';
  return {
    opacity: opacity * state.opacity,
    transform: [
      { translateX: state.translateX * scale },
      { translateY: state.translateY * scale },
      { rotate: `${rotation + state.rotation}deg` },
      { scale: state.scale },
    ],
  };
}
