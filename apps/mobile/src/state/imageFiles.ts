import { getMediaPath, type ImageSource } from '@toran/design';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { AccountApi } from '../api/accountApi';
import type { MediaPurpose } from '../api/types';
import type { FileStorage } from '../services/types';
import type { DeviceState } from './deviceStateStore';
import { getMediaDirectory } from './storageKeys';

/** Keeps each image that a design draws in the document directory, where it is never purged. */
export type ImageFiles = {
  getPath: (source: ImageSource) => string;
  /** Returns the URI of the local file, after downloading it if necessary. */
  loadUri: (source: ImageSource) => Promise<string>;
  /** Copies a picked image into the account's directory, and returns its new media id. */
  importMedia: (uri: string) => Promise<string>;
  /** Uploads `mediaId` unless the server has it already. */
  uploadMedia: (mediaId: string, purpose: MediaPurpose) => Promise<void>;
};

type ImageFilesDependencies = {
  userId: string;
  api: AccountApi;
  files: FileStorage;
  deviceState: StoreApi<DeviceState>;
};

function getDownloadUrl(source: ImageSource): string {
  return source.kind === 'artwork'
    ? `/artwork/${source.artworkId}.webp`
    : getMediaPath(source.mediaId);
}

export function createImageFiles(dependencies: ImageFilesDependencies): ImageFiles {
  const { userId, api, files, deviceState } = dependencies;

  function getPath(source: ImageSource): string {
    return source.kind === 'artwork'
      ? `artwork/${source.artworkId}.webp`
      : `${getMediaDirectory(userId)}/${source.mediaId}`;
  }

  async function loadUri(source: ImageSource): Promise<string> {
    const path = getPath(source);
    return (
      (await files.findFileUri(path)) ??
      files.writeFile(path, new Uint8Array(await api.downloadFile(getDownloadUrl(source))))
    );
  }

  async function importMedia(uri: string): Promise<string> {
    const mediaId = randomUUID();
    await files.importFile(uri, getPath({ kind: 'media', mediaId }));
    deviceState.setState((state) => ({ pendingMediaIds: [...state.pendingMediaIds, mediaId] }));
    return mediaId;
  }

  async function uploadMedia(mediaId: string, purpose: MediaPurpose): Promise<void> {
    if (!deviceState.getState().pendingMediaIds.includes(mediaId)) {
      return;
    }
    const form = new FormData();
    form.append('id', mediaId);
    form.append('purpose', purpose);
    await files.appendFileToForm(form, 'file', getPath({ kind: 'media', mediaId }));
    await api.uploadMedia(form);
    deviceState.setState((state) => ({
      pendingMediaIds: state.pendingMediaIds.filter((pendingId) => pendingId !== mediaId),
    }));
  }

  return { getPath, loadUri, importMedia, uploadMedia };
}
