import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import coin from '../../../assets/images/coin.webp';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { useIsAiLocked } from '../../hooks/useIsAiLocked';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AI_JOB_COST } from '../../state/aiJobs';

const COST_APPEARANCES = {
  primary: { className: 'bg-textInverse/15', color: 'textInverse' },
  secondary: { className: 'bg-accentSubtle', color: 'textPrimary' },
  disabled: { className: 'bg-outline', color: 'textSecondary' },
} as const;

type GenerateButtonProps = Pick<
  ButtonProps,
  'label' | 'icon' | 'isDisabled' | 'isLoading' | 'onPress'
> & { variant?: 'primary' | 'secondary' };

/** Shows the cost of a job, and a lock to a free user. It is disabled while offline. */
export function GenerateButton({ variant = 'primary', ...props }: GenerateButtonProps) {
  const { t } = useTranslation();
  const isLocked = useIsAiLocked();
  const isDisabled = !useIsOnline() || props.isDisabled;
  const { className, color } = COST_APPEARANCES[isDisabled ? 'disabled' : variant];
  const cost = t('common.creditCount', { count: AI_JOB_COST });
  const labelKey = isLocked ? 'ai.lockedAction' : 'ai.paidAction';
  return (
    <Button
      {...props}
      accessibilityLabel={t(labelKey, { action: props.label, cost })}
      icon={isLocked ? 'lock' : props.icon}
      isDisabled={isDisabled}
      variant={variant}
      accessory={
        <View
          className={`min-h-[30px] flex-row items-center gap-1 rounded-full pl-1.5 pr-2.5 ${className}`}
        >
          <Image source={coin} style={{ width: 18, height: 18 }} />
          <Text variant="label" color={color}>
            {cost}
          </Text>
        </View>
      }
    />
  );
}
