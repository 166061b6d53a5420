import { listMediaIds, migrateDocument } from '@toran/design';

import type { ReportProgress, WriteOptions } from '../../api/accountApi';
import { hasErrorCode } from '../../api/apiError';
import type { Design, DesignInput } from '../../api/types';
import { assertDocumentSize } from '../../validation/documentSize';
import { isUnsentBrandKit } from '../brandKitStore';
import { updateDeviceState } from '../deviceStateStore';
import { DRAFT_FORMAT, type DraftRecord } from '../draftStorage';
import { createEditableCollection } from './editableCollection';
import type { SyncDependencies } from './syncDependencies';
import type { ChangePage, SyncedCollection } from './syncedCollection';

/** Returns null for a tombstone. Throws if the document is that of a newer release. */
export function convertServerDesign(design: Design): DraftRecord | null {
  const { id, brandKitId, templateId, source, type, title, musicTrackId, updatedAt } = design;
  if (design.layersJson === null) {
    return null;
  }
  const fields = { id, brandKitId, templateId, source, type, title, musicTrackId, updatedAt };
  return {
    design: { ...fields, layersJson: migrateDocument(design.layersJson) },
    status: design.status,
    pendingChange: null,
  };
}

export function createDesignCollection(
  dependencies: SyncDependencies,
): SyncedCollection<DraftRecord> {
  const { api, brandKits, drafts, deviceState, imageFiles, mediaUploads } = dependencies;

  async function fetchChanges(cursor?: string): Promise<ChangePage<DraftRecord>> {
    const page = await api.listDesigns(cursor ?? deviceState.getState().syncCursor ?? undefined);
    return {
      changes: page.items.map((design) => ({
        id: design.id,
        convertRecord: () => convertServerDesign(design),
      })),
      nextCursor: page.nextCursor,
      saveCheckpoint: () => updateDeviceState(deviceState, { syncCursor: page.syncCursor }),
    };
  }

  async function saveDesign(design: DesignInput, writeOptions: WriteOptions): Promise<Design> {
    try {
      return await api.saveDesign(design, writeOptions);
    } catch (error) {
      if (!hasErrorCode(error, 'brand_kit_not_found')) {
        throw error;
      }
      // The kit was deleted before it reached the server, so the design is unbranded.
      return api.saveDesign({ ...design, brandKitId: null }, writeOptions);
    }
  }

  async function writeRecord(
    { design }: DraftRecord,
    writeOptions: WriteOptions,
    onProgress: ReportProgress,
  ): Promise<DraftRecord | null> {
    assertDocumentSize(design.layersJson);
    const mediaFiles = listMediaIds(design.layersJson).map((mediaId) => ({
      mediaId,
      path: imageFiles.getPath({ kind: 'media', mediaId }),
    }));
    const stored = await mediaUploads.sendWithMedia(
      { mediaFiles, purpose: 'photo', onProgress },
      () => saveDesign(design, writeOptions),
    );
    return convertServerDesign(stored);
  }

  return {
    ...createEditableCollection({
      recordKind: 'design',
      format: DRAFT_FORMAT,
      store: drafts,
      getTitle: (design) => design.title,
      reportConflict: dependencies.reportConflict,
      writeRecord,
    }),
    fetchChanges,
    isWaiting: ({ design }) => isUnsentBrandKit(brandKits.getState(), design.brandKitId),
    sendDeletion: api.deleteDesign,
  };
}
