import type { Dependencies } from '../dependencies';
import { anonymizeCreditEntries } from '../persistence/creditLedger';
import type { Database, Executor, Transaction } from '../persistence/database';
import { deleteFailedJobs, enqueueJob } from '../persistence/jobQueue';
import { deleteUserSessions } from '../persistence/sessions';
import {
  deleteUser,
  findUserByRecipient,
  isUserMarkedDeleted,
  listUserIdsMarkedDeleted,
  markUserDeleted,
} from '../persistence/users';
import type { Recipient } from '../schemas/auth';
import { redeemCode } from './codes';

function enqueueAccountPurge(executor: Executor, userId: string): Promise<void> {
  return enqueueJob(executor, 'purgeAccount', userId, { userId });
}

/** Waits for the user's lock, so that no write of the account commits after `transaction`. */
async function closeAccount(transaction: Transaction, userId: string): Promise<void> {
  await markUserDeleted(transaction, userId);
  await deleteUserSessions(transaction, userId);
  await enqueueAccountPurge(transaction, userId);
}

export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction((transaction) => closeAccount(transaction, userId));
}

/** Has the same outcome when `recipient` has no account. */
export function deleteAccountWithCode(
  dependencies: Dependencies,
  recipient: Recipient,
  code: string,
  ipAddress: string,
): Promise<void> {
  const addressedCode = { recipient, purpose: 'account-deletion', code } as const;
  return redeemCode(dependencies, addressedCode, ipAddress, async (transaction) => {
    const user = await findUserByRecipient(transaction, recipient);
    if (user) {
      await closeAccount(transaction, user.id);
    }
  });
}

/** Removes the user's row last, so that a run that fails at any step can be repeated. */
export async function purgeAccount(
  { database, mediaStorage }: Pick<Dependencies, 'database' | 'mediaStorage'>,
  userId: string,
): Promise<void> {
  if (!(await isUserMarkedDeleted(database, userId))) {
    return;
  }
  await mediaStorage.deleteUserFiles(userId);
  await database.transaction(async (transaction) => {
    await anonymizeCreditEntries(transaction, userId);
    await deleteUser(transaction, userId);
  });
}

/** Restarts the purges whose jobs have used up their attempts. */
export async function requeueAccountPurges(database: Database): Promise<void> {
  await deleteFailedJobs(database, 'purgeAccount');
  // The payload of an abandoned AI job names its user.
  await deleteFailedJobs(database, 'runAiJob');
  for (const userId of await listUserIdsMarkedDeleted(database)) {
    await enqueueAccountPurge(database, userId);
  }
}
