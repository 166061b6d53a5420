import type { Database } from '../persistence/database';
import { deleteAppliedWritesBefore, deleteAuthRowsExpiredBefore } from '../persistence/expiredRows';

const APPLIED_WRITE_RETENTION_MS = 30 * 24 * 3600 * 1000;

export async function purgeExpiredRecords(database: Database): Promise<void> {
  await deleteAuthRowsExpiredBefore(database, new Date());
  await deleteAppliedWritesBefore(database, new Date(Date.now() - APPLIED_WRITE_RETENTION_MS));
}
