// A render worker in a process of its own, which a test can kill.
import { parseConfig, workerConfigSchema } from '../src/config/config';
import { startRenderWorker } from '../src/jobs/startRenderWorker';
import { createLogger } from '../src/logger';
import { createDatabase } from '../src/persistence/database';
import { createDirectoryMediaStorage } from '../src/providers/mediaStorage';
import { createRealRendering } from './realRendering';

const config = parseConfig(workerConfigSchema, process.env);
const logger = createLogger('silent');

await startRenderWorker(
  {
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    mediaStorage: createDirectoryMediaStorage(config.MEDIA_DIRECTORY),
    musicLibrary: new Map(),
    ...createRealRendering(),
  },
  1,
);
