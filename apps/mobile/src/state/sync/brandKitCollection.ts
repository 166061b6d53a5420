import { parseMediaPath } from '@toran/design';

import type { ReportProgress, WriteOptions } from '../../api/accountApi';
import { hasErrorCode } from '../../api/apiError';
import { BRAND_KIT_FORMAT, type BrandKitRecord } from '../brandKitStore';
import { updateDeviceState } from '../deviceStateStore';
import { isOnServer } from '../records/editableRecords';
import { createEditableCollection } from './editableCollection';
import type { SyncDependencies } from './syncDependencies';
import type { ChangePage, RemoteChange, SyncedCollection } from './syncedCollection';

export function createBrandKitCollection(
  dependencies: SyncDependencies,
): SyncedCollection<BrandKitRecord> {
  const { api, brandKits, deviceState, imageFiles, mediaUploads, reportConflict } = dependencies;

  /** The server lists all kits, at most 100, without tombstones: a kit that is absent was deleted. */
  async function fetchChanges(): Promise<ChangePage<BrandKitRecord>> {
    const { items } = await api.listBrandKits();
    const listed = items.map((brandKit, sortIndex): RemoteChange<BrandKitRecord> => ({
      id: brandKit.id,
      convertRecord: () => ({ brandKit, sortIndex, pendingChange: null }),
    }));
    const deleted = Object.entries(brandKits.getState().records)
      .filter(([id, record]) => isOnServer(record) && !items.some((item) => item.id === id))
      .map(([id]) => ({ id, convertRecord: () => null }));
    return {
      changes: [...listed, ...deleted],
      nextCursor: null,
      saveCheckpoint: () => updateDeviceState(deviceState, { hasBrandKitList: true }),
    };
  }

  async function writeRecord(
    { brandKit: { userId, ...input }, sortIndex }: BrandKitRecord,
    writeOptions: WriteOptions,
    onProgress: ReportProgress,
  ): Promise<BrandKitRecord | null> {
    const logo = input.logoPath ? parseMediaPath(input.logoPath) : null;
    const mediaFiles = logo ? [{ mediaId: logo.mediaId, path: imageFiles.getPath(logo) }] : [];
    try {
      const brandKit = await mediaUploads.sendWithMedia(
        { mediaFiles, purpose: 'logo', onProgress },
        () => api.saveBrandKit(input, writeOptions),
      );
      return { brandKit, sortIndex, pendingChange: null };
    } catch (error) {
      if (hasErrorCode(error, 'brand_kit_deleted')) {
        return null;
      }
      throw error;
    }
  }

  async function sendDeletion(id: string): Promise<void> {
    try {
      await api.deleteBrandKit(id);
    } catch (error) {
      // The kit never reached the server.
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
  }

  return {
    ...createEditableCollection({
      recordKind: 'brandKit',
      format: BRAND_KIT_FORMAT,
      store: brandKits,
      getTitle: (brandKit) => brandKit.name,
      reportConflict,
      writeRecord,
    }),
    fetchChanges,
    isWaiting: () => false,
    sendDeletion,
  };
}
