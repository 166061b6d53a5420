import type { PersistedClient } from '@tanstack/react-query-persist-client';

import type { BrandKit } from '../api/types';
import type { Account } from './account';
import { LEGACY_BRAND_KITS_KEY } from './queryClient';

function findCachedBrandKits(cache: PersistedClient | undefined): BrandKit[] | undefined {
  const query = cache?.clientState.queries.find(
    ({ queryKey }) => queryKey[0] === LEGACY_BRAND_KITS_KEY,
  );
  return query?.state.data as BrandKit[] | undefined;
}

/** Release 1.0.0 kept the brand kits in the query cache. Moves them to their own store. */
export async function migrateCachedBrandKits({
  brandKits,
  deviceState,
  persistOptions,
}: Pick<Account, 'brandKits' | 'deviceState' | 'persistOptions'>): Promise<void> {
  if (deviceState.getState().hasBrandKitList) {
    return;
  }
  const cachedKits = findCachedBrandKits(await persistOptions.persister.restoreClient());
  if (!cachedKits) {
    return;
  }
  const { records, applyChanges } = brandKits.getState();
  const changes = cachedKits.map((brandKit, sortIndex) => ({
    id: brandKit.id,
    record: records[brandKit.id] ?? { brandKit, sortIndex, pendingChange: null },
  }));
  await applyChanges(changes);
  await deviceState.setState({ hasBrandKitList: true });
}
