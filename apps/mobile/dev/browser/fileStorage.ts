import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { FileStorage } from '../../src/services/types';
import { fetchBlob } from './fetchBlob';

const blobsByPath = createStore('toran-files', 'files');

/** One URL for each file, so that images are not reloaded each time their URI is looked up. */
const objectUrlsByPath = new Map<string, string>();

function getObjectUrl(path: string, blob: Blob): string {
  const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
  objectUrlsByPath.set(path, objectUrl);
  return objectUrl;
}

async function storeBlob(path: string, blob: Blob): Promise<string> {
  // Unlike a blob, a file has a modification time.
  await set(path, new File([blob], path, { type: blob.type }), blobsByPath);
  objectUrlsByPath.delete(path);
  return getObjectUrl(path, blob);
}

export const fileStorage: FileStorage = {
  async findFileUri(path) {
    const blob = await get<Blob>(path, blobsByPath);
    return blob ? getObjectUrl(path, blob) : null;
  },

  readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),

  writeFile: (path, bytes) => storeBlob(path, new Blob([new Uint8Array(bytes)])),

  importFile: async (sourceUri, path) => storeBlob(path, await fetchBlob(sourceUri)),

  async listFileNames(path) {
    return (await keys<string>(blobsByPath))
      .filter((storedPath) => storedPath.startsWith(`${path}/`))
      .map((storedPath) => storedPath.slice(path.length + 1));
  },

  async listFiles(path) {
    const names = await fileStorage.listFileNames(path);
    const files = await getMany<File | undefined>(
      names.map((name) => `${path}/${name}`),
      blobsByPath,
    );
    return names.map((name, index) => ({
      name,
      byteLength: files[index]?.size ?? 0,
      modifiedAt: files[index]?.lastModified ?? 0,
    }));
  },

  async deletePath(path) {
    const storedPaths = await keys<string>(blobsByPath);
    await delMany(
      storedPaths.filter((storedPath) => `${storedPath}/`.startsWith(`${path}/`)),
      blobsByPath,
    );
  },

  async appendFileToForm(form, fieldName, path) {
    const blob = await get<Blob>(path, blobsByPath);
    if (!blob) {
      throw new Error(`No file at path "${path}"`);
    }
    form.append(fieldName, blob, path.split('/').at(-1));
  },
};
