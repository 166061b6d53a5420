import { run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../logger';
import { purgeAccount, requeueAccountPurges } from '../services/accountDeletion';
import { purgeExpiredRecords } from '../services/maintenance';

type WorkerDependencies = Pick<Dependencies, 'database' | 'logger' | 'mediaStorage'>;

const CRONTAB = [
  '*/15 * * * * purgeExpiredRecords ?max=1',
  '0 21 * * * requeueAccountPurges ?max=1',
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
    },
    crontab: CRONTAB.join('\n'),
  });
}
