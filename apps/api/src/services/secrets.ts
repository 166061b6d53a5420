import { createHmac } from 'node:crypto';

type KeyPurpose = 'access-token' | 'sign-in';

/** Derives an independent key for each `purpose` from AUTH_SECRET. */
export function deriveKey(authSecret: string, purpose: KeyPurpose): Buffer {
  return createHmac('sha256', authSecret).update(purpose).digest();
}

/** For a code, phone number or address, whose unkeyed hash is easy to reverse by enumeration. */
export function computeKeyedHash(authSecret: string, value: string): string {
  return createHmac('sha256', deriveKey(authSecret, 'sign-in')).update(value).digest('base64url');
}
