import { workerConfigSchema } from './config/config';
import { startComposerThreads } from './generation/composition/startComposerThreads';
import { createConfiguredGenerator } from './generation/createConfiguredGenerator';
import { startRenderWorker } from './jobs/startRenderWorker';
import { startWorker } from './jobs/startWorker';
import { createLogger } from './logger';
import { resolvePackagePath } from './packagePaths';
import { createDatabase } from './persistence/database';
import { lowerPriority } from './processPriority';
import { readFirstFrameWithFfmpeg } from './providers/firstFrame';
import { createDirectoryMediaStorage } from './providers/mediaStorage';
import { loadMusicLibrary } from './providers/musicLibrary';
import { createVideoRenderer } from './rendering/video';
import { registerShutdown } from './shutdown';
import { exitUnlessMigrated, exitUnlessWritable, readConfigOrExit } from './startupChecks';

lowerPriority();

const config = readConfigOrExit(workerConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);
await exitUnlessMigrated(database);
await exitUnlessWritable(config.MEDIA_DIRECTORY);

const mediaStorage = createDirectoryMediaStorage(config.MEDIA_DIRECTORY);

const posterComposer = startComposerThreads(resolvePackagePath('dist/composerThread.js'));
const posterGenerator = createConfiguredGenerator(config, logger, posterComposer);
const worker = await startWorker({ database, logger, mediaStorage, posterGenerator });

const videoRenderer = createVideoRenderer({
  processModulePath: resolvePackagePath('dist/videoProcess.js'),
});
if (!videoRenderer.isAvailable) {
  logger.warn('ffmpeg with libx264 is not on the PATH, so the renders of this worker fail');
}
const renderWorker = await startRenderWorker(
  {
    database,
    logger,
    mediaStorage,
    musicLibrary: loadMusicLibrary(),
    videoRenderer,
    readFirstFrame: readFirstFrameWithFfmpeg,
  },
  config.RENDER_CONCURRENCY,
);

registerShutdown(logger, async () => {
  await Promise.all([worker.stop(), renderWorker.stop()]);
  await Promise.all([posterComposer.stop(), database.$client.end()]);
});
logger.info('Waiting for jobs');
