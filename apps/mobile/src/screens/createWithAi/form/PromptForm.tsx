import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../../api/apiError';
import { useAiForm } from '../../../hooks/useAiForm';
import { describeError } from '../../../i18n/describeError';
import { getPromptLength, MAX_PROMPT_LENGTH } from '../../../validation/prompt';
import type { Generation } from '../useGeneration';
import { AspectPicker } from './AspectPicker';
import { AudiencePickers } from './AudiencePickers';
import { PromptField } from './PromptField';
import { StylePicker } from './StylePicker';

type PromptFormProps = {
  generation: Generation;
  /** On a small phone, the prompt's error can be out of view when the button is pressed. */
  onPromptBlocked: () => void;
};

export function PromptForm({ generation, onPromptBlocked }: PromptFormProps) {
  const { t } = useTranslation();
  const { form, changeForm } = useAiForm();
  const isTooLong = getPromptLength(form.prompt) > MAX_PROMPT_LENGTH;
  const isBlocked = hasErrorCode(generation.error, 'prompt_blocked');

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
    return isBlocked ? describeError(generation.error) : undefined;
  }

  return (
    <View className="gap-3 pb-2.5 pt-1">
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
    </View>
  );
}
