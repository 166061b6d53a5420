import { lt } from 'drizzle-orm';
import type { Executor } from './database';
import { rateLimits, sessions, signInCodes } from './tables/accounts';
import { appliedWrites } from './tables/userContent';

/** Covers sign-in codes, sessions with their refresh tokens, and rate-limit counters. */
export async function deleteAuthRowsExpiredBefore(executor: Executor, time: Date): Promise<void> {
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, time.toISOString()));
  await executor.delete(sessions).where(lt(sessions.expiresAt, time.toISOString()));
  await executor.delete(rateLimits).where(lt(rateLimits.expire, time.getTime()));
}

export async function deleteAppliedWritesBefore(executor: Executor, time: Date): Promise<void> {
  await executor.delete(appliedWrites).where(lt(appliedWrites.createdAt, time.toISOString()));
}
