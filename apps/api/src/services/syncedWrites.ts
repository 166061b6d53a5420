import { ApiError } from '../errors';
import { recordWrite } from '../persistence/appliedWrites';
import type { Executor } from '../persistence/database';

type SyncedWrite = {
  userId: string;
  recordId: string;
  /** From the device's clock. */
  updatedAt: string;
  /** Defaults to `updatedAt`, which a retry repeats. */
  idempotencyKey: string | undefined;
};

/**
 * Records `write` and returns whether it replaces `storedRecord`: it must be newer, and not a
 * retry. Timestamps cannot identify a retry, because a clamped write is newer than its own result.
 */
export async function claimWrite(
  transaction: Executor,
  { userId, recordId, updatedAt, idempotencyKey = updatedAt }: SyncedWrite,
  storedRecord: { updatedAt: string } | undefined,
): Promise<boolean> {
  const isFirstAttempt = await recordWrite(transaction, { userId, recordId, idempotencyKey });
  return (
    !storedRecord || (isFirstAttempt && Date.parse(updatedAt) > Date.parse(storedRecord.updatedAt))
  );
}

/** Keeps a device from replacing a version that it has not seen. A tombstone is not checked. */
export function assertBaseIsCurrent(
  baseUpdatedAt: string | undefined,
  storedRecord: { updatedAt: string; deletedAt: string | null } | undefined,
): void {
  if (!baseUpdatedAt || !storedRecord || storedRecord.deletedAt) {
    return;
  }
  if (Date.parse(baseUpdatedAt) !== Date.parse(storedRecord.updatedAt)) {
    throw new ApiError(
      'write_conflict',
      `Base-Updated-At is ${baseUpdatedAt}, but the stored updatedAt is ${storedRecord.updatedAt}`,
    );
  }
}

/** Without clamping, a device whose clock is ahead would win against every later edit. */
export function clampToPresent(timestamp: string): string {
  return new Date(Math.min(Date.parse(timestamp), Date.now())).toISOString();
}
