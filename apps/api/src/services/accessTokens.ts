import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../errors';
import { deriveKey } from './secrets';

const ALGORITHM = 'HS256';

export function signAccessToken(authSecret: string, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime('15 minutes')
    .sign(deriveKey(authSecret, 'access-token'));
}

/** Returns the session id. */
export async function verifyAccessToken(authSecret: string, accessToken: string): Promise<string> {
  try {
    const key = deriveKey(authSecret, 'access-token');
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, key, {
      algorithms: [ALGORITHM],
    });
    return payload.sid;
  } catch {
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
  }
}
