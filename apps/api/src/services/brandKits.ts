import { parseMediaPath } from '@toran/design';
import { ApiError } from '../errors';
import {
  findBrandKit,
  listActiveBrandKits,
  markBrandKitDeleted,
  upsertBrandKit,
  type BrandKitRow,
} from '../persistence/brandKits';
import type { Database, Executor } from '../persistence/database';
import { removeBrandKitFromDesigns } from '../persistence/designs';
import { incrementChangeSequence, lockUser, updateUser } from '../persistence/users';
import type { BrandKit, BrandKitInput } from '../schemas/brandKits';
import type { Page } from '../schemas/paging';
import { assertMediaOwned } from './media';
import { assertBaseIsCurrent, claimWrite, clampToPresent } from './syncedWrites';

export const MAX_BRAND_KIT_COUNT = 100;

function toBrandKit({ createdAt, deletedAt, ...brandKit }: BrandKitRow): BrandKit {
  return brandKit;
}

export async function listBrandKits(database: Database, userId: string): Promise<Page<BrandKit>> {
  const rows = await listActiveBrandKits(database, userId);
  return { items: rows.map(toBrandKit), nextCursor: null };
}

async function assertBelowBrandKitLimit(transaction: Executor, userId: string): Promise<void> {
  const brandKits = await listActiveBrandKits(transaction, userId);
  if (brandKits.length >= MAX_BRAND_KIT_COUNT) {
    throw new ApiError('brand_kit_limit_reached', `The limit is ${MAX_BRAND_KIT_COUNT} brand kits`);
  }
}

export function saveBrandKit(
  database: Database,
  userId: string,
  input: BrandKitInput,
  idempotencyKey?: string,
  baseUpdatedAt?: string,
): Promise<BrandKit> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const storedKit = await findBrandKit(transaction, userId, input.id);
    if (storedKit?.deletedAt) {
      throw new ApiError('brand_kit_deleted', `Brand kit ${input.id} was deleted`);
    }

    const { updatedAt = new Date().toISOString() } = input;
    assertBaseIsCurrent(baseUpdatedAt, storedKit);
    const write = { userId, recordId: input.id, updatedAt, idempotencyKey };
    const isAccepted = await claimWrite(transaction, write, storedKit);
    if (storedKit && !isAccepted) {
      return toBrandKit(storedKit);
    }

    if (!storedKit) {
      await assertBelowBrandKitLimit(transaction, userId);
    }
    if (input.logoPath) {
      await assertMediaOwned(transaction, userId, [parseMediaPath(input.logoPath).mediaId]);
    }
    const savedKit = await upsertBrandKit(transaction, {
      ...input,
      userId,
      updatedAt: clampToPresent(updatedAt),
    });
    if (!savedKit) {
      throw new ApiError('not_found', `Brand kit ${input.id} does not exist`);
    }
    if (!user.defaultBrandKitId) {
      await updateUser(transaction, userId, { defaultBrandKitId: savedKit.id });
    }
    return toBrandKit(savedKit);
  });
}

export function deleteBrandKit(
  database: Database,
  userId: string,
  brandKitId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!(await findBrandKit(transaction, userId, brandKitId))) {
      throw new ApiError('not_found', `Brand kit ${brandKitId} does not exist`);
    }

    await markBrandKitDeleted(transaction, brandKitId);
    const changeSequence = await incrementChangeSequence(transaction, userId);
    await removeBrandKitFromDesigns(transaction, brandKitId, changeSequence);
    if (user.defaultBrandKitId === brandKitId) {
      const [oldestKit] = await listActiveBrandKits(transaction, userId);
      await updateUser(transaction, userId, { defaultBrandKitId: oldestKit?.id ?? null });
    }
  });
}
