import type { Logger } from 'pino';
import type { Catalog } from './catalog';
import type { AppConfig } from './config/config';
import type { CopyComposer } from './generation/copies/copyTask';
import type { Database } from './persistence/database';
import type { CodeSender } from './providers/codeSender';
import type { MediaStorage } from './providers/mediaStorage';
import type { MusicLibrary } from './providers/musicLibrary';
import type { PreviewCache } from './providers/previewCache';
import type { PreviewRenderer } from './providers/previewRenderer';
import type { PurchaseVerifier } from './providers/purchaseVerifier';

/** Constructed by an entry point and handed to `createApp`. */
export type Dependencies = {
  config: AppConfig;
  logger: Logger;
  database: Database;
  catalog: Catalog;
  mediaStorage: MediaStorage;
  musicLibrary: MusicLibrary;
  /** False when ffmpeg is not installed. */
  isRenderingAvailable: boolean;
  previewCache: PreviewCache;
  previewRenderer: PreviewRenderer;
  copyComposer: CopyComposer;
  smsSender: CodeSender;
  emailSender: CodeSender;
  purchaseVerifier: PurchaseVerifier;
  generateSignInCode: () => string;
};
