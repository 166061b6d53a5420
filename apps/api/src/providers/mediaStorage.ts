import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { ApiError } from '../errors';
import { writeFileAtomically } from './writeFileAtomically';

export type MediaStorage = {
  /** Rejects with `storage_unavailable` when the file cannot be written, as on a full disk. */
  saveFile: (userId: string, mediaId: string, content: Buffer) => Promise<void>;
  /** An absolute path from which the file can be read. */
  getFilePath: (userId: string, mediaId: string) => string;
  /** Takes over a file from a render directory. */
  moveFile: (userId: string, mediaId: string, sourcePath: string) => Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile: (userId: string, mediaId: string) => Promise<void>;
  /** Returns the ids of the users that have a directory. */
  listUserIds: () => Promise<string[]>;
  /** Includes the temporary files of unfinished writes. */
  listFileIds: (userId: string) => Promise<string[]>;
  /** The absolute path for the temporary files of uploads in progress. It may not exist yet. */
  uploadsDirectory: string;
  /** Deletes the temporary files of uploads that were last written before `cutoff`. */
  deleteUploadsBefore: (cutoff: Date) => Promise<void>;
  /** Returns the absolute path of a directory for the temporary files of one render. */
  createRenderDirectory: (exportId: string) => Promise<string>;
  /** Returns the ids of the exports that have a render directory. */
  listRenderDirectories: () => Promise<string[]>;
  /** Succeeds when the directory does not exist. */
  deleteRenderDirectory: (exportId: string) => Promise<void>;
  /** Succeeds when the user has no files. */
  deleteUserFiles: (userId: string) => Promise<void>;
};

function isUuid(name: string): boolean {
  return z.guid().safeParse(name).success;
}

/** A directory that does not exist has no entries. */
async function listEntryNames(directory: string): Promise<string[]> {
  return existsSync(directory) ? readdir(directory) : [];
}

/**
 * Stores files as `<mediaDirectory>/users/<userId>/<mediaId>`. Temporary files are in
 * `<mediaDirectory>/uploads` and `<mediaDirectory>/renders/<exportId>`, where any worker can remove
 * those of a killed process.
 */
export function createDirectoryMediaStorage(mediaDirectory: string): MediaStorage {
  const usersDirectory = join(mediaDirectory, 'users');
  const uploadsDirectory = join(mediaDirectory, 'uploads');
  const rendersDirectory = join(mediaDirectory, 'renders');

  function getUserDirectory(userId: string): string {
    return join(usersDirectory, userId);
  }

  function getFilePath(userId: string, mediaId: string): string {
    return join(getUserDirectory(userId), mediaId);
  }

  return {
    getFilePath,
    saveFile: (userId, mediaId, content) =>
      writeFileAtomically(getFilePath(userId, mediaId), content).catch((cause: unknown) => {
        throw new ApiError('storage_unavailable', 'The file cannot be stored. Retry.', { cause });
      }),
    async moveFile(userId, mediaId, sourcePath) {
      await mkdir(getUserDirectory(userId), { recursive: true });
      await rename(sourcePath, getFilePath(userId, mediaId));
    },
    deleteFile: (userId, mediaId) => rm(getFilePath(userId, mediaId), { force: true }),
    // An operator or the file system may have put other entries there, such as lost+found.
    listUserIds: async () => (await listEntryNames(usersDirectory)).filter(isUuid),
    listFileIds: (userId) => listEntryNames(getUserDirectory(userId)),
    uploadsDirectory,
    async deleteUploadsBefore(cutoff) {
      for (const fileName of await listEntryNames(uploadsDirectory)) {
        const filePath = join(uploadsDirectory, fileName);
        // The upload may have ended since the listing.
        const stats = await stat(filePath).catch(() => null);
        if (stats && stats.mtime < cutoff) {
          await rm(filePath, { force: true });
        }
      }
    },
    async createRenderDirectory(exportId) {
      const renderDirectory = join(rendersDirectory, exportId);
      await mkdir(renderDirectory, { recursive: true });
      return renderDirectory;
    },
    listRenderDirectories: () => listEntryNames(rendersDirectory),
    deleteRenderDirectory: (exportId) =>
      rm(join(rendersDirectory, exportId), { recursive: true, force: true }),
    deleteUserFiles: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
  };
}
