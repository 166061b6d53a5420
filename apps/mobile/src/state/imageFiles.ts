import { getMediaPath, type ImageSource } from '@toran/design';
import { randomUUID } from 'expo-crypto';

import type { AccountApi } from '../api/accountApi';
import type { FileStorage } from '../services/types';
import { convertUrlToFileName, findOrDownloadFile } from './localFiles';
import type { MediaUploads } from './mediaUploads';
import { ARTWORK_DIRECTORY, getMediaDirectory } from './storageKeys';

/** Keeps each image that a design draws in the document directory, where it is never purged. */
export type ImageFiles = {
  getPath: (source: ImageSource) => string;
  /** Returns the URI of the local file, after downloading it if necessary. */
  loadUri: (source: ImageSource) => Promise<string>;
  /** Like `loadUri`, for an image that needs the access token. `url` is relative to the API. */
  loadPrivateUri: (url: string) => Promise<string>;
  /** Copies a picked image into the account's directory, and returns its new media id. */
  importMedia: (uri: string) => Promise<string>;
  /** The paths that were loaded or imported since launch. A screen may still show them. */
  usedPaths: ReadonlySet<string>;
};

type ImageFilesDependencies = {
  userId: string;
  api: AccountApi;
  files: FileStorage;
  mediaUploads: MediaUploads;
};

function getDownloadUrl(source: ImageSource): string {
  return source.kind === 'artwork'
    ? `/artwork/${source.artworkId}.webp`
    : getMediaPath(source.mediaId);
}

export function createImageFiles(dependencies: ImageFilesDependencies): ImageFiles {
  const { userId, mediaUploads } = dependencies;
  const usedPaths = new Set<string>();
  const loadsByPath = new Map<string, Promise<string>>();

  function getPath(source: ImageSource): string {
    return source.kind === 'artwork'
      ? `${ARTWORK_DIRECTORY}/${source.artworkId}.webp`
      : `${getMediaDirectory(userId)}/${source.mediaId}`;
  }

  function loadFile(url: string, path: string): Promise<string> {
    usedPaths.add(path);
    const load =
      loadsByPath.get(path) ??
      findOrDownloadFile(dependencies, url, path).finally(() => loadsByPath.delete(path));
    loadsByPath.set(path, load);
    return load;
  }

  function loadUri(source: ImageSource): Promise<string> {
    return loadFile(getDownloadUrl(source), getPath(source));
  }

  function loadPrivateUri(url: string): Promise<string> {
    return loadFile(url, `${getMediaDirectory(userId)}/${convertUrlToFileName(url)}`);
  }

  async function importMedia(uri: string): Promise<string> {
    const mediaId = randomUUID();
    const path = getPath({ kind: 'media', mediaId });
    usedPaths.add(path);
    await mediaUploads.importFile(uri, { mediaId, path });
    return mediaId;
  }

  return { getPath, loadUri, loadPrivateUri, importMedia, usedPaths };
}
