import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { ApiError } from '../errors';
import { deriveKey } from './secrets';

const ALGORITHM = 'HS256';

const keysBySecret = new Map<string, Promise<CryptoKey>>();

/** Given bytes in place of a key, jose would import them again for every request. */
function getKey(authSecret: string): Promise<CryptoKey> {
  const key =
    keysBySecret.get(authSecret) ??
    subtle.importKey(
      'raw',
      deriveKey(authSecret, 'access-token'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  keysBySecret.set(authSecret, key);
  return key;
}

export async function signAccessToken(authSecret: string, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime('15 minutes')
    .sign(await getKey(authSecret));
}

/** Returns the session id. */
export async function verifyAccessToken(authSecret: string, accessToken: string): Promise<string> {
  try {
    const key = await getKey(authSecret);
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, key, {
      algorithms: [ALGORITHM],
    });
    return payload.sid;
  } catch {
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
  }
}
