import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../errors';
import { deriveKey } from './secrets';

const ALGORITHM = 'HS256';

type Claims = { sid: string; exp: number };

/** jose checks a signature on libuv's threads, where it waits behind the processing of images. */
const verifiedClaims = new LRUCache<string, Claims>({ max: 10_000 });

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

async function verifyClaims(authSecret: string, accessToken: string): Promise<Claims> {
  try {
    const key = await getKey(authSecret);
    const { payload } = await jwtVerify<Claims>(accessToken, key, {
      algorithms: [ALGORITHM],
    });
    return payload;
  } catch {
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
  }
}

/** Returns the session id. */
export async function verifyAccessToken(authSecret: string, accessToken: string): Promise<string> {
  const cacheKey = `${accessToken} ${authSecret}`;
  const cachedClaims = verifiedClaims.get(cacheKey);
  if (cachedClaims && Date.now() < cachedClaims.exp * 1000) {
    return cachedClaims.sid;
  }
  const claims = await verifyClaims(authSecret, accessToken);
  verifiedClaims.set(cacheKey, claims);
  return claims.sid;
}
