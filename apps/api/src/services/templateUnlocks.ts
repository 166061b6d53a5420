import type { Catalog } from '../catalog';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { getCreditBalance } from '../persistence/creditLedger';
import type { Transaction } from '../persistence/database';
import { findDesign } from '../persistence/designs';
import { insertTemplateGrant } from '../persistence/templateGrants';
import { findUnlock, insertUnlock } from '../persistence/templateUnlocks';
import { lockUser } from '../persistence/users';
import type { UnlockInput, UnlockResult } from '../schemas/catalog';
import type { Design } from '../schemas/designs';
import type { User } from '../schemas/users';
import { chargeCredits } from './credits';
import { assertBelowDesignLimit, toDesign, writeDesign } from './designs';
import { toUser } from './profile';
import { getTemplateRow, requiresPayment } from './templates';

type UnlockRequest = UnlockInput & { templateId: string; idempotencyKey: string };

async function createUnlockedDesign(
  transaction: Transaction,
  catalog: Catalog,
  user: User,
  { templateId, designId, brandKitId = user.defaultBrandKitId, idempotencyKey }: UnlockRequest,
): Promise<Design> {
  const template = await getTemplateRow(transaction, templateId);
  if (await findDesign(transaction, user.id, designId)) {
    throw new ApiError(
      'unlock_conflict',
      `Design ${designId} exists and was not created by an unlock`,
    );
  }
  await assertBelowDesignLimit(transaction, user.id);
  if (requiresPayment(template, user)) {
    await chargeCredits(transaction, {
      userId: user.id,
      amount: template.creditCost,
      reason: 'premium_template',
      refId: designId,
      description: template.title,
    });
  }
  const layersJson = catalog.composeDocument(template.composition);
  const design = await writeDesign(transaction, user.id, {
    id: designId,
    brandKitId,
    templateId,
    source: 'template',
    type: template.type,
    title: template.title,
    layersJson,
    musicTrackId: layersJson.video?.music?.trackId ?? null,
    updatedAt: new Date().toISOString(),
  });
  await insertUnlock(transaction, { userId: user.id, designId, templateId, idempotencyKey });
  await insertTemplateGrant(transaction, { userId: user.id, templateId });
  return design;
}

/** A repeat returns the design of the first call as it is now, so that it cannot undo an edit. */
export function unlockTemplate(
  { database, catalog }: Dependencies,
  userId: string,
  request: UnlockRequest,
): Promise<UnlockResult> {
  return database.transaction(async (transaction) => {
    const user = toUser(await lockUser(transaction, userId));
    const firstUnlock = await findUnlock(transaction, { ...request, userId });
    if (firstUnlock && firstUnlock.templateId !== request.templateId) {
      throw new ApiError(
        'unlock_conflict',
        `designId or Idempotency-Key was used for template ${firstUnlock.templateId}`,
      );
    }
    const design = firstUnlock
      ? toDesign(firstUnlock.design)
      : await createUnlockedDesign(transaction, catalog, user, request);
    return { design, balance: await getCreditBalance(transaction, userId) };
  });
}
