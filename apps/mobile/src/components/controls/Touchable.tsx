import { useState } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { playSelectionHaptic } from '../../services/haptics';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

const PRESSED_OPACITY = { opacity: 0.8 };
const PRESSED_SCALE = { transform: [{ scale: 0.97 }] };
const SELECTION_ROLES: TouchableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: shows the press, and confirms a selection with a haptic tick. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  function handlePress(event: GestureResponderEvent): void {
    if (SELECTION_ROLES.includes(role)) {
      playSelectionHaptic();
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      style={[style, isPressed && PRESSED_OPACITY, isPressed && !isMotionReduced && PRESSED_SCALE]}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
