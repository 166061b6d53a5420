import { purgeAccount, requeueAccountPurges } from '../services/accountDeletion';
import { sweepRenders } from '../services/exports/renderTimeouts';
import { failOverdueAiJobs } from '../services/aiJobFailures';
import { runAiJob, type AiJobDependencies } from '../services/aiJobRuns';
import { purgeExpiredRecords } from '../services/maintenance';
import { deleteMediaFiles, purgeUnusedMedia } from '../services/mediaDeletion';
import { purgeOrphanedFiles } from '../services/orphanedFiles';
import { startRunner, type JobRunner } from './startRunner';

type WorkerDependencies = AiJobDependencies;

// An AI job mostly waits, for a composer thread or for the language model.
const CONCURRENCY = 4;

const CRONTAB = [
  '* * * * * failOverdueAiJobs ?max=1',
  '*/15 * * * * purgeExpiredRecords ?max=1',
  '0 21 * * * requeueAccountPurges ?max=1',
  '30 21 * * * purgeUnusedMedia ?max=1',
  '0 22 * * * purgeOrphanedFiles ?max=1',
  '* * * * * sweepRenders ?max=1',
];

export function startWorker(dependencies: WorkerDependencies): Promise<JobRunner> {
  const { database } = dependencies;
  return startRunner(dependencies, {
    concurrency: CONCURRENCY,
    taskList: {
      failOverdueAiJobs: () => failOverdueAiJobs(database),
      purgeAccount: ({ userId }) => purgeAccount(dependencies, userId),
      purgeExpiredRecords: () => purgeExpiredRecords(database),
      requeueAccountPurges: () => requeueAccountPurges(database),
      runAiJob: (key) => runAiJob(dependencies, key),
      deleteMediaFiles: ({ userId, mediaIds }) => deleteMediaFiles(dependencies, userId, mediaIds),
      purgeUnusedMedia: () => purgeUnusedMedia(database),
      purgeOrphanedFiles: () => purgeOrphanedFiles(dependencies),
      sweepRenders: () => sweepRenders(dependencies),
    },
    crontab: CRONTAB.join('\n'),
  });
}
