import type { Database } from '../persistence/database';
import { deleteAppliedWritesBefore, deleteAuthRowsExpiredBefore } from '../persistence/expiredRows';
import { DAY_MS } from '../time';

const APPLIED_WRITE_RETENTION_MS = 30 * DAY_MS;

export async function purgeExpiredRecords(database: Database): Promise<void> {
  await deleteAuthRowsExpiredBefore(database, new Date());
  await deleteAppliedWritesBefore(database, new Date(Date.now() - APPLIED_WRITE_RETENTION_MS));
}
