import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiError, hasErrorCode } from '../../api/apiError';
import { FieldError } from '../../components/controls/FieldError';
import { Icon } from '../../components/controls/Icon';
import { Input } from '../../components/controls/Input';
import { Touchable } from '../../components/controls/Touchable';
import { ConnectionNote } from '../../components/structure/ConnectionNote';
import { useChatDraft } from '../../hooks/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { i18n } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/tokens';
import { getPromptLength, MAX_PROMPT_LENGTH, normalizePrompt } from '../../validation/prompt';

/** Five whole lines. */
const MAX_INPUT_HEIGHT = 100;

function describeSendError(error: Error): string {
  if (error instanceof ApiError && error.code === 'rate_limited') {
    const minuteCount = Math.ceil((error.retryAfterSec ?? 60) / 60);
    return i18n.t('assistant.errors.rateLimited', { count: minuteCount });
  }
  if (hasErrorCode(error, 'prompt_blocked')) {
    return i18n.t('assistant.errors.blocked');
  }
  return hasErrorCode(error, 'unreachable')
    ? i18n.t('assistant.errors.notSent')
    : describeError(error);
}

type ComposerProps = { sending: UseMutationResult<void, Error, string> };

export function Composer({ sending }: ComposerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useChatDraft();
  const length = getPromptLength(draft);
  const isTooLong = length > MAX_PROMPT_LENGTH;
  const canSend = isOnline && length > 0 && !isTooLong && !sending.isPending;
  const sendError = sending.error ? describeSendError(sending.error) : undefined;

  function changeDraft(text: string): void {
    if (sending.isError) {
      sending.reset();
    }
    setDraft(text);
  }

  function sendDraft(): void {
    if (canSend) {
      setDraft('');
      sending.mutate(normalizePrompt(draft));
    }
  }

  return (
    <View className="gap-2 px-screenInset">
      <FieldError
        message={
          isTooLong ? t('assistant.errors.tooLong', { maxLength: MAX_PROMPT_LENGTH }) : sendError
        }
      />
      <View className="flex-row items-center rounded-sheet border border-outlineInput bg-surface p-2">
        <Input
          multiline
          aria-label={t('assistant.message')}
          placeholder={t('assistant.placeholder')}
          returnKeyType="send"
          submitBehavior="submit"
          value={draft}
          variant="body"
          style={{
            flex: 1,
            fontSize: 16,
            minHeight: spacing.touch,
            maxHeight: MAX_INPUT_HEIGHT,
            paddingHorizontal: 12,
            paddingVertical: 12,
          }}
          onChangeText={changeDraft}
          onSubmitEditing={sendDraft}
        />
        <Touchable
          aria-label={t('assistant.send')}
          disabled={!canSend}
          className={`size-touch items-center justify-center self-end rounded-full ${canSend ? 'bg-textPrimary' : 'bg-surfaceInset'}`}
          onPress={sendDraft}
        >
          <Icon name="arrow-up" color={canSend ? 'textInverse' : 'textTertiary'} />
        </Touchable>
      </View>
      {!isOnline && <ConnectionNote />}
    </View>
  );
}
