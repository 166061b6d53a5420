import { baseConfigSchema, parseConfig } from './config/config';
import { startWorker } from './jobs/startWorker';
import { createLogger } from './logger';
import { createDatabase } from './persistence/database';
import { registerShutdown } from './shutdown';

const config = parseConfig(baseConfigSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);

const worker = await startWorker({ database, logger });

registerShutdown(logger, async () => {
  await worker.stop();
  await database.$client.end();
});

await worker.promise;
