import { randomUUID } from 'expo-crypto';

import { hasErrorCode } from '../api/apiError';
import type { Design } from '../api/types';
import { reportError } from '../services/crashReporting';
import type { Account } from './account';
import { applyBalance } from './credits';
import { updateDeviceState } from './deviceStateStore';
import { queryKeys } from './queryKeys';
import { convertServerDesign } from './sync/designCollection';

/** A retried unlock found that its design has been deleted since. */
class UnlockedDesignDeletedError extends Error {
  readonly code = 'unlockedDesignDeleted';
}

/** Returns the design id of the unanswered unlock of `templateId`, or stores a new one. */
async function reserveDesignId({ deviceState }: Account, templateId: string): Promise<string> {
  const { pendingUnlocks } = deviceState.getState();
  const designId = pendingUnlocks[templateId] ?? randomUUID();
  // The `setState` of a persisted store resolves when the value is stored.
  await deviceState.setState({ pendingUnlocks: { ...pendingUnlocks, [templateId]: designId } });
  return designId;
}

function releaseDesignId({ deviceState }: Account, templateId: string): void {
  const pendingUnlocks = { ...deviceState.getState().pendingUnlocks };
  delete pendingUnlocks[templateId];
  void updateDeviceState(deviceState, { pendingUnlocks });
}

/** Never rejects: the design is paid for, and the next pull also brings it. */
async function storeUnlockedDesign({ drafts }: Account, design: Design): Promise<void> {
  try {
    if (!drafts.getState().records[design.id]?.pendingChange) {
      await drafts
        .getState()
        .applyChanges([{ id: design.id, record: convertServerDesign(design) }]);
    }
  } catch (error) {
    reportError(error);
  }
}

/**
 * Pays for a design from `templateId`, stores it as a draft and returns its id. Until the result is
 * known, every call sends the same design id, also after a relaunch, so the server charges once.
 */
export async function unlockTemplate(
  account: Account,
  templateId: string,
  brandKitId: string | null,
): Promise<string> {
  const { api, brandKits, queryClient, sync } = account;
  if (brandKitId && brandKits.getState().records[brandKitId]?.pendingChange) {
    // The server refuses a kit that it does not have.
    await sync.syncBrandKit(brandKitId);
  }
  const designId = await reserveDesignId(account, templateId);
  try {
    const { design, balance } = await api.unlockTemplate(templateId, { designId, brandKitId });
    applyBalance(queryClient, balance);
    await storeUnlockedDesign(account, design);
    releaseDesignId(account, templateId);
    if (design.deletedAt !== null) {
      throw new UnlockedDesignDeletedError(`Design ${designId} was deleted after its unlock`);
    }
    return design.id;
  } catch (error) {
    // Unlike a timeout or a 401, these prove that no earlier request with this id was charged.
    if (hasErrorCode(error, 'insufficient_credits') || hasErrorCode(error, 'unlock_conflict')) {
      releaseDesignId(account, templateId);
      await queryClient.invalidateQueries({ queryKey: queryKeys.credits });
    }
    throw error;
  }
}
