import { listImageSources, parseMediaPath, type ImageSource } from '@toran/design';

import type { FileStorage } from '../services/types';
import { listBrandKits } from './brandKitStore';
import { listVisibleDrafts } from './draftStore';
import { createMusicPrefetcher } from './musicFiles';
import { handlePrefetchError } from './prefetchError';
import { listVisibleRecords } from './records/recordStore';
import { ARTWORK_DIRECTORY, getMediaDirectory } from './storageKeys';
import type { SyncDependencies } from './sync/syncDependencies';
import type { TemplateCache } from './templateCache';
import { MEGABYTE, trimDirectory } from './trimDirectory';

/** Keeps the images of every kit, draft and viewed template on the phone, and few others. */
export type OfflineImages = {
  /**
   * Also downloads the drafts' music. Rejects if the server is unreachable or the disk is full.
   * Concurrent calls share one pass.
   */
  downloadMissing: () => Promise<void>;
  trimUnneeded: () => Promise<void>;
};

type OfflineImagesDependencies = SyncDependencies & {
  files: FileStorage;
  templates: TemplateCache;
};

/** For each of artwork and photos: what the images that nothing names any more may take. */
const MAX_UNNEEDED_BYTE_LENGTH = 20 * MEGABYTE;

function parseMediaPaths(paths: (string | null)[]): ImageSource[] {
  return paths.flatMap((path) => (path ? parseMediaPath(path) : []));
}

export function createOfflineImages(dependencies: OfflineImagesDependencies): OfflineImages {
  const { userId, files, imageFiles, brandKits, drafts, exports, templates } = dependencies;
  const directories = [ARTWORK_DIRECTORY, getMediaDirectory(userId)];
  /** The paths that are on the phone, or that the server refused since launch. */
  let settledPaths: Set<string> | undefined;
  const prefetchMusic = createMusicPrefetcher(dependencies);
  let activePass: Promise<void> | null = null;

  /** Returns the images by path, the most useful first. */
  async function listNeededImages(): Promise<Map<string, ImageSource>> {
    const templateSources = await templates.listImageSources();
    const logoPaths = listBrandKits(brandKits.getState()).map(({ logoPath }) => logoPath);
    const draftSources = listVisibleDrafts(drafts.getState().records).flatMap(({ design }) =>
      design.layersJson.scenes.flatMap((scene) => listImageSources(scene.layers)),
    );
    const thumbnailUrls = listVisibleRecords(exports.getState().records).map(
      ({ item }) => item.thumbnailUrl,
    );
    const sources = [
      ...parseMediaPaths(logoPaths),
      ...draftSources,
      ...templateSources,
      ...parseMediaPaths(thumbnailUrls),
    ];
    return new Map(sources.map((source) => [imageFiles.getPath(source), source]));
  }

  async function listStoredPaths(): Promise<string[]> {
    const listings = directories.map(async (directory) =>
      (await files.listFileNames(directory)).map((name) => `${directory}/${name}`),
    );
    return (await Promise.all(listings)).flat();
  }

  /** Repeats until nothing is missing, because a sync can add drafts meanwhile. */
  async function downloadUntilComplete(): Promise<void> {
    settledPaths ??= new Set(await listStoredPaths());
    const paths = settledPaths;
    const missingImages = [...(await listNeededImages())].filter(([path]) => !paths.has(path));
    for (const [path, source] of missingImages) {
      await imageFiles.loadUri(source).catch(handlePrefetchError);
      paths.add(path);
    }
    const hadMissingMusic = await prefetchMusic();
    if (missingImages.length > 0 || hadMissingMusic) {
      await downloadUntilComplete();
    }
  }

  async function trimUnneeded(): Promise<void> {
    // An unreadable record may name a photo that exists nowhere else.
    if ([drafts, brandKits].some((store) => store.getState().unreadableIds.length > 0)) {
      return;
    }
    const neededImages = await listNeededImages();
    for (const directory of directories) {
      await trimDirectory(files, directory, {
        maxUnneededByteLength: MAX_UNNEEDED_BYTE_LENGTH,
        isNeeded: (path) => neededImages.has(path) || imageFiles.usedPaths.has(path),
      });
    }
    settledPaths = undefined;
  }

  function downloadMissing(): Promise<void> {
    activePass ??= downloadUntilComplete().finally(() => {
      activePass = null;
    });
    return activePass;
  }

  return { downloadMissing, trimUnneeded };
}
