import { Directory, File, Paths } from 'expo-file-system';

import type { FileEntry, FileStorage } from './types';

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest reads such a part from disk. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

let temporaryFileCount = 0;

function resolveFile(path: string): File {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must name an entry inside the document directory, but is "${path}"`);
  }
  return new File(Paths.document, path);
}

/** Fills a temporary sibling of `path` and renames it, so that `path` is never a partial file. */
async function replaceFile(
  path: string,
  fillFile: (file: File) => void | Promise<void>,
): Promise<string> {
  const destination = resolveFile(path);
  const temporaryPath = `${path}.${temporaryFileCount++}.tmp`;
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await fillFile(resolveFile(temporaryPath));
    // Synchronous, because overwriting is a delete and a rename that must not interleave.
    resolveFile(temporaryPath).moveSync(destination, { overwrite: true });
  } catch (error) {
    await deletePath(temporaryPath);
    throw error;
  }
  return destination.uri;
}

async function findFileUri(path: string): Promise<string | null> {
  const file = resolveFile(path);
  return file.exists ? file.uri : null;
}

/** On Android, `fetch` does not decode a `file:` URI, and misses a path with an escaped character. */
async function readBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

function writeFile(path: string, bytes: Uint8Array): Promise<string> {
  return replaceFile(path, (file) => {
    file.create({ overwrite: true });
    file.write(bytes);
  });
}

function importFile(sourceUri: string, path: string): Promise<string> {
  return replaceFile(path, (file) => new File(sourceUri).copy(file, { overwrite: true }));
}

function listEntries(path: string): (Directory | File)[] {
  const directory = new Directory(resolveFile(path).uri);
  return directory.exists ? directory.list() : [];
}

async function listFileNames(path: string): Promise<string[]> {
  return listEntries(path).map(({ name }) => name);
}

async function listFiles(path: string): Promise<FileEntry[]> {
  return listEntries(path)
    .filter((entry) => entry instanceof File)
    .map((file) => ({
      name: file.name,
      byteLength: file.size,
      modifiedAt: file.lastModified ?? 0,
    }));
}

async function deletePath(path: string): Promise<void> {
  const file = resolveFile(path);
  const entry = file.exists ? file : new Directory(file.uri);
  if (entry.exists) {
    entry.delete();
  }
}

async function appendFileToForm(form: FormData, fieldName: string, path: string): Promise<void> {
  const file = resolveFile(path);
  // XMLHttpRequest would report a missing file as a network error, which callers retry.
  if (!file.exists) {
    throw new Error(`No file at path "${path}"`);
  }
  // Android rejects a file part that has no type.
  const type = file.type || 'application/octet-stream';
  form.append(fieldName, { uri: file.uri, name: file.name, type });
}

export const fileStorage: FileStorage = {
  findFileUri,
  readBytes,
  writeFile,
  importFile,
  listFileNames,
  listFiles,
  deletePath,
  appendFileToForm,
};
