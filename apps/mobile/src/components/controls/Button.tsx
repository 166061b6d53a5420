import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, type ColorToken } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonAppearance = { className: string; contentColor: ColorToken };

const VARIANTS = {
  primary: { className: 'bg-textPrimary', contentColor: 'textInverse' },
  secondary: { className: 'border border-outline bg-surface', contentColor: 'textPrimary' },
  accent: { className: 'bg-accent', contentColor: 'textPrimary' },
  success: { className: 'bg-success', contentColor: 'textInverse' },
  destructive: { className: 'bg-error', contentColor: 'textInverse' },
  plain: { className: '', contentColor: 'textPrimary' },
  link: { className: '', contentColor: 'secondary' },
} satisfies Record<string, ButtonAppearance>;

const DISABLED: ButtonAppearance = { className: 'bg-surfaceInset', contentColor: 'textTertiary' };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shown after the label. `accessibilityLabel` must then describe it. */
  accessory?: ReactNode;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** For a bar that cannot grow with the system font scale. */
  maxFontSizeMultiplier?: number;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessory,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  maxFontSizeMultiplier,
  className = '',
}: ButtonProps) {
  const appearance = isDisabled ? DISABLED : VARIANTS[variant];
  const { contentColor } = appearance;
  const sizeClassName = isCompact ? 'min-h-touch gap-1.5 px-4' : 'min-h-14 gap-2 px-6';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`flex-row items-center justify-center rounded-full ${sizeClassName} ${appearance.className} ${className}`}
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'action'}
        color={contentColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink py-1 text-center"
      >
        {label}
      </Text>
      {accessory}
    </Touchable>
  );
}
