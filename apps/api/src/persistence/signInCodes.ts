import { eq } from 'drizzle-orm';
import type { Executor } from './database';
import { signInCodes } from './tables/accounts';

type SignInCodeRow = typeof signInCodes.$inferSelect;

export async function upsertSignInCode(executor: Executor, row: SignInCodeRow): Promise<void> {
  await executor
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.recipientHash, set: row });
}

export async function lockSignInCode(
  transaction: Executor,
  recipientHash: string,
): Promise<SignInCodeRow | undefined> {
  const [row] = await transaction
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.recipientHash, recipientHash))
    .for('update');
  return row;
}

export async function deleteSignInCode(executor: Executor, recipientHash: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.recipientHash, recipientHash));
}
