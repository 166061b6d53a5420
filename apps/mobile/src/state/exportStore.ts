import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { ReportProgress } from '../api/accountApi';
import type { Export } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { ImageFile } from '../services/types';
import type { DraftContent, DraftStore } from './draftStore';
import { createExportFiles, type ExportFilesDependencies } from './exportFiles';
import type { MediaUploads } from './mediaUploads';
import { createRecordStorage, type RecordFormat } from './records/recordStorage';
import {
  createRecordState,
  listVisibleRecords,
  type RecordState,
  type SyncedRecord,
} from './records/recordStore';

/** While `pendingChange` is `save`, the file is only on this phone and the URLs are null. */
export type ExportRecord = SyncedRecord & { item: Export };

export type CapturedPoster = {
  design: DraftContent;
  image: ImageFile;
  quality: Export['quality'];
  /** Defaults to the design's kit. */
  brandKitId?: string;
  caption?: string;
};

export type ExportState = RecordState<ExportRecord> & {
  /**
   * Keeps a captured poster on the phone and queues its upload. Saves `design` as a draft if it is
   * not one yet. Rejects with the code `storageFull`; `image` can still be shared then.
   */
  saveExport: (poster: CapturedPoster) => Promise<Export>;
  /** Stores a record from the server, such as a render that is being polled. */
  putExport: (item: Export) => Promise<void>;
  /** Hides the export, removes its file and queues its deletion on the server. */
  deleteExport: (id: string) => Promise<void>;
  /** Returns the URI of the local file, or null if it is not on the phone. */
  findFileUri: (item: Export) => Promise<string | null>;
  /** Returns the URI of the local file, with its extension, after downloading it if necessary. */
  loadFileUri: (item: Export, onProgress?: ReportProgress) => Promise<string>;
  /** Deletes the files of deleted exports, and bounds those that the server also has. */
  trimFiles: () => Promise<void>;
};

export type ExportStore = StoreApi<ExportState>;

type ExportStoreDependencies = ExportFilesDependencies & {
  drafts: DraftStore;
  mediaUploads: MediaUploads;
};

function parseRecord(record: ExportRecord): ExportRecord {
  const { id, designId, format, createdAt } = record.item;
  if ([designId, format, createdAt].some((field) => typeof field !== 'string')) {
    throw new Error(`Export ${id} lacks a designId, format or createdAt`);
  }
  return record;
}

const EXPORT_FORMAT: RecordFormat<ExportRecord> = {
  keyName: 'export',
  getId: (record) => record.item.id,
  parseRecord,
};

function createPosterExport(poster: CapturedPoster): Export {
  const { design, image, quality, brandKitId = design.brandKitId, caption = '' } = poster;
  return {
    id: randomUUID(),
    designId: design.id,
    format: image.format,
    quality,
    status: 'ready',
    progress: 1,
    error: null,
    fileUrl: null,
    thumbnailUrl: null,
    width: image.width,
    height: image.height,
    byteLength: null,
    durationSec: null,
    brandKitId,
    caption,
    creditsCharged: 0,
    createdAt: new Date().toISOString(),
    deletedAt: null,
  };
}

export function isExportFinished({ status }: Export): boolean {
  return status === 'ready' || status === 'failed';
}

/** Returns the record to keep when the server sends `remote`, which is null for a tombstone. */
export function mergeExport(
  local: ExportRecord | undefined,
  remote: ExportRecord | null,
): ExportRecord | null {
  if (!local || !remote) {
    return remote;
  }
  // A poll and a pull can answer out of order, and a finished export never changes.
  const isOutdated = isExportFinished(local.item) && !isExportFinished(remote.item);
  return local.pendingChange === 'delete' || isOutdated ? local : remote;
}

export function convertServerExport(item: Export): ExportRecord | null {
  return item.deletedAt === null ? { item, pendingChange: null } : null;
}

export async function loadExportStore(dependencies: ExportStoreDependencies): Promise<ExportStore> {
  const { userId, drafts, mediaUploads } = dependencies;
  const storage = createRecordStorage(userId, EXPORT_FORMAT);
  const stored = await storage.readRecords();
  return createStore<ExportState>()((set, get) => {
    const exportFiles = createExportFiles(dependencies, get);

    async function saveExport(poster: CapturedPoster): Promise<Export> {
      const item = createPosterExport(poster);
      if (!drafts.getState().records[item.designId]) {
        await drafts.getState().saveDraft(poster.design);
      }
      await exportFiles.writeExport(item, async (path) => {
        await mediaUploads.importFile(poster.image.uri, { mediaId: item.id, path });
        await get().putRecord({ item, pendingChange: 'save' });
      });
      return item;
    }

    // As on the server, deleting a design deletes its exports.
    drafts.subscribe(({ records }) => {
      listVisibleRecords(get().records)
        .filter(({ item }) => records[item.designId]?.pendingChange === 'delete')
        .forEach(({ item }) => void get().deleteExport(item.id).catch(reportError));
    });

    return {
      ...createRecordState(EXPORT_FORMAT, storage, stored, set, get),
      saveExport,
      putExport: (item) =>
        get().applyChanges([
          { id: item.id, record: mergeExport(get().records[item.id], convertServerExport(item)) },
        ]),
      deleteExport: (id) => get().deleteRecord(id).finally(exportFiles.trimFiles),
      findFileUri: exportFiles.findFileUri,
      loadFileUri: exportFiles.loadFileUri,
      trimFiles: exportFiles.trimFiles,
    };
  });
}

/** Returns the exports that the user can see, newest first. */
export function listVisibleExports(records: ExportState['records']): ExportRecord[] {
  return listVisibleRecords(records).sort(
    (left, right) => Date.parse(right.item.createdAt) - Date.parse(left.item.createdAt),
  );
}
