import type { ReportProgress } from '../../api/accountApi';
import { hasErrorCode } from '../../api/apiError';
import { updateDeviceState } from '../deviceStateStore';
import { getExportPath } from '../exportFiles';
import { convertServerExport, mergeExport, type ExportRecord } from '../exportStore';
import { isOnServer } from '../records/editableRecords';
import type { RecordChange } from '../records/recordStore';
import type { SyncDependencies } from './syncDependencies';
import type { ChangePage, SyncedCollection } from './syncedCollection';

export function createExportCollection(
  dependencies: SyncDependencies,
): SyncedCollection<ExportRecord> {
  const { userId, api, drafts, exports, deviceState, mediaUploads } = dependencies;

  async function fetchChanges(cursor?: string): Promise<ChangePage<ExportRecord>> {
    const page = await api.listExports(cursor ?? deviceState.getState().exportCursor ?? undefined);
    return {
      changes: page.items.map((item) => ({
        id: item.id,
        convertRecord: () => convertServerExport(item),
      })),
      nextCursor: page.nextCursor,
      saveCheckpoint: () => updateDeviceState(deviceState, { exportCursor: page.syncCursor }),
    };
  }

  function mergeRecord(id: string, remote: ExportRecord | null): RecordChange<ExportRecord>[] {
    return [{ id, record: mergeExport(exports.getState().records[id], remote) }];
  }

  function isWaiting({ item }: ExportRecord): boolean {
    const draft = drafts.getState().records[item.designId];
    return draft !== undefined && !isOnServer(draft);
  }

  /** Only posters are queued: the server makes a video's file. The export's id is also its media id. */
  async function sendRecord(
    { item }: ExportRecord,
    onProgress: ReportProgress,
  ): Promise<ExportRecord | null> {
    const { id, designId, quality, brandKitId, caption, createdAt } = item;
    const fields = { id, designId, quality, brandKitId, caption, createdAt };
    const format = item.format === 'png' ? 'png' : 'jpg';
    const mediaFiles = [{ mediaId: id, path: getExportPath(userId, item) }];
    try {
      const { balance, ...stored } = await mediaUploads.sendWithMedia(
        { mediaFiles, purpose: 'export', onProgress },
        () => api.createExport({ ...fields, format, mediaId: id }, id),
      );
      return convertServerExport(stored);
    } catch (error) {
      // Deleting a design deletes its exports.
      if (hasErrorCode(error, 'design_deleted')) {
        return null;
      }
      throw error;
    }
  }

  return {
    recordKind: 'export',
    store: exports,
    getChangeKey: ({ item }) => item.id,
    fetchChanges,
    mergeRecord,
    isWaiting,
    sendRecord,
    mergeResponse: (sent, stored) => mergeRecord(sent.item.id, stored),
    sendDeletion: api.deleteExport,
  };
}
