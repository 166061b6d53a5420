/** A write to the phone failed. The platforms report no reason code; in practice the disk is full. */
export class StorageError extends Error {
  readonly code = 'storageFull';

  constructor(cause: unknown) {
    super(`Writing to the phone failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}
