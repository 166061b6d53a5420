import type { Database, Transaction } from '../../persistence/database';
import { findExport, type ExportRow } from '../../persistence/exports';
import { lockUserIfActive } from '../../persistence/users';

/**
 * Runs `applyChange` under the user's lock, unless the account was deleted or the export has
 * changed since `row` was read. So a render ends once, whichever process ends it first.
 */
export function runIfUnchanged<Result>(
  database: Database,
  row: ExportRow,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result | undefined> {
  return database.transaction(async (transaction) => {
    const user = await lockUserIfActive(transaction, row.userId);
    const storedRow = user && (await findExport(transaction, row.id));
    return storedRow?.changeSequence === row.changeSequence ? applyChange(transaction) : undefined;
  });
}
