import { createApp } from './app';
import { loadCatalog } from './catalog';
import { parseConfig, serverConfigSchema } from './config/config';
import { startHttpServer } from './httpServer';
import { createLogger } from './logger';
import { createDatabase } from './persistence/database';
import { createDirectoryMediaStorage } from './providers/mediaStorage';
import { createDirectoryPreviewCache } from './providers/previewCache';
import { createSmsHookSender } from './providers/smsSender';
import { generateRandomCode } from './services/signIn';
import { registerShutdown } from './shutdown';

const config = parseConfig(serverConfigSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);

const app = createApp({
  config,
  logger,
  database,
  catalog: loadCatalog(),
  mediaStorage: createDirectoryMediaStorage(config.MEDIA_DIRECTORY),
  previewCache: createDirectoryPreviewCache(config.MEDIA_DIRECTORY),
  smsSender: createSmsHookSender({ url: config.SMS_HOOK_URL, secret: config.SMS_HOOK_SECRET }),
  generateSignInCode: generateRandomCode,
});

const server = await startHttpServer(app, config.PORT);
logger.info({ port: server.port }, 'Listening');

registerShutdown(logger, async () => {
  await server.stop();
  await database.$client.end();
});
