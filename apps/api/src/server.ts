import { createApp } from './app';
import { loadCatalog } from './catalog';
import { serverConfigSchema } from './config/config';
import { getKnowledge } from './generation/assistant/knowledge';
import { startCopyThread } from './generation/copies/startCopyThread';
import { startHttpServer } from './httpServer';
import { createLogger } from './logger';
import { resolvePackagePath } from './packagePaths';
import { createDatabase } from './persistence/database';
import { createSmtpSender } from './providers/emailSender';
import { createDirectoryMediaStorage } from './providers/mediaStorage';
import { loadMusicLibrary } from './providers/musicLibrary';
import { createDirectoryPreviewCache } from './providers/previewCache';
import { startPreviewThreads } from './providers/previewRenderer';
import {
  createHookPurchaseVerifier,
  unconfiguredPurchaseVerifier,
} from './providers/purchaseVerifier';
import { createSmsHookSender } from './providers/smsSender';
import { createVideoRenderer } from './rendering/video';
import { generateRandomCode } from './services/codes';
import { registerShutdown } from './shutdown';
import { exitUnlessMigrated, exitUnlessWritable, readConfigOrExit } from './startupChecks';

const config = readConfigOrExit(serverConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);
await exitUnlessMigrated(database);
await exitUnlessWritable(config.MEDIA_DIRECTORY);

const previewRenderer = startPreviewThreads(resolvePackagePath('dist/previewThread.js'));
const copyComposer = startCopyThread(resolvePackagePath('dist/copyThread.js'));
const videoRenderer = createVideoRenderer({
  processModulePath: resolvePackagePath('dist/videoProcess.js'),
});

const app = createApp({
  config,
  logger,
  database,
  catalog: loadCatalog(),
  mediaStorage: createDirectoryMediaStorage(config.MEDIA_DIRECTORY),
  musicLibrary: loadMusicLibrary(),
  isRenderingAvailable: videoRenderer.isAvailable,
  previewCache: createDirectoryPreviewCache(config, logger),
  previewRenderer,
  copyComposer,
  smsSender: createSmsHookSender({ url: config.SMS_HOOK_URL, secret: config.SMS_HOOK_SECRET }),
  emailSender: createSmtpSender({ url: config.SMTP_URL, fromAddress: config.MAIL_FROM }),
  purchaseVerifier:
    config.PURCHASE_VERIFY_URL && config.PURCHASE_VERIFY_SECRET
      ? createHookPurchaseVerifier({
          url: config.PURCHASE_VERIFY_URL,
          secret: config.PURCHASE_VERIFY_SECRET,
        })
      : unconfiguredPurchaseVerifier,
  generateSignInCode: generateRandomCode,
});

// Loading takes most of a second, which would otherwise delay every request in progress.
getKnowledge();

const server = await startHttpServer(app, config.PORT);
registerShutdown(logger, async () => {
  await server.stop();
  await Promise.all([previewRenderer.stop(), copyComposer.stop(), database.$client.end()]);
});

logger.info({ port: server.port }, 'Listening');
if (!videoRenderer.isAvailable) {
  logger.warn('ffmpeg with libx264 is not on the PATH, so MP4 exports are refused');
}
