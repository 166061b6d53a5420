import { parseConfig, workerConfigSchema } from './config/config';
import { startWorker } from './jobs/startWorker';
import { createLogger } from './logger';
import { createDatabase } from './persistence/database';
import { createDirectoryMediaStorage } from './providers/mediaStorage';
import { registerShutdown } from './shutdown';

const config = parseConfig(workerConfigSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);
const mediaStorage = createDirectoryMediaStorage(config.MEDIA_DIRECTORY);

const worker = await startWorker({ database, logger, mediaStorage });

registerShutdown(logger, async () => {
  await worker.stop();
  await database.$client.end();
});

await worker.promise;
