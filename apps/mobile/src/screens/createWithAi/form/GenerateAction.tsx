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
import type { Generation } from '../useGeneration';

type GenerateActionProps = { generation: Generation };

/** Submits the form. An error in the prompt is shown by `PromptForm`. */
export function GenerateAction({ generation }: GenerateActionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form } = useAiForm();
  const promptLength = getPromptLength(form.prompt);
  const isTooShort = promptLength < MIN_PROMPT_LENGTH;
  const isBlocked = hasErrorCode(generation.error, 'prompt_blocked');
  const requestError = generation.error && !isBlocked ? describeError(generation.error) : undefined;
  return (
    <View className="gap-2 px-screenInset pt-2.5">
      <GenerateButton
        label={t('ai.generate')}
        icon="sparks"
        isDisabled={isTooShort || promptLength > MAX_PROMPT_LENGTH || isBlocked}
        isLoading={generation.isStarting}
        onPress={() => generation.start({ ...form, prompt: normalizePrompt(form.prompt) })}
      />
      {isOnline ? (
        <>
          <FieldError message={requestError} />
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
  );
}
