import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeFileAtomically } from './writeFileAtomically';

export type MediaStorage = {
  saveFile: (userId: string, mediaId: string, content: Buffer) => Promise<void>;
  /** An absolute path from which the file can be read. */
  getFilePath: (userId: string, mediaId: string) => string;
  /** Takes over a file from a render directory. */
  moveFile: (userId: string, mediaId: string, sourcePath: string) => Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile: (userId: string, mediaId: string) => Promise<void>;
  /** Returns the absolute path of a directory for the temporary files of one render. */
  createRenderDirectory: (exportId: string) => Promise<string>;
  /** Returns the ids of the exports that have a render directory. */
  listRenderDirectories: () => Promise<string[]>;
  /** Succeeds when the directory does not exist. */
  deleteRenderDirectory: (exportId: string) => Promise<void>;
  /** Succeeds when the user has no files. */
  deleteUserFiles: (userId: string) => Promise<void>;
};

/**
 * Stores files as `<mediaDirectory>/users/<userId>/<mediaId>`. Temporary files are in
 * `<mediaDirectory>/renders/<exportId>`, where any worker can remove those of a killed one.
 */
export function createDirectoryMediaStorage(mediaDirectory: string): MediaStorage {
  const rendersDirectory = join(mediaDirectory, 'renders');

  function getUserDirectory(userId: string): string {
    return join(mediaDirectory, 'users', userId);
  }

  function getFilePath(userId: string, mediaId: string): string {
    return join(getUserDirectory(userId), mediaId);
  }

  return {
    getFilePath,
    saveFile: (userId, mediaId, content) =>
      writeFileAtomically(getFilePath(userId, mediaId), content),
    async moveFile(userId, mediaId, sourcePath) {
      await mkdir(getUserDirectory(userId), { recursive: true });
      await rename(sourcePath, getFilePath(userId, mediaId));
    },
    deleteFile: (userId, mediaId) => rm(getFilePath(userId, mediaId), { force: true }),
    async createRenderDirectory(exportId) {
      const renderDirectory = join(rendersDirectory, exportId);
      await mkdir(renderDirectory, { recursive: true });
      return renderDirectory;
    },
    async listRenderDirectories() {
      await mkdir(rendersDirectory, { recursive: true });
      return readdir(rendersDirectory);
    },
    deleteRenderDirectory: (exportId) =>
      rm(join(rendersDirectory, exportId), { recursive: true, force: true }),
    deleteUserFiles: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
  };
}
