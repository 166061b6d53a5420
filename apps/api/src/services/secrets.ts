import { createHmac } from 'node:crypto';

type KeyPurpose = 'access-token' | 'sign-in';

/** Derives an independent key for each `purpose` from AUTH_SECRET. */
export function deriveKey(authSecret: string, purpose: KeyPurpose): Buffer {
  return createHmac('sha256', authSecret).update(purpose).digest();
}

/** Keyed, because an unkeyed hash of a code, phone number or address is easy to enumerate. */
export function hashSignInValue(authSecret: string, value: string): string {
  return createHmac('sha256', deriveKey(authSecret, 'sign-in')).update(value).digest('base64url');
}
