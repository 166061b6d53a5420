import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AiJobSummary } from '../../../api/types';
import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/controls/Text';
import { ConfirmSheet } from '../../../components/structure/ConfirmSheet';
import { useAiForm } from '../../../hooks/useAiForm';
import { useAiJobs } from '../../../hooks/useAiJobs';
import { isJobRunning } from '../../../state/aiJobs';
import { normalizePrompt } from '../../../validation/prompt';
import { normalizeLine } from '../../../validation/text';
import { describeParams } from '../describeJob';

type PromptSummaryProps = { job: AiJobSummary };

export function PromptSummary({ job }: PromptSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, changeForm } = useAiForm();
  const jobs = useAiJobs().data ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const typedPrompt = normalizePrompt(form.prompt);
  const hasUnsentPrompt =
    typedPrompt !== '' && ![job, ...jobs].some(({ prompt }) => prompt === typedPrompt);

  function editPrompt(): void {
    const { brandKitId, ...params } = job.params;
    setIsConfirming(false);
    changeForm({ ...params, prompt: job.prompt });
    navigation.dispatch(
      StackActions.popTo('MainTabs', { screen: 'CreateWithAi', params: { scrollsToPrompt: true } }),
    );
  }

  return (
    <View className="mx-screenInset flex-row items-center rounded-container bg-surfaceInset py-3 pl-4 pr-1.5">
      <View className="flex-1 gap-0.5 pr-2">
        <Text variant="label" numberOfLines={2}>
          {normalizeLine(job.prompt)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeParams(job.params)}
        </Text>
      </View>
      {!isJobRunning(job) && (
        <IconButton
          icon="edit-pencil"
          label={t('ai.job.editPrompt')}
          onPress={hasUnsentPrompt ? () => setIsConfirming(true) : editPrompt}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('ai.job.replace.title')}
        body={t('ai.job.replace.body')}
        confirmLabel={t('ai.job.replace.action')}
        isDestructive={false}
        onConfirm={editPrompt}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
