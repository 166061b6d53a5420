import { listMediaIds, migrateDocument } from '@toran/design';
import type { StoreApi } from 'zustand';

import type { AccountApi } from '../api/accountApi';
import { ApiError, hasErrorCode, isTransientError } from '../api/apiError';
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

/** Resolves with the error of each change that could not be sent, and that stays pending. */
export type SyncDrafts = (onConflict: (conflict: SyncConflict) => void) => Promise<unknown[]>;

/** Returns null for a tombstone. Throws if the document is that of a newer release. */
function convertServerDesign(design: Design): DraftRecord | null {
  const { id, brandKitId, templateId, source, type, title, musicTrackId, updatedAt } = design;
  if (design.layersJson === null) {
    return null;
  }
  const fields = { id, brandKitId, templateId, source, type, title, musicTrackId, updatedAt };
  return {
    design: { ...fields, layersJson: migrateDocument(design.layersJson) },
    pendingChange: null,
  };
}

function replaceRecord(drafts: DraftStore, id: string, record: DraftRecord | null): Promise<void> {
  return record ? drafts.getState().putRecord(record) : drafts.getState().removeRecord(id);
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
  // Converted first: if that throws, no copy is made, and the edit stays pending.
  const storedRecord = convertServerDesign(stored);
  const copySaved = conflict?.kind === 'editKeptAsCopy' && drafts.getState().saveCopy(design);
  await Promise.all([copySaved, replaceRecord(drafts, design.id, storedRecord)]);
  return conflict;
}

/** Returns false if `design` could not be read or stored. A pending change is never overwritten. */
export async function receiveDesign(drafts: DraftStore, design: Design): Promise<boolean> {
  try {
    if (!drafts.getState().records[design.id]?.pendingChange) {
      await replaceRecord(drafts, design.id, convertServerDesign(design));
    }
    return true;
  } catch (error) {
    reportError(error);
    return false;
  }
}

async function pullChanges({ api, drafts, deviceState }: DraftSyncDependencies): Promise<void> {
  let cursor = deviceState.getState().syncCursor;
  let hasReceivedAll = true;
  do {
    const page = await api.listDesigns(cursor ?? undefined);
    const results = await Promise.all(page.items.map((design) => receiveDesign(drafts, design)));
    // The stored cursor stays before a design that failed, so that a later pull repeats it.
    hasReceivedAll &&= results.every(Boolean);
    if (hasReceivedAll) {
      deviceState.setState({ syncCursor: page.syncCursor });
    }
    cursor = page.nextCursor;
  } while (cursor !== null);
}

/** Status 500 can be caused by one record. Every other transient failure applies to all of them. */
function affectsAllRecords(error: unknown): boolean {
  const isInternalError = error instanceof ApiError && error.status === 500;
  return hasErrorCode(error, 'unauthorized') || (isTransientError(error) && !isInternalError);
}

/** Returns a function that sends the pending changes and then receives the server's. */
export function createDraftSync(dependencies: DraftSyncDependencies): SyncDrafts {
  const syncOnce: SyncDrafts = async (onConflict) => {
    const recordErrors: unknown[] = [];
    for (const record of listPendingRecords(dependencies.drafts.getState().records)) {
      try {
        const conflict = await pushRecord(dependencies, record);
        if (conflict) {
          onConflict(conflict);
        }
      } catch (error) {
        if (affectsAllRecords(error)) {
          throw error;
        }
        reportError(error);
        recordErrors.push(error);
      }
    }
    await pullChanges(dependencies);
    return recordErrors;
  };

  // Runs never overlap: each starts when the previous one has settled.
  let previousRun: Promise<unknown> = Promise.resolve();
  return (onConflict) => {
    const run = previousRun.then(() => syncOnce(onConflict));
    previousRun = Promise.allSettled([run]);
    return run;
  };
}
