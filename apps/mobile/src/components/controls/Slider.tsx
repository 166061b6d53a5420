import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

type SliderProps = {
  label: string;
  value: number;
  /** Read by screen readers instead of a percentage. */
  valueText?: string;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
  /** Called once at the end of a drag or a screen reader's adjustment. */
  onChangeEnd?: () => void;
};

const THUMB_SIZE = 26;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider(props: SliderProps) {
  const { label, value, valueText, minValue, maxValue, onChange, onChangeEnd } = props;
  const [trackWidth, setTrackWidth] = useState(0);
  const range = maxValue - minValue;
  const fraction = clamp((value - minValue) / range, 0, 1);

  function changeFraction(newFraction: number): void {
    onChange(minValue + clamp(newFraction, 0, 1) * range);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    changeFraction(fraction + direction / ACCESSIBILITY_STEP_COUNT);
    onChangeEnd?.();
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => changeFraction((x - THUMB_SIZE / 2) / trackWidth))
    .onUpdate(({ x }) => changeFraction((x - THUMB_SIZE / 2) / trackWidth))
    .onFinalize(() => onChangeEnd?.());

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // `role="slider"` sets no trait on iOS, so VoiceOver could not adjust the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="h-touch grow justify-center"
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      >
        <View className="h-2 overflow-hidden rounded-full bg-outline">
          <View
            className="h-full bg-accent"
            style={{ width: fraction * trackWidth + THUMB_SIZE / 2 }}
          />
        </View>
        <View
          className="absolute rounded-full border-[8px] border-textPrimary bg-surface"
          style={{ width: THUMB_SIZE, height: THUMB_SIZE, left: fraction * trackWidth }}
        />
      </View>
    </GestureDetector>
  );
}
