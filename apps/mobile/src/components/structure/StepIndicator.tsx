import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type StepIndicatorProps = { stepIndex: number; stepCount: number };

function getDotClassName(dotIndex: number, stepIndex: number): string {
  if (dotIndex === stepIndex) {
    return 'w-7 bg-textPrimary';
  }
  return dotIndex < stepIndex ? 'w-2 bg-accent' : 'w-2 bg-outline';
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { step: stepIndex + 1, count: stepCount })}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={`h-2 rounded-full ${getDotClassName(dotIndex, stepIndex)}`}
        />
      ))}
    </View>
  );
}
