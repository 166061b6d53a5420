import { randomUUID } from 'expo-crypto';

import { hasErrorCode } from '../api/apiError';
import type { AiJob, AiJobInput, AiJobSummary } from '../api/types';
import type { Account } from './account';
import { applyBalance } from './credits';
import { updateDeviceState } from './deviceStateStore';
import { queryKeys } from './queryKeys';

/** For display only: the server decides what a job costs. */
export const AI_JOB_COST = 4;

export function isJobRunning({ status }: AiJobSummary): boolean {
  return status === 'pending' || status === 'running';
}

/** Omits the kit, which can change between a request and its retry without the user's input. */
function getRequestId({ prompt, categoryId, language, style, aspect }: AiJobInput): string {
  return JSON.stringify([prompt, categoryId, language, style, aspect]);
}

/** Returns true if an earlier request for `input` may have been charged already. */
export function hasPendingRequest({ deviceState }: Account, input: AiJobInput): boolean {
  return getRequestId(input) in deviceState.getState().pendingAiRequests;
}

async function reserveIdempotencyKey({ deviceState }: Account, requestId: string): Promise<string> {
  const { pendingAiRequests } = deviceState.getState();
  const key = pendingAiRequests[requestId] ?? randomUUID();
  // The `setState` of a persisted store resolves when the value is stored.
  await deviceState.setState({ pendingAiRequests: { ...pendingAiRequests, [requestId]: key } });
  return key;
}

function releaseIdempotencyKey({ deviceState }: Account, requestId: string): void {
  const pendingAiRequests = { ...deviceState.getState().pendingAiRequests };
  delete pendingAiRequests[requestId];
  void updateDeviceState(deviceState, { pendingAiRequests });
}

/**
 * Pays for a job. Until the result is known, every call with the same `input` sends the same
 * idempotency key, also after a relaunch, so the server charges once.
 */
export async function startAiJob(account: Account, input: AiJobInput): Promise<AiJob> {
  const { api, brandKits, queryClient, sync } = account;
  // Reserved before any wait, so that the second call of a double tap gets the same key.
  const requestId = getRequestId(input);
  const idempotencyKey = await reserveIdempotencyKey(account, requestId);
  if (input.brandKitId && brandKits.getState().records[input.brandKitId]?.pendingChange) {
    // The server reads the brand colour from its own copy. Without one, it uses no brand colour.
    await Promise.allSettled([sync.syncBrandKit(input.brandKitId)]);
  }
  try {
    const job = await api.createAiJob(input, idempotencyKey);
    releaseIdempotencyKey(account, requestId);
    applyBalance(queryClient, job.balance);
    queryClient.setQueryData(queryKeys.aiJob(job.id), job);
    return job;
  } catch (error) {
    // Unlike a timeout or a 401, these prove that no earlier request with this key was charged.
    if (hasErrorCode(error, 'insufficient_credits') || hasErrorCode(error, 'prompt_blocked')) {
      releaseIdempotencyKey(account, requestId);
    }
    void queryClient.invalidateQueries({ queryKey: queryKeys.credits });
    throw error;
  } finally {
    // A request whose response was lost may have created a job too.
    void queryClient.invalidateQueries({ queryKey: queryKeys.aiJobs });
  }
}
