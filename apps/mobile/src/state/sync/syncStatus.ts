import { createStore, type StoreApi } from 'zustand';

import { ApiError, hasErrorCode, isTransientError } from '../../api/apiError';
import type { RecordKind } from './syncedCollection';

export type SyncFailure = {
  error: unknown;
  attemptCount: number;
  /** The time of the next automatic attempt. Null if only a change, Retry or a relaunch helps. */
  retryAt: number | null;
};

export type RecordFailure = SyncFailure & {
  recordKind: RecordKind;
  id: string;
  /** The version that failed. Another version is sent without waiting. */
  changeKey: string;
};

export type SyncStatus = {
  isSyncing: boolean;
  /** Set when the last run ended early, as when the server is unreachable. */
  runFailure: SyncFailure | null;
  recordFailures: RecordFailure[];
  /** The changes that were sent since `isSyncing` became true. */
  sentCount: number;
  /** Of the record that is being sent, from 0 to 1. Null between records. */
  recordProgress: number | null;
};

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;
/** Keeps phones that lost the server together from returning together. */
const JITTER_RATIO = 0.25;

export function createSyncStatus(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>()(() => ({
    isSyncing: false,
    runFailure: null,
    recordFailures: [],
    sentCount: 0,
    recordProgress: null,
  }));
}

/** Doubles with each attempt, and is never shorter than the `Retry-After` of `error`. */
export function getRetryDelayMs(attemptCount: number, error: unknown): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterSec ?? 0) * 1000 : 0;
  return Math.max(delayMs * (1 - JITTER_RATIO * Math.random()), retryAfterMs);
}

export function createFailure(error: unknown, previous?: SyncFailure | null): SyncFailure {
  const attemptCount = (previous?.attemptCount ?? 0) + 1;
  const canSucceedLater = isTransientError(error) || hasErrorCode(error, 'write_conflict');
  const retryAt = canSucceedLater ? Date.now() + getRetryDelayMs(attemptCount, error) : null;
  return { error, attemptCount, retryAt };
}

/** Status 500 can be caused by one record. Every other transient failure applies to all of them. */
export function affectsAllRecords(error: unknown): boolean {
  const isInternalError = error instanceof ApiError && error.status === 500;
  return hasErrorCode(error, 'unauthorized') || (isTransientError(error) && !isInternalError);
}
