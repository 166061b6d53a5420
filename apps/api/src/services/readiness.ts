import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { findCatalogVersion } from '../persistence/catalogTables';
import { hasPendingMigrations } from '../persistence/migrations';

export async function assertReady({ database }: Dependencies): Promise<void> {
  const isMigrationPending = await hasPendingMigrations(database).catch((cause: unknown) => {
    throw new ApiError('not_ready', 'The database is unreachable', { cause });
  });
  // Any catalog version passes, so that running instances stay in service during a deployment.
  if (isMigrationPending || !(await findCatalogVersion(database))) {
    throw new ApiError('not_ready', 'Migrations or the catalog are missing. Run npm run migrate.');
  }
}
