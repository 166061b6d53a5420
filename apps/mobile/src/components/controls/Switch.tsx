import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SwitchProps = {
  label: string;
  /** For a switch whose label is already shown beside it. */
  isLabelHidden?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

export function Switch({ label, isLabelHidden = false, isOn, onChange }: SwitchProps) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.selectionChange }) },
    ],
  }));
  const thumbStyle = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: isOn ? colors.accent : colors.surface,
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="min-h-touch flex-row items-center gap-2.5"
      onPress={() => onChange(!isOn)}
    >
      {!isLabelHidden && (
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      )}
      <View
        className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-textPrimary' : 'bg-outlineInput'}`}
      >
        <Animated.View style={[thumbStyle, thumbPosition]} />
      </View>
    </Touchable>
  );
}
