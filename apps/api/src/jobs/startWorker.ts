import { run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../logger';
import { purgeAccount, requeueAccountPurges } from '../services/accountDeletion';
import { sweepRenders } from '../services/exports/renderTimeouts';
import { purgeExpiredRecords } from '../services/maintenance';
import { deleteMediaFiles, purgeUnusedMedia } from '../services/mediaDeletion';

type WorkerDependencies = Pick<Dependencies, 'database' | 'logger' | 'mediaStorage'>;

const CRONTAB = [
  '*/15 * * * * purgeExpiredRecords ?max=1',
  '0 21 * * * requeueAccountPurges ?max=1',
  '30 21 * * * purgeUnusedMedia ?max=1',
  '* * * * * sweepRenders ?max=1',
];

export function startWorker(dependencies: WorkerDependencies): Promise<Runner> {
  const { database, logger } = dependencies;
  return run({
    pgPool: database.$client,
    logger: createWorkerLogger(logger),
    // The entry point owns the signals, because it also closes the pool.
    noHandleSignals: true,
    taskList: {
      purgeAccount: ({ userId }) => purgeAccount(dependencies, userId),
      purgeExpiredRecords: () => purgeExpiredRecords(database),
      requeueAccountPurges: () => requeueAccountPurges(database),
      deleteMediaFiles: ({ userId, mediaIds }) => deleteMediaFiles(dependencies, userId, mediaIds),
      purgeUnusedMedia: () => purgeUnusedMedia(database),
      sweepRenders: () => sweepRenders(dependencies),
    },
    crontab: CRONTAB.join('\n'),
  });
}
