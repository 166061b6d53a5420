import { hashKey } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { hasErrorCode } from '../api/apiError';
import type { Export } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { Account } from './account';
import { findBrandKit } from './brandKitStore';
import { applyBalance } from './credits';
import { updateDeviceState } from './deviceStateStore';

/** For display only: the server decides what a render costs. */
export const HD_VIDEO_COST = 2;

export type RenderRequest = Pick<Export, 'designId' | 'quality'>;

type ReservedKey = { idempotencyKey: string; isReused: boolean };

/** Another phone deleted or changed the design, so the server does not have what the user sees. */
class DesignChangedError extends Error {
  constructor(readonly code: 'design_deleted' | 'design_stale') {
    super(`The design cannot be rendered: ${code}`);
  }
}

/** Returns the server's `updatedAt` of the design. */
async function syncDesign({ sync }: Account, designId: string): Promise<string> {
  const result = await sync.syncDesign(designId);
  switch (result.status) {
    case 'synced':
      return result.updatedAt;
    case 'deleted':
      throw new DesignChangedError('design_deleted');
    case 'replaced':
      throw new DesignChangedError('design_stale');
    case 'failed':
      throw result.error;
  }
}

function getRequestId({ designId, quality }: RenderRequest): string {
  return `${designId}:${quality}`;
}

/** Saving an unchanged design gives it a new `updatedAt`, so its content is compared instead. */
function hashContent({ drafts, brandKits }: Account, designId: string): Promise<string> {
  const design = drafts.getState().records[designId]?.design;
  const brandKit = findBrandKit(brandKits.getState(), design?.brandKitId ?? null);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, hashKey([design?.layersJson, brandKit]));
}

/** Returns the key of the unanswered request for the same content, or stores a new one. */
async function reserveKey(account: Account, request: RenderRequest): Promise<ReservedKey> {
  const { deviceState } = account;
  const contentHash = await hashContent(account, request.designId);
  const { pendingRenders } = deviceState.getState();
  const pending = pendingRenders[getRequestId(request)];
  if (pending?.contentHash === contentHash) {
    return { idempotencyKey: pending.idempotencyKey, isReused: true };
  }
  const idempotencyKey = randomUUID();
  // The `setState` of a persisted store resolves when the value is stored.
  await deviceState.setState({
    pendingRenders: { ...pendingRenders, [getRequestId(request)]: { idempotencyKey, contentHash } },
  });
  return { idempotencyKey, isReused: false };
}

function releaseKey({ deviceState }: Account, request: RenderRequest): Promise<void> {
  const pendingRenders = { ...deviceState.getState().pendingRenders };
  delete pendingRenders[getRequestId(request)];
  return updateDeviceState(deviceState, { pendingRenders });
}

async function syncAndPost(account: Account, request: RenderRequest): Promise<Export> {
  const expectedUpdatedAt = await syncDesign(account, request.designId);
  const { idempotencyKey, isReused } = await reserveKey(account, request);
  const { balance, ...item } = await account.api.createExport(
    { ...request, format: 'mp4', expectedUpdatedAt },
    idempotencyKey,
  );
  applyBalance(account.queryClient, balance);
  // The render is paid for, and the next pull also brings it.
  await account.exports.getState().putExport(item).catch(reportError);
  await releaseKey(account, request);

  // The earlier request's render has ended without a video, so the user still expects one.
  const hasNoVideo = item.status === 'failed' || item.deletedAt !== null;
  return isReused && hasNoVideo ? syncAndPost(account, request) : item;
}

/**
 * Syncs a saved design and queues its render. Until a response arrives, every call for the same
 * content sends the same `Idempotency-Key`, also after a relaunch, so the server charges once.
 */
export async function requestRender(account: Account, request: RenderRequest): Promise<Export> {
  try {
    return await syncAndPost(account, request);
  } catch (error) {
    if (hasErrorCode(error, 'design_stale')) {
      return syncAndPost(account, request);
    }
    throw error;
  }
}
