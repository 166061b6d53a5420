import type { StoreApi } from 'zustand';

import type { AccountApi, ReportProgress } from '../api/accountApi';
import { hasErrorCode } from '../api/apiError';
import type { MediaPurpose } from '../api/types';
import type { FileStorage } from '../services/types';
import { updateDeviceState, type DeviceState } from './deviceStateStore';
import { throwStorageError } from './storageError';

export type MediaFile = { mediaId: string; path: string };

export type MediaBatch = {
  mediaFiles: MediaFile[];
  purpose: MediaPurpose;
  onProgress: ReportProgress;
};

export type MediaUploads = {
  /** Copies the file at `sourceUri`, and remembers that the server does not have it. */
  importFile: (sourceUri: string, mediaFile: MediaFile) => Promise<void>;
  /** Uploads the files of `batch` that the server lacks, and then sends the record that names them. */
  sendWithMedia: <TResult>(batch: MediaBatch, send: () => Promise<TResult>) => Promise<TResult>;
};

export function createMediaUploads(
  api: AccountApi,
  files: FileStorage,
  deviceState: StoreApi<DeviceState>,
): MediaUploads {
  const getPendingIds = (): string[] => deviceState.getState().pendingMediaIds;

  async function importFile(sourceUri: string, { mediaId, path }: MediaFile): Promise<void> {
    await files.importFile(sourceUri, path).catch(throwStorageError);
    await updateDeviceState(deviceState, { pendingMediaIds: [...getPendingIds(), mediaId] });
  }

  /** The server stores an id once, so repeating an upload is safe. */
  async function uploadFiles({ mediaFiles, purpose, onProgress }: MediaBatch): Promise<void> {
    for (const [index, { mediaId, path }] of mediaFiles.entries()) {
      if (await files.findFileUri(path)) {
        const form = new FormData();
        form.append('id', mediaId);
        form.append('purpose', purpose);
        await files.appendFileToForm(form, 'file', path);
        await api.uploadMedia(form, (progress) =>
          onProgress((index + progress) / mediaFiles.length),
        );
        const pendingMediaIds = getPendingIds().filter((pendingId) => pendingId !== mediaId);
        await updateDeviceState(deviceState, { pendingMediaIds });
      }
    }
  }

  const sendWithMedia: MediaUploads['sendWithMedia'] = async (batch, send) => {
    const pendingFiles = batch.mediaFiles.filter(({ mediaId }) =>
      getPendingIds().includes(mediaId),
    );
    await uploadFiles({ ...batch, mediaFiles: pendingFiles });
    try {
      return await send();
    } catch (error) {
      if (!hasErrorCode(error, 'media_not_found')) {
        throw error;
      }
    }
    // The server deletes a file that nothing names for 30 days, and `pendingMediaIds` can be lost.
    await uploadFiles(batch);
    return send();
  };

  return { importFile, sendWithMedia };
}
