import { and, eq, gt, sql } from 'drizzle-orm';
import { cacheQuery } from './cacheQuery';
import { getOnlyRow, type Executor } from './database';
import { refreshTokens, sessions } from './tables/accounts';

export type SessionRow = typeof sessions.$inferSelect;
type RefreshTokenRow = typeof refreshTokens.$inferSelect;

const isUnexpired = gt(sessions.expiresAt, sql`now()`);

export async function insertSession(
  executor: Executor,
  userId: string,
  expiresAt: string,
): Promise<SessionRow> {
  return getOnlyRow(await executor.insert(sessions).values({ userId, expiresAt }).returning());
}

const getActiveSessionQuery = cacheQuery((executor) =>
  executor
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isUnexpired)),
);

export async function findActiveSession(
  executor: Executor,
  sessionId: string,
): Promise<SessionRow | undefined> {
  const [row] = await getActiveSessionQuery(executor).execute({ sessionId });
  return row;
}

export async function lockActiveSessionByToken(
  transaction: Executor,
  tokenHash: string,
): Promise<{ session: SessionRow; token: RefreshTokenRow } | undefined> {
  const [row] = await transaction
    .select({ session: sessions, token: refreshTokens })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .where(and(eq(refreshTokens.tokenHash, tokenHash), isUnexpired))
    .for('update', { of: sessions });
  return row;
}

export async function setLastUsedToken(
  executor: Executor,
  sessionId: string,
  lastUsedTokenHash: string,
): Promise<void> {
  await executor.update(sessions).set({ lastUsedTokenHash }).where(eq(sessions.id, sessionId));
}

export async function insertRefreshToken(executor: Executor, row: RefreshTokenRow): Promise<void> {
  await executor.insert(refreshTokens).values(row);
}

export async function deleteSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
}
