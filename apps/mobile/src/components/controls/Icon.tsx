import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { ICONS } from '../../theme/icons.generated';
import { colors, type ColorToken } from '../../theme/tokens';

export type IconName = keyof typeof ICONS;

type IconProps = { name: IconName; size?: number; color?: ColorToken; strokeWidth?: number };

export function Icon({ name, size = 22, color = 'textPrimary', strokeWidth = 1.9 }: IconProps) {
  return (
    <View aria-hidden>
      <SvgXml
        xml={ICONS[name]}
        width={size}
        height={size}
        color={colors[color]}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </View>
  );
}
