import { Image } from 'expo-image';

import type { FileStorage, Services } from '../services/types';
import { convertUrlToFileName } from './localFiles';
import { PREVIEW_DIRECTORY } from './storageKeys';
import { MEGABYTE, trimDirectory } from './trimDirectory';

const MAX_UNNEEDED_BYTE_LENGTH = 20 * MEGABYTE;

/** A preview's `url` contains a hash of its content, so a stored copy is never outdated. */
function getPreviewPath(url: string): string {
  return `${PREVIEW_DIRECTORY}/${convertUrlToFileName(url)}`;
}

export function findPreviewUri(files: FileStorage, url: string): Promise<string | null> {
  return files.findFileUri(getPreviewPath(url));
}

/**
 * Copies the preview at `url` to the document directory, from expo-image's disk cache if it is
 * there. The system can purge that cache, and on iOS its entries expire after a week.
 */
export async function keepPreview({ files, http }: Services, url: string): Promise<void> {
  if (await findPreviewUri(files, url)) {
    return;
  }
  const cachePath = await Image.getCachePathAsync(http.getUri({ url }));
  if (cachePath) {
    await files.importFile(`file://${cachePath}`, getPreviewPath(url));
  } else {
    const { data } = await http.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
    await files.writeFile(getPreviewPath(url), new Uint8Array(data));
  }
}

/** Returns the value of each field of `data`, at any depth, whose name ends in `Url`. */
function listUrls(data: unknown): string[] {
  return Object.entries(data ?? {}).flatMap(([name, value]) => {
    if (typeof value === 'string') {
      return name.endsWith('Url') ? value : [];
    }
    return listUrls(value);
  });
}

/** Bounds the previews that none of `cachedLists` shows. */
export function trimPreviews(files: FileStorage, cachedLists: unknown[]): Promise<void> {
  const neededPaths = new Set(listUrls(cachedLists).map(getPreviewPath));
  return trimDirectory(files, PREVIEW_DIRECTORY, {
    maxUnneededByteLength: MAX_UNNEEDED_BYTE_LENGTH,
    isNeeded: (path) => neededPaths.has(path),
  });
}
