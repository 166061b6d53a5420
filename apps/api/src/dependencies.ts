import type { Logger } from 'pino';
import type { Catalog } from './catalog';
import type { AppConfig } from './config/config';
import type { Database } from './persistence/database';
import type { MediaStorage } from './providers/mediaStorage';
import type { PreviewCache } from './providers/previewCache';
import type { SmsSender } from './providers/smsSender';

/** Constructed by an entry point and handed to `createApp`. */
export type Dependencies = {
  config: AppConfig;
  logger: Logger;
  database: Database;
  catalog: Catalog;
  mediaStorage: MediaStorage;
  previewCache: PreviewCache;
  smsSender: SmsSender;
  generateSignInCode: () => string;
};
