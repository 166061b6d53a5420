import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AiJobSummary } from '../../../api/types';
import { Text } from '../../../components/controls/Text';
import { ConnectionNote } from '../../../components/structure/ConnectionNote';
import { ProgressBar } from '../../../components/structure/ProgressBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { JobLayout } from './JobLayout';
import { PosterPlaceholders } from './PosterPlaceholders';

/** The server reports no percentage, so the bar shows which of the two stages the job is in. */
const QUEUED_PROGRESS = 1 / 3;
const RUNNING_PROGRESS = 2 / 3;

type RunningJobProps = { job: AiJobSummary };

export function RunningJob({ job }: RunningJobProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const footer = (
    <View className="items-center gap-1 pb-4">
      <Text variant="heading" className="text-center">
        {t('ai.job.running.title')}
      </Text>
      <Text variant="detail" color="textSecondary" className="text-center">
        {t('ai.job.running.body')}
      </Text>
      <View className="mt-3 w-[230px]">
        {isOnline ? (
          <ProgressBar
            label={t('ai.job.running.title')}
            progress={job.status === 'pending' ? QUEUED_PROGRESS : RUNNING_PROGRESS}
          />
        ) : (
          <ConnectionNote />
        )}
      </View>
    </View>
  );
  return (
    <JobLayout job={job} footer={footer}>
      <PosterPlaceholders aspect={job.params.aspect} />
    </JobLayout>
  );
}
