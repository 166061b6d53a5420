import type { AccountApi, ReportProgress } from '../api/accountApi';
import type { Export } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { FileStorage } from '../services/types';
import type { ExportRecord, ExportState } from './exportStore';
import type { RecordState } from './records/recordStore';
import { throwStorageError } from './storageError';
import { getExportDirectory } from './storageKeys';
import { MEGABYTE, trimDirectory } from './trimDirectory';

export type ExportFilesDependencies = { userId: string; api: AccountApi; files: FileStorage };

type ExportFiles = Pick<ExportState, 'findFileUri' | 'loadFileUri' | 'trimFiles'> & {
  /** Calls `write` with the path of `item`, and exempts that file from trimming meanwhile. */
  writeExport: <TResult>(
    item: Export,
    write: (path: string) => Promise<TResult>,
  ) => Promise<TResult>;
};

/** For the files that the server also has. */
const MAX_UPLOADED_BYTE_LENGTH = 200 * MEGABYTE;

class IncompleteDownloadError extends Error {
  readonly code = 'unreachable';
}

export function getExportPath(userId: string, { id, format }: Export): string {
  return `${getExportDirectory(userId)}/${id}.${format}`;
}

export function createExportFiles(
  { userId, api, files }: ExportFilesDependencies,
  getState: () => RecordState<ExportRecord>,
): ExportFiles {
  const directory = getExportDirectory(userId);
  const writingIds = new Set<string>();

  const writeExport: ExportFiles['writeExport'] = (item, write) => {
    writingIds.add(item.id);
    return write(getExportPath(userId, item)).finally(() => writingIds.delete(item.id));
  };

  function findFileUri(item: Export): Promise<string | null> {
    return files.findFileUri(getExportPath(userId, item));
  }

  async function downloadBytes(item: Export, onProgress?: ReportProgress): Promise<Uint8Array> {
    // `item` can predate the upload, after which the local file may have been trimmed.
    const { fileUrl, byteLength } = getState().records[item.id]?.item ?? item;
    if (fileUrl === null) {
      throw new Error(`Export ${item.id} with status ${item.status} has no file`);
    }
    const bytes = new Uint8Array(await api.downloadFile(fileUrl, onProgress));
    if (bytes.byteLength !== byteLength) {
      throw new IncompleteDownloadError(`Received ${bytes.byteLength} of ${byteLength} bytes`);
    }
    return bytes;
  }

  function downloadFile(item: Export, onProgress?: ReportProgress): Promise<string> {
    return writeExport(item, async (path) => {
      const bytes = await downloadBytes(item, onProgress);
      const uri = await files.writeFile(path, bytes).catch(throwStorageError);
      await trimFiles().catch(reportError);
      return uri;
    });
  }

  function classifyFile(path: string): 'needed' | 'uploaded' | 'deleted' {
    const [id = ''] = path.slice(directory.length + 1).split('.');
    const { records, unreadableIds } = getState();
    if (writingIds.has(id) || unreadableIds.includes(id) || records[id]?.pendingChange === 'save') {
      return 'needed';
    }
    return records[id]?.pendingChange === null ? 'uploaded' : 'deleted';
  }

  async function trimFiles(): Promise<void> {
    await trimDirectory(files, directory, {
      maxUnneededByteLength: 0,
      isNeeded: (path) => classifyFile(path) !== 'deleted',
    });
    await trimDirectory(files, directory, {
      maxUnneededByteLength: MAX_UPLOADED_BYTE_LENGTH,
      isNeeded: (path) => classifyFile(path) === 'needed',
    });
  }

  return {
    writeExport,
    findFileUri,
    loadFileUri: async (item, onProgress) =>
      (await findFileUri(item)) ?? downloadFile(item, onProgress),
    trimFiles,
  };
}
