import type { AccountApi } from '../api/accountApi';
import type { FileStorage } from '../services/types';
import { throwStorageError } from './storageError';

export function convertUrlToFileName(url: string): string {
  return url.replace(/[^\w.-]/g, '_');
}

/** Returns the URI of the file at `path`, after downloading it from `url` if it is missing. */
export async function findOrDownloadFile(
  { api, files }: { api: AccountApi; files: FileStorage },
  url: string,
  path: string,
): Promise<string> {
  const uri = await files.findFileUri(path);
  if (uri) {
    return uri;
  }
  const bytes = new Uint8Array(await api.downloadFile(url));
  return files.writeFile(path, bytes).catch(throwStorageError);
}
