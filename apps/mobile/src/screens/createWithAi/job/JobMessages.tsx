import { useTranslation } from 'react-i18next';

import type { AiJobSummary } from '../../../api/types';
import { Button } from '../../../components/controls/Button';
import { ConnectionNote } from '../../../components/structure/ConnectionNote';
import { EmptyState } from '../../../components/structure/EmptyState';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { JobLayout } from './JobLayout';
import { RepeatAction } from './RepeatAction';

type FailedJobProps = { job: AiJobSummary; onRestarted: (jobId: string) => void };

export function FailedJob({ job, onRestarted }: FailedJobProps) {
  const { t } = useTranslation();
  return (
    <JobLayout
      job={job}
      footer={<RepeatAction job={job} label={t('ai.job.retry')} onStarted={onRestarted} />}
    >
      <EmptyState
        illustration="error"
        title={t('ai.job.failed.title', { count: job.creditsCharged })}
        body={t('ai.job.failed.body')}
      />
    </JobLayout>
  );
}

type TimedOutJobProps = { job: AiJobSummary; onRetry: () => void };

export function TimedOutJob({ job, onRetry }: TimedOutJobProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const footer = (
    <>
      <Button label={t('ai.job.retry')} icon="refresh" isDisabled={!isOnline} onPress={onRetry} />
      {!isOnline && <ConnectionNote />}
    </>
  );
  return (
    <JobLayout job={job} footer={footer}>
      <EmptyState
        illustration={isOnline ? 'error' : 'offline'}
        title={t('ai.job.timedOut.title')}
        body={t('ai.job.timedOut.body')}
      />
    </JobLayout>
  );
}
