import { createApp } from '../src/app';
import { loadCatalog } from '../src/catalog';
import { appConfigSchema, parseConfig } from '../src/config/config';
import type { Dependencies } from '../src/dependencies';
import { startComposerThreads } from '../src/generation/composition/startComposerThreads';
import { startCopyThread } from '../src/generation/copies/startCopyThread';
import { createConfiguredGenerator } from '../src/generation/createConfiguredGenerator';
import type { PosterGenerator } from '../src/generation/posterGenerator';
import { startHttpServer } from '../src/httpServer';
import { startRenderWorker } from '../src/jobs/startRenderWorker';
import { startWorker } from '../src/jobs/startWorker';
import { createLogger } from '../src/logger';
import { resolvePackagePath } from '../src/packagePaths';
import { createDatabase } from '../src/persistence/database';
import { migrateDatabase } from '../src/persistence/migrations';
import type { CodeSender } from '../src/providers/codeSender';
import { readFirstFrameWithFfmpeg } from '../src/providers/firstFrame';
import { createDirectoryMediaStorage } from '../src/providers/mediaStorage';
import { loadMusicLibrary } from '../src/providers/musicLibrary';
import { createDirectoryPreviewCache } from '../src/providers/previewCache';
import { startPreviewThreads } from '../src/providers/previewRenderer';
import { createVideoRenderer } from '../src/rendering/video';
import { seedCatalog } from '../src/services/catalogSeeding';
import { registerShutdown } from '../src/shutdown';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  describeConnectionFailure,
} from './localPostgres';
import { createSandboxPurchaseVerifier } from './sandboxPurchaseVerifier';
import { seedTestLogins } from './seedTestLogins';
import { describeTestLogins, FIXED_CODE } from './testLogins';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  LOG_LEVEL: 'warn',
  AUTH_SECRET: 'development-only-secret-0123456789',
  MEDIA_DIRECTORY: resolvePackagePath('dev/storage'),
  CORS_ORIGINS: '*',
  CODES_PER_RECIPIENT_PER_HOUR: '10000',
  CODES_PER_ADDRESS_PER_HOUR: '10000',
  VERIFICATIONS_PER_ADDRESS_PER_HOUR: '10000',
  FAILED_LOGINS_PER_RECIPIENT_PER_HOUR: '10000',
};

/** Runs the API and the worker in one process, with a fixed sign-in code and a sandbox store. */
export async function startDevServer(
  environment: Record<string, string | undefined>,
  wrapGenerator = (generator: PosterGenerator): PosterGenerator => generator,
): Promise<void> {
  const config = parseConfig(appConfigSchema, { ...DEFAULT_ENVIRONMENT, ...environment });

  await createDatabaseIfMissing(config.DATABASE_URL).catch((error: unknown) => {
    console.error(describeConnectionFailure(config.DATABASE_URL, error));
    process.exit(1);
  });

  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  const catalog = loadCatalog();
  await migrateDatabase(database, logger);
  await seedCatalog(database, catalog);

  const consoleSender: CodeSender = {
    sendCode: async (destination, code) => console.log(`Code for ${destination}: ${code}`),
  };
  const videoRenderer = createVideoRenderer({
    processModulePath: resolvePackagePath('dev/videoProcess.mjs'),
  });
  const copyComposer = startCopyThread(resolvePackagePath('dev/copyThread.mjs'));
  const dependencies: Dependencies = {
    config,
    logger,
    database,
    catalog,
    mediaStorage: createDirectoryMediaStorage(config.MEDIA_DIRECTORY),
    musicLibrary: loadMusicLibrary(),
    isRenderingAvailable: videoRenderer.isAvailable,
    previewCache: createDirectoryPreviewCache(config, logger),
    previewRenderer: startPreviewThreads(resolvePackagePath('dev/previewThread.mjs')),
    copyComposer,
    smsSender: consoleSender,
    emailSender: consoleSender,
    purchaseVerifier: createSandboxPurchaseVerifier(database),
    generateSignInCode: () => FIXED_CODE,
  };
  await seedTestLogins(dependencies);

  const posterComposer = startComposerThreads(resolvePackagePath('dev/composerThread.mjs'));
  const posterGenerator = wrapGenerator(createConfiguredGenerator(config, logger, posterComposer));
  const worker = await startWorker({ ...dependencies, posterGenerator });
  const renderWorker = await startRenderWorker(
    { ...dependencies, videoRenderer, readFirstFrame: readFirstFrameWithFfmpeg },
    config.RENDER_CONCURRENCY,
  );
  const server = await startHttpServer(createApp(dependencies), config.PORT);
  console.log(`API and worker are running at http://localhost:${server.port}`);
  console.log(describeTestLogins());
  if (!videoRenderer.isAvailable) {
    console.warn('ffmpeg with libx264 is not on the PATH, so MP4 exports are refused');
  }

  registerShutdown(logger, async () => {
    await Promise.all([server.stop(), worker.stop(), renderWorker.stop()]);
    await Promise.all([
      dependencies.previewRenderer.stop(),
      copyComposer.stop(),
      posterComposer.stop(),
      database.$client.end(),
    ]);
  });
}
