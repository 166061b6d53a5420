import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { AppConfig } from '../config/config';
import { writeFileAtomically } from './writeFileAtomically';

type RenderPreview = () => Promise<Uint8Array>;

export type PreviewCache = {
  /** Calls `renderPreview` only when `key` is neither stored nor being rendered. */
  getContent: (key: string, renderPreview: RenderPreview) => Promise<Uint8Array>;
};

type PreviewCacheConfig = Pick<AppConfig, 'MEDIA_DIRECTORY' | 'PREVIEW_CACHE_MAX_BYTES'>;

/** The share of the limit that an eviction leaves free, and that is written before the next. */
const HEADROOM_RATIO = 0.1;
/** About a thousand previews. */
const MAX_MEMORY_BYTE_LENGTH = 32 * 1024 * 1024;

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
 * Eviction reads the directory, so it covers earlier catalog versions and other processes. The
 * most recently read files are also kept in memory.
 */
export function createDirectoryPreviewCache(
  { MEDIA_DIRECTORY, PREVIEW_CACHE_MAX_BYTES }: PreviewCacheConfig,
  logger: Logger,
): PreviewCache {
  const directory = join(MEDIA_DIRECTORY, 'previews');
  const headroom = PREVIEW_CACHE_MAX_BYTES * HEADROOM_RATIO;
  let bytesUntilEviction = 0;

  async function storePreview(filePath: string, content: Uint8Array): Promise<void> {
    await writeFileAtomically(filePath, content);
    bytesUntilEviction -= content.length;
    if (bytesUntilEviction <= 0) {
      bytesUntilEviction = headroom;
      evictFiles(directory, PREVIEW_CACHE_MAX_BYTES - headroom).catch((error: unknown) =>
        logger.error({ error }, 'Evicting cached previews failed'),
      );
    }
  }

  async function loadPreview(key: string, renderPreview: RenderPreview): Promise<Uint8Array> {
    const filePath = join(directory, `${key}.webp`);
    const storedContent = await readFile(filePath).catch(() => null);
    if (storedContent) {
      return storedContent;
    }
    const content = await renderPreview();
    // On a full disk, the preview is still served.
    await storePreview(filePath, content).catch((error: unknown) =>
      logger.error({ error }, 'Caching a preview failed'),
    );
    return content;
  }

  const recentPreviews = new LRUCache<string, Uint8Array, RenderPreview>({
    maxSize: MAX_MEMORY_BYTE_LENGTH,
    sizeCalculation: (content, key) => content.length + key.length,
    // A request still needs its result if the entry is evicted while it loads.
    ignoreFetchAbort: true,
    fetchMethod: (key, _staleContent, { context: renderPreview }) =>
      loadPreview(key, renderPreview),
  });

  return {
    getContent: (key, renderPreview) => recentPreviews.forceFetch(key, { context: renderPreview }),
  };
}
