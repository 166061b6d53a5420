import { run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../logger';
import { purgeExpiredRecords } from '../services/maintenance';

type WorkerDependencies = Pick<Dependencies, 'database' | 'logger'>;

export function startWorker({ database, logger }: WorkerDependencies): Promise<Runner> {
  return run({
    pgPool: database.$client,
    logger: createWorkerLogger(logger),
    // The entry point owns the signals, because it also closes the pool.
    noHandleSignals: true,
    taskList: { purgeExpiredRecords: () => purgeExpiredRecords(database) },
    crontab: '*/15 * * * * purgeExpiredRecords ?max=1',
  });
}
