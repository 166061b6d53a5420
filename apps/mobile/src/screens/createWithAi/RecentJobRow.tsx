import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { AiJobSummary } from '../../api/types';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useToday } from '../../hooks/useToday';
import { formatPastDate, getLocalDate } from '../../i18n/dates';
import { isJobRunning } from '../../state/aiJobs';
import { colors } from '../../theme/tokens';
import { normalizeLine } from '../../validation/text';
import { describeParams } from './describeJob';
import { ResultImage } from './ResultImage';

type RecentJobRowProps = { job: AiJobSummary };

export function RecentJobRow({ job }: RecentJobRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isRunning = isJobRunning(job);
  const [previewUrl] = job.resultUrls;
  const prompt = normalizeLine(job.prompt);

  function describeStatus(): string {
    if (isRunning) {
      return t('ai.recent.running');
    }
    if (job.status === 'failed') {
      return t('ai.recent.failed', { count: job.creditsCharged });
    }
    const date = formatPastDate(getLocalDate(new Date(job.createdAt)), today);
    return `${date} · ${describeParams(job.params)}`;
  }

  return (
    <Touchable
      aria-label={`${prompt}, ${describeStatus()}`}
      className="mx-screenInset mb-2 flex-row items-center gap-3 rounded-container border border-outline bg-surface p-2 pr-3"
      onPress={() => navigation.navigate('AiJob', { jobId: job.id })}
    >
      <View
        className={`h-[70px] w-14 items-center justify-center overflow-hidden rounded-xl ${isRunning ? 'bg-secondarySubtle' : 'bg-surfaceInset'}`}
      >
        {previewUrl !== undefined && <ResultImage url={previewUrl} />}
        {isRunning && <ActivityIndicator aria-hidden color={colors.secondary} />}
        {job.status === 'failed' && <Icon name="undo" color="textSecondary" />}
      </View>
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {prompt}
        </Text>
        <Text variant="detail" color={isRunning ? 'secondary' : 'textSecondary'}>
          {describeStatus()}
        </Text>
      </View>
      <Icon name="nav-arrow-right" size={18} color="textSecondary" />
    </Touchable>
  );
}
