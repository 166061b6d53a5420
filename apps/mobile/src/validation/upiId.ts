import { UPI_ID_PATTERN } from '@toran/design';

import { normalizeIdentifier } from './text';

/** What payment apps copy around an id: a payment link, or a label. */
const PAYMENT_LINK_PATTERN = /^upi:\/\/pay\?(?:.*&)?pa=([^&]+)/;
const LABEL_PATTERN = /^(?:upi ?id|upi|vpa) ?:/;

/** Returns the UPI id in `text`, in lower case, or null if `text` is not one. */
export function parseUpiId(text: string): string | null {
  const line = normalizeIdentifier(text)
    .toLowerCase()
    .replace(/%40|＠/g, '@');
  const candidate = PAYMENT_LINK_PATTERN.exec(line)?.[1] ?? line.replace(LABEL_PATTERN, '');
  // A keyboard adds a space after a suggestion or a dot, and a dot after two spaces.
  const upiId = candidate.replace(/ /g, '').replace(/\.$/, '');
  return UPI_ID_PATTERN.test(upiId) ? upiId : null;
}
