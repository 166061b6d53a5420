import { View } from 'react-native';

import type { ColorToken } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { className: 'bg-surfaceInset', color: 'textSecondary' },
  accent: { className: 'bg-accentSubtle', color: 'accentText' },
  success: { className: 'bg-successSubtle', color: 'success' },
  info: { className: 'bg-infoSubtle', color: 'info' },
  error: { className: 'bg-errorSubtle', color: 'error' },
  premium: { className: 'bg-textPrimary', color: 'premiumAccent' },
} satisfies Record<string, { className: string; color: ColorToken }>;

type BadgeProps = { label: string; tone: keyof typeof TONES; icon?: IconName };

export function Badge({ label, tone, icon }: BadgeProps) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`min-h-6 max-w-full flex-row items-center gap-1 rounded-full px-2.5 ${className}`}
    >
      {icon && <Icon name={icon} size={13} color={color} strokeWidth={2.2} />}
      <Text variant="label" color={color} className="shrink" style={{ fontSize: 12 }}>
        {label}
      </Text>
    </View>
  );
}
