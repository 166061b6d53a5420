import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../../api/apiError';
import { FieldError } from '../../../components/controls/FieldError';
import { Text } from '../../../components/controls/Text';
import { ConnectionNote } from '../../../components/structure/ConnectionNote';
import { useAiForm } from '../../../hooks/useAiForm';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeError } from '../../../i18n/describeError';
import {
  getPromptLength,
  MAX_PROMPT_LENGTH,
  MIN_PROMPT_LENGTH,
  normalizePrompt,
} from '../../../validation/prompt';
import { GenerateButton } from '../GenerateButton';
import { useGeneration } from '../useGeneration';
import { AspectPicker } from './AspectPicker';
import { AudiencePickers } from './AudiencePickers';
import { PromptField } from './PromptField';
import { StylePicker } from './StylePicker';

type PromptFormProps = {
  /** On a small phone, the prompt's error is out of view when the button is in view. */
  onPromptBlocked: () => void;
};

export function PromptForm({ onPromptBlocked }: PromptFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { form, changeForm } = useAiForm();
  const generation = useGeneration((jobId) => navigation.navigate('AiJob', { jobId }));
  const promptLength = getPromptLength(form.prompt);
  const isTooShort = promptLength < MIN_PROMPT_LENGTH;
  const isTooLong = promptLength > MAX_PROMPT_LENGTH;
  const isBlocked = hasErrorCode(generation.error, 'prompt_blocked');
  const requestError = generation.error ? describeError(generation.error) : undefined;

  useEffect(() => {
    if (isBlocked) {
      onPromptBlocked();
    }
  }, [isBlocked, onPromptBlocked]);

  function changePrompt(prompt: string): void {
    generation.clearError();
    changeForm({ prompt });
  }

  function describePromptError(): string | undefined {
    if (isTooLong) {
      return t('ai.prompt.tooLong', { maxLength: MAX_PROMPT_LENGTH });
    }
    return isBlocked ? requestError : undefined;
  }

  return (
    <View className="gap-3 pb-2 pt-1">
      <View className="gap-3 px-screenInset">
        <PromptField
          value={form.prompt}
          categoryId={form.categoryId}
          error={describePromptError()}
          onChange={changePrompt}
        />
        <AudiencePickers form={form} onChange={changeForm} />
      </View>
      <StylePicker
        selectedStyle={form.style}
        language={form.language}
        onSelect={(style) => changeForm({ style })}
      />
      <AspectPicker selectedAspect={form.aspect} onSelect={(aspect) => changeForm({ aspect })} />
      <View className="mt-2 gap-2 px-screenInset">
        <GenerateButton
          label={t('ai.generate')}
          icon="sparks"
          isDisabled={isTooShort || isTooLong || isBlocked}
          isLoading={generation.isStarting}
          onPress={() => generation.start({ ...form, prompt: normalizePrompt(form.prompt) })}
        />
        {isOnline ? (
          <>
            <FieldError message={isBlocked ? undefined : requestError} />
            <Text variant="caption" color="textTertiary" className="text-center">
              {isTooShort
                ? t('ai.prompt.tooShort', { minLength: MIN_PROMPT_LENGTH })
                : t('ai.refundNote')}
            </Text>
          </>
        ) : (
          <ConnectionNote />
        )}
      </View>
      {generation.creditsSheet}
    </View>
  );
}
