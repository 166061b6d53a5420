import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '../../../components/controls/FieldError';
import { Icon } from '../../../components/controls/Icon';
import { Input } from '../../../components/controls/Input';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { useIsAiLocked } from '../../../hooks/useIsAiLocked';
import { shadows } from '../../../theme/tokens';
import { getPromptLength, MAX_PROMPT_LENGTH } from '../../../validation/prompt';
import { ExamplePrompts } from './ExamplePrompts';

const MAX_INPUT_HEIGHT = 160;

function AssistantButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useIsAiLocked();
  return (
    <Touchable
      aria-label={t(isLocked ? 'assistant.openLocked' : 'assistant.open')}
      className="min-h-touch shrink flex-row items-center gap-1.5 rounded-full bg-secondarySubtle px-4"
      onPress={() => navigation.navigate('Assistant')}
    >
      <Icon name={isLocked ? 'lock' : 'chat-lines'} size={18} color="secondary" />
      <Text variant="bodyStrong" color="secondary" className="shrink" style={{ fontSize: 14 }}>
        {t('assistant.open')}
      </Text>
    </Touchable>
  );
}

type PromptFieldProps = {
  value: string;
  /** Chooses the examples of the empty field. */
  categoryId: string;
  error: string | undefined;
  onChange: (prompt: string) => void;
};

export function PromptField({ value, categoryId, error, onChange }: PromptFieldProps) {
  const { t } = useTranslation();
  const length = getPromptLength(value);
  return (
    <View>
      <View
        className={`rounded-banner border-2 bg-surface pt-3.5 ${error ? 'border-error' : 'border-secondary'}`}
        style={shadows.low}
      >
        <Text aria-hidden variant="label" color={error ? 'error' : 'secondary'} className="px-4">
          {t('ai.prompt.label')}
        </Text>
        <View className="min-h-[112px]">
          <Input
            multiline
            aria-label={t('ai.prompt.label')}
            placeholder={t('ai.prompt.placeholder')}
            value={value}
            variant="body"
            style={{
              flexGrow: 1,
              fontSize: 16,
              lineHeight: 24,
              // Scrolled text would enter a padding, and touch the label.
              marginVertical: 6,
              maxHeight: MAX_INPUT_HEIGHT,
              paddingHorizontal: 16,
              paddingVertical: 0,
              textAlignVertical: 'top',
            }}
            onChangeText={onChange}
          />
          {value === '' && <ExamplePrompts categoryId={categoryId} onSelect={onChange} />}
        </View>
        <View className="flex-row items-center justify-between gap-3 pb-2 pl-4 pr-2">
          <Text
            variant="caption"
            className="shrink-0"
            color={length > MAX_PROMPT_LENGTH ? 'error' : 'textTertiary'}
          >
            {`${length} / ${MAX_PROMPT_LENGTH}`}
          </Text>
          <AssistantButton />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
