import { z } from 'zod';

import { normalizeIdentifier } from './text';

const emailSchema = z.email().max(254);

/** Returns the address in lower case, or null if `text` is not an e-mail address. */
export function parseEmail(text: string): string | null {
  const email = normalizeIdentifier(text)
    .toLowerCase()
    .replace(/^mailto:/, '');
  return emailSchema.safeParse(email).data ?? null;
}
