import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { AppConfig } from '../config/config';
import type { FileSource } from './storedFile';
import { writeFileAtomically } from './writeFileAtomically';

type RenderPreview = () => Promise<Uint8Array>;

export type PreviewCache = {
  /**
   * Calls `renderPreview` only when `key` is neither stored nor being rendered. Returns the content
   * instead of a path when it cannot be stored, as on a full disk.
   */
  getFile: (key: string, renderPreview: RenderPreview) => Promise<FileSource>;
};

type PreviewCacheConfig = Pick<AppConfig, 'MEDIA_DIRECTORY' | 'PREVIEW_CACHE_MAX_BYTES'>;

/** The share of the limit that an eviction leaves free, and that is written before the next. */
const HEADROOM_RATIO = 0.1;

/** Deletes the least recently read files of `directory` until the rest fit `maxByteLength`. */
async function evictFiles(directory: string, maxByteLength: number): Promise<void> {
  const files = [];
  for (const fileName of await readdir(directory)) {
    const path = join(directory, fileName);
    // A temporary file may have been renamed, or another process may have evicted the file.
    const stats = await stat(path).catch(() => null);
    if (stats) {
      files.push({ path, byteLength: stats.size, readTime: stats.atimeMs });
    }
  }
  files.sort((first, second) => second.readTime - first.readTime);
  let totalByteLength = 0;
  for (const { path, byteLength } of files) {
    totalByteLength += byteLength;
    if (totalByteLength > maxByteLength) {
      await rm(path, { force: true });
    }
  }
}

/**
 * Stores files as `<MEDIA_DIRECTORY>/previews/<key>.webp`, which may be deleted at any time.
 * Eviction reads the directory, so it covers earlier catalog versions and other processes.
 */
export function createDirectoryPreviewCache(
  { MEDIA_DIRECTORY, PREVIEW_CACHE_MAX_BYTES }: PreviewCacheConfig,
  logger: Logger,
): PreviewCache {
  const directory = join(MEDIA_DIRECTORY, 'previews');
  const headroom = PREVIEW_CACHE_MAX_BYTES * HEADROOM_RATIO;
  const pendingRenders = new Map<string, Promise<FileSource>>();
  let bytesUntilEviction = 0;

  async function storePreview(filePath: string, renderPreview: RenderPreview): Promise<FileSource> {
    const content = await renderPreview();
    try {
      await writeFileAtomically(filePath, content);
    } catch (error) {
      logger.error({ error }, 'Caching a preview failed');
      return { content };
    }
    bytesUntilEviction -= content.length;
    if (bytesUntilEviction <= 0) {
      bytesUntilEviction = headroom;
      evictFiles(directory, PREVIEW_CACHE_MAX_BYTES - headroom).catch((error: unknown) =>
        logger.error({ error }, 'Evicting cached previews failed'),
      );
    }
    return { path: filePath };
  }

  function renderOnce(filePath: string, renderPreview: RenderPreview): Promise<FileSource> {
    const pendingRender =
      pendingRenders.get(filePath) ??
      storePreview(filePath, renderPreview).finally(() => pendingRenders.delete(filePath));
    pendingRenders.set(filePath, pendingRender);
    return pendingRender;
  }

  return {
    async getFile(key, renderPreview) {
      const filePath = join(directory, `${key}.webp`);
      // Synchronous, so that no render can finish between this check and `renderOnce`.
      return existsSync(filePath) ? { path: filePath } : renderOnce(filePath, renderPreview);
    },
  };
}
