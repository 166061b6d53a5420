import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditBalance } from '../../../components/credits/CreditBalance';
import { AppBar } from '../../../components/structure/AppBar';
import { hasLoadFailed, LoadFailure } from '../../../components/structure/LoadFailure';
import { Screen } from '../../../components/structure/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/structure/Skeleton';
import { useAiJobs, usePolledAiJob } from '../../../hooks/useAiJobs';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { RootScreenProps } from '../../../navigation/types';
import { isJobRunning } from '../../../state/aiJobs';
import { FailedJob, TimedOutJob } from './JobMessages';
import { Results } from './Results';
import { RunningJob } from './RunningJob';

export function AiJobScreen({ navigation, route }: RootScreenProps<'AiJob'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { query, hasTimedOut, resumePolling } = usePolledAiJob(jobId);
  // The list has everything but the documents, also offline.
  const summary = useAiJobs().data?.find(({ id }) => id === jobId);
  const job = query.data ?? summary;
  const title = job && t(`ai.job.titles.${job.status}`);
  useAnnouncement(title);

  function renderContent(): ReactNode {
    if (job?.status === 'succeeded') {
      return <Results job={job} query={query} />;
    }
    if (job?.status === 'failed') {
      return (
        <FailedJob job={job} onRestarted={(id) => navigation.replace('AiJob', { jobId: id })} />
      );
    }
    if (hasLoadFailed(query)) {
      return <LoadFailure query={query} />;
    }
    if (job && isJobRunning(job)) {
      return hasTimedOut ? (
        <TimedOutJob job={job} onRetry={resumePolling} />
      ) : (
        <RunningJob job={job} />
      );
    }
    return (
      <SkeletonGroup className="gap-4 px-screenInset pt-1">
        <Skeleton style={{ height: 72 }} />
        <Skeleton style={{ aspectRatio: 4 / 5 }} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen>
      <AppBar title={title} onBack={navigation.goBack}>
        <CreditBalance onOpenStore={() => navigation.navigate('Store')} />
      </AppBar>
      {renderContent()}
    </Screen>
  );
}
