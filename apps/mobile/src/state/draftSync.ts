import { listMediaIds, migrateDocument } from '@toran/design';
import type { StoreApi } from 'zustand';

import type { AccountApi } from '../api/accountApi';
import { hasErrorCode, isTransientError } from '../api/apiError';
import type { Design, DesignInput } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { DeviceState } from './deviceStateStore';
import type { DraftRecord } from './draftStorage';
import { listPendingRecords, type DraftStore } from './draftStore';
import type { ImageFiles } from './imageFiles';

/** `editKeptAsCopy`: another phone had a newer edit. `editDropped`: it had deleted the design. */
export type SyncConflict = { kind: 'editKeptAsCopy' | 'editDropped'; title: string };

export type DraftSyncDependencies = {
  api: AccountApi;
  drafts: DraftStore;
  deviceState: StoreApi<DeviceState>;
  imageFiles: ImageFiles;
};

export type SyncDrafts = (onConflict: (conflict: SyncConflict) => void) => Promise<void>;

/** Stores the server's version of a design, or removes the draft if `design` is a tombstone. */
function applyServerDesign(drafts: DraftStore, design: Design): Promise<void> {
  const { id, brandKitId, templateId, source, type, title, musicTrackId, updatedAt } = design;
  if (design.layersJson === null) {
    return drafts.getState().removeRecord(id);
  }
  const layersJson = migrateDocument(design.layersJson);
  return drafts.getState().putRecord({
    design: {
      id,
      brandKitId,
      templateId,
      source,
      type,
      title,
      layersJson,
      musicTrackId,
      updatedAt,
    },
    pendingChange: null,
  });
}

function detectConflict(sent: DesignInput, stored: Design): SyncConflict | null {
  if (stored.deletedAt !== null) {
    return { kind: 'editDropped', title: sent.title };
  }
  const isStoredNewer = Date.parse(stored.updatedAt) > Date.parse(sent.updatedAt);
  return isStoredNewer ? { kind: 'editKeptAsCopy', title: sent.title } : null;
}

async function pushRecord(
  { api, drafts, imageFiles }: DraftSyncDependencies,
  record: DraftRecord,
): Promise<SyncConflict | null> {
  const { design } = record;
  if (record.pendingChange === 'delete') {
    await api.deleteDesign(design.id);
    await drafts.getState().removeRecord(design.id);
    return null;
  }

  for (const mediaId of listMediaIds(design.layersJson)) {
    await imageFiles.uploadMedia(mediaId, 'photo');
  }
  const stored = await api.saveDesign(design, `${design.id}:${design.updatedAt}`);
  if (drafts.getState().records[design.id] !== record) {
    // The draft changed during the request; the next run sends that version.
    return null;
  }
  const conflict = detectConflict(design, stored);
  const copySaved = conflict?.kind === 'editKeptAsCopy' && drafts.getState().saveCopy(design);
  await Promise.all([copySaved, applyServerDesign(drafts, stored)]);
  return conflict;
}

async function pullChanges({ api, drafts, deviceState }: DraftSyncDependencies): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await api.listDesigns(deviceState.getState().syncCursor ?? undefined);
    const { records } = drafts.getState();
    await Promise.all(
      page.items
        .filter((design) => !records[design.id]?.pendingChange)
        .map((design) => applyServerDesign(drafts, design)),
    );
    deviceState.setState({ syncCursor: page.syncCursor });
    hasNextPage = page.nextCursor !== null;
  }
}

/** Returns a function that sends the pending changes and then receives the server's. */
export function createDraftSync(dependencies: DraftSyncDependencies): SyncDrafts {
  const syncOnce: SyncDrafts = async (onConflict) => {
    for (const record of listPendingRecords(dependencies.drafts.getState().records)) {
      try {
        const conflict = await pushRecord(dependencies, record);
        if (conflict) {
          onConflict(conflict);
        }
      } catch (error) {
        if (isTransientError(error) || hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        // A rejected record stays on the phone, and must not block the others.
        reportError(error);
      }
    }
    await pullChanges(dependencies);
  };

  // Runs never overlap: each starts when the previous one has settled.
  let previousRun: Promise<unknown> = Promise.resolve();
  return (onConflict) => {
    const run = previousRun.then(() => syncOnce(onConflict));
    previousRun = Promise.allSettled([run]);
    return run;
  };
}
