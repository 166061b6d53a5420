import { normalizeIdentifier } from './text';

/** Accepts the same addresses as `z.email()` on the server. */
const EMAIL_PATTERN = /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;
const MAX_EMAIL_LENGTH = 254;

/** Returns the address in lower case, or null if `text` is not an e-mail address. */
export function parseEmail(text: string): string | null {
  const email = normalizeIdentifier(text)
    .toLowerCase()
    .replace(/^mailto:/, '');
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}
