import type { FileStorage } from '../services/types';

export const MEGABYTE = 1024 * 1024;

type TrimOptions = {
  /** How much the files that are not needed may take together. */
  maxUnneededByteLength: number;
  isNeeded: (path: string) => boolean;
};

/** Deletes the oldest of the files in `directory` that are not needed, down to the limit. */
export async function trimDirectory(
  files: FileStorage,
  directory: string,
  { maxUnneededByteLength, isNeeded }: TrimOptions,
): Promise<void> {
  const entries = await files.listFiles(directory);
  let unneededByteLength = 0;
  for (const entry of entries.sort((left, right) => right.modifiedAt - left.modifiedAt)) {
    const path = `${directory}/${entry.name}`;
    if (!isNeeded(path)) {
      unneededByteLength += entry.byteLength;
      if (unneededByteLength > maxUnneededByteLength) {
        await files.deletePath(path);
      }
    }
  }
}
