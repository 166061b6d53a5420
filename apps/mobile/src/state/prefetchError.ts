import { reportError } from '../services/crashReporting';
import { StorageError } from './storageError';
import { affectsAllRecords } from './sync/syncStatus';

/** Rethrows an error that would also fail the remaining downloads, and reports any other. */
export function handlePrefetchError(error: unknown): void {
  if (affectsAllRecords(error) || error instanceof StorageError) {
    throw error;
  }
  reportError(error);
}
