import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';

const STARTERS = [
  { name: 'thisWeek', icon: 'calendar', color: 'secondary', className: 'bg-secondarySubtle' },
  { name: 'slowDays', icon: 'shop', color: 'success', className: 'bg-successSubtle' },
  { name: 'festival', icon: 'flower', color: 'accentText', className: 'bg-accentSubtle' },
  { name: 'newProduct', icon: 'sparks', color: 'info', className: 'bg-infoSubtle' },
] as const;

type StarterQuestionsProps = { isDisabled: boolean; onSend: (text: string) => void };

export function StarterQuestions({ isDisabled, onSend }: StarterQuestionsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      contentContainerClassName="grow justify-center gap-2 px-screenInset py-4"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <Text role="heading" variant="title">
        {t('assistant.empty.title')}
      </Text>
      <Text color="textSecondary" className="mb-3">
        {t('assistant.empty.body')}
      </Text>
      {STARTERS.map(({ name, icon, color, className }) => {
        const question = t(`assistant.starters.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={question}
            disabled={isDisabled}
            className="min-h-[60px] flex-row items-center gap-3 rounded-container border border-outline bg-surface py-2 pl-2.5 pr-3.5"
            onPress={() => onSend(question)}
          >
            <View className={`size-10 items-center justify-center rounded-xl ${className}`}>
              <Icon name={icon} size={20} color={color} />
            </View>
            <Text
              variant="bodyStrong"
              color={isDisabled ? 'textTertiary' : 'textPrimary'}
              className="flex-1"
            >
              {question}
            </Text>
            {!isDisabled && <Icon name="arrow-right" size={18} color="textSecondary" />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
