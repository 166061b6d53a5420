import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import logo from '../../../assets/images/logo.webp';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { StepIndicator } from '../../components/structure/StepIndicator';

type OnboardingBarProps = {
  stepIndex: number;
  stepCount: number;
  isDisabled: boolean;
  onBack: () => void;
  onSkip: () => void;
};

export function OnboardingBar(props: OnboardingBarProps) {
  const { stepIndex, stepCount, isDisabled, onBack, onSkip } = props;
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center px-screenInset">
      <View className="flex-1 items-start">
        {stepIndex === 0 ? (
          <Image source={logo} style={{ width: 36, height: 36 }} />
        ) : (
          <IconButton
            icon="nav-arrow-left"
            label={t('common.back')}
            variant="outlined"
            isDisabled={isDisabled}
            onPress={onBack}
          />
        )}
      </View>
      <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
      <View className="flex-1 items-end">
        <Touchable
          disabled={isDisabled}
          className={`min-h-touch justify-center px-2 ${isDisabled ? 'opacity-30' : ''}`}
          onPress={onSkip}
        >
          <Text variant="bodyStrong" color="textSecondary">
            {t('onboarding.skip')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
