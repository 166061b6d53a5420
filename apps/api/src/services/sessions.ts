import { createHash, randomBytes } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { Database, Executor } from '../persistence/database';
import {
  deleteSession,
  findActiveSession,
  insertRefreshToken,
  insertSession,
  lockActiveSessionByToken,
  setLastUsedToken,
  type SessionRow,
} from '../persistence/sessions';
import type { Session } from '../schemas/auth';
import { DAY_MS } from '../time';
import { signAccessToken, verifyAccessToken } from './accessTokens';
import { getProfile } from './profile';

/** Counted from sign-in. Refreshing does not extend it. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

async function issueTokens(
  executor: Executor,
  authSecret: string,
  session: SessionRow,
  parentTokenHash: string | null,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  const tokenHash = hashRefreshToken(refreshToken);
  await insertRefreshToken(executor, { tokenHash, sessionId: session.id, parentTokenHash });
  return {
    accessToken: await signAccessToken(authSecret, session.id),
    refreshToken,
    user: await getProfile(executor, session.userId),
  };
}

export async function createSession(
  executor: Executor,
  authSecret: string,
  userId: string,
): Promise<Session> {
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();
  const session = await insertSession(executor, userId, expiresAt);
  return issueTokens(executor, authSecret, session, null);
}

/**
 * Accepts a successor of the last used token (rotation) or that token itself (a retry after a lost
 * response). Any other token of the session has two holders, so the session is revoked.
 */
export async function refreshSession(
  { config, database }: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const refreshedSession = await database.transaction(async (transaction) => {
    const match = await lockActiveSessionByToken(transaction, hashRefreshToken(refreshToken));
    if (!match) {
      return null;
    }
    const { session, token } = match;
    const isRotation = token.parentTokenHash === session.lastUsedTokenHash;
    const isRetry = token.tokenHash === session.lastUsedTokenHash;
    if (!isRotation && !isRetry) {
      await deleteSession(transaction, session.id);
      return null;
    }
    await setLastUsedToken(transaction, session.id, token.tokenHash);
    return issueTokens(transaction, config.AUTH_SECRET, session, token.tokenHash);
  });
  if (!refreshedSession) {
    throw new ApiError('unauthorized', 'refreshToken is unknown, expired or revoked');
  }
  return refreshedSession;
}

export function revokeSession(database: Database, refreshToken: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const match = await lockActiveSessionByToken(transaction, hashRefreshToken(refreshToken));
    if (match) {
      await deleteSession(transaction, match.session.id);
    }
  });
}

/** Returns the user id. The session is read each time, so that revocation applies at once. */
export async function authenticateRequest(
  { config, database }: Dependencies,
  authorizationHeader = '',
): Promise<string> {
  const accessToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
  const sessionId = await verifyAccessToken(config.AUTH_SECRET, accessToken);
  const session = await findActiveSession(database, sessionId);
  if (!session) {
    throw new ApiError('unauthorized', 'The session has expired or was revoked');
  }
  return session.userId;
}
