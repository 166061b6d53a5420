import type { TextStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** When given, the chip is one of several choices. */
  isSelected?: boolean;
  icon?: IconName;
  labelStyle?: TextStyle;
  /** Has a smaller label, and shares its row's spare width with the other chips. */
  isCompact?: boolean;
};

export function Chip({ label, onPress, isSelected, icon, labelStyle, isCompact }: ChipProps) {
  const color = isSelected ? 'textInverse' : 'textPrimary';
  const stateClassName = isSelected
    ? 'border-textPrimary bg-textPrimary'
    : 'border-outline bg-surface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className={`min-h-touch max-w-72 flex-row items-center gap-1.5 rounded-full border ${isCompact ? 'grow justify-center px-2.5' : 'px-4'} ${stateClassName}`}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
        style={labelStyle}
      >
        {label}
      </Text>
    </Touchable>
  );
}
