import { findBrandKit, type BrandKitRow } from '../persistence/brandKits';
import type { Executor } from '../persistence/database';
import type { UserRow } from '../persistence/users';

/**
 * An undefined `brandKitId` selects the default kit. A kit that is deleted or not yet synced counts
 * as none, so that it does not stop the request.
 */
export async function findRequestedBrandKit(
  executor: Executor,
  user: UserRow,
  brandKitId: string | null = user.defaultBrandKitId,
): Promise<BrandKitRow | undefined> {
  const brandKit = brandKitId ? await findBrandKit(executor, user.id, brandKitId) : undefined;
  return brandKit?.deletedAt ? undefined : brandKit;
}
