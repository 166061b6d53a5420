import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeFileAtomically } from './writeFileAtomically';

export type MediaStorage = {
  saveFile: (userId: string, mediaId: string, content: Buffer) => Promise<void>;
  /** An absolute path from which the file can be read. */
  getFilePath: (userId: string, mediaId: string) => string;
  /** Succeeds when the user has no files. */
  deleteUserFiles: (userId: string) => Promise<void>;
};

/** Stores files as `<mediaDirectory>/users/<userId>/<mediaId>`. */
export function createDirectoryMediaStorage(mediaDirectory: string): MediaStorage {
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
    deleteUserFiles: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
  };
}
